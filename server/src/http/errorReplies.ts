import {STATUS_CODES} from 'node:http';
import type {Socket} from 'node:net';
import {ApiError, ERROR_STATUS} from '@countermark/contract';
import {
  Catch,
  HttpException,
  HttpStatus,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type {FastifyReply} from 'fastify';
import {isDatabaseOutage} from '../database/databaseErrors';

export const MAX_BODY_MB = 2;

function fromFramework(error: HttpException): ApiError {
  switch (error.getStatus()) {
    case HttpStatus.NOT_FOUND:
      return new ApiError(
        'not_found',
        'There is no such route. /openapi.json lists them all.',
      );
    case HttpStatus.PAYLOAD_TOO_LARGE:
      return new ApiError('too_large', `Send at most ${MAX_BODY_MB} MB.`);
    case HttpStatus.UNSUPPORTED_MEDIA_TYPE:
      return new ApiError(
        'invalid_request',
        'Send the body with Content-Type: application/json.',
      );
    default:
      return new ApiError('invalid_request', error.message);
  }
}

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof HttpException && error.getStatus() < 500) {
    return fromFramework(error);
  }
  return isDatabaseOutage(error)
    ? new ApiError(
        'unavailable',
        'The server cannot reach its database. Try again shortly.',
      )
    : new ApiError(
        'internal',
        'Something went wrong on the server. If it happens again, tell whoever runs it.',
      );
}

function sendError(
  reply: Pick<FastifyReply, 'status'>,
  {code, message}: ApiError,
): void {
  void reply.status(ERROR_STATUS[code]).send({code, message});
}

@Catch()
export class ErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const refusal = toApiError(error);
    if (refusal.code === 'internal' || refusal.code === 'unavailable') {
      reply.log.error({err: error}, 'Request failed');
    }
    sendError(reply, refusal);
  }
}

/** For what the router refuses, before Nest sees the request. */
export function refuseMalformedPath(
  _error: Error,
  _request: unknown,
  reply: Pick<FastifyReply, 'status'>,
): void {
  sendError(
    reply,
    new ApiError('invalid_request', 'Percent-encode the path as UTF-8.'),
  );
}

/** For what Node's HTTP parser refuses, when there is only a socket to answer on. */
export function refuseMalformedHttp(
  error: NodeJS.ErrnoException,
  socket: Socket,
): void {
  const {code, message} =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? new ApiError('too_large', 'The URL or the headers are too long.')
      : new ApiError(
          'invalid_request',
          'The request is not complete, valid HTTP.',
        );
  if (socket.writable) {
    const status = ERROR_STATUS[code];
    const body = JSON.stringify({code, message});
    socket.write(
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n` +
        `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}
