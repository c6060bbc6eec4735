import {MemoryServer} from '../../dev/memoryServer/MemoryServer';
import {MINUTE, SECOND, TestShop, stamp} from './support/TestShop';

let shop: TestShop;
const inSetup = (cause: string) => ({phase: 'setup', reason: {cause}});

describe('a new phone', () => {
  beforeEach(async () => {
    shop = await TestShop.unpaired();
  });

  test('starts at Device Setup and, once paired, lets the owner in without a PIN', async () => {
    expect(shop.state).toEqual(inSetup('first_launch'));
    await shop.pair();

    expect(shop.counter.session.staff.displayName).toBe('Olive');
    expect(shop.counter.session.isSettingUp).toBe(true);
    expect(shop.counter.directory.current.device.name).toBe('Front till');
  });

  test('keeps its secret and the PIN hashes in the keychain alone, and the password and token nowhere', async () => {
    await shop.pair();
    await shop.give(stamp('ADA'));
    const {headers} = shop.requests.find(
      ({route}) => route === 'POST /devices',
    );
    const token = headers.authorization.replace('Bearer ', '');
    const kept = [shop.server.devices[0].secret, shop.sam.pinHash];
    const secrets = [...kept, token, shop.business.login.password];
    const foundIn = (text: string) =>
      secrets.filter(secret => text.includes(secret));

    expect(foundIn(shop.disk.secret)).toEqual(kept);
    expect(foundIn([...shop.disk.records].join())).toEqual([]);
  });

  test('stores nothing after a wrong password', async () => {
    await expect(shop.pair(0, {password: 'wrong'})).rejects.toMatchObject({
      code: 'invalid_credentials',
    });
    expect([shop.storedKeys(), shop.disk.secret]).toEqual([[], null]);
  });

  test('drops a secret that outlived an uninstall', async () => {
    await shop.pair();
    shop.disk.records.clear();
    await shop.restart();

    expect(shop.state).toEqual(inSetup('first_launch'));
    expect(shop.disk.secret).toBeNull();
  });
});

describe('a phone with a stamp waiting', () => {
  beforeEach(async () => {
    shop = await TestShop.open();
    await shop.scan('ADA');
    await shop.giveOffline(stamp('ADA'));
    shop.mend();
  });

  async function expectSentAfterPairingAgain() {
    expect(shop.storedKeys('event:')).toHaveLength(1);
    await shop.pair();
    expect(shop.ada.stampCount).toBe(5);
    expect(shop.list).toEqual({waiting: [], needsAttention: []});
  }

  test('keeps it when the keychain throws at launch, and tries again', async () => {
    shop.planDisk = ({place}) => (place === 'keychain' ? {fault: 'fails'} : {});
    await shop.restart();
    await shop.time.pass(5 * SECOND);
    expect(shop.state).toEqual({phase: 'start_failed'});

    shop.mend();
    await shop.time.pass(SECOND);
    expect(shop.ada.stampCount).toBe(5);
  });

  describe('whose keychain goes on throwing', () => {
    beforeEach(async () => {
      shop.planDisk = ({place, action}) =>
        place === 'keychain' && action === 'read' ? {fault: 'fails'} : {};
      await shop.restart();
      await shop.time.pass(15 * SECOND);
    });

    test('can be paired again', async () => {
      expect(shop.state).toEqual(inSetup('secret_missing'));
      await expectSentAfterPairingAgain();
    });

    test('still opens by itself if the keychain recovers', async () => {
      shop.mend();
      await shop.time.pass(15 * SECOND);
      expect(shop.ada.stampCount).toBe(5);
    });
  });

  test.each([
    ['lost', null],
    ['garbled', '\u0001'],
  ])('keeps it when the keychain has %s the secret', async (_, secret) => {
    shop.disk.secret = secret;
    await shop.restart();
    expect(shop.state).toEqual(inSetup('secret_missing'));
    await expectSentAfterPairingAgain();
  });

  test('keeps it when the server no longer knows the phone', async () => {
    shop.server.markEveryDevice('unpaired');
    await shop.reconnect();
    expect(shop.state).toEqual(inSetup('device_unknown'));
    await expectSentAfterPairingAgain();
  });

  test('has it applied once when the reply is lost and the phone is paired again', async () => {
    shop.spoilSends({loses: 'reply'});
    await shop.time.pass(2 * SECOND);
    expect(shop.ada.stampCount).toBe(5);
    shop.mend();
    await expectSentAfterPairingAgain();
  });

  test('sends it although the record of the pairing is unreadable', async () => {
    shop.disk.records.set('pairing', '{');
    await shop.restart();
    expect(shop.ada.stampCount).toBe(5);
  });

  test('ignores a refusal of its earlier credentials', async () => {
    shop.server.markEveryDevice('revoked');
    await shop.reconnect(() => ({backMs: 5 * SECOND}));
    shop.spoilSends({loses: 'request'});
    await shop.pair();

    await shop.time.pass(MINUTE);

    expect(shop.list.waiting).toHaveLength(1);
  });

  describe.each(['fails', 'landsButFails', 'killBefore', 'killAfter'] as const)(
    'when pairing again meets %s',
    fault => {
      test.each([0, 1, 2])(
        'at disk call %d, still sends it',
        async position => {
          shop.spoilDiskCall(position, fault);
          await expect(shop.pair()).rejects.toThrow();
          if (!shop.phone.app.process.isAlive) {
            await shop.restart();
          }
          expect(shop.ada.stampCount).toBe(5);
        },
      );
    },
  );

  describe('paired with another business', () => {
    let other: MemoryServer;
    beforeEach(() => {
      other = new MemoryServer(shop.time, shop.newId);
      shop.network.server = other;
    });

    test('changes nothing until the owner confirms the count', async () => {
      await expect(shop.pair()).rejects.toMatchObject({count: 1});
      expect(other.devices).toEqual([]);
      expect(shop.list.waiting).toHaveLength(1);
    });

    test('then keeps nothing of the first, and sends the second nothing', async () => {
      await shop.pair(1);
      expect(shop.counter.directory.current.business.id).toBe(
        other.business.id,
      );
      expect(shop.storedKeys().sort()).toEqual(['lastSync', 'pairing']);
      expect(other.ledger.log).toEqual([]);
    });

    test('asks again if a stamp is given after the count was confirmed', async () => {
      shop.planTrip = ({route}) =>
        route.includes('/events') ? {loses: 'request'} : {backMs: SECOND};
      const intent = shop.counter.beginIntent();
      shop.time.after(1500, () => void intent.save(stamp('BO')));

      await expect(shop.pair(1)).rejects.toMatchObject({count: 2});
      expect(shop.list.waiting).toHaveLength(2);
    });

    test('asks even when storage could not be read at launch', async () => {
      shop.spoilStorage({read: 'fails'});
      await shop.restart();
      shop.mend();
      await expect(shop.pair()).rejects.toMatchObject({count: 1});
    });
  });
});
