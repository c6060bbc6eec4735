import type {LoggerService} from '@nestjs/common';
import {pino, type Logger} from 'pino';
import type {Config} from './config/readConfig';

export type Log = Logger;

export const LOG = Symbol('Log');

/** An allow-list, because a failed query's error also carries its parameters and the row it refused. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) {
    return {message: String(error)};
  }
  const {name, message, code, stack} = error as NodeJS.ErrnoException;
  return {type: name, message, code, stack};
}

export function createLog(level: Config['logLevel']): Log {
  return pino({level, serializers: {err: describeError}});
}

export function asNestLogger(log: Log): LoggerService {
  return {
    log: message => log.debug(message),
    warn: message => log.warn(message),
    error: message => log.error(message),
  };
}
