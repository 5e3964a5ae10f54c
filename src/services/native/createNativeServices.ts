import { GOOGLE_MAPS_API_KEY } from '@env';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { SchematicMap } from '../../components/map/SchematicMap';
import type { Services } from '../types';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { readBuildConfig } from './buildConfig';
import { deviceLocale } from './deviceLocale';
import { createGeolocation } from './geolocation';
import { haptics } from './haptics';
import { IosDateTimePicker } from './IosDateTimePicker';
import { links } from './links';
import { NativeMap } from './NativeMap';
import { createNetwork } from './network';
import { permissions } from './permissions';
import { photoPicker } from './photoPicker';
import { sockets } from './sockets';
import { createTokenStore } from './tokenStore';

export function createNativeServices(): Services {
  const isIos = Platform.OS === 'ios';

  return {
    config: readBuildConfig(),
    clock: { now: () => new Date() },
    // The default store, unlike one from createAsyncStorage, is excluded from iCloud backups.
    storage: AsyncStorage,
    tokenStore: createTokenStore(AsyncStorage),
    permissions,
    geolocation: createGeolocation(),
    photoPicker,
    network: createNetwork(),
    sockets,
    haptics,
    links,
    locale: deviceLocale,
    // Google's map crashes the app when it mounts without a key.
    MapView: isIos || GOOGLE_MAPS_API_KEY ? NativeMap : SchematicMap,
    DateTimePicker: isIos ? IosDateTimePicker : AndroidDateTimePicker,
  };
}
