import { openSettings, openURL } from 'expo-linking';

export const links = {
  /** Opens an https:, tel:, sms:, mailto: or webcal: URL. Rejects when no app handles it. */
  openUrl: (url) => openURL(url),
  /** Opens this app's page in the system settings. */
  openSettings: () => openSettings(),
};
