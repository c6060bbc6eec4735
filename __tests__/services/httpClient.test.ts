import {ApiError, NetworkError} from '@countermark/contract';
import {loginPage} from '../../dev/memoryServer/MemoryNetwork';
import {refusal} from '../../dev/memoryServer/MemoryServer';
import {SECOND, TestShop} from './support/TestShop';

let shop: TestShop;
beforeEach(async () => {
  shop = await TestShop.open();
});

const askStatus = () =>
  shop.finish(shop.counter.link.request(api => api.device.status()));

test('a request carries the device, its secret and whoever is signed in', async () => {
  const [{id, secret}] = shop.server.devices;
  await askStatus();
  shop.counter.session.end();
  await askStatus();

  const [signedIn, locked] = shop.requests.map(({headers}) => headers);
  const device = {authorization: `Bearer ${secret}`, 'x-device-id': id};
  expect(signedIn).toMatchObject({...device, 'x-staff-id': shop.sam.id});
  expect(locked).toMatchObject(device);
  expect(locked).not.toHaveProperty('x-staff-id');
});

test.each([
  ['unreachable', {loses: 'request'}],
  ['timeout', {backMs: 15 * SECOND + 1}],
  ['foreign_reply', {loses: 'request', instead: loginPage(200)}],
  ['foreign_reply', {loses: 'request', instead: loginPage(404)}],
] as const)(
  'the network failure %s marks the phone offline until a request succeeds (%#)',
  async (kind, trip) => {
    shop.planTrip = () => trip;
    await expect(askStatus()).rejects.toEqual(new NetworkError(kind));
    expect(shop.counter.link.isOnline).toBe(false);

    shop.planTrip = () => ({backMs: 15 * SECOND - 1});
    await expect(askStatus()).resolves.toEqual({status: 'active'});
    expect(shop.counter.link.isOnline).toBe(true);
  },
);

test("a refusal keeps the server's code and words, and shows that the phone is online", async () => {
  shop.goOffline();
  shop.planTrip = () => ({loses: 'request', instead: refusal('forbidden')});

  const error = await askStatus().catch(thrown => thrown);

  expect(error).toBeInstanceOf(ApiError);
  expect(error).toMatchObject({
    code: 'forbidden',
    message: 'Refused: forbidden.',
  });
  expect(shop.counter.link.isOnline).toBe(true);
});
