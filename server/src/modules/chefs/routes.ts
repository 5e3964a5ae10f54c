import {
  chefProfileSchema,
  createPageSchema,
  followedChefSchema,
  idParamsSchema,
  noContentSchema,
  pageQuerySchema,
} from '@porchplate/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { followChef, getChefProfile, listFollows, unfollowChef } from './service';

const followSchema = { params: idParamsSchema, response: { 204: noContentSchema } };

export const chefRoutes: FastifyPluginAsyncZod = async app => {
  app.get('/chefs/:id', { schema: { params: idParamsSchema, response: { 200: chefProfileSchema } } }, request =>
    getChefProfile(request.context, request.params.id),
  );

  app.get(
    '/follows',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(followedChefSchema) } } },
    request => listFollows(request.context, request.query),
  );

  app.put('/follows/:id', { schema: followSchema }, async (request, reply) => {
    await followChef(request.context, request.params.id);
    return reply.status(204).send();
  });

  app.delete('/follows/:id', { schema: followSchema }, async (request, reply) => {
    await unfollowChef(request.context, request.params.id);
    return reply.status(204).send();
  });
};
