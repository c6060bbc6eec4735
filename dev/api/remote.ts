import {request} from './request';

export const REMOTE_PATH = '/dev';

/** Calls the functions that `serveFunctions` serves from the page's server. */
export function remote<Functions extends object>(siteUrl = ''): Functions {
  return new Proxy({} as Functions, {
    get:
      (_, name: string) =>
      (...args: unknown[]) =>
        request('POST', `${siteUrl}${REMOTE_PATH}/${name}`, args),
  });
}
