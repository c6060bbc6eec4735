import {beforeAll, expect, test} from 'vitest';
import {refusal} from './support/client';
import {openShop} from './support/shop';
import {serverForSuite} from './support/testServer';

const server = serverForSuite();
let shop;
beforeAll(async () => {
  shop = await openShop(server);
  await shop.addCard({serial: '00900'});
});

const scan = code =>
  shop.phone
    .as(shop.staff.id)
    .send('GET', `/cards/${encodeURIComponent(code)}`);
const issue = (serials, {owner, program} = shop) =>
  owner.send('POST', '/owner/cards', {
    cards: serials.map(serial => ({
      serial,
      programId: program.id,
      customerFirstName: 'Ada',
    })),
  });
const numbered = count =>
  Array.from({length: count}, (_, n) => `N${count - n}`);

const LONG_URL = 'https://example.com/c?a=1&b=%2F+x;y#'.padEnd(256, '/z');

test.each([
  ['with spaces and a line end', '00417', ' 00417\r\n'],
  ['in another letter case', 'AB12CD', 'ab12cd'],
  ['that is a URL of 256 characters', LONG_URL, LONG_URL],
  ['of 256 emoji', '😀'.repeat(256), '😀'.repeat(256)],
  ['made of SQL and array syntax', `'{"a",NULL}\\%_`, `'{"a",null}\\%_`],
])('a serial %s is found and stamped', async (_name, serial, code) => {
  const card = await shop.addCard({serial});

  await shop.stamp({serial: code});

  expect((await scan(code)).body.card).toEqual({
    ...card,
    serial,
    stampCount: 1,
    version: 1,
  });
});

test.each([
  ['a serial without its leading zeros', '900'],
  ['a Wi-Fi code', 'WIFI:T:WPA;S:Cafe;P:hunter2;;'],
  ['a wildcard', '%'],
  ['3,000 characters', 'x'.repeat(3000)],
  ['a NUL', 'a\0b'],
  ['a space', ' '],
])('%s is not a card', async (_name, code) => {
  expect(await scan(code)).toMatchObject(refusal(404, 'unknown_card'));
});

test('1,000 cards are issued in order, and listed once each though they share a name', async () => {
  const cafe = await openShop(server);

  const {body} = await issue(numbered(1000), cafe);

  expect(body.cards.map(({serial}) => serial)).toEqual(numbered(1000));
  const listed = await cafe.owner.everyItem('/owner/cards');
  expect(listed.map(({serial}) => serial).sort()).toEqual(
    numbered(1000).sort(),
  );
});

test.each([
  ['a serial that is taken', ['N1', '00900'], refusal(409, 'conflict')],
  [
    'one serial in two letter cases',
    ['N1', 'twin', 'TWIN'],
    refusal(409, 'conflict'),
  ],
  [
    'a serial that no URL can carry',
    ['N1', '..'],
    refusal(400, 'invalid_request'),
  ],
  ['1,001 cards', numbered(1001), refusal(400, 'invalid_request')],
])('a request with %s issues nothing', async (_name, serials, expected) => {
  expect(await issue(serials)).toMatchObject(expected);
  expect((await scan('N1')).status).toBe(404);
});

test('two businesses can use the same serial', async () => {
  expect((await issue(['00900'], await openShop(server))).status).toBe(201);
});

test('a name in any script comes through whole, and the push token never reaches a phone', async () => {
  const card = await shop.addCard({passPushToken: 'wallet-secret'});
  const customerFirstName = 'مريم 美咲 👩🏽‍🍳';

  const changed = await shop.owner.patch(`/owner/cards/${card.id}`, {
    customerFirstName,
  });

  expect(changed).toMatchObject({
    customerFirstName,
    passPushToken: 'wallet-secret',
  });
  const seenByPhone = JSON.stringify([
    await shop.stamp(card),
    await shop.lookUp(card),
    await shop.phone.as(shop.manager.id).get('/audience'),
  ]);
  expect(seenByPhone).toContain(customerFirstName);
  expect(seenByPhone).not.toContain('wallet-secret');
});
