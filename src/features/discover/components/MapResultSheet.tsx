import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ListingCard } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { Column, Divider, Row } from '../../../components/Layout';
import { RowListSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useUserName } from '../../../hooks/useUserName';
import { createStyles, MIN_TARGET_SIZE, RADIUS, SCREEN_MARGIN, SHADOWS, SPACING } from '../../../theme';
import { ListingRow } from '../../listings/components/ListingRow';
import { useCardDistance } from '../hooks/useCardDistance';
import type { DiscoverResults } from '../hooks/useDiscoverResults';
import { NoResults } from './NoResults';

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
  const styles = useStyles();
  const countKey = results.hasNextPage ? 'discover.map.partialResultCount' : 'discover.map.resultCount';
  return (
    <Row justify="space-between" style={styles.header}>
      <Text variant="heading" role="heading" aria-live="polite">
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
  const styles = useStyles();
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
  const styles = useStyles();
  const hasNothingToMap = cards.length === 0 && !results.isFetching;

  return (
    <BottomSheet
      index={hasNothingToMap ? 1 : 0}
      snapPoints={[collapsedHeight, '96%']}
      enableDynamicSizing={false}
      // The default makes the whole sheet one element, which hides the rows from VoiceOver.
      accessible={false}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handleIndicator}
      handleStyle={styles.handle}
    >
      {cards.length > 0 && <ResultHeader {...props} />}
      <BottomSheetFlatList
        data={cards}
        keyExtractor={(card: ListingCard) => card.id}
        renderItem={({ item }: { item: ListingCard }) => <ResultRow card={item} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyResults results={results} />}
        keyboardShouldPersistTaps="handled"
      />
    </BottomSheet>
  );
}

const useStyles = createStyles(colors => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  handle: { paddingBottom: 0 },
  handleIndicator: { width: 40, backgroundColor: colors.border },
  header: { minHeight: MIN_TARGET_SIZE, paddingLeft: SCREEN_MARGIN, paddingRight: SPACING.xs },
  skeleton: { padding: SCREEN_MARGIN },
}));
