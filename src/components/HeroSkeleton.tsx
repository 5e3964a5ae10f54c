import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, RADIUS, SCREEN_MARGIN, SPACING } from '../theme';
import { BackButton } from './ScreenHeader';
import { Skeleton } from './Skeleton';

interface HeroSkeletonProps {
  /** The part of the screen's height that the photo or the map takes. */
  heroHeightRatio: number;
  children: ReactNode;
}

/** The loading state of a screen whose content lies in a panel over a photo or a map. */
export function HeroSkeleton({ heroHeightRatio, children }: HeroSkeletonProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const heroHeight = useWindowDimensions().height * heroHeightRatio;
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.hero, { height: heroHeight - RADIUS.sheet }]}>
        <BackButton isFloating />
      </View>
      <View style={styles.panel}>
        <Skeleton>{children}</Skeleton>
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.border },
  hero: { alignItems: 'flex-start', paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
  panel: {
    flex: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
}));
