import { formatCount, formatMoney } from './formats.js';

// The site's wording of the codes in domain/errors.js. A function takes the error's `details`.

const TERM_NAMES = {
  time: 'the time',
  prices: 'the prices',
  deposit: 'the deposit',
  cancellation: 'the cancellation terms',
  booking_mode: 'how it is booked',
  meeting_point: 'the meeting point',
};

function describeChangedTerms({ changed_terms: terms = [] } = {}) {
  const names = new Intl.ListFormat('en').format(
    terms.map((term) => TERM_NAMES[term] ?? 'its terms'),
  );
  return `Your guide changed ${names || 'this trip'} while you were booking. You haven’t been charged. Check the details, then continue.`;
}

function describeShortage({ seats_available: seatCount, party_size: partySize } = {}) {
  const isPartyTooLarge = seatCount > 0 && partySize > seatCount;
  if (!isPartyTooLarge) return 'These seats are no longer available. You haven’t been charged.';
  return `This time has only ${formatCount(seatCount, 'seat')} left, and you haven’t been charged. Make your party smaller, or pick another time.`;
}

/** A lockout lasts from seconds to a day. */
function describeRateLimit({ limit_name: limitName, limit, retry_after_seconds: seconds } = {}) {
  if (!seconds) return 'Too many tries. Try again later.';
  const minuteCount = Math.ceil(seconds / 60);
  const wait =
    minuteCount > 60
      ? formatCount(Math.ceil(minuteCount / 60), 'hour')
      : formatCount(minuteCount, 'minute');
  const limitTexts = {
    messages: `You can send ${limit} messages an hour.`,
    new_conversations: `You can start ${limit} conversations a day.`,
  };
  return `${limitTexts[limitName] ?? 'Too many tries for now.'} Try again in ${wait}.`;
}

const ERROR_TEXT = {
  // Any page
  action_not_allowed: 'This booking has changed, so that’s no longer possible.',
  cross_origin_form: 'Nothing was changed. Open the page on Trailhand and try again.',
  internal_error: 'Something went wrong on our side. Try again in a moment.',
  invalid_input: 'Some details need another look.',
  not_found: 'Check the link for a typo. What it led to may also have been removed.',
  payload_too_large: 'That’s too large to send.',
  rate_limited: describeRateLimit,
  service_unavailable: 'Trailhand is unavailable for a moment. Try again shortly.',

  // Accounts
  account_suspended: 'This account is suspended. Contact support if you think that’s a mistake.',
  code_expired: 'That code no longer works. Ask for a new one.',
  code_incorrect: 'That code isn’t right. Check the newest email and try again.',
  deletion_blocked: 'A trip, payment or refund is still open, so nothing was deleted.',
  mail_unavailable: 'We couldn’t send the email. Try again in a moment.',

  // Waitlists
  seats_available: 'There’s room for your party now, so you can book straight away.',
  waitlist_limit_reached: ({ limit }) =>
    `You can be on up to ${limit} waitlists. Leave one in My trips first.`,

  // Bookings
  booking_not_scheduled: 'This trip is no longer booked, so there’s nothing to add.',
  change_needs_guide: 'Only your guide can make that change. Get in touch with them.',
  change_period_ended: 'Free cancellation has ended, so only your guide can change this booking.',
  own_package: 'This is your own trip. To put someone on it, add a booking in the app.',
  price_changed: ({ amount_cents: amountCents, currency }) =>
    `The total is now ${formatMoney(amountCents, currency)}. Check it before you continue.`,
  refund_changed: 'Your refund has changed. Check it before you cancel.',
  request_duplicate: 'You’ve already asked for this time. You’ll find the request in My trips.',
  request_expired: 'This request ran out of time, and the card wasn’t charged.',
  request_limit:
    'You have 3 requests waiting for this guide. Wait for an answer, or withdraw one in My trips.',
  slot_unavailable: describeShortage,
  terms_changed: describeChangedTerms,

  // Payments
  amount_rejected: 'The card processor can’t take this amount. You haven’t been charged.',
  capture_failed: 'The card couldn’t be charged, so the request was declined.',
  card_declined: ({ reason }) => `${reason} You haven’t been charged.`,
  checkout_expired: 'The payment page timed out, and you haven’t been charged. Please try again.',
  gateway_unavailable: 'We can’t reach the card processor. Try again in a few minutes.',
  payment_exceeds_due: 'The amount due has changed, and you haven’t been charged.',
  payment_failed: 'Your card couldn’t be charged. Try again with another card.',
  payment_in_progress: 'A payment for this booking is still going through. Try again in a minute.',
  payment_incomplete: 'The payment wasn’t finished, and you haven’t been charged.',
  payouts_disabled: 'This guide can’t take payments right now. You haven’t been charged.',
  tip_unavailable: 'You can tip once the trip has ended.',

  // Handovers
  handover_changed:
    'This offer has changed, so that’s no longer possible. You haven’t been charged.',
  handover_needs_payouts: 'Connect payouts in the app first, so that the guest can pay you.',
  slot_conflict: 'You have a block or another booking at that time. Send it again to go ahead.',
  slot_full: ({ seats_available: seatCount }) =>
    `That trip has room for only ${seatCount} at that time.`,

  // Waivers
  guest_forms_complete:
    'Your form wasn’t saved, because everyone in this party has already sent one.',
  waiver_changed: 'Your guide has just changed the waiver. Read the new text before you sign.',

  // Messages
  conversation_closed: 'You can’t message this person anymore.',
  self_conversation: 'This is your own profile. Your guests ask their questions here.',

  // Reviews
  already_reviewed: 'This trip already has a review.',
  booking_not_completed: 'A trip can be reviewed once it has ended.',
  invite_unknown: 'Check that you opened the whole link, or ask your guide for a new one.',
};

const FIELD_ERROR_TEXT = {
  invalid: 'Check this and try again.',
  invalid_email: 'Enter an email like name@example.com.',
  invalid_phone: 'Enter the full number with its country code, like +1 406 555 0123.',
  paying_guest_required: 'Include at least one paying guest.',
  required: 'Fill this in.',
  start_in_past: 'Choose a time that is still ahead.',
  too_few: ({ limit }) => `Add at least ${limit}.`,
  too_large: ({ limit }) => `Enter ${limit} or less.`,
  too_long: ({ limit }) => `Use ${limit} characters or fewer.`,
  too_small: ({ limit }) => `Enter ${limit} or more.`,
  total_too_large: 'That total is too large for one booking. Choose a smaller party.',
};

function resolveText(text, details) {
  return typeof text === 'function' ? text(details) : text;
}

export function getErrorText({ code, details }) {
  return resolveText(ERROR_TEXT[code] ?? 'That didn’t work. Please try again.', details);
}

function getFieldErrorText(fieldError) {
  return resolveText(FIELD_ERROR_TEXT[fieldError.code] ?? FIELD_ERROR_TEXT.invalid, fieldError);
}

/** Returns `alert` for the top of a form, and `fieldErrors`, the text for each field by name. */
export function describeFormError(error) {
  const fields = Object.entries(error.fields ?? {});
  return {
    code: error.code,
    details: error.details,
    alert: getErrorText(error),
    fieldErrors: Object.fromEntries(
      fields.map(([name, field]) => [name, getFieldErrorText(field)]),
    ),
  };
}
