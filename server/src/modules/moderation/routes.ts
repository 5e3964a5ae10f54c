import {
  badgeParamsSchema,
  badgeProposalSchema,
  coordinatesSchema,
  createPageSchema,
  idParamsSchema,
  moderationDecisionSchema,
  noContentSchema,
  pageQuerySchema,
  pickupPointSchema,
  queuedReportSchema,
  rejectVerificationRequestSchema,
  reportDetailSchema,
  resolveReportRequestSchema,
  searchUsersQuerySchema,
  userSummarySchema,
  verificationParamsSchema,
  verificationRequestSchema,
} from '@porchplate/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { listBadgeProposals, searchUsers, setBadge } from './badges';
import { listDecisions } from './decisions';
import { getReportDetail, listOpenReports, resolveReport } from './reports';
import { approveVerification, listVerificationRequests, rejectVerification } from './verifications';

const verificationSchema = { params: verificationParamsSchema, response: { 200: pickupPointSchema } };
const badgeSchema = { params: badgeParamsSchema, response: { 200: userSummarySchema } };

export const moderationRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/moderation/verifications',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(verificationRequestSchema) } } },
    request => listVerificationRequests(request.context, request.query),
  );

  app.post(
    '/moderation/verifications/:pickupPointId/approve',
    { schema: { ...verificationSchema, body: coordinatesSchema } },
    request => approveVerification(request.context, request.params.pickupPointId, request.body),
  );

  app.post(
    '/moderation/verifications/:pickupPointId/reject',
    { schema: { ...verificationSchema, body: rejectVerificationRequestSchema } },
    request => rejectVerification(request.context, request.params.pickupPointId, request.body.reason),
  );

  app.get(
    '/moderation/badge-proposals',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(badgeProposalSchema) } } },
    request => listBadgeProposals(request.context, request.query),
  );

  app.get(
    '/moderation/users',
    { schema: { querystring: searchUsersQuerySchema, response: { 200: createPageSchema(userSummarySchema) } } },
    request => searchUsers(request.context, request.query),
  );

  app.put('/moderation/users/:id/badges/:badge', { schema: badgeSchema }, request =>
    setBadge(request.context, request.params.id, { badge: request.params.badge, isGranted: true }),
  );

  app.delete('/moderation/users/:id/badges/:badge', { schema: badgeSchema }, request =>
    setBadge(request.context, request.params.id, { badge: request.params.badge, isGranted: false }),
  );

  app.get(
    '/moderation/reports',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(queuedReportSchema) } } },
    request => listOpenReports(request.context, request.query),
  );

  app.get(
    '/moderation/reports/:id',
    { schema: { params: idParamsSchema, response: { 200: reportDetailSchema } } },
    request => getReportDetail(request.context, request.params.id),
  );

  app.post(
    '/moderation/reports/:id/resolve',
    { schema: { params: idParamsSchema, body: resolveReportRequestSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await resolveReport(request.context, request.params.id, request.body);
      return reply.status(204).send();
    },
  );

  app.get(
    '/moderation/decisions',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(moderationDecisionSchema) } } },
    request => listDecisions(request.context, request.query),
  );
};
