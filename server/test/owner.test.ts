import {pinMatches, syncReplySchema} from '@countermark/contract';
import {beforeEach, describe, expect, test} from 'vitest';
import {AccountsService} from '../src/auth/accounts.service';
import {MINUTE_MS} from '../src/clock';
import {refusal} from './support/client';
import {collideAt} from './support/collide';
import {openShop, signIn} from './support/shop';
import {createClock, serverForSuite} from './support/testServer';

const clock = createClock();
const server = serverForSuite({clock});
let shop;
beforeEach(async () => {
  shop = await openShop(server);
});

const sync = async () => syncReplySchema.parse(await shop.phone.get('/sync'));

describe('a phone', () => {
  test('syncs the business, team, branches and programs', async () => {
    expect(await sync()).toMatchObject({
      business: {
        id: shop.businessId,
        name: 'Fern & Filter',
        timezone: 'Europe/Lisbon',
      },
      device: {id: shop.phone.deviceId, name: 'Counter', branchId: null},
      staff: [
        {displayName: 'Mina'},
        {displayName: 'Olga', pinLength: 6},
        {displayName: 'Sam', pinLength: 4},
      ],
      branches: [shop.branch],
      programs: [shop.program],
      canMessage: false,
    });
  });

  test('keeps its branch through a rename, until the branch is cleared', async () => {
    const change = body =>
      shop.phone.as(shop.owner.staffId).patch('/device', body);
    const {id: branchId} = shop.branch;

    await change({branchId});
    await change({});

    expect(await change({name: ' Till '})).toEqual({
      id: shop.phone.deviceId,
      name: 'Till',
      branchId,
    });
    expect((await change({branchId: null})).branchId).toBeNull();
  });

  test('is listed with the time of its last status check, and without its secret', async () => {
    clock.advance(MINUTE_MS);
    await shop.phone.get('/device/status');

    expect((await shop.owner.get('/owner/devices')).items).toEqual([
      {
        id: shop.phone.deviceId,
        name: 'Counter',
        branchId: null,
        status: 'active',
        lastSeenAt: clock.now().toISOString(),
      },
    ]);
  });
});

describe('the team', () => {
  const change = (staffId, body, owner = shop.owner) =>
    owner.send('PATCH', `/owner/staff/${staffId}`, body);
  const synced = async ({id}) =>
    (await sync()).staff.find(member => member.id === id);

  async function addOwnerWithSignIn() {
    const {id} = await shop.hire('Pia', 'owner');
    const email = `pia.${shop.email}`;
    await server.app
      .get(AccountsService)
      .setSignIn(id, {email, password: shop.password});
    return signIn(server.url, email, shop.password);
  }

  test('reaches phones with a hash of each new PIN, which the owner API never shows', async () => {
    const {body} = await change(shop.staff.id, {pin: '00731'});

    const {pinHash, pinLength} = await synced(shop.staff);
    expect([
      pinMatches('00731', pinHash),
      pinMatches('2468', pinHash),
      pinLength,
    ]).toEqual([true, false, 5]);
    expect(body).toEqual({
      id: shop.staff.id,
      displayName: 'Sam',
      role: 'staff',
      active: true,
    });
  });

  test('syncs without a deactivated person, until they are active again', async () => {
    await change(shop.staff.id, {active: false});
    await change(shop.staff.id, {displayName: 'Samira'});
    expect(await synced(shop.staff)).toBeUndefined();

    await change(shop.staff.id, {active: true});
    expect((await synced(shop.staff)).displayName).toBe('Samira');
  });

  test('keeps its last owner with a sign-in', async () => {
    await shop.hire('No sign-in', 'owner');

    for (const body of [{active: false}, {role: 'manager'}]) {
      expect(await change(shop.owner.staffId, body)).toMatchObject(
        refusal(409, 'conflict'),
      );
    }
    expect((await synced({id: shop.owner.staffId})).role).toBe('owner');
  });

  test('keeps one of two owners who remove each other at once', async () => {
    const pia = await addOwnerWithSignIn();

    await collideAt('owner_accounts', server, [
      () => change(pia.staffId, {active: false}),
      () => change(shop.owner.staffId, {active: false}, pia),
    ]);

    expect(
      (await sync()).staff.filter(({role}) => role === 'owner'),
    ).toHaveLength(1);
  });

  test("ends a demoted owner's token and sign-in at once", async () => {
    const {email, password} = shop;

    await change(
      shop.owner.staffId,
      {role: 'manager'},
      await addOwnerWithSignIn(),
    );

    expect(await shop.owner.send('GET', '/owner/staff')).toMatchObject(
      refusal(403, 'forbidden'),
    );
    expect(
      await server.stranger.send('POST', '/auth/login', {email, password}),
    ).toMatchObject(refusal(403, 'forbidden'));
  });
});

test('a program can change in everything but its size', async () => {
  const path = `/owner/programs/${shop.program.id}`;
  const changed = {
    ...shop.program,
    name: 'Espresso',
    rewardTitle: 'Cake',
    active: false,
  };

  expect(await shop.owner.patch(path, changed)).toEqual(changed);
  expect(
    await shop.owner.send('PATCH', path, {name: 'Lost', stampsRequired: 8}),
  ).toMatchObject(refusal(400, 'invalid_request'));
  expect(await shop.owner.get('/owner/programs')).toEqual({items: [changed]});
});

test("the OpenAPI document carries the contract's schemas", async () => {
  const {paths} = await server.stranger.get('/openapi.json');
  const schemaOf = part => part.content['application/json'].schema;

  const programs = paths['/owner/programs'].post;
  expect(
    schemaOf(programs.requestBody).properties.stampsRequired,
  ).toMatchObject({minimum: 2, maximum: 50});
  expect(schemaOf(programs.responses[201]).required).toContain('id');
  expect(
    schemaOf(paths['/events'].post.requestBody).oneOf[0].required,
  ).toContain('cardSerial');
  expect(paths['/audience'].get.parameters.map(({name}) => name)).toContain(
    'maxToReward',
  );
});
