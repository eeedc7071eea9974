import { screen, waitFor } from '@testing-library/react-native';

import ChangePartyScreen from '../../src/screens/account/ChangePartyScreen';
import { createErrorResponse, NETWORK_FAILURE, pressButton, renderScreen } from '../support';
import { createChangePreview, createClientBooking, createItems } from './fixtures';

const ROUTE = 'PATCH /bookings/booking-1';

/** The server holds a party of 2 until it receives the change, and then answers `response`. */
function renderChange(response) {
  let bookedSize = 2;
  function getPreview({ params: { party_size: partySize } }) {
    return createChangePreview({
      is_changed: partySize !== bookedSize,
      party_size: partySize,
      items: createItems(partySize),
      amount_cents: partySize * 5000,
      refund_cents: Math.max(bookedSize - partySize, 0) * 5000,
    });
  }
  function applyChange({ body }) {
    bookedSize = body.party_size;
    return response;
  }
  return renderScreen(ChangePartyScreen, {
    params: { bookingId: 'booking-1' },
    api: {
      'GET /bookings/booking-1': createClientBooking(),
      'GET /bookings/booking-1/change-preview': getPreview,
      [ROUTE]: applyChange,
    },
  });
}

async function removeGuest() {
  await pressButton('Decrease Party size');
  await pressButton('Save and get $50.00 back');
}

test('sends the total that the client saw', async () => {
  const { getRequests } = await renderChange(createClientBooking());

  await removeGuest();

  expect(getRequests(ROUTE)[0].body).toMatchObject({ party_size: 1, expected_amount_cents: 5000 });
});

test('lets a client raise nothing above what is booked', async () => {
  await renderChange();

  expect(await screen.findByRole('button', { name: 'Increase Party size' })).toBeDisabled();
});

test.each([
  ['change_period_ended', /^Free cancellation has ended/],
  ['price_changed', /the total would be \$60\.00/],
])('explains a %s', async (code, expectedText) => {
  const details = { amount_cents: 6000, currency: 'USD' };
  await renderChange(createErrorResponse(409, code, { details }));

  await removeGuest();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('closes after a change that succeeded although its response was lost', async () => {
  const { hasGoneBack } = await renderChange(NETWORK_FAILURE);

  await removeGuest();

  await waitFor(() => expect(hasGoneBack()).toBe(true));
});
