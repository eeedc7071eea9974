import { CURRENCY_EXPONENTS } from '../../../domain/payments/currencies.js';
import { getMapUrl } from '../../../domain/urls.js';
import { describeItems } from '../partials/party.js';
import { buildPath, getBookingPath } from '../paths.js';
import { describeEvent, describePayment, describeState, describeStatus } from './bookingText.js';

const TIP_PERCENTS = [10, 15, 20];

/** Shares of the total, rounded to whole units. A free trip has none. */
function listTipPresets(booking) {
  const unitCents = 10 ** CURRENCY_EXPONENTS[booking.currency];
  return TIP_PERCENTS.map((percent) => ({
    percent,
    amountCents: Math.round((booking.amount_cents * percent) / 100 / unitCents) * unitCents,
  })).filter(({ amountCents }) => amountCents > 0);
}

/** @param booking The `Booking` schema. */
export function buildBookingPage(booking, { isLinkHolder, eventName }) {
  // The client of an outside booking may have no account, and signing in would not give it to them.
  const hasAccount = booking.client_id !== null;

  return {
    title: booking.package_title,
    appPath: hasAccount || booking.role === 'guide' ? `b/${booking.id}` : undefined,
    booking,
    isLinkHolder,
    status: describeStatus(booking),
    bookingBanner: describeEvent(booking, eventName) ?? describeState(booking),
    isAllowed: (action) => booking.allowed_actions.includes(action),
    hasAccount,
    items: describeItems(booking.items, booking.currency),
    describePayment,
    tipPresets: listTipPresets(booking),
    mapUrl: getMapUrl(booking.meeting_point),
  };
}

/** The same for a booking that does not exist, so it reveals nothing. */
export function buildNoAccessPage(bookingId, user, hasLink) {
  const signInPath = buildPath('/sign-in', { next: getBookingPath(bookingId) });
  const page = { appPath: `b/${bookingId}`, signInPath };
  if (hasLink) {
    const description =
      'A link stops working 30 days after the trip, or when the booking’s email changes. If you booked online, sign in with that email. Otherwise, ask your guide.';
    return { ...page, title: 'This link no longer works', description };
  }
  if (user) {
    const description = `You’re signed in as ${user.email}. It may belong to another email.`;
    return { ...page, title: 'We can’t find this booking', description };
  }
  const description = 'Use the email that you booked with. We send a code to confirm it.';
  return { ...page, title: 'Sign in to see your booking', description };
}
