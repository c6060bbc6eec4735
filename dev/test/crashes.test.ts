import {setTimeout} from 'node:timers/promises';
import pg from 'pg';
import {afterAll, beforeAll, expect, onTestFinished, test, vi} from 'vitest';
import {buildServer} from '../../server/test/support/buildServer';
import {startServerProcess} from '../../server/test/support/serverProcess';
import {correction, REWARD} from '../../server/test/support/shop';
import {listQueue} from '../../src/services/queue/queueReport';
import {createScratchDatabase} from '../database';
import {Dice} from '../simulation/Dice';
import {Tally} from '../simulation/Tally';
import {CARD_SIZE, LiveShop, loopback} from './support/LiveShop';

const PHONES = 4;
const EVENTS_PER_PHONE = 700;
const PATIENCE = {timeout: 60_000, interval: 5};

let built;
let database;
let server;
let sql: pg.Pool;

const startServer = async (PORT = '0') => {
  server = await startServerProcess(
    {DATABASE_URL: database.url, PORT},
    built.main,
  );
};

beforeAll(async () => {
  built = await buildServer();
  database = await createScratchDatabase();
  sql = new pg.Pool({connectionString: database.url, application_name: 'test'});
  await startServer();
});

afterAll(async () => {
  await server?.stop();
  await sql?.end();
  await Promise.all([database?.drop(), built?.remove()]);
});

const SERVER_CONNECTIONS = `pg_stat_activity WHERE datname = current_database()
  AND backend_type = 'client backend' AND application_name <> 'test'`;

async function killServer() {
  await server.stop('SIGKILL');
}

async function cutConnections() {
  await sql.query(
    `SELECT pg_terminate_backend(pid) FROM ${SERVER_CONNECTIONS}`,
  );
}

const breakConnection = () => Promise.reject(new Error('Connection lost.'));

/** Holds back every insert, so that the blow is sure to fall inside a transaction that has locked its cards. */
async function strikeBeforeCommit(strike, drain) {
  const holder = await sql.connect();
  try {
    await holder.query('BEGIN; LOCK stamp_events IN SHARE MODE');
    drain(config => loopback(config).then(breakConnection));
    await vi.waitUntil(async () => {
      const held = await sql.query(
        `SELECT FROM ${SERVER_CONNECTIONS} AND wait_event = 'relation'`,
      );
      return held.rowCount;
    }, PATIENCE);
    await strike();
  } finally {
    await holder.query('ROLLBACK');
    holder.release();
  }
}

async function strikeAtFirstAnswer(strike, drain, passOn) {
  let striking;
  await vi.waitUntil(async () => {
    await drain(async config => {
      const reply = await loopback(config);
      striking ??= strike();
      return passOn(reply);
    });
    return striking !== undefined;
  }, PATIENCE);
  await striking;
}

/** A batch is committed but its phone never hears, so it is sure to be sent again. */
const strikeAfterCommit = (strike, drain) =>
  strikeAtFirstAnswer(strike, drain, breakConnection);

/** Every phone is sending and being answered, each at its own point. */
const strikeInFullFlow = (strike, drain) =>
  strikeAtFirstAnswer(
    () => setTimeout(10).then(strike),
    drain,
    reply => reply,
  );

test.each([
  ['is killed with SIGKILL', killServer],
  ['has its database connections cut', cutConnections],
])(
  "every card's count equals its events after the server %s while phones drain",
  async (_, strike) => {
    const dice = new Dice(1);
    const shop = await LiveShop.open(server.url, database.url, built.admin);
    const cards = await shop.issueCards(30);
    const draft = () => ({
      cardSerial: dice.pick(cards).serial,
      ...(dice.chance(0.8)
        ? {type: 'stamp', delta: dice.between(1, 4)}
        : dice.pick([correction(2), REWARD])),
    });
    let carryEvents = loopback;
    const phones = await Promise.all(
      Array.from({length: PHONES}, () =>
        shop.phoneWithBacklog(
          Array.from({length: EVENTS_PER_PHONE}, draft),
          config =>
            config.url.startsWith('/events')
              ? carryEvents(config)
              : loopback(config),
        ),
      ),
    );
    onTestFinished(() => shop.switchPhonesOff());
    const queues = () => phones.map(phone => listQueue(phone.counter));
    const saved = queues().map(({waiting}) =>
      waiting.map(({record}) => record.event),
    );

    let draining;
    function drain(transport) {
      carryEvents = transport;
      phones.forEach(phone => (phone.saysConnected = true));
      draining = Promise.all(phones.map(phone => phone.counter.sender.wake()));
      return draining;
    }
    for (const strikeAtItsMoment of [
      strikeBeforeCommit,
      strikeAfterCommit,
      strikeInFullFlow,
    ]) {
      expect(queues().flatMap(({waiting}) => waiting)).not.toEqual([]);
      await strikeAtItsMoment(strike, drain);
      await draining;
      phones.forEach(phone => phone.reportConnection(false));
      if (server.child.killed) {
        await startServer(new URL(server.url).port);
      }
    }
    await vi.waitUntil(async () => {
      await drain(loopback);
      return phones.every(phone => phone.counter.queue.waiting.size === 0);
    }, PATIENCE);

    const {rows: log} = await sql.query(
      `SELECT *, CASE WHEN "rejectCode" IS NULL THEN 'applied' ELSE 'rejected' END AS state
       FROM stamp_events WHERE "cardId" = ANY($1) ORDER BY seq`,
      [cards.map(({id}) => id)],
    );
    const tally = new Tally(cards, CARD_SIZE, log);
    saved.forEach((events, phone) =>
      events.forEach(event =>
        tally.attempts.set(event.id, {phone, run: events, saved: event}),
      ),
    );
    for (const card of cards) {
      Object.assign(card, await shop.readCard(card.id));
    }
    const listed = queues().flatMap(({needsAttention}) => needsAttention);
    tally.checkOutcome(new Set(listed.map(({id}) => id)));

    expect(tally.findings).toEqual([]);
    expect(log).toHaveLength(PHONES * EVENTS_PER_PHONE);
    expect(cards.reduce((sum, {version}) => sum + version, 0)).toBe(
      log.length - listed.length,
    );
  },
);
