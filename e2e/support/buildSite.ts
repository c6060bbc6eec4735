import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {build} from 'vite';
import {VITE_CONFIG_FILE} from '../../dev/backend/siteConfig';

interface BuiltSite {
  outputDirectory: string;
  remove(): Promise<void>;
}

/** Vite's production build of the dev page and the phone page, in a temporary directory. */
export async function buildSite(): Promise<BuiltSite> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'countermark-site-'));
  await build({
    configFile: VITE_CONFIG_FILE,
    build: {outDir: outputDirectory, emptyOutDir: true},
  });
  return {
    outputDirectory,
    remove: () => rm(outputDirectory, {recursive: true}),
  };
}
