import { advanceOrder, createOrder } from '../../dev/seed/orderSteps';
import { uploadPhoto } from '../../dev/seed/seedClient';
import { readSeedPhoto, renderCover } from '../../dev/seed/seedPhotos';
import { START_TIME } from './testServer';

const METERS_PER_LATITUDE_DEGREE = 111_195;

/** One kilometre north of the demo town's centre, where every phone starts. */
export const PIN = { lat: 44.009, lng: -120 };

export function getPositionSouthOfPin(distanceMeters: number) {
  return { lat: PIN.lat - distanceMeters / METERS_PER_LATITUDE_DEGREE, lng: PIN.lng, accuracyMeters: 10 };
}

export function getTimeAfterStart(minutes: number) {
  return new Date(Date.parse(START_TIME) + minutes * 60_000).toISOString();
}

/** By default today from 5:30 to 7:00 PM. */
export function buildWindow(fields = {}) {
  return { startsAt: getTimeAfterStart(30), endsAt: getTimeAfterStart(120), portions: 5, ...fields };
}

export async function createPickupPoint(chef, fields = {}) {
  const { data } = await chef.api.post('/pickup-points', {
    label: 'Side gate',
    instructions: 'Ring the top bell',
    precisionMode: 'after_accept',
    ...PIN,
    ...fields,
  });
  return data;
}

/** Undefined without SEED_PHOTO_DIRECTORY. */
function readDishPhoto() {
  return readSeedPhoto(process.env.SEED_PHOTO_DIRECTORY, 'lasagne');
}

export async function getHandoffPhoto() {
  return (await readDishPhoto()) ?? renderCover('pasta');
}

export async function createListing(chef, pickupPoint, fields = {}) {
  const photo = await readDishPhoto();
  const { data } = await chef.api.post('/listings', {
    pickupPointId: pickupPoint.id,
    photoId: photo && (await uploadPhoto(chef, 'listing', photo)),
    name: 'Lasagne',
    description: 'Slow ragù and fresh pasta.',
    priceMinor: 1250,
    currency: 'USD',
    published: true,
    windows: [buildWindow()],
    ...fields,
  });
  return data;
}

/** The chef Priya with one point and one published listing that has one window. */
export async function createPublishedListing(
  server,
  { chefFields = {}, pointFields = {}, listingFields = {}, windowFields = {} } = {},
) {
  const chef = await server.createUser({ displayName: 'Priya', isChef: true, ...chefFields });
  const pickupPoint = await createPickupPoint(chef, pointFields);
  const listing = await createListing(chef, pickupPoint, { windows: [buildWindow(windowFields)], ...listingFields });
  return { chef, pickupPoint, listing };
}

/** Sam's order from Priya, in a status of the main flow. */
export async function createOrderInStatus(
  server,
  status,
  { orderFields = {}, customerFields = {}, ...listingOptions } = {},
) {
  const published = await createPublishedListing(server, listingOptions);
  const customer = await server.createUser(customerFields);
  const order = await createOrder(customer, published.listing, orderFields);
  const parties = { chef: published.chef, customer };
  return { ...published, customer, order: await advanceOrder(parties, order, status, await getHandoffPhoto()) };
}

/** Clicks a control that opens the camera or the library, and answers with a photo of a dish. */
export async function choosePhoto(control) {
  const buffer = await getHandoffPhoto();
  const [fileChooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}
