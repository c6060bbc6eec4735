import {afterAll, beforeAll} from 'vitest';
import {createScratchDatabase} from '../../../dev/database';
import type {ServerOptions} from '../../src/app.module';
import {readConfig} from '../../src/config/readConfig';
import {createServer} from '../../src/createServer';
import {createClient} from './client';

type Options = Omit<ServerOptions, 'config'> & {
  settings?: Record<string, string>;
};

/** The real server in this process. */
export async function startServer(
  databaseUrl: string,
  {settings, ...options}: Options = {},
) {
  const config = readConfig({
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    PORT: '0',
    LOG_LEVEL: 'error',
    ...settings,
  });
  const server = await createServer({config, ...options});
  return {...server, databaseUrl, stranger: createClient(server.url)};
}

type TestServer = Awaited<ReturnType<typeof startServer>>;

/** A server on a database of its own, for the length of the calling file or `describe`. */
export function serverForSuite(options: Options = {}) {
  const server = {} as TestServer;
  let database;
  beforeAll(async () => {
    database = await createScratchDatabase();
    Object.assign(server, await startServer(database.url, options));
  });
  afterAll(async () => {
    await server.close?.();
    await database?.drop();
  });
  return server;
}

/** A clock that moves only when told to. */
export function createClock(start = '2026-03-10T12:00:00Z') {
  let time = Date.parse(start);
  return {
    now: () => new Date(time),
    set(instant: string) {
      time = Date.parse(instant);
    },
    advance(ms: number) {
      time += ms;
    },
  };
}
