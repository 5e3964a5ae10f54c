import { emailSchema, idSchema } from '@porchplate/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { runDueJobs } from '../../server/src/jobs/runDueJobs';
import { upsertAccount } from '../../server/src/modules/auth/repository';
import { createSession } from '../../server/src/modules/auth/service';
import { buildBasemap } from '../region/basemap';
import { findRegionCentre } from '../region/sampleAddresses';
import type { DevContext } from './devContext';

const config = { access: 'public' } as const;
const emailBodySchema = z.object({ email: emailSchema });

export const devRoutes: FastifyPluginAsyncZod<{ context: DevContext; pbfPath: string }> = async (
  app,
  { context, pbfPath },
) => {
  const { clock, database, mailer, pushSender } = context;
  const regionCentre = await findRegionCentre(database);
  // Not awaited: a real city takes seconds, and only the preview's map needs it.
  const basemapJson = buildBasemap(pbfPath).then(basemap => JSON.stringify(basemap));

  app.get('/dev/mail', { config, schema: { querystring: z.object({ to: emailSchema.optional() }) } }, ({ query }) => ({
    items: query.to ? mailer.listMails(query.to) : mailer.mails,
  }));

  app.get(
    '/dev/pushes',
    { config, schema: { querystring: z.object({ userId: idSchema.optional() }) } },
    async ({ query }) => {
      if (!query.userId) {
        return { items: pushSender.pushes };
      }
      // The worker may not yet have sent the push of an action that just ended.
      await runDueJobs(context);
      return { items: pushSender.listPushes(query.userId) };
    },
  );

  app.get('/dev/clock', { config }, () => ({ now: clock.now(), offsetSec: clock.offsetSec }));

  app.post(
    '/dev/clock',
    { config, schema: { body: z.object({ advanceSec: z.number().min(0).max(1e9) }) } },
    async ({ body }) => {
      clock.advance(body.advanceSec);
      await runDueJobs(context);
      return { now: clock.now(), offsetSec: clock.offsetSec };
    },
  );

  app.post('/dev/moderators', { config, schema: { body: emailBodySchema } }, async ({ body }, reply) => {
    const { id } = await upsertAccount(database, { email: body.email, createdAt: clock.now() });
    await database.updateTable('accounts').set({ isModerator: true }).where('id', '=', id).execute();
    return reply.status(204).send();
  });

  app.post('/dev/sessions', { config, schema: { body: emailBodySchema } }, async ({ body }) => {
    const { id } = await upsertAccount(database, { email: body.email, createdAt: clock.now() });
    return { id, token: await createSession(context, id) };
  });

  app.get('/dev/region', { config }, () => ({ centre: regionCentre }));

  app.get('/dev/basemap', { config }, async (_request, reply) =>
    reply.type('application/json').send(await basemapJson),
  );
};
