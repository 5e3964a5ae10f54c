import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { createStyles, RADIUS, SPACING } from '../../../theme';

export function PickupCode({ code, isLarge }: { code: string; isLarge?: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('tracking.pickupCode');
  return (
    // The spaces make a screen reader spell the code.
    <Column
      accessible
      aria-label={`${label} ${Array.from(code).join(' ')}`}
      align="center"
      style={[styles.box, isLarge && styles.largeBox]}
    >
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant={isLarge ? 'display' : 'title'} style={isLarge ? styles.largeCode : styles.code}>
        {code}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  box: {
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  largeBox: { paddingVertical: SPACING.sm, backgroundColor: colors.surface },
  code: { letterSpacing: 1 },
  largeCode: { letterSpacing: 8, paddingLeft: 8 },
}));
