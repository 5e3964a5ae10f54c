import { calculateDistanceMeters, type Coordinates } from '@porchplate/contract';
import { groupBy } from '../infrastructure/collections';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function getBounds(points: Coordinates[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lng } of points) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function isInBounds({ lat, lng }: Coordinates, { west, south, east, north }: Bounds): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function getBoundsCentre({ west, south, east, north }: Bounds): Coordinates {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function getCentre(points: Coordinates[]): Coordinates {
  return getBoundsCentre(getBounds(points));
}

/** The point nearest to the centre of all. Unlike the centre itself, it lies on a curved street. */
export function getCentralPoint<Point extends Coordinates>(points: Point[]): Point {
  const centre = getCentre(points);
  return points.reduce((nearest, point) =>
    calculateDistanceMeters(point, centre) < calculateDistanceMeters(nearest, centre) ? point : nearest,
  );
}

/** Splits points into groups that are connected through adjacent cells of a grid. */
export function clusterPoints<Point extends Coordinates>(points: Point[], cellDegrees: number): Point[][] {
  if (points.length === 1) {
    return [points];
  }
  const columnCount = Math.ceil(360 / cellDegrees);
  const neighbourOffsets = [-1, 0, 1].flatMap(row => [-1, 0, 1].map(column => row * columnCount + column));
  const pointsByCell = groupBy(
    points,
    ({ lat, lng }) => Math.floor(lat / cellDegrees) * columnCount + Math.floor(lng / cellDegrees),
  );
  const unvisitedCells = new Set(pointsByCell.keys());
  const clusters: Point[][] = [];
  for (const firstCell of unvisitedCells) {
    unvisitedCells.delete(firstCell);
    const cells = [firstCell];
    for (const cell of cells) {
      cells.push(...neighbourOffsets.map(offset => cell + offset).filter(other => unvisitedCells.delete(other)));
    }
    clusters.push(cells.flatMap(cell => pointsByCell.get(cell) ?? []));
  }
  return clusters;
}
