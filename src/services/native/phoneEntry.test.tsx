import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import { createNativeServices } from './createNativeServices';

jest.mock('@env', () => ({ SERVER_URL: 'https://api.example.com', GOOGLE_MAPS_API_KEY: undefined }), { virtual: true });
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/geolocation', () => ({ setRNConfiguration: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keychain', () => ({ resetGenericPassword: jest.fn() }));
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock/jest'));
jest.mock('react-native-maps', () => 'MapView');
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-share', () => ({}));

it('opens on the sign-in screen from index.js, under the name that the native projects start', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  const [name, getRootComponent] = registerComponent.mock.lastCall;
  const Root = getRootComponent();

  render(<Root />);

  expect(name).toBe('Porchplate');
  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it.each([
  ['ios', undefined, 'NativeMap'],
  ['android', 'key-1', 'NativeMap'],
  ['android', undefined, 'SchematicMap'],
])('on %s with the Google key %s provides %s', (platform, key, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.replaceProperty(jest.requireMock('@env'), 'GOOGLE_MAPS_API_KEY', key);

  expect(createNativeServices().MapView.name).toBe(expected);
});

it.each([
  ['ios', 'IosDateTimePicker'],
  ['android', 'AndroidDateTimePicker'],
])('on %s provides %s', (platform, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeServices().DateTimePicker.name).toBe(expected);
});
