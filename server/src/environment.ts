import {existsSync} from 'node:fs';
import {resolve} from 'node:path';

// This file is two folders down both as source (server/src) and when built (server/dist).
export const PROJECT_ROOT = resolve(import.meta.dirname, '../..');

/** The process's variables, with the project's .env file filling in those that are not set. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  const file = resolve(PROJECT_ROOT, '.env');
  if (existsSync(file)) {
    process.loadEnvFile(file);
  }
  return process.env;
}
