import {randomUUID} from 'node:crypto';
import {pinMatches} from '@countermark/contract';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {pick} from '../src/admin/pick';
import {buildServer} from './support/buildServer';
import {refusal} from './support/client';
import {runToEnd} from './support/serverProcess';
import {openShop, pairPhone, signIn} from './support/shop';
import {serverForSuite} from './support/testServer';

const server = serverForSuite();
let built;
let shop;
beforeAll(async () => {
  [built, shop] = await Promise.all([buildServer(), openShop(server)]);
});
afterAll(() => built.remove());

function admin(command, options = {}) {
  const flags = Object.entries({business: 'fern & filter', ...options}).map(
    ([name, value]) => `--${name}=${value}`,
  );
  return runToEnd([built.admin, ...command.split(' '), ...flags], {
    DATABASE_URL: server.databaseUrl,
  });
}

async function adminJson(command, options) {
  const {code, stdout, stderr} = await admin(`${command} --json`, options);
  expect(code, stderr).toBe(0);
  return JSON.parse(stdout);
}

const NEW_BUSINESS = {
  name: 'Café Olá',
  timezone: ' america/new york',
  'owner-name': 'Ana',
  'owner-email': 'Ana@Example.com ',
};

test('the commands set up a business whose first card can be stamped', async () => {
  const business = 'cafe  ola';
  const {businessId, email, password, pin} = await adminJson(
    'business create',
    NEW_BUSINESS,
  );
  const [branch, program, member] = await Promise.all([
    adminJson('branch add', {business, name: 'Soho'}),
    adminJson('program add', {
      business: businessId,
      name: 'Flat white',
      stamps: 8,
      reward: 'Free one',
    }),
    adminJson('staff add', {business, name: 'Zoë', role: 'Manager'}),
  ]);
  const card = await adminJson('card add', {
    business,
    name: 'Bea',
    program: 'FLAT WHITE',
    serial: '00417',
  });

  const phone = await pairPhone(
    server.url,
    await signIn(server.url, email, password),
  );
  const sync = await phone.get('/sync');
  expect(sync).toMatchObject({
    business: {id: businessId, timezone: 'America/New_York'},
    staff: [{role: 'owner'}, {role: 'manager'}],
    branches: [branch],
    programs: [program],
  });
  expect([
    pinMatches(pin, sync.staff[0].pinHash),
    pinMatches(member.pin, sync.staff[1].pinHash),
  ]).toEqual([true, true]);
  expect(
    await phone.post('/events', shop.event(card, {staffId: member.id})),
  ).toMatchObject({state: 'applied'});
  expect((await admin('card list', {business})).stdout).toMatch(
    /00417 +│ Bea +│ Flat white +│ 1 /,
  );
});

test('an e-mail that is taken leaves no half-made business', async () => {
  const failed = await admin('business create', {
    ...NEW_BUSINESS,
    name: 'Copycat',
    'owner-email': shop.email,
  });

  expect(failed).toEqual({
    code: 1,
    stdout: '',
    stderr: `Another owner already signs in as ${shop.email}.\n`,
  });
  expect(
    (await adminJson('business list')).map(({name}) => name),
  ).not.toContain('Copycat');
});

test('a wrong option is named, with what to type instead', async () => {
  const {code, stderr} = await admin('business create', {
    ...NEW_BUSINESS,
    timezone: 'Lisbon time',
  });

  expect(code).toBe(1);
  expect(stderr).toMatch(/--timezone.*Europe\/Lisbon/);
});

test('a new PIN and a deactivation reach the phone', async () => {
  const [{pin}] = await Promise.all([
    adminJson('staff reset-pin mina'),
    adminJson('staff deactivate SAM'),
  ]);

  const {staff} = await shop.phone.get('/sync');
  expect(staff.map(({id}) => id)).not.toContain(shop.staff.id);
  expect(
    pinMatches(pin, staff.find(({id}) => id === shop.manager.id).pinHash),
  ).toBe(true);
});

test("an owner is given a sign-in, and a new password ends the old one's tokens", async () => {
  await shop.hire('Pia', 'owner');
  const first = await adminJson('staff reset-password pia', {
    email: 'pia@example.com',
  });
  const pia = await signIn(server.url, first.email, first.password);

  const second = await adminJson('staff reset-password Pia@Example.com');

  expect(await pia.send('GET', '/owner/staff')).toMatchObject(
    refusal(401, 'invalid_credentials'),
  );
  expect((await signIn(server.url, first.email, second.password)).staffId).toBe(
    pia.staffId,
  );
});

test('a phone revoked by name stops working and is listed as revoked', async () => {
  const lost = await pairPhone(server.url, shop.owner, 'Terrace');

  await adminJson('phone revoke terrace');

  expect(await lost.send('GET', '/sync')).toMatchObject(
    refusal(403, 'device_revoked'),
  );
  expect((await admin('phone list')).stdout).toMatch(/Terrace +│ revoked/);
});

describe('a typed name', () => {
  const people = ['Sam', 'sam', 'Zoë O’Neil'].map(name => ({
    id: randomUUID(),
    name,
  }));

  test('matches whatever its case, accents, spaces and punctuation', () => {
    expect(pick('person', people, " zoe  o'neil")).toBe(people[2]);
  });

  test('that fits two records lists their ids, which then pick one', () => {
    expect(() => pick('person', people, 'Sam')).toThrow(people[1].id);
    expect(pick('person', people, people[1].id.toUpperCase())).toBe(people[1]);
  });

  test('is never taken as a prefix, and may be left out only when there is one record', () => {
    expect(() => pick('person', people, 'Zo')).toThrow(
      'No person matches "Zo"',
    );
    expect(() => pick('business', people, undefined)).toThrow('--business');
    expect(pick('business', [people[0]], undefined)).toBe(people[0]);
  });
});
