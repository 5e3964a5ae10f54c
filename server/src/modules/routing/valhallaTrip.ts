import polyline from '@mapbox/polyline';
import type { Coordinates, Language, ManeuverType, Route } from '@porchplate/contract';
import type { RouteRequest } from './router';

/** The part of Valhalla's route response that is read. Lengths are in kilometres and times in seconds. */
export interface ValhallaLeg {
  shape: string;
  summary: { length: number; time: number };
  maneuvers: { type: number; instruction: string; length: number; time: number; begin_shape_index: number }[];
}

/** Valhalla's default of 35 km would snap a point far from any road to one and return a plausible wrong route. */
const MAX_SNAP_METERS = 500;
const SHAPE_PRECISION = 6;
const LOCALES: Record<Language, string> = { en: 'en-US', es: 'es-ES' };

/** Values of DirectionsLeg.Maneuver.Type in Valhalla's directions.proto. Any other is 'straight'. */
const TYPE_CODES: [ManeuverType, number[]][] = [
  ['depart', [1, 2, 3]],
  ['arrive', [4, 5, 6]],
  ['slight_right', [9, 18, 20, 23]],
  ['right', [10, 11]],
  ['u_turn', [12, 13]],
  ['left', [14, 15]],
  ['slight_left', [16, 19, 21, 24]],
  ['merge', [25, 37, 38]],
  ['roundabout', [26, 27]],
  ['ferry', [28]],
  ['stairs', [40, 41]],
];

function createLocation({ lat, lng }: Coordinates): object {
  return { lat, lon: lng, search_cutoff: MAX_SNAP_METERS, search_filter: { exclude_ferry: true } };
}

export function createValhallaQuery({ from, to, mode, language }: RouteRequest): object {
  const costing = mode === 'walk' ? 'pedestrian' : 'auto';
  return {
    locations: [createLocation(from), createLocation(to)],
    costing,
    // No timetable is known, so a ferry is the last resort.
    costing_options: { [costing]: { use_ferry: 0 } },
    language: LOCALES[language],
  };
}

export function convertLeg({ shape, summary, maneuvers }: ValhallaLeg, timeFactor: number): Route {
  return {
    durationSec: Math.round(summary.time * timeFactor),
    distanceMeters: Math.round(summary.length * 1000),
    geometry: polyline.decode(shape, SHAPE_PRECISION).map(([lat, lng]) => ({ lat, lng })),
    maneuvers: maneuvers.map(maneuver => ({
      type: TYPE_CODES.find(([, codes]) => codes.includes(maneuver.type))?.[0] ?? 'straight',
      instruction: maneuver.instruction,
      distanceMeters: Math.round(maneuver.length * 1000),
      durationSec: Math.round(maneuver.time * timeFactor),
      geometryIndex: maneuver.begin_shape_index,
    })),
  };
}
