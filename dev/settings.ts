import {existsSync} from 'node:fs';

const ENV_FILE = new URL('../.env', import.meta.url);

/** Its message is the whole story: print it without a stack. */
export class SetupError extends Error {}

/** From the environment, or else from .env. An empty value counts as unset. */
export function setting(name: string): string | undefined {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
  return process.env[name] || undefined;
}
