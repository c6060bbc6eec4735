import {RepeatFilter} from '../../src/services/cards/RepeatFilter';
import {HOUR, MINUTE, SECOND, TestShop, stamp} from './support/TestShop';

let shop: TestShop;
beforeEach(async () => {
  shop = await TestShop.open();
});

const checkOf = (serial: string) => shop.counter.cards.checkOf(serial);

async function nameOn(payload: string) {
  return shop.view(await shop.scan(payload)).details?.customerFirstName;
}

describe('a serial', () => {
  test('is trimmed, and its leading zeros count', async () => {
    shop.business.addCard('417', {customerFirstName: 'Short'});
    shop.business.addCard('00417', {customerFirstName: 'Padded'});
    expect(await nameOn(' 00417\r\n')).toBe('Padded');
  });

  test('matches in any letter case, offline too, with its waiting stamps', async () => {
    shop.business.addCard('AB12CD', {customerFirstName: 'Cy'});
    expect(await nameOn('ab12cd')).toBe('Cy');

    await shop.giveOffline(stamp('Ab12cD'));
    await shop.restart();

    expect(await nameOn('ab12cd')).toBe('Cy');
    expect(shop.stampsShown('ab12cd')).toBe(1);
  });

  test.each([
    'https://pass.example/c/7?n=1&m=%20#top',
    'Καφές ☕ 7',
    'x'.repeat(256),
  ])(
    'can be a URL, in any script, and 256 characters long (%#)',
    async serial => {
      const card = shop.business.addCard(serial, {customerFirstName: 'Di'});
      expect(await nameOn(serial)).toBe('Di');
      await shop.give(stamp(serial));
      expect(card.stampCount).toBe(1);
    },
  );
});

describe('not a card from this business', () => {
  test.each(['WIFI:T:WPA;S:Cafe;P:secret;;', 'https://cafe.example/menu'])(
    '%s, online',
    async payload => {
      expect(await shop.scan(payload)).toBeNull();
    },
  );

  test.each([
    ['3,000 characters', 'x'.repeat(3000)],
    ['a blank', ' \r\n'],
    ['several lines', 'BEGIN:VCARD\nFN:Ada\nEND:VCARD'],
    ['binary data', 'A\0B'],
  ])('%s, without asking the server', async (_, payload) => {
    expect(await shop.scan(payload)).toBeNull();
    expect(shop.requests).toEqual([]);
  });
});

describe('scanning never waits on the network', () => {
  test('with the server hanging, a cached card opens and is stamped in no time', async () => {
    await shop.scan('ADA');
    shop.planTrip = () => ({outMs: HOUR});

    for (const expected of [4, 5, 6]) {
      await shop.scan('ADA');
      expect(shop.stampsShown('ADA')).toBe(expected);
      await shop.give(stamp('ADA'));
    }

    expect(shop.time.steady()).toBe(0);
  });

  test('a cached card says when it was last checked, and refreshes behind', async () => {
    await shop.scan('ADA');
    const checkedAt = shop.time.now();
    await shop.time.pass(MINUTE);
    Object.assign(shop.ada, {stampCount: 8, version: 1});
    shop.planTrip = () => ({backMs: SECOND});

    await shop.scan('ADA');
    expect(shop.view('ADA').details.checkedAt).toBe(checkedAt);
    expect([checkOf('ADA'), shop.stampsShown('ADA')]).toEqual(['checking', 4]);

    await shop.time.pass(SECOND);
    expect([checkOf('ADA'), shop.stampsShown('ADA')]).toEqual(['fresh', 8]);
  });

  test('an uncached card opens as unknown after 1.5 s, and its details fill in', async () => {
    shop.planTrip = () => ({backMs: 4 * SECOND});
    expect(await nameOn('ADA')).toBeUndefined();
    expect(shop.time.steady()).toBe(1500);

    const redraw = jest.fn(() => shop.stampsShown('ADA'));
    shop.counter.cards.subscribe(redraw);
    await shop.time.pass(2500);
    expect(redraw).toHaveLastReturnedWith(4);
  });

  test('a late unknown_card marks the open card as foreign', async () => {
    shop.planTrip = () => ({backMs: 4 * SECOND});
    expect(await shop.scan('MENU')).toBe('MENU');
    await shop.time.pass(2500);
    expect(checkOf('MENU')).toBe('foreign');
  });

  test('offline, an uncached card opens at once, and can be stamped', async () => {
    shop.goOffline();
    shop.planTrip = () => ({loses: 'request', outMs: 5 * SECOND});
    expect(await shop.scan('ADA')).toBe('ADA');
    await shop.give(stamp('ADA'));
    expect(shop.time.steady()).toBe(0);

    await shop.time.pass(5 * SECOND);
    await shop.reconnect();
    expect(shop.stampsShown('ADA')).toBe(5);
  });

  test('a card of a program newer than the last sync opens with its details', async () => {
    const programId = shop.business.addProgram(6).id;
    shop.business.addCard('NEW', {programId, customerFirstName: 'Eve'});
    expect(await nameOn('NEW')).toBe('Eve');
  });

  test('a cached card that cannot be read or written still opens from the server', async () => {
    shop.spoilStorage({read: 'fails', write: 'fails'});
    expect(await nameOn('BO')).toBe('Bo');
  });
});

describe('repeat reads', () => {
  let filter: RepeatFilter;
  beforeEach(() => {
    filter = new RepeatFilter(shop.time);
  });

  test('one code reported 60 times in a second is read once', async () => {
    let reads = 0;
    for (let frame = 0; frame < 60; frame++) {
      reads += Number(filter.accepts('ADA'));
      await shop.time.pass(16);
    }
    expect(reads).toBe(1);
  });

  test('two codes in view are each read once', () => {
    const frames = ['ADA', 'BO', 'ADA', 'BO'];
    expect(frames.filter(code => filter.accepts(code))).toEqual(['ADA', 'BO']);
  });

  test('a card still in view on each of 50 returns to the Scanner is read again after 3 s, no sooner', async () => {
    for (let visit = 0; visit < 50; visit++) {
      expect(filter.accepts('ADA')).toBe(true);
      await shop.time.pass(8 * SECOND);
      filter.restartWindow();
      await shop.time.pass(3 * SECOND - 1);
      expect(filter.accepts('ADA')).toBe(false);
      await shop.time.pass(1);
    }
  });
});
