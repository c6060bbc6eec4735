import {HOUR, MINUTE, TestShop} from './support/TestShop';

let shop: TestShop;
beforeEach(async () => {
  shop = await TestShop.open();
});

describe('PINs', () => {
  const enter = (pin: string, person = shop.sam) =>
    shop.finish(
      shop.counter.pins.accepts(
        shop.counter.directory.staffMember(person.id),
        pin,
      ),
    );
  const lockoutLeft = () => shop.counter.pins.lockoutLeftMs(shop.sam.id);
  const triesLeft = () => shop.counter.pins.triesLeft(shop.sam.id);

  async function guess(times: number) {
    for (let guesses = 0; guesses < times; guesses++) {
      expect(await enter('0000')).toBe(false);
    }
  }

  test('a phone that starts with no connection can be unlocked', async () => {
    shop.goOffline();
    await shop.restart();
    expect(await enter('1234')).toBe(true);
  });

  test("another person's PIN is a wrong one", async () => {
    expect(await enter('135790')).toBe(false);
  });

  test('five wrong tries lock that name, and no other, for 5 minutes', async () => {
    await guess(5);
    expect(await enter('135790', shop.business.owner)).toBe(true);

    await shop.time.pass(5 * MINUTE - 1);
    expect(await enter('1234')).toBe(false);
    await shop.time.pass(1);
    expect(await enter('1234')).toBe(true);
  });

  test('tries during a lockout neither lengthen it nor count afterwards', async () => {
    await guess(5);
    await shop.time.pass(MINUTE);
    await guess(7);
    expect([lockoutLeft(), triesLeft()]).toEqual([4 * MINUTE, 5]);
  });

  test('the right PIN forgives earlier wrong ones, for good', async () => {
    await guess(4);
    await enter('1234');
    await shop.restart();
    expect(triesLeft()).toBe(5);
  });

  test('wrong tries and a lockout survive restarts and syncs', async () => {
    await guess(4);
    await shop.restart();
    expect(triesLeft()).toBe(1);

    await guess(1);
    shop.business.addPerson('Noor', 'staff', '4321');
    await shop.restart();
    await shop.time.pass(MINUTE);
    expect(lockoutLeft()).toBe(4 * MINUTE);
  });

  test('a clock set back does not stretch a lockout past 5 minutes', async () => {
    await guess(5);
    shop.phone.clockErrorMs = -24 * HOUR;
    expect(lockoutLeft()).toBe(5 * MINUTE);
    await shop.time.pass(5 * MINUTE);
    expect(await enter('1234')).toBe(true);
  });
});

describe('a session', () => {
  const signedIn = () => shop.counter.session.staff?.displayName;

  test('ends after 10 minutes without a touch', async () => {
    await shop.time.pass(9 * MINUTE);
    shop.counter.session.noteActivity();
    await shop.time.pass(10 * MINUTE - 1);
    expect(signedIn()).toBe('Sam');
    await shop.time.pass(1);
    expect(signedIn()).toBeUndefined();
  });

  test.each([
    ['the return to the foreground', () => shop.counter.resume()],
    ['the next touch', () => shop.counter.session.noteActivity()],
  ])('ends at %s if 10 minutes went by while timers stood still', (_, wake) => {
    shop.phone.clockErrorMs = 10 * MINUTE;
    wake();
    expect(signedIn()).toBeUndefined();
  });

  test('outlasts a short time in the background', () => {
    shop.phone.clockErrorMs = 9 * MINUTE;
    shop.counter.resume();
    expect(signedIn()).toBe('Sam');
  });

  test('ends when the clock is set back', () => {
    shop.phone.clockErrorMs = -HOUR;
    shop.counter.session.noteActivity();
    expect(signedIn()).toBeUndefined();
  });

  test('does not survive a restart', async () => {
    await shop.restart();
    expect(signedIn()).toBeUndefined();
  });

  test('ends within 60 s of the person being deactivated, and does not return with them', async () => {
    shop.sam.deactivatedAt = new Date(shop.time.now());
    await shop.time.pass(MINUTE);
    expect(shop.counter.directory.current.staff).toMatchObject([
      {displayName: 'Olive'},
    ]);

    shop.sam.deactivatedAt = null;
    await shop.time.pass(MINUTE);
    expect(signedIn()).toBeUndefined();
  });

  test('takes on a new role at the next sync', async () => {
    shop.sam.role = 'manager';
    await shop.time.pass(MINUTE);
    expect(shop.counter.session.staff.role).toBe('manager');
  });
});
