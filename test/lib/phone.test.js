import { formatPhone } from '../../src/lib/format/phone';
import { setDeviceLocale } from '../support/setDeviceLocale';

test.each([
  ['en-US', '+14065550142', '(406) 555-0142'],
  ['fr-FR', '+14065550142', '+1 406 555 0142'],
  ['en-US', '+61491570156', '+61 491 570 156'],
  ['en-US', '+3546111234', '+354 611 1234'],
  ['en-US', null, ''],
])('in %s, formats %s as %j', (languageTag, phone, expectedText) => {
  setDeviceLocale(languageTag);
  expect(formatPhone(phone)).toBe(expectedText);
});
