import { formatQueryCoordinates, type Coordinates } from '@porchplate/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listPageItems } from '../../../api/pages';
import { useFormatters } from '../../../i18n/useFormatters';
import type { MapCamera, MapMarker } from '../../../services/mapTypes';
import { useServices } from '../../../services/ServicesContext';
import { SPACING } from '../../../theme';
import { groupCardsByLocation, type CardGroup } from '../groupCardsByLocation';
import type { DiscoverResults } from '../hooks/useDiscoverResults';
import { MapResultSheet } from './MapResultSheet';

const MIN_SPAN_METERS = 1200;
/** The camera frames one of the nearest markers for each such height of the map, so that few overlap. */
const HEIGHT_PER_FRAMED_MARKER = 56;
const COLLAPSED_SHEET_RATIO = 0.36;
/** The sheet's header and one row. */
const MIN_COLLAPSED_SHEET_HEIGHT = 160;

export function DiscoverMap({ origin, results }: { origin: Coordinates; results: DiscoverResults }): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { formatMoney, formatShortMoney } = useFormatters();
  const [containerHeight, setContainerHeight] = useState(0);
  const [selectedGroupId, setSelectedGroupId] = useState<string>();

  const cards = listPageItems(results.currentData);
  const groups = groupCardsByLocation(cards);
  const selectedGroup = groups.find(group => group.id === selectedGroupId);
  const sheetHeight = Math.max(MIN_COLLAPSED_SHEET_HEIGHT, Math.round(containerHeight * COLLAPSED_SHEET_RATIO));

  function createPriceMarker({ id, cards: groupCards, cheapestCard }: CardGroup): MapMarker {
    const price = formatMoney(cheapestCard.priceMinor, cheapestCard.currency);
    const shortPrice = formatShortMoney(cheapestCard.priceMinor, cheapestCard.currency);
    const count = groupCards.length;
    return {
      id,
      kind: 'label',
      coordinates: cheapestCard.location,
      text: count > 1 ? t('discover.map.groupMarker', { price: shortPrice }) : shortPrice,
      accessibilityLabel:
        count > 1
          ? t('discover.map.groupMarkerLabel', { count, price })
          : t('discover.map.marker', { name: cheapestCard.name, price }),
      isSelected: id === selectedGroupId,
    };
  }

  const markers: MapMarker[] = [
    { id: 'origin', kind: 'position', coordinates: origin, accessibilityLabel: t('discover.map.origin') },
    ...groups.map(createPriceMarker),
  ];
  const framedGroupCount = Math.max(1, Math.floor((containerHeight - sheetHeight) / HEIGHT_PER_FRAMED_MARKER));
  const points = [origin, ...groups.slice(0, framedGroupCount).map(group => group.cheapestCard.location)];
  const camera: MapCamera = {
    key: points.map(formatQueryCoordinates).join(';'),
    points,
    minSpanMeters: MIN_SPAN_METERS,
  };

  return (
    <View
      testID="discover-map"
      style={styles.container}
      onLayout={event => setContainerHeight(event.nativeEvent.layout.height)}
    >
      {/* The map frames its markers above the sheet, so both wait for the height. */}
      {containerHeight > 0 && (
        <>
          <MapView
            accessibilityLabel={t('discover.map.label')}
            camera={camera}
            markers={markers}
            insets={{ top: 0, bottom: sheetHeight }}
            onPress={() => setSelectedGroupId(undefined)}
            onMarkerPress={setSelectedGroupId}
            style={StyleSheet.absoluteFill}
          />
          <MapResultSheet
            results={results}
            cards={selectedGroup?.cards ?? cards}
            collapsedHeight={sheetHeight}
            onShowAll={selectedGroup && (() => setSelectedGroupId(undefined))}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, marginTop: SPACING.xs, overflow: 'hidden' } });
