import { convertToMajorUnits } from '../../../domain/payments/currencies.js';
import { formatCount, formatDuration, formatExcerpt, formatPrice } from '../formats.js';
import { buildGuideEntity } from '../guides/guidePage.js';
import { buildPath, getCheckoutPath, getCoverPath } from '../paths.js';

const UNBOOKABLE_TEXT = {
  hidden: () => 'This trip is hidden from guests.',
  inactive: () => 'This trip isn’t on offer right now.',
  payouts_disabled: (guideName) => `${guideName} isn’t taking online bookings right now.`,
};

const DIFFICULTY_LABELS = { easy: 'Easy', moderate: 'Moderate', challenging: 'Challenging' };
const LANGUAGE_NAMES = new Intl.DisplayNames('en', { type: 'language' });

/** Returns text such as 'the start', '24 hours before' or '3 days before'. */
function formatCutoff(cutoffHours) {
  if (cutoffHours === 0) return 'the start';
  const isWholeDays = cutoffHours > 24 && cutoffHours % 24 === 0;
  const period = isWholeDays
    ? formatCount(cutoffHours / 24, 'day')
    : formatCount(cutoffHours, 'hour');
  return `${period} before`;
}

// Constructing an Intl.DateTimeFormat costs far more than a page's other formatting.
const namesByTimeZone = new Map();

/** Returns text such as 'Mountain Time'. */
function getTimeZoneName(timeZone) {
  if (!namesByTimeZone.has(timeZone)) {
    const formatter = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longGeneric' });
    const { value } = formatter.formatToParts().find(({ type }) => type === 'timeZoneName');
    namesByTimeZone.set(timeZone, value);
  }
  return namesByTimeZone.get(timeZone);
}

function listFacts(tripPackage) {
  const { min_age: minAge, difficulty, languages } = tripPackage;
  const isInstant = tripPackage.booking_mode === 'instant';
  const party = tripPackage.pricing_unit === 'group' ? 'Private, up to' : 'Up to';
  return [
    { icon: 'clock', label: formatDuration(tripPackage.duration_min) },
    { icon: 'users', label: `${party} ${tripPackage.capacity}` },
    minAge > 0 && { icon: 'baby', label: `Ages ${minAge}+` },
    difficulty && { icon: 'gauge', label: DIFFICULTY_LABELS[difficulty] },
    languages.length > 0 && {
      icon: 'languages',
      label: languages.map((code) => LANGUAGE_NAMES.of(code)).join(', '),
    },
    isInstant ? { icon: 'zap', label: 'Instant booking' } : { icon: 'send', label: 'On request' },
  ].filter(Boolean);
}

/** Empty for a package with one price. */
function listPrices(tripPackage) {
  const { currency, included_guest_count: includedCount } = tripPackage;
  const prices = [
    tripPackage.extra_guest_cents > 0 && ['Each extra guest', tripPackage.extra_guest_cents],
    ...tripPackage.price_options.map(({ name, kind, price_cents: priceCents }) => [
      kind === 'extra' ? `${name} (extra)` : name,
      priceCents,
    ]),
  ].filter(Boolean);
  if (prices.length === 0) return [];

  const unitName = includedCount
    ? `Group of up to ${includedCount}`
    : `Per ${tripPackage.pricing_unit}`;
  return [[tripPackage.price_name || unitName, tripPackage.price_cents], ...prices].map(
    ([name, priceCents]) => ({ name, amount: formatPrice(priceCents, currency) }),
  );
}

function listSections(tripPackage) {
  const meetingPoint = [tripPackage.meeting_point_name, tripPackage.meeting_point_directions];
  return [
    { heading: 'About this trip', text: tripPackage.description },
    { heading: 'Meeting point', text: meetingPoint.filter(Boolean).join('\n') },
    { heading: 'What to bring', text: tripPackage.equipment_notes },
  ].filter(({ text }) => text);
}

function buildTripEntity(tripPackage) {
  return {
    '@type': ['Product', 'TouristTrip'],
    name: tripPackage.title,
    description: formatExcerpt(tripPackage.description, 500),
    url: tripPackage.share_url,
    image: tripPackage.photos[0]?.full_url,
    provider: buildGuideEntity(tripPackage.guide),
    offers: {
      '@type': 'Offer',
      url: tripPackage.share_url,
      price: convertToMajorUnits(tripPackage.price_cents, tripPackage.currency),
      priceCurrency: tripPackage.currency,
      availability: `https://schema.org/${tripPackage.unbookable_reason ? 'OutOfStock' : 'InStock'}`,
    },
  };
}

/**
 * @param tripPackage The `PackageDetail` schema.
 * @param {number} [partySize] The search's party size, which the links pass on to checkout.
 */
export function buildPackagePage(tripPackage, picker, partySize) {
  const { id, guide, photos } = tripPackage;
  const party = { party_size: partySize };
  const fitsParty = (slot) => slot.seats_available >= (partySize ?? 1);

  return {
    title: tripPackage.title,
    description: formatExcerpt(`With ${guide.display_name}. ${tripPackage.description}`).trim(),
    imageUrl: photos[0]?.full_url ?? getCoverPath(tripPackage.category),
    canonicalUrl: tripPackage.share_url,
    appPath: `p/${id}`,
    structuredData: buildTripEntity(tripPackage),
    today: tripPackage.today,
    tripPackage,
    picker,
    selectedSlot: picker.slots.find(fitsParty),
    getPickerPath: (query) => buildPath(`/p/${id}`, { ...query, ...party }),
    getSlotPath: (slot) => getCheckoutPath(slot.id, party),
    unbookableText: UNBOOKABLE_TEXT[tripPackage.unbookable_reason]?.(guide.display_name),
    timeZoneName: getTimeZoneName(tripPackage.time_zone),
    cancellationCutoff: formatCutoff(tripPackage.cancellation_cutoff_hours),
    facts: listFacts(tripPackage),
    prices: listPrices(tripPackage),
    sections: listSections(tripPackage),
  };
}
