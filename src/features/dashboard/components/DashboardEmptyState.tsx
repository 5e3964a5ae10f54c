import type { Dashboard } from '@porchplate/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Checklist } from './Checklist';

interface DashboardEmptyStateProps {
  dashboard: Dashboard;
  isSearching: boolean;
  hasItems: boolean;
  onClearSearch(): void;
}

/** What stands in for a day's pickup slots when it has none, or when a search matches nothing. */
export function DashboardEmptyState({
  dashboard,
  isSearching,
  hasItems,
  onClearSearch,
}: DashboardEmptyStateProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (isSearching) {
    return hasItems ? null : (
      <EmptyState
        illustration="search"
        title={t('dashboard.search.emptyTitle')}
        message={t('dashboard.search.emptyMessage')}
        action={{ label: t('common.clearSearch'), onPress: onClearSearch }}
      />
    );
  }
  if (dashboard.pickupSlots.length > 0) {
    return null;
  }
  if (!hasItems && !dashboard.checklist.hasPublishedListing) {
    return <Checklist checklist={dashboard.checklist} />;
  }
  return (
    <EmptyState
      illustration="pan"
      title={t(dashboard.date === dashboard.today ? 'dashboard.empty.todayTitle' : 'dashboard.empty.otherDayTitle')}
      message={t('dashboard.empty.message')}
      action={{ label: t('dashboard.empty.action'), onPress: () => navigation.navigate('Tabs', { screen: 'Dishes' }) }}
    />
  );
}
