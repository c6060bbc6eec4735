import {TRIM_MARGIN} from '../../src/services/cards/CardCache';
import {encodeRecord} from '../../src/services/storage/recordFormat';
import {MINUTE, TestShop, stamp} from './support/TestShop';

let shop: TestShop;

// As many as are let be. OLD-0 was seen longest ago.
beforeEach(async () => {
  shop = await TestShop.open();
  for (let seenAt = 0; seenAt < 10_000 + TRIM_MARGIN; seenAt++) {
    const card = {...shop.bo, serial: `OLD-${seenAt}`};
    const record = encodeRecord({card, events: [], checkedAt: seenAt, seenAt});
    shop.disk.records.set(`card:${card.serial}`, record);
  }
});

const isCached = (serial: string) => shop.disk.records.has(`card:${serial}`);

async function seeOneCardTooMany() {
  await shop.scan('ADA');
  await shop.time.pass(MINUTE);
}

test('the cache is cut back to the 10,000 cards seen most recently', async () => {
  shop.goOffline();
  await shop.scan('OLD-0');
  await shop.reconnect();

  await seeOneCardTooMany();

  expect(shop.storedKeys('card:')).toHaveLength(10_000);
  expect(
    ['ADA', 'OLD-0', 'OLD-1', 'OLD-501', 'OLD-502'].filter(isCached),
  ).toEqual(['ADA', 'OLD-0', 'OLD-502']);
});

test('a card with a waiting event is kept, however long ago it was seen', async () => {
  shop.spoilSends({loses: 'request'});
  await shop.give(stamp('old-3'));

  await seeOneCardTooMany();

  expect(['OLD-2', 'OLD-3', 'OLD-4'].filter(isCached)).toEqual(['OLD-3']);
});

test('a launch reads no cached card', async () => {
  await shop.restart();
  await shop.time.pass(MINUTE);

  const keys = shop.diskCalls.flatMap(call => call.keys);
  expect(keys).toContain('pairing');
  expect(keys.filter(key => key.startsWith('card:'))).toEqual([]);
});
