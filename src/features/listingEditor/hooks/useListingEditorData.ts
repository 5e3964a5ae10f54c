import type { Listing, PickupPoint } from '@porchplate/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useGetListingQuery, useListOwnListingsInfiniteQuery } from '../../../api/listings';
import { useAllPages } from '../../../hooks/useAllPages';
import { usePickupPoints } from '../../pickupPoints/hooks/usePickupPoints';

export interface ListingEditorData {
  /** The listing to edit or duplicate. */
  source: Listing | undefined;
  activePoints: PickupPoint[];
  /** Newest first. */
  ownListings: Listing[];
}

interface ListingEditorQuery {
  data: ListingEditorData | undefined;
  error: unknown;
  refetch(): unknown;
}

export function useListingEditorData(sourceId: string | undefined): ListingEditorQuery {
  const sourceQuery = useGetListingQuery(sourceId ?? skipToken);
  const listingsQuery = useListOwnListingsInfiniteQuery();
  const pointsQuery = usePickupPoints();
  const ownListings = useAllPages(listingsQuery);
  const source = sourceQuery.currentData;
  const activePoints = pointsQuery.points?.filter(point => !point.revokedAt);
  const failedQueries = [sourceQuery, listingsQuery, pointsQuery].filter(query => query.error);

  return {
    data: ownListings && activePoints && (source || !sourceId) ? { source, activePoints, ownListings } : undefined,
    error: failedQueries[0]?.error,
    refetch: () => Promise.all(failedQueries.map(query => query.refetch())),
  };
}
