import { set } from 'react-hook-form';

import { i18n } from '../../locales/i18n';
import { formatMoneyInput, parseMoney } from '../format/money';
import { isCommaListWithin } from '../format/text';
import { MAX_AMOUNT_CENTS, MAX_CAPACITY, MAX_KEYWORD_COUNT, MAX_KEYWORD_LENGTH } from '../limits';
import { findScheduleViolation } from '../schedule/scheduleGroups';
import { findQuestionErrors } from '../waivers/questionForm';
import { hasExtraGuestPrice, isBlankOptionRow } from './packageForm';

const EXAMPLE_PRICE_CENTS = 8500;
const KEYWORD_LIMITS = { maxCount: MAX_KEYWORD_COUNT, maxLength: MAX_KEYWORD_LENGTH };

const t = i18n.getFixedT(null, 'catalog');

// Each `find...Error` function returns a message, or false when the value is valid.

function findPriceError(text, currency) {
  const priceCents = parseMoney(text, currency);
  if (priceCents !== null) return priceCents > MAX_AMOUNT_CENTS && t('editor.priceTooLarge');
  return t('fields.invalidAmount', { example: formatMoneyInput(EXAMPLE_PRICE_CENTS, currency) });
}

function findCapacityError(text) {
  const capacity = Number(text);
  const isValid = Number.isInteger(capacity) && capacity >= 1 && capacity <= MAX_CAPACITY;
  return !isValid && t('editor.capacityInvalid', { limit: MAX_CAPACITY });
}

function findKeywordsError(text) {
  return !isCommaListWithin(text, KEYWORD_LIMITS) && t('editor.keywordsInvalid', KEYWORD_LIMITS);
}

function findScheduleError(groups) {
  const violation = findScheduleViolation(groups);
  return violation !== null && t(`schedule.${violation.code}`, { limit: violation.limit });
}

function findOptionNameError(name, earlierNames) {
  const normalizeName = (text) => text.trim().toLowerCase();
  if (normalizeName(name) === '') return t('editor.prices.nameRequired');
  const isRepeated = earlierNames.map(normalizeName).includes(normalizeName(name));
  return isRepeated && t('fieldErrors.price_name_repeated');
}

function findOptionErrors(values) {
  const isPerPerson = values.pricing_unit === 'person';
  const rows = (isPerPerson ? ['guest_prices', 'extras'] : ['extras'])
    .flatMap((list) => values[list].map((row, index) => ({ ...row, path: `${list}.${index}` })))
    .filter((row) => !isBlankOptionRow(row));
  const names = [isPerPerson ? values.price_name : '', ...rows.map((row) => row.name)];
  const entries = rows.flatMap(({ path, name, price }, index) => [
    [`${path}.name`, findOptionNameError(name, names.slice(0, index + 1))],
    [`${path}.price`, findPriceError(price, values.currency)],
  ]);
  return Object.fromEntries(entries);
}

/** Returns a message, or false, for each field path. */
function findErrors(values) {
  return {
    title: values.title.trim() === '' && t('editor.titleRequired'),
    category: values.category === null && t('editor.categoryRequired'),
    capacity: findCapacityError(values.capacity),
    keywords: findKeywordsError(values.keywords),
    price: findPriceError(values.price, values.currency),
    extra_guest_price:
      hasExtraGuestPrice(values) && findPriceError(values.extra_guest_price, values.currency),
    ...findOptionErrors(values),
    schedule: findScheduleError(values.schedule),
    ...findQuestionErrors(values),
  };
}

/** A react-hook-form resolver. Unlike a field's `rules`, it covers the pages that are not open. */
export function resolvePackageForm(values) {
  const errors = {};
  for (const [path, message] of Object.entries(findErrors(values))) {
    if (message) set(errors, path, { type: 'validate', message });
  }
  return { values, errors };
}
