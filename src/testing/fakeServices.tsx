import { Pressable, Text, View } from 'react-native';
import type { MapViewProps } from '../services/mapTypes';
import type { DateTimePickerProps, SocketListeners } from '../services/types';
import { NOW, POSITION } from './factories';

/** Has the test ID "map". A test taps it with fireEvent(map, 'press', coordinates). */
function FakeMapView({ accessibilityLabel, markers = [], area, onPress, onMarkerPress, onScaleChange }: MapViewProps) {
  return (
    <View testID="map" aria-label={accessibilityLabel} onPress={onPress} onScaleChange={onScaleChange}>
      {area && <View testID="map-area" />}
      {markers.map(marker => (
        <Pressable
          key={marker.id}
          testID={`marker-${marker.kind}`}
          aria-label={marker.accessibilityLabel}
          onPress={() => onMarkerPress?.(marker.id)}
        >
          <Text>{marker.text}</Text>
        </Pressable>
      ))}
    </View>
  );
}

/** Has the test ID "date-time-picker". A test answers it with fireEvent(picker, 'confirm', date). */
function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

export function createFakeServices(overrides = {}) {
  const storedValues = new Map<string, string>();
  const openedSockets: (SocketListeners & { send: jest.Mock; close: jest.Mock })[] = [];

  return {
    config: {
      serverUrl: 'https://api.example',
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
      supportUrl: 'mailto:help@example.com',
      appVersion: '1.0.0',
    },
    clock: { now: () => NOW },
    tokenStore: { read: jest.fn().mockResolvedValue(null), write: jest.fn(), clear: jest.fn() },
    storage: {
      storedValues,
      getItem: async (key: string) => storedValues.get(key) ?? null,
      setItem: async (key: string, value: string) => void storedValues.set(key, value),
      removeItem: async (key: string) => void storedValues.delete(key),
    },
    permissions: createFakePermissions(),
    geolocation: {
      getCurrentPosition: jest.fn().mockResolvedValue(POSITION),
      watchPosition: jest.fn(onPosition => {
        onPosition(POSITION);
        return jest.fn();
      }),
    },
    photoPicker: {
      pickPhoto: jest.fn().mockResolvedValue({ uri: 'file:///photo.jpg', createFormData: () => new FormData() }),
    },
    network: { subscribe: jest.fn(() => jest.fn()) },
    sockets: {
      openedSockets,
      open: jest.fn((_url, _token, listeners: SocketListeners) => {
        const socket = { ...listeners, send: jest.fn(), close: jest.fn() };
        openedSockets.push(socket);
        return socket;
      }),
    },
    haptics: { trigger: jest.fn() },
    links: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openDirections: jest.fn().mockResolvedValue(undefined),
      shareLink: jest.fn().mockResolvedValue(undefined),
    },
    locale: { getLanguageTags: () => ['en-US'], uses24HourClock: () => false, getCurrency: () => 'USD' },
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
  };
}

/** Every permission is granted unless statusByName says otherwise. */
export function createFakePermissions(statusByName = {}) {
  const getStatus = async name => statusByName[name] ?? 'granted';
  return { check: jest.fn(getStatus), request: jest.fn(getStatus), openSettings: jest.fn() };
}
