import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles, MIN_TARGET_SIZE, SHADOWS, SPACING } from '../../../theme';

const BUBBLE_RADIUS = 20;

interface MessageBubbleProps {
  body: string;
  variant: 'sent' | 'received' | 'pending';
  /** Names the sender too, which the bubble shows only by its side and colour. */
  accessibilityLabel: string;
  onPress?(): void;
}

export function MessageBubble({ body, variant, accessibilityLabel, onPress }: MessageBubbleProps): ReactElement {
  const styles = useStyles();
  const style = [styles.bubble, variant !== 'received' && styles.own, styles[variant]];
  const text = <Text color={variant === 'sent' ? 'onPrimary' : 'text'}>{body}</Text>;

  return onPress ? (
    <Touchable onPress={onPress} onLongPress={onPress} aria-label={accessibilityLabel} style={style}>
      {text}
    </Touchable>
  ) : (
    <View accessible aria-label={accessibilityLabel} style={style}>
      {text}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bubble: {
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: BUBBLE_RADIUS,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: SPACING.xs },
  sent: { backgroundColor: colors.primary },
  pending: { backgroundColor: colors.illustrationBackdrop },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: SPACING.xs,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));
