import { advanceOrder } from '../../dev/seed/orderSteps';
import { createOrderInStatus, getPositionSouthOfPin, getTimeAfterStart, getHandoffPhoto } from '../support/arrange';
import { captureState, failRequests, stallRequests } from '../support/captureState';
import { expect, getButton, getText, openTab, test, updateDevice } from '../support/fixtures';
import { openChefOrder, openCustomerOrder, startSharing, toggleOrderSheet } from '../support/openOrder';

const DETAILED_ORDER = {
  chefFields: { paymentMethods: ['cash', 'payment_app'] },
  listingFields: { name: 'Lasagne al forno', allergens: ['gluten', 'milk'], dietaryTags: ['vegetarian'] },
  orderFields: { quantity: 2, note: 'Walnut allergy. Any in the pesto?' },
};
const HOME = { lat: 44.002, lng: -120.008, accuracyMeters: 10 };

test('customer on the way', async ({ server, openApp }) => {
  const { chef, customer, order } = await createOrderInStatus(server, 'preparing', DETAILED_ORDER);
  await chef.api.put(`/orders/${order.id}/ready-time`, { readyAt: getTimeAfterStart(70) });
  const page = await openApp(customer, { device: { position: HOME } });
  await expect(getButton(page, /^Active order/)).toBeVisible();
  await captureState(page, 'order-active-bar');

  await openCustomerOrder(page);
  await expect(getText(page, /^Leave by/)).toBeVisible();
  await captureState(page, 'order-leave-by');

  await getButton(page, /^Share my live location/).click();
  await captureState(page, 'order-share-sheet');
  await getButton(page, /^Share until/).click();
  await expect(getText(page, /^Sharing your location/)).toBeVisible();
  await captureState(page, 'order-sharing');

  await toggleOrderSheet(page);
  await captureState(page, 'order-expanded');
  await getButton(page, /All \d+ steps/).click();
  await getText(page, /OpenStreetMap/).scrollIntoViewIfNeeded();
  await captureState(page, 'order-steps');
  await getButton(page, 'Cancel order').scrollIntoViewIfNeeded();
  await captureState(page, 'order-summary');
});

test('customer sheets', async ({ server, openApp }) => {
  const { customer } = await createOrderInStatus(server, 'accepted');
  const page = await openApp(customer, { device: { hasNativeMap: false } });
  await openCustomerOrder(page);
  await expect(getText(page, /^Leave by/)).toBeVisible();
  await captureState(page, 'order-schematic-map');

  await getButton(page, 'Check in').click();
  await captureState(page, 'order-check-in-question');
  await getButton(page, 'Not yet').click();
  await getButton(page, 'More options').click();
  await captureState(page, 'order-menu');
  await getButton(page, 'Cancel order').click();
  await getButton(page, 'Yes, cancel it').click();
  await captureState(page, 'order-cancel');
});

test('customer from request to completion', async ({ server, openApp, advanceMinutes }) => {
  const { order, ...parties } = await createOrderInStatus(server, 'requested', DETAILED_ORDER);
  const page = await openApp(parties.customer, { device: { position: HOME } });
  await openCustomerOrder(page);
  await captureState(page, 'order-requested');

  const readyOrder = await advanceOrder(parties, order, 'ready');
  await advanceMinutes(115);
  await expect(getText(page, "You'd arrive after the pickup time")).toBeVisible();
  await captureState(page, 'order-late');

  await updateDevice(page, { position: getPositionSouthOfPin(80) });
  await expect(getText(page, "You're almost there")).toBeVisible();
  await captureState(page, 'order-arrival');
  await getButton(page, 'Check in').click();
  await expect(getText(page, "You're checked in")).toBeVisible();
  await captureState(page, 'order-checked-in');

  await advanceOrder(parties, readyOrder, 'handed_over', await getHandoffPhoto());
  await expect(getButton(page, 'Confirm collected')).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureState(page, 'order-handed-over');
  await getButton(page, 'Confirm collected').click();
  await expect(getText(page, 'All done!')).toBeVisible();
  await page.screenshot({ path: 'screenshots/order-celebration.png' });
  await expect(getText(page, 'All done!')).toBeHidden();
  await captureState(page, 'order-completed');
});

test('customer with problems', async ({ server, openApp }) => {
  const { chef, customer, order, listing, pickupPoint } = await createOrderInStatus(server, 'accepted', {
    chefFields: { displayName: 'Maximiliana Wolfeschlegelsteinhausen Jr.' },
    pointFields: { label: 'Stall 12 at the north gate of the riverside farmers market' },
    listingFields: { name: 'Slow-braised short rib lasagne with wild mushroom béchamel', allergens: ['milk'] },
  });
  const page = await openApp(customer, { device: { permissions: { location: 'requestable' } } });
  await failRequests(page, /route\/eta/);
  await openCustomerOrder(page);
  await captureState(page, 'order-location-request');
  await getButton(page, 'Use my location').click();
  await expect(getText(page, /ETA unavailable/)).toBeVisible();
  await captureState(page, 'order-eta-unavailable');

  await updateDevice(page, { permissions: { location: 'blocked' } });
  await getButton(page, 'Back').click();
  await updateDevice(page, { isOnline: false });
  await openCustomerOrder(page);
  await toggleOrderSheet(page);
  await captureState(page, 'order-offline-location-denied');

  await updateDevice(page, { isOnline: true });
  await chef.api.patch(`/listings/${listing.id}`, { allergens: ['milk', 'peanuts'] });
  await chef.api.post(`/pickup-points/${pickupPoint.id}/revoke`);
  await expect(getText(page, /^Please don't go to the old spot/)).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureState(page, 'order-revoked');

  await chef.api.post(`/orders/${order.id}/cancel`, { reason: 'The market closed early because of the storm.' });
  await expect(getButton(page, 'Find another dish')).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureState(page, 'order-cancelled');
});

test('loading and error', async ({ server, openApp }) => {
  const { customer } = await createOrderInStatus(server, 'completed');
  const page = await openApp(customer);
  await stallRequests(page, /orders\/[\w-]+$/);
  await openTab(page, 'Inbox');
  await getText(page, /accepted/i)
    .first()
    .click();
  await captureState(page, 'order-loading');

  await failRequests(page, /orders\/[\w-]+$/);
  await page.reload();
  await openTab(page, 'Inbox');
  await getText(page, /accepted/i)
    .first()
    .click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'order-error');
});

test('chef', async ({ server, openApp, advanceMinutes }) => {
  const { chef, customer, order } = await createOrderInStatus(server, 'requested', DETAILED_ORDER);
  const page = await openApp(chef, { mode: 'chef' });
  await openChefOrder(page);
  await captureState(page, 'order-chef-requested');

  await advanceOrder({ chef, customer }, order, 'preparing');
  await chef.api.put(`/orders/${order.id}/ready-time`, { readyAt: getTimeAfterStart(35) });
  const { data: share } = await customer.api.post(`/orders/${order.id}/shares`, {
    durationMinutes: 15,
    travelMode: 'walk',
  });
  await customer.api.put(`/shares/${share.id}/position`, getPositionSouthOfPin(500));
  await advanceMinutes(0);
  await expect(getText(page, /before the food is ready/)).toBeVisible();
  await captureState(page, 'order-chef-arriving');

  await toggleOrderSheet(page);
  await startSharing(page, '60 min');
  await advanceMinutes(3);
  await expect(getText(page, 'Paused')).toBeVisible();
  await captureState(page, 'order-chef-paused');

  await advanceMinutes(180);
  await expect(getText(page, /^There was no check-in/)).toBeVisible();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureState(page, 'order-chef-no-show');
});
