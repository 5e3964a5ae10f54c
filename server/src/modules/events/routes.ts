import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { EVENTS_PATH } from '../../http/webSocket';
import { ApiError } from '../../infrastructure/apiError';
import { describeError } from '../../infrastructure/errorLog';
import { subscribeToMessages } from '../../infrastructure/subscribe';
import { listEndedSessionIds } from '../auth/repository';
import { SocketRegistry } from './socketRegistry';

const HEARTBEAT_INTERVAL_MS = 30_000;

export const eventRoutes: FastifyPluginAsyncZod = async app => {
  const { config, database, clock, logger } = app.context;
  const registry = new SocketRegistry();

  // The message that ends a session is missed while the LISTEN connection is down or the socket is still opening.
  function closeEndedSessions(): void {
    listEndedSessionIds(database, registry.listSessionIds(), clock.now()).then(
      sessionIds => registry.closeSessions(new Set(sessionIds)),
      error => logger.warn(describeError(error), 'socket session check failed'),
    );
  }

  const subscription = await subscribeToMessages(config.databaseUrl, logger, {
    onMessage: message => registry.dispatch(message),
    onReconnect() {
      closeEndedSessions();
      registry.broadcast({ type: 'resync', payload: null });
    },
  });
  const heartbeatTimer = setInterval(() => {
    closeEndedSessions();
    registry.pingSockets();
  }, HEARTBEAT_INTERVAL_MS);

  app.addHook('onClose', async () => {
    clearInterval(heartbeatTimer);
    await subscription.stop();
  });

  app.route({
    method: 'GET',
    url: EVENTS_PATH,
    schema: { description: 'WebSocket upgrade. Each frame is a ServerEvent.' },
    wsHandler: (socket, request) => registry.add(socket, request.context),
    handler() {
      throw new ApiError('validation_failed', `${EVENTS_PATH} requires a WebSocket upgrade`);
    },
  });
};
