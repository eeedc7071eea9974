import { formatCountdown, formatRequestDeadline } from '../../src/lib/bookings/bookingText';
import { createClientBooking } from './fixtures';

const HAWAII_BOOKING = createClientBooking({
  starts_at: '2027-06-13T02:00:00Z',
  local_date: '2027-06-12',
  local_time: '16:00',
  time_zone: 'Pacific/Honolulu',
  expires_at: '2027-06-10T02:00:00Z',
});

test.each([
  ['2027-06-12T23:00:00Z', 'Today'],
  ['2027-06-12T09:00:00Z', 'Tomorrow'],
  ['2027-06-14T02:00:00Z', 'Under way'],
])('at %s, a trip in Hawaii at 16:00 on 12 June reads "%s"', (now, expectedText) => {
  expect(formatCountdown(HAWAII_BOOKING, Date.parse(now))).toBe(expectedText);
});

test("names the device's zone on the deadline of a request in another zone", () => {
  expect(formatRequestDeadline(HAWAII_BOOKING)).toMatch(/ your time$/);
});
