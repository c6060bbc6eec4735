import {Controller, Get} from '@nestjs/common';
import {EntityManager} from 'typeorm';
import {z} from 'zod';
import {Access} from '../access/access';
import {Replies} from '../http/openApi';

const healthSchema = z.object({status: z.literal('ok')});

@Controller('health')
export class HealthController {
  constructor(private readonly db: EntityManager) {}

  @Get()
  @Access('open')
  @Replies(healthSchema, 'The database answers')
  async check(): Promise<z.infer<typeof healthSchema>> {
    await this.db.query('SELECT 1');
    return {status: 'ok'};
  }
}
