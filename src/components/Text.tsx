import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import { MAX_FONT_SCALE, TYPOGRAPHY, useColors, type ColorName, type TextVariant } from '../theme';

/** Large headings grow less than body text, as the systems' own do, so that a word still fits on a line. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = { display: 1.4, title: 1.65 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

/** Shrinks in a row, so that long text wraps and pushes nothing off the screen. */
export function Text({ variant = 'body', color = 'text', align, style, ...textProps }: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
