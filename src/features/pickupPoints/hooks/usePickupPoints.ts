import type { PickupPoint } from '@porchplate/contract';
import { useListPickupPointsInfiniteQuery } from '../../../api/pickupPoints';
import { useAllPages } from '../../../hooks/useAllPages';

interface PickupPointsQuery {
  /** Oldest first, revoked ones included. */
  points: PickupPoint[] | undefined;
  error?: unknown;
  refetch(): unknown;
}

export function usePickupPoints(): PickupPointsQuery {
  const query = useListPickupPointsInfiniteQuery();
  return { points: useAllPages(query), error: query.error, refetch: query.refetch };
}
