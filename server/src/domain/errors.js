// The catalogue of error codes. openapi.yaml lists them, and the app has wording for each.

/** The HTTP status of each value of `error.code`. */
export const ERROR_STATUSES = {
  // Any operation
  invalid_input: 400,
  unauthenticated: 401,
  guide_profile_required: 403,
  not_found: 404,
  method_not_allowed: 405,
  idempotency_key_reused: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  // Accounts
  account_suspended: 403,
  code_expired: 400,
  code_incorrect: 400,
  credentials_incorrect: 401,
  deletion_blocked: 409,
  mail_unavailable: 503,

  // Catalog
  package_has_bookings: 409,
  package_has_checkout: 409,

  // Schedule
  calendar_too_large: 400,
  package_limit_reached: 400,
  seats_available: 409,
  slot_cancelled: 409,
  slot_conflict: 409,
  slot_ended: 409,
  slot_exists: 409,
  slot_full: 409,
  slot_limit_reached: 400,
  slot_payment_in_progress: 409,
  slot_started: 409,
  slot_unchanged: 409,
  waitlist_limit_reached: 400,

  // Bookings
  action_not_allowed: 409,
  amount_below_paid: 409,
  booking_has_review_invite: 409,
  booking_not_scheduled: 409,
  change_needs_guide: 409,
  change_period_ended: 409,
  currency_locked: 409,
  own_package: 409,
  payments_changed: 409,
  failed_refund_changed: 409,
  price_changed: 409,
  refund_changed: 409,
  request_duplicate: 409,
  request_expired: 409,
  request_limit: 409,
  slot_unavailable: 409,
  terms_changed: 409,

  // Payments
  amount_rejected: 409,
  capture_failed: 402,
  card_declined: 402,
  checkout_expired: 409,
  correction_exceeds_recorded: 409,
  gateway_unavailable: 503,
  payment_exceeds_due: 409,
  payment_failed: 402,
  payment_in_progress: 409,
  payment_incomplete: 402,
  payout_onboarding_failed: 502,
  payouts_disabled: 409,
  payouts_unavailable: 409,
  refund_exceeds_balance: 409,
  refund_failed: 402,
  tip_unavailable: 409,

  // Handovers
  handover_changed: 409,
  handover_client_unreachable: 409,
  handover_exists: 409,
  handover_needs_payouts: 409,
  handover_not_endorsed: 409,
  handover_not_upcoming: 409,
  handover_receiver_unavailable: 409,

  // Reviews
  already_replied: 409,
  already_reviewed: 409,
  booking_not_completed: 409,
  client_not_invitable: 409,
  invite_expired: 409,
  invite_other_client: 403,
  invite_own_trip: 409,
  invite_revoked: 409,
  invite_unknown: 404,
  invite_used: 409,
  self_endorsement: 409,
  trip_required: 409,

  // Messages
  conversation_closed: 409,
  self_conversation: 409,

  // Clients and import
  client_accounts_differ: 409,
  client_has_upcoming_booking: 409,
  client_notes_too_long: 409,
  import_changed: 409,
  import_content_too_large: 413,
  import_date_order_required: 409,
  import_file_empty: 400,
  import_file_too_large: 413,
  import_file_unreadable: 400,
  import_finished: 409,
  import_quote_unclosed: 400,
  import_too_many_rows: 400,
  import_undo_expired: 409,

  // Waivers
  guest_forms_complete: 409,
  waiver_changed: 409,

  // Safety
  own_content: 409,
  self_block: 409,
};

/** The values of `error.fields.*.code`. */
export const FIELD_ERROR_CODES = [
  'capacity_below_booked',
  'client_email_taken',
  'currency_unsupported',
  'date_in_future',
  'date_range_too_long',
  'email_undeliverable',
  'end_before_start',
  'facebook_url_wrong_domain',
  'guest_price_per_group',
  'guests_exceed_party',
  'instagram_url_wrong_domain',
  'invalid',
  'invalid_date_range',
  'invalid_email',
  'invalid_phone',
  'invalid_yearly_season',
  'link_invalid',
  'link_not_https',
  'option_unknown',
  'paid_exceeds_total',
  'password_incorrect',
  'paying_guest_required',
  'photo_invalid',
  'photo_limit_reached',
  'photo_too_many_pixels',
  'price_name_repeated',
  'required',
  'slug_invalid',
  'slug_reserved',
  'slug_taken',
  'start_in_past',
  'time_zone_unknown',
  'too_few',
  'too_large',
  'too_long',
  'too_many',
  'too_short',
  'too_small',
  'total_too_large',
  'trip_not_ended',
  'verification_required',
];

/** An error that is safe to send to the caller. The app words it by `code` and `details`. */
export class ApiError extends Error {
  /** @param {keyof typeof ERROR_STATUSES} code */
  constructor(code, message, details) {
    super(message);
    if (!Object.hasOwn(ERROR_STATUSES, code)) {
      throw new TypeError(`error code ${code} is not in ERROR_STATUSES`);
    }
    this.status = ERROR_STATUSES[code];
    this.code = code;
    this.details = details;
  }
}

/** @param {Record<string, { code: string, message: string, limit?: number }>} fields */
export function createInvalidInputError(fields) {
  const messages = Object.values(fields).map((field) => field.message);
  return Object.assign(new ApiError('invalid_input', messages.join('; ')), { fields });
}

/** One input is invalid. `limit` is the bound that it exceeded, if any. */
export function createFieldError(field, code, message, limit) {
  if (!FIELD_ERROR_CODES.includes(code)) {
    throw new TypeError(`field error code ${code} is not in FIELD_ERROR_CODES`);
  }
  return createInvalidInputError({ [field]: { code, message, limit } });
}

/** The resource does not exist, or belongs to someone else. */
export function createNotFoundError(resourceName, identifier) {
  return new ApiError('not_found', `${resourceName} ${identifier} was not found`);
}
