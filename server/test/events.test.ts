import {randomUUID} from 'node:crypto';
import {DataSource} from 'typeorm';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {MINUTE_MS} from '../src/clock';
import {refusal} from './support/client';
import {collideAt} from './support/collide';
import {startServerProcess} from './support/serverProcess';
import {correction, openShop, pairPhone, REWARD} from './support/shop';
import {createClock, serverForSuite, startServer} from './support/testServer';

const clock = createClock();
const server = serverForSuite({clock});
let shop;
beforeAll(async () => {
  shop = await openShop(server);
});

const stampsOn = async card => (await shop.lookUp(card)).card.stampCount;
const sendBatch = async (events, phone = shop.phone) =>
  (await phone.post('/events/batch', {events})).results;
const outcomes = results =>
  results.map(result => result.rejectCode ?? result.state);

describe('across two processes', () => {
  let second;
  let phones;
  beforeAll(async () => {
    // As an administrator might. The server must not depend on the default.
    const dataSource = server.app.get(DataSource);
    await dataSource.query(
      `ALTER DATABASE ${dataSource.driver.database} SET default_transaction_isolation = serializable`,
    );
    second = await startServerProcess({DATABASE_URL: server.databaseUrl});
    phones = [shop.phone, shop.phone.via(second.url)];
  });
  afterAll(() => second.stop());

  const sendFiftyTimes = event =>
    Promise.all(
      Array.from({length: 50}, (_, n) => phones[n % 2].post('/events', event)),
    );

  test('one id sent 50 times at once counts once and gets 50 identical results', async () => {
    const card = await shop.addCard();

    const results = await sendFiftyTimes(shop.event(card, {delta: 2}));

    expect(results[0]).toMatchObject({state: 'applied', card: {stampCount: 2}});
    expect(results).toEqual(Array(50).fill(results[0]));
    expect(await shop.lookUp(card)).toMatchObject({
      card: {stampCount: 2, version: 1},
      events: [{id: results[0].id}],
    });
  });

  test('one id for an unknown card sent 50 times at once gets 50 identical rejections', async () => {
    const results = await sendFiftyTimes(shop.event({serial: 'nobody'}));

    expect(results[0].rejectCode).toBe('unknown_card');
    expect(results).toEqual(Array(50).fill(results[0]));
  });

  test('batches over the same cards in opposite order do not deadlock', async () => {
    const cards = await shop.addCards(100);
    const orders = [cards, cards.toReversed()];

    const batches = await Promise.all(
      Array.from({length: 8}, (_, n) =>
        sendBatch(
          orders[n % 2].map(card => shop.event(card)),
          phones[n % 2],
        ),
      ),
    );

    expect(outcomes(batches.flat())).toEqual(Array(800).fill('applied'));
    expect(await Promise.all(cards.map(stampsOn))).toEqual(Array(100).fill(8));
  });

  test('the same ids sent at once for two cards, in opposite order, each count on one card only', async () => {
    for (let round = 0; round < 10; round++) {
      const cards = await shop.addCards(2);
      const ids = Array.from({length: 99}, () => randomUUID());

      const batches = await collideAt(
        'stamp_events IN SHARE MODE',
        server,
        [ids, ids.toReversed()].map(
          (order, n) => () =>
            sendBatch(
              order.map(id => shop.event(cards[n], {id})),
              phones[n],
            ),
        ),
      );

      expect(outcomes(batches.flat()).sort()).toEqual([
        ...Array(99).fill('applied'),
        ...Array(99).fill('id_conflict'),
      ]);
      expect((await Promise.all(cards.map(stampsOn))).sort()).toEqual([0, 9]);
    }
  });
});

describe('a resend', () => {
  test('gets its first result after the card has changed and the phone was paired again', async () => {
    const card = await shop.addCard();
    const event = shop.event(card);
    const first = await shop.phone.post('/events', event);
    await shop.stamp(card, {delta: 3});
    await shop.owner.patch(`/owner/cards/${card.id}`, {
      customerFirstName: 'Bea',
    });
    clock.advance(MINUTE_MS);

    const newPhone = await pairPhone(server.url, shop.owner);

    expect(await newPhone.post('/events', event)).toEqual(first);
    expect(await stampsOn(card)).toBe(4);
  });

  test.each([
    '1900-01-01T00:00:00.001Z',
    '2026-03-10T09:00:00.123456-03:00',
    '9999-12-30T00:00:00Z',
  ])('is recognised when it happened at %s', async occurredAt => {
    const event = shop.event(await shop.addCard(), {occurredAt});
    const first = await shop.phone.post('/events', event);

    expect(first.state).toBe('applied');
    expect(await shop.phone.post('/events', event)).toEqual(first);
  });

  test('stays rejected once the card could take it', async () => {
    const card = await shop.addCard();
    const tooEarly = shop.event(card, correction(1));

    const results = await sendBatch([tooEarly, shop.event(card), tooEarly]);

    expect(outcomes(results)).toEqual([
      'insufficient_stamps',
      'applied',
      'insufficient_stamps',
    ]);
    expect(await shop.phone.post('/events', tooEarly)).toEqual(results[0]);
  });
});

test('a known id with another card is id_conflict and changes neither card', async () => {
  const [first, second] = await shop.addCards(2);
  const {id} = await shop.stamp(first);

  expect((await shop.stamp(second, {id})).rejectCode).toBe('id_conflict');
  expect([await stampsOn(first), await stampsOn(second)]).toEqual([1, 0]);
});

test('stamps that arrive together keep their own phone, business and fate', async ({
  onTestFinished,
}) => {
  const quiet = await startServer(server.databaseUrl, {
    clock,
    settings: {LOG_LEVEL: 'silent'},
  });
  onTestFinished(quiet.close);
  await server.app
    .get(DataSource)
    .query("ALTER TABLE stamp_events ADD CHECK (reason <> 'sabotage')");
  const senders = [];
  for (const cafe of [await openShop(server), await openShop(server)]) {
    for (const reason of [null, 'sabotage', null]) {
      const phone = await pairPhone(quiet.url, cafe.owner);
      senders.push({cafe, phone, reason, card: await cafe.addCard()});
    }
  }

  for (let round = 0; round < 5; round++) {
    const replies = await Promise.all(
      senders.map(({cafe, phone, card, reason}) =>
        phone.send('POST', '/events', cafe.event(card, {reason})),
      ),
    );
    expect(replies.map(({body}) => body.code ?? body.card.id)).toEqual(
      senders.map(({card, reason}) => (reason ? 'internal' : card.id)),
    );
  }

  for (const {cafe, phone, card, reason} of senders) {
    const {events} = await cafe.lookUp(card);
    expect(events.map(event => event.deviceId)).toEqual(
      Array(reason ? 0 : 5).fill(phone.deviceId),
    );
  }
});

test('two businesses can use the same event id', async () => {
  const other = await openShop(server);
  const {id} = await shop.stamp(await shop.addCard());

  expect((await other.stamp(await other.addCard(), {id})).state).toBe(
    'applied',
  );
});

test('of two queued stamps, the one from before a person was deactivated is applied', async () => {
  const card = await shop.addCard();
  const {id: staffId} = await shop.hire('Leaving', 'staff');
  const before = shop.event(card, {staffId});
  clock.advance(MINUTE_MS);
  await shop.owner.patch(`/owner/staff/${staffId}`, {active: false});
  clock.advance(MINUTE_MS);
  const after = shop.event(card, {staffId});
  clock.advance(MINUTE_MS);
  await shop.owner.patch(`/owner/staff/${staffId}`, {active: false});

  expect(outcomes(await sendBatch([before, after]))).toEqual([
    'applied',
    'staff_inactive',
  ]);
});

test('an inactive program refuses only stamps given since', async () => {
  const {id: programId} = await shop.addProgram(5);
  const card = await shop.addCard({programId});
  const queued = shop.event(card, {delta: 7});
  clock.advance(MINUTE_MS);
  await shop.owner.patch(`/owner/programs/${programId}`, {active: false});

  const results = await sendBatch([
    queued,
    shop.event(card),
    shop.event(card, correction(1)),
    shop.event(card, REWARD),
  ]);

  expect(outcomes(results)).toEqual([
    'applied',
    'program_inactive',
    'applied',
    'applied',
  ]);
  expect(results[3].card).toMatchObject({
    stampCount: 1,
    pendingRewards: 0,
    rewardsRedeemed: 1,
  });
});

test('an invalid event stores nothing and does not hold up its batch', async () => {
  const card = await shop.addCard();
  const event = shop.event(card);

  const results = await sendBatch([
    {...event, reason: 'nul \0 byte'},
    shop.event(card),
  ]);

  expect(outcomes(results)).toEqual(['invalid_event', 'applied']);
  expect((await shop.phone.post('/events', event)).state).toBe('applied');
});

test('a batch of more than 100 events is refused whole', async () => {
  const card = await shop.addCard();
  const events = Array.from({length: 101}, () => shop.event(card));

  expect(
    await shop.phone.send('POST', '/events/batch', {events}),
  ).toMatchObject(refusal(400, 'invalid_request'));
  expect(await stampsOn(card)).toBe(0);
});
