import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildChefUser, NOW, PIN } from '../../../testing/factories';
import { createFakePermissions } from '../../../testing/fakeServices';
import { listRequestBodies, mockServer } from '../../../testing/mockServer';
import { pressButton } from '../../../testing/pressButton';
import { renderOrderScreen, serveOrder } from '../../../testing/renderOrderScreen';
import { renderScreen } from '../../../testing/renderScreen';
import { buildPositionEvent, buildShare } from '../../../testing/trackingFactories';
import { OrderScreen } from './OrderScreen';

const REQUESTED = { status: 'requested', pickupLocation: null, approximateLocation: PIN, readyAt: null };
const HANDED_OVER = { status: 'handed_over', handoffPhotoUrl: '/photos/1' };
const AS_CHEF = { user: buildChefUser() };

const buildStatusEvent = status => ({ type: 'order.status', payload: { orderId: 'order-1', status, version: 3 } });

describe("the customer's view", () => {
  it('loads the order on a retry after a failure', async () => {
    mockServer.onGet('/orders/order-1').networkErrorOnce();
    serveOrder(REQUESTED);
    renderScreen(OrderScreen, { params: { orderId: 'order-1' } });

    await pressButton('Try again');

    expect(await screen.findByText('Waiting for Priya')).toBeOnTheScreen();
  });

  it('shows the area and no pin before acceptance', async () => {
    await renderOrderScreen(REQUESTED);

    expect(screen.getByTestId('map-area')).toBeOnTheScreen();
    expect(screen.queryByTestId('marker-pin')).toBeNull();
  });

  it('offers notifications after the order is placed', async () => {
    const permissions = createFakePermissions({ notifications: 'requestable' });

    await renderOrderScreen(REQUESTED, { params: { isJustCreated: true }, services: { permissions } });

    expect(await screen.findByRole('button', { name: 'Allow notifications' })).toBeOnTheScreen();
  });

  it('announces a status change', async () => {
    const { receiveEvent } = await renderOrderScreen(REQUESTED);
    serveOrder({ status: 'declined' });

    await receiveEvent(buildStatusEvent('declined'));

    await screen.findByText('Order declined');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Order status: Declined');
  });

  it('removes the pin on a revocation even when the refetch fails', async () => {
    const { receiveEvent } = await renderOrderScreen();
    mockServer.onGet('/orders/order-1').networkError();

    await receiveEvent({ type: 'pin.hidden', payload: { orderId: 'order-1' } });

    expect(await screen.findByText('Pickup point withdrawn')).toBeOnTheScreen();
    expect(screen.queryByTestId('marker-pin')).toBeNull();
  });

  it('names the allergens that were added after the order', async () => {
    await renderOrderScreen({ ...REQUESTED, addedAllergens: ['peanuts', 'sesame'] });

    expect(screen.getByText(/also contains peanuts, sesame\.$/)).toBeOnTheScreen();
  });

  it('celebrates the completion after the confirmation', async () => {
    await renderOrderScreen(HANDED_OVER);
    serveOrder({ ...HANDED_OVER, status: 'completed' });

    await pressButton('Confirm collected');

    expect(await screen.findByText('All done!')).toBeOnTheScreen();
    expect(mockServer.history.post.map(request => request.url)).toEqual(['/orders/order-1/confirm']);
  });

  it.each([
    ['Rate order', { name: 'RateOrder', params: { orderId: 'order-1' } }],
    ['Order again', { name: 'Listing', params: { listingId: 'listing-1', quantity: 2 } }],
  ])('follows "%s" on a completed order', async (label, expectedRoute) => {
    const { getCurrentRoute } = await renderOrderScreen({ status: 'completed' });

    await pressButton(label);

    expect(getCurrentRoute()).toMatchObject(expectedRoute);
  });

  it.each([
    ['cancelled', 'chef', 'The oven broke', 'Priya cancelled this order. “The oven broke”'],
    ['cancelled', 'customer', null, 'You cancelled this order.'],
    ['declined', 'chef', null, "Priya couldn't take this order."],
    ['cancelled', 'system', 'listing_removed', 'A moderator removed this dish.'],
  ])('explains an order that was %s by the %s', async (status, actor, reason, expectedText) => {
    await renderOrderScreen({ status, statusChanges: [{ status, actor, reason, createdAt: NOW.toISOString() }] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('offers a report on a closed order', async () => {
    const { getCurrentRoute } = await renderOrderScreen({ status: 'no_show' });
    await pressButton('More options');

    await pressButton(/Report/);

    expect(getCurrentRoute()).toMatchObject({ name: 'Report', params: { targetType: 'order', targetId: 'order-1' } });
  });
});

describe('cancellation', () => {
  it('needs no reason for a request', async () => {
    await renderOrderScreen(REQUESTED);
    await pressButton('Cancel order');

    await pressButton('Yes, cancel it');

    expect(listRequestBodies('post', '/orders/order-1/cancel')).toEqual([{}]);
  });

  it('refuses an empty reason after acceptance', async () => {
    await renderOrderScreen();
    await pressButton('Cancel order');

    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
  });

  it('sends a reason that was typed before the sheet closed', async () => {
    await renderOrderScreen({}, AS_CHEF);
    await pressButton('Cancel order');
    await userEvent.paste(await screen.findByLabelText('Reason'), ' The oven broke ');
    await pressButton('Close');
    await pressButton('Cancel order');

    await pressButton('Yes, cancel it');

    expect(listRequestBodies('post', '/orders/order-1/cancel')).toEqual([{ reason: 'The oven broke' }]);
  });

  it('is not offered for a ready order', async () => {
    await renderOrderScreen({ status: 'ready' }, AS_CHEF);

    expect(screen.queryByRole('button', { name: 'Cancel order' })).toBeNull();
  });
});

describe("the chef's view", () => {
  it("shows the customer's note", async () => {
    await renderOrderScreen({ note: 'Walnut allergy' }, AS_CHEF);

    expect(screen.getByText('Walnut allergy')).toBeOnTheScreen();
  });

  it('shows the time of the check-in', async () => {
    await renderOrderScreen({ checkedInAt: NOW.toISOString() }, AS_CHEF);

    expect(screen.getByText('Checked in at 5:00 PM')).toBeOnTheScreen();
  });

  it('warns when the customer will arrive before the food is ready', async () => {
    await renderOrderScreen({ shares: [buildShare({ etaSec: 40 * 60 })] }, AS_CHEF);

    expect(screen.getByText('Sam will arrive about 30 min before the food is ready.')).toBeOnTheScreen();
  });

  it("adds the customer's marker at the first position", async () => {
    const { receiveEvent } = await renderOrderScreen({ shares: [buildShare({ position: null })] }, AS_CHEF);

    await receiveEvent(buildPositionEvent());

    expect(screen.getByLabelText("Sam's position")).toBeOnTheScreen();
  });

  it("removes the customer's marker when the share ends", async () => {
    const { receiveEvent } = await renderOrderScreen({ shares: [buildShare()] }, AS_CHEF);

    await receiveEvent({ type: 'share.ended', payload: { shareId: 'share-1', orderId: 'order-1' } });

    expect(screen.queryByLabelText("Sam's position")).toBeNull();
  });
});
