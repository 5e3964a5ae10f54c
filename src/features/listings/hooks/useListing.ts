import type { Listing, ListingCard, ListingSummary } from '@porchplate/contract';
import { discoverApi } from '../../../api/discover';
import { useGetListingQuery } from '../../../api/listings';
import { listPageItems } from '../../../api/pages';
import type { RootState } from '../../../store';
import { useAppSelector } from '../../../store/hooks';

/** The optional fields are absent while the view comes from a Discover card. */
export type ListingView = ListingSummary & Pick<Listing, 'location' | 'windows'> & Partial<Listing>;

interface ListingQuery {
  listing: ListingView | undefined;
  /** False while listing comes from a card, which is too little to order from. */
  isLoaded: boolean;
  /** The window that the Discover card showed. */
  cardWindowId: string | undefined;
  error: unknown;
  refetch(): unknown;
}

function findCard(state: RootState, listingId: string): ListingCard | undefined {
  const searchedCards = discoverApi.util
    .selectCachedArgsForQuery(state, 'discoverListings')
    .flatMap(filters => listPageItems(discoverApi.endpoints.discoverListings.select(filters)(state).data));
  return [...state.discoverCache.cards, ...searchedCards].find(card => card.id === listingId);
}

/** A listing. Until its own request answers, and offline, it is what its Discover card holds. */
export function useListing(listingId: string): ListingQuery {
  const { currentData, error, isFetching, refetch } = useGetListingQuery(listingId);
  const card = useAppSelector(state => findCard(state, listingId));
  return {
    listing: currentData ?? (card && { ...card, windows: [card.nextWindow] }),
    isLoaded: currentData !== undefined,
    cardWindowId: card?.nextWindow.id,
    error: isFetching ? undefined : error,
    refetch,
  };
}
