import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';
import { links } from './links';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const DESTINATION = { lat: 51.4779, lng: -0.0000004 };

it.each([
  ['ios', 'walk', 'maps://?daddr=51.477900,-0.000000&dirflg=w'],
  ['ios', 'drive', 'maps://?daddr=51.477900,-0.000000&dirflg=d'],
  ['android', 'walk', 'geo:51.477900,-0.000000?q=51.477900,-0.000000'],
])('on %s opens the directions for %s as %s', async (platform, mode, expected) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await links.openDirections(DESTINATION, mode);

  expect(Linking.openURL).toHaveBeenLastCalledWith(expected);
});

describe.each(['ios', 'android'])('on %s', platform => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', platform));

  it('rejects directions when the device has no map app', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Could not open URL'));

    await expect(links.openDirections(DESTINATION, 'walk')).rejects.toThrow('Could not open URL');
  });

  it('opens a web page', async () => {
    await links.openUrl('https://example.com/terms');

    expect(Linking.openURL).toHaveBeenLastCalledWith('https://example.com/terms');
  });

  it('shares a link without treating a dismissal as a failure', async () => {
    await links.shareLink('Follow my trip', 'https://example.com/s/1');

    expect(Share.open).toHaveBeenLastCalledWith({
      message: 'Follow my trip',
      url: 'https://example.com/s/1',
      failOnCancel: false,
    });
  });
});
