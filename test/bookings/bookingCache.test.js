import { findListedBooking } from '../../src/lib/bookings/bookingCache';
import { createTestQueryClient } from '../support/createTestQueryClient';

const BOOKING = { id: 'booking-1', status: 'confirmed' };

test.each([
  ['a paged list', ['bookings', 'client'], { pages: [{ items: [BOOKING] }] }],
  ['a slot', ['slots', 'guide'], { bookings: [BOOKING] }],
  ['a saved guest list', ['guestLists', 'slot-1'], { bookings: [BOOKING] }],
])('finds a booking in %s', (description, queryKey, data) => {
  const queryClient = createTestQueryClient();
  queryClient.setQueryData(queryKey, data);

  expect(findListedBooking(queryClient, BOOKING.id).item).toEqual(BOOKING);
});

test('prefers the most recently fetched copy', () => {
  const queryClient = createTestQueryClient();
  const cancelledBooking = { ...BOOKING, status: 'cancelled' };
  queryClient.setQueryData(['slots', 'old'], { bookings: [BOOKING] }, { updatedAt: 1 });
  queryClient.setQueryData(['slots', 'new'], { bookings: [cancelledBooking] }, { updatedAt: 2 });

  expect(findListedBooking(queryClient, BOOKING.id).item).toEqual(cancelledBooking);
});
