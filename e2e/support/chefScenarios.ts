import { createOrder } from '../../dev/seed/orderSteps';
import { uploadPhoto } from '../../dev/seed/seedClient';
import { renderCover } from '../../dev/seed/seedPhotos';
import { buildWindow, createListing, createPickupPoint, getTimeAfterStart } from './arrange';
import { getButton } from './fixtures';

const POP_UP_ORDER_COUNT = 40;
const POP_UP_CUSTOMER_NAMES = ['Dana', 'Theo', 'Sam', 'Inés', 'Omar', 'Mei', 'Jonas', 'Ada'];

/** Priya's pop-up today: 40 requests for one $10 portion each, over 3 dishes and 2 pickup times. */
export async function createPopUp(server) {
  const chef = await server.createUser({ displayName: 'Priya', isChef: true });
  const pickupPoint = await createPickupPoint(chef);
  const windows = [
    buildWindow({ portions: 30 }),
    buildWindow({ startsAt: getTimeAfterStart(120), endsAt: getTimeAfterStart(210), portions: 30 }),
  ];
  const listings = [];
  for (const name of ['Lasagne', 'Risotto', 'Tiramisu']) {
    listings.push(await createListing(chef, pickupPoint, { name, priceMinor: 1000, windows }));
  }
  const customers = await Promise.all(POP_UP_CUSTOMER_NAMES.map(displayName => server.createUser({ displayName })));
  for (let index = 0; index < POP_UP_ORDER_COUNT; index++) {
    const listing = listings[index % listings.length];
    const windowId = listing.windows[Math.floor((2 * index) / POP_UP_ORDER_COUNT)].id;
    await createOrder(customers[index % customers.length], listing, { windowId });
  }
  return { chef, listings, customers };
}

export async function requestVerification(chef, pickupPoint) {
  const photoId = await uploadPhoto(chef, 'verification', await renderCover('house'));
  await chef.api.post(`/pickup-points/${pickupPoint.id}/verification`, { photoId });
}

/** A new moderator answers the point's pending request: "approve", or "reject" with a reason. */
export async function decideVerification(server, { id, lat, lng }, decision: string, reason?: string) {
  const moderator = await server.createUser({ displayName: 'Morgan' });
  await server.api.post('/dev/moderators', { email: moderator.email });
  await moderator.api.post(`/moderation/verifications/${id}/${decision}`, reason ? { reason } : { lat, lng });
}

/** Taps the pin editor's map away from its centre, where the pin is. */
export async function tapPinMap(page) {
  const map = page.locator('.maplibregl-map[data-map-state="idle"]').filter({ visible: true }).last();
  await map.click({ position: { x: 90, y: 150 } });
}

/** Opens a row of the pickup time sheet, and answers the picker with a date or a time as an input element takes it. */
export async function pickWindowValue(page, rowLabel: string, value: string) {
  await getButton(page, new RegExp(`^${rowLabel}`)).click();
  await page.locator('input.wheel').fill(value);
  await page.getByRole('dialog').last().getByRole('button', { name: 'Done' }).click();
}
