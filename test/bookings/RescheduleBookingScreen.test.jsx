import { screen, waitFor } from '@testing-library/react-native';

import RescheduleBookingScreen from '../../src/screens/account/RescheduleBookingScreen';
import {
  createErrorResponse,
  createPage,
  GUIDE_USER,
  pressButton,
  pressByRole,
  renderScreen,
} from '../support';
import { createChangePreview, createClientBooking, createGuideBooking, SLOT } from './fixtures';

const ROUTE = 'PATCH /bookings/booking-1';
const SLOTS_ROUTE = 'GET /bookings/booking-1/slots';

function renderReschedule(slotOverrides, api) {
  const slot = { ...SLOT, id: 'slot-2', local_time: '13:00', conflict: null, ...slotOverrides };
  return renderScreen(RescheduleBookingScreen, {
    user: GUIDE_USER,
    params: { bookingId: 'booking-1' },
    api: {
      'GET /bookings/booking-1': createGuideBooking(),
      [SLOTS_ROUTE]: createPage([slot]),
      ...api,
    },
  });
}

test('disables a slot with too few seats for the party', async () => {
  await renderReschedule({ seats_available: 1 });

  expect(await screen.findByRole('radio', { name: /1 seat left/ })).toBeDisabled();
});

test('asks the guide for any date and time when the package has no other slot', async () => {
  await renderReschedule({}, { [SLOTS_ROUTE]: createPage([]) });

  expect(await screen.findByRole('button', { name: /^Start time/ })).toBeOnTheScreen();
});

test('sends ignore_conflicts once the guide confirms a slot_conflict', async () => {
  const conflict = createErrorResponse(409, 'slot_conflict', { details: { reason: 'blocked' } });
  const { getRequests, hasGoneBack } = await renderReschedule(
    { conflict: 'blocked' },
    { [ROUTE]: ({ body }) => (body.ignore_conflicts ? createGuideBooking() : conflict) },
  );

  await pressByRole('radio', /Blocked/);
  await pressButton(/^Move to/);
  await pressButton('Move anyway');

  await waitFor(() => expect(hasGoneBack()).toBe(true));
  expect(getRequests(ROUTE).map(({ body }) => body.ignore_conflicts)).toEqual([false, true]);
});

test('warns a client whose move would end free cancellation', async () => {
  const preview = createChangePreview({ free_cancellation_until: null });
  await renderReschedule(
    {},
    {
      'GET /bookings/booking-1': createClientBooking(),
      'GET /bookings/booking-1/change-preview': preview,
    },
  );

  await pressByRole('radio', /1:00 PM/);

  expect(await screen.findByText(/too soon for free cancellation/)).toBeOnTheScreen();
});
