import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../locales/i18n';
import { parsePermissionStatus } from './permissionStatus';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('default', {
      name: i18n.t('account:pushChannelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

export const push = {
  async getPermissionStatus() {
    const status = parsePermissionStatus(await Notifications.getPermissionsAsync());
    // Android 13 reports `denied` before the first request too.
    return status === 'denied' ? 'undetermined' : status;
  },

  async requestPermission() {
    // Android 13 shows the permission prompt only after a channel exists.
    await createAndroidChannel();
    return parsePermissionStatus(await Notifications.requestPermissionsAsync());
  },

  /**
   * Returns the APNs or FCM token. Rejects in a build without push credentials.
   *
   * @returns {Promise<{ platform: 'ios' | 'android', token: string }>}
   */
  async getDeviceToken() {
    // Before Android 13 the permission is granted without `requestPermission`.
    await createAndroidChannel();
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return { platform: type, token: data };
  },

  /** Invalidates the device token and removes the delivered notifications. */
  async unregister() {
    await Notifications.dismissAllNotificationsAsync();
    await Notifications.unregisterForNotificationsAsync();
  },

  /**
   * Calls `listener()` for each tapped notification, including the one that launched the app.
   * Returns the unsubscribe function.
   */
  subscribeToTaps(listener) {
    function handleTap() {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    if (Notifications.getLastNotificationResponse()) {
      handleTap();
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
    return () => subscription.remove();
  },

  /** Calls `listener()` when a push arrives in the foreground. Returns the unsubscribe function. */
  subscribeToMessages(listener) {
    const subscription = Notifications.addNotificationReceivedListener(() => listener());
    return () => subscription.remove();
  },
};
