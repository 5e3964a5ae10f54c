import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, RADIUS, SPACING } from '../theme';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

/** Sits on the top right corner of its parent, whose label must state the count. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge} aria-hidden>
      <Text variant="captionStrong" color="onPrimary" maxFontSizeMultiplier={1} numberOfLines={1}>
        {Math.min(count, MAX_SHOWN_COUNT)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    minWidth: 18,
    height: 18,
    paddingHorizontal: SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
}));
