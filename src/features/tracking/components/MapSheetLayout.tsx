import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { Column, Row } from '../../../components/Layout';
import { MapSheet } from '../../../components/MapSheet';
import { Screen, ScreenFooter } from '../../../components/Screen';
import { BackButton } from '../../../components/ScreenHeader';
import type { MapViewProps } from '../../../services/mapTypes';
import { MIN_TARGET_SIZE, SCREEN_MARGIN, SPACING } from '../../../theme';

const COLLAPSED_HEIGHT_RATIO = 0.47;

interface MapSheetLayoutProps {
  renderMap(insets: MapViewProps['insets']): ReactNode;
  /** Float over the top of the map, opposite the back button. */
  controls: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** A map with a sheet that covers half of it or all of it, above a pinned footer. */
export function MapSheetLayout({ renderMap, controls, footer, children }: MapSheetLayoutProps): ReactElement {
  const controlsTop = useSafeAreaInsets().top + SPACING.sm;
  const controlsBottom = controlsTop + MIN_TARGET_SIZE + SPACING.sm;
  const collapsedHeight = Math.round(useWindowDimensions().height * COLLAPSED_HEIGHT_RATIO);
  const snapPoints = useMemo(() => [collapsedHeight, '100%'], [collapsedHeight]);

  return (
    <Screen>
      <Column isFlexible style={styles.mapArea}>
        {/* The extra margin is for the pin, which stands above its coordinates. */}
        {renderMap({ top: controlsBottom + SPACING.lg, bottom: collapsedHeight })}
        <Row style={[styles.controls, { marginTop: controlsTop }]}>
          <BackButton isFloating />
          <Row isFlexible justify="flex-end" style={styles.trailingControls}>
            {controls}
          </Row>
        </Row>
        <MapSheet snapPoints={snapPoints} topInset={controlsBottom}>
          <View style={styles.banner}>
            <ConnectionBanner />
          </View>
          <BottomSheetScrollView>
            <Column gap="lg" style={styles.content}>
              {children}
            </Column>
          </BottomSheetScrollView>
        </MapSheet>
      </Column>
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  mapArea: { overflow: 'hidden' },
  controls: { marginHorizontal: SCREEN_MARGIN, pointerEvents: 'box-none' },
  trailingControls: { pointerEvents: 'box-none' },
  // Cancels the banner's own top margin, and leaves the same gap under it.
  banner: { marginTop: -SPACING.sm, paddingBottom: SPACING.sm },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
});
