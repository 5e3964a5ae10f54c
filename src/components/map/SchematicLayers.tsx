import type { ReactElement } from 'react';
import type { LayoutRectangle } from 'react-native';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';
import type { MapViewProps } from '../../services/mapTypes';
import { useColors } from '../../theme';
import { getAreaStyle, getRouteStyle } from './overlayStyles';
import { getScale, projectCoordinates, type Viewport } from './viewport';

const ROUTE_CASING_WIDTH = 2;

interface SchematicLayersProps extends Pick<MapViewProps, 'area' | 'route'> {
  viewport: Viewport;
  layout: LayoutRectangle;
}

function listGridOffsets(originOffset: number, spacing: number, extent: number): number[] {
  const firstOffset = originOffset - Math.floor(originOffset / spacing) * spacing;
  return Array.from({ length: Math.ceil(extent / spacing) }, (_, index) => firstOffset + index * spacing);
}

/** The squares are as wide as the scale bar and move with the map, so they show distance and motion. */
function createGridPath(viewport: Viewport, { width, height }: LayoutRectangle): string {
  const { length } = getScale(viewport);
  return [
    ...listGridOffsets(viewport.originPoint.x, length, width).map(x => `M${x} 0V${height}`),
    ...listGridOffsets(viewport.originPoint.y, length, height).map(y => `M0 ${y}H${width}`),
  ].join('');
}

export function SchematicLayers({ viewport, layout, area, route = [] }: SchematicLayersProps): ReactElement {
  const colors = useColors();
  const areaStyle = getAreaStyle(colors);
  const routeStyle = getRouteStyle(colors);
  const areaCentre = area && projectCoordinates(viewport, area.centre);
  const routePoints = route.map(coordinates => projectCoordinates(viewport, coordinates));
  const routeProps = {
    points: routePoints.map(({ x, y }) => `${x},${y}`).join(' '),
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  return (
    <Svg width={layout.width} height={layout.height}>
      <Path d={createGridPath(viewport, layout)} stroke={colors.border} strokeWidth={1} />
      {area && areaCentre && (
        <Circle
          cx={areaCentre.x}
          cy={areaCentre.y}
          r={area.radiusMeters / viewport.metersPerPoint}
          fill={areaStyle.fillColor}
          stroke={areaStyle.strokeColor}
          strokeWidth={areaStyle.strokeWidth}
        />
      )}
      {routePoints.length > 1 && (
        <>
          <Polyline
            {...routeProps}
            stroke={colors.surface}
            strokeWidth={routeStyle.strokeWidth + 2 * ROUTE_CASING_WIDTH}
          />
          <Polyline {...routeProps} stroke={routeStyle.strokeColor} strokeWidth={routeStyle.strokeWidth} />
        </>
      )}
    </Svg>
  );
}
