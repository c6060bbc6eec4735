import {execFile, spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {PROJECT_ROOT} from '../../src/environment';

const FROM_SOURCE = [
  '--import',
  './scripts/runTypeScript.js',
  'server/src/main.ts',
];

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Resolves with the exit code, which is null after SIGKILL. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The environment for a child, with every setting given so that a developer's .env changes nothing. */
function environmentWith(settings: Record<string, string>): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DATABASE_URL: '',
    DATABASE_POOL_SIZE: '4',
    HOST: '127.0.0.1',
    PORT: '0',
    TRUSTED_PROXIES: '',
    LOG_LEVEL: 'info',
    SMTP_URL: '',
    MAIL_FROM: '',
    PASS_NOTIFIER_MODULE: '',
    ...settings,
  };
}

/** Starts the production entry point, from source unless given a built one, and waits until it listens. */
export async function startServerProcess(
  settings: Record<string, string>,
  builtEntry?: string,
): Promise<ServerProcess> {
  const child = spawn(
    process.execPath,
    builtEntry ? [builtEntry] : FROM_SOURCE,
    {
      cwd: PROJECT_ROOT,
      env: environmentWith(settings),
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const closed = once(child, 'close');
  let url: string | undefined;
  for await (const line of createInterface(child.stdout)) {
    if (line.includes('"msg":"Listening"')) {
      url = JSON.parse(line).url;
      break;
    }
  }
  if (!url) {
    throw new Error('The server ended before it listened.');
  }
  // A pipe that nobody reads fills up and stalls the server's log.
  child.stdout.removeAllListeners('data').resume();
  return {
    url,
    child,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [code] = await closed;
      return code;
    },
  };
}

interface Ended {
  code: number | null;
  stdout: string;
  stderr: string;
}

/** Runs a built entry point to its end. */
export function runToEnd(
  args: string[],
  settings: Record<string, string>,
): Promise<Ended> {
  return new Promise(resolve => {
    const child = execFile(
      process.execPath,
      args,
      {env: environmentWith(settings), timeout: 60_000},
      (_error, stdout, stderr) =>
        resolve({code: child.exitCode, stdout, stderr}),
    );
  });
}
