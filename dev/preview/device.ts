import type { Coordinates, Position } from '@porchplate/contract';
import type { PermissionName, PermissionStatus, Unsubscribe } from '../../src/services/types';
import { devApi } from './devApi';

const STATE_KEY = 'device';
export const TOKEN_KEY = 'token';

/** The simulated phone. It lives in sessionStorage, so each browser tab is a phone of its own. */
export interface DeviceState {
  /** Null makes every position request fail. */
  position: Position | null;
  permissions: Record<PermissionName, PermissionStatus>;
  isOnline: boolean;
  isSocketBlocked: boolean;
  /** False is an Android build without a Google key. */
  hasNativeMap: boolean;
  /** The system's text size: 2 doubles it. */
  fontScale: number;
  clockOffsetSec: number;
}

const listeners = new Set<() => void>();
let state: DeviceState;

export const device = {
  getState: (): DeviceState => state,
  update(changes: Partial<DeviceState>): void {
    state = { ...state, ...changes, permissions: { ...state?.permissions, ...changes.permissions } };
    sessionStorage.setItem(STATE_KEY, JSON.stringify(state));
    [...listeners].forEach(listener => listener());
  },
  subscribe(listener: () => void): Unsubscribe {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  /** The last route that a map drew, along which the dev panel moves the position. */
  lastRoute: [] as Coordinates[],
};

export type Device = typeof device;

declare global {
  interface Window {
    /** The dev panel and the browser tests control the phone through this. */
    device?: Device;
  }
}

export async function startDevice(): Promise<void> {
  const [region, clock] = await Promise.all([devApi.get('/dev/region'), devApi.get('/dev/clock')]);
  const savedState: Partial<DeviceState> = JSON.parse(sessionStorage.getItem(STATE_KEY) ?? '{}');
  device.update({
    position: { ...region.data.centre, accuracyMeters: 10 },
    permissions: { location: 'granted', camera: 'granted', notifications: 'granted' },
    isOnline: true,
    isSocketBlocked: false,
    hasNativeMap: true,
    fontScale: 1,
  });
  device.update({ ...savedState, clockOffsetSec: clock.data.offsetSec });
  window.device = device;
}
