import { calculateDistanceMeters, toRadians, type Coordinates, type PickupPoint } from '@porchplate/contract';
import type { Database } from '../../server/src/infrastructure/database';
import { getDishIllustration } from '../../src/theme/dishIllustration';
import { findNearestAddress, findRegionCentre } from '../region/sampleAddresses';
import { DEMO_CHEFS, type DemoChef } from './demoChefs';
import { DEMO_DISHES_BY_CHEF } from './demoDishes';
import type { DemoWorld } from './demoWorld';
import { uploadPhoto } from './seedClient';
import { readSeedPhoto, renderCover } from './seedPhotos';

const METERS_PER_DEGREE = 111_195;
const MAX_CENTRE_DISTANCE_METERS = 25_000;

async function findChefAddress(
  database: Database,
  centre: Coordinates,
  { label, offsetMeters }: DemoChef,
): Promise<Coordinates & { label: string }> {
  const { lat, lng, neighbourhood } = await findNearestAddress(database, {
    lat: centre.lat + offsetMeters.north / METERS_PER_DEGREE,
    lng: centre.lng + offsetMeters.east / (METERS_PER_DEGREE * Math.cos(toRadians(centre.lat))),
  });
  return { lat, lng, label: `${label}, ${neighbourhood}` };
}

/** Gives each demo chef a profile, a pickup point at an address of the loaded region, and dishes without windows. */
export async function seedChefs(
  database: Database,
  world: DemoWorld,
  photoDirectory: string | undefined,
): Promise<void> {
  const centre = await findRegionCentre(database);

  async function seedChef(demoChef: DemoChef, chefIndex: number): Promise<void> {
    const { displayName, bio, paymentMethods, instructions, precisionMode } = demoChef;
    const chef = world.getUser(displayName);
    await chef.api.put('/me', { displayName, bio, paymentMethods, isChef: true });
    const address = await findChefAddress(database, centre, demoChef);
    const { data: point } = await chef.api.post<PickupPoint>('/pickup-points', {
      ...address,
      instructions,
      precisionMode,
    });

    for (const [dishIndex, { photoName, ...dish }] of DEMO_DISHES_BY_CHEF[displayName]!.entries()) {
      const photo =
        (await readSeedPhoto(photoDirectory, photoName)) ??
        (await renderCover(getDishIllustration(dish.name), chefIndex * 3 + dishIndex));
      const photoId = await uploadPhoto(chef, 'listing', photo);
      await chef.api.post('/listings', {
        ...dish,
        photoId,
        pickupPointId: point.id,
        currency: 'USD',
        preparationMinutes: 45,
        published: true,
        windows: [],
      });
    }
  }

  await Promise.all(DEMO_CHEFS.map(seedChef));
}

/** After a start with another region, moves the demo chefs' points to its addresses. */
export async function moveChefsIntoRegion(database: Database, world: DemoWorld): Promise<void> {
  const centre = await findRegionCentre(database);
  for (const demoChef of DEMO_CHEFS) {
    const chef = world.getUser(demoChef.displayName);
    const point = await database
      .selectFrom('pickupPoints')
      .select(['id', 'lat', 'lng'])
      .where('chefId', '=', chef.id)
      .where('revokedAt', 'is', null)
      .where('label', '^@', demoChef.label)
      .executeTakeFirst();
    if (point && calculateDistanceMeters(point, centre) > MAX_CENTRE_DISTANCE_METERS) {
      await chef.api
        .patch(`/pickup-points/${point.id}`, await findChefAddress(database, centre, demoChef))
        .catch(error => console.warn(`Left a demo point in the previous region: ${error.message}`));
    }
  }
}
