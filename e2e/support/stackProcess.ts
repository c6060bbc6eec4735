// A process of its own, because Nest needs decorator metadata that Playwright's compiler does not emit.
import {once} from 'node:events';
import {preview} from 'vite';
import {siteConfig} from '../../dev/backend/siteConfig';
import {startBackend} from '../../dev/backend/startBackend';
import {createScratchDatabase} from '../../dev/database';
import {stackFunctions} from './stackFunctions';

const parentIsDone = Promise.race([
  once(process, 'disconnect'),
  once(process, 'SIGINT'),
]);
const database = await createScratchDatabase();
try {
  const backend = await startBackend(database.url);
  const site = await preview({
    ...siteConfig(backend.server.url, stackFunctions(backend)),
    build: {outDir: process.argv[2]},
    preview: {port: 0},
  });
  process.send!(new URL(site.resolvedUrls!.local[0]!).origin);
  await parentIsDone;
  await site.close();
  await backend.server.close();
} finally {
  await database.drop();
}
process.exit();
