import {maxHeaderSize} from 'node:http';
import {ApiError} from '@countermark/contract';
import {StandardSchemaValidationPipe, type DynamicModule} from '@nestjs/common';
import {NestFactory} from '@nestjs/core';
import {
  FastifyAdapter,
  type NestFastifyApplication,
} from '@nestjs/platform-fastify';
import {MINUTE_MS} from '../clock';
import type {Config} from '../config/readConfig';
import {describeIssues} from '../describeIssues';
import {asNestLogger, type Log} from '../log';
import {
  ErrorFilter,
  MAX_BODY_MB,
  refuseMalformedHttp,
  refuseMalformedPath,
} from './errorReplies';
import {serveOpenApi} from './openApi';
import {parseJsonBody} from './parseJsonBody';
import {RequestLog} from './RequestLog';

export async function createHttpApp(
  module: DynamicModule,
  config: Config,
  log: Log,
): Promise<NestFastifyApplication> {
  const adapter = new FastifyAdapter({
    loggerInstance: log,
    logController: new RequestLog(),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: MAX_BODY_MB * 1024 * 1024,
    requestTimeout: MINUTE_MS,
    // Any scanned code must reach the card look-up, which says that it is not a card.
    routerOptions: {maxParamLength: maxHeaderSize},
    // Fastify's own 503 has another shape, so requests that arrive while closing are served.
    return503OnClosing: false,
    frameworkErrors: refuseMalformedPath,
    clientErrorHandler: refuseMalformedHttp,
  });
  const app = await NestFactory.create<NestFastifyApplication>(
    module,
    adapter,
    {logger: asNestLogger(log), abortOnError: false, bodyParser: false},
  );
  app.useSecurityHeaders();
  app.useGlobalFilters(new ErrorFilter());
  app.useGlobalPipes(
    new StandardSchemaValidationPipe({
      exceptionFactory: issues =>
        new ApiError('invalid_request', describeIssues(issues)),
    }),
  );
  const fastify = adapter.getInstance();
  fastify.removeAllContentTypeParsers();
  fastify.addContentTypeParser('*', {parseAs: 'buffer'}, parseJsonBody);
  // Replies hold names and PIN hashes, which must not outlive a wipe in a phone's HTTP cache.
  fastify.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  serveOpenApi(app);
  return app;
}
