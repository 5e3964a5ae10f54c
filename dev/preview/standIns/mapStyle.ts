import type { FeatureCollection } from 'geojson';
import type { FilterSpecification, LayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { Colors } from '../../../src/theme';
import { API_URL } from '../devApi';

const LIGHT_PALETTE = {
  land: '#EFEBE3',
  park: '#C9E5B8',
  water: '#B5D7EE',
  road: '#FFFFFF',
  majorRoad: '#FFF6DA',
  label: '#6B665D',
};
const DARK_PALETTE = {
  land: '#24262B',
  park: '#22382A',
  water: '#1B3247',
  road: '#3B3E45',
  majorRoad: '#4D4A42',
  label: '#A9B0B8',
};

function matchLayers(...layerNames: string[]): FilterSpecification {
  return ['in', ['get', 'layer'], ['literal', layerNames]];
}

function createLineLayer(layerName: string, color: string, widthAtZoom16: number): LayerSpecification {
  return {
    id: layerName,
    type: 'line',
    source: 'basemap',
    filter: matchLayers(layerName),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['exponential', 1.6], ['zoom'], 10, widthAtZoom16 / 14, 16, widthAtZoom16],
    },
  };
}

export function createMapStyle(colors: Colors, isDarkMode: boolean, overlay: FeatureCollection): StyleSpecification {
  const palette = isDarkMode ? DARK_PALETTE : LIGHT_PALETTE;
  const labelPaint = { 'text-color': palette.label, 'text-halo-color': palette.land, 'text-halo-width': 1.5 };
  return {
    version: 8,
    sources: {
      basemap: { type: 'geojson', data: `${API_URL}/dev/basemap` },
      overlay: { type: 'geojson', data: overlay },
    },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
      {
        id: 'park',
        type: 'fill',
        source: 'basemap',
        filter: matchLayers('park'),
        paint: { 'fill-color': palette.park },
      },
      {
        id: 'water',
        type: 'fill',
        source: 'basemap',
        filter: matchLayers('water'),
        paint: { 'fill-color': palette.water },
      },
      createLineLayer('river', palette.water, 44),
      createLineLayer('path', palette.road, 2),
      createLineLayer('road', palette.road, 10),
      createLineLayer('major_road', palette.majorRoad, 16),
      {
        id: 'area',
        type: 'fill',
        source: 'overlay',
        filter: matchLayers('area'),
        paint: { 'fill-color': colors.brand, 'fill-opacity': 0.18 },
      },
      {
        id: 'areaOutline',
        type: 'line',
        source: 'overlay',
        filter: matchLayers('area'),
        paint: { 'line-color': colors.brand, 'line-width': 2 },
      },
      {
        id: 'route',
        type: 'line',
        source: 'overlay',
        filter: matchLayers('route'),
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': colors.info, 'line-width': 5 },
      },
      {
        id: 'streetLabel',
        type: 'symbol',
        source: 'basemap',
        minzoom: 13.5,
        filter: matchLayers('road', 'major_road'),
        layout: {
          'symbol-placement': 'line',
          'text-field': ['get', 'name'],
          'text-font': ['Inter-Regular'],
          'text-size': 11,
          'text-padding': 12,
        },
        paint: labelPaint,
      },
      {
        id: 'areaLabel',
        type: 'symbol',
        source: 'basemap',
        filter: matchLayers('neighbourhood', 'park'),
        layout: {
          'text-field': ['get', 'name'],
          'text-font': ['Inter-Regular'],
          'text-size': 12,
          'text-padding': 16,
          'text-max-width': 7,
        },
        paint: labelPaint,
      },
    ],
  };
}
