import type {INestApplicationContext} from '@nestjs/common';
import {NestFactory} from '@nestjs/core';
import {InvalidArgumentError, type Command} from 'commander';
import type {ZodType} from 'zod';
import {AppModule} from '../app.module';
import {BusinessesService} from '../businesses/businesses.service';
import {readConfig} from '../config/readConfig';
import {migrate} from '../database/migrate';
import {describeIssues} from '../describeIssues';
import {loadEnvironment} from '../environment';
import {createLog} from '../log';
import {formatTable} from './formatTable';
import {pick} from './pick';

interface GlobalOptions {
  business?: string;
  json?: boolean;
}

interface Invocation<Options> {
  app: INestApplicationContext;
  options: Options & GlobalOptions;
  argument?: string;
}

export interface BusinessInvocation<Options = object>
  extends Invocation<Options> {
  businessId: string;
}

type Action = (this: Command) => Promise<void>;

/** Runs a command on the server's own services, and prints the record or records that it returns. */
export function action<Options extends object>(
  run: (invocation: Invocation<Options>) => Promise<object>,
): Action {
  return async function () {
    const options = this.optsWithGlobals<Options & GlobalOptions>();
    const config = readConfig(loadEnvironment());
    await migrate(config.databaseUrl);
    const app = await NestFactory.createApplicationContext(
      AppModule.forRoot({config}, createLog('silent')),
      {logger: false, abortOnError: false},
    );
    try {
      const result = await run({app, options, argument: this.args[0]});
      console.log(options.json ? JSON.stringify(result) : formatTable(result));
    } finally {
      await app.close();
    }
  };
}

/** An action within the business that --business names, or the only one. */
export function businessAction<Options extends object>(
  run: (invocation: BusinessInvocation<Options>) => Promise<object>,
): Action {
  return action<Options>(async invocation => {
    const businesses = await invocation.app.get(BusinessesService).list();
    const {id} = pick('business', businesses, invocation.options.business);
    return run({...invocation, businessId: id});
  });
}

/** Checks an option with the schema that the API uses for the same field. */
export function parsedBy<Value>(
  schema: ZodType<Value>,
): (typed: string) => Value {
  return typed => {
    const result = schema.safeParse(typed);
    if (!result.success) {
      throw new InvalidArgumentError(describeIssues(result.error.issues));
    }
    return result.data;
  };
}
