import type {IncomingMessage, ServerResponse} from 'node:http';
import {json} from 'node:stream/consumers';
import {ApiError, ERROR_STATUS} from '@countermark/contract';
import type {Connect, Plugin} from 'vite';
import {REMOTE_PATH} from '../api/remote';

export type Functions = Record<string, (...args: never[]) => Promise<unknown>>;

async function call(
  functions: Functions,
  request: IncomingMessage,
): Promise<unknown> {
  // A browser names the calling site on every POST. Vite has already checked the host.
  const {origin, host} = request.headers;
  if (request.method !== 'POST' || (origin && origin !== `http://${host}`)) {
    throw new ApiError('forbidden', 'Only the dev page may call this.');
  }
  const name = request.url!.slice(1);
  if (!Object.hasOwn(functions, name)) {
    throw new ApiError('not_found', 'There is no such function.');
  }
  const args = await json(request).catch(() => undefined);
  if (!Array.isArray(args)) {
    throw new ApiError('invalid_request', 'Send the arguments as a JSON list.');
  }
  return functions[name]!(...(args as never[]));
}

function reply(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, {'content-type': 'application/json'});
  response.end(JSON.stringify(body ?? null));
}

/** Serves functions to `remote` from the page's server, so the real one has no dev routes. */
export function serveFunctions(functions: Functions): Plugin {
  const mount = ({middlewares}: {middlewares: Connect.Server}): void => {
    middlewares.use(REMOTE_PATH, async (request, response) => {
      try {
        reply(response, 200, await call(functions, request));
      } catch (error) {
        const code = error instanceof ApiError ? error.code : 'internal';
        const {message} = error as Error;
        reply(response, ERROR_STATUS[code], {code, message});
      }
    });
  };
  return {
    name: 'serve-functions',
    configureServer: mount,
    configurePreviewServer: mount,
  };
}
