import { toRadians } from '@porchplate/contract';
import type { MapCamera } from '../../services/mapTypes';

export const METERS_PER_LATITUDE_DEGREE = 111_195;

const MAX_FRAME_PADDING = 56;
const MIN_FRAME_SIZE = 42;

export interface CameraBounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export function getMetersPerLongitudeDegree(latitude: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos(toRadians(latitude));
}

function getRange(values: number[], minSpan: number): { min: number; max: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const margin = Math.max(0, minSpan - (max - min)) / 2;
  return { min: min - margin, max: max + margin };
}

/** The smallest box around the camera's points that is at least minSpanMeters wide and high. */
export function getCameraBounds({ points, minSpanMeters }: MapCamera): CameraBounds {
  const latitudes = getRange(
    points.map(point => point.lat),
    minSpanMeters / METERS_PER_LATITUDE_DEGREE,
  );
  const longitudes = getRange(
    points.map(point => point.lng),
    minSpanMeters / getMetersPerLongitudeDegree((latitudes.min + latitudes.max) / 2),
  );
  return { south: latitudes.min, west: longitudes.min, north: latitudes.max, east: longitudes.max };
}

/** The margin around the bounds that keeps a marker on their edge in view. It shrinks with a small map. */
export function getFramePadding(visibleWidth: number, visibleHeight: number): number {
  const spareSize = Math.max(0, Math.min(visibleWidth, visibleHeight) - MIN_FRAME_SIZE);
  return Math.min(MAX_FRAME_PADDING, Math.round(spareSize / 3));
}
