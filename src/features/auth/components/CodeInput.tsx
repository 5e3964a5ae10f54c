import { LIMITS } from '@porchplate/contract';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { createStyles, RADIUS } from '../../../theme';

const SHAKE_OFFSETS = [-10, 10, -6, 6, 0];

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChange(code: string): void;
}

/** One transparent input lies over the boxes, so that paste and autofill deliver the whole code. */
export function CodeInput({ code, isInvalid, onChange }: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (isInvalid) {
      offset.set(withSequence(...SHAKE_OFFSETS.map(value => withTiming(value, { duration: 50 }))));
    }
  }, [isInvalid, offset]);

  function changeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    // Digits that are typed or pasted after a refused code replace it.
    const startIndex = isInvalid && digits.length > code.length && digits.startsWith(code) ? code.length : 0;
    onChange(digits.slice(startIndex, startIndex + LIMITS.signInCodeLength));
  }

  return (
    <Animated.View style={shakeStyle}>
      <Row aria-hidden>
        {Array.from({ length: LIMITS.signInCodeLength }, (_, index) => (
          <View
            key={index}
            style={[styles.box, index === code.length && styles.activeBox, isInvalid && styles.invalidBox]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.5}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('auth.code.label')}
        value={code}
        onChangeText={changeText}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={styles.input}
      />
    </Animated.View>
  );
}

const useStyles = createStyles(colors => ({
  box: {
    flex: 1,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  activeBox: { borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: 'transparent' },
}));
