import {randomUUID} from 'node:crypto';
import {beforeEach, describe, expect, test} from 'vitest';
import {HOUR_MS, MINUTE_MS} from '../src/clock';
import {createClient, refusal} from './support/client';
import {openShop} from './support/shop';
import {snapshotDatabase} from './support/snapshotDatabase';
import {createClock, serverForSuite, startServer} from './support/testServer';

const NEW_PASSWORD = 'crème brûlée for two';

const clock = createClock();
const outbox = [];
const mailer = {send: async mail => outbox.push(mail)};
const server = serverForSuite({clock, mailer});
let shop;
beforeEach(async () => {
  clock.advance(HOUR_MS);
  outbox.length = 0;
  shop = await openShop(server);
});

const unknownEmail = () => `${randomUUID()}@example.com`;
const login = (email, password, client = server.stranger) =>
  client.send('POST', '/auth/login', {email, password});
const askForCode = (email, client = server.stranger) =>
  client.send('POST', '/auth/reset-code', {email});
const statusesOf = async (times, attempt) =>
  (await Promise.all(Array.from({length: times}, attempt)))
    .map(({status}) => status)
    .sort();

describe('signing in', () => {
  test('takes the e-mail in any case, with spaces round it', async () => {
    expect(
      await login(` ${shop.email.toUpperCase()} `, shop.password),
    ).toMatchObject({
      status: 200,
      body: {businessId: shop.businessId, staffId: shop.owner.staffId},
    });
  });

  test('answers a wrong password and an unknown e-mail alike, before and after the limit', async () => {
    const unknown = unknownEmail();
    const statuses = [];
    for (let tries = 0; tries < 11; tries++) {
      const [known, other] = await Promise.all([
        login(shop.email, 'wrong'),
        login(unknown, 'wrong'),
      ]);
      expect(known).toEqual(other);
      statuses.push(known.status);
    }

    expect(statuses).toEqual([...Array(10).fill(401), 429]);
  });

  test('allows ten guesses however many come at once, then none for 15 minutes', async () => {
    expect(await statusesOf(15, () => login(shop.email, 'wrong'))).toEqual([
      ...Array(10).fill(401),
      ...Array(5).fill(429),
    ]);
    expect(await login(shop.email, shop.password)).toMatchObject(
      refusal(429, 'too_many_requests'),
    );

    clock.advance(15 * MINUTE_MS);

    expect((await login(shop.email, shop.password)).status).toBe(200);
  });

  test('does not count successes toward the limit', async () => {
    for (let tries = 0; tries < 11; tries++) {
      expect((await login(shop.email, shop.password)).status).toBe(200);
    }
  });

  test('limits one address, and believes X-Forwarded-For only from a trusted proxy', async ({
    onTestFinished,
  }) => {
    const proxied = await startServer(server.databaseUrl, {
      clock,
      settings: {TRUSTED_PROXIES: '127.0.0.1'},
    });
    onTestFinished(proxied.close);
    const from = ({url}, address) =>
      createClient(url, {'x-forwarded-for': address});
    const guessed = unknownEmail();

    await statusesOf(100, () =>
      login(guessed, 'wrong', from(proxied, '127.0.0.7')),
    );

    const statusFrom = async (...origin) =>
      (await login(shop.email, shop.password, from(...origin))).status;
    expect(await statusFrom(proxied, '127.0.0.7')).toBe(429);
    expect(await statusFrom(proxied, '127.0.0.8')).toBe(200);
    expect(await statusFrom(server, '127.0.0.7')).toBe(200);
  });

  test('gives a token that lasts 12 hours', async () => {
    clock.advance(12 * HOUR_MS - 1);
    expect((await shop.owner.send('GET', '/owner/staff')).status).toBe(200);

    clock.advance(1);
    expect(await shop.owner.send('GET', '/owner/staff')).toMatchObject(
      refusal(401, 'invalid_credentials'),
    );
  });
});

describe('a reset code', () => {
  async function mailedCode() {
    await askForCode(shop.email);
    return outbox.at(-1).text.match(/\d{8}/)[0];
  }
  const otherThan = code => (code === '00000000' ? '00000001' : '00000000');
  const reset = code =>
    server.stranger.send('POST', '/auth/reset', {
      email: shop.email,
      code,
      password: NEW_PASSWORD,
    });

  test("changes the password, ends the owner's tokens and lock-out, and leaves phones working", async () => {
    await statusesOf(10, () => login(shop.email, 'wrong'));
    const code = await mailedCode();

    expect((await reset(` ${code.slice(0, 4)} ${code.slice(4)}`)).status).toBe(
      200,
    );

    expect((await login(shop.email, shop.password)).status).toBe(401);
    expect(
      (await login(shop.email, NEW_PASSWORD.normalize('NFD'))).status,
    ).toBe(200);
    expect((await shop.owner.send('GET', '/owner/staff')).status).toBe(401);
    expect(await shop.phone.get('/device/status')).toEqual({status: 'active'});
  });

  test('works once, even when sent three times at once', async () => {
    const code = await mailedCode();

    expect(await statusesOf(3, () => reset(code))).toEqual([200, 401, 401]);
  });

  test.each([
    [15 * MINUTE_MS - 1, 200],
    [15 * MINUTE_MS, 401],
  ])('used after %i ms gets %i', async (wait, status) => {
    const code = await mailedCode();
    clock.advance(wait);

    expect((await reset(code)).status).toBe(status);
  });

  test.each([
    [4, 200],
    [5, 401],
  ])('used after %i wrong tries gets %i', async (wrongTries, status) => {
    const code = await mailedCode();
    await statusesOf(wrongTries, () => reset(otherThan(code)));

    expect((await reset(code)).status).toBe(status);
  });

  test('is asked for alike by a known and an unknown e-mail, five times an hour', async () => {
    const unknown = unknownEmail();
    for (const status of [202, 202, 202, 202, 202, 429]) {
      const [known, other] = await Promise.all([
        askForCode(shop.email),
        askForCode(unknown),
      ]);
      expect(known.status).toBe(status);
      expect(other).toEqual(known);
    }

    expect(outbox.map(mail => mail.to)).toEqual(Array(5).fill(shop.email));
  });

  test('that cannot be mailed does not show that the account exists', async ({
    onTestFinished,
  }) => {
    const broken = await startServer(server.databaseUrl, {
      clock,
      mailer: {send: () => Promise.reject(new Error('Mailbox full'))},
      settings: {LOG_LEVEL: 'silent'},
    });
    onTestFinished(broken.close);

    expect((await askForCode(shop.email, broken.stranger)).status).toBe(202);
  });

  test('is refused up front by a server without a mailer', async ({
    onTestFinished,
  }) => {
    const mailless = await startServer(server.databaseUrl);
    onTestFinished(mailless.close);

    expect(await askForCode(shop.email, mailless.stranger)).toMatchObject(
      refusal(503, 'mail_missing'),
    );
  });

  test('is stored only as a hash, like passwords, tokens and device secrets', async () => {
    const code = await mailedCode();
    const token = shop.owner.headers.authorization.split(' ')[1];

    const stored = (await snapshotDatabase(server)).join();

    expect(stored).toContain('$argon2id$');
    for (const secret of [
      code,
      shop.password,
      token,
      shop.phone.deviceSecret,
    ]) {
      expect(stored).not.toContain(secret);
    }
  });
});
