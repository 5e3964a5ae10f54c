import { advanceOrder, createOrder } from '../../dev/seed/orderSteps';
import {
  buildWindow,
  choosePhoto,
  createListing,
  createOrderInStatus,
  createPickupPoint,
  createPublishedListing,
  getPositionSouthOfPin,
  getTimeAfterStart,
} from '../support/arrange';
import { captureState, failRequests, stallRequests } from '../support/captureState';
import { createPopUp } from '../support/chefScenarios';
import { expect, getButton, getText, test, updateDevice } from '../support/fixtures';

const DASHBOARD_REQUEST = /\/dashboard/;
const LONG_DISH_NAME = 'Slow-roasted aubergine and chickpea tagine with saffron rice';

/** A request for tomorrow, one customer who is here, one on the way, and one whose order is finished. */
async function createEvening(server) {
  const tomorrow = buildWindow({ startsAt: getTimeAfterStart(19 * 60), endsAt: getTimeAfterStart(20 * 60) });
  const { chef, pickupPoint, listing } = await createPublishedListing(server, {
    listingFields: { name: 'Lasagne al forno', windows: [buildWindow({ portions: 20 }), tomorrow] },
  });
  const risotto = await createListing(chef, pickupPoint, { name: 'Mushroom risotto' });

  async function addOrder(displayName, dish, status, fields = {}) {
    const customer = await server.createUser({ displayName });
    const order = await advanceOrder({ chef, customer }, await createOrder(customer, dish, fields), status);
    return { post: (action, body?) => customer.api.post(`/orders/${order.id}/${action}`, body), customer };
  }

  await addOrder('Dana', listing, 'requested', {
    windowId: listing.windows[1].id,
    quantity: 3,
    note: 'Walnut allergy. Any in the pesto?',
  });
  await addOrder('Mei', listing, 'completed');
  await (await addOrder('Omar', listing, 'accepted')).post('messages', { body: 'Can I bring my own dish?' });
  await (await addOrder('Theo', risotto, 'ready')).post('check-in');
  const sam = await addOrder('Sam', listing, 'preparing', { quantity: 2 });
  const { data: share } = await sam.post('shares', { durationMinutes: 30, travelMode: 'walk' });
  const sendPosition = () => sam.customer.api.put(`/shares/${share.id}/position`, getPositionSouthOfPin(500));
  return { chef, sendPosition };
}

test('an evening of pickups', async ({ server, openApp }) => {
  const { chef, sendPosition } = await createEvening(server);
  const page = await openApp(chef, { mode: 'chef' });
  await expect(getText(page, 'New requests')).toBeVisible();
  await captureState(page, 'dashboard');

  await getButton(page, 'Decline').click();
  await captureState(page, 'dashboard-decline');

  await getButton(page, 'Decline order').click();
  await sendPosition();
  await server.api.post('/dev/clock', { advanceSec: 0 });
  await expect(getText(page, /^Arrives about/)).toBeVisible();
  await captureState(page, 'dashboard-arrivals');

  await getButton(page, 'Ready time').first().click();
  await captureState(page, 'dashboard-ready-time');

  await getButton(page, 'Close').click();
  await getButton(page, 'Update everyone').click();
  await captureState(page, 'dashboard-slot-menu');

  await getButton(page, 'Running late').click();
  await captureState(page, 'dashboard-running-late');

  await getButton(page, 'Close').click();
  await getButton(page, 'Update everyone').click();
  await getButton(page, 'Message everyone').click();
  await captureState(page, 'dashboard-message');

  await getButton(page, 'Close').click();
  await getButton(page, 'Search orders').click();
  await page.getByLabel('Pickup code or name').fill('theo');
  await captureState(page, 'dashboard-search');

  await page.getByLabel('Pickup code or name').fill('nobody');
  await captureState(page, 'dashboard-search-empty');

  await getButton(page, 'Close search').click();
  await updateDevice(page, { isOnline: false });
  await captureState(page, 'dashboard-offline');
});

test('a pop-up of 40 orders', async ({ server, openApp }) => {
  const { chef, listings, customers } = await createPopUp(server);
  await createOrder(customers[0], listings[0], { note: 'No basil, please.' });
  const page = await openApp(chef, { mode: 'chef' });
  await expect(getText(page, '41 waiting')).toBeVisible();
  await captureState(page, 'dashboard-requests');

  await getButton(page, 'Accept all').first().click();
  await expect(getText(page, '21 waiting')).toBeVisible();
  await captureState(page, 'dashboard-skipped');
});

test('the longest texts, on a revoked point', async ({ server, openApp }) => {
  const { chef, pickupPoint } = await createOrderInStatus(server, 'accepted', {
    customerFields: { displayName: 'Maria de los Angeles Featherstonehaugh' },
    listingFields: { name: LONG_DISH_NAME },
    pointFields: { label: 'The green side gate behind the old bakery on the market lane' },
  });
  await chef.api.post(`/pickup-points/${pickupPoint.id}/revoke`);
  const page = await openApp(chef, { mode: 'chef' });
  await expect(getButton(page, 'Choose a new point')).toBeVisible();
  await captureState(page, 'dashboard-revoked-point');
});

test('a new chef', async ({ server, openApp }) => {
  const chef = await server.createUser({ displayName: 'Priya', isChef: true });
  const pickupPoint = await createPickupPoint(chef);
  const page = await openApp(chef, { mode: 'chef' });
  await expect(getText(page, 'Open your kitchen')).toBeVisible();
  await captureState(page, 'dashboard-checklist');

  await createListing(chef, pickupPoint);
  await page.reload();
  await expect(getText(page, 'No pickups today')).toBeVisible();
  await captureState(page, 'dashboard-empty');

  await stallRequests(page, DASHBOARD_REQUEST);
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await captureState(page, 'dashboard-loading');

  await failRequests(page, DASHBOARD_REQUEST);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'dashboard-error');
});

test('a handoff', async ({ server, openApp }) => {
  const { chef } = await createOrderInStatus(server, 'ready', {
    orderFields: { quantity: 2, note: 'No basil, please.' },
  });
  const page = await openApp(chef, { mode: 'chef', device: { permissions: { camera: 'blocked' } } });
  await getButton(page, 'Hand over').click();
  await expect(getButton(page, 'Take a photo')).toBeVisible();
  await captureState(page, 'handoff');

  await getButton(page, 'Take a photo').click();
  await expect(getText(page, /^Camera access is off/)).toBeVisible();
  await captureState(page, 'handoff-camera-denied');

  await choosePhoto(getButton(page, 'Choose from library'));
  await expect(getButton(page, 'Handed over')).toBeVisible();
  await captureState(page, 'handoff-photo');
});
