import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../services/ServicesContext';
import { createStyles, RADIUS, SCREEN_MARGIN, SHADOWS, SPACING } from '../theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DISPLAY_DURATION_MS = 5000;
const MAX_TOAST_FONT_SCALE = 1.5;

interface Toast {
  kind: 'success' | 'error' | 'notification';
  title?: string;
  message: string;
  onPress?(): void;
}

const ICON_BY_KIND: Record<Toast['kind'], IconName> = {
  success: 'check-circle',
  error: 'alert-circle',
  notification: 'bell-ring',
};

const ToastContext = createContext<(toast: Toast) => void>(() => {});

/** Returns a function that shows a short message at the top of the screen, replacing the previous one. */
export function useToast(): (toast: Toast) => void {
  return useContext(ToastContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { haptics } = useServices();
  const [toast, setToast] = useState<Toast>();

  useEffect(() => {
    if (!toast) {
      return;
    }
    haptics.trigger(toast.kind === 'error' ? 'error' : 'success');
    AccessibilityInfo.announceForAccessibility([toast.title, toast.message].filter(Boolean).join('. '));
    const timer = setTimeout(() => setToast(undefined), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, haptics]);

  function handlePress(): void {
    setToast(undefined);
    toast?.onPress?.();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <Animated.View
          testID="toast"
          entering={FadeInUp}
          exiting={FadeOutUp}
          style={[styles.container, { top: insets.top + SPACING.sm }]}
        >
          <Touchable onPress={handlePress} style={styles.toast}>
            <Icon name={ICON_BY_KIND[toast.kind]} size={22} color="onInverseSurface" />
            <Column isFlexible>
              {toast.title && (
                <Text variant="labelStrong" color="onInverseSurface" maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}>
                  {toast.title}
                </Text>
              )}
              <Text
                variant={toast.title ? 'detail' : 'label'}
                color="onInverseSurface"
                maxFontSizeMultiplier={MAX_TOAST_FONT_SCALE}
              >
                {toast.message}
              </Text>
            </Column>
            {toast.onPress && <Icon name="chevron-right" color="onInverseSurface" />}
          </Touchable>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles(colors => ({
  container: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    minHeight: 52,
    borderRadius: RADIUS.card,
    backgroundColor: colors.inverseSurface,
    boxShadow: SHADOWS.floating,
  },
}));
