import type { CreateReportRequest, Listing, Page, PickupPoint } from '@porchplate/contract';
import sharp from 'sharp';
import { DEMO_DISHES_BY_CHEF } from './demoDishes';
import { DEMO_RATINGS_BY_CHEF } from './demoRatings';
import type { DemoWorld } from './demoWorld';
import { advanceOrder, createOrder } from './orderSteps';
import { uploadPhoto } from './seedClient';
import { readSeedPhoto, renderCover } from './seedPhotos';

const MODERATOR_NAME = 'Morgan';
const ID_CHECKED_CHEF_NAMES = ['Priya', 'Marco', 'Linh', 'Hazel'];

const VERIFICATIONS = [
  { chefName: 'Priya', photoName: 'pickup-spot-front-door', isApproved: true },
  { chefName: 'Linh', photoName: 'pickup-spot-courtyard', isApproved: true },
  { chefName: 'Hazel', photoName: 'pickup-spot-front-door', isApproved: true },
  { chefName: 'Rosa', photoName: 'pickup-spot-fruit-stall', isApproved: false },
  { chefName: 'Olena', photoName: 'pickup-spot-courtyard', isApproved: false },
];

async function getListing(world: DemoWorld, chefName: string, dishIndex: number, now: Date): Promise<Listing> {
  return (await world.findListing(chefName, DEMO_DISHES_BY_CHEF[chefName]![dishIndex]!.name, now))!;
}

async function seedRatings(world: DemoWorld, now: Date): Promise<void> {
  // Each handoff encodes its photo in three sizes, so a small one keeps the seed quick.
  const handoffPhoto = await sharp(await renderCover('plate'))
    .resize(240)
    .toBuffer();
  await Promise.all(
    Object.entries(DEMO_RATINGS_BY_CHEF).map(async ([chefName, ratings]) => {
      for (const { customerName, dishIndex, ...rating } of ratings) {
        const parties = { chef: world.getUser(chefName), customer: world.getUser(customerName) };
        const order = await createOrder(parties.customer, await getListing(world, chefName, dishIndex, now));
        await advanceOrder(parties, order, 'completed', handoffPhoto);
        await parties.customer.api.post(`/orders/${order.id}/rating`, rating);
      }
    }),
  );
}

async function seedVerifications(world: DemoWorld, photoDirectory: string | undefined): Promise<void> {
  for (const [index, { chefName, photoName, isApproved }] of VERIFICATIONS.entries()) {
    const chef = world.getUser(chefName);
    const { data: points } = await chef.api.get<Page<PickupPoint>>('/pickup-points');
    const { id, lat, lng } = points.items[0]!;
    const photo = (await readSeedPhoto(photoDirectory, photoName)) ?? (await renderCover('house', index));
    await chef.api.post(`/pickup-points/${id}/verification`, {
      photoId: await uploadPhoto(chef, 'verification', photo),
    });
    if (isApproved) {
      await world.getUser(MODERATOR_NAME).api.post(`/moderation/verifications/${id}/approve`, { lat, lng });
    }
  }
}

async function seedReports(world: DemoWorld, now: Date): Promise<void> {
  const parties = { chef: world.getUser('Yusuf'), customer: world.getUser('Noor') };
  const order = await createOrder(parties.customer, await getListing(world, 'Yusuf', 1, now));
  await advanceOrder(parties, order, 'handed_over');
  await parties.customer.api.post(`/orders/${order.id}/messages`, { body: "I'm at the gate and there's no bag here." });
  await parties.chef.api.post(`/orders/${order.id}/messages`, { body: 'I left it on the wall ten minutes ago!' });
  await parties.customer.api.post('/reports', {
    targetType: 'order',
    targetId: order.id,
    category: 'not_received',
    details: 'It was marked as handed over before I arrived, and nothing was there.',
  } satisfies CreateReportRequest);

  await world.getUser('Dana').api.post('/reports', {
    targetType: 'listing',
    targetId: (await getListing(world, 'Kai', 0, now)).id,
    category: 'food_safety',
    details: "This has raw fish, and the description doesn't say how it is kept cold until pickup.",
  } satisfies CreateReportRequest);
}

/** Adds ratings, badges, verified and pending points, a follow and open reports. */
export async function seedTrust(world: DemoWorld, now: Date, photoDirectory: string | undefined): Promise<void> {
  await Promise.all([seedRatings(world, now), seedVerifications(world, photoDirectory), seedReports(world, now)]);
  for (const chefName of ID_CHECKED_CHEF_NAMES) {
    await world.getUser(MODERATOR_NAME).api.put(`/moderation/users/${world.getUser(chefName).id}/badges/verified_id`);
  }
  await world.getUser(MODERATOR_NAME).api.put(`/moderation/users/${world.getUser('Marco').id}/badges/top_rated`);
  await world.getUser('Sam').api.put(`/follows/${world.getUser('Priya').id}`);
}
