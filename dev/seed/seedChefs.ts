import { toRadians, type PickupPoint } from '@porchplate/contract';
import type { Database } from '../../server/src/infrastructure/database';
import { getDishIllustration } from '../../src/theme/dishIllustration';
import { findNearestAddress, findRegionCentre } from '../region/sampleAddresses';
import { DEMO_CHEFS } from './demoChefs';
import { DEMO_DISHES_BY_CHEF } from './demoDishes';
import type { DemoWorld } from './demoWorld';
import { uploadPhoto } from './seedClient';
import { readSeedPhoto, renderCover } from './seedPhotos';

const METERS_PER_DEGREE = 111_195;

/** Gives each demo chef a profile, a pickup point at an address of the loaded region, and dishes without windows. */
export async function seedChefs(
  database: Database,
  world: DemoWorld,
  photoDirectory: string | undefined,
): Promise<void> {
  const centre = await findRegionCentre(database);

  await Promise.all(
    DEMO_CHEFS.map(
      async ({ displayName, bio, paymentMethods, label, instructions, precisionMode, offsetMeters }, chefIndex) => {
        const chef = world.getUser(displayName);
        await chef.api.put('/me', { displayName, bio, paymentMethods, isChef: true });

        const { lat, lng, neighbourhood } = await findNearestAddress(database, {
          lat: centre.lat + offsetMeters.north / METERS_PER_DEGREE,
          lng: centre.lng + offsetMeters.east / (METERS_PER_DEGREE * Math.cos(toRadians(centre.lat))),
        });
        const pointFields = { label: `${label}, ${neighbourhood}`, instructions, precisionMode, lat, lng };
        const { data: pickupPoint } = await chef.api.post<PickupPoint>('/pickup-points', pointFields);

        for (const [dishIndex, { photoName, ...dish }] of DEMO_DISHES_BY_CHEF[displayName]!.entries()) {
          const photo =
            (await readSeedPhoto(photoDirectory, photoName)) ??
            (await renderCover(getDishIllustration(dish.name), chefIndex * 3 + dishIndex));
          const photoId = await uploadPhoto(chef, 'listing', photo);
          await chef.api.post('/listings', {
            ...dish,
            photoId,
            pickupPointId: pickupPoint.id,
            currency: 'USD',
            preparationMinutes: 45,
            published: true,
            windows: [],
          });
        }
      },
    ),
  );
}
