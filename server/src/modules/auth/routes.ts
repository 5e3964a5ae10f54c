import {
  noContentSchema,
  requestCodeRequestSchema,
  verifyCodeRequestSchema,
  verifyCodeResponseSchema,
} from '@porchplate/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { sendSignInCode, signOut, verifySignInCode } from './service';

export const authRoutes: FastifyPluginAsyncZod = async app => {
  app.post(
    '/auth/code',
    { config: { access: 'public' }, schema: { body: requestCodeRequestSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await sendSignInCode(app.context, request.body, request.ip);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: { body: verifyCodeRequestSchema, response: { 200: verifyCodeResponseSchema } },
    },
    request => verifySignInCode(app.context, request.body),
  );

  app.post(
    '/auth/sign-out',
    { config: { access: 'session' }, schema: { response: { 204: noContentSchema } } },
    async (request, reply) => {
      await signOut(request.context);
      return reply.status(204).send();
    },
  );
};
