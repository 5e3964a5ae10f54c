import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';
import { ApiError } from '../../infrastructure/apiError';

const PROBE_OPTIONS = {
  config: { access: 'public' },
  logLevel: 'warn',
  schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
} as const;

export const healthRoutes: FastifyPluginAsyncZod = async app => {
  app.get('/health', PROBE_OPTIONS, async () => {
    await sql`select 1`
      .execute(app.context.database)
      .catch(() => Promise.reject(new ApiError('service_unavailable', 'the database does not answer')));
    return { status: 'ok' } as const;
  });

  app.get('/health/live', PROBE_OPTIONS, () => ({ status: 'ok' }) as const);
};
