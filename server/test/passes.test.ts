import {beforeAll, expect, test, vi} from 'vitest';
import {createScratchDatabase} from '../../dev/database';
import {SECOND_MS} from '../src/clock';
import {createRecordingNotifier, heldAnswer} from './support/recordingNotifier';
import {correction, openShop} from './support/shop';
import {createClock, serverForSuite, startServer} from './support/testServer';

const clock = createClock();
const notifier = createRecordingNotifier();
const {updates} = notifier;
const options = {clock, passNotifier: notifier.factory};
const server = serverForSuite(options);
let shop;
beforeAll(async () => {
  shop = await openShop(server);
});

const untilShown = (card, texts) =>
  vi.waitFor(() => expect(updates.textsFor(card)).toEqual(texts), 10_000);

/** Returns once the worker has taken all that was due before the call. */
async function nextRound() {
  const marker = await shop.addCard();
  await shop.stamp(marker);
  await untilShown(marker, ['1/10']);
}

test('the pass follows the progress and names waiting rewards', async () => {
  const card = await shop.addCard();
  const shown = [];
  for (const [delta, text] of [
    [9, '9/10'],
    [1, '0/10 · Reward waiting: Free drink'],
    [13, '3/10 · 2 rewards waiting: Free drink'],
  ]) {
    await shop.stamp(card, {delta});
    shown.push(text);
    await untilShown(card, shown);
  }
});

test('a resend and a rejection do not update the pass', async () => {
  const card = await shop.addCard();
  const event = shop.event(card);
  await shop.phone.post('/events', event);
  await untilShown(card, ['1/10']);

  await shop.phone.post('/events', event);
  await shop.stamp(card, correction(2));
  await nextRound();

  expect(updates.textsFor(card)).toEqual(['1/10']);
});

test('a card without a push token is skipped until it gets one', async () => {
  const card = await shop.addCard({passPushToken: null});
  await shop.stamp(card, {delta: 4});
  await nextRound();
  expect(updates.textsFor(card)).toEqual([]);

  await shop.owner.patch(`/owner/cards/${card.id}`, {passPushToken: 'fresh'});

  await untilShown(card, ['4/10']);
  expect(await notifier.findCard(card.id)).toMatchObject({
    serial: card.serial,
    passPushToken: 'fresh',
    stampCount: 4,
    stampsRequired: 10,
  });
});

test('a hanging wallet holds up no stamp and no other pass, and the latest count follows it', async () => {
  const card = await shop.addCard();
  const wallet = heldAnswer();
  updates.answer(card, wallet.script);
  await shop.stamp(card);
  await untilShown(card, ['1/10']);

  await shop.stamp(card);
  await shop.stamp(card);
  await nextRound();
  expect(updates.textsFor(card)).toEqual(['1/10']);
  wallet.give('sent');

  await untilShown(card, ['1/10', '3/10']);
});

test('a failed update is tried again after 2, 4 and 8 s, however it failed', async () => {
  const card = await shop.addCard();
  const answers = [
    () => 'failed',
    () => Promise.reject(new Error('Down')),
    () => undefined,
    () => 'sent',
  ];
  updates.answer(card, () => answers.shift()());
  await shop.stamp(card);
  await untilShown(card, ['1/10']);

  for (const [failures, seconds] of [
    [1, 2],
    [2, 4],
    [3, 8],
  ]) {
    await nextRound();
    clock.advance(seconds * SECOND_MS - 1);
    await nextRound();
    expect(updates.textsFor(card)).toHaveLength(failures);
    clock.advance(1);
    await untilShown(card, Array(failures + 1).fill('1/10'));
  }
});

test('a lease that runs out is taken again', async () => {
  const card = await shop.addCard();
  const wallet = heldAnswer();
  updates.answer(card, wallet.script);
  await shop.stamp(card);
  await untilShown(card, ['1/10']);

  clock.advance(30 * SECOND_MS);

  await untilShown(card, ['1/10', '1/10']);
  wallet.give('sent');
});

test('two servers update each pass once', async () => {
  const second = await startServer(server.databaseUrl, options);
  const cards = await shop.addCards(300);
  for (const start of [0, 100, 200]) {
    const events = cards
      .slice(start, start + 100)
      .map(card => shop.event(card));
    await shop.phone.post('/events/batch', {events});
  }

  await Promise.all(cards.map(card => untilShown(card, ['1/10'])));
  await second.close();

  expect(cards.flatMap(updates.textsFor)).toHaveLength(300);
});

test('without a notifier passes stay due, and go out as soon as there is one', async ({
  onTestFinished,
}) => {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);
  const bare = await startServer(database.url, {clock});
  onTestFinished(bare.close);
  const cafe = await openShop(bare);
  const card = await cafe.addCard();
  await cafe.stamp(card);
  await nextRound();
  await nextRound();

  const connected = await startServer(database.url, options);
  onTestFinished(connected.close);

  await untilShown(card, ['1/10']);
});
