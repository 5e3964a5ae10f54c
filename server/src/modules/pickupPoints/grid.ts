import { LIMITS, toRadians, type Coordinates } from '@porchplate/contract';

const METERS_PER_LATITUDE_DEGREE = 111_195;
const ROW_COUNT = Math.round((180 * METERS_PER_LATITUDE_DEGREE) / LIMITS.approximateCellSizeMeters);
const ROW_HEIGHT_DEGREES = 180 / ROW_COUNT;

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(6));
}

/** The centre of the fixed grid cell that holds the position. Rows nearer a pole have fewer cells, of the same width. */
export function getCellCentre({ lat, lng }: Coordinates): Coordinates {
  const rowIndex = Math.min(Math.floor((lat + 90) / ROW_HEIGHT_DEGREES), ROW_COUNT - 1);
  const centreLat = (rowIndex + 0.5) * ROW_HEIGHT_DEGREES - 90;
  const columnCount = Math.round(2 * ROW_COUNT * Math.cos(toRadians(centreLat)));
  const columnWidthDegrees = 360 / columnCount;
  const columnIndex = Math.floor((lng + 180) / columnWidthDegrees) % columnCount;
  return { lat: roundCoordinate(centreLat), lng: roundCoordinate((columnIndex + 0.5) * columnWidthDegrees - 180) };
}
