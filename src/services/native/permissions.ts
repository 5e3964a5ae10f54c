import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as SystemStatus,
} from 'react-native-permissions';
import type { Permissions, PermissionStatus } from '../types';

function getSystemPermissions(name: 'location' | 'camera'): Permission[] {
  if (Platform.OS === 'ios') {
    return name === 'camera' ? [PERMISSIONS.IOS.CAMERA] : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];
  }
  // Android 12 ignores a request for the precise location without the approximate one, and may grant only the latter.
  return name === 'camera'
    ? [PERMISSIONS.ANDROID.CAMERA]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];
}

/** The most permissive status wins. The library's "denied" means that the system may still prompt. */
function toPermissionStatus(systemStatuses: SystemStatus[]): PermissionStatus {
  if (systemStatuses.includes('granted')) {
    return 'granted';
  }
  return systemStatuses.includes('denied') ? 'requestable' : 'blocked';
}

/** Android reports "blocked" only from request(): its check cannot tell a blocked permission from an unasked one. */
export const permissions: Permissions = {
  async check(name) {
    if (name === 'notifications') {
      const { status } = await checkNotifications();
      return toPermissionStatus([status]);
    }
    return toPermissionStatus(Object.values(await checkMultiple(getSystemPermissions(name))));
  },

  async request(name) {
    if (name === 'notifications') {
      const { status } = await requestNotifications(['alert', 'badge', 'sound']);
      return toPermissionStatus([status]);
    }
    return toPermissionStatus(Object.values(await requestMultiple(getSystemPermissions(name))));
  },

  openSettings: () => openSettings('application'),
};
