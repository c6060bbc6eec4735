import {refusal} from '../../dev/memoryServer/MemoryServer';
import {countQueue} from '../../src/services/queue/queueReport';
import {
  MINUTE,
  SECOND,
  TestShop,
  reward,
  stamp,
  takeBack,
} from './support/TestShop';

let shop: TestShop;
beforeEach(async () => {
  shop = await TestShop.open();
});

describe('a rejected event', () => {
  test.each([
    ['unknown_card', stamp('MISTYPED')],
    ['insufficient_stamps', takeBack('BO')],
    ['no_pending_reward', reward('BO')],
  ])(
    'is listed with %s, through restarts, and holds nothing up',
    async (rejectCode, draft) => {
      const [event] = await shop.giveOffline(draft, stamp('BO'));
      await shop.reconnect();
      await shop.restart();

      expect(shop.list).toMatchObject({
        waiting: [],
        needsAttention: [
          {state: 'rejected', record: {event, rejectCode, staffName: 'Sam'}},
        ],
      });
      expect(shop.sends).toHaveLength(1);
      expect(shop.bo.stampCount).toBe(1);
    },
  );

  test('is the one given after its giver was deactivated, not the one before', async () => {
    await shop.giveOffline(stamp('ADA'));
    await shop.time.pass(SECOND);
    shop.sam.deactivatedAt = new Date(shop.time.now());
    await shop.give(stamp('ADA', 2));
    await shop.reconnect();

    expect(shop.ada.stampCount).toBe(5);
    expect(shop.list.needsAttention).toMatchObject([
      {record: {rejectCode: 'staff_inactive', staffName: 'Sam'}},
    ]);
  });

  test('goes for good when dismissed, but stays listed if the disk refuses', async () => {
    const {id} = await shop.give(stamp('MISTYPED'));
    const dismiss = () => shop.finish(shop.counter.queue.discard(id));

    shop.spoilStorage({remove: 'fails'});
    await expect(dismiss()).rejects.toThrow();
    expect(shop.list.needsAttention).toHaveLength(1);

    shop.mend();
    await dismiss();
    await shop.restart();
    expect(shop.list.needsAttention).toEqual([]);
  });
});

describe.each(['internal', 'invalid_request'] as const)(
  'an event that makes the server answer %s',
  code => {
    let culprit;
    let last;
    const holdsCulprit = ({body = {}}) =>
      JSON.stringify(body).includes(culprit.id);
    const failOnCulprit = request =>
      holdsCulprit(request) ? {loses: 'request', instead: refusal(code)} : {};

    beforeEach(async () => {
      [, , culprit, , , last] = await shop.giveOffline(
        stamp('ADA'),
        stamp('BO'),
        stamp('ADA', 2),
        stamp('BO', 2),
        takeBack('ADA'),
        takeBack('BO'),
      );
    });

    test('blocks its own card from there on, while other cards drain in order', async () => {
      await shop.reconnect(failOnCulprit);

      expect(
        shop.log.map(({cardSerial, delta}) => [cardSerial, delta]),
      ).toEqual([
        ['ADA', 1],
        ['BO', 1],
        ['BO', 2],
        ['BO', -1],
      ]);
      expect(shop.list.needsAttention).toMatchObject([
        {id: culprit.id, state: 'blocked'},
      ]);
      expect(countQueue(shop.counter)).toEqual({waiting: 1, needsAttention: 1});
    });

    test('backs off by itself, and delays no new stamp', async () => {
      await shop.reconnect(failOnCulprit);
      shop.requests = [];
      await shop.time.pass(20 * SECOND);
      await shop.give(stamp('BO'));

      const tries = shop.sends.filter(holdsCulprit);
      expect(tries.map(({at}) => at / SECOND)).toEqual([2, 6, 14]);
      expect(shop.bo.stampCount).toBe(3);
    });

    test('goes through, with those behind it, once the server is mended', async () => {
      await shop.reconnect(failOnCulprit);
      shop.mend();
      await shop.time.pass(2 * SECOND);

      expect(shop.log.slice(4).map(({delta}) => delta)).toEqual([2, -1]);
      expect(countQueue(shop.counter)).toEqual({waiting: 0, needsAttention: 0});
    });

    test('frees its card when it is discarded', async () => {
      await shop.reconnect(failOnCulprit);
      await shop.finish(shop.counter.queue.discard(culprit.id));

      expect(shop.log[4]).toMatchObject({cardSerial: 'ADA', delta: -1});
      expect(shop.storedKeys('event:')).toEqual([]);
    });

    test('is searched for without sending an event that is discarded meanwhile', async () => {
      await shop.reconnect(request => ({
        ...failOnCulprit(request),
        backMs: 100,
      }));
      await shop.finish(shop.counter.queue.discard(last.id));
      await shop.time.pass(MINUTE);

      expect(shop.bo.stampCount).toBe(3);
    });
  },
);
