import {
  createPageSchema,
  createPickupPointRequestSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  moveListingsRequestSchema,
  pageQuerySchema,
  photoReferenceSchema,
  pickupPointSchema,
  updatePickupPointRequestSchema,
} from '@porchplate/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import {
  createPickupPoint,
  getOwnPickupPoint,
  listOwnPickupPoints,
  moveListings,
  requestVerification,
  revokePickupPoint,
  updatePickupPoint,
} from './service';

const resourceSchema = { params: idParamsSchema, response: { 200: pickupPointSchema } };

export const pickupPointRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/pickup-points',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(pickupPointSchema) } } },
    request => listOwnPickupPoints(request.context, request.query),
  );

  app.post(
    '/pickup-points',
    {
      schema: {
        headers: idempotencyHeadersSchema,
        body: createPickupPointRequestSchema,
        response: { 201: pickupPointSchema },
      },
    },
    async (request, reply) =>
      reply
        .status(201)
        .send(await createPickupPoint(request.context, request.body, request.headers['idempotency-key'])),
  );

  app.get('/pickup-points/:id', { schema: resourceSchema }, request =>
    getOwnPickupPoint(request.context, request.params.id),
  );

  app.patch('/pickup-points/:id', { schema: { ...resourceSchema, body: updatePickupPointRequestSchema } }, request =>
    updatePickupPoint(request.context, request.params.id, request.body),
  );

  app.post('/pickup-points/:id/revoke', { schema: resourceSchema }, request =>
    revokePickupPoint(request.context, request.params.id),
  );

  app.post(
    '/pickup-points/:id/move-listings',
    { schema: { ...resourceSchema, body: moveListingsRequestSchema } },
    request => moveListings(request.context, request.params.id, request.body.pickupPointId),
  );

  app.post('/pickup-points/:id/verification', { schema: { ...resourceSchema, body: photoReferenceSchema } }, request =>
    requestVerification(request.context, request.params.id, request.body.photoId),
  );
};
