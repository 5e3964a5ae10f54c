import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useGetDashboardQuery } from '../../../api/dashboard';
import { Card } from '../../../components/Card';
import { ErrorState } from '../../../components/ErrorState';
import { Column } from '../../../components/Layout';
import { Screen } from '../../../components/Screen';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../../theme';
import { DashboardHeader } from '../components/DashboardHeader';
import { DashboardList } from '../components/DashboardList';
import { DaySelector } from '../components/DaySelector';
import { RevokedPointPrompts } from '../components/RevokedPointPrompts';

function DashboardSkeleton(): ReactElement {
  return (
    <Skeleton>
      {[0, 1, 2].map(index => (
        <Card key={index}>
          <SkeletonBlock height={18} width="60%" />
          <SkeletonBlock height={12} width="40%" />
          <SkeletonBlock height={MIN_TARGET_SIZE} radius={RADIUS.control} />
        </Card>
      ))}
    </Skeleton>
  );
}

export function DashboardScreen(): ReactElement {
  // Undefined follows the server's today across midnight.
  const [selectedDate, setSelectedDate] = useState<string>();
  const [searchText, setSearchText] = useState<string | null>(null);
  // data keeps the previous day's answer, and with it the day selector, while another day loads.
  const { data, currentData: dashboard, error, isFetching, refetch } = useGetDashboardQuery({ date: selectedDate });

  const listHeader = (
    <Column gap="sm" style={styles.listHeader}>
      {data && (
        <DaySelector
          today={data.today}
          openOrderCounts={data.openOrderCounts}
          selectedDate={selectedDate ?? data.today}
          onSelect={date => setSelectedDate(date === data.today ? undefined : date)}
        />
      )}
      <RevokedPointPrompts />
    </Column>
  );

  return (
    <Screen
      header={
        <DashboardHeader
          dashboard={dashboard}
          selectedDate={selectedDate}
          searchText={searchText}
          onSearchChange={setSearchText}
        />
      }
    >
      <DashboardList
        dashboard={dashboard}
        searchText={searchText?.trim() ?? ''}
        header={listHeader}
        fallback={error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <DashboardSkeleton />}
        onRefresh={refetch}
        onClearSearch={() => setSearchText('')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingVertical: SPACING.sm },
});
