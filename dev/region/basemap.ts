import type { Feature, FeatureCollection, Geometry } from 'geojson';
import { getCentre } from '../../server/src/region/geometry';
import { readOsmFeatures, type OsmFeature, type OsmTags } from '../../server/src/region/pbfReader';

const LAYER_RULES: [layer: string, tagKey: string, tagValue: RegExp][] = [
  ['major_road', 'highway', /^(motorway|trunk|primary|secondary)/],
  ['road', 'highway', /^(tertiary|residential|unclassified|living_street)/],
  ['path', 'highway', /^(footway|path|pedestrian|steps)$/],
  ['river', 'waterway', /^(river|canal)$/],
  ['water', 'natural', /^water$/],
  ['park', 'leisure', /^(park|garden|golf_course)$/],
  ['neighbourhood', 'place', /^(suburb|quarter|neighbourhood)$/],
];

function findLayer(tags: OsmTags): string | undefined {
  // Sidewalks and crossings would triple the lines of every street.
  return tags.footway ? undefined : LAYER_RULES.find(([, key, value]) => value.test(tags[key] ?? ''))?.[0];
}

function createGeometry(layer: string, { points, nodeIds }: OsmFeature): Geometry | undefined {
  if (layer === 'neighbourhood') {
    const { lat, lng } = getCentre(points);
    return { type: 'Point', coordinates: [lng, lat] };
  }
  const coordinates = points.map(({ lat, lng }) => [Number(lng.toFixed(6)), Number(lat.toFixed(6))]);
  if (layer === 'water' || layer === 'park') {
    const isClosedWay = nodeIds.length > 3 && nodeIds[0] === nodeIds.at(-1);
    return isClosedWay ? { type: 'Polygon', coordinates: [coordinates] } : undefined;
  }
  return nodeIds.length > 1 ? { type: 'LineString', coordinates } : undefined;
}

/** The features of the preview's map, each with the properties {layer, name}. */
export async function buildBasemap(pbfPath: string): Promise<FeatureCollection> {
  const features: Feature[] = [];
  await readOsmFeatures(pbfPath, feature => {
    const layer = findLayer(feature.tags);
    const geometry = layer && createGeometry(layer, feature);
    if (geometry) {
      features.push({ type: 'Feature', geometry, properties: { layer, name: feature.tags.name } });
    }
  });
  return { type: 'FeatureCollection', features };
}
