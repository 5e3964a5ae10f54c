import {
  createPageSchema,
  idParamsSchema,
  noContentSchema,
  notificationSchema,
  pageQuerySchema,
  unreadCountSchema,
} from '@porchplate/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { countUnreadNotifications, markNotificationsRead } from './repository';
import { getNotification, listNotifications, markNotificationRead } from './service';

export const notificationRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/notifications',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(notificationSchema) } } },
    request => listNotifications(request.context, request.query),
  );

  app.get('/notifications/unread-count', { schema: { response: { 200: unreadCountSchema } } }, ({ context }) =>
    countUnreadNotifications(context.database, context.userId),
  );

  app.get(
    '/notifications/:id',
    { schema: { params: idParamsSchema, response: { 200: notificationSchema } } },
    request => getNotification(request.context, request.params.id),
  );

  app.post('/notifications/read', { schema: { response: { 204: noContentSchema } } }, async ({ context }, reply) => {
    await markNotificationsRead(context.database, { userId: context.userId });
    return reply.status(204).send();
  });

  app.post(
    '/notifications/:id/read',
    { schema: { params: idParamsSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await markNotificationRead(request.context, request.params.id);
      return reply.status(204).send();
    },
  );
};
