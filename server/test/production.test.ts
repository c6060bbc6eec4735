import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {join} from 'node:path';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {DataSource} from 'typeorm';
import {afterAll, beforeAll, describe, expect, test, vi} from 'vitest';
import {buildServer} from './support/buildServer';
import {refusal} from './support/client';
import {runToEnd, startServerProcess} from './support/serverProcess';
import {openShop} from './support/shop';
import {serverForSuite} from './support/testServer';

// It makes the shops that the built server, on the same database, then serves.
const neighbour = serverForSuite();
let built;
beforeAll(async () => {
  built = await buildServer();
});
afterAll(() => built.remove());

test.for([
  ['no settings', () => ({DATABASE_URL: ''}), /DATABASE_URL: Set it to/],
  [
    'a missing database',
    () => ({
      DATABASE_URL: new URL('/countermark_missing', neighbour.databaseUrl).href,
    }),
    /DATABASE_URL: .*countermark_missing/,
  ],
  [
    'a port in use',
    () => ({PORT: new URL(neighbour.url).port}),
    /PORT: .*EADDRINUSE/,
  ],
  [
    'a missing notifier',
    () => ({PASS_NOTIFIER_MODULE: 'missing.js'}),
    /PASS_NOTIFIER_MODULE .*missing\.js/,
  ],
])(
  'with %s the built server ends with one line that names the cause',
  async ([, settings, cause]) => {
    const {code, stderr} = await runToEnd([built.main], {
      DATABASE_URL: neighbour.databaseUrl,
      ...settings(),
    });

    expect(code).toBe(1);
    expect(stderr.trim().split('\n')).toEqual([expect.stringMatching(cause)]);
  },
);

async function startBuilt(settings = {}) {
  const server = await startServerProcess(
    {
      DATABASE_URL: neighbour.databaseUrl,
      LOG_LEVEL: 'debug',
      PASS_NOTIFIER_MODULE: join(
        import.meta.dirname,
        'support/slowNotifier.js',
      ),
      ...settings,
    },
    built.main,
  );
  let output = '';
  server.child.stdout.on('data', chunk => (output += chunk));
  return {
    ...server,
    app: neighbour.app,
    output: () => output,
    untilLogged: text =>
      vi.waitFor(() => expect(output).toContain(text), {
        timeout: 10_000,
        interval: 10,
      }),
  };
}

describe('the built server', () => {
  const inbox = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({username, password}, _session, done) =>
      done(password === 'p@ss' ? null : new Error('Wrong password'), {
        user: username,
      }),
    onData: (stream, _session, done) =>
      simpleParser(stream).then(mail => {
        inbox.push(mail);
        done();
      }),
  });
  let server;
  beforeAll(async () => {
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    server = await startBuilt({
      SMTP_URL: `smtp://shop:p%40ss@127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: 'Fern & Filter <cards@example.com>',
    });
  });
  afterAll(async () => {
    await server.stop();
    smtp.close();
  });

  test('mails a working reset code through a real SMTP server', async () => {
    const {email} = await openShop(server);
    const client = neighbour.stranger.via(server.url);

    await client.post('/auth/reset-code', {email});

    await vi.waitFor(() => expect(inbox).toHaveLength(1), 10_000);
    expect([inbox[0].from.value[0].address, inbox[0].to.text]).toEqual([
      'cards@example.com',
      email,
    ]);
    const [code] = inbox[0].text.match(/\d{8}/);
    expect(
      await client.post('/auth/reset', {
        email,
        code,
        password: 'a new password',
      }),
    ).toEqual({passwordChanged: true});
    expect(server.output()).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  test('updates passes through the module in PASS_NOTIFIER_MODULE', async () => {
    const shop = await openShop(server);
    const card = await shop.addCard();

    await shop.stamp(card, {delta: 7});

    await server.untilLogged(
      JSON.stringify({wallet: card.serial, text: '7/10'}),
    );
  });

  test('logs routes and failures as JSON, without URLs, credentials or query parameters', async () => {
    const shop = await openShop(server);
    await neighbour.app
      .get(DataSource)
      .query(
        "ALTER TABLE branches ADD CONSTRAINT sabotage CHECK (name <> 'hunter2')",
      );

    await shop.phone.as(shop.staff.id).send('GET', '/cards/WIFI%3AP%3Ahunter2');
    await shop.phone.send('GET', '/cards/hunter2%E0%A4%A');
    await shop.phone.send('GET', '/cards/https://hunter2/?hunter2');
    const failed = await shop.owner.send('POST', '/owner/branches', {
      name: 'hunter2',
    });

    expect(failed).toMatchObject(refusal(500, 'internal'));
    await server.untilLogged('"status":500');
    const lines = server
      .output()
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));
    expect(lines).toContainEqual(
      expect.objectContaining({route: '/cards/:serial', status: 404}),
    );
    expect(lines.find(line => line.err).err.message).toContain('sabotage');
    const token = shop.owner.headers.authorization.split(' ')[1];
    for (const secret of [
      'hunter2',
      shop.password,
      shop.email,
      token,
      shop.phone.deviceSecret,
    ]) {
      expect(server.output()).not.toContain(secret);
    }
  });
});

test('on SIGTERM it answers the request under way, records the delivery under way and exits with 0', async ({
  onTestFinished,
}) => {
  const server = await startBuilt();
  onTestFinished(() => server.stop('SIGKILL'));
  const shop = await openShop(server);
  const manager = shop.phone.as(shop.manager.id);
  const cardIds = [(await shop.addCard()).id];
  const sending = manager.send('POST', '/messages', {
    id: randomUUID(),
    text: 'Closing',
    filter: {},
    cardIds,
  });
  await server.untilLogged('Closing');

  expect(await server.stop('SIGTERM')).toBe(0);

  expect((await sending).status).toBe(200);
  expect(
    (await manager.via(neighbour.url).get('/messages')).items,
  ).toMatchObject([{sentCount: 1, pendingCount: 0}]);
});
