import {DataSource} from 'typeorm';
import {afterAll, beforeAll, expect, onTestFinished, test} from 'vitest';
import {createScratchDatabase} from '../../dev/database';
import {dataSourceOptions} from '../src/database/dataSourceOptions';
import {createClient, refusal} from './support/client';
import {startDatabaseProxy} from './support/databaseProxy';
import {createRecordingNotifier} from './support/recordingNotifier';
import {call, callerFor, everyRoute} from './support/routes';
import {startServerProcess} from './support/serverProcess';
import {openShop} from './support/shop';
import {startServer} from './support/testServer';

const notifier = createRecordingNotifier();
let database;
let direct;
let proxy;
let server;
let shop;
beforeAll(async () => {
  database = await createScratchDatabase();
  direct = await new DataSource({
    ...dataSourceOptions(database.url),
    poolSize: 1,
  }).initialize();
  proxy = await startDatabaseProxy(database.url);
  server = await startServer(proxy.url, {
    passNotifier: notifier.factory,
    mailer: {send: async () => {}},
    settings: {LOG_LEVEL: 'silent'},
  });
  shop = await openShop(server);
});
afterAll(async () => {
  await server.close();
  await proxy.goDown();
  await direct.destroy();
  await database.drop();
});

test('every route answers 503 while the database is down, and all recovers without a restart', async () => {
  const card = await shop.addCard();
  await proxy.goDown();

  for (const route of everyRoute(shop, card)) {
    const reply = await call(
      callerFor(shop, route.access, server.stranger),
      route,
    );
    expect(reply, route.name).toMatchObject(refusal(503, 'unavailable'));
  }

  await proxy.comeBack();
  expect(await server.stranger.get('/health')).toEqual({status: 'ok'});
  expect((await shop.stamp(card)).card.stampCount).toBe(1);
  await expect
    .poll(() => notifier.updates.textsFor(card), {timeout: 10_000})
    .toEqual(['1/10']);
});

test.each([
  ['dropped by the network', () => proxy.cutConnections()],
  [
    'ended by PostgreSQL',
    () =>
      direct.query(
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
      ),
  ],
])(
  'connections %s mid-request give 503, never 500, and resends count once',
  async (_name, cut) => {
    const cards = await shop.addCards(8, {
      programId: (await shop.addProgram(50)).id,
    });
    const statuses = new Set();
    let applied = 0;

    await Promise.all(
      cards.map(async card => {
        for (let stamps = 0; stamps < 20; stamps++) {
          const event = shop.event(card);
          let status;
          for (let tries = 0; status !== 200 && tries < 50; tries++) {
            ({status} = await shop.phone.send('POST', '/events', event));
            statuses.add(status);
          }
          if (++applied % 15 === 0) {
            await cut();
          }
        }
      }),
    );

    expect(statuses).toEqual(new Set([200, 503]));
    for (const card of cards) {
      expect((await shop.lookUp(card)).card.stampCount).toBe(20);
    }
  },
);

test('the process survives a connection that is terminated right after its handshake', async () => {
  const faultProxy = await startDatabaseProxy(database.url);
  onTestFinished(() => faultProxy.goDown());
  const serverProcess = await startServerProcess({
    DATABASE_URL: faultProxy.url,
  });
  onTestFinished(() => serverProcess.stop());
  const client = createClient(serverProcess.url);
  // A failed request empties the pool, so the next request opens a new connection.
  await faultProxy.goDown();
  await client.send('GET', '/health');
  await faultProxy.comeBack();

  faultProxy.terminateNextConnection();
  const failedResponse = await client.send('GET', '/health');
  const nextResponse = await client.send('GET', '/health');

  expect(failedResponse.status).toBe(503);
  expect(nextResponse.status).toBe(200);
});
