import {HOUR, MINUTE, SECOND, TestShop, stamp} from './support/TestShop';

let shop: TestShop;
beforeEach(async () => {
  shop = await TestShop.open();
});

test('an event that was being sent at a kill is queued again, and applied once', async () => {
  shop.spoilSends({backMs: 5 * SECOND});
  await shop.give(stamp('ADA'));
  expect(shop.list.waiting).toMatchObject([{state: 'sending'}]);

  shop.goOffline();
  await shop.restart();
  expect(shop.list.waiting).toMatchObject([{state: 'queued'}]);

  await shop.reconnect();
  expect(shop.ada.stampCount).toBe(5);
  expect(shop.list).toEqual({waiting: [], needsAttention: []});
});

test('three events are still three after five restarts offline', async () => {
  const events = await shop.giveOffline(stamp('ADA'), stamp('BO'), stamp('BO'));
  for (let restarts = 0; restarts < 5; restarts++) {
    await shop.restart();
  }
  expect(shop.list.waiting.map(({record}) => record.event)).toEqual(events);
});

test('events are all sent after the app was closed for 30 days', async () => {
  await shop.giveOffline(stamp('ADA'), stamp('BO', 2));
  shop.phone.kill();
  await shop.time.pass(30 * 24 * HOUR);

  shop.mend();
  await shop.restart();

  expect([shop.ada.stampCount, shop.bo.stampCount]).toEqual([5, 2]);
});

test('an applied event leaves the disk, also when a kill came before its removal', async () => {
  await shop.giveOffline(stamp('ADA'));
  shop.spoilStorage({remove: 'killBefore'});
  await shop.reconnect();
  expect(shop.storedKeys('event:')).toHaveLength(1);

  shop.mend();
  await shop.restart();

  expect(shop.storedKeys('event:')).toEqual([]);
  expect(shop.sends).toHaveLength(1);
});

describe('a failed read is not an empty queue', () => {
  const readsEvents = ({action, keys}) =>
    action === 'read' && keys[0]?.startsWith('event:');

  async function restartWithEventReads(fate) {
    await shop.giveOffline(stamp('ADA'), stamp('BO'));
    shop.planDisk = call => (readsEvents(call) ? fate : {});
    await shop.restart();
  }

  test('nothing is saved or overwritten until a retry has read it', async () => {
    await restartWithEventReads({fault: 'fails'});
    const before = new Map(shop.disk.records);
    shop.signIn();

    expect(shop.counter.queue.status).toBe('failed');
    await expect(shop.give(stamp('BO'))).rejects.toThrow('could not read');
    expect(shop.disk.records).toEqual(before);

    shop.spoilStorage({});
    await shop.finish(shop.counter.queue.load());
    expect(shop.counter.queue.status).toBe('ready');
    expect(shop.list.waiting).toHaveLength(2);
  });

  test('the read is tried again without being asked, and every event is sent', async () => {
    await restartWithEventReads({fault: 'fails'});
    shop.mend();
    await shop.time.pass(2 * SECOND);
    expect(shop.log).toHaveLength(2);
  });

  test('a read that keeps failing is tried less and less often', async () => {
    await restartWithEventReads({fault: 'fails'});
    shop.diskCalls = [];

    await shop.time.pass(MINUTE - SECOND);

    // After 2, 6, 14 and 30 s.
    expect(shop.diskCalls.filter(readsEvents)).toHaveLength(4);
  });

  test('staff can be picked while the queue is still loading', async () => {
    await restartWithEventReads({beforeMs: 5 * SECOND});
    expect(shop.counter.directory.current.staff).toHaveLength(2);
    expect(shop.counter.queue.status).toBe('loading');
  });

  test.each([
    ['is cut short', text => text.slice(0, 40)],
    ['is empty', () => ''],
    ['has a later format', text => text.replace('"v":1', '"v":2')],
    ['holds no valid event', text => text.replace('"delta":1', '"delta":0')],
    ['holds another id', text => text.replace(/"id":".{8}/, '"id":"00000000')],
  ])(
    'a record that %s is kept and listed, and the others go on',
    async (_, spoil) => {
      const [, {id}] = await shop.giveOffline(
        stamp('ADA'),
        stamp('BO'),
        stamp('BO', 2),
      );
      const key = `event:${id}`;
      const spoiled = spoil(shop.disk.records.get(key));
      shop.disk.records.set(key, spoiled);

      shop.mend();
      await shop.restart();

      expect([shop.ada.stampCount, shop.bo.stampCount]).toEqual([5, 2]);
      expect(shop.list.needsAttention).toEqual([{id, state: 'unreadable'}]);
      expect(shop.disk.records.get(key)).toBe(spoiled);
    },
  );
});

test('services started again in the same run see a save that was still under way', async () => {
  shop.planDisk = ({action}) => (action === 'write' ? {beforeMs: SECOND} : {});
  const saving = shop.counter.beginIntent().save(stamp('ADA'));
  await shop.time.pass();

  await shop.finish(shop.phone.pairing.stop());
  await shop.finish(shop.phone.pairing.start());
  await shop.finish(saving);
  await shop.time.pass(MINUTE);

  expect(shop.ada.stampCount).toBe(5);
});

test('no storage call names more than 500 keys', async () => {
  await shop.restartWithBacklog(1200);
  await shop.reconnect();

  expect(shop.log).toHaveLength(1200);
  expect(Math.max(...shop.diskCalls.map(({keys}) => keys.length))).toBe(500);
});
