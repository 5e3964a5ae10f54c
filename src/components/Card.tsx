import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles, RADIUS, SHADOWS, SPACING } from '../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the whole card one control, so it must hold no other control. */
  onPress?(): void;
  accessibilityLabel?: string;
  /** False lets photos and rows reach the edges. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, accessibilityLabel, isPadded = true, style }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  if (!onPress) {
    return <View style={cardStyle}>{children}</View>;
  }
  return (
    <Touchable onPress={onPress} aria-label={accessibilityLabel} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  card: { overflow: 'hidden', borderRadius: RADIUS.card, backgroundColor: colors.surface, boxShadow: SHADOWS.card },
  padded: { gap: SPACING.md, padding: SPACING.lg },
}));
