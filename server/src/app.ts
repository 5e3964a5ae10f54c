import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { LIMITS } from '@porchplate/contract';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { AppContext } from './context';
import { addAuthentication } from './http/authentication';
import { sendError } from './http/errorHandler';
import { ApiError } from './infrastructure/apiError';
import { registerRoutes } from './routes';

export async function createApp(context: AppContext): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    // Fastify's own request log holds the URL, and so positions, addresses and share tokens.
    disableRequestLogging: true,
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

  await app.register(helmet);
  await app.register(swagger, {
    openapi: { info: { title: 'Porchplate', version: '1' } },
    transform: jsonSchemaTransform,
  });
  addAuthentication(app);
  app.get('/openapi.json', { config: { access: 'public' } }, () => app.swagger());
  await registerRoutes(app);
  return app;
}
