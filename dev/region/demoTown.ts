import { fileURLToPath } from 'node:url';

/** Alder Falls, a fictional town. */
export const DEMO_TOWN = {
  pbfPath: fileURLToPath(new URL('town.osm.pbf', import.meta.url)),
  countryCode: 'US',
  centre: { lat: 44, lng: -120 },
};
