import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';

const ENV_FILE = new URL('../.env', import.meta.url);
// Debian's PostgreSQL trusts the current user on this socket, but asks for a password over TCP.
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const DUPLICATE_DATABASE = '42P04';

/** Its message is the whole story: print it without a stack. */
export class DatabaseSetupError extends Error {}

function serverUrl(): URL {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
  const host = existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.5432`)
    ? encodeURIComponent(DEBIAN_SOCKET_DIRECTORY)
    : 'localhost';
  const user = encodeURIComponent(userInfo().username);
  return new URL(
    process.env.DATABASE_URL || `postgres://${user}@${host}/postgres`,
  );
}

async function runOnServer(sql: string): Promise<void> {
  let client: pg.Client | undefined;
  try {
    client = new pg.Client({
      connectionString: serverUrl().href,
      connectionTimeoutMillis: 5000,
    });
    await client.connect();
    await client.query(sql);
  } catch (error) {
    const {code, message} = error as pg.DatabaseError;
    if (code !== DUPLICATE_DATABASE) {
      throw new DatabaseSetupError(
        `Cannot use PostgreSQL (${message || code}). ` +
          'Start it, or set DATABASE_URL to postgres://user:password@host:5432/postgres for a user who may create databases.',
      );
    }
  } finally {
    await client?.end();
  }
}

/** Creates the database, unless it exists, on the server that DATABASE_URL names. Returns its address. */
export async function ensureDatabase(name: string): Promise<string> {
  await runOnServer(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} ` +
      "ENCODING 'UTF8' TEMPLATE template0",
  );
  const url = serverUrl();
  url.pathname = `/${name}`;
  return url.href;
}

export interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** An empty database for one test or benchmark. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `countermark_scratch_${randomBytes(6).toString('hex')}`;
  return {
    name,
    url: await ensureDatabase(name),
    drop: () => runOnServer(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
