import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import HandoverScreen from '../../src/screens/account/HandoverScreen';
import GuideBookingScreen from '../../src/screens/guide/bookings/GuideBookingScreen';
import AcceptHandoverScreen from '../../src/screens/guide/handovers/AcceptHandoverScreen';
import OfferHandoverScreen from '../../src/screens/guide/handovers/OfferHandoverScreen';
import { PACKAGE } from '../catalog/fixtures';
import {
  createErrorResponse,
  createPage,
  GUIDE_USER,
  pressButton,
  pressByRole,
  renderScreen,
} from '../support';
import { createGuideBooking, createItems, createQuote } from './fixtures';

const RECEIVER = {
  id: 'guide-2',
  display_name: 'Sam Hale',
  area_name: 'Bozeman',
  photo_url: null,
  has_payouts: true,
};
const BOOKING = { id: 'booking-1', client_name: 'Jo Park', party_size: 2, refusal_code: null };
const OFFERED_HANDOVER = {
  id: 'handover-1',
  role: 'receiver',
  state: 'offered',
  end_reason: null,
  allowed_actions: ['accept', 'decline'],
  expires_at: '2099-06-10T15:00:00.000Z',
  sender: { display_name: 'Nora Lind', slug: 'nora-lind', photo_url: null },
  receiver: { display_name: 'Sam Hale', slug: 'sam-hale', photo_url: null },
  has_payouts: true,
  party_size: 2,
  items: createItems(2),
  original_trip: {
    package_id: 'package-9',
    package_title: 'Morning float',
    amount_cents: 10000,
    currency: 'USD',
    local_date: '2099-06-12',
    local_time: '09:00',
    time_zone: 'America/Denver',
    time_zone_abbreviation: 'MDT',
  },
  client_name: null,
  booking_id: null,
  new_booking_id: null,
  is_booking_confirmed: true,
};

function listBodies(requests, route) {
  return requests.filter((request) => request.route === route).map((request) => request.body);
}

test.each([
  ['hides', [], 0],
  ['shows', [RECEIVER], 1],
])("a booking %s handing over by the guide's endorsements", async (verb, receivers, rowCount) => {
  const booking = createGuideBooking();

  await renderScreen(GuideBookingScreen, {
    user: GUIDE_USER,
    params: { bookingId: booking.id },
    api: {
      [`GET /bookings/${booking.id}`]: booking,
      'GET /me/handover-options': { receivers, handovers: [], bookings: [BOOKING] },
    },
  });
  await screen.findByText(booking.client_name);

  await waitFor(() =>
    expect(screen.queryAllByText('Hand over to another guide')).toHaveLength(rowCount),
  );
});

test('an offer leaves out the booking whose client is unreachable', async () => {
  const walkUp = { ...BOOKING, id: 'booking-2', refusal_code: 'handover_client_unreachable' };
  const { requests } = await renderScreen(OfferHandoverScreen, {
    user: GUIDE_USER,
    params: { slotId: 'slot-1' },
    api: {
      'GET /me/handover-options': {
        receivers: [RECEIVER],
        handovers: [],
        bookings: [BOOKING, walkUp],
      },
      'POST /handovers': createPage([]),
    },
  });
  await screen.findByText(/^Can’t be asked/);

  await pressByRole('radio', /Sam Hale/);
  await pressButton('Ask Sam');

  expect(listBodies(requests, 'POST /handovers')).toEqual([
    { receiver_id: 'guide-2', booking_ids: ['booking-1'] },
  ]);
});

test('a receiver without payouts cannot accept', async () => {
  await renderScreen(HandoverScreen, {
    user: GUIDE_USER,
    params: { handoverId: 'handover-1' },
    api: { 'GET /handovers/handover-1': { ...OFFERED_HANDOVER, has_payouts: false } },
  });

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeDisabled();
});

test('accepting sends ignore_conflicts only after the warning', async () => {
  const route = 'POST /handovers/handover-1/accept';
  const { requests } = await renderScreen(AcceptHandoverScreen, {
    user: GUIDE_USER,
    params: { handoverId: 'handover-1' },
    api: {
      'GET /handovers/handover-1': OFFERED_HANDOVER,
      'GET /me/packages': createPage([{ ...PACKAGE, next_slot: null, upcoming_booking_count: 0 }]),
      [route]: createErrorResponse(409, 'slot_conflict', { details: { reason: 'overlap' } }),
    },
  });

  await pressButton('Hold the seats and ask the guest');
  await pressButton('Hold the seats anyway');

  expect(listBodies(requests, route)).toMatchObject([
    { amount_cents: 10000, local_time: '09:00', ignore_conflicts: false },
    { ignore_conflicts: true },
  ]);
});

test("going back asks before it discards the client's answers", async () => {
  const question = {
    id: 'diet',
    label: 'Any allergies?',
    kind: 'text',
    choices: [],
    is_required: true,
    scope: 'booking',
  };
  const handover = {
    ...OFFERED_HANDOVER,
    role: 'client',
    state: 'accepted',
    allowed_actions: ['pay', 'decline'],
    quote: createQuote({ questions: [question] }),
  };
  await renderScreen(HandoverScreen, {
    params: { handoverId: 'handover-1' },
    api: { 'GET /handovers/handover-1': handover },
  });
  fireEvent.changeText(await screen.findByLabelText('Any allergies?'), 'Peanuts');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
