import {
  createMessageRequestSchema,
  createPageSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  messageSchema,
  noContentSchema,
  pageQuerySchema,
} from '@porchplate/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createMessage, listMessages, markMessagesRead } from './service';

export const messageRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/orders/:id/messages',
    {
      schema: {
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(messageSchema) },
      },
    },
    request => listMessages(request.context, request.params.id, request.query),
  );

  app.post(
    '/orders/:id/messages',
    {
      schema: {
        params: idParamsSchema,
        headers: idempotencyHeadersSchema,
        body: createMessageRequestSchema,
        response: { 201: messageSchema },
      },
    },
    async (request, reply) => {
      const draft = { body: request.body.body, idempotencyKey: request.headers['idempotency-key'] };
      return reply.status(201).send(await createMessage(request.context, request.params.id, draft));
    },
  );

  app.post(
    '/orders/:id/messages/read',
    { schema: { params: idParamsSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await markMessagesRead(request.context, request.params.id);
      return reply.status(204).send();
    },
  );
};
