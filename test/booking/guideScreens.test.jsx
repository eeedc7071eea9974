import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import GuideBookingScreen from '../../src/screens/guide/GuideBookingScreen';
import RescheduleBookingScreen from '../../src/screens/guide/RescheduleBookingScreen';
import { createErrorResponse, GUIDE_USER, renderScreen } from '../support';
import { createGuideBooking, createPage, SLOT } from './fixtures';

const OUTSIDE_BOOKING = createGuideBooking({
  source: 'outside',
  paid_cents: 4000,
  refundable_cents: 4000,
  due_cents: 6000,
  allowed_actions: ['refund', 'record_payment', 'edit'],
});

function renderWithBooking(Screen, booking, api) {
  return renderScreen(Screen, {
    user: GUIDE_USER,
    params: { bookingId: booking.id },
    api: { 'GET /bookings/booking-1': booking, ...api },
  });
}

/** Renders the guide's screen, and returns a function that awaits the body sent to `action`. */
async function renderWithAction(booking, action) {
  const route = `POST /bookings/booking-1/${action}`;
  const { getRequests, services } = await renderWithBooking(GuideBookingScreen, booking, {
    [route]: booking,
  });
  return async function getSentBody() {
    await waitFor(() => expect(services.haptics.notifySuccess).toHaveBeenCalled());
    return getRequests(route)[0].body;
  };
}

async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

describe('the guide’s booking', () => {
  test('sends a full refund with "Also cancel the trip" as a cancellation', async () => {
    const getSentBody = await renderWithAction(createGuideBooking(), 'cancel');

    await pressControl('Refund');
    await pressControl('Full $100', 'radio');
    fireEvent(await screen.findByLabelText('Also cancel the trip'), 'valueChange', true);
    await pressControl('Refund $100.00 and cancel');

    expect(await getSentBody()).toEqual({ refund_cents: 10_000 });
  });

  test('cancels with refund_cents 0 when the guide keeps the payment', async () => {
    const getSentBody = await renderWithAction(createGuideBooking(), 'cancel');

    await pressControl('Cancel');
    await pressControl('No refund', 'radio');
    await pressControl('Cancel without a refund');

    expect(await getSentBody()).toMatchObject({ refund_cents: 0 });
  });

  test('sends a payment recorded by mistake with is_correction', async () => {
    const getSentBody = await renderWithAction(OUTSIDE_BOOKING, 'refund');

    await pressControl('Refund');
    fireEvent(await screen.findByLabelText('I recorded this by mistake'), 'valueChange', true);
    await pressControl('Mark $40.00 as unpaid');

    expect(await getSentBody()).toEqual({ amount_cents: 4000, is_correction: true });
  });

  test('records the whole amount due by default', async () => {
    const getSentBody = await renderWithAction(OUTSIDE_BOOKING, 'payments');

    await pressControl('Record payment');
    await pressControl('Record $60.00');

    expect(await getSentBody()).toEqual({ amount_cents: 6000 });
  });

  test('shows the progress of a capture in place of Approve', async () => {
    const overrides = { lifecycle_status: 'pending', is_capturing: true, allowed_actions: [] };
    await renderWithBooking(GuideBookingScreen, createGuideBooking(overrides));

    expect(await screen.findByText('Approved. Charging the card')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });
});

describe('Reschedule', () => {
  const ROUTE = 'POST /bookings/booking-1/reschedule';

  function renderReschedule(slotOverrides, api) {
    const slot = { ...SLOT, id: 'slot-2', local_time: '13:00', ...slotOverrides };
    return renderWithBooking(RescheduleBookingScreen, createGuideBooking(), {
      'GET /packages/package-1/slots': createPage([SLOT, slot]),
      ...api,
    });
  }

  test('disables a slot whose held seats leave too few for the party', async () => {
    await renderReschedule({ seats_left: 3, seats_held: 2 });

    expect(await screen.findByRole('radio', { name: /1 seat left/ })).toBeDisabled();
  });

  test('sends ignore_conflicts once the guide confirms a slot_conflict', async () => {
    const conflict = createErrorResponse(409, 'slot_conflict', { details: { reason: 'blocked' } });
    const { getRequests, hasGoneBack } = await renderReschedule(
      { seats_available: 0, unavailable_reason: 'blocked' },
      { [ROUTE]: ({ body }) => (body.ignore_conflicts ? createGuideBooking() : conflict) },
    );

    await pressControl(/Blocked/, 'radio');
    await pressControl(/^Move to/);
    await pressControl('Move anyway');

    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(getRequests(ROUTE).map(({ body }) => body.ignore_conflicts)).toEqual([false, true]);
  });
});
