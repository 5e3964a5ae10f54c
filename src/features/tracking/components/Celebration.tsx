import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut, useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { Gradient } from '../../../components/Gradient';
import { Illustration } from '../../../components/Illustration';
import { LightStatusBar } from '../../../components/LightStatusBar';
import { Text } from '../../../components/Text';
import { useServices } from '../../../services/ServicesContext';
import { createStyles, RADIUS, SPACING } from '../../../theme';
import type { IllustrationName } from '../../../theme/illustrations';

const DISPLAY_DURATION_MS = 1600;

interface CelebrationProps {
  illustration: IllustrationName;
  title: string;
  onEnd(): void;
}

/** Covers the screen for a moment. Reanimated skips the motion when the device asks for less. */
export function Celebration({ illustration, title, onEnd }: CelebrationProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const scale = useSharedValue(0.3);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    haptics.trigger('success');
    scale.set(withSpring(1, { duration: 600, dampingRatio: 0.5 }));
    const timer = setTimeout(() => handleEnd(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [haptics, scale]);

  return (
    <Animated.View entering={FadeIn.duration(150)} exiting={FadeOut} style={styles.overlay}>
      <Gradient />
      <LightStatusBar />
      <Animated.View style={[styles.backdrop, scaleStyle]}>
        <Illustration name={illustration} size={112} />
      </Animated.View>
      <Text variant="display" color="onGradient" align="center" role="alert">
        {title}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyles(colors => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xl,
  },
  backdrop: { padding: SPACING.xxl, borderRadius: RADIUS.pill, backgroundColor: colors.onGradient },
}));
