import type { ReactElement } from 'react';
import { createStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** A "button" opens something. A "checkbox" or a "radio" reports isSelected as its checked state. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
}

/** A pill for a filter or a choice. */
export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onInverseSurface' : 'text';
  return (
    <Touchable
      onPress={onPress}
      haptic="selection"
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  target: { minHeight: MIN_TARGET_SIZE, maxWidth: '100%', justifyContent: 'center', paddingVertical: 3 },
  pill: {
    minHeight: 38,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
}));
