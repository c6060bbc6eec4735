import {expect, test} from 'vitest';
import {readConfig} from '../src/config/readConfig';

const DATABASE_URL = 'postgres://shop:hunter2@127.0.0.1/shop';

test('only the database address is needed, and the defaults expose and trust nothing', () => {
  expect(readConfig({DATABASE_URL, PORT: '', SMTP_URL: ' '})).toEqual({
    databaseUrl: DATABASE_URL,
    databasePoolSize: 10,
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: [],
    logLevel: 'info',
  });
});

test('settings are read as people type them', () => {
  expect(
    readConfig({
      DATABASE_URL,
      PORT: ' 8080 ',
      LOG_LEVEL: 'WARN',
      TRUSTED_PROXIES: '::1, 127.0.0.0/8,',
    }),
  ).toMatchObject({
    port: 8080,
    logLevel: 'warn',
    trustedProxies: ['::1', '127.0.0.0/8'],
  });
});

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://shop:hunter2@127.0.0.1/shop'],
  ['DATABASE_POOL_SIZE', '1'],
  ['PORT', 'eighty'],
  ['PORT', '70000'],
  ['TRUSTED_PROXIES', 'true'],
  ['LOG_LEVEL', 'loud'],
  ['SMTP_URL', 'hunter2@127.0.0.1'],
  ['SMTP_URL', 'smtp://shop:hunter2@127.0.0.1'],
  ['MAIL_FROM', 'nobody'],
])('%s=%s is refused by name, without its value', (name, value) => {
  const read = () => readConfig({DATABASE_URL, [name]: value});

  expect(read).toThrow(name);
  expect(read).not.toThrow('hunter2');
});
