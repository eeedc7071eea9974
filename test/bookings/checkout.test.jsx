import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import CheckoutScreen from '../../src/screens/client/CheckoutScreen';
import {
  createErrorResponse,
  createFieldErrorResponse,
  createPage,
  NETWORK_FAILURE,
  pressButton,
  renderScreen,
} from '../support';
import { CHECKOUT_IN_PROGRESS, createClientBooking, createQuote, SLOT } from './fixtures';

const CHECKOUT = {
  id: 'checkout-1',
  checkout_url: 'https://pay.example.com/1',
  presentation_mode: 'webview',
  return_url: 'https://api.example.com/return',
  amount_cents: 10_000,
  currency: 'USD',
};
const NEW_BOOKING_ROUTE = {
  name: 'ClientBooking',
  params: { bookingId: 'booking-1', isNew: true },
};

function renderCheckout({ quote, api, ...options } = {}) {
  return renderScreen(CheckoutScreen, {
    params: { packageId: 'package-1', slotId: SLOT.id, partySize: 2 },
    api: { 'GET /slots/slot-1/quote': createQuote(quote), 'POST /checkouts': CHECKOUT, ...api },
    ...options,
  });
}

async function payByCard(buttonName = 'Pay $100.00') {
  await pressButton(buttonName);
  fireEvent(await screen.findByTestId('web-page'), 'return', CHECKOUT.return_url);
}

test('sends the displayed total as expected_amount_cents', async () => {
  const { getRequests } = await renderCheckout();

  await pressButton('Pay $100.00');
  await screen.findByTestId('web-page');

  expect(getRequests('POST /checkouts')[0].body).toMatchObject({
    party_size: 2,
    expected_amount_cents: 10_000,
    expected_currency: 'USD',
    terms_version: 'version-1',
  });
});

test('warns that a trip past its free cancellation period is non-refundable', async () => {
  await renderCheckout({ quote: { free_cancellation_until: null } });

  expect(await screen.findByText('Non-refundable')).toBeOnTheScreen();
});

test('pays in the system browser when the gateway asks for it', async () => {
  const { services, getLastNavigation } = await renderCheckout({
    api: {
      'POST /checkouts': { ...CHECKOUT, presentation_mode: 'browser' },
      'POST /bookings': createClientBooking(),
    },
  });

  await pressButton('Pay $100.00');

  await waitFor(() => expect(getLastNavigation()).toEqual(NEW_BOOKING_ROUTE));
  expect(services.browser.openFlow).toHaveBeenCalledWith(CHECKOUT.checkout_url);
});

test('shows an error when the system browser does not open', async () => {
  await renderCheckout({
    api: { 'POST /checkouts': { ...CHECKOUT, presentation_mode: 'browser' } },
    services: { browser: { openFlow: () => Promise.reject(new Error('no browser is installed')) } },
  });

  await pressButton('Pay $100.00');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
});

test('repeats POST /bookings after a lost response', async () => {
  const respond = jest.fn(() => createClientBooking()).mockReturnValueOnce(NETWORK_FAILURE);
  const { getLastNavigation } = await renderCheckout({ api: { 'POST /bookings': respond } });

  await payByCard();

  await waitFor(() => expect(getLastNavigation()).toEqual(NEW_BOOKING_ROUTE));
});

test('continues the same checkout after a declined card', async () => {
  const details = { reason: 'Your card was declined.' };
  const { getRequests } = await renderCheckout({
    api: { 'POST /bookings': createErrorResponse(402, 'card_declined', { details }) },
  });
  await payByCard();

  await pressButton('Try another card');
  await screen.findByTestId('web-page');

  expect(getRequests('POST /checkouts')).toHaveLength(1);
});

test('creates a new checkout after one has expired', async () => {
  const { getRequests } = await renderCheckout({
    api: { 'POST /bookings': createErrorResponse(409, 'checkout_expired') },
  });
  await payByCard();

  await pressButton('Pay $100.00');
  await screen.findByTestId('web-page');

  expect(getRequests('POST /checkouts')).toHaveLength(2);
});

test.each([
  [409, 'price_changed', 'The total is now $120.00. Check it before you pay.'],
  [503, 'gateway_unavailable', 'Card payments are down'],
])('explains a %i %s', async (status, code, expectedText) => {
  const details = { amount_cents: 12_000, currency: 'USD' };
  await renderCheckout({
    api: { 'POST /checkouts': createErrorResponse(status, code, { details }) },
  });

  await pressButton('Pay $100.00');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('shows a rejected phone number beside its field', async () => {
  await renderCheckout({
    api: { 'POST /checkouts': createFieldErrorResponse('client_phone', 'invalid_phone') },
  });

  await pressButton('Pay $100.00');

  expect(await screen.findByText(/^Enter the full number/)).toBeOnTheScreen();
});

test('offers no payment when the guide has not connected payouts', async () => {
  const slot = { ...SLOT, seats_available: 0, unavailable_reason: 'payouts_disabled' };
  await renderCheckout({ quote: { slot, totals: [] } });

  expect(await screen.findByText(/can’t take bookings in the app yet/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
});

test('counts a child as one more seat of the party', async () => {
  const child = { id: 'child', name: 'Child', price_cents: 2500, kind: 'guest' };
  const { getRequests } = await renderCheckout({ quote: { price_options: [child] } });

  await pressButton('Increase Child');

  await waitFor(() =>
    expect(getRequests('GET /slots/slot-1/quote').at(-1).params).toEqual({
      party_size: 3,
      options: '[{"id":"child","quantity":1}]',
      terms_version: 'version-1',
    }),
  );
});

test('charges the deposit, and shows the balance', async () => {
  const selection = { ...createQuote().selection, deposit_cents: 3000 };
  await renderCheckout({ quote: { deposit_percent: 30, selection } });

  expect(await screen.findByRole('button', { name: 'Pay $30.00 deposit' })).toBeOnTheScreen();
  expect(screen.getByText('$70.00')).toBeOnTheScreen();
});

test('names the total beside the button of a deposit', async () => {
  const selection = { ...createQuote().selection, deposit_cents: 3000 };
  await renderCheckout({ quote: { deposit_percent: 30, selection } });

  expect(await screen.findByText(/^Total \$100\.00 · \$70\.00 due by/)).toBeOnTheScreen();
});

test('shows what changed after a terms_changed', async () => {
  const changes = { booking_mode: 'request', changed_terms: ['booking_mode'] };
  await renderCheckout({
    api: {
      'GET /slots/slot-1/quote': ({ params }) => createQuote(params.terms_version && changes),
      'POST /checkouts': createErrorResponse(409, 'terms_changed'),
    },
  });

  await pressButton('Pay $100.00');

  expect(await screen.findByText('Bookings now need Nora’s approval.')).toBeOnTheScreen();
});

test.each([
  ['booked', { quote: { booked_seat_count: 2 } }],
  ['being paid for', { api: { 'GET /me/checkouts': createPage([CHECKOUT_IN_PROGRESS]) } }],
])('asks before a second booking of a slot that is %s', async (description, options) => {
  const { getRequests } = await renderCheckout(options);
  await screen.findByRole('button', { name: 'My Trips' });

  await pressButton('Pay $100.00');

  expect(await screen.findByText('Book this time again?')).toBeOnTheScreen();
  expect(getRequests('POST /checkouts')).toEqual([]);
});
