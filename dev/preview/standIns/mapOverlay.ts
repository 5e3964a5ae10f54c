import type { Feature, FeatureCollection } from 'geojson';
import { getMetersPerLongitudeDegree, METERS_PER_LATITUDE_DEGREE } from '../../../src/components/map/cameraBounds';
import type { MapArea, MapViewProps } from '../../../src/services/mapTypes';

const CIRCLE_SEGMENT_COUNT = 64;

function createCircle({ centre, radiusMeters }: MapArea): number[][] {
  return Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
    return [
      centre.lng + (radiusMeters * Math.cos(angle)) / getMetersPerLongitudeDegree(centre.lat),
      centre.lat + (radiusMeters * Math.sin(angle)) / METERS_PER_LATITUDE_DEGREE,
    ];
  });
}

export function createOverlay({ area, route }: Pick<MapViewProps, 'area' | 'route'>): FeatureCollection {
  const features: Feature[] = [];
  if (area) {
    features.push({
      type: 'Feature',
      properties: { layer: 'area' },
      geometry: { type: 'Polygon', coordinates: [createCircle(area)] },
    });
  }
  if (route) {
    features.push({
      type: 'Feature',
      properties: { layer: 'route' },
      geometry: { type: 'LineString', coordinates: route.map(({ lat, lng }) => [lng, lat]) },
    });
  }
  return { type: 'FeatureCollection', features };
}
