import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import CalendarScreen from '../../src/screens/guide/schedule/CalendarScreen';
import SlotBookingsScreen from '../../src/screens/guide/schedule/SlotBookingsScreen';
import {
  createErrorResponse,
  GUIDE_USER,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
  renderScreen,
} from '../support';
import {
  createBooking,
  createCalendarStub,
  createCancellation,
  createSlot,
  TODAY,
} from './fixtures';
import { renderSlot } from './renderScreens';

const ATTENDANCE_ROUTE = 'PUT /bookings/booking-1/attendance';

async function pressText(text) {
  await userEvent.press(await screen.findByText(text));
}

function CalendarThenGuestList({ navigation }) {
  const [params, setParams] = useState();
  const navigate = (routeName, routeParams) => setParams(routeParams);
  const Screen = params ? SlotBookingsScreen : CalendarScreen;
  return <Screen navigation={{ ...navigation, navigate }} route={{ params }} />;
}

describe('while its own request is pending', () => {
  async function openFromCalendar(slot, responses) {
    const result = await renderScreen(CalendarThenGuestList, {
      user: GUIDE_USER,
      api: {
        'GET /me/calendar/agenda': createCalendarStub([slot]),
        'GET /slots/slot-1': () => responses.shift() ?? PENDING_RESPONSE,
      },
    });
    await pressText('Emerald Lake by kayak');
    return result;
  }

  test('a booked slot opens from its saved copy', async () => {
    await openFromCalendar(createSlot(), [createSlot()]);

    expect(await screen.findByLabelText('Check in Jo Park')).toBeOnTheScreen();
  });

  test('an empty slot opens from the agenda', async () => {
    await openFromCalendar(createSlot({ bookings: [] }), []);

    expect(await screen.findByText('No guests yet')).toBeOnTheScreen();
  });

  test('the two weeks are not loaded again', async () => {
    const { getRequests } = await openFromCalendar(createSlot(), [createSlot()]);

    await screen.findByLabelText('Check in Jo Park');
    expect(getRequests('GET /me/calendar/agenda')).toHaveLength(2);
  });
});

test('a check-in shows before the server answers', async () => {
  await renderSlot(createSlot(), { [ATTENDANCE_ROUTE]: PENDING_RESPONSE });

  fireEvent.press(await screen.findByLabelText('Check in Jo Park'));

  await waitFor(() => expect(screen.getByLabelText('Check in Jo Park')).toBeChecked());
});

test('a check-in that fails is reverted', async () => {
  await renderSlot(createSlot(), { [ATTENDANCE_ROUTE]: NETWORK_FAILURE });

  fireEvent.press(await screen.findByLabelText('Check in Jo Park'));

  await screen.findByText(/can’t reach Trailhand/);
  await waitFor(() => expect(screen.getByLabelText('Check in Jo Park')).not.toBeChecked());
});

test('a guest can be marked as a no-show', async () => {
  const { getRequests } = await renderSlot(createSlot(), { [ATTENDANCE_ROUTE]: createBooking() });

  await pressText('Jo Park · 3');
  await pressText('Mark as no-show');

  await waitFor(() =>
    expect(getRequests(ATTENDANCE_ROUTE)).toMatchObject([{ body: { attendance: 'no_show' } }]),
  );
});

test('Add a walk-up passes the slot', async () => {
  const { getLastNavigation } = await renderSlot(createSlot());

  await pressText('Add a walk-up');

  expect(getLastNavigation()).toEqual({
    name: 'OutsideBooking',
    params: { slotId: 'slot-1' },
  });
});

test('a move that overlaps another trip is sent again with ignore_conflicts', async () => {
  const details = { package_title: 'Ridge hike', local_date: TODAY, local_time: '10:00' };
  const { getRequests } = await renderSlot(createSlot(), {
    'PATCH /slots/slot-1': ({ body }) =>
      body.ignore_conflicts ? createSlot() : createErrorResponse(409, 'slot_conflict', { details }),
  });
  await pressText('Move this departure');
  fireEvent.press(await screen.findByLabelText(/^Start time/));
  await pressText('PM');
  await pressText(/^Set /);
  await pressText('Move departure');

  await pressText('Move anyway');

  await screen.findByText('Departure moved');
  const flags = getRequests('PATCH /slots/slot-1').map(({ body }) => body.ignore_conflicts);
  expect(flags).toEqual([false, true]);
});

test('the cancel sheet states the refund before anything is sent', async () => {
  const { getRequests } = await renderSlot(createSlot());

  await pressText('Cancel and refund everyone');

  expect(await screen.findByText('Cancel and refund $255.00')).toBeOnTheScreen();
  expect(getRequests('POST /slots/slot-1/cancel')).toEqual([]);
});

test('a cancelled slot records cash as handed back', async () => {
  const cashRefund = {
    booking_id: 'booking-1',
    client_name: 'Eli Moss',
    amount_cents: 17000,
    currency: 'USD',
  };
  const cancellation = createCancellation({ is_cancelled: true, cash_refunds: [cashRefund] });
  const { getRequests } = await renderSlot(createSlot({ status: 'cancelled', cancellation }), {
    'POST /bookings/booking-1/refund': createBooking(),
  });

  await pressText('Handed back');

  await waitFor(() =>
    expect(getRequests('POST /bookings/booking-1/refund')).toMatchObject([
      { body: { amount_cents: 17000 } },
    ]),
  );
});

test.each(['Move this departure', 'Cancel and refund everyone'])(
  'the sheet of "%s" keeps its message when it is closed',
  async (actionLabel) => {
    await renderSlot(createSlot());
    await pressText(actionLabel);
    fireEvent.changeText(await screen.findByLabelText(/^Message to guests/), 'Storm at noon.');
    fireEvent.press(screen.getByLabelText('Close'));
    expect(screen.queryByLabelText(/^Message to guests/)).toBeNull();

    await pressText(actionLabel);

    expect(await screen.findByDisplayValue('Storm at noon.')).toBeOnTheScreen();
  },
);

test('an edit of the seats sends no status, which could reopen a block made elsewhere', async () => {
  const { getRequests } = await renderSlot(createSlot(), { 'PATCH /slots/slot-1': createSlot() });
  await pressText('Edit');
  fireEvent.press(await screen.findByLabelText('Increase Seats'));

  await pressText('Save');

  await screen.findByText('Departure saved');
  expect(getRequests('PATCH /slots/slot-1')[0].body).toEqual({ capacity: 7 });
});
