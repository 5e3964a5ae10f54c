import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useServices } from '../services/ServicesContext';
import { createStyles, RADIUS } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface StepperProps {
  /** What the number counts, for screen readers. */
  label: string;
  value: number;
  minValue: number;
  maxValue: number;
  onChange(value: number): void;
}

export function Stepper({ label, value, minValue, maxValue, onChange }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();

  function changeValue(difference: number): void {
    haptics.trigger('selection');
    AccessibilityInfo.announceForAccessibility(`${label}: ${value + difference}`);
    onChange(value + difference);
  }

  return (
    <Row style={styles.stepper}>
      <IconButton
        icon="minus"
        label={t('common.decrease')}
        isDisabled={value <= minValue}
        onPress={() => changeValue(-1)}
      />
      <Text variant="heading" align="center" aria-label={`${label}: ${value}`} style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="plus"
        label={t('common.increase')}
        isDisabled={value >= maxValue}
        onPress={() => changeValue(1)}
      />
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  stepper: {
    gap: 0,
    minHeight: 52,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surface,
  },
  value: { minWidth: 24, flexShrink: 0 },
}));
