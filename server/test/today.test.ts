import {expect, test} from 'vitest';
import {correction, openShop, REWARD} from './support/shop';
import {createClock, serverForSuite} from './support/testServer';

const clock = createClock();
const server = serverForSuite({clock});

const today = shop => shop.phone.as(shop.staff.id).get('/stats/today');

test('Today nets corrections, leaves out rejections and groups by branch, "No branch" last', async () => {
  const shop = await openShop(server);
  const [card] = await shop.addCards(3);
  const branchId = shop.branch.id;
  await shop.stamp(card, {delta: 12, branchId});
  await shop.stamp(card, {...REWARD, branchId});
  await shop.stamp(card, REWARD);
  await shop.stamp(card, correction(1));
  await shop.stamp({serial: 'nobody'});

  expect(await today(shop)).toEqual({
    date: '2026-03-10',
    stamps: 11,
    rewardsGiven: 1,
    newCards: 3,
    branches: [
      {branchId, stamps: 12, rewardsGiven: 1},
      {branchId: null, stamps: -1, rewardsGiven: 0},
    ],
  });
});

test("yesterday's queued stamp counts yesterday, and one from a fast clock counts on arrival", async () => {
  clock.set('2026-03-10T12:00:00Z');
  const shop = await openShop(server);
  const card = await shop.addCard();
  await shop.stamp(card, {delta: 1, occurredAt: '2026-03-09T23:59:59Z'});
  await shop.stamp(card, {delta: 2, occurredAt: '2026-03-11T08:00:00Z'});
  expect((await today(shop)).stamps).toBe(2);

  clock.set('2026-03-11T12:00:00Z');

  expect(await today(shop)).toMatchObject({
    stamps: 0,
    newCards: 0,
    branches: [],
  });
});

test('a day with no midnight starts when the clocks change', async () => {
  clock.set('2026-09-06T03:59:00Z');
  const shop = await openShop(server, {timezone: 'America/Santiago'});
  const card = await shop.addCard();
  await shop.stamp(card, {delta: 1});
  expect(await today(shop)).toMatchObject({
    date: '2026-09-05',
    stamps: 1,
    newCards: 1,
  });

  clock.set('2026-09-06T04:00:00Z');
  await shop.stamp(card, {delta: 2});

  expect(await today(shop)).toMatchObject({
    date: '2026-09-06',
    stamps: 2,
    newCards: 0,
  });
});
