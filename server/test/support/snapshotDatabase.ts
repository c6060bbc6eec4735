import {DataSource} from 'typeorm';
import {expect} from 'vitest';
import {PASS_IS_DUE} from '../../src/cards/card.entity';

const PASS_UPDATE_TIMEOUT_MS = 30_000;

async function waitForPassUpdates(dataSource: DataSource) {
  await expect
    .poll(() => dataSource.query(`SELECT id FROM cards WHERE ${PASS_IS_DUE}`), {
      timeout: PASS_UPDATE_TIMEOUT_MS,
    })
    .toEqual([]);
}

/** Returns every row of every table as text, or only the rows that contain `businessId`. */
export async function snapshotDatabase({app}, businessId?: string) {
  const dataSource = app.get(DataSource);
  // PassUpdateWorker writes to `cards` asynchronously, and would otherwise race with the snapshot.
  await waitForPassUpdates(dataSource);

  const rows = [];
  for (const {tableName} of dataSource.entityMetadatas) {
    const tableRows = await dataSource.query(
      `SELECT ${tableName}::text AS text FROM ${tableName} ORDER BY text`,
    );
    rows.push(...tableRows.map(({text}) => text));
  }
  return businessId ? rows.filter(row => row.includes(businessId)) : rows;
}
