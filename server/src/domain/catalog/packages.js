import { createFieldError } from '../errors.js';
import { CURRENCY_EXPONENTS } from '../payments/currencies.js';
import { normalizeQuestions } from '../waivers/questions.js';
import { assertYearlySeason } from '../schedule/seasons.js';

/** The columns that a guide edits. Requests and responses use the same names. */
const EDITABLE_FIELDS = [
  'title',
  'category',
  'keywords',
  'description',
  'duration_min',
  'price_cents',
  'currency',
  'pricing_unit',
  'price_name',
  'price_options',
  'included_guest_count',
  'extra_guest_cents',
  'deposit_percent',
  'capacity',
  'min_guest_count',
  'booking_mode',
  'min_lead_time_min',
  'booking_window_days',
  'buffer_min',
  'cancellation_cutoff_hours',
  'lat',
  'lng',
  'meeting_point_name',
  'meeting_point_directions',
  'equipment_notes',
  'min_age',
  'difficulty',
  'languages',
  'questions',
  'waiver_text',
  'active',
];

const MAX_TITLE_LENGTH = 100;
const COPY_SUFFIX = ' (copy)';

export function pickEditableFields(source) {
  const presentFields = EDITABLE_FIELDS.filter((field) => field in source);
  return Object.fromEntries(presentFields.map((field) => [field, source[field]]));
}

/** Returns the column values of a request body. An absent field stays absent. */
export function normalizePackageInput(input) {
  const values = pickEditableFields(input);
  if (values.currency && !Object.hasOwn(CURRENCY_EXPONENTS, values.currency)) {
    const message = `currency ${values.currency} is not listed by GET /currencies`;
    throw createFieldError('currency', 'currency_unsupported', message);
  }
  if (values.keywords) values.keywords = [...new Set(values.keywords.filter(Boolean))];
  if (values.questions) values.questions = normalizeQuestions(values.questions);
  return values;
}

/** Removes repeated rules. A missing valid_from or valid_to leaves that end open. */
export function normalizeScheduleRules(rules) {
  const rulesByKey = new Map();
  for (const {
    weekday,
    start_time,
    valid_from = null,
    valid_to = null,
    repeats_yearly = false,
  } of rules) {
    if (valid_from && valid_to && valid_to < valid_from) {
      const message = `schedule_rules has valid_to ${valid_to} before valid_from ${valid_from}`;
      throw createFieldError('schedule_rules', 'invalid_date_range', message);
    }
    const rule = { weekday, start_time, valid_from, valid_to, repeats_yearly };
    if (repeats_yearly) assertYearlySeason(rule);
    rulesByKey.set(JSON.stringify(rule), rule);
  }
  return [...rulesByKey.values()];
}

export function createCopyTitle(title) {
  return [...title].slice(0, MAX_TITLE_LENGTH - COPY_SUFFIX.length).join('') + COPY_SUFFIX;
}

export function hasOwnRating(tripPackage) {
  return tripPackage.rating_count > 0;
}

/** The package's own rating, or its guide's until it has a review, as on its card. */
export function getShownRating(tripPackage, guide) {
  const { rating_avg, rating_count } = hasOwnRating(tripPackage) ? tripPackage : guide;
  return { rating_avg, rating_count };
}

/** Why no client can book the package, or null. The reason to fix first comes first. */
export function getUnbookableReason(tripPackage, guide, hasAvailableSlot) {
  if (tripPackage.hidden_at || guide.hidden_at) return 'hidden';
  if (!tripPackage.active) return 'inactive';
  if (!guide.payouts_enabled) return 'payouts_disabled';
  return hasAvailableSlot ? null : 'no_available_slot';
}
