import { formatDistance } from '../../src/lib/format/distance';
import { setDeviceLocale } from '../support/setDeviceLocale';

test.each([
  ['en-US', 4.2, '2.6 mi'],
  ['en-US', 0, '0.1 mi'],
  ['fr-FR', 4.2, '4,2 km'],
  ['fr-FR', 42.4, '42 km'],
])('in %s, formats %d km as %s', (languageTag, distanceKm, expectedText) => {
  setDeviceLocale(languageTag);
  expect(formatDistance(distanceKm)).toBe(expectedText);
});
