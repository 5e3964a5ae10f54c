import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../theme';
import { Gradient } from './Gradient';
import { Column } from './Layout';
import { LightStatusBar } from './LightStatusBar';

/** The header of a home tab. It extends under the status bar. */
export function GradientHeader({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Column gap="md" style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
      <Gradient />
      <LightStatusBar />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    overflow: 'hidden',
    padding: SCREEN_MARGIN,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
});
