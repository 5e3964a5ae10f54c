import type { DiscoverFilters } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetDiscoverAlternativesQuery } from '../../../api/discover';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAppDispatch } from '../../../store/hooks';
import { preferencesChanged } from '../../../store/preferencesSlice';
import { pickupTimeChanged, queryReset } from '../discoverSearchSlice';

/** Offers the wider distance or the later time that has dishes. */
export function NoResults({ filters }: { filters: DiscoverFilters }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const { currentData: alternatives } = useGetDiscoverAlternativesQuery(filters);
  const { widerDistanceKm, laterPickupTime } = alternatives ?? {};

  const widerDistanceAction = widerDistanceKm && {
    label: t('discover.empty.widenDistance', { distance: formatDistance(widerDistanceKm * 1000) }),
    onPress: () => dispatch(preferencesChanged({ maxDistanceKm: widerDistanceKm })),
  };
  const laterTimeAction = laterPickupTime && {
    label: t(`discover.empty.laterTime.${laterPickupTime}`),
    onPress: () => dispatch(pickupTimeChanged(laterPickupTime === 'any' ? null : laterPickupTime)),
  };
  const defaultAction = filters.q
    ? { label: t('common.clearSearch'), onPress: () => dispatch(queryReset()) }
    : { label: t('discover.empty.changeOrigin'), onPress: () => navigation.navigate('OriginSearch') };

  function getMessage(): string {
    if (widerDistanceKm) {
      return t(laterPickupTime ? 'discover.empty.withAlternatives' : 'discover.empty.withWiderDistance');
    }
    if (laterPickupTime) {
      return t('discover.empty.withLaterTime');
    }
    if (filters.q) {
      return t('discover.empty.withQuery', { query: filters.q });
    }
    const hasDietaryFilter = filters.excludeAllergens?.length || filters.dietaryTags?.length;
    return t(hasDietaryFilter ? 'discover.empty.withDietaryFilters' : 'discover.empty.withoutAlternatives');
  }

  return (
    <EmptyState
      illustration={filters.q ? 'search' : 'plate'}
      title={t('discover.empty.title')}
      message={getMessage()}
      action={widerDistanceAction || laterTimeAction || defaultAction}
    >
      {widerDistanceAction && laterTimeAction ? <Button variant="plain" size="small" {...laterTimeAction} /> : null}
    </EmptyState>
  );
}
