import type { Coordinates, TravelMode } from '@porchplate/contract';
import { Linking, Platform } from 'react-native';
import Share from 'react-native-share';
import type { Links } from '../types';

function createDirectionsUrl({ lat, lng }: Coordinates, mode: TravelMode): string {
  // toFixed avoids the exponent notation that map apps cannot parse near the equator and the prime meridian.
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  if (Platform.OS === 'ios') {
    return `maps://?daddr=${destination}&dirflg=${mode === 'walk' ? 'w' : 'd'}`;
  }
  // A geo: URL has no travel mode. Without q, map apps centre on the destination but show no pin.
  return `geo:${destination}?q=${destination}`;
}

// openURL rejects when no app handles the URL. canOpenURL is not consulted: Android can answer false for one that opens.
export const links: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },

  async openDirections(destination, mode) {
    await Linking.openURL(createDirectionsUrl(destination, mode));
  },

  async shareLink(message, url) {
    await Share.open({ message, url, failOnCancel: false });
  },
};
