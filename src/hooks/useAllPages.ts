import { useEffect, useMemo } from 'react';
import { listPageItems } from '../api/pages';
import type { PagedQuery } from '../components/PagedList';

/** Fetches the remaining pages of a short list, for a choice that must offer every item. */
export function useAllPages<Item extends { id: string }>(query: PagedQuery<Item>): Item[] | undefined {
  const { currentData, error, hasNextPage, isFetching, fetchNextPage } = query;

  useEffect(() => {
    if (hasNextPage && !isFetching && !error) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, error, fetchNextPage]);

  return useMemo(() => currentData && listPageItems(currentData), [currentData]);
}
