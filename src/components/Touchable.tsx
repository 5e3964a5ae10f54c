import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useServices } from '../services/ServicesContext';
import type { HapticKind } from '../services/types';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. It dims and shrinks slightly while pressed. */
export function Touchable({ onPress, haptic, style, ...pressableProps }: TouchableProps): ReactElement {
  const { haptics } = useServices();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.25 * pressProgress.get(),
    transform: [{ scale: 1 - 0.02 * pressProgress.get() }],
  }));

  function handlePress(): void {
    if (haptic) {
      haptics.trigger(haptic);
    }
    onPress();
  }

  return (
    <AnimatedPressable
      role="button"
      onPress={handlePress}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: 80 }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: 160 }))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
