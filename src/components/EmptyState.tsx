import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { createStyles, RADIUS, SPACING } from '../theme';
import type { IllustrationName } from '../theme/illustrations';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { Column } from './Layout';
import { Text } from './Text';

const REGULAR_LAYOUT = { backdropSize: 168, gap: 'lg', paddingVertical: SPACING.xl } as const;
/** Keeps the action in view on a short screen, and with large text. */
const COMPACT_LAYOUT = { backdropSize: 72, gap: 'md', paddingVertical: SPACING.xs } as const;
const REGULAR_LAYOUT_MIN_HEIGHT = 700;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  action?: { label: string; onPress(): unknown };
  /** Further actions. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, action, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { height, fontScale } = useWindowDimensions();
  const { backdropSize, gap, paddingVertical } =
    height / fontScale < REGULAR_LAYOUT_MIN_HEIGHT ? COMPACT_LAYOUT : REGULAR_LAYOUT;
  return (
    <Column align="center" justify="center" gap={gap} style={[styles.container, { paddingVertical }]}>
      {!isLargeText && (
        <View style={[styles.backdrop, { width: backdropSize, height: backdropSize }]}>
          <Illustration name={illustration} size={backdropSize * 0.62} />
        </View>
      )}
      <Column gap="sm" style={styles.texts}>
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button label={action.label} onPress={action.onPress} style={styles.action} />}
      {children}
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  container: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  backdrop: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.illustrationBackdrop,
  },
  texts: { maxWidth: 320 },
  action: { minWidth: 168 },
}));
