import {DataSource} from 'typeorm';
import {afterEach, beforeEach, expect, test} from 'vitest';
import {createScratchDatabase} from '../../dev/database';
import {dataSourceOptions} from '../src/database/dataSourceOptions';
import {migrate} from '../src/database/migrate';

let database;
let dataSource;
beforeEach(async () => {
  database = await createScratchDatabase();
  dataSource = await new DataSource(
    dataSourceOptions(database.url),
  ).initialize();
});
afterEach(async () => {
  await dataSource.destroy();
  await database.drop();
});

test('the migrations build exactly the schema that the entities describe', async () => {
  await migrate(database.url);

  const {upQueries} = await dataSource.driver.createSchemaBuilder().log();
  expect(upQueries.map(({query}) => query)).toEqual([]);
});

test('processes that start together run each migration once', async () => {
  await Promise.all([1, 2, 3].map(() => migrate(database.url)));

  expect(await dataSource.query('SELECT name FROM migrations')).toEqual(
    dataSource.migrations.map(({name}) => ({name})),
  );
});
