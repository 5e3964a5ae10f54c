import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { useColors, type ColorName } from '../theme';

export type IconName = MaterialDesignIconsIconName;

/** An icon up to this size stands in a line of text, and grows with it. */
const INLINE_ICON_SIZE = 20;
const MAX_INLINE_ICON_SCALE = 1.5;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = INLINE_ICON_SIZE, color = 'text' }: IconProps): ReactElement {
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={useColors()[color]}
      allowFontScaling={size <= INLINE_ICON_SIZE}
      maxFontSizeMultiplier={MAX_INLINE_ICON_SCALE}
      aria-hidden
    />
  );
}
