import type { Dashboard } from '@porchplate/contract';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { createStyles, RADIUS, SCREEN_MARGIN, SPACING } from '../../../theme';
import { buildDashboardItems, type DashboardItem } from '../dashboardItems';
import { useArrivingOrderIds } from '../hooks/useArrivingOrderIds';
import { DashboardEmptyState } from './DashboardEmptyState';
import { OrderRow } from './OrderRow';
import { RequestGroupHeader } from './RequestGroupHeader';
import { SlotHeader } from './SlotHeader';

interface DashboardListProps {
  /** Undefined while the day loads or after a failure. The header stays mounted, and so keeps its scroll offset. */
  dashboard: Dashboard | undefined;
  searchText: string;
  header: ReactElement;
  /** Shown under the header while dashboard is undefined. */
  fallback: ReactElement;
  onRefresh(): unknown;
  onClearSearch(): void;
}

export function DashboardList({
  dashboard,
  searchText,
  header,
  fallback,
  onRefresh,
  onClearSearch,
}: DashboardListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height: windowHeight } = useWindowDimensions();
  const refreshControl = useRefreshControl(onRefresh);
  const arrivingOrderIds = useArrivingOrderIds(dashboard?.pickupSlots ?? []);
  const [expandedKeys, setExpandedKeys] = useState<string[]>([]);
  const items = useMemo(
    () => (dashboard ? buildDashboardItems(dashboard, { searchText, expandedKeys, arrivingOrderIds }) : []),
    [dashboard, searchText, expandedKeys, arrivingOrderIds],
  );

  function renderContent(item: DashboardItem): ReactElement {
    switch (item.type) {
      case 'requestHeader':
        return (
          <Row justify="space-between" isWrapping>
            <Text variant="heading" role="heading">
              {t('dashboard.requests.title')}
            </Text>
            <Tag tone="info" label={t('dashboard.requests.waiting', { count: item.requestCount })} />
          </Row>
        );
      case 'requestGroup':
        return <RequestGroupHeader key={item.key} orders={item.orders} />;
      case 'slotHeader':
        return <SlotHeader key={item.key} slot={item.slot} date={item.date} isCompact={searchText !== ''} />;
      case 'order':
        return <OrderRow order={item.order} />;
      default:
        return (
          <Button
            label={t(item.type === 'moreRequests' ? 'dashboard.requests.showMore' : 'dashboard.slot.showFinished', {
              count: item.orderCount,
            })}
            icon="chevron-down"
            variant="plain"
            size="small"
            onPress={() => setExpandedKeys(keys => [...keys, item.key])}
            style={styles.expander}
          />
        );
    }
  }

  return (
    <FlashList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      renderItem={({ item }) => (
        <View style={[styles.segment, item.isCardStart && styles.cardStart, item.isCardEnd && styles.cardEnd]}>
          {renderContent(item)}
        </View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        dashboard ? (
          <DashboardEmptyState
            dashboard={dashboard}
            isSearching={searchText !== ''}
            hasItems={items.length > 0}
            onClearSearch={onClearSearch}
          />
        ) : (
          fallback
        )
      }
      // A row owns its open sheet, so it must stay mounted when the sheet's keyboard shrinks the list.
      drawDistance={windowHeight}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // The default would keep a new request out of view, above the first visible row.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(colors => ({
  content: { paddingHorizontal: SCREEN_MARGIN },
  segment: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  cardStart: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  cardEnd: { marginBottom: SPACING.lg, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  expander: { marginVertical: -SPACING.md },
}));
