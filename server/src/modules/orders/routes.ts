import {
  closeOrderRequestSchema,
  createOrderRequestSchema,
  createPageSchema,
  idempotencyHeadersSchema,
  idParamsSchema,
  listOrdersQuerySchema,
  orderSchema,
  photoReferenceSchema,
  setReadyTimeRequestSchema,
} from '@porchplate/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createOrder } from './creation';
import {
  acceptOrder,
  cancelOrder,
  changeOrderStatus,
  checkInOrder,
  getOrder,
  handOverOrder,
  listOrders,
  setReadyTime,
} from './service';

const schema = { params: idParamsSchema, response: { 200: orderSchema } };
const closeSchema = { ...schema, body: closeOrderRequestSchema.nullish() };

export const orderRoutes: FastifyPluginAsyncZod = async app => {
  app.post(
    '/orders',
    { schema: { headers: idempotencyHeadersSchema, body: createOrderRequestSchema, response: { 201: orderSchema } } },
    async (request, reply) =>
      reply.status(201).send(await createOrder(request.context, request.body, request.headers['idempotency-key'])),
  );

  app.get(
    '/orders',
    { schema: { querystring: listOrdersQuerySchema, response: { 200: createPageSchema(orderSchema) } } },
    request => listOrders(request.context, request.query),
  );

  app.get('/orders/:id', { schema }, ({ context, params }) => getOrder(context, params.id));

  app.post('/orders/:id/accept', { schema }, ({ context, params }) => acceptOrder(context, params.id));

  app.post('/orders/:id/decline', { schema: closeSchema }, ({ context, params, body }) =>
    changeOrderStatus(context, params.id, { status: 'declined', actor: 'chef', reason: body?.reason || null }),
  );

  app.post('/orders/:id/cancel', { schema: closeSchema }, ({ context, params, body }) =>
    cancelOrder(context, params.id, body?.reason || null),
  );

  app.post('/orders/:id/prepare', { schema }, ({ context, params }) =>
    changeOrderStatus(context, params.id, { status: 'preparing', actor: 'chef' }),
  );

  app.post('/orders/:id/ready', { schema }, ({ context, params }) =>
    changeOrderStatus(context, params.id, { status: 'ready', actor: 'chef' }),
  );

  app.put(
    '/orders/:id/ready-time',
    { schema: { ...schema, body: setReadyTimeRequestSchema } },
    ({ context, params, body }) => setReadyTime(context, params.id, new Date(body.readyAt)),
  );

  app.post('/orders/:id/check-in', { schema }, ({ context, params }) => checkInOrder(context, params.id));

  app.post('/orders/:id/handoff', { schema: { ...schema, body: photoReferenceSchema } }, ({ context, params, body }) =>
    handOverOrder(context, params.id, body.photoId),
  );

  app.post('/orders/:id/confirm', { schema }, ({ context, params }) =>
    changeOrderStatus(context, params.id, { status: 'completed', actor: 'customer' }),
  );
};
