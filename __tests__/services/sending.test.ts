import {loginPage} from '../../dev/memoryServer/MemoryNetwork';
import {refusal} from '../../dev/memoryServer/MemoryServer';
import {
  HOUR,
  MINUTE,
  SECOND,
  TestShop,
  carriesEvents,
  stamp,
  takeBack,
} from './support/TestShop';

let shop: TestShop;
beforeEach(async () => {
  shop = await TestShop.open();
});

describe('order', () => {
  test.each([
    ['in one run', async () => {}],
    ['across a restart', () => shop.restart()],
  ])(
    'a clock set back an hour %s cannot put a correction before its stamp',
    async (_, between) => {
      await shop.giveOffline(stamp('BO'));
      shop.phone.clockErrorMs = -HOUR;
      await between();
      shop.signIn();
      await shop.give(takeBack('BO'));

      shop.mend();
      await shop.restart();

      expect(shop.log).toMatchObject([
        {type: 'stamp', state: 'applied'},
        {type: 'correction', state: 'applied'},
      ]);
    },
  );

  test('a clock that was ahead stops mattering once its events are sent', async () => {
    shop.phone.clockErrorMs = HOUR;
    await shop.give(stamp('BO'));
    shop.phone.clockErrorMs = 0;

    const {occurredAt} = await shop.give(stamp('BO'));

    expect(Date.parse(occurredAt)).toBe(shop.time.now());
  });
});

describe('one sender', () => {
  test('a backlog goes 100 at a time, and a lone event by itself', async () => {
    await shop.restartWithBacklog(201);
    await shop.reconnect();

    expect(
      shop.sends.map(({route, body}) => [route, body.events?.length]),
    ).toEqual([
      ['POST /events/batch', 100],
      ['POST /events/batch', 100],
      ['POST /events', undefined],
    ]);
    expect(shop.bo).toMatchObject({stampCount: 1, pendingRewards: 20});
    expect(shop.storedKeys('event:')).toEqual([]);
  });

  test('reconnect, foreground and the 30 s timer together make one request', async () => {
    await shop.giveOffline(stamp('ADA'));
    await shop.time.pass(30 * SECOND - 1);
    shop.planTrip = () => ({backMs: 100});
    shop.requests = [];

    shop.time.after(1, () => shop.phone.reportConnection(true));
    shop.time.after(1, () => shop.counter.resume());
    await shop.time.pass(MINUTE);

    expect(shop.sends).toHaveLength(1);
    expect(shop.ada.stampCount).toBe(5);
  });

  test('a stamp given while a request is out waits for its reply', async () => {
    shop.spoilSends({backMs: SECOND});
    await shop.give(stamp('ADA'));
    await shop.give(stamp('BO'));
    await shop.time.pass(2 * SECOND);

    expect(shop.sends.map(({at}) => at)).toEqual([0, SECOND]);
    expect(shop.list.waiting).toEqual([]);
  });
});

describe('only a valid result that names the event settles it', () => {
  const json = (status: number, body: object) => ({
    status,
    text: JSON.stringify(body),
  });
  const strangerResult = {
    id: '00000000-0000-4000-8000-000000000000',
    state: 'applied',
    receivedAt: '2027-01-07T09:00:00Z',
  };

  test('a lost reply is followed by a resend that counts nothing more', async () => {
    shop.spoilSends({loses: 'reply'});
    const {id} = await shop.give(stamp('ADA'));
    expect(shop.ada.stampCount).toBe(5);

    shop.mend();
    await shop.time.pass(2 * SECOND);

    expect(shop.sends[1].body).toEqual(shop.sends[0].body);
    expect(shop.ada.stampCount).toBe(5);
    expect(shop.view('ADA').history).toMatchObject([{id, isPending: false}]);
  });

  test.each([
    ['a Wi-Fi login page with 200', loginPage(200)],
    ['a Wi-Fi login page with 401', loginPage(401)],
    ['a Wi-Fi login page with 403', loginPage(403)],
    ['a Wi-Fi login page with 500', loginPage(500)],
    ['an empty 204', {status: 204, text: ''}],
    ["a proxy's JSON with 403", json(403, {message: 'Forbidden'})],
    [
      'device_revoked under the wrong status',
      {...refusal('device_revoked'), status: 502},
    ],
    ["another event's result", json(200, strangerResult)],
    ['429', refusal('too_many_requests')],
    ['503', refusal('unavailable')],
  ])(
    '%s in answer to everything rejects nothing and wipes nothing',
    async (_, instead) => {
      shop.planTrip = () => ({loses: 'request', instead});
      const {id} = await shop.give(stamp('ADA'));
      await shop.time.pass(3 * MINUTE);
      expect(shop.list).toMatchObject({waiting: [{id}], needsAttention: []});

      await shop.reconnect();
      expect(shop.ada.stampCount).toBe(5);
    },
  );

  test('a request is given up after 15 s, and counts once even if it arrives after the resend', async () => {
    shop.spoilSends({outMs: 40 * SECOND});
    await shop.give(stamp('ADA'));
    shop.mend();
    await shop.time.pass(MINUTE);

    expect(shop.sends.map(({at}) => at)).toEqual([0, 17 * SECOND]);
    expect(shop.ada.stampCount).toBe(5);
  });

  test('a batch reply that skips an event settles only those before it', async () => {
    const events = await shop.giveOffline(
      stamp('BO'),
      stamp('BO'),
      stamp('BO'),
    );
    await shop.reconnect(request => {
      if (!carriesEvents(request)) {
        return {};
      }
      const [first, , third] = JSON.parse(
        shop.server.handle(request).text,
      ).results;
      return {loses: 'reply', instead: json(200, {results: [first, third]})};
    });

    expect(shop.list.waiting).toMatchObject([
      {id: events[1].id},
      {id: events[2].id},
    ]);
    expect(shop.stampsShown('BO')).toBe(3);
  });

  test('a reject code that this release does not know is still a rejection', async () => {
    const rejectCode = 'card_frozen';
    shop.planTrip = ({body}) => ({
      loses: 'request',
      instead: json(200, {
        ...strangerResult,
        id: body.id,
        state: 'rejected',
        rejectCode,
        extra: 1,
      }),
    });
    await shop.give(stamp('ADA'));
    expect(shop.list.needsAttention).toMatchObject([{record: {rejectCode}}]);
  });
});

describe('backoff', () => {
  const secondsBetweenSends = () =>
    shop.sends
      .slice(1)
      .map(({at}, before) => (at - shop.sends[before].at) / SECOND);

  async function backOffForLong() {
    await shop.giveOffline(stamp('ADA'));
    await shop.time.pass(9 * MINUTE + SECOND);
    shop.mend();
  }

  test('waits double from 2 s to 5 minutes', async () => {
    await shop.giveOffline(stamp('ADA'));
    await shop.time.pass(25 * MINUTE);
    expect(secondsBetweenSends()).toEqual([
      2, 4, 8, 16, 32, 64, 128, 256, 300, 300, 300,
    ]);
  });

  test('there is no last try', async () => {
    await shop.giveOffline(stamp('ADA'));
    await shop.time.pass(4 * HOUR);
    shop.requests = [];
    await shop.time.pass(HOUR);
    expect(shop.sends).toHaveLength(12);
  });

  test('a success starts the waits from 2 s again', async () => {
    await backOffForLong();
    await shop.reconnect();
    shop.requests = [];

    await shop.giveOffline(stamp('BO'));
    await shop.time.pass(6 * SECOND);

    expect(secondsBetweenSends()).toEqual([2, 4]);
  });

  test('a new stamp does not end the wait', async () => {
    await backOffForLong();
    await shop.give(stamp('BO'));
    await shop.time.pass(30 * SECOND);
    expect(shop.log).toEqual([]);
  });

  test.each([
    ['launch', () => shop.restart()],
    ['reconnecting', () => shop.phone.reportConnection(true)],
    ['the return to the foreground', () => shop.counter.resume()],
    ['Sync now', () => shop.counter.syncNow()],
    ['a successful status check', () => shop.counter.statusCheck.run()],
  ])('%s ends the wait at once', async (_, prompt) => {
    await backOffForLong();
    await prompt();
    await shop.time.pass();
    expect(shop.ada.stampCount).toBe(5);
  });

  test('a request that hangs through a reconnect costs 2 s, not a long wait', async () => {
    await backOffForLong();
    shop.planTrip = () => ({loses: 'request', outMs: HOUR});
    shop.counter.resume();
    await shop.time.pass(SECOND);

    await shop.reconnect();
    await shop.time.pass(16 * SECOND);

    expect(shop.ada.stampCount).toBe(5);
  });

  test('when the system says offline but the server is up, a waiting stamp goes within 60 s and a new one at once', async () => {
    await backOffForLong();
    await shop.time.pass(MINUTE);
    expect(shop.ada.stampCount).toBe(5);

    shop.phone.reportConnection(false);
    shop.signIn();
    await shop.give(stamp('BO'));
    expect(shop.bo.stampCount).toBe(1);
  });
});
