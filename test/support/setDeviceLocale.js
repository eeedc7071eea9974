import { getCalendars, getLocales } from 'expo-localization';

import { clearDeviceSettings } from '../../src/lib/format/locale';

const DEVICES = {
  'fa-IR': { regionCode: 'IR', decimalSeparator: '.', measurementSystem: 'metric', is24Hour: true },
  'en-US': { regionCode: 'US', decimalSeparator: '.', measurementSystem: 'us', is24Hour: false },
  'en-GB': { regionCode: 'GB', decimalSeparator: '.', measurementSystem: 'uk', is24Hour: false },
  'fr-FR': { regionCode: 'FR', decimalSeparator: ',', measurementSystem: 'metric', is24Hour: true },
};

/** Makes the expo-localization mock report a device with `languageTag`. */
export function setDeviceLocale(languageTag) {
  const { is24Hour, ...locale } = DEVICES[languageTag];
  getLocales.mockReturnValue([{ languageTag, ...locale }]);
  getCalendars.mockReturnValue([
    { timeZone: 'America/Denver', uses24hourClock: is24Hour, firstWeekday: 1 },
  ]);
  clearDeviceSettings();
}
