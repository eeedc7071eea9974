import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import GuideBookingScreen from '../../src/screens/guide/bookings/GuideBookingScreen';
import {
  createErrorResponse,
  GUIDE_USER,
  pressButton,
  pressByRole,
  renderScreen,
} from '../support';
import { createGuideBooking, SLOT } from './fixtures';
import { REVIEW_INVITE } from '../reviews/fixtures';

const OUTSIDE_BOOKING = createGuideBooking({
  source: 'outside',
  paid_cents: 4000,
  refundable_cents: 4000,
  recorded_cents: 4000,
  due_cents: 6000,
  allowed_actions: ['refund', 'record_payment', 'edit'],
});

function renderBooking(booking, api) {
  return renderScreen(GuideBookingScreen, {
    user: GUIDE_USER,
    params: { bookingId: booking.id },
    api: { 'GET /bookings/booking-1': booking, ...api },
  });
}

/** Renders the guide's screen, and returns a function that awaits the body sent to `action`. */
async function renderWithAction(booking, action) {
  const route = `POST /bookings/booking-1/${action}`;
  const { getRequests, services } = await renderBooking(booking, { [route]: booking });
  return async function waitForSentBody() {
    await waitFor(() => expect(services.haptics.notifySuccess).toHaveBeenCalled());
    return getRequests(route)[0].body;
  };
}

describe('the payment actions', () => {
  test('sends a full refund with "Also cancel the trip" as a cancellation', async () => {
    const waitForSentBody = await renderWithAction(createGuideBooking(), 'cancel');

    await pressButton('Refund');
    await pressByRole('radio', 'Full $100');
    fireEvent(await screen.findByLabelText('Also cancel the trip'), 'valueChange', true);
    await pressButton('Refund $100.00 and cancel');

    expect(await waitForSentBody()).toEqual({ refund_cents: 10_000, expected_paid_cents: 10_000 });
  });

  test('cancels with refund_cents 0 when the guide keeps the payment', async () => {
    const waitForSentBody = await renderWithAction(createGuideBooking(), 'cancel');

    await pressButton('Cancel');
    await pressByRole('radio', 'No refund');
    await pressButton('Cancel without a refund');

    expect(await waitForSentBody()).toMatchObject({ refund_cents: 0 });
  });

  test('sends a payment recorded by mistake with is_correction', async () => {
    const waitForSentBody = await renderWithAction(OUTSIDE_BOOKING, 'refund');

    await pressButton('Refund');
    fireEvent(await screen.findByLabelText('I recorded this by mistake'), 'valueChange', true);
    await pressButton('Mark $40.00 as unpaid');

    expect(await waitForSentBody()).toEqual({ amount_cents: 4000, is_correction: true });
  });

  test('records the whole amount due by default', async () => {
    const waitForSentBody = await renderWithAction(OUTSIDE_BOOKING, 'payments');

    await pressButton('Record payment');
    await pressButton('Record $60.00');

    expect(await waitForSentBody()).toEqual({ amount_cents: 6000, method: 'cash' });
  });

  test('shows the progress of a capture in place of Approve', async () => {
    const overrides = { lifecycle_status: 'pending', is_capturing: true, allowed_actions: [] };
    await renderBooking(createGuideBooking(overrides));

    expect(await screen.findByText('Approved. Charging the card')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
  });
});

describe('a typed message', () => {
  test.each([
    ['Cancel', {}],
    ['Decline', { lifecycle_status: 'pending', allowed_actions: ['approve', 'decline'] }],
  ])('stays when the %s sheet is closed', async (buttonName, overrides) => {
    const booking = createGuideBooking({ expires_at: SLOT.starts_at, ...overrides });
    await renderBooking(booking);
    await pressButton(buttonName);
    fireEvent.changeText(await screen.findByLabelText(/^Message for Jo/), 'The river is too high.');
    await pressButton('Close');

    await pressButton(buttonName);

    expect(await screen.findByDisplayValue('The river is too high.')).toBeOnTheScreen();
  });
});

describe('the rows', () => {
  const INVITE_ROUTE = 'POST /bookings/booking-1/review-invites';
  const COMPLETED_BOOKING = createGuideBooking({
    lifecycle_status: 'completed',
    allowed_actions: ['invite_review'],
  });

  test('Guest list opens the booking’s slot', async () => {
    const { getLastNavigation } = await renderBooking(createGuideBooking());

    await pressButton('Guest list');

    expect(getLastNavigation()).toEqual({ name: 'SlotBookings', params: { slotId: 'slot-1' } });
  });

  test('Edit booking opens the outside booking’s form', async () => {
    const { getLastNavigation } = await renderBooking(OUTSIDE_BOOKING);

    await pressButton('Edit booking');

    expect(getLastNavigation()).toEqual({
      name: 'OutsideBooking',
      params: { bookingId: 'booking-1' },
    });
  });

  test('Invite to review confirms the emailed invite', async () => {
    await renderBooking(COMPLETED_BOOKING, {
      [INVITE_ROUTE]: { ...REVIEW_INVITE, channel: 'email', client_name: 'Jo Park' },
    });

    await pressButton('Invite to review');

    expect(await screen.findByText('Invite emailed to Jo Park')).toBeOnTheScreen();
  });

  test('Invite to review names the daily limit', async () => {
    await renderBooking(COMPLETED_BOOKING, {
      [INVITE_ROUTE]: createErrorResponse(429, 'rate_limited', { details: { limit: 100 } }),
    });

    await pressButton('Invite to review');

    expect(await screen.findByText(/100 invites/)).toBeOnTheScreen();
  });

  test('Block blocks the client after a confirmation', async () => {
    const route = 'PUT /me/blocked-users/client-1';
    let isBlocked = false;
    const { getRequests } = await renderBooking(createGuideBooking(), {
      'GET /bookings/booking-1': () => createGuideBooking({ can_message: !isBlocked }),
      [route]: () => {
        isBlocked = true;
      },
    });

    await pressButton('Block Jo');
    await pressButton('Block');

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Block Jo' })).toBeNull());
    expect(getRequests(route)).toHaveLength(1);
  });
});
