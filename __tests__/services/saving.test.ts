import {QueueFullError} from '../../src/services/queue/EventQueue';
import {SECOND, TestShop, stamp, takeBack} from './support/TestShop';

let shop: TestShop;
beforeEach(async () => {
  shop = await TestShop.open();
});

describe('saved means on disk', () => {
  test('a stamp is not confirmed, shown or sent until its write has finished', async () => {
    await shop.scan('ADA');
    shop.planDisk = () => ({beforeMs: SECOND});
    const confirmed = jest.fn();
    void shop.counter.beginIntent().save(stamp('ADA')).then(confirmed);

    await shop.time.pass(SECOND - 1);
    expect(confirmed).not.toHaveBeenCalled();
    expect(shop.stampsShown('ADA')).toBe(4);
    expect(shop.sends).toEqual([]);

    await shop.time.pass(1);
    expect(confirmed).toHaveBeenCalled();
    expect(shop.stampsShown('ADA')).toBe(5);
  });

  test('a full disk fails the save, and nothing is counted', async () => {
    await shop.scan('ADA');
    shop.spoilStorage({write: 'fails'});

    await expect(shop.give(stamp('ADA'))).rejects.toThrow('could not write');

    expect(shop.stampsShown('ADA')).toBe(4);
    expect(shop.list.waiting).toEqual([]);
    expect(shop.sends).toEqual([]);
  });

  test('twenty saves at once all survive, in order, though later writes are quicker', async () => {
    shop.goOffline();
    let beforeMs = 100;
    shop.planDisk = () => ({beforeMs: beforeMs--});
    const intents = Array.from({length: 20}, () => shop.counter.beginIntent());
    await shop.finish(Promise.all(intents.map(one => one.save(stamp('BO')))));

    shop.mend();
    await shop.restart();

    expect(shop.log.map(({id}) => id)).toEqual(intents.map(({id}) => id));
  });

  test.each([0, 10_000])(
    'a stamp is one write of under 500 bytes with %d waiting',
    async waiting => {
      const {id} = shop.business.addBranch('High Street');
      shop.server.devices[0].branchId = id;
      await shop.finish(shop.counter.syncNow());
      await shop.restartWithBacklog(waiting);
      shop.diskCalls = [];

      await shop.give(stamp(shop.newId()));

      expect(shop.list.waiting).toHaveLength(waiting + 1);
      expect(shop.diskCalls).toMatchObject([{action: 'write'}]);
      expect(shop.diskCalls[0].bytes).toBeLessThan(500);
    },
  );

  test('the 20,001st waiting event is refused, and there is room again once some are sent', async () => {
    await shop.restartWithBacklog(19_999);
    await shop.give(stamp('ADA'));

    await expect(shop.give(stamp('ADA'))).rejects.toThrow(QueueFullError);
    expect(shop.storedKeys('event:')).toHaveLength(20_000);

    await shop.reconnect(() => ({backMs: SECOND}));
    await shop.time.pass(SECOND);
    await shop.give(stamp('ADA'));
    expect(shop.list.waiting).toHaveLength(19_901);
  });

  test.each([
    ['no stamps', stamp('ADA', 0)],
    ['half a stamp', stamp('ADA', 1.5)],
    ['six taken back', takeBack('ADA', 6)],
    ['a blank reason', {...takeBack('ADA'), reason: '   '}],
  ])('a draft with %s is refused before it is written', async (_, draft) => {
    await expect(shop.give(draft)).rejects.toThrow();
    expect(shop.diskCalls).toEqual([]);
  });

  test('nothing is saved while nobody is signed in', async () => {
    shop.counter.session.end();
    await expect(shop.give(stamp('ADA'))).rejects.toThrow('signed in');
  });
});

describe('one intent, one id', () => {
  async function tapWhileWritesMisreport(remove?: 'fails') {
    const intent = shop.counter.beginIntent();
    shop.spoilStorage({write: 'landsButFails', remove});
    await expect(shop.finish(intent.save(stamp('ADA')))).rejects.toThrow();
    return intent;
  }

  test('a double tap makes one event, and so does a tap after the save', async () => {
    const intent = shop.counter.beginIntent();
    const tap = () => intent.save(stamp('ADA'));
    await shop.finish(Promise.all([tap(), tap()]));
    await shop.finish(tap());

    expect(shop.sends).toHaveLength(1);
    expect(shop.ada.stampCount).toBe(5);
  });

  test('+1 on each of two scans offline is +2', async () => {
    await shop.giveOffline(stamp('ADA'), stamp('ADA'));
    await shop.reconnect();
    expect(shop.ada.stampCount).toBe(6);
  });

  test('a write that lands but reports failure, tapped again for another amount, is one event of that amount', async () => {
    shop.goOffline();
    const intent = await tapWhileWritesMisreport();
    shop.spoilStorage({});
    await shop.finish(intent.save(stamp('ADA', 3)));
    await shop.finish(intent.end());

    shop.mend();
    await shop.restart();

    expect(shop.log).toMatchObject([{id: intent.id, delta: 3}]);
  });

  test('a stamp shown as not saved is not sent, even if the app is killed on that screen', async () => {
    await tapWhileWritesMisreport();
    shop.mend();
    await shop.restart();
    expect(shop.log).toEqual([]);
  });

  test('leaving the screen removes what a failed write left behind', async () => {
    const intent = await tapWhileWritesMisreport('fails');
    expect(shop.storedKeys('event:')).toHaveLength(1);

    shop.mend();
    await shop.finish(intent.end());

    expect(shop.storedKeys('event:')).toEqual([]);
  });

  test('a removal that fails is tried again within 30 s', async () => {
    const intent = await tapWhileWritesMisreport('fails');
    await shop.finish(intent.end());
    shop.mend();

    await shop.time.pass(30 * SECOND);

    expect(shop.storedKeys('event:')).toEqual([]);
    expect(shop.log).toEqual([]);
  });

  test('a stamp that was not saved never counts beside the one given in its place', async () => {
    shop.goOffline();
    const intent = await tapWhileWritesMisreport('fails');
    await shop.finish(intent.end());
    shop.spoilStorage({write: 'killAfter'});
    void shop.counter.beginIntent().save(stamp('ADA'));
    await shop.time.pass();

    shop.mend();
    await shop.restart();

    expect(shop.ada.stampCount).toBe(5);
  });

  test('leaving the screen while the write is under way keeps the stamp', async () => {
    shop.goOffline();
    shop.planDisk = () => ({afterMs: SECOND});
    const intent = shop.counter.beginIntent();

    await shop.finish(Promise.all([intent.save(stamp('ADA')), intent.end()]));

    expect(shop.storedKeys('event:')).toEqual([`event:${intent.id}`]);
  });
});

describe('an event is complete when made', () => {
  test('a stamp given offline is credited to its giver, though another has signed in', async () => {
    await shop.giveOffline(stamp('ADA'));
    shop.signIn(shop.business.owner);
    await shop.reconnect();
    expect(shop.log).toMatchObject([{staffName: 'Sam', state: 'applied'}]);
  });

  test('it is sent with nobody signed in', async () => {
    await shop.giveOffline(stamp('ADA'));
    shop.counter.session.end();
    await shop.reconnect();
    expect(shop.ada.stampCount).toBe(5);
  });

  test('it keeps the branch and time at which it was given', async () => {
    const moveTo = (name: string) =>
      shop.finish(
        shop.counter.directory.changeBranch(shop.business.addBranch(name).id),
      );
    shop.signIn(shop.business.owner);
    await moveTo('High Street');
    shop.spoilSends({loses: 'request'});
    const occurredAt = new Date(shop.time.now()).toISOString();
    await shop.give(stamp('ADA'));
    await moveTo('Station');
    await shop.time.pass(20 * SECOND);

    await shop.reconnect();

    const branchId = shop.business.branches[0].id;
    expect(shop.log).toMatchObject([{branchId, occurredAt}]);
  });
});
