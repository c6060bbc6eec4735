import {randomUUID} from 'node:crypto';
import {audiencePageSchema} from '@countermark/contract';
import {DataSource} from 'typeorm';
import {beforeEach, describe, expect, test, vi} from 'vitest';
import {MINUTE_MS} from '../src/clock';
import {refusal} from './support/client';
import {createRecordingNotifier, heldAnswer} from './support/recordingNotifier';
import {openShop} from './support/shop';
import {createClock, serverForSuite, startServer} from './support/testServer';

const clock = createClock();
const {factory, messages: wallet} = createRecordingNotifier();
const options = {clock, passNotifier: factory};
const server = serverForSuite(options);
let shop;
let manager;

async function openAt(instant, timezone) {
  clock.set(instant);
  shop = await openShop(server, {timezone});
  manager = shop.phone.as(shop.manager.id);
}
beforeEach(() => openAt('2026-03-10T12:00:00Z'));

const draft = (cards, details = {}) => ({
  id: randomUUID(),
  text: 'Fresh buns',
  filter: {},
  cardIds: cards?.map(({id}) => id),
  ...details,
});
const send = (cards, details) =>
  manager.post('/messages', draft(cards, details));
const counts = (
  sentCount,
  skippedCount = 0,
  failedCount = 0,
  pendingCount = 0,
) => ({
  sentCount,
  skippedCount,
  failedCount,
  pendingCount,
});
const eligibleAt = async () =>
  (await manager.get('/audience')).items[0].nextEligibleAt;

describe('the audience', () => {
  test('is filtered by program, closeness to a reward and stamp count', async () => {
    const small = await shop.addProgram(4);
    for (const [customerFirstName, programId, delta] of [
      ['Cy', small.id, 3],
      ['Bo', shop.program.id, 8],
      ['Al', shop.program.id, 3],
      ['Di', shop.program.id, 10],
    ]) {
      await shop.stamp(await shop.addCard({customerFirstName, programId}), {
        delta,
      });
    }

    for (const [query, names] of [
      ['minStamps=', ['Al', 'Bo', 'Cy', 'Di']],
      [`programId=${small.id}`, ['Cy']],
      ['maxToReward=2', ['Bo', 'Cy']],
      ['maxToReward=0', []],
      ['minStamps=3&maxStamps=3', ['Al', 'Cy']],
      ['maxStamps=0', ['Di']],
      [`programId=${shop.program.id}&maxToReward=7&maxStamps=7`, ['Al']],
    ]) {
      const {total, items} = audiencePageSchema.parse(
        await manager.get(`/audience?${query}`),
      );
      expect([total, items.map(item => item.customerFirstName)], query).toEqual(
        [names.length, names],
      );
    }
  });

  test('is paged, and "all but these" reaches matching cards that were never loaded', async () => {
    const [left, ...rest] = await shop.addCards(450);
    const other = await shop.addCard({
      programId: (await shop.addProgram(5)).id,
    });
    const programId = shop.program.id;

    const message = await send(undefined, {
      filter: {programId},
      exceptCardIds: [left.id],
    });

    expect(message).toMatchObject(counts(449));
    expect(rest.map(wallet.textsFor)).toEqual(Array(449).fill(['Fresh buns']));
    expect([left, other].flatMap(wallet.textsFor)).toEqual([]);
    const listed = await manager.everyItem(`/audience?programId=${programId}`);
    expect(listed).toHaveLength(450);
    expect(listed.filter(item => !item.nextEligibleAt)).toMatchObject([
      {cardId: left.id},
    ]);
  });
});

describe('the limit', () => {
  test('skips a card for 10 minutes after a message, and says until when', async () => {
    const cards = await shop.addCards(1);
    await send(cards);

    clock.advance(5 * MINUTE_MS);
    expect(await send(cards)).toMatchObject(counts(0, 1));
    expect(await eligibleAt()).toBe('2026-03-10T12:10:00.000Z');

    clock.advance(5 * MINUTE_MS);
    expect(await eligibleAt()).toBeNull();
    expect(await send(cards)).toMatchObject(counts(1));
  });

  test('keeps its 10 minutes across midnight', async () => {
    const cards = await shop.addCards(1);
    clock.set('2026-03-10T23:55:00Z');
    await send(cards);

    clock.set('2026-03-11T00:01:00Z');

    expect(await send(cards)).toMatchObject(counts(0, 1));
  });

  test('skips a fourth message until the next day, also one with no midnight', async () => {
    await openAt('2026-09-05T20:00:00Z', 'America/Santiago');
    const cards = await shop.addCards(1);
    for (const expected of [counts(1), counts(1), counts(1), counts(0, 1)]) {
      expect(await send(cards)).toMatchObject(expected);
      clock.advance(30 * MINUTE_MS);
    }

    clock.set('2026-09-06T03:59:00Z');
    expect(await send(cards)).toMatchObject(counts(0, 1));
    expect(await eligibleAt()).toBe('2026-09-06T04:00:00.000Z');

    clock.set('2026-09-06T04:00:00Z');
    expect(await send(cards)).toMatchObject(counts(1));
  });

  test('lets one through when two managers on two servers message a customer at once', async ({
    onTestFinished,
  }) => {
    const second = await startServer(server.databaseUrl, options);
    onTestFinished(second.close);
    const senders = [
      manager,
      shop.phone.as(shop.owner.staffId).via(second.url),
    ];

    for (const card of await shop.addCards(5)) {
      const replies = await Promise.all(
        senders.map(sender => sender.post('/messages', draft([card]))),
      );

      expect(replies.sort((a, b) => b.sentCount - a.sentCount)).toMatchObject([
        counts(1),
        counts(0, 1),
      ]);
      expect(wallet.textsFor(card)).toHaveLength(1);
    }
  });

  test('counts an unknown outcome, but no known failure or skip', async () => {
    const cards = await shop.addCards(3);
    wallet.answer(cards[0], () => 'failed');
    wallet.answer(cards[1], () => 'skipped_rate');
    wallet.answer(cards[2], () => Promise.reject(new Error('Socket closed')));
    expect(await send(cards)).toMatchObject(counts(0, 1, 2));

    cards.forEach(card => wallet.answer(card, () => 'sent'));

    expect(await send(cards)).toMatchObject(counts(2, 1));
    expect(wallet.textsFor(cards[2])).toHaveLength(1);
  });
});

describe('a message', () => {
  test('reaches each picked card once and whole, whatever the filter, and fails for one with no pass', async () => {
    const card = await shop.addCard();
    const passless = await shop.addCard({passPushToken: null});
    const text = `半額 <b>"it's"</b> ${'🥐'.repeat(100)}`;

    const message = await send([card, card, passless], {
      text,
      filter: {minStamps: 9},
    });

    expect(message).toMatchObject({
      ...counts(1, 0, 1),
      text,
      authorName: 'Mina',
    });
    expect([card, passless].map(wallet.textsFor)).toEqual([[text], []]);
  });

  test('sent again under its id, even edited, sends nothing more', async () => {
    const [card, added] = await shop.addCards(2);
    const id = randomUUID();
    const [first, twin] = await Promise.all([
      send([card], {id}),
      send([card], {id}),
    ]);
    clock.advance(30 * MINUTE_MS);

    const edited = await send([card, added], {id, text: 'Edited'});

    expect([twin, edited]).toEqual([first, first]);
    expect([card, added].map(wallet.textsFor)).toEqual([['Fresh buns'], []]);
  });

  test('that the wallet never answers replies as pending, blocks the card, and fails after 60 s', async () => {
    const card = await shop.addCard();
    const hanging = heldAnswer();
    wallet.answer(card, hanging.script);

    const {id, ...first} = await send([card]);
    expect(first).toMatchObject(counts(0, 0, 0, 1));
    expect(await send([card])).toMatchObject(counts(0, 1));

    clock.advance(MINUTE_MS);
    expect(await send([card], {id})).toMatchObject(counts(0, 0, 1));

    hanging.give('sent');
    expect(await send([card, await shop.addCard()])).toMatchObject(
      counts(1, 1),
    );
    expect(await send([card], {id})).toMatchObject(counts(0, 0, 1));
    expect(wallet.textsFor(card)).toHaveLength(1);
  });

  test('still waiting its turn blocks the card, but not a stamp on it', async () => {
    const cards = await shop.addCards(250);
    const busy = heldAnswer();
    cards.forEach(card => wallet.answer(card, busy.script));
    const sending = send(cards);
    await vi.waitFor(
      () => expect(cards.flatMap(wallet.textsFor)).toHaveLength(200),
      10_000,
    );

    expect(await send(cards)).toMatchObject(counts(0, 250));
    expect((await shop.stamp(cards[0])).state).toBe('applied');

    busy.give('sent');
    expect(await sending).toMatchObject(counts(250));
  });

  test('to nobody, or to more than 50,000, is refused and not recorded', async () => {
    const toEveryone = () =>
      manager.send('POST', '/messages', draft(undefined, {exceptCardIds: []}));
    expect((await toEveryone()).body.message).toMatch(/No customer matches/);

    await server.app.get(DataSource).query(
      `INSERT INTO cards ("businessId", "programId", serial, "serialKey", "customerFirstName", "createdAt", "passNotBefore")
       SELECT $1, $2, n, n, 'Ada', now(), now() FROM generate_series(1, 50001) n`,
      [shop.businessId, shop.program.id],
    );

    expect((await toEveryone()).body.message).toMatch(/at most 50,000/);
    expect(await manager.get('/messages')).toEqual({items: []});
  });

  test('is refused by a server without a notifier, which says so in /sync', async ({
    onTestFinished,
  }) => {
    const bare = await startServer(server.databaseUrl, {clock});
    onTestFinished(bare.close);
    const unconnected = manager.via(bare.url);

    const reply = await unconnected.send(
      'POST',
      '/messages',
      draft(await shop.addCards(1)),
    );

    expect(reply).toMatchObject(refusal(503, 'notifier_missing'));
    expect((await unconnected.get('/sync')).canMessage).toBe(false);
    expect((await manager.get('/sync')).canMessage).toBe(true);
    expect(await manager.get('/messages')).toEqual({items: []});
  });
});

test('the history pages through every message, newest first', async () => {
  const cards = await shop.addCards(1);
  const sent = [];
  for (let n = 0; n < 101; n++) {
    sent.unshift(await send(cards, {text: `Offer ${n}`}));
  }

  expect(await manager.everyItem('/messages')).toEqual(sent);
});
