import { formatMoney } from '../formats.js';
import { describeItems, listPartyRows } from '../partials/party.js';
import { buildPath, getCoverPath } from '../paths.js';

function getTripPath({ slot }) {
  return buildPath(`/p/${slot.package_id}`, { date: slot.local_date });
}

function getSubmitLabel({ selection, booking_mode: bookingMode, currency }) {
  if (!selection) return 'Continue';
  const isRequest = bookingMode === 'request';
  if (selection.amount_cents === 0) return isRequest ? 'Send request' : 'Book for free';
  const amount = formatMoney(selection.deposit_cents, currency);
  return isRequest ? `Continue to request · ${amount}` : `Continue to pay ${amount}`;
}

/** @param quote The `Quote` schema. Its `selection` is null when the party has no price. */
export function buildCheckoutPage(quote, fields, partyError) {
  return {
    title: `Book ${quote.package_title}`,
    description: `Book ${quote.package_title} with ${quote.guide_name}. No booking fee.`,
    quote,
    tripPath: getTripPath(quote),
    party: {
      rows: listPartyRows(quote, fields),
      seatLimit: quote.slot.seats_available,
      error: partyError,
    },
    items: describeItems(quote.selection?.items ?? [], quote.currency),
    submitLabel: getSubmitLabel(quote),
  };
}

export function buildUnavailablePage(quote) {
  const page = { imageUrl: quote.cover_url ?? getCoverPath(quote.category) };
  const reason = quote.slot.unavailable_reason;
  if (reason === 'payouts_disabled') {
    return {
      ...page,
      title: 'Online booking is paused',
      description: `${quote.guide_name} isn’t taking online bookings right now. You haven’t been charged.`,
      link: { label: 'Back to the trip', url: getTripPath(quote) },
    };
  }
  return {
    ...page,
    title: 'No longer available',
    description: `This time ${reason === 'full' ? 'has sold out' : 'is closed'}, and you haven’t been charged. What you typed is kept for another time.`,
    link: { label: 'Pick another time', url: getTripPath(quote) },
  };
}
