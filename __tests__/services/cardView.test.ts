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
  await shop.scan('ADA');
});

/** Every count that Ada's card shows from now on, without repeats. */
function watchAda() {
  const shown = [shop.stampsShown('ADA')];
  shop.counter.cards.subscribe(() => {
    if (shop.stampsShown('ADA') !== shown.at(-1)) {
      shown.push(shop.stampsShown('ADA'));
    }
  });
  return shown;
}

function slowLookUps(trip) {
  shop.planTrip = ({route}) => (route.startsWith('GET /cards') ? trip : {});
}

describe('the screen never counts twice', () => {
  test('a stamp shows once from the tap to the answer', async () => {
    const shown = watchAda();
    shop.planTrip = () => ({backMs: SECOND});
    shop.planDisk = () => ({beforeMs: 10, afterMs: 10});

    await shop.give(stamp('ADA'));
    expect(shop.view('ADA').history).toMatchObject([{isPending: true}]);
    await shop.time.pass(2 * SECOND);

    expect(shop.view('ADA').history).toMatchObject([
      {isPending: false, staffName: 'Sam'},
    ]);
    expect(shown).toEqual([4, 5]);
  });

  test('a stamp whose reply was lost shows once when the card is opened while reads succeed', async () => {
    const shown = watchAda();
    shop.spoilSends({loses: 'reply'});
    await shop.give(stamp('ADA'));

    await shop.scan('ADA');

    expect(shown).toEqual([4, 5]);
    expect(shop.view('ADA').history).toHaveLength(1);
    expect(shop.counter.cards.checkOf('ADA')).toBe('unconfirmed');
  });

  test('nor when it is opened straight after a restart, before the queue is read', async () => {
    shop.spoilSends({loses: 'reply'});
    await shop.give(stamp('ADA'));
    shop.planDisk = ({keys}) =>
      keys[0]?.startsWith('event:') ? {beforeMs: SECOND} : {};
    await shop.restart();
    shop.signIn();

    await shop.scan('ADA');
    await shop.time.pass(SECOND);

    expect(shop.stampsShown('ADA')).toBe(5);
  });

  test('a look-up that a stamp overtakes on its way out is not added to that stamp', async () => {
    const shown = watchAda();
    slowLookUps({outMs: SECOND});
    await shop.scan('ADA');
    shop.spoilSends({loses: 'reply'});
    await shop.give(stamp('ADA'));
    await shop.time.pass(SECOND);

    expect(shown).toEqual([4, 5]);
  });

  test('a slow reply from before a stamp does not take it off the screen', async () => {
    slowLookUps({backMs: SECOND});
    await shop.scan('ADA');
    await shop.give(stamp('ADA'));
    await shop.time.pass(SECOND);

    expect(shop.stampsShown('ADA')).toBe(5);
  });

  test('a slow reply does not replace a newer one', async () => {
    slowLookUps({backMs: SECOND});
    await shop.scan('ADA');
    Object.assign(shop.ada, {stampCount: 7, version: 1});
    shop.mend();
    await shop.scan('ADA');
    await shop.time.pass(SECOND);

    expect(shop.stampsShown('ADA')).toBe(7);
  });

  test.each(['fails', 'landsButFails', 'killBefore', 'killAfter'] as const)(
    'a stamp shows once after the write of its answer met %s',
    async write => {
      const shown = watchAda();
      await shop.giveOffline(stamp('ADA'));
      shop.spoilStorage({write});
      await shop.reconnect(({route}) =>
        route === 'POST /events' ? {} : {loses: 'request'},
      );
      await shop.time.pass(10 * SECOND);
      expect(shown).toEqual([4, 5]);

      shop.mend();
      shop.goOffline();
      await shop.restart();
      await shop.scan('ADA');

      expect(shop.ada.stampCount).toBe(5);
      expect(shop.stampsShown('ADA')).toBe(5);
      expect(shop.view('ADA').history).toHaveLength(1);
    },
  );

  test("an answer brings in other phones' stamps", async () => {
    await shop.giveOffline(stamp('ADA'));
    Object.assign(shop.ada, {stampCount: 7, version: 1});
    await shop.reconnect();
    expect(shop.stampsShown('ADA')).toBe(8);
  });

  test('a rejected event leaves the count and the history', async () => {
    await shop.giveOffline(takeBack('ADA', 3));
    expect(shop.stampsShown('ADA')).toBe(1);
    Object.assign(shop.ada, {stampCount: 2, version: 1});

    await shop.reconnect();

    expect(shop.stampsShown('ADA')).toBe(2);
    expect(shop.view('ADA').history).toEqual([]);
  });
});

describe('what a card offers', () => {
  test('as many stamps as fill it, and as many back as it has, up to five', async () => {
    expect(shop.view('ADA')).toMatchObject({maxStamps: 6, maxCorrection: 4});
    await shop.giveOffline(stamp('ADA', 5));
    expect(shop.view('ADA')).toMatchObject({maxStamps: 1, maxCorrection: 5});
  });

  test('a reward earned offline shows, but can be given only once its stamp is applied', async () => {
    await shop.giveOffline(stamp('ADA', 6));
    expect(shop.view('ADA')).toMatchObject({
      details: {counts: {stampCount: 0, pendingRewards: 1}, givableRewards: 0},
      maxCorrection: 0,
    });

    await shop.reconnect();
    expect(shop.view('ADA').details.givableRewards).toBe(1);
  });

  test('a cached reward can be given offline, once', async () => {
    await shop.give(stamp('ADA', 6));
    await shop.giveOffline(reward('ADA'));
    expect(shop.view('ADA').details).toMatchObject({
      counts: {pendingRewards: 0, rewardsRedeemed: 1},
      givableRewards: 0,
    });
  });

  test('no stamps on a program that has ended, but corrections', async () => {
    shop.business.program.deactivatedAt = new Date(shop.time.now());
    await shop.time.pass(MINUTE);
    expect(shop.view('ADA')).toMatchObject({maxStamps: 0, maxCorrection: 4});
  });

  test("an unknown card takes up to the smallest active program's size", async () => {
    shop.business.addProgram(6);
    shop.business.addProgram(3).deactivatedAt = new Date(shop.time.now());
    await shop.time.pass(MINUTE);
    await shop.giveOffline(stamp('NEW', 2));

    expect(shop.view('NEW')).toMatchObject({
      details: undefined,
      waitingStamps: 2,
      maxStamps: 6,
      maxCorrection: 2,
    });
  });

  test('the last five events, newest first', async () => {
    for (const delta of [1, 2, 3, 4]) {
      await shop.give(stamp('ADA', delta));
    }
    await shop.giveOffline(stamp('ADA', 5), takeBack('ADA'));

    expect(shop.view('ADA').history).toMatchObject([
      {delta: -1, isPending: true, reason: 'double tap'},
      {delta: 5, isPending: true},
      {delta: 4, isPending: false},
      {delta: 3},
      {delta: 2},
    ]);
  });
});
