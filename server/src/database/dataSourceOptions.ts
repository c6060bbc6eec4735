import type {DataSourceOptions} from 'typeorm';
import {AttemptCounterEntity} from '../auth/attemptCounter.entity';
import {OwnerAccountEntity} from '../auth/ownerAccount.entity';
import {OwnerTokenEntity} from '../auth/ownerToken.entity';
import {BranchEntity} from '../branches/branch.entity';
import {BusinessEntity} from '../businesses/business.entity';
import {CardEntity} from '../cards/card.entity';
import {SECOND_MS} from '../clock';
import type {Config} from '../config/readConfig';
import {DeviceEntity} from '../devices/device.entity';
import {StampEventEntity} from '../events/stampEvent.entity';
import {DeliveryEntity} from '../messages/delivery.entity';
import {MessageEntity} from '../messages/message.entity';
import {ProgramEntity} from '../programs/program.entity';
import {StaffMemberEntity} from '../staff/staffMember.entity';
import {InitialSchema1799280000000} from './migrations/1799280000000-InitialSchema';

type PostgresOptions = Extract<DataSourceOptions, {type: 'postgres'}>;

export function dataSourceOptions(url: string): PostgresOptions {
  return {
    type: 'postgres',
    url,
    applicationName: 'countermark',
    connectTimeoutMS: 5 * SECOND_MS,
    // This choice means gen_random_uuid(), which is built in and needs no extension.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    entities: [
      AttemptCounterEntity,
      BranchEntity,
      BusinessEntity,
      CardEntity,
      DeliveryEntity,
      DeviceEntity,
      MessageEntity,
      OwnerAccountEntity,
      OwnerTokenEntity,
      ProgramEntity,
      StaffMemberEntity,
      StampEventEntity,
    ],
    migrations: [InitialSchema1799280000000],
  };
}

/** For serving requests. Migrations go without these time limits. */
export function poolOptions(config: Config): PostgresOptions {
  return {
    ...dataSourceOptions(config.databaseUrl),
    poolSize: config.databasePoolSize,
    extra: {
      keepAlive: true,
      keepAliveInitialDelayMillis: 10 * SECOND_MS,
      statement_timeout: 30 * SECOND_MS,
      // Frees the cards that a frozen or unplugged server had locked.
      idle_in_transaction_session_timeout: 30 * SECOND_MS,
    },
  };
}
