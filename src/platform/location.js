import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { parsePermissionStatus } from './permissionStatus';

const MAX_POSITION_AGE_MS = 5 * 60 * 1000;

/** Foreground location. After the status `blocked`, offer `links.openSettings()`. */
export const location = {
  getPermissionStatus: () => getForegroundPermissionsAsync().then(parsePermissionStatus),
  requestPermission: () => requestForegroundPermissionsAsync().then(parsePermissionStatus),

  /**
   * Rejects without permission or when location services are off.
   *
   * @returns {Promise<{ lat: number, lng: number }>}
   */
  async getPosition() {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await getCurrentPositionAsync({ accuracy: Accuracy.Balanced }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
