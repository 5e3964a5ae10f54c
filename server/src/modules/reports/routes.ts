import { createReportRequestSchema, reportSchema } from '@porchplate/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createReport } from './service';

export const reportRoutes: FastifyPluginAsyncZod = async app => {
  app.post(
    '/reports',
    { schema: { body: createReportRequestSchema, response: { 201: reportSchema } } },
    async (request, reply) => reply.status(201).send(await createReport(request.context, request.body)),
  );
};
