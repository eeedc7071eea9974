import { createSlot } from './factories.js';

export const SUNDAY_AT_NINE = '2027-02-07T16:00:00Z';

export async function rescheduleBooking(server, { guide, tripPackage, booking }, startsAt) {
  const slot = await createSlot(server, tripPackage, { starts_at: startsAt });
  await guide.api.post(`/bookings/${booking.id}/reschedule`, { slot_id: slot.id }).expect(200);
}

export function cancelAsGuide({ guide, booking }, input = { refund_cents: 10000 }) {
  return guide.api.post(`/bookings/${booking.id}/cancel`, input).expect(200);
}
