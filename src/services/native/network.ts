import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../types';

export function createNetwork(): Network {
  // By default the library polls a Google address. The app's own socket already shows whether the server is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while the state is unknown, which must not disable the app.
    subscribe: listener => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
