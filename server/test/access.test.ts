import {randomUUID} from 'node:crypto';
import {beforeAll, expect, test} from 'vitest';
import {createClient} from './support/client';
import {createRecordingNotifier} from './support/recordingNotifier';
import {call, callerFor, everyRoute} from './support/routes';
import {openShop, pairPhone} from './support/shop';
import {snapshotDatabase} from './support/snapshotDatabase';
import {serverForSuite} from './support/testServer';

const ROLE_RULES = ['staff', 'manager', 'owner'];
const PHONE_RULES = ['device', ...ROLE_RULES];

const server = serverForSuite({
  passNotifier: createRecordingNotifier().factory,
});
let shop;
let rival;
let card;
let routes;
beforeAll(async () => {
  [shop, rival] = await Promise.all([openShop(server), openShop(server)]);
  card = await shop.addCard({
    customerFirstName: 'Perpetua',
    passPushToken: null,
  });
  await shop.owner.patch(`/owner/staff/${shop.staff.id}`, {
    displayName: 'Barnaby',
  });
  await shop.stamp(card);
  await shop.phone.as(shop.manager.id).post('/messages', {
    id: randomUUID(),
    text: 'Secret sale',
    filter: {},
    cardIds: [card.id],
  });
  routes = everyRoute(shop, card);
});

async function expectRefused(client, rules, status, code) {
  const before = await snapshotDatabase(server);
  const walked = routes.filter(route => rules.includes(route.access));
  expect(walked).not.toEqual([]);
  for (const route of walked) {
    expect(await call(client, route), route.name).toEqual({
      status,
      body: {code, message: expect.any(String)},
    });
  }
  expect(await snapshotDatabase(server)).toEqual(before);
}

test('every route declares the access rule that this walk expects', async () => {
  const {paths} = await server.stranger.get('/openapi.json');

  const served = Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(
      ([method, operation]) =>
        `${method.toUpperCase()} ${path}: ${operation['x-access']}`,
    ),
  );

  expect(served.sort()).toEqual(
    routes.map(({name, access}) => `${name}: ${access}`).sort(),
  );
});

test('every guarded route lets in the caller that it names', async () => {
  const cafe = await openShop(server);
  for (const route of everyRoute(cafe, await cafe.addCard())) {
    if (route.access !== 'open') {
      const {status} = await call(callerFor(cafe, route.access), route);
      expect([200, 201], route.name).toContain(status);
    }
  }
});

test('no guarded route answers without credentials', async () => {
  await expectRefused(
    server.stranger,
    ['ownerToken'],
    401,
    'invalid_credentials',
  );
  await expectRefused(
    server.stranger.as(shop.owner.staffId),
    PHONE_RULES,
    401,
    'device_unknown',
  );
});

test("a phone's secret is no owner token", async () => {
  await expectRefused(
    shop.phone.as(shop.owner.staffId),
    ['ownerToken'],
    401,
    'invalid_credentials',
  );
});

test("neither an owner token nor another phone's secret stands in for a phone's", async () => {
  for (const {headers} of [shop.owner, rival.phone]) {
    const impostor = createClient(server.url, {
      ...headers,
      'x-device-id': shop.phone.deviceId,
    });
    await expectRefused(
      impostor.as(shop.owner.staffId),
      PHONE_RULES,
      401,
      'device_unknown',
    );
  }
});

test('a revoked phone is refused everywhere at once', async () => {
  const lost = await pairPhone(server.url, shop.owner);
  await lost.get('/sync');

  await shop.owner.post(`/owner/devices/${lost.deviceId}/revoke`);

  await expectRefused(
    lost.as(shop.owner.staffId),
    PHONE_RULES,
    403,
    'device_revoked',
  );
});

test('an unpaired phone is unknown, not revoked', async () => {
  const old = (await pairPhone(server.url, shop.owner)).as(shop.owner.staffId);

  expect(await old.delete('/device')).toEqual({status: 'unpaired'});

  await expectRefused(old, PHONE_RULES, 401, 'device_unknown');
});

test('staff cannot see the audience, message, change the branch or unpair', async () => {
  await expectRefused(
    shop.phone.as(shop.staff.id),
    ['manager', 'owner'],
    403,
    'forbidden',
  );
});

test('a manager cannot change the branch or unpair', async () => {
  await expectRefused(
    shop.phone.as(shop.manager.id),
    ['owner'],
    403,
    'forbidden',
  );
});

test("nobody, a deactivated owner and another business's owner have no role", async () => {
  const gone = await shop.hire('Gone', 'owner');
  await shop.owner.patch(`/owner/staff/${gone.id}`, {active: false});

  for (const staffId of ['', 'not an id', gone.id, rival.owner.staffId]) {
    await expectRefused(shop.phone.as(staffId), ROLE_RULES, 403, 'forbidden');
  }
});

test('a route that needs only the phone ignores who is signed in', async () => {
  expect(await shop.phone.as('not an id').get('/device/status')).toEqual({
    status: 'active',
  });
});

test("another business's ids change nothing, and get the answer that made-up ids get", async () => {
  const before = await snapshotDatabase(server, shop.businessId);
  const ids = [
    shop.program.id,
    shop.staff.id,
    shop.branch.id,
    shop.phone.deviceId,
    card.id,
    card.serial,
  ];
  const outcome = ({status, body}) => {
    const {code, message, rejectCode, total} = body.results?.[0] ?? body;
    return {status, code, message, rejectCode, total};
  };

  for (const route of routes.filter(({access}) => access !== 'open')) {
    const phone = await pairPhone(server.url, rival.owner);
    const client = callerFor({...rival, phone}, route.access);
    const reply = await call(client, route);
    expect(JSON.stringify(reply), route.name).not.toMatch(
      new RegExp(
        `Perpetua|Barnaby|Secret sale|${card.id}|${shop.program.id}|${shop.phone.deviceId}`,
      ),
    );

    const real = JSON.stringify(route);
    const madeUp = real.replace(new RegExp(ids.join('|'), 'g'), () =>
      randomUUID(),
    );
    if (route.name.startsWith('POST /events')) {
      expect(outcome(reply).rejectCode).toBe('unknown_card');
    } else if (madeUp !== real) {
      expect(reply.status === 404 || reply.body.total === 0, route.name).toBe(
        true,
      );
      expect(outcome(reply)).toEqual(
        outcome(await call(client, JSON.parse(madeUp))),
      );
    }
  }

  expect(await snapshotDatabase(server, shop.businessId)).toEqual(before);
  expect(
    await rival.phone.as(rival.staff.id).get('/stats/today'),
  ).toMatchObject({stamps: 0, newCards: 0});
});

test("an event that claims another business's person or branch is rejected and logged without their name", async () => {
  const own = await rival.addCard({passPushToken: null});

  expect((await rival.stamp(own, {branchId: shop.branch.id})).rejectCode).toBe(
    'unknown_branch',
  );
  expect((await rival.stamp(own, {staffId: shop.staff.id})).rejectCode).toBe(
    'unknown_staff',
  );

  const {items} = await rival.owner.get('/owner/events');
  expect(items[0]).toMatchObject({staffId: shop.staff.id, staffName: null});
});
