import { noContentSchema } from '@porchplate/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { deleteAccount } from './service';

export const accountDeletionRoutes: FastifyPluginAsyncZod = async app => {
  app.delete(
    '/me',
    { config: { access: 'session' }, schema: { response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteAccount(request.context);
      return reply.status(204).send();
    },
  );
};
