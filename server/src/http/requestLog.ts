import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** The pattern of the matched route, such as "/orders/:id". */
export function getRoutePattern(request: FastifyRequest): string {
  return request.routeOptions.url ?? 'unmatched';
}

/** Writes one line for each request. Fastify's own lines hold the URL, and so positions, addresses and share tokens. */
export class RequestLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true, requestIdLogLabel: 'requestId' });
  }

  override requestCompleted(_error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    request.log.info(
      {
        method: request.method,
        route: getRoutePattern(request),
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'request completed',
    );
  }
}
