import type { Coordinates } from '@porchplate/contract';
import { findEnclosingArea, type Area } from '../modules/geocoding/areas';
import { splitFoldedWords } from '../modules/geocoding/words';
import type { Toponym } from './extract';
import { getTownRadiusMeters, listLocalityKeys } from './nameRows';

export interface Locality {
  /** Such as "Mission District, San Francisco". */
  label: string;
  townName: string;
  contextKeys: string[];
}

export type LocalityFinder = (position: Coordinates) => Locality;

/** Positions in one cell of about 100 m share their locality. */
const CELLS_PER_DEGREE = 1_000;

const DEFAULT_POPULATIONS: Partial<Record<string, number>> = { city: 200_000, town: 20_000, village: 2_000 };
const NEIGHBOURHOOD_RADII_METERS: Partial<Record<string, number>> = { borough: 1_500, suburb: 1_300, quarter: 900 };
const DEFAULT_NEIGHBOURHOOD_RADIUS_METERS = 600;

export function getPopulation({ population, osmPlaceTag = '' }: Toponym): number {
  return population ?? DEFAULT_POPULATIONS[osmPlaceTag] ?? 0;
}

/** Undefined for a toponym that is neither a town nor a neighbourhood. */
export function getRadiusMeters(toponym: Toponym): number | undefined {
  if (toponym.kind === 'neighbourhood') {
    return NEIGHBOURHOOD_RADII_METERS[toponym.osmPlaceTag ?? ''] ?? DEFAULT_NEIGHBOURHOOD_RADIUS_METERS;
  }
  return toponym.kind === 'town' ? getTownRadiusMeters(getPopulation(toponym)) : undefined;
}

function listAreaKeys({ name, alternativeNames, kind }: Toponym): string[] {
  const words = splitFoldedWords(name);
  // "San Francisco" is also typed as "SF".
  const initials = kind === 'town' && words.length > 1 ? [words.map(word => word[0]).join('')] : [];
  return [...[name, ...alternativeNames].flatMap(listLocalityKeys), ...initials];
}

export function createLocalityFinder(toponyms: Toponym[]): LocalityFinder {
  const areas = toponyms.flatMap((toponym): (Toponym & Area & { keys: string[] })[] => {
    const radiusMeters = getRadiusMeters(toponym);
    return radiusMeters ? [{ ...toponym, radiusMeters, keys: listAreaKeys(toponym) }] : [];
  });
  const towns = areas.filter(area => area.kind === 'town');
  const neighbourhoods = areas.filter(area => area.kind === 'neighbourhood');
  const localitiesByCell = new Map<number, Locality>();

  function createLocality(position: Coordinates): Locality {
    const town = findEnclosingArea(towns, position);
    const names = [findEnclosingArea(neighbourhoods, position)?.name, town?.name].filter(name => name !== undefined);
    // Area borders are estimates, so the name of every area in reach is accepted in a query.
    const nearbyAreas = areas.filter(area => findEnclosingArea([area], position));
    const contextKeys = [...new Set(nearbyAreas.flatMap(area => area.keys))];
    return { label: names.join(', '), townName: town?.name ?? '', contextKeys };
  }

  return position => {
    const [row, column] = [Math.round(position.lat * CELLS_PER_DEGREE), Math.round(position.lng * CELLS_PER_DEGREE)];
    const cell = row * 360 * CELLS_PER_DEGREE + column;
    const locality = localitiesByCell.get(cell) ?? createLocality(position);
    localitiesByCell.set(cell, locality);
    return locality;
  };
}
