import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildChefUser, buildPage, buildPickupPoint, NOW, POSITION } from '../../../testing/factories';
import { createFakePermissions } from '../../../testing/fakeServices';
import { listRequestBodies, mockServer } from '../../../testing/mockServer';
import { pressButton } from '../../../testing/pressButton';
import { renderScreen } from '../../../testing/renderScreen';
import { PickupPointEditorScreen } from './PickupPointEditorScreen';

const TAPPED_POINT = { lat: 44.1, lng: -120.1 };
const ADDRESS = { label: '12 Mill Avenue', areaLabel: 'Old Town', kind: 'address', lat: 44.2, lng: -120.2 };
const REVOKED = { revokedAt: NOW.toISOString(), published: false };

async function renderNewPoint(services = {}) {
  mockServer.onPost('/pickup-points').reply(201, buildPickupPoint());
  mockServer.onGet('/geo/resolve').reply(200, buildPage([ADDRESS]));
  const result = renderScreen(PickupPointEditorScreen, { params: {}, user: buildChefUser(), services });
  await userEvent.paste(screen.getByLabelText('Public label'), 'Side gate');
  return result;
}

function renderStoredPoint(fields = {}) {
  mockServer.onGet('/pickup-points/point-1').reply(200, buildPickupPoint(fields));
  mockServer.onPatch('/pickup-points/point-1').reply(200, buildPickupPoint());
  return renderScreen(PickupPointEditorScreen, { params: { pickupPointId: 'point-1' }, user: buildChefUser() });
}

async function selectAddress() {
  fireEvent.changeText(screen.getByLabelText('Search for an address'), '12 mill');
  await pressButton(/12 Mill Avenue/);
}

async function saveNewPoint() {
  await pressButton('Save pickup point');
  await screen.findByText('Pickup point saved');
  return listRequestBodies('post', '/pickup-points');
}

describe('a new point', () => {
  it('repeats its Idempotency-Key when a failed save is retried', async () => {
    mockServer.onPost('/pickup-points').networkErrorOnce();
    await renderNewPoint();
    await pressButton('Use my current location');
    await pressButton('Save pickup point');

    await saveNewPoint();

    const [firstKey, secondKey] = mockServer.history.post.map(request => request.headers['Idempotency-Key']);
    expect([typeof firstKey, secondKey]).toEqual(['string', firstKey]);
  });

  it('saves a tapped pin, hidden until acceptance by default', async () => {
    await renderNewPoint();

    fireEvent(await screen.findByTestId('map'), 'press', TAPPED_POINT);

    expect(await saveNewPoint()).toEqual([
      { label: 'Side gate', instructions: '', precisionMode: 'after_accept', ...TAPPED_POINT },
    ]);
  });

  it('takes an accurate position as the pin', async () => {
    await renderNewPoint();

    await pressButton('Use my current location');

    expect(await saveNewPoint()).toMatchObject([{ lat: 44, lng: -120 }]);
  });

  it('refuses to save without a pin', async () => {
    await renderNewPoint();

    await pressButton('Save pickup point');

    expect(await screen.findByText('Place the pin on the map first.')).toBeOnTheScreen();
  });

  it('refuses to save a coarse position that is unconfirmed', async () => {
    await renderNewPoint({ geolocation: { getCurrentPosition: async () => ({ ...POSITION, accuracyMeters: 2000 }) } });
    await pressButton('Use my current location');

    await pressButton('Save pickup point');

    expect(await screen.findByText('Confirm the spot on the map first.')).toBeOnTheScreen();
    expect(mockServer.history.post).toEqual([]);
  });

  it('drops no pin on an address by itself', async () => {
    await renderNewPoint();

    await selectAddress();

    expect(screen.queryByTestId('marker-pin')).toBeNull();
  });

  it('saves an address once it is confirmed', async () => {
    await renderNewPoint();
    await selectAddress();

    await pressButton('Put the pin here');

    expect(await saveNewPoint()).toMatchObject([{ lat: 44.2, lng: -120.2 }]);
  });

  it.each([
    [{ permissions: createFakePermissions({ location: 'blocked' }) }, /Location access is off/],
    [
      { geolocation: { getCurrentPosition: () => Promise.reject(new Error('timeout')) } },
      /couldn't find your location/,
    ],
  ])('offers the address search without a position (case %#)', async (services, expectedText) => {
    await renderNewPoint(services);

    await pressButton('Use my current location');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('asks before discarding edits', async () => {
    await renderNewPoint();

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('a stored point', () => {
  it('asks before a move resets the verification', async () => {
    renderStoredPoint({ verification: 'verified' });
    fireEvent(await screen.findByTestId('map'), 'press', TAPPED_POINT);

    await pressButton('Save pickup point');

    expect(await screen.findByText('Move this pickup point?')).toBeOnTheScreen();
    expect(mockServer.history.patch).toEqual([]);
  });

  it('saves the stored coordinates after a move is undone', async () => {
    renderStoredPoint({ verification: 'verified' });
    fireEvent(await screen.findByTestId('map'), 'press', TAPPED_POINT);
    await pressButton('Undo the move');

    await pressButton('Save pickup point');

    await screen.findByText('Pickup point saved');
    expect(listRequestBodies('patch', '/pickup-points/point-1')).toMatchObject([{ lat: 44.009, lng: -120 }]);
  });

  it('keeps typed text when the point is refetched', async () => {
    const { receiveEvent } = renderStoredPoint({ verification: 'pending' });
    await userEvent.paste(await screen.findByLabelText('Public label'), 'Back gate');
    mockServer.onGet('/pickup-points/point-1').reply(200, buildPickupPoint({ verification: 'verified' }));

    await receiveEvent({ type: 'resync', payload: null });

    await screen.findByText('Verified spot');
    expect(screen.getByLabelText('Public label')).toHaveDisplayValue('Back gate');
  });

  it('shows the reason of a rejection', async () => {
    renderStoredPoint({ verification: 'rejected', rejectionReason: 'Too dark' });

    expect(await screen.findByText('Too dark')).toBeOnTheScreen();
  });

  it('requests verification with a photo', async () => {
    mockServer.onPost('/photos').reply(201, { id: 'photo-1', url: '/photos/photo-1' });
    mockServer.onPost('/pickup-points/point-1/verification').reply(200, buildPickupPoint());
    renderStoredPoint();
    await pressButton('Request verification');
    await pressButton('Take a photo');

    await pressButton('Send for review');

    await screen.findByText('Sent for review');
    expect(listRequestBodies('post', '/pickup-points/point-1/verification')).toEqual([{ photoId: 'photo-1' }]);
  });

  it('asks for a new point after a confirmed revocation', async () => {
    renderStoredPoint({ openOrderCount: 2 });
    await pressButton('Revoke this point');
    const revokedPoint = buildPickupPoint({ ...REVOKED, openOrderCount: 2 });
    mockServer.onPost('/pickup-points/point-1/revoke').reply(200, revokedPoint);
    mockServer.onGet('/pickup-points/point-1').reply(200, revokedPoint);
    mockServer.onGet('/pickup-points').reply(200, buildPage([revokedPoint]));

    await pressButton('Revoke');

    expect(
      await screen.findByText('Choose a new point soon, or its 2 open orders will be cancelled.'),
    ).toBeOnTheScreen();
  });

  it("moves a revoked point's dishes to the chosen point", async () => {
    const otherPoints = ['Stall', 'Porch'].map(label => buildPickupPoint({ id: label, label }));
    mockServer.onGet('/pickup-points').reply(200, buildPage([buildPickupPoint(REVOKED), ...otherPoints]));
    mockServer.onPost('/pickup-points/point-1/move-listings').reply(200, otherPoints[0]);
    renderStoredPoint(REVOKED);
    await userEvent.press(await screen.findByRole('radio', { name: /Stall/ }));

    await pressButton('Move dishes here');

    await screen.findByText('Moved to “Stall”');
    expect(listRequestBodies('post', '/pickup-points/point-1/move-listings')).toEqual([{ pickupPointId: 'Stall' }]);
  });
});
