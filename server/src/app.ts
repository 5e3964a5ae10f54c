import { randomUUID } from 'node:crypto';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { LIMITS } from '@porchplate/contract';
import Fastify, { type FastifyBaseLogger, type FastifyInstance, type FastifyRequest } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { AppContext } from './context';
import { addAuthentication } from './http/authentication';
import { sendError } from './http/errorHandler';
import { RequestLogController } from './http/requestLog';
import { HANDLER_TIMEOUT_MS, UPLOAD_TIMEOUT_MS } from './http/timeouts';
import { addWebSocketSupport } from './http/webSocket';
import { ApiError } from './infrastructure/apiError';
import { registerRoutes } from './routes';

// HTTP clients label an empty body as JSON or as a form, and Fastify refuses both.
function dropEmptyBodyType({ headers }: FastifyRequest): void {
  if (headers['transfer-encoding'] === undefined && (headers['content-length'] ?? '0') === '0') {
    delete headers['content-type'];
  }
}

export async function createApp(context: AppContext): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    logController: new RequestLogController(),
    genReqId: () => randomUUID(),
    requestTimeout: UPLOAD_TIMEOUT_MS,
    handlerTimeout: HANDLER_TIMEOUT_MS,
    // During shutdown, a request on a connection that is already open is served.
    return503OnClosing: false,
    bodyLimit: LIMITS.maxJsonBodyBytes,
    trustProxy: context.config.trustedProxies,
    frameworkErrors: sendError,
  });
  app.decorate('context', context);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(request => {
    throw new ApiError('not_found', `no route matches this ${request.method} request`);
  });

  app.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    dropEmptyBodyType(request);
    done();
  });

  await app.register(helmet);
  await addWebSocketSupport(app);
  await app.register(swagger, {
    openapi: { info: { title: 'Porchplate', version: '1' } },
    transform: jsonSchemaTransform,
  });
  addAuthentication(app);
  app.get('/openapi.json', { config: { access: 'public' } }, () => app.swagger());
  await registerRoutes(app);
  return app;
}
