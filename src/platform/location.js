import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { parsePermissionStatus } from './permissionStatus';

const MAX_POSITION_AGE_MS = 5 * 60 * 1000;
// Closing Android's settings dialog returns the app to the foreground, where it reads the position
// again, so a user who declines would get the dialog without end.
const POSITION_OPTIONS = { accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false };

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
      (await getCurrentPositionAsync(POSITION_OPTIONS));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
