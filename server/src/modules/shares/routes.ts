import {
  activeShareSchema,
  createPageSchema,
  createShareRequestSchema,
  idParamsSchema,
  locationShareSchema,
  noContentSchema,
  pageQuerySchema,
  positionSchema,
} from '@porchplate/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { renderSharePage } from './page/render';
import { selectLanguage } from './page/texts';
import { findSharePageView } from './page/view';
import { updatePosition } from './positions';
import { createShare, listOwnShares, revokeShare } from './service';

export const shareRoutes: FastifyPluginAsyncZod = async app => {
  app.post(
    '/orders/:id/shares',
    { schema: { params: idParamsSchema, body: createShareRequestSchema, response: { 201: locationShareSchema } } },
    async (request, reply) =>
      reply.status(201).send(await createShare(request.context, request.params.id, request.body)),
  );

  app.get(
    '/shares',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(activeShareSchema) } } },
    request => listOwnShares(request.context, request.query),
  );

  app.put(
    '/shares/:id/position',
    { schema: { params: idParamsSchema, body: positionSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await updatePosition(request.context, request.params.id, request.body);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/shares/:id',
    { schema: { params: idParamsSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await revokeShare(request.context, request.params.id);
      return reply.status(204).send();
    },
  );

  app.get(
    '/live/:token',
    { config: { access: 'public' }, schema: { params: z.object({ token: z.string() }) } },
    async (request, reply) => {
      const view = await findSharePageView(app.context, request.params.token);
      return reply
        .type('text/html; charset=utf-8')
        .headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow' })
        .send(renderSharePage(view, selectLanguage(request.headers['accept-language'])));
    },
  );
};
