import {DataSource} from 'typeorm';
import {SetupError} from '../config/SetupError';
import {takeLock} from './advisoryLock';
import {dataSourceOptions} from './dataSourceOptions';

async function requireUtf8(dataSource: DataSource): Promise<void> {
  const [{server_encoding: encoding}] = await dataSource.query<
    [{server_encoding: string}]
  >('SHOW server_encoding');
  if (encoding !== 'UTF8') {
    throw new Error(`its encoding is ${encoding}, and it must be UTF8`);
  }
}

/** Brings the schema up to date. Of several processes that start together, one migrates while the others wait. */
export async function migrate(databaseUrl: string): Promise<void> {
  let dataSource: DataSource | undefined;
  try {
    dataSource = await new DataSource(
      dataSourceOptions(databaseUrl),
    ).initialize();
    await requireUtf8(dataSource);
    await dataSource.transaction(async lockHolder => {
      await takeLock(lockHolder, 'migrations');
      await lockHolder.dataSource.runMigrations({transaction: 'all'});
    });
  } catch (error) {
    throw new SetupError('Cannot use the database in DATABASE_URL', error);
  } finally {
    await dataSource?.destroy();
  }
}
