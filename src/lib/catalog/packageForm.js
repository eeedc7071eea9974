import { getDeviceLocale } from '../format/locale';
import { formatMoneyInput, parseMoney } from '../format/money';
import {
  createScheduleGroup,
  expandScheduleGroups,
  groupScheduleRules,
} from '../schedule/scheduleGroups';

const FALLBACK_CURRENCY = 'USD';

/** The form fields that show the errors of differently named API fields. */
export const PACKAGE_FIELD_NAMES = { price_cents: 'price', schedule_rules: 'schedule' };

/** The fields that the form and the API hold in the same shape, with a new package's values. */
const PLAIN_FIELD_DEFAULTS = {
  title: '',
  category: null,
  description: '',
  duration_min: 180,
  booking_mode: 'instant',
  pricing_unit: 'person',
  min_lead_time_min: 0,
  cancellation_cutoff_hours: 24,
  meeting_point_name: '',
  meeting_point_directions: '',
  equipment_notes: '',
  active: true,
};

function chooseCurrency(profile, currencyCodes) {
  const candidates = [profile.default_currency, getDeviceLocale().currencyCode];
  return candidates.find((code) => currencyCodes.includes(code)) ?? FALLBACK_CURRENCY;
}

export function createNewPackageValues(profile, currencyCodes) {
  return {
    ...PLAIN_FIELD_DEFAULTS,
    price: '',
    currency: chooseCurrency(profile, currencyCodes),
    capacity: '6',
    keywords: '',
    pin: { lat: profile.lat, lng: profile.lng },
    schedule: [createScheduleGroup({ times: ['09:00'] })],
  };
}

export function createPackageValues(tripPackage) {
  const plainEntries = Object.keys(PLAIN_FIELD_DEFAULTS).map((name) => [name, tripPackage[name]]);
  const groups = groupScheduleRules(tripPackage.schedule_rules);
  return {
    ...Object.fromEntries(plainEntries),
    price: formatMoneyInput(tripPackage.price_cents, tripPackage.currency),
    currency: tripPackage.currency,
    capacity: String(tripPackage.capacity),
    keywords: tripPackage.keywords.join(', '),
    pin: { lat: tripPackage.lat, lng: tripPackage.lng },
    schedule: groups.length > 0 ? groups : [createScheduleGroup()],
  };
}

export function parseKeywords(text) {
  return text
    .split(/[,，、]/)
    .map((keyword) => keyword.trim())
    .filter(Boolean);
}

export function createPackageInput({ price, capacity, keywords, pin, schedule, ...fields }) {
  return {
    ...fields,
    ...pin,
    price_cents: parseMoney(price, fields.currency),
    capacity: Number(capacity),
    keywords: parseKeywords(keywords),
    schedule_rules: expandScheduleGroups(schedule),
  };
}
