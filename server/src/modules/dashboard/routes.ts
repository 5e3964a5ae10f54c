import {
  dashboardQuerySchema,
  dashboardSchema,
  delaySlotRequestSchema,
  idempotencyHeadersSchema,
  messageSlotRequestSchema,
  pickupSlotKeySchema,
  slotActionResultSchema,
} from '@porchplate/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { getDashboard } from './service';
import { changeSlotStatus, delaySlot, messageSlot } from './slotActions';

const response = { 200: slotActionResultSchema };
const schema = { body: pickupSlotKeySchema, response };

export const dashboardRoutes: FastifyPluginAsyncZod = async app => {
  app.get(
    '/dashboard',
    { schema: { querystring: dashboardQuerySchema, response: { 200: dashboardSchema } } },
    request => getDashboard(request.context, request.query),
  );

  app.post('/pickup-slots/accept', { schema }, request => changeSlotStatus(request.context, request.body, 'accepted'));

  app.post('/pickup-slots/prepare', { schema }, request =>
    changeSlotStatus(request.context, request.body, 'preparing'),
  );

  app.post('/pickup-slots/ready', { schema }, request => changeSlotStatus(request.context, request.body, 'ready'));

  app.post(
    '/pickup-slots/delay',
    { schema: { headers: idempotencyHeadersSchema, body: delaySlotRequestSchema, response } },
    request => delaySlot(request.context, request.body, request.headers['idempotency-key']),
  );

  app.post(
    '/pickup-slots/message',
    { schema: { headers: idempotencyHeadersSchema, body: messageSlotRequestSchema, response } },
    request => messageSlot(request.context, request.body, request.headers['idempotency-key']),
  );
};
