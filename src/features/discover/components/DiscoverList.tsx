import type { ListingCard } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { PagedList } from '../../../components/PagedList';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { RootState } from '../../../store';
import { useAppSelector } from '../../../store/hooks';
import type { DiscoverResults } from '../hooks/useDiscoverResults';
import { DiscoverCard, DiscoverSkeleton } from './DiscoverCard';
import { NoResults } from './NoResults';

/** A new key scrolls the list to its top. It changes with the user's choices, not with the device's position. */
function selectSearchKey({ discoverSearch, preferences }: RootState): string {
  const { pickupTime, query } = discoverSearch;
  const { typedOrigin, maxDistanceKm, dietaryTags, excludedAllergens } = preferences;
  return JSON.stringify([typedOrigin, pickupTime, query, maxDistanceKm, dietaryTags, excludedAllergens]);
}

function renderCard({ item }: { item: ListingCard }): ReactElement {
  return <DiscoverCard card={item} />;
}

export function DiscoverList({
  results,
  bottomSpace,
}: {
  results: DiscoverResults;
  bottomSpace: number;
}): ReactElement {
  const { t } = useTranslation();
  const searchKey = useAppSelector(selectSearchKey);
  // Offline, the connection banner already says that the cards are old.
  const hasFailedRefresh = useIsOnline() && Boolean(results.currentData && results.error) && !results.isFetching;

  const failureNotice = (
    <Notice
      tone="warning"
      icon="history"
      title={t('discover.cachedCards.title')}
      message={t('discover.cachedCards.message')}
      action={{ label: t('common.retry'), onPress: results.refetch }}
    />
  );

  return (
    <PagedList
      key={searchKey}
      query={results}
      renderItem={renderCard}
      getKey={card => card.id}
      header={hasFailedRefresh ? failureNotice : undefined}
      skeleton={<DiscoverSkeleton />}
      empty={results.filters ? <NoResults filters={results.filters} /> : <DiscoverSkeleton />}
      bottomSpace={bottomSpace}
    />
  );
}
