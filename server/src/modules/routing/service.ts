import type { Route, RouteQuery } from '@porchplate/contract';
import type { RequestContext } from '../../context';
import { consumeRateLimit } from '../../infrastructure/rateLimit';

export async function getRoute(context: RequestContext, query: RouteQuery): Promise<Route> {
  // Before the rate limit, so that a refusal under load costs no database write.
  context.router.assertCapacity();
  const now = context.clock.now();
  await consumeRateLimit(context.database, 'routes', context.userId, now);
  return context.router.calculateRoute({ ...query, language: query.language ?? context.language, departureTime: now });
}
