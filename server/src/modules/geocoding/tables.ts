import type { Coordinates, GeocodeKind } from '@porchplate/contract';

export type GazetteerSource = 'region' | 'world';

export interface NameRow extends Coordinates {
  source: GazetteerSource;
  searchKey: string;
  weight: number;
  entryId: number;
  kind: GeocodeKind;
  label: string;
  areaLabel: string;
  /** Set for a world town, whose country is named in the caller's language. */
  countryCode: string | null;
  /** Comma-separated search keys of what may follow the name in a query: neighbourhood, town, state, postcode. */
  contextKeys: string;
  radiusMeters: number | null;
}

interface WordRow {
  word: string;
  source: GazetteerSource;
}

export interface AddressRow extends Coordinates {
  streetId: number;
  numericPart: number;
  houseNumber: string;
  label: string;
  areaLabel: string;
  postcode: string;
}

export interface IntersectionRow extends Coordinates {
  streetId: number;
  crossStreetId: number;
  areaLabel: string;
}

export interface GeocodingTables {
  gazetteerNames: NameRow;
  gazetteerWords: WordRow;
  gazetteerAddresses: AddressRow;
  gazetteerIntersections: IntersectionRow;
}
