import {
  createPageSchema,
  geocodeQuerySchema,
  geocodeResultSchema,
  reverseGeocodeQuerySchema,
  reverseGeocodeResultSchema,
} from '@porchplate/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { geocodeQuery, reverseGeocode } from './service';

export const geocodingRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/geo/resolve',
    { schema: { querystring: geocodeQuerySchema, response: { 200: createPageSchema(geocodeResultSchema) } } },
    request => geocodeQuery(request.context, request.query),
  );

  app.get(
    '/geo/reverse',
    { schema: { querystring: reverseGeocodeQuerySchema, response: { 200: reverseGeocodeResultSchema } } },
    request => reverseGeocode(request.context, request.query.position),
  );
};
