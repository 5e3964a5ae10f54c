import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, ScrollView, type StyleProp, type ViewStyle } from 'react-native';
import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { createStyles, SCREEN_MARGIN, SPACING } from '../theme';
import { ConnectionBanner } from './ConnectionBanner';
import { Column } from './Layout';

interface ScreenProps {
  /** A StackHeader, TabHeader or GradientHeader, under which the connection banner shows. A screen without one places its own banner. */
  header?: ReactNode;
  children: ReactNode;
}

/** The root of every screen. It keeps its content clear of the keyboard. */
export function Screen({ header, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    // Under edge-to-edge Android does not resize the window, so both platforms need the padding.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      {header && <ConnectionBanner />}
      {children}
    </KeyboardAvoidingView>
  );
}

interface ScreenBodyProps {
  children: ReactNode;
  onRefresh?(): unknown;
  contentStyle?: StyleProp<ViewStyle>;
  ref?: RefObject<ScrollView | null>;
}

export function ScreenBody({ children, onRefresh, contentStyle, ref }: ScreenBodyProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + SPACING.lg;
  const defaultRef = useRef<ScrollView>(null);
  const scrollViewRef = ref ?? defaultRef;

  useScrollToFocusedInput(scrollViewRef);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.body, { paddingBottom }, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

/** Pins the main action within reach of the thumb. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), SPACING.md);
  return (
    <Column gap="sm" style={[styles.footer, { paddingBottom }]}>
      {children}
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.lg },
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
