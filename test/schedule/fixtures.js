import { getWeekRange } from '../../src/lib/schedule/calendar';
import { addDaysToDate, toLocalDate } from '../../src/lib/format/dates';
import { createGuideBooking } from '../bookings/fixtures';

export const TODAY = toLocalDate();

const MORNING = {
  starts_at: `${TODAY}T16:00:00.000Z`,
  ends_at: `${TODAY}T19:00:00.000Z`,
  local_date: TODAY,
  local_time: '09:00',
  local_end_date: TODAY,
  local_end_time: '12:00',
  time_zone: 'America/Denver',
  time_zone_abbreviation: 'MST',
};

export function createBooking(overrides) {
  return createGuideBooking({
    ...MORNING,
    client_phone: null,
    contact_note: '',
    party_size: 3,
    attendance: null,
    currency: 'USD',
    amount_cents: 25500,
    due_cents: 0,
    refunded_cents: 0,
    ...overrides,
  });
}

export function createCancellation(overrides) {
  return {
    is_cancelled: false,
    slot_count: 1,
    people_count: 3,
    request_count: 0,
    payment_in_progress_count: 0,
    refund_totals: [{ currency: 'USD', amount_cents: 25500 }],
    cash_totals: [],
    pending_refunds: [],
    failed_refunds: [],
    cash_refunds: [],
    recipients: { reachable_count: 1, unreachable: [] },
    ...overrides,
  };
}

export function createSlot(overrides) {
  return {
    ...MORNING,
    id: 'slot-1',
    package_id: 'package-1',
    package_title: 'Emerald Lake by kayak',
    status: 'open',
    block_reason: '',
    is_on_sale: true,
    is_outdated: false,
    minimum: null,
    waitlist_party_sizes: [],
    is_private: false,
    unavailable_reason: null,
    capacity: 6,
    seats_left: 3,
    seats_held: 0,
    seats_available: 3,
    guest_count: 3,
    free_seat_count: 3,
    checked_in_count: 0,
    due_totals: [],
    bookings: [createBooking()],
    recipients: { reachable_count: 1, unreachable: [] },
    cancellation: createCancellation(),
    allowed_actions: ['edit', 'move', 'cancel', 'message', 'add_booking'],
    ...overrides,
  };
}

/** The stub of the calendar's guest lists or its agenda, with `slots` on today. */
export function createCalendarStub(slots) {
  return ({ params }) => {
    const weekSlots = params.from === getWeekRange(TODAY).from ? slots : [];
    const dates = Array.from({ length: 7 }, (_, index) => addDaysToDate(params.from, index));
    return {
      time_zone: 'America/Denver',
      today: TODAY,
      days: dates.map((date) => ({
        date,
        slot_ids: date === TODAY ? weekSlots.map((slot) => slot.id) : [],
        time_block_ids: [],
        guest_count: 0,
        booked_totals: [],
        is_cancelled: false,
        is_cancellable: date === TODAY && weekSlots.length > 0,
      })),
      slots: weekSlots.map((slot) =>
        slot.bookings.length > 0 ? { revision: '1', ...slot } : slot,
      ),
      time_blocks: [],
    };
  };
}
