import { screen, waitFor } from '@testing-library/react-native';

import RescheduleBookingScreen from '../../src/screens/guide/bookings/RescheduleBookingScreen';
import {
  createErrorResponse,
  createPage,
  GUIDE_USER,
  pressButton,
  pressByRole,
  renderScreen,
} from '../support';
import { createGuideBooking, SLOT } from './fixtures';

const ROUTE = 'POST /bookings/booking-1/reschedule';

function renderReschedule(slotOverrides, api) {
  const slot = { ...SLOT, id: 'slot-2', local_time: '13:00', ...slotOverrides };
  return renderScreen(RescheduleBookingScreen, {
    user: GUIDE_USER,
    params: { bookingId: 'booking-1' },
    api: {
      'GET /bookings/booking-1': createGuideBooking(),
      'GET /packages/package-1/slots': createPage([SLOT, slot]),
      ...api,
    },
  });
}

test('disables a slot whose held seats leave too few for the party', async () => {
  await renderReschedule({ seats_left: 3, seats_held: 2 });

  expect(await screen.findByRole('radio', { name: /1 seat left/ })).toBeDisabled();
});

test('says what to do when the package has no other slot', async () => {
  await renderReschedule({}, { 'GET /packages/package-1/slots': createPage([SLOT]) });

  expect(await screen.findByText(/^Add a departure from your Calendar/)).toBeOnTheScreen();
});

test('leads to the guest list when the package has no other slot', async () => {
  const api = { 'GET /packages/package-1/slots': createPage([SLOT]) };
  const { getLastNavigation } = await renderReschedule({}, api);

  await pressButton('Guest list');

  expect(getLastNavigation()).toEqual({ name: 'SlotBookings', params: { slotId: 'slot-1' } });
});

test('sends ignore_conflicts once the guide confirms a slot_conflict', async () => {
  const conflict = createErrorResponse(409, 'slot_conflict', { details: { reason: 'blocked' } });
  const { getRequests, hasGoneBack } = await renderReschedule(
    { seats_available: 0, unavailable_reason: 'blocked' },
    { [ROUTE]: ({ body }) => (body.ignore_conflicts ? createGuideBooking() : conflict) },
  );

  await pressByRole('radio', /Blocked/);
  await pressButton(/^Move to/);
  await pressButton('Move anyway');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(getRequests(ROUTE).map(({ body }) => body.ignore_conflicts)).toEqual([false, true]);
});
