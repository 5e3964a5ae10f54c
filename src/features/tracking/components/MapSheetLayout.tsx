import BottomSheet, {
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConnectionBanner } from '../../../components/ConnectionBanner';
import { Column, Row } from '../../../components/Layout';
import { Screen, ScreenFooter } from '../../../components/Screen';
import { BackButton } from '../../../components/ScreenHeader';
import type { MapViewProps } from '../../../services/mapTypes';
import { createStyles, MIN_TARGET_SIZE, RADIUS, SCREEN_MARGIN, SHADOWS, SPACING } from '../../../theme';

const COLLAPSED_HEIGHT_RATIO = 0.47;
const HANDLE_HEIGHT = 24;

interface MapSheetLayoutProps {
  renderMap(insets: MapViewProps['insets']): ReactNode;
  /** Float over the top of the map, opposite the back button. */
  controls: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

// The library's own background and handle are announced in English, and neither can be operated without a drag.
function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { animatedIndex, expand, collapse } = useBottomSheet();
  return (
    <Pressable
      role="button"
      aria-label={t('tracking.toggleDetails')}
      hitSlop={(MIN_TARGET_SIZE - HANDLE_HEIGHT) / 2}
      onPress={() => (animatedIndex.get() < 0.5 ? expand() : collapse())}
      style={styles.handle}
    >
      <View style={styles.handleBar} />
    </Pressable>
  );
}

/** A map with a sheet that covers half of it or all of it, above a pinned footer. */
export function MapSheetLayout({ renderMap, controls, footer, children }: MapSheetLayoutProps): ReactElement {
  const styles = useStyles();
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
          <Row isFlexible justify="flex-end" style={styles.passThrough}>
            {controls}
          </Row>
        </Row>
        <BottomSheet
          // An accessible sheet would be one element that hides its content from VoiceOver.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          snapPoints={snapPoints}
          topInset={controlsBottom}
          enableDynamicSizing={false}
          animateOnMount={false}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
        >
          <View style={styles.banner}>
            <ConnectionBanner />
          </View>
          <BottomSheetScrollView>
            <Column gap="lg" style={styles.content}>
              {children}
            </Column>
          </BottomSheetScrollView>
        </BottomSheet>
      </Column>
      <ScreenFooter>{footer}</ScreenFooter>
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  mapArea: { overflow: 'hidden' },
  controls: { marginHorizontal: SCREEN_MARGIN, pointerEvents: 'box-none' },
  passThrough: { pointerEvents: 'box-none' },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'none',
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handleBar: { width: 40, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.fieldBorder },
  // Cancels the banner's own top margin, and leaves the same gap under it.
  banner: { marginTop: -SPACING.sm, paddingBottom: SPACING.sm },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
}));
