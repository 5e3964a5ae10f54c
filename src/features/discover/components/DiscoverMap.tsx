import { formatQueryCoordinates, type Coordinates } from '@porchplate/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listPageItems } from '../../../api/pages';
import type { MapCamera, MapMarker } from '../../../services/mapTypes';
import { useServices } from '../../../services/ServicesContext';
import { SPACING } from '../../../theme';
import { clusterCards } from '../clusterCards';
import type { DiscoverResults } from '../hooks/useDiscoverResults';
import { usePriceMarkers } from '../hooks/usePriceMarkers';
import { MapResultSheet } from './MapResultSheet';

const MIN_SPAN_METERS = 1200;
/** The camera frames one of the nearest markers for each such height of the map, so that few are joined. */
const HEIGHT_PER_FRAMED_MARKER = 56;
const COLLAPSED_SHEET_RATIO = 0.36;
/** The sheet's header and one row. */
const MIN_COLLAPSED_SHEET_HEIGHT = 160;

export function DiscoverMap({ origin, results }: { origin: Coordinates; results: DiscoverResults }): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const [containerHeight, setContainerHeight] = useState(0);
  const [metersPerPoint, setMetersPerPoint] = useState(0);
  const [selectedCardId, setSelectedCardId] = useState<string>();

  const cards = listPageItems(results.currentData);
  const priceMarkers = usePriceMarkers(cards, metersPerPoint);
  // A marker's id is that of its first card, so the selection follows the card when a zoom joins two markers.
  const selectedMarker = priceMarkers.find(marker => marker.cards.some(card => card.id === selectedCardId));
  const sheetHeight = Math.max(MIN_COLLAPSED_SHEET_HEIGHT, Math.round(containerHeight * COLLAPSED_SHEET_RATIO));

  const markers: MapMarker[] = [
    { id: 'origin', kind: 'position', coordinates: origin, accessibilityLabel: t('discover.map.origin') },
    ...priceMarkers.map(marker => ({ ...marker, isSelected: marker === selectedMarker })),
  ];
  const framedLocationCount = Math.max(1, Math.floor((containerHeight - sheetHeight) / HEIGHT_PER_FRAMED_MARKER));
  const locations = clusterCards(cards).map(cluster => cluster.location);
  const points = [origin, ...locations.slice(0, framedLocationCount)];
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
            onPress={() => setSelectedCardId(undefined)}
            onMarkerPress={setSelectedCardId}
            onScaleChange={setMetersPerPoint}
            style={StyleSheet.absoluteFill}
          />
          <MapResultSheet
            results={results}
            cards={selectedMarker?.cards ?? cards}
            collapsedHeight={sheetHeight}
            onShowAll={selectedMarker && (() => setSelectedCardId(undefined))}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, marginTop: SPACING.xs, overflow: 'hidden' } });
