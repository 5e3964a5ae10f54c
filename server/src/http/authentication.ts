import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { AppContext, Caller, RequestContext } from '../context';
import { ApiError } from '../infrastructure/apiError';
import { findCaller } from '../modules/auth/service';

declare module 'fastify' {
  interface FastifyInstance {
    context: AppContext;
  }
  interface FastifyRequest {
    /** Not set on a public route. */
    context: RequestContext;
  }
  interface FastifyContextConfig {
    /** A route requires a session with a profile unless it lowers the requirement here. */
    access?: 'public' | 'session';
  }
}

export async function findRequestCaller(request: FastifyRequest): Promise<Caller | undefined> {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  return token ? findCaller(request.server.context, token) : undefined;
}

export function addAuthentication(app: FastifyInstance): void {
  app.decorateRequest('context');
  app.addHook('onRequest', async request => {
    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    const caller = await findRequestCaller(request);
    if (!caller) {
      throw new ApiError('unauthenticated', 'Authorization must hold the bearer token of an unexpired session');
    }
    if (!caller.hasProfile && access !== 'session') {
      throw new ApiError('profile_required', 'create the profile with PUT /me first');
    }
    request.context = { ...app.context, ...caller };
  });
}
