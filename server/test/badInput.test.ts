import {connect} from 'node:net';
import {text as readText} from 'node:stream/consumers';
import {ERROR_STATUS, errorBodySchema} from '@countermark/contract';
import fc from 'fast-check';
import {beforeAll, expect, test} from 'vitest';
import {HOUR_MS} from '../src/clock';
import {refusal} from './support/client';
import {createRecordingNotifier} from './support/recordingNotifier';
import {callerFor, everyRoute, methodAndPath} from './support/routes';
import {openShop, pairPhone, signIn} from './support/shop';
import {createClock, serverForSuite} from './support/testServer';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_ROUTE = Number(process.env.FUZZ_RUNS ?? 60);

const clock = createClock();
const server = serverForSuite({
  clock,
  passNotifier: createRecordingNotifier().factory,
  mailer: {send: async () => {}},
});
let shop;
beforeAll(async () => {
  shop = await openShop(server);
});

async function sendRaw(method, path, headers, body) {
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...(body !== undefined && {'content-type': 'application/json'}),
      ...headers,
    },
    body: method === 'GET' ? undefined : body,
  });
  return {status: response.status, body: await response.json()};
}

test.each([
  ['broken JSON', '/events', {}, '{"id":', 400, 'invalid_request'],
  ['an empty body', '/events', {}, '', 400, 'invalid_request'],
  [
    'XML',
    '/events',
    {'content-type': 'text/xml'},
    '<a/>',
    400,
    'invalid_request',
  ],
  [
    '100,000 nested arrays',
    '/events',
    {},
    '['.repeat(1e5) + ']'.repeat(1e5),
    400,
    'invalid_request',
  ],
  [
    'a broken percent-escape',
    '/cards/%E0%A4%A',
    {},
    undefined,
    400,
    'invalid_request',
  ],
  [
    'a 20 KB header',
    '/sync',
    {'x-pad': 'x'.repeat(20_000)},
    undefined,
    413,
    'too_large',
  ],
  ['an unknown route', '/nowhere', {}, undefined, 404, 'not_found'],
])(
  '%s is refused with a code and a message',
  async (_name, path, headers, body, status, code) => {
    const method = body === undefined ? 'GET' : 'POST';

    expect(
      await sendRaw(method, path, {...shop.phone.headers, ...headers}, body),
    ).toEqual({
      status,
      body: {code, message: expect.any(String)},
    });
  },
);

test.each([
  ['what is not HTTP', 'hello\r\n\r\n', 400, 'invalid_request'],
  [
    'a body over 2 MB',
    'POST /events HTTP/1.1\r\nHost: a\r\nContent-Type: application/json\r\nContent-Length: 2097153\r\n\r\n',
    413,
    'too_large',
  ],
])('%s is refused without being read', async (_name, bytes, status, code) => {
  const socket = connect(new URL(server.url).port, '127.0.0.1');
  socket.write(bytes);

  const [head, body] = (await readText(socket)).split('\r\n\r\n');

  expect({
    status: Number(head.split(' ')[1]),
    body: JSON.parse(body),
  }).toMatchObject(refusal(status, code));
});

test('a body is read with a byte order mark, or refused if it is not UTF-8', async () => {
  const addBranch = body =>
    sendRaw('POST', '/owner/branches', shop.owner.headers, body);

  expect((await addBranch('\ufeff{"name":"Café"}')).body.name).toBe('Café');
  expect(
    await addBranch(Buffer.from('{"name":"Café"}', 'latin1')),
  ).toMatchObject(refusal(400, 'invalid_request'));
});

test('a route that takes no body accepts a Content-Type without one', async () => {
  const {deviceId} = await pairPhone(server.url, shop.owner);

  const {body} = await sendRaw(
    'POST',
    `/owner/devices/${deviceId}/revoke`,
    shop.owner.headers,
    '',
  );

  expect(body.status).toBe('revoked');
});

test('a refusal names each wrong field', async () => {
  const {body} = await shop.owner.send('POST', '/owner/staff', {
    displayName: ' ',
    role: 'staff',
    pin: '12',
  });

  expect(body.message).toBe(
    'displayName: This cannot be empty. pin: A PIN is 4 to 6 digits.',
  );
});

const oddText = fc.oneof(
  fc.string({unit: 'binary'}),
  fc.uuid(),
  fc.constantFrom(
    ...[
      '',
      ' ',
      'a\0bc',
      'ab\ud800',
      "'; --",
      '%',
      '\\',
      '{a,"b"}',
      ':id',
      '$1',
      '__proto__',
      'NULL',
    ],
    ...[
      'ΐ'.repeat(256),
      '😀'.repeat(80),
      'x'.repeat(3000),
      '-1',
      '1e400',
      '9'.repeat(30),
    ],
    ...[
      '0000-01-01T00:00:00Z',
      '2026-02-30T00:00:00Z',
      '9999-12-31T23:59:59-23:59',
    ],
  ),
);
const oddValue = fc.oneof(
  {weight: 3, arbitrary: oddText},
  fc.jsonValue({maxDepth: 2}),
  fc.constantFrom(undefined, null, 0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, [], {}),
);

/** The value with one part of it, at any depth, replaced. */
function spoiled(value) {
  if (value === null || typeof value !== 'object') {
    return oddValue;
  }
  const withOnePartSpoiled = fc
    .constantFrom(...Object.keys(value))
    .chain(key =>
      spoiled(value[key]).map(part =>
        Object.assign(structuredClone(value), {[key]: part}),
      ),
    );
  return fc.oneof(oddValue, {weight: 6, arbitrary: withOnePartSpoiled});
}

function spoiledRequests({body, param, query = {cursor: ''}}) {
  const header = fc.constantFrom(
    'authorization',
    'x-device-id',
    'x-staff-id',
    'content-type',
    'x-forwarded-for',
  );
  return fc.oneof(
    {weight: body ? 6 : 1, arbitrary: fc.record({body: spoiled(body)})},
    {
      weight: param ? 3 : 0,
      arbitrary: fc.record({param: oddText.map(text => text.toWellFormed())}),
    },
    fc.record({bytes: fc.uint8Array()}),
    fc.record({
      headers: fc.dictionary(header, fc.string(), {minKeys: 1, maxKeys: 1}),
    }),
    {
      weight: body ? 1 : 4,
      arbitrary: fc.record({
        query: fc.array(
          fc.tuple(fc.constantFrom(...Object.keys(query)), oddText),
          {minLength: 1, maxLength: 2},
        ),
      }),
    },
  );
}

test('spoiled bodies, paths, queries and headers never give a 500 or change a count', async () => {
  const card = await shop.addCard();
  const routes = everyRoute(shop, card);
  // Spoiling can leave an event valid. By nobody on the team, it still goes all the way to the database.
  const nobody = '00000000-0000-4000-8000-000000000000';
  routes.find(({name}) => name === 'POST /events').body.staffId = nobody;
  routes.find(
    ({name}) => name === 'POST /events/batch',
  ).body.events[0].staffId = nobody;
  await shop.stamp(card, {delta: 13});

  for (const route of routes) {
    const owner = await signIn(server.url, shop.email, shop.password);
    const phone = await pairPhone(server.url, owner);
    const caller = callerFor(
      {...shop, owner, phone},
      route.access,
      server.stranger,
    );
    const property = fc.asyncProperty(spoiledRequests(route), async change => {
      const request = {...route, ...change};
      const {status, body} = await sendRaw(
        ...methodAndPath(request),
        {...caller.headers, ...request.headers},
        request.bytes ?? JSON.stringify(request.body),
      );
      if (route.access === 'open') {
        clock.advance(HOUR_MS); // Past the sign-in limits, which would hide what lies behind them.
      }

      expect(status, route.name).toBeLessThan(500);
      if (status >= 300) {
        expect(ERROR_STATUS[errorBodySchema.strict().parse(body).code]).toBe(
          status,
        );
      }
    });
    await fc.assert(property, {seed: SEED, numRuns: RUNS_PER_ROUTE});
  }

  const owner = await signIn(server.url, shop.email, shop.password);
  expect(await owner.get(`/owner/cards/${card.id}`)).toMatchObject({
    stampCount: 3,
    pendingRewards: 1,
    rewardsRedeemed: 0,
  });
});
