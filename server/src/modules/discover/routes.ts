import {
  createPageSchema,
  discoverAlternativesSchema,
  discoverFiltersSchema,
  discoverQuerySchema,
  listingCardSchema,
} from '@porchplate/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { discoverListings, findAlternatives } from './service';

export const discoverRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/listings',
    { schema: { querystring: discoverQuerySchema, response: { 200: createPageSchema(listingCardSchema) } } },
    request => discoverListings(request.context, request.query),
  );

  app.get(
    '/listings/alternatives',
    { schema: { querystring: discoverFiltersSchema, response: { 200: discoverAlternativesSchema } } },
    request => findAlternatives(request.context, request.query),
  );
};
