import Constants from 'expo-constants';

import { deviceServices } from '../src/platform';
import { getDevApiUrl } from './getDevApiUrl';

const apiUrl = getDevApiUrl(Constants.expoConfig.hostUri.split(':')[0]);

export const services = {
  ...deviceServices,
  config: { ...deviceServices.config, apiUrl },
};
