import type { Route, RouteQuery } from '@porchplate/contract';
import type { RequestContext } from '../../context';
import { consumeRateLimit } from '../../infrastructure/rateLimit';

export async function getRoute(context: RequestContext, query: RouteQuery): Promise<Route> {
  const now = context.clock.now();
  await consumeRateLimit(context.database, 'routes', context.userId, now);
  return context.router.calculateRoute({ ...query, language: query.language ?? context.language, departureTime: now });
}
