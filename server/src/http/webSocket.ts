import websocket from '@fastify/websocket';
import { LIMITS } from '@porchplate/contract';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../infrastructure/apiError';

export const EVENTS_PATH = '/events';

// closeTimeout bounds the wait for a client's closing frame, so that a silent client does not delay a shutdown.
const SOCKET_OPTIONS = { maxPayload: LIMITS.maxSocketFrameBytes, closeTimeout: 2_000 };

export async function addWebSocketSupport(app: FastifyInstance): Promise<void> {
  await app.register(websocket, {
    options: SOCKET_OPTIONS,
    // ws has already started to close the socket, with the code that names the protocol error.
    errorHandler: (error, _socket, request) => request.log.info({ reason: error.message }, 'socket failed'),
  });
  // The plugin would upgrade a request to any route, and then log its URL.
  app.addHook('onRequest', (request, _reply, done) => {
    const isMisdirected = request.ws && request.routeOptions.url !== EVENTS_PATH;
    done(isMisdirected ? new ApiError('validation_failed', `only ${EVENTS_PATH} accepts an upgrade`) : undefined);
  });
}
