import {Socket} from 'node:net';
import type {ClientBase} from 'pg';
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
import {PostgresNamingStrategy} from './PostgresNamingStrategy';

type PostgresOptions = Extract<DataSourceOptions, {type: 'postgres'}>;

/**
 * On checkout, pg-pool removes its `error` listener a microtask before TypeORM adds one, and an `error` event with no
 * listener crashes the process. The failure is still reported, because the client rejects every later query.
 */
function addFallbackErrorListener(client: ClientBase): void {
  client.on('error', () => {});
}

export function dataSourceOptions(url: string): PostgresOptions {
  return {
    type: 'postgres',
    url,
    applicationName: 'countermark',
    connectTimeoutMS: 5 * SECOND_MS,
    // This choice means gen_random_uuid(), which is built in and needs no extension.
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    namingStrategy: new PostgresNamingStrategy(),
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
    extra: {onConnect: addFallbackErrorListener},
  };
}

const TIME_LIMIT_MS = 30 * SECOND_MS;

/** A database that vanishes without closing its sockets would otherwise tie up the pool until TCP gives up. */
function createWatchedSocket(): Socket {
  const socket = new Socket();
  return socket.setTimeout(TIME_LIMIT_MS + 5 * SECOND_MS, () =>
    socket.destroy(),
  );
}

/** For serving requests. Migrations go without these time limits. */
export function poolOptions(config: Config): PostgresOptions {
  const baseOptions = dataSourceOptions(config.databaseUrl);
  return {
    ...baseOptions,
    poolSize: config.databasePoolSize,
    extra: {
      ...baseOptions.extra,
      stream: createWatchedSocket,
      // Our locking counts on seeing what the last holder committed, whatever the database's default.
      options: '-c default_transaction_isolation=read\\ committed',
      statement_timeout: TIME_LIMIT_MS,
      // Frees the cards that a frozen or unplugged server had locked.
      idle_in_transaction_session_timeout: TIME_LIMIT_MS,
    },
  };
}
