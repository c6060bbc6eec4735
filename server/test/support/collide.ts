import {DataSource} from 'typeorm';
import {expect} from 'vitest';

/** Makes a race certain: holds the requests at a locked table until all of them wait, then lets them go together. */
export async function collideAt(
  table: string,
  {app},
  requests: (() => Promise<unknown>)[],
) {
  const dataSource = app.get(DataSource);
  const waiting = () =>
    dataSource.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
  const replies = await dataSource.transaction(async gate => {
    await gate.query(`LOCK TABLE ${table}`);
    const started = requests.map(request => request());
    await expect
      .poll(waiting, {timeout: 10_000, interval: 5})
      .toHaveLength(requests.length);
    return started;
  });
  return Promise.all(replies);
}
