import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {build} from 'vite';
import {VITE_CONFIG_FILE} from '../../dev/backend/siteConfig';

export interface BuiltSite {
  folder: string;
  remove(): Promise<void>;
}

/** Vite's production build of the dev page and the phone page, in a folder of its own. */
export async function buildSite(): Promise<BuiltSite> {
  const folder = await mkdtemp(join(tmpdir(), 'countermark-site-'));
  await build({
    configFile: VITE_CONFIG_FILE,
    build: {outDir: folder, emptyOutDir: true},
  });
  return {folder, remove: () => rm(folder, {recursive: true})};
}
