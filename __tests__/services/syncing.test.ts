import {NetworkError} from '@countermark/contract';
import {MINUTE, SECOND, TestShop} from './support/TestShop';

let shop: TestShop;
beforeEach(async () => {
  shop = await TestShop.open();
});

const statusChecks = () =>
  shop.requests.filter(({route}) => route === 'GET /device/status');

describe('the status check', () => {
  test('runs every 60 s, whatever the system says of the connection', async () => {
    shop.goOffline();
    await shop.time.pass(3 * MINUTE);
    expect(statusChecks().map(({at}) => at / MINUTE)).toEqual([1, 2, 3]);
  });

  test('goes on after one that outlasts its minute, as when the app is suspended', async () => {
    shop.planDisk = () => ({afterMs: 90 * SECOND});
    await shop.time.pass(MINUTE);
    shop.mend();
    await shop.time.pass(2 * MINUTE);
    shop.requests = [];

    await shop.time.pass(2 * MINUTE);

    expect(statusChecks()).toHaveLength(2);
  });

  test('writes to the keychain only when something changed, and again if that fails', async () => {
    const writes = () =>
      shop.diskCalls.filter(({place}) => place === 'keychain').length;
    await shop.time.pass(MINUTE);
    expect(writes()).toBe(0);

    shop.business.addPerson('Noor', 'staff', '4321');
    shop.planDisk = () => ({fault: 'fails'});
    await shop.time.pass(MINUTE);
    shop.mend();
    await shop.time.pass(3 * MINUTE);
    expect(writes()).toBe(2);

    shop.goOffline();
    await shop.restart();
    expect(shop.counter.directory.current.staff).toHaveLength(3);
  });
});

test('Sync now fails offline, and the last sync time stays, through a restart', async () => {
  await shop.time.pass(10 * SECOND);
  await shop.finish(shop.counter.syncNow());
  const syncedAt = shop.time.now();
  shop.goOffline();
  await shop.time.pass(5 * MINUTE);
  await shop.restart();

  await expect(shop.finish(shop.counter.syncNow())).rejects.toThrow(
    NetworkError,
  );
  expect(shop.counter.statusCheck.lastSyncAt).toBe(syncedAt);
});

describe('the branch', () => {
  const branchId = () => shop.counter.directory.current.device.branchId;
  const moveToStation = () =>
    shop.finish(
      shop.counter.directory.changeBranch(
        shop.business.addBranch('Station').id,
      ),
    );

  beforeEach(() => shop.signIn(shop.business.owner));

  test('cannot be changed offline', async () => {
    shop.goOffline();
    await expect(moveToStation()).rejects.toThrow(NetworkError);
    expect(branchId()).toBeNull();
  });

  test('is not changed back by a sync that was already on its way', async () => {
    shop.planTrip = ({route}) =>
      route === 'GET /sync' ? {backMs: SECOND} : {};
    shop.counter.resume();
    await shop.time.pass();
    await moveToStation();
    await shop.time.pass(SECOND);

    expect(branchId()).toBe(shop.business.branches[0].id);
  });
});

test('offline, Today has the last figures and their time, through a restart', async () => {
  const figures = {
    date: '2027-01-07',
    stamps: 12,
    rewardsGiven: 1,
    newCards: 2,
    branches: [],
  };
  const instead = {status: 200, text: JSON.stringify(figures)};
  shop.planTrip = () => ({loses: 'request', instead});
  await shop.finish(shop.counter.today.refresh());
  const fetchedAt = shop.time.now();
  shop.goOffline();
  await shop.time.pass(MINUTE);
  await shop.restart();

  await expect(shop.finish(shop.counter.today.refresh())).rejects.toThrow(
    NetworkError,
  );
  expect(shop.counter.today.latest).toEqual({...figures, fetchedAt});
});
