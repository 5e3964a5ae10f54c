import { choosePhoto, createOrderInStatus, createPickupPoint, getPositionSouthOfPin } from '../support/arrange';
import { captureState, failRequests, stallRequests } from '../support/captureState';
import { decideVerification, requestVerification, tapPinMap } from '../support/chefScenarios';
import { expect, getButton, getText, openTab, test, updateDevice } from '../support/fixtures';

const POINT_REQUEST = /\/pickup-points\/./;

test('a first point', async ({ server, openApp }) => {
  const chef = await server.createUser({ displayName: 'Priya', isChef: true });
  const page = await openApp(chef, { mode: 'chef', device: { permissions: { location: 'blocked' } } });
  await openTab(page, 'Points');
  await expect(getText(page, 'Where do people collect?')).toBeVisible();
  await captureState(page, 'points-empty');

  await getButton(page, 'Add a pickup point').click();
  await getButton(page, 'Use my current location').click();
  await expect(getText(page, /^Location access is off/)).toBeVisible();
  await captureState(page, 'point-location-denied');

  await page.getByLabel('Search for an address').fill('233 8th Avenue');
  await getButton(page, /^233 8th Avenue/)
    .first()
    .click();
  await captureState(page, 'point-address');

  await updateDevice(page, {
    permissions: { location: 'granted' },
    position: { ...getPositionSouthOfPin(0), accuracyMeters: 400 },
    hasNativeMap: false,
  });
  await getButton(page, 'Use my current location').click();
  await captureState(page, 'point-coarse-position');

  await getButton(page, 'Save pickup point').click();
  await expect(getText(page, 'Please fill this in.')).toBeVisible();
  await getText(page, 'Everyone').scrollIntoViewIfNeeded();
  await captureState(page, 'point-invalid');
});

test('verification', async ({ server, openApp }) => {
  const { chef, pickupPoint } = await createOrderInStatus(server, 'accepted');
  const stall = await createPickupPoint(chef, {
    label: 'Stall 12 at the north gate of the big Saturday street market',
    precisionMode: 'always',
    ...getPositionSouthOfPin(900),
  });
  await requestVerification(chef, pickupPoint);
  await decideVerification(server, pickupPoint, 'approve');
  await requestVerification(chef, stall);
  await decideVerification(server, stall, 'reject', 'The photo is too dark to match with the pin.');
  const page = await openApp(chef, { mode: 'chef' });
  await openTab(page, 'Points');
  await expect(getText(page, 'Verified spot')).toBeVisible();
  await captureState(page, 'points');

  await getButton(page, /Not approved/).click();
  await expect(getButton(page, 'Send a new photo')).toBeVisible();
  await captureState(page, 'point-rejected');

  await getButton(page, 'Send a new photo').click();
  await captureState(page, 'point-verification-request');

  await choosePhoto(getButton(page, 'Take a photo'));
  await getButton(page, 'Send for review').click();
  await expect(getText(page, 'In review')).toBeVisible();
  await captureState(page, 'point-pending');

  await getButton(page, 'Back').click();
  await getButton(page, /Verified spot/).click();
  await expect(getText(page, 'Tap the map to move the pin.')).toBeVisible();
  await tapPinMap(page);
  await expect(getText(page, 'You moved the pin')).toBeVisible();
  await captureState(page, 'point-moved');
});

test('revocation', async ({ server, openApp }) => {
  const { chef } = await createOrderInStatus(server, 'accepted');
  await createPickupPoint(chef, { label: 'Stall 12, north gate', ...getPositionSouthOfPin(900) });
  const page = await openApp(chef, { mode: 'chef' });
  await openTab(page, 'Points');
  await stallRequests(page, POINT_REQUEST);
  await getText(page, 'Side gate').click();
  await captureState(page, 'point-loading');

  await failRequests(page, POINT_REQUEST);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState(page, 'point-error');

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await getButton(page, 'Revoke this point').click();
  await captureState(page, 'point-revoke');

  await getButton(page, 'Revoke').click();
  await expect(getButton(page, 'Move dishes here')).toBeVisible();
  await captureState(page, 'point-replacement');

  await getButton(page, 'Back').click();
  await updateDevice(page, { isOnline: false });
  await captureState(page, 'points-revoked-offline');
});
