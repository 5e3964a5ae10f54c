import type { Coordinates } from '@porchplate/contract';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MapMarker {
  id: string;
  /** "pin": a pickup point. "position": this device. "person": the other party. "label": a pill with text, such as a price. */
  kind: 'pin' | 'position' | 'person' | 'label';
  coordinates: Coordinates;
  accessibilityLabel: string;
  /** The text of a "label" marker, or the name of a "person" marker. */
  text?: string;
  isSelected?: boolean;
}

export interface MapArea {
  centre: Coordinates;
  radiusMeters: number;
}

export interface MapCamera {
  /** The camera moves only when the key changes, so that a new position does not undo the user's panning. */
  key: string;
  /** The camera frames all of these. There is at least one. */
  points: Coordinates[];
  /** The least width and height of the framed area. */
  minSpanMeters: number;
}

export interface MapViewProps {
  accessibilityLabel: string;
  camera: MapCamera;
  markers?: MapMarker[];
  area?: MapArea;
  route?: Coordinates[];
  /** Heights that other content covers. The camera frames its points between them. */
  insets?: { top: number; bottom: number };
  /** False draws a still map that ignores touches. Defaults to true. */
  isInteractive?: boolean;
  onPress?(coordinates: Coordinates): void;
  onMarkerPress?(markerId: string): void;
  /** Called after the camera has moved, with the ground distance of one screen point. */
  onScaleChange?(metersPerPoint: number): void;
  style?: StyleProp<ViewStyle>;
}
