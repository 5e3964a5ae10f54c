import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { createStyles, SPACING, type SpacingName } from '../theme';

interface LayoutProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap, align, justify, isFlexible, style, ...viewProps }: LayoutProps): ReactElement {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...viewProps} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping,
  style,
  ...layoutProps
}: LayoutProps & { isWrapping?: boolean }): ReactElement {
  return <Column gap={gap} align={align} style={[styles.row, isWrapping && styles.wrapping, style]} {...layoutProps} />;
}

export function Divider(): ReactElement {
  return <View style={useDividerStyles().divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  flexible: { flex: 1, minWidth: 0 },
});

const useDividerStyles = createStyles(colors => ({ divider: { height: 1, backgroundColor: colors.border } }));
