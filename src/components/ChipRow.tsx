import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACING } from '../theme';

/** Wraps chips. Their touch targets already keep the lines apart. */
export function ChipRow(viewProps: Omit<ViewProps, 'style'>): ReactElement {
  return <View style={styles.row} {...viewProps} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: 2 } });
