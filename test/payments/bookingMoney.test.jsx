import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import BookingPaymentScreen from '../../src/screens/client/BookingPaymentScreen';
import ClientBookingScreen from '../../src/screens/client/ClientBookingScreen';
import GuideBookingScreen from '../../src/screens/guide/bookings/GuideBookingScreen';
import { createClientBooking, createGuideBooking } from '../bookings/fixtures';
import {
  createErrorResponse,
  GUIDE_USER,
  NETWORK_FAILURE,
  pressButton,
  renderScreen,
} from '../support';

const UNPAID = {
  source: 'outside',
  deposit_percent: 30,
  deposit_cents: 3000,
  deposit_due_cents: 3000,
  paid_cents: 0,
  refundable_cents: 0,
  due_cents: 10_000,
  payments: [],
};

function renderBooking(Screen, booking, { api, params } = {}) {
  return renderScreen(Screen, {
    ...(booking.role === 'guide' && { user: GUIDE_USER }),
    params: { bookingId: booking.id, ...params },
    api: { 'GET /bookings/booking-1': booking, ...api },
  });
}

async function readSentBody({ getRequests }, route) {
  await waitFor(() => expect(getRequests(route)).toHaveLength(1));
  return getRequests(route)[0].body;
}

describe('the guide', () => {
  test('requests the deposit by default, and shares its link', async () => {
    const booking = createGuideBooking({ ...UNPAID, allowed_actions: ['request_payment'] });
    const link = {
      url: 'https://api.example.com/pay/token',
      amount_cents: 3000,
      currency: 'USD',
      expires_at: '2027-07-12T18:00:00Z',
      is_client_notified: true,
    };
    const { services } = await renderBooking(GuideBookingScreen, booking, {
      params: { firstAction: 'request_payment' },
      api: { 'POST /bookings/booking-1/payment-requests': link },
    });

    await pressButton('Send a link for $30.00');
    await pressButton('Share link');

    expect(services.share.shareText).toHaveBeenCalledWith({
      message: 'Pay $30.00 for Emerald Lake by kayak by card:',
      url: link.url,
    });
  });

  test('writes off what is due', async () => {
    const booking = createGuideBooking({ ...UNPAID, allowed_actions: ['write_off'] });
    const route = 'POST /bookings/booking-1/write-off';
    const view = await renderBooking(GuideBookingScreen, booking, { api: { [route]: booking } });

    await pressButton('Write off what’s due');
    await pressButton('Write off $100.00');

    expect(await readSentBody(view, route)).toEqual({ amount_cents: 10_000 });
  });

  test('sends a failed refund of a tip again', async () => {
    const booking = createGuideBooking({ tip_cents: 2000, failed_tip_refund_cents: 2000 });
    const route = 'POST /bookings/booking-1/refund';
    const view = await renderBooking(GuideBookingScreen, booking, { api: { [route]: booking } });

    await pressButton('Retry the $20.00 refund');

    expect(await readSentBody(view, route)).toEqual({
      amount_cents: 2000,
      purpose: 'tip',
      is_retry: true,
    });
  });

  test('is told that a retry without a response may have gone through', async () => {
    const booking = createGuideBooking({ failed_refund_cents: 2000 });
    const api = { 'POST /bookings/booking-1/refund': NETWORK_FAILURE };
    await renderBooking(GuideBookingScreen, booking, { api });

    await pressButton('Retry the $20.00 refund');

    expect(await screen.findByText('The refund may have gone through')).toBeOnTheScreen();
  });

  test('is told when a failed refund was settled after the screen loaded', async () => {
    const booking = createGuideBooking({ failed_refund_cents: 2000 });
    const api = {
      'POST /bookings/booking-1/refund': createErrorResponse(409, 'failed_refund_changed'),
    };
    await renderBooking(GuideBookingScreen, booking, { api });

    await pressButton('Retry the $20.00 refund');

    expect(await screen.findByText(/nothing more was sent/)).toBeOnTheScreen();
  });

  test.each([
    ['refund', { failed_refund_cents: 2000 }],
    ['refund_tip', { tip_cents: 2000, failed_tip_refund_cents: 2000 }],
  ])('is offered no new %s beside the retry of a failed one', async (action, amounts) => {
    const booking = createGuideBooking({ ...amounts, allowed_actions: [action] });

    await renderBooking(GuideBookingScreen, booking);

    await screen.findByRole('button', { name: 'Retry the $20.00 refund' });
    expect(screen.queryByRole('button', { name: /^Refund/ })).toBeNull();
  });

  test('records that a failed refund of a tip was paid another way', async () => {
    const booking = createGuideBooking({ tip_cents: 2000, failed_tip_refund_cents: 2000 });
    const route = 'POST /bookings/booking-1/refund';
    const view = await renderBooking(GuideBookingScreen, booking, { api: { [route]: booking } });

    await pressButton('I paid it back another way');
    await pressButton('Record $20.00 refund');

    const body = await readSentBody(view, route);
    expect(body).toEqual({ amount_cents: 2000, purpose: 'tip', method: 'cash' });
  });

  test('sees a partial write-off on the receipt of an unpaid booking', async () => {
    const amounts = { due_cents: 6000, waived_cents: 4000, written_off_cents: 4000 };

    await renderBooking(GuideBookingScreen, createGuideBooking({ ...UNPAID, ...amounts }), {});

    expect(await screen.findByText('Written off')).toBeOnTheScreen();
  });

  test('sees a tip below the balance that it is no part of', async () => {
    const [charge] = createGuideBooking().payments;
    const tip = { ...charge, id: 'payment-2', purpose: 'tip', amount_cents: 1500 };
    const booking = createGuideBooking({ payments: [charge, tip], due_cents: 2000 });

    await renderBooking(GuideBookingScreen, booking);

    const lines = await screen.findAllByText(/^(Left to pay|Tip · )/);
    expect(lines.map((line) => line.props.children)).toEqual(['Left to pay', 'Tip · Jun 1']);
  });

  test('undoes a write-off', async () => {
    const booking = createGuideBooking({
      waived_cents: 4000,
      written_off_cents: 4000,
      allowed_actions: ['undo_write_off'],
    });
    const route = 'POST /bookings/booking-1/undo-write-off';
    const view = await renderBooking(GuideBookingScreen, booking, { api: { [route]: booking } });

    await pressButton('Undo the write-off');
    await pressButton('Make $40.00 due again');

    expect(await readSentBody(view, route)).toEqual({});
  });

  test('hands back owed cash without touching the card', async () => {
    const booking = createGuideBooking({ recorded_cents: 2500, cash_owed_cents: 2500 });
    const route = 'POST /bookings/booking-1/refund';
    const view = await renderBooking(GuideBookingScreen, booking, { api: { [route]: booking } });

    await pressButton('I’ve handed it back');
    await pressButton('Record $25.00 refund');

    expect(await readSentBody(view, route)).toEqual({ amount_cents: 2500, method: 'cash' });
  });

  test('is not offered to hand back cash again after a lost response', async () => {
    let booking = createGuideBooking({ recorded_cents: 2500, cash_owed_cents: 2500 });
    function settleRefund() {
      booking = createGuideBooking();
      return NETWORK_FAILURE;
    }
    const api = {
      'GET /bookings/booking-1': () => booking,
      'POST /bookings/booking-1/refund': settleRefund,
    };
    await renderBooking(GuideBookingScreen, booking, { api });

    await pressButton('I’ve handed it back');
    await pressButton('Record $25.00 refund');

    await waitFor(() => expect(screen.queryByText(/^Record .* refund$/)).toBeNull());
  });

  test("sees the server's division of a refund of card and cash payments", async () => {
    const api = {
      'GET /bookings/booking-1/refund-preview': { card_cents: 1200, cash_cents: 3800 },
    };
    await renderBooking(GuideBookingScreen, createGuideBooking({ recorded_cents: 4000 }), { api });

    await pressButton('Refund');

    expect(await screen.findByText('$12.00')).toBeOnTheScreen();
    expect(screen.getByText('$38.00')).toBeOnTheScreen();
  });

  test('is offered Retry when the preview of a refund fails', async () => {
    const api = { 'GET /bookings/booking-1/refund-preview': NETWORK_FAILURE };
    await renderBooking(GuideBookingScreen, createGuideBooking({ recorded_cents: 4000 }), { api });

    await pressButton('Refund');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test("sees the server's default date of a payment", async () => {
    const booking = createGuideBooking({ ...UNPAID, allowed_actions: ['record_payment'] });
    const dates = { default_paid_on: '2027-01-08', max_paid_on: '2027-01-10' };
    await renderBooking(GuideBookingScreen, booking, {
      params: { firstAction: 'record_payment' },
      api: { 'GET /me/payment-dates': dates },
    });

    expect(await screen.findByRole('button', { name: 'Date, Fri, Jan 8' })).toBeOnTheScreen();
  });
});

describe('the client', () => {
  test('sees the amount that is due now when the balance has changed', async () => {
    const booking = createClientBooking({ ...UNPAID, allowed_actions: ['pay'] });
    const details = { due_cents: 7000, currency: 'USD' };
    const refusal = createErrorResponse(409, 'payment_exceeds_due', { details });
    await renderBooking(BookingPaymentScreen, booking, {
      params: { purpose: 'trip' },
      api: { 'POST /bookings/booking-1/checkouts': refusal },
    });

    await pressButton('Pay $100.00');

    expect(await screen.findByText(/The amount due is now \$70\.00/)).toBeOnTheScreen();
  });

  test('can tip more than the trip cost', async () => {
    const booking = createClientBooking({ allowed_actions: ['tip'] });
    await renderBooking(BookingPaymentScreen, booking, { params: { purpose: 'tip' } });

    fireEvent.changeText(await screen.findByLabelText('Tip amount'), '150');

    expect(await screen.findByRole('button', { name: 'Tip $150.00' })).toBeEnabled();
  });

  test("is told the receipt's time zone when it is not the device's", async () => {
    await renderBooking(
      ClientBookingScreen,
      createClientBooking({ time_zone: 'Pacific/Honolulu' }),
    );

    expect(await screen.findByText('Dates are in Honolulu time.')).toBeOnTheScreen();
  });
});
