import type { MapMarker } from '../../services/mapTypes';

/** The point of a marker's drawing that sits on its coordinates, as fractions of its width and height. */
export function getMarkerAnchor(kind: MapMarker['kind']): { x: number; y: number } {
  return { x: 0.5, y: kind === 'pin' ? 1 : 0.5 };
}

/** A selected marker is drawn over the others, and this device's position under them. */
export function getMarkerZIndex({ kind, isSelected }: MapMarker): number {
  if (isSelected) {
    return 3;
  }
  return kind === 'position' ? 1 : 2;
}
