import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';
import {setting, SetupError} from './settings';

// Debian's PostgreSQL trusts the current user on this socket, but asks for a password over TCP.
const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

function serverUrl(): URL {
  const host = existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.5432`)
    ? encodeURIComponent(DEBIAN_SOCKET_DIRECTORY)
    : 'localhost';
  const user = encodeURIComponent(userInfo().username);
  return new URL(
    setting('DATABASE_URL') ?? `postgres://${user}@${host}/postgres`,
  );
}

function databaseUrl(name: string): string {
  const url = serverUrl();
  url.pathname = `/${name}`;
  return url.href;
}

async function runOnServer(sql: string): Promise<pg.QueryResult> {
  let client: pg.Client | undefined;
  try {
    client = new pg.Client({
      connectionString: serverUrl().href,
      connectionTimeoutMillis: 5000,
    });
    await client.connect();
    return await client.query(sql);
  } catch (error) {
    const {code, message} = error as pg.DatabaseError;
    throw new SetupError(
      `Cannot use PostgreSQL (${message || code}). ` +
        'Start it, or set DATABASE_URL to postgres://user:password@host:5432/postgres for a user who may create databases.',
    );
  } finally {
    await client?.end();
  }
}

async function createDatabase(name: string): Promise<string> {
  await runOnServer(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} ` +
      "ENCODING 'UTF8' TEMPLATE template0",
  );
  return databaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await runOnServer(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`,
  );
}

/**
 * Creates and fills the database, unless it exists, on the server that DATABASE_URL names. Returns its address.
 * It gets its name only once filled, so an interrupted fill starts again.
 */
export async function ensureDatabase(
  name: string,
  fill: (url: string) => Promise<void>,
): Promise<string> {
  const {rowCount} = await runOnServer(
    `SELECT FROM pg_database WHERE datname = ${pg.escapeLiteral(name)}`,
  );
  if (rowCount === 0) {
    const draft = `${name}_draft`;
    await dropDatabase(draft);
    await fill(await createDatabase(draft));
    const [from, to] = [draft, name].map(pg.escapeIdentifier);
    await runOnServer(`ALTER DATABASE ${from} RENAME TO ${to}`);
  }
  return databaseUrl(name);
}

interface ScratchDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** An empty database for one test or benchmark. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `countermark_scratch_${randomBytes(6).toString('hex')}`;
  return {
    name,
    url: await createDatabase(name),
    drop: () => dropDatabase(name),
  };
}
