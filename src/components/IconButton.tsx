import type { ReactElement } from 'react';
import { createStyles, MIN_TARGET_SIZE, RADIUS, SHADOWS, type ColorName } from '../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** "floating" is for use over a photo, a map or the gradient. */
  variant?: 'plain' | 'muted' | 'floating' | 'primary';
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  const activeColor: ColorName = variant === 'primary' ? 'onPrimary' : 'text';
  const variantStyle = styles[isDisabled && variant === 'primary' ? 'muted' : variant];
  return (
    <Touchable onPress={onPress} aria-label={label} disabled={isDisabled} style={[styles.button, variantStyle]}>
      <Icon name={icon} size={22} color={isDisabled ? 'fieldBorder' : activeColor} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  plain: {},
  muted: { backgroundColor: colors.surfaceMuted },
  floating: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  primary: { backgroundColor: colors.primary },
}));
