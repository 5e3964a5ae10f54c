import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../hooks/useBottomInset';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { createStyles, RADIUS, SCREEN_MARGIN, SPACING } from '../theme';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;
const ANIMATION_DURATION_MS = 220;

export interface SheetPanelProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  /** Stays visible while the children scroll. */
  footer?: ReactNode;
}

export function SheetPanel({ title, onClose, children, footer }: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACING.lg;
  const paddingBottom = Math.max(useBottomInset(), SPACING.lg);
  const scrollViewRef = useRef<ScrollView>(null);
  const handleBackPress = useEffectEvent(onClose);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onChange(event => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      if (event.translationY > DISMISS_DISTANCE) {
        onClose();
      }
      dragOffset.set(withTiming(0));
    });

  useEffect(() => Keyboard.dismiss(), []);

  useScrollToFocusedInput(scrollViewRef);

  // The newest listener runs first, so subscribing again would take the back button from a sheet above this one.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View style={StyleSheet.absoluteFill} role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose}>
      <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.scrim} aria-hidden>
        <Pressable onPress={onClose} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={[styles.container, { paddingTop }]}>
        <Animated.View
          entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
          exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
          style={styles.shrinking}
        >
          <Animated.View style={[styles.panel, { paddingBottom }, dragStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <Row justify="space-between" style={styles.header}>
                  <Text variant="title" role="heading" style={styles.title}>
                    {title}
                  </Text>
                  <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                </Row>
              </View>
            </GestureDetector>
            <ScrollView
              ref={scrollViewRef}
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.content, footer ? styles.contentAboveFooter : null]}
            >
              {children}
            </ScrollView>
            {footer && (
              <Column gap="sm" style={styles.footer}>
                {footer}
              </Column>
            )}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  shrinking: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  header: { paddingLeft: SCREEN_MARGIN, paddingRight: SPACING.xs, paddingVertical: SPACING.xs },
  title: { paddingVertical: SPACING.xs },
  content: { gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
  contentAboveFooter: { paddingBottom: SPACING.lg },
  footer: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
