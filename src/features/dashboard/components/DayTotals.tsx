import type { Dashboard } from '@porchplate/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useFormatters } from '../../../i18n/useFormatters';
import { useServices } from '../../../services/ServicesContext';
import { createStyles, RADIUS, SPACING } from '../../../theme';

const MIN_HEIGHT_FOR_TILES = 640;
const MAX_SUMMARY_FONT_SCALE = 1.5;
const NO_BREAK_SPACE = '\u00a0';
const NO_VALUE = '–';

/** Three tiles, or one line where a short screen or large text needs the room for the orders. */
export function DayTotals({ dashboard }: { dashboard: Dashboard | undefined }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMoney, formatShortMoney } = useFormatters();
  const { height, fontScale } = useWindowDimensions();
  const { orderCount, portionCount, amountsToCollect } = dashboard ?? {};
  const amounts = amountsToCollect?.map(({ amountMinor, currency }) => formatMoney(amountMinor, currency));
  const noAmount = formatShortMoney(0, useServices().locale.getCurrency());
  const totals = [
    { value: orderCount, label: t('dashboard.totals.orders', { count: orderCount ?? 0 }) },
    { value: portionCount, label: t('dashboard.totals.portions', { count: portionCount ?? 0 }) },
    { value: amounts && (amounts.join(' + ') || noAmount), label: t('dashboard.totals.toCollect') },
  ].map(({ value = NO_VALUE, label }) => ({ value, label, summary: `${value} ${label}` }));

  if (height / fontScale < MIN_HEIGHT_FOR_TILES) {
    return (
      <Text variant="labelStrong" color="onGradient" maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}>
        {dashboard ? totals.map(total => total.summary.replaceAll(' ', NO_BREAK_SPACE)).join(' · ') : NO_BREAK_SPACE}
      </Text>
    );
  }
  return (
    <Row align="stretch" isWrapping>
      {totals.map(({ value, label, summary }, index) => (
        <Column key={index} accessible aria-label={summary} style={styles.tile}>
          <Text variant="title" color="onGradient">
            {value}
          </Text>
          <Text variant="caption" color="onGradient">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  tile: {
    flexGrow: 1,
    minWidth: 84,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.gradientTile,
  },
}));
