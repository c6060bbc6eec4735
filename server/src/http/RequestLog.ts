import {LogController, type FastifyReply, type FastifyRequest} from 'fastify';

/** One line a request, with the route's pattern and never its URL: a scanned code may be someone's Wi-Fi password. */
export class RequestLog extends LogController {
  constructor() {
    super({disableRequestLogging: true});
  }

  override requestCompleted(
    _error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        ip: request.ip,
      },
      'Request',
    );
  }
}
