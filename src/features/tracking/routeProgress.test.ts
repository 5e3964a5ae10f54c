import { buildRoute } from '../../testing/trackingFactories';
import { findNextManeuver } from './routeProgress';

describe('findNextManeuver', () => {
  it.each([
    ['at the start', 44, 'left', 500],
    ['just before a turn', 44.0044, 'left', 11],
    ['just after a turn', 44.0046, 'arrive', 489],
  ])('finds the maneuver ahead %s', (_title, lat, expectedType, expectedMeters) => {
    const next = findNextManeuver(buildRoute(), { lat, lng: -120 });

    expect([next.maneuver.type, Math.round(next.distanceMeters)]).toEqual([expectedType, expectedMeters]);
  });
});
