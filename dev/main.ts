import {createServer as createViteServer} from 'vite';
import {restorePassword} from './backend/ownerAccess';
import {siteConfig} from './backend/siteConfig';
import {startBackend} from './backend/startBackend';
import {worldFunctions} from './backend/worldFunctions';
import {dropDatabase, ensureDatabase} from './database';
import {freePort} from './freePort';
import {CAFE, TEAM} from './sample/cafe';
import {seedCafe} from './sample/seedCafe';
import {setting, SetupError} from './settings';

async function fillWithCafe(databaseUrl: string): Promise<void> {
  console.log(`Setting up ${CAFE.name}, the sample business…`);
  const backend = await startBackend(databaseUrl);
  await seedCafe(backend, CAFE.login.email);
  await backend.server.close();
}

function welcome(pageUrl: string, serverUrl: string): string {
  const pins = TEAM.map(
    ({displayName, role, pin}) => `${pin.padEnd(8)}${displayName} (${role})`,
  );
  return `
  Countermark is running. Open ${pageUrl}

  Owner   ${CAFE.login.email}
          ${CAFE.login.password}
  PINs    ${pins.join('\n          ')}
  Server  ${serverUrl}

  Ctrl-C stops it. "npm run dev -- --reset" starts the café afresh.
`;
}

// Everything runs in this one process, so Ctrl-C leaves nothing behind.
async function main(): Promise<void> {
  const serverPort = await freePort('PORT', 3000);
  const pagePort = await freePort('DEV_PAGE_PORT', 5173);
  const database = setting('DEV_DATABASE') ?? 'countermark_dev';
  if (process.argv.includes('--reset')) {
    await dropDatabase(database);
  }

  const databaseUrl = await ensureDatabase(database, fillWithCafe);
  const backend = await startBackend(databaseUrl, serverPort);
  await restorePassword(backend, CAFE.login);

  const functions = worldFunctions(backend, CAFE.login.email);
  const page = await createViteServer(
    siteConfig(backend.server.url, functions),
  );
  await page.listen(pagePort);
  console.log(welcome(page.resolvedUrls!.local[0]!, backend.server.url));
}

main().catch(error => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
