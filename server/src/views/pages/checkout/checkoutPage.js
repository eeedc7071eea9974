import { formatMoney } from '../formats.js';
import { describeItems, listPartyRows } from '../partials/party.js';
import { getCoverUrl, getQuestionPath, getSlotDayPath } from '../paths.js';

function getSubmitLabel({ selection, booking_mode: bookingMode, currency }) {
  if (!selection) return 'Continue';
  const isRequest = bookingMode === 'request';
  if (selection.amount_cents === 0) return isRequest ? 'Send request' : 'Book for free';
  const amount = formatMoney(selection.deposit_cents, currency);
  return isRequest ? `Request for ${amount}` : `Continue to pay ${amount}`;
}

/** @param quote The `Quote` schema. Its `selection` is null when the party has no price. */
export function buildCheckoutPage(quote, fields, partyError) {
  return {
    title: `Book ${quote.package_title}`,
    description: `Book ${quote.package_title} with ${quote.guide_name}. No booking fee.`,
    quote,
    party: {
      rows: listPartyRows(quote, fields),
      seatLimit: quote.slot.seats_available,
      error: partyError,
    },
    items: describeItems(quote.selection?.items ?? [], quote.currency),
    submitLabel: getSubmitLabel(quote),
  };
}

/** For a guide whose payouts are off. */
export function buildPausedPage(quote, guideSlug) {
  return {
    title: 'Online booking is paused',
    description: `${quote.guide_name} isn’t taking online bookings right now. You haven’t been charged.`,
    imageUrl: getCoverUrl(quote),
    link: { label: 'Ask the guide', url: getQuestionPath(guideSlug, quote.slot.package_id) },
  };
}

export function buildUnavailablePage(quote, { hasDraft }) {
  const state = quote.slot.unavailable_reason === 'full' ? 'has sold out' : 'is closed';
  const reassurance = hasDraft ? ' You haven’t been charged, and what you typed is kept.' : '';
  return {
    title: 'No longer available',
    description: `This time ${state}.${reassurance}`,
    imageUrl: getCoverUrl(quote),
    link: { label: 'Pick another time', url: getSlotDayPath(quote.slot) },
  };
}
