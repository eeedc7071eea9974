export const SLOT = {
  id: 'slot-1',
  package_id: 'package-1',
  starts_at: '2027-06-12T15:00:00Z',
  ends_at: '2027-06-12T18:00:00Z',
  local_date: '2027-06-12',
  local_time: '09:00',
  local_end_date: '2027-06-12',
  local_end_time: '12:00',
  time_zone: 'America/Denver',
  time_zone_abbreviation: 'MDT',
  status: 'open',
  capacity: 4,
  seats_left: 4,
  seats_held: 0,
  seats_available: 4,
  unavailable_reason: null,
  minimum: null,
};

const TERMS = {
  package_title: 'Emerald Lake by kayak',
  category: 'paddling',
  cover_url: null,
  pricing_unit: 'person',
  unit_price_cents: 5000,
  currency: 'USD',
  free_cancellation_until: {
    at: '2027-06-11T15:00:00Z',
    local_date: '2027-06-11',
    local_time: '09:00',
    time_zone_abbreviation: 'MDT',
  },
};

/** The items of a party at $50 each. */
export function createItems(partySize) {
  const item = { kind: 'base', option_id: null, name: '', unit_price_cents: 5000 };
  return [{ ...item, quantity: partySize, amount_cents: partySize * 5000 }];
}

export const PRICE_LIST = {
  pricing_unit: 'person',
  unit_price_cents: 5000,
  price_name: '',
  price_options: [],
  included_guest_count: null,
  extra_guest_cents: 0,
};

/** The quote of 2 people for $100. */
export function createQuote(overrides) {
  return {
    ...TERMS,
    slot: SLOT,
    guide_id: 'guide-1',
    guide_name: 'Nora Lind',
    meeting_point_name: 'North boat ramp',
    booking_mode: 'instant',
    ...PRICE_LIST,
    deposit_percent: 100,
    questions: [],
    terms_version: 'version-1',
    changed_terms: [],
    booked_seat_count: 0,
    selection: {
      party_size: 2,
      options: [],
      items: createItems(2),
      amount_cents: 10_000,
      deposit_cents: 10_000,
    },
    selection_error: null,
    totals: [1, 2, 3, 4].map((size) => ({ party_size: size, amount_cents: size * 5000 })),
    ...overrides,
  };
}

/** A confirmed $100 card booking for 2 people, as its client sees it. */
export function createClientBooking(overrides) {
  return {
    ...SLOT,
    ...TERMS,
    id: 'booking-1',
    slot_id: SLOT.id,
    reference: 'TH-7K2M9Q',
    role: 'client',
    source: 'app',
    status: 'confirmed',
    lifecycle_status: 'confirmed',
    end_reason: null,
    is_upcoming: true,
    is_declinable: false,
    can_message: true,
    is_capturing: false,
    allowed_actions: ['cancel'],
    expires_at: null,
    created_at: '2027-06-01T18:00:00.000Z',
    package_url: 'https://api.example.com/p/package-1',
    equipment_notes: 'Water and a sun hat',
    meeting_point: { name: 'North boat ramp', directions: '', lat: 48.4, lng: -114.3 },
    guide: {
      id: 'guide-1',
      display_name: 'Nora Lind',
      slug: 'nora',
      photo_url: null,
      phone: '+14065550123',
    },
    guide_message: '',
    client_id: 'client-1',
    client_name: 'Jo Park',
    client_phone: '+14065550142',
    client_email: 'jo@example.com',
    is_client_reachable: true,
    is_email_withheld: false,
    answers: [],
    guest_form: null,
    guests: [],
    contact_note: '',
    party_size: 2,
    attendance: null,
    review: null,
    items: createItems(2),
    amount_cents: 10_000,
    deposit_percent: 100,
    deposit_cents: 10_000,
    deposit_due_cents: 0,
    paid_cents: 10_000,
    payment_pending_cents: 0,
    waived_cents: 0,
    written_off_cents: 0,
    tip_cents: 0,
    due_cents: 0,
    refunded_cents: 0,
    refund_pending_cents: 0,
    failed_refund_cents: 0,
    failed_tip_refund_cents: 0,
    cash_owed_cents: 0,
    refundable_cents: 10_000,
    recorded_cents: 0,
    recorded_tip_cents: 0,
    cancellation_cash_cents: 0,
    cancellation_refund_cents: 10_000,
    payments: [
      {
        id: 'payment-1',
        created_at: '2027-06-01T18:00:00.000Z',
        kind: 'charge',
        method: 'card',
        purpose: 'trip',
        is_correction: false,
        amount_cents: 10_000,
        local_date: '2027-06-01',
      },
    ],
    ...overrides,
  };
}

export function createGuideBooking(overrides) {
  return createClientBooking({
    role: 'guide',
    allowed_actions: ['reschedule', 'cancel', 'refund'],
    ...overrides,
  });
}

export const CHECKOUT_IN_PROGRESS = {
  id: 'checkout-0',
  slot_id: SLOT.id,
  package_title: TERMS.package_title,
  party_size: 2,
  amount_cents: 10_000,
  currency: 'USD',
  local_date: SLOT.local_date,
  local_time: SLOT.local_time,
  time_zone: SLOT.time_zone,
  time_zone_abbreviation: SLOT.time_zone_abbreviation,
};

/** The preview of no change to createClientBooking. */
export function createChangePreview(overrides) {
  return {
    ...PRICE_LIST,
    currency: 'USD',
    is_changed: false,
    max_party_size: 2,
    party_size: 2,
    options: [],
    items: createItems(2),
    amount_cents: 10_000,
    due_cents: 0,
    refund_cents: 0,
    refund_cash_cents: 0,
    free_cancellation_until: TERMS.free_cancellation_until,
    ...overrides,
  };
}
