import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { MapMarker } from '../../services/mapTypes';
import { createStyles, RADIUS, TYPOGRAPHY, useColors } from '../../theme';
import { Text } from '../Text';

export const PIN_HEIGHT = 44;

const PIN_WIDTH = 34;
const PIN_OUTLINE = 'M17 42.5C10.5 34 1.5 25.5 1.5 17a15.5 15.5 0 0 1 31 0c0 8.5-9 17-15.5 25.5Z';

const MAX_LABEL_FONT_SCALE = 1.4;
const LABEL_PADDING = { horizontal: 10, vertical: 6 };
/** The mean advance of a price's characters in the label's font. */
const LABEL_CHARACTER_WIDTH = 8.5;

/** The size of a "label" marker in points, with its border. */
export function estimateLabelSize(textLength: number, fontScale: number): { width: number; height: number } {
  const scale = Math.min(fontScale, MAX_LABEL_FONT_SCALE);
  return {
    width: textLength * LABEL_CHARACTER_WIDTH * scale + 2 * LABEL_PADDING.horizontal + 2,
    height: TYPOGRAPHY.labelStrong.lineHeight * scale + 2 * LABEL_PADDING.vertical + 2,
  };
}

function PinMarker(): ReactElement {
  const colors = useColors();
  return (
    <Svg width={PIN_WIDTH} height={PIN_HEIGHT}>
      <Path d={PIN_OUTLINE} fill={colors.brand} stroke={colors.surface} strokeWidth={2} strokeLinejoin="round" />
      <Circle cx={17} cy={17} r={5.5} fill={colors.surface} />
    </Svg>
  );
}

function PositionMarker(): ReactElement {
  const colors = useColors();
  return (
    <Svg width={40} height={40}>
      <Circle cx={20} cy={20} r={20} fill={colors.info} fillOpacity={0.2} />
      <Circle cx={20} cy={20} r={8.5} fill={colors.info} stroke={colors.surface} strokeWidth={3} />
    </Svg>
  );
}

function PersonMarker({ name }: { name: string }): ReactElement {
  const styles = useStyles();
  const [initial = ''] = Array.from(name.trim());
  return (
    <View style={styles.person}>
      <Text variant="bodyStrong" color="onPrimary" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

function LabelMarker({ text, isSelected }: Pick<MapMarker, 'text' | 'isSelected'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.label, isSelected && styles.selectedLabel]}>
      <Text
        variant="labelStrong"
        color={isSelected ? 'onPrimary' : 'text'}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      >
        {text}
      </Text>
    </View>
  );
}

/** Markers have borders and no shadows: Google's map draws a marker into a bitmap of its own size, which clips a shadow. */
export function MarkerView({ marker }: { marker: MapMarker }): ReactElement {
  switch (marker.kind) {
    case 'pin':
      return <PinMarker />;
    case 'position':
      return <PositionMarker />;
    case 'person':
      return <PersonMarker name={marker.text ?? ''} />;
    case 'label':
      return <LabelMarker text={marker.text} isSelected={marker.isSelected} />;
  }
}

const useStyles = createStyles(colors => ({
  person: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderRadius: RADIUS.pill,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
  label: {
    paddingHorizontal: LABEL_PADDING.horizontal,
    paddingVertical: LABEL_PADDING.vertical,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  selectedLabel: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
