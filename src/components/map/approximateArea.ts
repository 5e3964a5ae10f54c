import { LIMITS } from '@porchplate/contract';

/** Half of the grid cell's diagonal, so that the circle covers every possible pin. */
export const AREA_RADIUS_METERS = Math.ceil(LIMITS.approximateCellSizeMeters * Math.SQRT1_2);
