import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

it.each([
  ['ios', 'location', ['ios.permission.LOCATION_WHEN_IN_USE']],
  ['ios', 'camera', ['ios.permission.CAMERA']],
  ['android', 'location', [FINE_LOCATION, COARSE_LOCATION]],
  ['android', 'camera', ['android.permission.CAMERA']],
])('on %s requests the system permissions of %s', async (platform, name, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await permissions.request(name);

  expect(requestMultiple).toHaveBeenLastCalledWith(expected);
});

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', platform));

  it.each([
    ['granted', 'granted'],
    ['denied', 'requestable'],
    ['blocked', 'blocked'],
    ['unavailable', 'blocked'],
  ])('reports the camera status %s as %s', async (systemStatus, expected) => {
    jest.mocked(checkMultiple).mockImplementationOnce(async ([permission]) => ({ [permission]: systemStatus }));

    expect(await permissions.check('camera')).toBe(expected);
  });

  it('reports unasked notifications as requestable', async () => {
    jest.mocked(checkNotifications).mockResolvedValueOnce({ status: 'denied', settings: {} });

    expect(await permissions.check('notifications')).toBe('requestable');
  });

  it('reports refused notifications as blocked', async () => {
    jest.mocked(requestNotifications).mockResolvedValueOnce({ status: 'blocked', settings: {} });

    expect(await permissions.request('notifications')).toBe('blocked');
  });

  it("opens the app's page of the device settings", async () => {
    await permissions.openSettings();

    expect(openSettings).toHaveBeenLastCalledWith('application');
  });
});

it('on android accepts the approximate location alone', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(requestMultiple).mockResolvedValueOnce({ [FINE_LOCATION]: 'blocked', [COARSE_LOCATION]: 'granted' });

  expect(await permissions.request('location')).toBe('granted');
});
