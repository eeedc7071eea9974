import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { apiUrl, hasMapsKey } = Constants.expoConfig.extra;

/** The build's settings, from `app.config.js`. */
export const config = {
  /** Also the origin of the https links that open the app. */
  apiUrl,
  hasMapsKey: hasMapsKey[Platform.OS],
  version: Constants.expoConfig.version,
};
