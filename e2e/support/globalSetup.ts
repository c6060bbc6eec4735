import {createScratchDatabase} from '../../dev/database';
import {buildSite} from './buildSite';

export default async function globalSetup() {
  // Without PostgreSQL, fail once here and not in every test.
  await (await createScratchDatabase()).drop();
  const site = await buildSite();
  process.env.E2E_SITE_DIRECTORY = site.outputDirectory;
  return site.remove;
}
