import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { useIsOnline } from '../hooks/useIsOnline';
import { MIN_TARGET_SIZE, RADIUS, SPACING, useColors, type ColorName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const COLORS_BY_VARIANT = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'text', background: 'surface', border: 'border' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  plain: { foreground: 'primary' },
  plainDanger: { foreground: 'danger' },
} satisfies Record<string, ButtonColors>;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows progress and ignores taps. */
  onPress(): unknown;
  variant?: keyof typeof COLORS_BY_VARIANT;
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button while the device is offline. Every button that writes to the server sets it. */
  requiresConnection?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading,
  isDisabled,
  requiresConnection,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isBlockedOffline = !useIsOnline() && requiresConnection;
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the state above has rendered.
  const isPendingRef = useRef(false);

  function handlePress(): void {
    const result = isPendingRef.current ? undefined : onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      setIsPending(true);
      result.finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
    }
  }

  const isBusy = isLoading || isPending;
  const isInactive = isDisabled || isBlockedOffline;
  const variantColors: ButtonColors = COLORS_BY_VARIANT[variant];
  const { foreground, background, border }: ButtonColors = isInactive
    ? { foreground: 'textMuted', background: variantColors.background && 'surfaceMuted' }
    : variantColors;

  return (
    <Touchable
      onPress={handlePress}
      haptic={variant === 'primary' ? 'impact' : undefined}
      disabled={Boolean(isInactive || isBusy)}
      aria-busy={isBusy}
      aria-label={accessibilityLabel ?? label}
      accessibilityHint={isBlockedOffline ? t('common.connection.required') : undefined}
      style={[
        styles.button,
        styles[size],
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && !isLargeText && icon && <Icon name={icon} color={foreground} />}
      <Text variant={size === 'large' ? 'bodyStrong' : 'labelStrong'} color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  large: { minHeight: 52, paddingHorizontal: SPACING.lg, borderRadius: RADIUS.button },
  small: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md, borderRadius: RADIUS.control },
});
