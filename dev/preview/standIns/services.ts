import { version } from '../../../package.json';
import type { Geolocation, Permissions, PhotoPicker, Services, SocketFactory } from '../../../src/services/types';
import { API_URL } from '../devApi';
import { device, TOKEN_KEY } from '../device';
import { DateTimePicker } from './DateTimePicker';
import { MapView } from './MapView';

/** A request grants whatever is not blocked. */
const permissions: Permissions = {
  check: async name => device.getState().permissions[name],
  async request(name) {
    const statuses = device.getState().permissions;
    const status = statuses[name] === 'blocked' ? 'blocked' : 'granted';
    device.update({ permissions: { ...statuses, [name]: status } });
    return status;
  },
  openSettings: async () => alert('On a phone, this opens the device settings.'),
};

const geolocation: Geolocation = {
  getCurrentPosition: async () => device.getState().position ?? Promise.reject(new Error('the device has no position')),
  watchPosition(onPosition, onError) {
    const reportPosition = (): void => void geolocation.getCurrentPosition().then(onPosition, onError);
    reportPosition();
    return device.subscribe(reportPosition);
  },
};

const photoPicker: PhotoPicker = {
  pickPhoto: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files![0]!;
        const form = new FormData();
        form.append('file', file);
        resolve({ uri: URL.createObjectURL(file), createFormData: () => form });
      };
      input.click();
    }),
};

const sockets: SocketFactory = {
  open(url, token, listeners) {
    const socket = new WebSocket(url, token);
    const closeIfBlocked = (): void => {
      if (device.getState().isSocketBlocked) {
        socket.close();
      }
    };
    const unsubscribe = device.subscribe(closeIfBlocked);
    socket.onopen = listeners.onOpen;
    socket.onmessage = event => listeners.onMessage(event.data);
    socket.onclose = event => {
      unsubscribe();
      listeners.onClose(event.code);
    };
    closeIfBlocked();
    return socket;
  },
};

export function createStandInServices(): Services {
  return {
    config: {
      serverUrl: API_URL,
      termsUrl: 'https://example.com/terms',
      privacyUrl: 'https://example.com/privacy',
      supportUrl: 'mailto:support@example.com',
      appVersion: version,
    },
    clock: { now: () => new Date(Date.now() + device.getState().clockOffsetSec * 1000) },
    tokenStore: {
      read: async () => sessionStorage.getItem(TOKEN_KEY),
      write: async token => sessionStorage.setItem(TOKEN_KEY, token),
      clear: async () => sessionStorage.removeItem(TOKEN_KEY),
    },
    storage: {
      getItem: async key => sessionStorage.getItem(key),
      setItem: async (key, value) => sessionStorage.setItem(key, value),
      removeItem: async key => sessionStorage.removeItem(key),
    },
    permissions,
    geolocation,
    photoPicker,
    network: {
      subscribe(listener) {
        listener(device.getState().isOnline);
        return device.subscribe(() => listener(device.getState().isOnline));
      },
    },
    sockets,
    haptics: { trigger: () => {} },
    links: {
      openUrl: async url => alert(`On a phone, this opens ${url}`),
      openDirections: async ({ lat, lng }, mode) =>
        alert(`On a phone, this opens the map app with ${mode} directions to ${lat}, ${lng}.`),
      shareLink: async (message, url) => void prompt(message, url),
    },
    locale: {
      getLanguageTags: () => [...navigator.languages],
      uses24HourClock: () => !new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' }).resolvedOptions().hour12,
      getCurrency: () => 'USD',
    },
    MapView,
    DateTimePicker,
  };
}
