import {
  createPageSchema,
  idParamsSchema,
  noContentSchema,
  pageQuerySchema,
  userSummarySchema,
} from '@porchplate/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { blockUser, listBlockedUsers, unblockUser } from './service';

const blockSchema = { params: idParamsSchema, response: { 204: noContentSchema } };

export const blockRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/blocks',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(userSummarySchema) } } },
    request => listBlockedUsers(request.context, request.query),
  );

  app.put('/blocks/:id', { schema: blockSchema }, async (request, reply) => {
    await blockUser(request.context, request.params.id);
    return reply.status(204).send();
  });

  app.delete('/blocks/:id', { schema: blockSchema }, async (request, reply) => {
    await unblockUser(request.context, request.params.id);
    return reply.status(204).send();
  });
};
