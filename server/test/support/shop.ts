import {randomUUID} from 'node:crypto';
import {BusinessesService} from '../../src/businesses/businesses.service';
import {CLOCK} from '../../src/clock';
import type {RunningServer} from '../../src/createServer';
import {createClient} from './client';

export async function signIn(url: string, email: string, password: string) {
  const {token, staffId} = await createClient(url).post('/auth/login', {
    email,
    password,
  });
  return {...createClient(url, {authorization: `Bearer ${token}`}), staffId};
}

/** Pairs a phone and returns its client, with nobody signed in. */
export async function pairPhone(url: string, owner, name = 'Counter') {
  const credentials = await owner.post('/devices', {name});
  return {
    ...credentials,
    ...createClient(url, {
      authorization: `Bearer ${credentials.deviceSecret}`,
      'x-device-id': credentials.deviceId,
    }),
  };
}

/** A new business with one person in each role, a branch, a 10-stamp program and a paired phone. */
export async function openShop(
  {url, app}: RunningServer,
  {timezone = 'Europe/Lisbon'} = {},
) {
  const password = 'a password for tests';
  const {businessId, email} = await app.get(BusinessesService).create({
    name: 'Fern & Filter',
    timezone,
    ownerName: 'Olga',
    ownerEmail: `${randomUUID()}@example.com`,
    password,
    pin: '111111',
  });
  const owner = await signIn(url, email, password);
  const hire = (displayName: string, role: string, pin = '2468') =>
    owner.post('/owner/staff', {displayName, role, pin});
  const addProgram = (stampsRequired: number, name = 'Coffee') =>
    owner.post('/owner/programs', {
      name,
      stampsRequired,
      rewardTitle: 'Free drink',
    });
  const [manager, staff, branch, program, phone] = await Promise.all([
    hire('Mina', 'manager'),
    hire('Sam', 'staff'),
    owner.post('/owner/branches', {name: 'Harbour'}),
    addProgram(10),
    pairPhone(url, owner),
  ]);

  async function addCards(count: number, details = {}) {
    const cards = Array.from({length: count}, () => ({
      programId: program.id,
      customerFirstName: 'Ada',
      passPushToken: randomUUID(),
      ...details,
    }));
    return (await owner.post('/owner/cards', {cards})).cards;
  }

  /** One stamp by Sam, now, unless `details` say otherwise. */
  const event = (card: {serial: string}, details = {}) => ({
    id: randomUUID(),
    cardSerial: card.serial,
    type: 'stamp',
    delta: 1,
    staffId: staff.id,
    occurredAt: app.get(CLOCK).now().toISOString(),
    ...details,
  });

  return {
    businessId,
    email,
    password,
    owner,
    manager,
    staff,
    branch,
    program,
    phone,
    hire,
    addProgram,
    addCards,
    addCard: async (details = {}) => (await addCards(1, details))[0],
    event,
    stamp: (card: {serial: string}, details = {}) =>
      phone.post('/events', event(card, details)),
    lookUp: (card: {serial: string}) =>
      phone.as(staff.id).get(`/cards/${encodeURIComponent(card.serial)}`),
  };
}

export const correction = (stamps: number) => ({
  type: 'correction',
  delta: -stamps,
  reason: 'double tap',
});

export const REWARD = {type: 'reward_given', delta: 0};
