import {randomUUID} from 'node:crypto';

/**
 * Every route, who may call it, and a valid request made of one shop's records.
 * A test fails when this list and the server's routes differ.
 */
export function everyRoute(shop, card) {
  const {email, password, program, staff, branch, phone} = shop;
  const person = {
    displayName: 'Noor',
    role: 'staff',
    pin: '1357',
    active: true,
  };
  const plan = {
    name: 'Tea',
    stampsRequired: 10,
    rewardTitle: 'Pot',
    active: true,
  };
  const holder = {customerFirstName: 'Iris', passPushToken: 'token'};
  const filter = {
    programId: program.id,
    maxToReward: 50,
    minStamps: 0,
    maxStamps: 50,
  };
  const routes = [
    ['open', 'GET /health'],
    ['open', 'POST /auth/login', {body: {email, password}}],
    ['open', 'POST /auth/reset-code', {body: {email}}],
    ['open', 'POST /auth/reset', {body: {email, password, code: '00000000'}}],
    ['ownerToken', 'POST /devices', {body: {name: 'Bar'}}],
    ['ownerToken', 'GET /owner/devices'],
    ['ownerToken', 'GET /owner/branches'],
    ['ownerToken', 'POST /owner/branches', {body: {name: 'Park'}}],
    ['ownerToken', 'GET /owner/programs'],
    ['ownerToken', 'POST /owner/programs', {body: plan}],
    [
      'ownerToken',
      'PATCH /owner/programs/{id}',
      {param: program.id, body: plan},
    ],
    ['ownerToken', 'GET /owner/staff'],
    ['ownerToken', 'POST /owner/staff', {body: person}],
    ['ownerToken', 'PATCH /owner/staff/{id}', {param: staff.id, body: person}],
    ['ownerToken', 'GET /owner/cards', {query: {cursor: ''}}],
    [
      'ownerToken',
      'POST /owner/cards',
      {
        body: {
          cards: [{...holder, programId: program.id, serial: randomUUID()}],
        },
      },
    ],
    ['ownerToken', 'GET /owner/cards/{id}', {param: card.id}],
    ['ownerToken', 'PATCH /owner/cards/{id}', {param: card.id, body: holder}],
    ['ownerToken', 'GET /owner/events', {query: {type: 'stamp', cursor: ''}}],
    ['device', 'GET /device/status'],
    ['device', 'GET /sync'],
    [
      'device',
      'POST /events',
      {body: shop.event(card, {branchId: branch.id, reason: null})},
    ],
    ['device', 'POST /events/batch', {body: {events: [shop.event(card)]}}],
    ['staff', 'GET /cards/{serial}', {param: card.serial}],
    ['staff', 'GET /stats/today'],
    ['manager', 'GET /audience', {query: {...filter, cursor: ''}}],
    ['manager', 'GET /messages', {query: {cursor: ''}}],
    [
      'manager',
      'POST /messages',
      {body: {id: randomUUID(), text: 'Hello', filter, cardIds: [card.id]}},
    ],
    ['owner', 'PATCH /device', {body: {name: 'Till', branchId: branch.id}}],
    ['owner', 'DELETE /device'],
    ['ownerToken', 'POST /owner/devices/{id}/revoke', {param: phone.deviceId}],
  ];
  return routes.map(([access, name, parts]) => ({access, name, ...parts}));
}

export function methodAndPath({name, param, query}) {
  const [method, pattern] = name.split(' ');
  const path = pattern.replace(/{\w+}/, () => encodeURIComponent(param));
  return [method, query ? `${path}?${new URLSearchParams(query)}` : path];
}

export function call(client, route) {
  return client.send(...methodAndPath(route), route.body);
}

/** The least trusted of a shop's callers that an access rule lets in. */
export function callerFor(shop, access: string, stranger) {
  return {
    open: stranger,
    ownerToken: shop.owner,
    device: shop.phone,
    staff: shop.phone.as(shop.staff.id),
    manager: shop.phone.as(shop.manager.id),
    owner: shop.phone.as(shop.owner.staffId),
  }[access];
}
