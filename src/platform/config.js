import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { apiUrl, publicUrl, hasMapsKey } = Constants.expoConfig.extra;

/** The build's settings, from `app.config.js`. */
export const config = {
  apiUrl,
  /** The origin of the https links that open the app. */
  publicUrl,
  hasMapsKey: hasMapsKey[Platform.OS],
  version: Constants.expoConfig.version,
};
