import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { NOW, PIN } from '../../../testing/factories';
import { createFakePermissions } from '../../../testing/fakeServices';
import { listRequestBodies, mockServer } from '../../../testing/mockServer';
import { pressButton } from '../../../testing/pressButton';
import { renderOrderScreen } from '../../../testing/renderOrderScreen';
import { buildRoute, buildShare, createGeolocationAt } from '../../../testing/trackingFactories';

const NEAR_PIN = { lat: 44.008, lng: -120, accuracyMeters: 10 };
const OPEN_WINDOW = { startsAt: NOW.toISOString() };

const withLocationPermission = status => ({ services: { permissions: createFakePermissions({ location: status }) } });
const listRouteRequests = () => mockServer.history.get.filter(request => request.url === '/route/eta');
const listPostUrls = () => mockServer.history.post.map(request => request.url);

afterEach(() => jest.useRealTimers());

describe('route', () => {
  it('says when to leave', async () => {
    await renderOrderScreen();

    expect(await screen.findByText('Leave by 5:52 PM')).toBeOnTheScreen();
    expect(screen.getByText('Ready about 6:10 PM · 1.4 km walk')).toBeOnTheScreen();
  });

  it('warns of an arrival after the window', async () => {
    await renderOrderScreen({}, { route: buildRoute({ durationSec: 130 * 60 }) });

    expect(await screen.findByText(/^Pickup ends at 7:00 PM and you'd get there about 7:10 PM/)).toBeOnTheScreen();
  });

  it('requests a drive when the customer selects it', async () => {
    await renderOrderScreen();

    await userEvent.press(await screen.findByRole('radio', { name: 'Drive' }));

    await screen.findByRole('radio', { name: 'Drive, 18 min' });
    expect(listRouteRequests().at(-1).params).toEqual({
      from: '44,-120',
      to: '44.009,-120',
      mode: 'drive',
      language: 'en',
    });
  });

  it('requests the route from the new position after 60 seconds', async () => {
    jest.useFakeTimers();
    const { services } = await renderOrderScreen();
    await screen.findByText('Leave by 5:52 PM');
    services.geolocation.getCurrentPosition.mockResolvedValue({ lat: 44.002, lng: -120, accuracyMeters: 10 });

    await act(() => jest.advanceTimersByTimeAsync(61_000));

    expect(listRouteRequests().map(request => request.params.from)).toEqual(['44,-120', '44.002,-120']);
  });

  it('stops watching the position under another screen', async () => {
    const { services } = await renderOrderScreen({ checkedInAt: NOW.toISOString() });
    await screen.findByRole('radio', { name: 'Walk, 18 min' });
    const [{ value: unsubscribe }] = services.geolocation.watchPosition.mock.results;

    await pressButton(/^Message/);

    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });

  it('shows the straight-line distance when routing fails', async () => {
    await renderOrderScreen({}, { route: null });

    expect(await screen.findByText('ETA unavailable')).toBeOnTheScreen();
    expect(screen.getByText('The pickup point is 1 km away in a straight line.')).toBeOnTheScreen();
  });

  it('lists every step on a tap of the next turn', async () => {
    await renderOrderScreen();

    await pressButton(/Turn left onto Oak Avenue/);

    expect(screen.getByText('Walk north on Elm Street.')).toBeOnTheScreen();
  });

  it('opens the map app without the location permission', async () => {
    const { services } = await renderOrderScreen({}, withLocationPermission('blocked'));

    await pressButton('Directions');

    expect(services.links.openDirections).toHaveBeenCalledWith(PIN, 'walk');
  });

  it('reads no position until the customer opts in', async () => {
    const { services } = await renderOrderScreen({}, withLocationPermission('requestable'));

    expect(await screen.findByRole('button', { name: 'Use my location' })).toBeOnTheScreen();
    expect(services.geolocation.watchPosition).not.toHaveBeenCalled();
  });
});

describe('check-in', () => {
  it('needs no confirmation at the pickup point during the window', async () => {
    await renderOrderScreen(OPEN_WINDOW, { services: { geolocation: createGeolocationAt(NEAR_PIN) } });
    await screen.findByText("You're almost there");

    await pressButton('Check in');

    expect(listPostUrls()).toEqual(['/orders/order-1/check-in']);
  });

  it('asks first far from the pickup point', async () => {
    await renderOrderScreen(OPEN_WINDOW);
    await screen.findByText(/^Leave by/);

    await pressButton('Check in');

    expect(await screen.findByText(/^You're about 1 km from the pickup point/)).toBeOnTheScreen();
    expect(listPostUrls()).toEqual([]);
  });

  it('asks first before the window', async () => {
    await renderOrderScreen({}, { services: { geolocation: createGeolocationAt(NEAR_PIN) } });
    await screen.findByText("You're almost there");

    await pressButton('Check in');

    expect(await screen.findByText(/^Your pickup time \(Today, 5:30–7:00 PM\) hasn't started/)).toBeOnTheScreen();
  });

  it('stays available while the point is revoked', async () => {
    await renderOrderScreen({ isPickupPointRevoked: true, pickupLocation: null });

    expect(screen.getByRole('button', { name: 'Check in' })).toBeEnabled();
  });

  it('is sent after the confirmation', async () => {
    await renderOrderScreen();
    await pressButton('Check in');

    await pressButton('Check in anyway');

    await waitFor(() => expect(listPostUrls()).toEqual(['/orders/order-1/check-in']));
  });
});

describe('live location', () => {
  it('starts a share of the chosen duration', async () => {
    await renderOrderScreen();
    await pressButton(/Share my live location with chef/);
    await userEvent.press(await screen.findByRole('tab', { name: '15 min' }));

    await pressButton('Share until 5:15 PM');

    expect(listRequestBodies('post', '/orders/order-1/shares')).toEqual([{ durationMinutes: 15, travelMode: 'walk' }]);
  });

  it('is disabled with an explanation when location is denied', async () => {
    await renderOrderScreen({}, withLocationPermission('blocked'));

    expect(await screen.findByRole('button', { name: /Live sharing needs location access/ })).toBeDisabled();
  });

  it('ends the share on Stop', async () => {
    await renderOrderScreen({ shares: [buildShare()] });

    await pressButton('Stop sharing with Priya');

    expect(await screen.findByText('Sharing ended. You can share again.')).toBeOnTheScreen();
  });

  it('hands the link to the share sheet', async () => {
    const { services } = await renderOrderScreen({ shares: [buildShare()] });

    await pressButton('Send link');

    expect(services.links.shareLink).toHaveBeenCalledWith(
      'Follow my live location on Porchplate until 5:30\u00A0PM.',
      'https://api.example/live/token',
    );
  });

  it("marks the chef's shared position", async () => {
    await renderOrderScreen({ shares: [buildShare({ sharerId: 'chef-1' })] });

    expect(await screen.findByLabelText("Priya's position")).toBeOnTheScreen();
  });
});
