import {execFile} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {rm} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {PROJECT_ROOT} from '../../src/environment';

export interface BuiltServer {
  main: string;
  admin: string;
  remove(): Promise<void>;
}

/** The production build, in a folder of its own so that it disturbs neither server/dist nor another run. */
export async function buildServer(): Promise<BuiltServer> {
  const folder = join(PROJECT_ROOT, 'server/build', randomUUID());
  await promisify(execFile)(
    'npm',
    ['run', 'build', '-w', 'server', '--', '--dir', folder],
    {cwd: PROJECT_ROOT},
  );
  return {
    main: join(folder, 'main.js'),
    admin: join(folder, 'admin.js'),
    remove: () => rm(folder, {recursive: true}),
  };
}
