import { createRatingRequestSchema, idParamsSchema, ratingSchema } from '@porchplate/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createRating } from './service';

export const ratingRoutes: FastifyPluginAsyncZod = async app => {
  app.post(
    '/orders/:id/rating',
    { schema: { params: idParamsSchema, body: createRatingRequestSchema, response: { 201: ratingSchema } } },
    async (request, reply) =>
      reply.status(201).send(await createRating(request.context, request.params.id, request.body)),
  );
};
