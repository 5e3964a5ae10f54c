import { calculateDistanceMeters, type Coordinates, type Maneuver, type Route } from '@porchplate/contract';

interface NextManeuver {
  maneuver: Maneuver;
  /** Along the route, from the position to the maneuver. */
  distanceMeters: number;
}

function listSegments(points: Coordinates[]): [Coordinates, Coordinates][] {
  return points.slice(1).map((end, index) => [points[index] ?? end, end]);
}

function calculatePathLengthMeters(points: Coordinates[]): number {
  return listSegments(points).reduce((total, [start, end]) => total + calculateDistanceMeters(start, end), 0);
}

/** The segment that is lengthened least by passing through the position. */
function findSegmentIndex(geometry: Coordinates[], position: Coordinates): number {
  const detoursMeters = listSegments(geometry).map(
    ([start, end]) => calculatePathLengthMeters([start, position, end]) - calculateDistanceMeters(start, end),
  );
  return detoursMeters.indexOf(Math.min(...detoursMeters));
}

/** Follows the position between two refreshes of the route. */
export function findNextManeuver({ geometry, maneuvers }: Route, position: Coordinates): NextManeuver | undefined {
  const segmentIndex = findSegmentIndex(geometry, position);
  const maneuver = maneuvers.find(({ geometryIndex }) => geometryIndex > segmentIndex);
  return (
    maneuver && {
      maneuver,
      distanceMeters: calculatePathLengthMeters([
        position,
        ...geometry.slice(segmentIndex + 1, maneuver.geometryIndex + 1),
      ]),
    }
  );
}
