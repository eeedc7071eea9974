// The lines under the Package Editor's section titles. Each function takes the form's values.
import { i18n } from '../../locales/i18n';
import {
  DAYS_PER_WEEK,
  formatDate,
  formatDuration,
  formatTime,
  formatWeekday,
  MINUTES_PER_HOUR,
} from '../format/dates';
import { formatMoney } from '../format/money';
import { joinDetails, preventLineBreaks } from '../format/text';
import { getCategoryLabel } from './categories';
import { formatLanguages, formatMinAge, getDifficultyLabel } from './packageFacts';
import { createPackageInput, DEFAULT_BOOKING_WINDOW_DAYS } from './packageForm';
import { lowercaseName } from './packagePrices';
import { isSamePin } from './pins';

const DAYS_PER_MONTH = 30;

const t = i18n.getFixedT(null, 'catalog');

export function formatHours(hourCount) {
  return formatDuration(hourCount * MINUTES_PER_HOUR, { long: true });
}

/** "12 months" for a year or a multiple of 30 days, and "45 days" otherwise. */
export function formatBookingWindow(dayCount) {
  const isWholeMonths = dayCount % DAYS_PER_MONTH === 0 || dayCount === 365;
  return isWholeMonths
    ? t('editor.months', { count: Math.round(dayCount / DAYS_PER_MONTH) })
    : t('duration.long.days', { count: dayCount });
}

export function summarizeDetails(values, { photoCount }) {
  return joinDetails(
    t('editor.summaries.photos', { count: photoCount }),
    values.category && getCategoryLabel(values.category),
    preventLineBreaks(formatDuration(values.duration_min, { long: true })),
    preventLineBreaks(t('packages.capacity', { count: Number(values.capacity) })),
  );
}

export function summarizePrices(values) {
  const input = createPackageInput(values);
  if (input.price_cents === null) return t('editor.summaries.noPrice');

  const formatAmount = (priceCents) => formatMoney(priceCents, input.currency, { compact: true });
  const guestOptions = input.price_options.filter((option) => option.kind === 'guest');
  const extraCount = input.price_options.length - guestOptions.length;
  const baseName = input.price_name.trim() || t(`price.${input.pricing_unit}`);
  const guestPrices = input.included_guest_count
    ? t('editor.summaries.extraGuests', {
        price: formatAmount(input.price_cents),
        count: input.included_guest_count,
        extraPrice: formatAmount(input.extra_guest_cents),
      })
    : [{ ...input, name: baseName }, ...guestOptions]
        .map((option) => `${formatAmount(option.price_cents)} ${lowercaseName(option.name)}`)
        .join(', ');
  return joinDetails(
    guestPrices,
    extraCount > 0 && preventLineBreaks(t('editor.summaries.extras', { count: extraCount })),
  );
}

function summarizeScheduleGroup({ weekdays, times, validFrom, validTo }) {
  const hasSeason = validFrom && validTo;
  const days =
    weekdays.length === DAYS_PER_WEEK
      ? t('editor.summaries.everyDay')
      : weekdays.map((weekday) => formatWeekday(weekday)).join(', ');
  return joinDetails(
    hasSeason && `${formatDate(validFrom, 'monthShort')}–${formatDate(validTo, 'monthShort')}`,
    days,
    times.length === 1
      ? formatTime(times[0])
      : t('editor.summaries.timesPerDay', { count: times.length }),
  );
}

export function summarizeSchedule(values) {
  const groups = values.schedule.filter((group) => group.weekdays.length > 0);
  if (groups.length === 0) return t('editor.summaries.noSchedule');
  const { booking_window_days: windowDays, buffer_min: bufferMin } = values;
  return joinDetails(
    groups.length === 1
      ? summarizeScheduleGroup(groups[0])
      : t('editor.summaries.scheduleGroups', { count: groups.length }),
    windowDays !== DEFAULT_BOOKING_WINDOW_DAYS &&
      t('editor.summaries.window', { duration: formatBookingWindow(windowDays) }),
    bufferMin > 0 && t('editor.summaries.buffer', { duration: formatDuration(bufferMin) }),
  );
}

export function summarizeBookingTerms(values) {
  const { deposit_percent: percent, cancellation_cutoff_hours: cutoffHours } = values;
  return joinDetails(
    t(`editor.bookingModes.${values.booking_mode}`),
    percent < 100 && t('editor.deposit.part', { percent }),
    t(cutoffHours === 0 ? 'editor.summaries.cutoffAtStart' : 'editor.summaries.cutoffBefore', {
      duration: formatHours(cutoffHours),
    }),
    values.pricing_unit === 'person' &&
      values.min_guest_count > 1 &&
      t('calendar:minimum.summary', { min: values.min_guest_count }),
  );
}

export function summarizeMeetingPoint({ meeting_point_name: name, pin }, { profile }) {
  const isAreaPin = isSamePin(pin, profile);
  return name.trim() || t(isAreaPin ? 'editor.summaries.areaPin' : 'editor.summaries.ownPin');
}

export function summarizeGoodToKnow(values) {
  const summary = joinDetails(
    values.min_age > 0 && formatMinAge(values.min_age),
    values.difficulty && getDifficultyLabel(values.difficulty),
    formatLanguages(values.languages),
    values.equipment_notes.trim() && t('editor.equipment'),
  );
  return summary || t('editor.summaries.noFacts');
}
