import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildCustomerOrder,
  buildSharingOrder,
  buildSlot,
  serveDashboard,
  serveSlot,
} from '../../../testing/dashboardFactories';
import { buildChefUser, buildPickupPoint, NOW, POSITION } from '../../../testing/factories';
import { listRequestBodies, mockServer } from '../../../testing/mockServer';
import { pressButton } from '../../../testing/pressButton';
import { renderScreen } from '../../../testing/renderScreen';
import * as arrivalTagModule from '../../shares/components/ArrivalTag';
import * as actionsModule from '../components/ChefOrderActions';
import { DashboardScreen } from './DashboardScreen';

const SLOT_KEY = {
  pickupPointId: 'point-1',
  startsAt: '2027-01-15T17:30:00-08:00',
  endsAt: '2027-01-15T19:00:00-08:00',
};

const renderDashboard = () => renderScreen(DashboardScreen, { user: buildChefUser() });
const buildOrders = fields => ['Sam', 'Theo'].map(name => buildCustomerOrder(name, fields));

function serveSlotResult(action, updatedOrderIds, skippedOrders = []) {
  mockServer.onPost(`/pickup-slots/${action}`).reply(200, { updatedOrderIds, skippedOrders });
}

afterEach(() => jest.restoreAllMocks());

describe('DashboardScreen', () => {
  it('shows the amount to collect', async () => {
    serveDashboard({ amountsToCollect: [{ amountMinor: 30100, currency: 'USD' }] });

    renderDashboard();

    expect(await screen.findByLabelText('$301.00 to collect')).toBeOnTheScreen();
  });

  it('shows the portions to cook by dish', async () => {
    const portionTotals = [{ listingId: 'listing-1', listingName: 'Risotto', portionCount: 6 }];
    serveDashboard({ pickupSlots: [buildSlot([buildCustomerOrder('Sam')], { portionTotals })] });

    renderDashboard();

    expect(await screen.findByText('6× Risotto')).toBeOnTheScreen();
  });

  it('loads the day on a retry after a failure', async () => {
    mockServer.onGet('/dashboard').networkErrorOnce();
    serveDashboard();
    renderDashboard();

    await pressButton('Try again');

    expect(await screen.findByText('No pickups today')).toBeOnTheScreen();
  });

  it.each([
    [{ note: 'Walnut allergy' }, 'Walnut allergy'],
    [{ unreadMessageCount: 2 }, '2 new messages'],
    [{ checkedInAt: '2027-01-15T16:55:00-08:00' }, /Checked in at 4:55 PM/],
  ])('shows %j on the row', async (fields, expectedText) => {
    serveSlot([buildCustomerOrder('Sam', fields)]);

    renderDashboard();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens an order from its row', async () => {
    serveSlot([buildCustomerOrder('Sam')]);
    const { getCurrentRoute } = renderDashboard();

    await pressButton(/K7M2/);

    expect(getCurrentRoute()).toMatchObject({ name: 'Order', params: { orderId: 'Sam' } });
  });

  it('requests the day that the calendar picks', async () => {
    serveDashboard();
    renderDashboard();
    await pressButton('Choose a day');

    fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date('2027-02-05T12:00:00Z'));

    await screen.findByText('Friday, February 5');
    await waitFor(() =>
      expect(mockServer.history.get.map(request => request.params)).toContainEqual({ date: '2027-02-05' }),
    );
  });

  it('says when a search matches nothing', async () => {
    serveSlot([buildCustomerOrder('Sam')]);
    renderDashboard();
    await pressButton('Search orders');

    fireEvent.changeText(screen.getByLabelText('Pickup code or name'), 'Zed');

    expect(await screen.findByText('No matching order')).toBeOnTheScreen();
  });

  it("leads a new chef to the checklist's next step", async () => {
    serveDashboard({ checklist: { hasPickupPoint: true, hasListing: false, hasPublishedListing: false } });
    const { getCurrentRoute } = renderDashboard();

    await pressButton('Add a dish');

    expect(getCurrentRoute().name).toBe('ListingEditor');
  });

  it('leads to a revoked point that has open orders', async () => {
    serveDashboard({}, [buildPickupPoint({ revokedAt: NOW.toISOString(), openOrderCount: 2 })]);
    const { getCurrentRoute } = renderDashboard();

    await pressButton('Choose a new point');

    expect(getCurrentRoute()).toMatchObject({ name: 'PickupPointEditor', params: { pickupPointId: 'point-1' } });
  });
});

describe('arrivals', () => {
  it('lists who is here, then who is nearest, then the others', async () => {
    const here = buildCustomerOrder('Here', { checkedInAt: NOW.toISOString() });
    serveSlot([buildCustomerOrder('Home'), buildSharingOrder('Far', 900), buildSharingOrder('Near', 120), here]);

    renderDashboard();

    const rows = await screen.findAllByText(/ · K7M2/);
    expect(rows.map(row => row.props.children[0])).toEqual(['Here', 'Near', 'Far', 'Home']);
  });

  it('warns of a customer who arrives before the food is ready', async () => {
    serveSlot([buildSharingOrder('Sam', 50 * 60)]);

    renderDashboard();

    expect(await screen.findByText("Arrives about 20 min before it's ready")).toBeOnTheScreen();
  });

  it("renders only the sharer's tag for a position event", async () => {
    const arrivalTag = jest.spyOn(arrivalTagModule, 'ArrivalTag');
    const orderActions = jest.spyOn(actionsModule, 'ChefOrderActions');
    serveSlot([buildSharingOrder('Sam', 360), buildSharingOrder('Theo', 900)]);
    const { receiveEvent } = renderDashboard();
    await screen.findByText('6 min away');
    jest.clearAllMocks();
    const position = { ...POSITION, recordedAt: NOW.toISOString() };

    await receiveEvent({
      type: 'share.position',
      payload: { shareId: 'share-Sam', orderId: 'Sam', position, etaSec: 300 },
    });

    expect(arrivalTag.mock.calls.map(([props]) => props.order.id)).toEqual(['Sam']);
    expect(orderActions).toHaveBeenCalledTimes(0);
  });
});

describe('actions on a pickup time', () => {
  it('names the requests that "Accept all" skipped for their note', async () => {
    serveSlot([
      buildCustomerOrder('Sam', { status: 'requested' }),
      buildCustomerOrder('Dana', { status: 'requested', note: 'No nuts' }),
    ]);
    serveSlotResult('accept', ['Sam'], [{ orderId: 'Dana', reason: 'has_note' }]);
    renderDashboard();

    await pressButton('Accept all');

    expect(await screen.findByText('Skipped 1 with a note for you to read: Dana.')).toBeOnTheScreen();
  });

  it('names the orders that "All ready" skipped for not being in preparation', async () => {
    serveSlot([buildCustomerOrder('Sam', { status: 'preparing' }), buildCustomerOrder('Dana')]);
    serveSlotResult('ready', ['Sam'], [{ orderId: 'Dana', reason: 'invalid_transition' }]);
    renderDashboard();
    await pressButton('All ready');

    await pressButton('Mark all ready');

    expect(await screen.findByText('Skipped 1 not marked preparing yet: Dana.')).toBeOnTheScreen();
  });

  it('delays the slot by the chosen minutes', async () => {
    serveSlot(buildOrders({}));
    serveSlotResult('delay', ['Sam', 'Theo']);
    renderDashboard();
    await pressButton('Update everyone');
    await pressButton(/Running late/);

    await pressButton('20 minutes late');

    await screen.findByText('New ready time sent for 2 orders');
    expect(listRequestBodies('post', '/pickup-slots/delay')).toEqual([{ ...SLOT_KEY, delayMinutes: 20 }]);
  });

  it('retries a failed message with the same text and idempotency key', async () => {
    serveSlot(buildOrders({ status: 'ready' }));
    mockServer.onPost('/pickup-slots/message').networkErrorOnce();
    serveSlotResult('message', ['Sam', 'Theo']);
    renderDashboard();
    await pressButton('Message everyone');
    fireEvent.changeText(screen.getByLabelText('Message'), 'Use the side gate');
    await pressButton('Send to everyone');
    await screen.findByText(/We can't reach Porchplate/);

    await pressButton('Send to everyone');

    await screen.findByText('Message sent for 2 orders');
    const attempts = mockServer.history.post.map(({ data, headers }) => [
      JSON.parse(data).body,
      headers['Idempotency-Key'],
    ]);
    expect(attempts).toEqual([['Use the side gate', expect.any(String)], attempts[0]]);
  });
});
