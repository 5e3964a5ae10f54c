import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DishPhoto } from '../../../components/DishPhoto';
import { Column, Row } from '../../../components/Layout';
import { LightStatusBar } from '../../../components/LightStatusBar';
import { BackButton } from '../../../components/ScreenHeader';
import { Text } from '../../../components/Text';
import { useScrollToFocusedInput } from '../../../hooks/useScrollToFocusedInput';
import { createStyles, RADIUS, SCREEN_MARGIN, SPACING } from '../../../theme';
import { SafetyMenu } from '../../chefs/components/SafetyMenu';
import type { ListingView } from '../hooks/useListing';

export const PHOTO_HEIGHT_RATIO = 0.3;
const TOP_BAR_HEIGHT = 60;
const MAX_TITLE_FONT_SCALE = 1.5;

interface ListingLayoutProps {
  listing: ListingView;
  children: ReactNode;
}

/** The photo with the content sliding over it, under a top bar that turns solid once the photo has scrolled away. */
export function ListingLayout({ listing, children }: ListingLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const [isPhotoVisible, setIsPhotoVisible] = useState(true);
  const photoHeight = Math.round(useWindowDimensions().height * PHOTO_HEIGHT_RATIO) + insets.top;
  const photoScrollDistance = photoHeight - RADIUS.sheet - TOP_BAR_HEIGHT - insets.top;

  useScrollToFocusedInput(scrollViewRef);

  return (
    <View style={styles.container}>
      <View style={styles.overlay}>
        {isPhotoVisible && listing.photoUrl && (
          <>
            <LightStatusBar />
            <View style={styles.photoScrim} />
          </>
        )}
        <View style={[{ height: insets.top }, !isPhotoVisible && styles.solidStatusBar]} />
        <Row justify="space-between" style={[styles.topBar, !isPhotoVisible && styles.solidTopBar]}>
          <BackButton isFloating={isPhotoVisible} />
          {!isPhotoVisible && (
            <Text
              variant="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
              aria-hidden
              style={styles.title}
            >
              {listing.name}
            </Text>
          )}
          <SafetyMenu
            title={listing.name}
            target={{ type: 'listing', id: listing.id, user: listing.chef }}
            isFloating={isPhotoVisible}
          />
        </Row>
      </View>
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={event => setIsPhotoVisible(event.nativeEvent.contentOffset.y < photoScrollDistance)}
      >
        <DishPhoto name={listing.name} photoUrl={listing.photoUrl} size="full" height={photoHeight} />
        <Column gap="xl" style={styles.content}>
          {children}
        </Column>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  container: { flex: 1, backgroundColor: colors.surface },
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  // Keeps the status bar's icons readable over any photo.
  photoScrim: {
    position: 'absolute',
    top: -1,
    left: 0,
    right: 0,
    height: 1,
    boxShadow: `0 0 40px 28px ${colors.scrim}`,
  },
  solidStatusBar: { backgroundColor: colors.surface },
  topBar: { height: TOP_BAR_HEIGHT, paddingHorizontal: SPACING.md, pointerEvents: 'box-none' },
  solidTopBar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
    pointerEvents: 'auto',
  },
  title: { flex: 1 },
  content: {
    marginTop: -RADIUS.sheet,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
}));
