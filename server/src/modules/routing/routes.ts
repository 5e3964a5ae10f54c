import { routeQuerySchema, routeSchema } from '@porchplate/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getRoute } from './service';

export const routingRoutes: FastifyPluginAsyncZod = async app => {
  app.get('/route/eta', { schema: { querystring: routeQuerySchema, response: { 200: routeSchema } } }, request =>
    getRoute(request.context, request.query),
  );
};
