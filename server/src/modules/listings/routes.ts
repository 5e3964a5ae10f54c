import {
  createListingRequestSchema,
  createPageSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  listingSchema,
  noContentSchema,
  pageQuerySchema,
  repeatWindowRequestSchema,
  updateListingRequestSchema,
  windowParamsSchema,
} from '@porchplate/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createListing, deleteListing, getListing, listOwnListings, repeatWindow, updateListing } from './service';

export const listingRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/me/listings',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(listingSchema) } } },
    request => listOwnListings(request.context, request.query),
  );

  app.post(
    '/listings',
    {
      schema: { headers: idempotencyHeadersSchema, body: createListingRequestSchema, response: { 201: listingSchema } },
    },
    async (request, reply) =>
      reply.status(201).send(await createListing(request.context, request.body, request.headers['idempotency-key'])),
  );

  app.get('/listings/:id', { schema: { params: idParamsSchema, response: { 200: listingSchema } } }, request =>
    getListing(request.context, request.params.id),
  );

  app.patch(
    '/listings/:id',
    { schema: { params: idParamsSchema, body: updateListingRequestSchema, response: { 200: listingSchema } } },
    request => updateListing(request.context, request.params.id, request.body),
  );

  app.delete(
    '/listings/:id',
    { schema: { params: idParamsSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteListing(request.context, request.params.id);
      return reply.status(204).send();
    },
  );

  app.post(
    '/listings/:id/windows/:windowId/repeat',
    { schema: { params: windowParamsSchema, body: repeatWindowRequestSchema, response: { 201: listingSchema } } },
    async (request, reply) => {
      const { id, windowId } = request.params;
      return reply.status(201).send(await repeatWindow(request.context, id, { windowId, ...request.body }));
    },
  );
};
