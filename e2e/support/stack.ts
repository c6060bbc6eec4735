import {fork} from 'node:child_process';
import {once} from 'node:events';
import {remote} from '../../dev/api/remote';
import {API_PATH} from '../../dev/browser/shared/paths';
import type {StackFunctions} from './stackFunctions';

/** The real server on a scratch database, behind the built site, on free loopback ports. */
export async function startStack(siteDirectory: string) {
  const child = fork('e2e/support/stackProcess.ts', [siteDirectory], {
    cwd: new URL('../..', import.meta.url),
    execArgv: ['--import', './scripts/runTypeScript.js'],
  });
  const exited = once(child, 'exit');
  const [url] = await Promise.race([once(child, 'message'), exited]);
  if (typeof url !== 'string') {
    throw new Error('The server did not start. Its output above says why.');
  }

  const inside = remote<StackFunctions>(url);
  const now = async () => new Date(await inside.readClock());
  const setClock = (time: Date | number | string) =>
    inside.moveClock(new Date(time).toISOString());
  return {
    url,
    apiUrl: url + API_PATH,
    inside,
    now,
    /** Moves the server's clock, which keeps ticking. The browser's is `page.clock`. */
    setClock,
    advanceClock: async (ms: number) => setClock((await now()).getTime() + ms),
    /** Seeds a new sample café and puts it on the dev page. */
    openSampleCafe: inside.openSampleCafe,
    async stop() {
      if (child.connected) {
        child.disconnect();
      }
      await exited;
    },
  };
}

export type Stack = Awaited<ReturnType<typeof startStack>>;
