// Phones in use hold records like these. Never edit that file: add one for each new format.
import frozen from './support/storedFormat1.json';
import {MINUTE, TestShop} from './support/TestShop';

const FROZEN_AT = Date.parse('2027-01-07T09:01:02Z');

async function launchOffline({keychain, storage}) {
  const shop = await TestShop.unpaired();
  shop.disk.secret = keychain && JSON.stringify(keychain);
  for (const [key, record] of Object.entries(storage)) {
    shop.disk.records.set(key, JSON.stringify(record));
  }
  shop.phone.clockErrorMs = FROZEN_AT - shop.time.now();
  shop.goOffline();
  await shop.restart();
  return shop;
}

describe('a phone paired under format 1', () => {
  const {credentials, directory} = frozen.paired.keychain.data;
  const storedEvents = (wanted: string) =>
    Object.values(frozen.paired.storage)
      .map(({data}) => data)
      .filter(({state}) => state === wanted);
  let shop: TestShop;
  beforeEach(async () => {
    shop = await launchOffline(frozen.paired);
  });

  test('still has its team, branch and programs', () => {
    expect(shop.counter.directory.current).toMatchObject(directory);
  });

  test('sends its waiting stamp, correction and reward unchanged, with its credentials', () => {
    const events = storedEvents('queued').map(({event}) => event);
    expect(events.map(({type}) => type)).toEqual([
      'stamp',
      'correction',
      'reward_given',
    ]);
    expect(shop.sends[0].body).toEqual({events});
    expect(shop.sends[0].headers).toMatchObject({
      authorization: `Bearer ${credentials.deviceSecret}`,
      'x-device-id': credentials.deviceId,
    });
  });

  test('lists its rejected event, and finds no record unreadable', () => {
    const [record] = storedEvents('rejected');
    expect(shop.list.needsAttention).toMatchObject([
      {state: 'rejected', record},
    ]);
  });

  test('shows its cached card with the waiting events, and the applied one only once', async () => {
    expect(shop.view(await shop.scan('00417'))).toMatchObject({
      details: {
        customerFirstName: 'Zoë ☕',
        counts: {stampCount: 6, pendingRewards: 0, rewardsRedeemed: 3},
      },
      history: [true, true, true, false].map(isPending => ({isPending})),
    });
  });

  test('keeps its lockout, wrong tries and PINs', async () => {
    const {pins} = shop.counter;
    const [olive, sam] = shop.counter.directory.current.staff;
    expect(pins.lockoutLeftMs(olive.id)).toBe(5 * MINUTE);
    expect(pins.triesLeft(sam.id)).toBe(3);
    expect(await pins.accepts(sam, '1234')).toBe(true);
  });

  test("keeps its last sync time and Today's figures", async () => {
    const {statusCheck, today} = shop.counter;
    await expect(shop.finish(today.refresh())).rejects.toThrow();
    expect(today.latest).toMatchObject(frozen.paired.storage.today.data);
    expect(statusCheck.lastSyncAt).toBe(frozen.paired.storage.lastSync.data.at);
  });

  test('still knows whose events it holds when the secret is gone', async () => {
    shop = await launchOffline({...frozen.paired, keychain: null});
    expect(shop.phone.pairing.marker).toMatchObject({
      businessId: directory.business.id,
    });
  });
});

test.each([
  ['revoked', {cause: 'revoked', lostEvents: 3}],
  ['unpaired', {cause: 'unpaired', wasServerTold: true}],
])('a phone %s under format 1 still says so', async (name, reason) => {
  const shop = await launchOffline(frozen[name]);
  expect(shop.state).toEqual({phase: 'setup', reason});
});
