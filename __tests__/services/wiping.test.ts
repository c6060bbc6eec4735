import {
  HOUR,
  MINUTE,
  SECOND,
  TestShop,
  carriesEvents,
  stamp,
} from './support/TestShop';

let shop: TestShop;
beforeEach(async () => {
  shop = await TestShop.open();
  await shop.scan('ADA');
  await shop.finish(shop.counter.pins.accepts(shop.sam, '0000'));
});

function expectWiped(reason: object) {
  expect(shop.state).toEqual({phase: 'setup', reason});
  expect(shop.storedKeys()).toEqual(['pairing']);
  expect(shop.disk.secret).toBeNull();
}

describe('a revoked phone', () => {
  const revoked = (lostEvents: number | null) => ({
    cause: 'revoked',
    lostEvents,
  });

  test('wipes itself within 60 s, and then asks nothing more', async () => {
    shop.server.markEveryDevice('revoked');
    await shop.time.pass(MINUTE);
    expectWiped(revoked(0));

    shop.requests = [];
    shop.phone.reportConnection(true);
    await shop.time.pass(HOUR);
    expect(shop.requests).toEqual([]);
  });

  test('wipes itself at the next scan', async () => {
    shop.server.markEveryDevice('revoked');
    await shop.scan('BO');
    expectWiped(revoked(0));
  });

  test('writes nothing when a reply from before arrives late', async () => {
    shop.planTrip = () => ({backMs: 10 * SECOND});
    shop.business.addPerson('Noor', 'staff', '4321');
    await shop.give(stamp('ADA'));
    void shop.counter.directory.refresh();
    await shop.scan('BO');
    shop.mend();
    shop.server.markEveryDevice('revoked');
    await shop.scan('ADA');
    shop.diskCalls = [];

    await shop.time.pass(MINUTE);

    expect(shop.diskCalls.filter(({action}) => action !== 'read')).toEqual([]);
    expectWiped(revoked(1));
  });

  describe('with two stamps waiting', () => {
    beforeEach(async () => {
      await shop.giveOffline(stamp('ADA'), stamp('BO'));
      shop.server.markEveryDevice('revoked');
    });

    test('says how many went with it, after a restart too', async () => {
      await shop.reconnect();
      await shop.restart();
      expectWiped(revoked(2));
      expect(shop.log).toEqual([]);
    });

    test.each([0, 1, 2, 3])(
      'finishes the wipe offline after a kill at its disk call %d',
      async position => {
        shop.spoilDiskCall(position, 'killAfter');
        await shop.reconnect();
        expect(shop.phone.app.process.isAlive).toBe(false);

        shop.goOffline();
        await shop.restart();
        expectWiped(revoked(2));
      },
    );

    test.each([0, 1, 2, 3])(
      'finishes the wipe by itself after its disk call %d fails',
      async position => {
        shop.spoilDiskCall(position, 'fails');
        await shop.reconnect();
        expect(shop.state.phase).toBe('setup');

        await shop.time.pass(2 * SECOND);
        expectWiped(revoked(2));
      },
    );

    test('gives up its secret and PIN hashes even while storage refuses everything', async () => {
      shop.spoilStorage({read: 'fails', write: 'fails', remove: 'fails'});
      await shop.reconnect();
      expect(shop.disk.secret).toBeNull();
    });

    test('wipes a queue that it cannot read, and claims no count', async () => {
      shop.planDisk = ({action, keys}) =>
        action === 'read' && keys[0]?.startsWith('event:')
          ? {fault: 'fails'}
          : {};
      await shop.restart();
      await shop.reconnect();
      expectWiped(revoked(null));
    });

    test('starts empty when paired again, even if the wipe had failed, and stays paired', async () => {
      shop.spoilStorage({remove: 'fails'});
      await shop.reconnect();
      shop.mend();

      await shop.pair();
      await shop.giveOffline(stamp('BO', 3));
      await shop.time.pass(5 * MINUTE);
      await shop.restart();
      await shop.reconnect();

      expect(shop.log).toMatchObject([{delta: 3}]);
    });
  });
});

describe('unpairing', () => {
  const unpair = (confirmed?: number) =>
    shop.finish(shop.phone.pairing.unpair(confirmed));
  const unpaired = (wasServerTold: boolean) => ({
    cause: 'unpaired',
    wasServerTold,
  });
  const slowUnpairing = request =>
    carriesEvents(request)
      ? {loses: 'request'}
      : {backMs: request.route === 'DELETE /device' ? 10 * SECOND : 0};

  beforeEach(() => shop.signIn(shop.business.owner));

  test('sends the queue first, then tells the server and wipes', async () => {
    await shop.giveOffline(stamp('ADA'));
    shop.mend();
    await unpair();

    expect(shop.ada.stampCount).toBe(5);
    expect(shop.server.devices[0].status).toBe('unpaired');
    expectWiped(unpaired(true));
  });

  test('discards waiting and rejected events only once their count is confirmed', async () => {
    await shop.give(stamp('MISTYPED'));
    await shop.giveOffline(stamp('ADA'), stamp('BO'));

    await expect(unpair()).rejects.toMatchObject({count: 3});
    await expect(unpair(2)).rejects.toMatchObject({count: 3});
    expect(shop.list.waiting).toHaveLength(2);

    await unpair(3);
    expectWiped(unpaired(false));
  });

  test('does not go ahead when the queue cannot be counted', async () => {
    await shop.giveOffline(stamp('ADA'));
    shop.spoilStorage({read: 'fails'});
    await expect(unpair(5)).rejects.toThrow('could not read');
    expect(shop.list.waiting).toHaveLength(1);
  });

  test('wipes nothing when the server says that this person may not', async () => {
    shop.signIn(shop.sam);
    await expect(unpair()).rejects.toMatchObject({code: 'forbidden'});
    expect(shop.state.phase).toBe('paired');
  });

  test('wipes a phone that the server has already forgotten', async () => {
    shop.server.markEveryDevice('unpaired');
    await unpair();
    expectWiped(unpaired(true));
  });

  test('keeps a stamp that is given while the server is being told', async () => {
    shop.planTrip = slowUnpairing;
    const intent = shop.counter.beginIntent();
    shop.time.after(SECOND, () => void intent.save(stamp('ADA')));

    await expect(unpair()).rejects.toMatchObject({count: 1});

    shop.mend();
    await shop.pair();
    expect(shop.ada.stampCount).toBe(5);
  });

  test('leaves alone a new pairing made while the server is being told', async () => {
    shop.planTrip = slowUnpairing;
    const unpairing = shop.phone.pairing.unpair();
    await shop.time.pass(SECOND);
    await shop.pair();
    await shop.give(stamp('ADA'));

    await shop.finish(unpairing);
    await shop.restart();

    expect(shop.list.waiting).toHaveLength(1);
  });
});
