import {cursorQuerySchema, idSchema} from '@countermark/contract';
import {Param, Query} from '@nestjs/common';
import type {z} from 'zod';

export const IdParam = (): ParameterDecorator =>
  Param('id', {schema: idSchema});

export type Paging = z.infer<typeof cursorQuerySchema>;

export const PagingQuery = (): ParameterDecorator =>
  Query({schema: cursorQuerySchema});
