import { getDeviceLocale } from './locale';

const NORTH_AMERICAN_REGIONS = ['US', 'CA'];
// E.164 calling codes are prefix-free: all that have neither one nor two digits have three.
const CALLING_CODE_PATTERN =
  /^([17]|2[07]|3[0-469]|4[013-9]|5[1-8]|6[0-6]|8[1246]|9[0-58]|\d{0,3})/;

function isNorthAmericanDevice() {
  return NORTH_AMERICAN_REGIONS.includes(getDeviceLocale().regionCode);
}

/** Returns a pattern of `digitCount` digits in groups of three; the last group has up to four. */
function createGroupPattern(digitCount) {
  return digitCount <= 4 ? '#'.repeat(digitCount) : `### ${createGroupPattern(digitCount - 3)}`;
}

function createPhonePattern(text) {
  const digits = text.replace(/\D/g, '');
  if (text.trim().startsWith('+')) {
    const codeLength = CALLING_CODE_PATTERN.exec(digits)[0].length;
    return `+${'#'.repeat(codeLength)} ${createGroupPattern(digits.length - codeLength)}`.trim();
  }
  const isNorthAmericanNumber = isNorthAmericanDevice() && /^[2-9]\d{0,9}$/.test(digits);
  return isNorthAmericanNumber ? '(###) ###-####' : createGroupPattern(digits.length);
}

/** Returns a react-native-mask-input mask with a position for every digit of `text`. */
export function createPhoneMask(text = '') {
  return [...createPhonePattern(text)].map((character) => (character === '#' ? /\d/ : character));
}

/** Formats an E.164 number for display: "(406) 555-0142" in North America, "+61 491 570 156". */
export function formatPhone(phone) {
  if (!phone) return '';
  const text = isNorthAmericanDevice() ? phone.replace(/^\+1(?=\d{10}$)/, '') : phone;
  const digits = [...text.replace(/\D/g, '')];
  return createPhonePattern(text).replace(/#/g, () => digits.shift() ?? '');
}
