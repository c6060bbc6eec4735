import {fileURLToPath} from 'node:url';
import type {InlineConfig} from 'vite';
import {API_PATH} from '../browser/shared/paths';
import {serveFunctions, type Functions} from './serveFunctions';

export const VITE_CONFIG_FILE = fileURLToPath(
  new URL('../vite.config.ts', import.meta.url),
);

/** Vite's settings for serving the page in front of a running server. */
export function siteConfig(
  serverUrl: string,
  functions: Functions,
): InlineConfig {
  return {
    configFile: VITE_CONFIG_FILE,
    plugins: [serveFunctions(functions)],
    server: {
      headers: {'x-frame-options': 'SAMEORIGIN'},
      proxy: {
        [`${API_PATH}/`]: {
          target: serverUrl,
          rewrite: path => path.slice(API_PATH.length),
        },
      },
    },
  };
}
