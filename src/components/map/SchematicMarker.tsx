import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import type { MapMarker } from '../../services/mapTypes';
import { SPACING } from '../../theme';
import { getMarkerAnchor, getMarkerZIndex } from './markerAnchor';
import { MarkerView } from './MarkerView';
import type { ScreenPoint } from './viewport';

interface SchematicMarkerProps {
  marker: MapMarker;
  point: ScreenPoint;
  onPress?(markerId: string): void;
}

export function SchematicMarker({ marker, point, onPress }: SchematicMarkerProps): ReactElement {
  const anchor = getMarkerAnchor(marker.kind);
  const style: ViewStyle = {
    position: 'absolute',
    top: 0,
    left: 0,
    zIndex: getMarkerZIndex(marker),
    // A translation, unlike left and top, does not squeeze a marker against the map's edge.
    transform: [
      { translateX: point.x },
      { translateY: point.y },
      { translateX: `${-100 * anchor.x}%` },
      { translateY: `${-100 * anchor.y}%` },
    ],
  };

  if (!onPress) {
    return (
      <View accessible role="img" aria-label={marker.accessibilityLabel} style={[style, styles.inert]}>
        <MarkerView marker={marker} />
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={marker.accessibilityLabel}
      aria-selected={marker.isSelected}
      hitSlop={SPACING.sm}
      onPress={() => onPress(marker.id)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      <MarkerView marker={marker} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
  pressed: { opacity: 0.75 },
});
