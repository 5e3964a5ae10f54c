import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

// PLACEHOLDER
export const shareRoutes: FastifyPluginAsyncZod = async () => {};
