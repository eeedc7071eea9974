import { findListedBooking } from '../../src/lib/bookings/bookingCache';
import { createTestQueryClient } from '../support/createTestQueryClient';
import { SLOT } from './fixtures';

const BOOKING = { id: 'booking-1', status: 'confirmed' };

test.each([
  ['a paged list', ['bookings', 'client'], { pages: [{ items: [BOOKING] }] }],
  ['a slot', ['slots', 'guide'], { bookings: [BOOKING] }],
])('finds a booking in %s', (description, queryKey, data) => {
  const queryClient = createTestQueryClient();
  queryClient.setQueryData(queryKey, data);

  expect(findListedBooking(queryClient, BOOKING.id).item).toEqual(BOOKING);
});

test("gives a booking of a week's guest lists its slot's times and its package", () => {
  const queryClient = createTestQueryClient();
  const tripPackage = { package_id: SLOT.package_id, category: 'paddling' };
  queryClient.setQueryData(['calendar', 'week'], {
    slots: [{ ...SLOT, bookings: [BOOKING] }],
    packages: [{ package_id: 'package-2', category: 'hiking' }, tripPackage],
  });

  expect(findListedBooking(queryClient, BOOKING.id).item).toEqual({
    ...BOOKING,
    ...tripPackage,
    starts_at: '2027-06-12T15:00:00Z',
    ends_at: '2027-06-12T18:00:00Z',
    local_date: '2027-06-12',
    local_time: '09:00',
    local_end_date: '2027-06-12',
    local_end_time: '12:00',
    time_zone: 'America/Denver',
    time_zone_abbreviation: 'MDT',
  });
});

test('prefers the most recently fetched copy', () => {
  const queryClient = createTestQueryClient();
  const cancelledBooking = { ...BOOKING, status: 'cancelled' };
  queryClient.setQueryData(['slots', 'old'], { bookings: [BOOKING] }, { updatedAt: 1 });
  queryClient.setQueryData(['slots', 'new'], { bookings: [cancelledBooking] }, { updatedAt: 2 });

  expect(findListedBooking(queryClient, BOOKING.id).item).toEqual(cancelledBooking);
});
