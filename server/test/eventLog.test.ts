import {cardReplySchema} from '@countermark/contract';
import {expect, test} from 'vitest';
import {correction, openShop} from './support/shop';
import {createClock, serverForSuite} from './support/testServer';

const server = serverForSuite({clock: createClock()});

test("a card's history is its last five applied events, newest first, with who and why", async () => {
  const shop = await openShop(server);
  const card = await shop.addCard();
  await shop.phone.post('/events/batch', {
    events: [
      ...[1, 2, 3, 4, 5].map(delta => shop.event(card, {delta})),
      shop.event(card, {
        ...correction(1),
        staffId: shop.manager.id,
        branchId: shop.branch.id,
      }),
      shop.event(card, correction(5)),
    ],
  });

  const {events} = cardReplySchema.parse(await shop.lookUp(card));

  expect(events.map(event => event.delta)).toEqual([-1, 5, 4, 3, 2]);
  expect(events[0]).toMatchObject({
    staffName: 'Mina',
    reason: 'double tap',
    branchId: shop.branch.id,
    deviceId: shop.phone.deviceId,
  });
});

test("the owner's log pages through every event newest first, rejections too, and filters by type", async () => {
  const cafe = await openShop(server);
  const card = await cafe.addCard();
  const events = Array.from({length: 230}, (_, n) =>
    cafe.event(card, n % 2 ? {} : correction(1)),
  );
  for (const start of [0, 100, 200]) {
    await cafe.phone.post('/events/batch', {
      events: events.slice(start, start + 100),
    });
  }

  const logged = await cafe.owner.everyItem('/owner/events');
  const corrections = await cafe.owner.everyItem(
    '/owner/events?type=correction',
  );

  expect(logged.map(({id}) => id)).toEqual(events.map(({id}) => id).reverse());
  expect(corrections).toEqual(logged.filter(({type}) => type === 'correction'));
  expect(corrections.at(-1)).toMatchObject({
    staffName: 'Sam',
    state: 'rejected',
    rejectCode: 'insufficient_stamps',
  });
});
