import type { Coordinates } from '@porchplate/contract';
import type { MapCamera, MapViewProps } from '../../services/mapTypes';
import {
  getCameraBounds,
  getFramePadding,
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
} from './cameraBounds';

const MIN_METERS_PER_POINT = 0.125;
const MAX_METERS_PER_POINT = 1_000;
const MAX_SCALE_LENGTH = 80;
const MIN_VISIBLE_HEIGHT = 48;

export interface ScreenPoint {
  x: number;
  y: number;
}

/** The uncovered part of the map view, in points. It spans the view's whole width. */
export interface VisibleArea {
  top: number;
  width: number;
  height: number;
}

/** An equirectangular projection with north up, which is accurate enough at the size of a city. */
export interface Viewport {
  origin: Coordinates;
  /** Where the origin is drawn. */
  originPoint: ScreenPoint;
  metersPerPoint: number;
}

export function getVisibleArea(size: { width: number; height: number }, insets: MapViewProps['insets']): VisibleArea {
  const { top = 0, bottom = 0 } = insets ?? {};
  return { top, width: size.width, height: Math.max(size.height - top - bottom, MIN_VISIBLE_HEIGHT) };
}

export function getAreaCentre({ top, width, height }: VisibleArea): ScreenPoint {
  return { x: width / 2, y: top + height / 2 };
}

/** sideMargin stays free on the left and on the right, in addition to the frame's padding. */
export function fitViewport(camera: MapCamera, area: VisibleArea, sideMargin = 0): Viewport {
  const { south, west, north, east } = getCameraBounds(camera);
  const origin = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const totalPadding = 2 * getFramePadding(area.width, area.height);
  const metersPerPoint = Math.max(
    ((east - west) * getMetersPerLongitudeDegree(origin.lat)) / (area.width - totalPadding - 2 * sideMargin),
    ((north - south) * METERS_PER_LATITUDE_DEGREE) / (area.height - totalPadding),
    MIN_METERS_PER_POINT,
  );
  return { origin, originPoint: getAreaCentre(area), metersPerPoint };
}

export function projectCoordinates(viewport: Viewport, { lat, lng }: Coordinates): ScreenPoint {
  const { origin, originPoint, metersPerPoint } = viewport;
  return {
    x: originPoint.x + ((lng - origin.lng) * getMetersPerLongitudeDegree(origin.lat)) / metersPerPoint,
    y: originPoint.y - ((lat - origin.lat) * METERS_PER_LATITUDE_DEGREE) / metersPerPoint,
  };
}

export function unprojectPoint(viewport: Viewport, { x, y }: ScreenPoint): Coordinates {
  const { origin, originPoint, metersPerPoint } = viewport;
  return {
    lat: origin.lat - ((y - originPoint.y) * metersPerPoint) / METERS_PER_LATITUDE_DEGREE,
    lng: origin.lng + ((x - originPoint.x) * metersPerPoint) / getMetersPerLongitudeDegree(origin.lat),
  };
}

export function panViewport(viewport: Viewport, offset: ScreenPoint): Viewport {
  return { ...viewport, originPoint: { x: viewport.originPoint.x + offset.x, y: viewport.originPoint.y + offset.y } };
}

/** A zoomFactor above 1 zooms in. The coordinates under focalPoint stay there. */
export function zoomViewport(viewport: Viewport, zoomFactor: number, focalPoint: ScreenPoint): Viewport {
  const maxMetersPerPoint = Math.max(MAX_METERS_PER_POINT, viewport.metersPerPoint);
  const metersPerPoint = Math.min(
    Math.max(viewport.metersPerPoint / zoomFactor, MIN_METERS_PER_POINT),
    maxMetersPerPoint,
  );
  const appliedFactor = viewport.metersPerPoint / metersPerPoint;
  return {
    origin: viewport.origin,
    originPoint: {
      x: focalPoint.x + (viewport.originPoint.x - focalPoint.x) * appliedFactor,
      y: focalPoint.y + (viewport.originPoint.y - focalPoint.y) * appliedFactor,
    },
    metersPerPoint,
  };
}

/** The longest round distance (1, 2 or 5 times a power of ten) that fits MAX_SCALE_LENGTH points. */
export function getScale(viewport: Viewport): { distanceMeters: number; length: number } {
  const maxDistanceMeters = MAX_SCALE_LENGTH * viewport.metersPerPoint;
  const powerOfTen = 10 ** Math.floor(Math.log10(maxDistanceMeters));
  const distanceMeters = powerOfTen * ([5, 2].find(multiple => multiple * powerOfTen <= maxDistanceMeters) ?? 1);
  return { distanceMeters, length: distanceMeters / viewport.metersPerPoint };
}
