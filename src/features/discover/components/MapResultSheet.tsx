import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ListingCard } from '@porchplate/contract';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { Column, Divider, Row } from '../../../components/Layout';
import { ListingRow } from '../../../components/ListingRow';
import { MapSheet } from '../../../components/MapSheet';
import { RowListSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useUserName } from '../../../hooks/useUserName';
import { MIN_TARGET_SIZE, SCREEN_MARGIN, SPACING } from '../../../theme';
import { useCardDistance } from '../hooks/useCardDistance';
import type { DiscoverResults } from '../hooks/useDiscoverResults';
import { NoResults } from './NoResults';

/** The header does not scroll, and must leave room for a row in the collapsed sheet. */
const MAX_HEADER_FONT_SCALE = 1.3;

interface MapResultSheetProps {
  results: DiscoverResults;
  cards: ListingCard[];
  collapsedHeight: number;
  /** Present while cards holds only the dishes of a selected marker. */
  onShowAll?(): void;
}

function ResultRow({ card }: { card: ListingCard }): ReactElement {
  const detail = `${useUserName()(card.chef)} · ${useCardDistance(card)}`;
  return <ListingRow listing={card} pickupWindow={card.nextWindow} detail={detail} />;
}

function ResultHeader({ results, cards, onShowAll }: MapResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const countKey = results.hasNextPage ? 'discover.map.partialResultCount' : 'discover.map.resultCount';
  return (
    <Row justify="space-between" style={styles.header}>
      <Text variant="heading" role="heading" aria-live="polite" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
        {t(onShowAll ? 'discover.map.selectedCount' : countKey, { count: cards.length })}
      </Text>
      {onShowAll && <Button variant="plain" size="small" label={t('discover.map.showAll')} onPress={onShowAll} />}
      {!onShowAll && results.hasNextPage && (
        <Button
          variant="plain"
          size="small"
          label={t('common.loadMore')}
          isLoading={results.isFetchingNextPage}
          onPress={results.fetchNextPage}
          requiresConnection
        />
      )}
    </Row>
  );
}

function EmptyResults({ results }: { results: DiscoverResults }): ReactElement {
  if (results.currentData && results.filters) {
    return <NoResults filters={results.filters} />;
  }
  if (results.error && !results.isFetching) {
    return <ErrorState error={results.error} onRetry={results.refetch} />;
  }
  return (
    <Column style={styles.skeleton}>
      <RowListSkeleton rowCount={2} />
    </Column>
  );
}

export function MapResultSheet(props: MapResultSheetProps): ReactElement {
  const { results, cards, collapsedHeight } = props;
  const snapPoints = useMemo(() => [collapsedHeight, '96%'], [collapsedHeight]);
  const hasNothingToMap = cards.length === 0 && !results.isFetching;

  return (
    <MapSheet index={hasNothingToMap ? 1 : 0} snapPoints={snapPoints}>
      {cards.length > 0 && <ResultHeader {...props} />}
      <BottomSheetFlatList
        data={cards}
        keyExtractor={(card: ListingCard) => card.id}
        renderItem={({ item }: { item: ListingCard }) => <ResultRow card={item} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyResults results={results} />}
        keyboardShouldPersistTaps="handled"
      />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE, paddingLeft: SCREEN_MARGIN, paddingRight: SPACING.xs },
  skeleton: { padding: SCREEN_MARGIN },
});
