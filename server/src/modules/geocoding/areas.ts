import { calculateDistanceMeters, type Coordinates } from '@porchplate/contract';

/** A neighbourhood or a town, modelled as a circle. */
export interface Area extends Coordinates {
  radiusMeters: number;
}

const MAX_DISTANCE_IN_RADII = 2;

/** The area whose centre is nearest in units of its own radius, so that a city outweighs the village beside it. */
export function findEnclosingArea<Item extends Area>(areas: Item[], position: Coordinates): Item | undefined {
  let enclosingArea: Item | undefined;
  let minDistanceInRadii = MAX_DISTANCE_IN_RADII;
  for (const area of areas) {
    const distanceInRadii = calculateDistanceMeters(area, position) / area.radiusMeters;
    if (distanceInRadii < minDistanceInRadii) {
      enclosingArea = area;
      minDistanceInRadii = distanceInRadii;
    }
  }
  return enclosingArea;
}
