import type {PoolClient, QueryResultRow} from 'pg';
import type {EntityManager} from 'typeorm';

type PreparedQuery<Values, Row> = (
  manager: EntityManager,
  values: Values,
) => Promise<Row[]>;

/**
 * A statement that PostgreSQL plans once per connection, for the path that every stamp takes.
 * TypeORM cannot name a statement, so this runs on the query runner's own pg client.
 */
export function prepared<Values extends unknown[], Row extends QueryResultRow>(
  name: string,
  text: string,
): PreparedQuery<Values, Row> {
  return async (manager, values) => {
    const runner =
      manager.queryRunner ?? manager.dataSource.createQueryRunner();
    try {
      const client: PoolClient = await runner.connect();
      return (await client.query<Row, unknown[]>({name, text, values})).rows;
    } finally {
      if (!manager.queryRunner) {
        await runner.release();
      }
    }
  };
}
