import { screen, waitFor } from '@testing-library/react-native';

import ClientBookingScreen from '../../src/screens/client/ClientBookingScreen';
import GuideBookingScreen from '../../src/screens/guide/bookings/GuideBookingScreen';
import {
  createErrorResponse,
  NETWORK_FAILURE,
  pressButton,
  pressByRole,
  renderScreen,
} from '../support';
import { createClientBooking, createGuideBooking } from './fixtures';

/** The booking is `before` until `route` is requested, and `after` from then on. */
function renderChangingBooking(Screen, { before, route, response, after }) {
  let booking = before;
  function applyAction() {
    booking = after;
    return response;
  }
  return renderScreen(Screen, {
    params: { bookingId: 'booking-1' },
    api: { 'GET /bookings/booking-1': () => booking, [route]: applyAction },
  });
}

describe('a recorded payment whose response is lost', () => {
  const route = 'POST /bookings/booking-1/payments';
  const unpaidBooking = createGuideBooking({
    source: 'outside',
    allowed_actions: ['record_payment'],
    due_cents: 10_000,
  });

  async function recordWithLostResponse(after) {
    const scenario = { before: unpaidBooking, route, response: NETWORK_FAILURE, after };
    const { getRequests } = await renderChangingBooking(GuideBookingScreen, scenario);
    await pressButton('Record payment');
    await pressByRole('radio', 'Half');
    await pressButton('Record $50.00');
    await screen.findByText(/can’t reach Trailhand/);

    return async function countKeys() {
      await waitFor(() => expect(getRequests(route)).toHaveLength(2));
      return new Set(getRequests(route).map(({ headers }) => headers['Idempotency-Key'])).size;
    };
  }

  test('repeats its key when it is sent again from the same sheet', async () => {
    const countKeys = await recordWithLostResponse({ ...unpaidBooking, due_cents: 5000 });
    await screen.findByText('$50.00 due');

    await pressButton('Record $50.00');

    expect(await countKeys()).toBe(1);
  });

  test('leaves a new key to the next payment, once the screen shows the first', async () => {
    const countKeys = await recordWithLostResponse({ ...unpaidBooking, due_cents: 5000 });
    await screen.findByText('$50.00 due');

    await pressButton('Close');
    await pressButton('Record payment');
    await pressButton('Record $50.00');

    expect(await countKeys()).toBe(2);
  });

  test('repeats its key in a reopened sheet while the booking could not be refetched', async () => {
    const countKeys = await recordWithLostResponse(NETWORK_FAILURE);

    await pressButton('Close');
    await pressButton('Record payment');
    await pressByRole('radio', 'Half');
    await pressButton('Record $50.00');

    expect(await countKeys()).toBe(1);
  });
});

test('confirms a cancellation that succeeded although its response was lost', async () => {
  await renderChangingBooking(ClientBookingScreen, {
    before: createClientBooking(),
    route: 'POST /bookings/booking-1/cancel',
    response: NETWORK_FAILURE,
    after: createClientBooking({
      lifecycle_status: 'cancelled',
      end_reason: 'cancelled_by_client',
      is_upcoming: false,
      allowed_actions: [],
    }),
  });

  await pressButton('Cancel trip');
  await pressButton('Cancel and get $100.00 back');

  expect(await screen.findByText('Trip cancelled')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Keep my trip' })).toBeNull();
});

test('says that a request was approved before it could be withdrawn', async () => {
  await renderChangingBooking(ClientBookingScreen, {
    before: createClientBooking({ lifecycle_status: 'pending', allowed_actions: ['withdraw'] }),
    route: 'POST /bookings/booking-1/withdraw',
    response: createErrorResponse(409, 'action_not_allowed'),
    after: createClientBooking(),
  });

  await pressButton('Withdraw request');
  await pressButton('Yes, withdraw it');

  expect(await screen.findByText(/^Nora has just approved your request/)).toBeOnTheScreen();
  expect(screen.queryByText('Cancel this trip?')).toBeNull();
});
