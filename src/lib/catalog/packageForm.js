import { randomUUID } from 'expo-crypto';

import { getDeviceLocale } from '../format/locale';
import { formatMoneyInput, parseMoney } from '../format/money';
import { parseCommaList } from '../format/text';
import {
  createScheduleGroup,
  expandScheduleGroups,
  groupScheduleRules,
} from '../schedule/scheduleGroups';
import { createQuestionInputs, createQuestionRow } from '../waivers/questionForm';

const FALLBACK_CURRENCY = 'USD';
export const DEFAULT_BOOKING_WINDOW_DAYS = 90;

/** The form fields that hold differently named API fields. */
export const PACKAGE_FIELD_NAMES = {
  price_cents: 'price',
  price_options: 'price',
  extra_guest_cents: 'extra_guest_price',
  schedule_rules: 'schedule',
  lat: 'pin',
  lng: 'pin',
};

/** The fields that the form and the API hold in the same shape, with a new package's values. */
const PLAIN_FIELD_DEFAULTS = {
  title: '',
  category: null,
  description: '',
  duration_min: 180,
  booking_mode: 'instant',
  pricing_unit: 'person',
  price_name: '',
  deposit_percent: 100,
  min_lead_time_min: 0,
  booking_window_days: DEFAULT_BOOKING_WINDOW_DAYS,
  buffer_min: 0,
  min_guest_count: 1,
  cancellation_cutoff_hours: 24,
  meeting_point_name: '',
  meeting_point_directions: '',
  equipment_notes: '',
  min_age: 0,
  difficulty: null,
  languages: [],
  waiver_text: '',
  active: true,
};

function chooseCurrency(profile, currencyCodes) {
  const candidates = [profile.default_currency, getDeviceLocale().currencyCode];
  return candidates.find((code) => currencyCodes.includes(code)) ?? FALLBACK_CURRENCY;
}

/** A row of `guest_prices` or `extras`. useFieldArray reserves the name `id`. */
export function createOptionRow() {
  return { option_id: randomUUID(), name: '', price: '' };
}

export function isBlankOptionRow({ name, price }) {
  return name.trim() === '' && price.trim() === '';
}

export function createNewPackageValues(profile, currencyCodes) {
  return {
    ...PLAIN_FIELD_DEFAULTS,
    price: '',
    currency: chooseCurrency(profile, currencyCodes),
    guest_prices: [],
    extras: [],
    included_guest_count: null,
    extra_guest_price: '',
    capacity: '6',
    keywords: '',
    questions: [],
    pin: { lat: profile.lat, lng: profile.lng },
    schedule: [createScheduleGroup({ times: ['09:00'] })],
  };
}

function createPriceValues(tripPackage) {
  const { currency, included_guest_count: includedGuestCount } = tripPackage;
  const formatPrice = (priceCents) => formatMoneyInput(priceCents, currency);
  const listRows = (kind) =>
    tripPackage.price_options
      .filter((option) => option.kind === kind)
      .map(({ id, name, price_cents }) => ({
        option_id: id,
        name,
        price: formatPrice(price_cents),
      }));
  return {
    price: formatPrice(tripPackage.price_cents),
    currency,
    guest_prices: listRows('guest'),
    extras: listRows('extra'),
    included_guest_count: includedGuestCount,
    extra_guest_price: includedGuestCount ? formatPrice(tripPackage.extra_guest_cents) : '',
  };
}

export function createPackageValues(tripPackage) {
  const plainEntries = Object.keys(PLAIN_FIELD_DEFAULTS).map((name) => [name, tripPackage[name]]);
  const groups = groupScheduleRules(tripPackage.schedule_rules);
  return {
    ...Object.fromEntries(plainEntries),
    ...createPriceValues(tripPackage),
    capacity: String(tripPackage.capacity),
    keywords: tripPackage.keywords.join(', '),
    questions: tripPackage.questions.map((question) => createQuestionRow(question)),
    pin: { lat: tripPackage.lat, lng: tripPackage.lng },
    schedule: groups.length > 0 ? groups : [createScheduleGroup()],
  };
}

export function hasExtraGuestPrice(values) {
  return values.pricing_unit === 'group' && values.included_guest_count !== null;
}

/** The form keeps the values of the other pricing unit, which the API does not receive. */
function createPriceInput(values) {
  const isPerPerson = values.pricing_unit === 'person';
  const parsePrice = (text) => parseMoney(text, values.currency);
  const listOptions = (rows, kind) =>
    rows
      .filter((row) => !isBlankOptionRow(row))
      .map((row) => ({
        id: row.option_id,
        name: row.name,
        price_cents: parsePrice(row.price),
        kind,
      }));
  return {
    price_cents: parsePrice(values.price),
    currency: values.currency,
    price_name: isPerPerson ? values.price_name : '',
    price_options: [
      ...listOptions(isPerPerson ? values.guest_prices : [], 'guest'),
      ...listOptions(values.extras, 'extra'),
    ],
    included_guest_count: isPerPerson ? null : values.included_guest_count,
    extra_guest_cents: hasExtraGuestPrice(values) ? parsePrice(values.extra_guest_price) : 0,
  };
}

/** Returns the API's `PackageInput`. An amount that cannot be read is null. */
export function createPackageInput(values) {
  const plainEntries = Object.keys(PLAIN_FIELD_DEFAULTS).map((name) => [name, values[name]]);
  return {
    ...Object.fromEntries(plainEntries),
    ...createPriceInput(values),
    ...values.pin,
    capacity: Number(values.capacity),
    keywords: parseCommaList(values.keywords),
    questions: createQuestionInputs(values.questions),
    schedule_rules: expandScheduleGroups(values.schedule),
  };
}
