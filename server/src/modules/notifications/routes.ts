import {
  createPageSchema,
  idParamsSchema,
  noContentSchema,
  notificationSchema,
  pageQuerySchema,
  unreadCountSchema,
} from '@porchplate/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import {
  getNotification,
  getUnreadCount,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
} from './service';

export const notificationRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/notifications',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(notificationSchema) } } },
    request => listNotifications(request.context, request.query),
  );

  app.get('/notifications/unread-count', { schema: { response: { 200: unreadCountSchema } } }, request =>
    getUnreadCount(request.context),
  );

  app.get(
    '/notifications/:id',
    { schema: { params: idParamsSchema, response: { 200: notificationSchema } } },
    request => getNotification(request.context, request.params.id),
  );

  app.post('/notifications/read', { schema: { response: { 204: noContentSchema } } }, async (request, reply) => {
    await markAllNotificationsRead(request.context);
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
