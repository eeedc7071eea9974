import { fireEvent, screen } from '@testing-library/react-native';

import { findListedBooking } from '../../src/lib/bookings/bookingCache';
import { getWeekRange } from '../../src/lib/schedule/calendar';
import { addDaysToDate } from '../../src/lib/format/dates';
import CalendarScreen from '../../src/screens/guide/schedule/CalendarScreen';
import {
  CLIENT_USER,
  createErrorResponse,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
  pressButton,
  renderScreen,
} from '../support';
import { PROFILE } from '../catalog/fixtures';
import { createBooking, createSlot, TODAY } from './fixtures';
import { renderCalendar } from './renderScreens';
import { layOutWeekStrip, swipeToWeek } from './weekStrip';

test('a slot opens its guest list', async () => {
  const { getLastNavigation } = await renderCalendar([createSlot()]);

  fireEvent.press(await screen.findByLabelText(/^Emerald Lake by kayak/));

  expect(getLastNavigation()).toEqual({ name: 'SlotBookings', params: { slotId: 'slot-1' } });
});

test('a booking opens its details', async () => {
  const { getLastNavigation } = await renderCalendar([createSlot()]);

  fireEvent.press(await screen.findByText('Jo Park'));

  expect(getLastNavigation()).toEqual({ name: 'GuideBooking', params: { bookingId: 'booking-1' } });
});

test('Add booking passes the selected date', async () => {
  const { getLastNavigation } = await renderCalendar([]);

  fireEvent.press(await screen.findByText('Add booking'));

  expect(getLastNavigation()).toEqual({ name: 'OutsideBooking', params: { date: TODAY } });
});

test("Add booking starts with the package of the day's first slot", async () => {
  const { getLastNavigation } = await renderCalendar([createSlot()]);
  await screen.findByText('Jo Park');

  await pressButton('Add booking');

  expect(getLastNavigation().params).toEqual({ date: TODAY, packageId: 'package-1' });
});

test('a time block keeps its typed reason when its sheet is closed', async () => {
  await renderCalendar([]);
  await pressButton('Block time');
  fireEvent.changeText(await screen.findByLabelText(/^Reason/), 'Dentist');

  await pressButton('Close');
  await pressButton('Block time');

  expect(await screen.findByLabelText(/^Reason/)).toHaveDisplayValue('Dentist');
});

test('a slot with 200 bookings renders 6 of them', async () => {
  const bookings = Array.from({ length: 200 }, (_, index) => createBooking({ id: `${index}` }));

  await renderCalendar([createSlot({ bookings })]);

  expect(await screen.findByText('See all 200 bookings')).toBeOnTheScreen();
  expect(screen.getAllByText('Jo Park')).toHaveLength(6);
});

test('a slot says why clients cannot book it', async () => {
  await renderCalendar([createSlot({ unavailable_reason: 'payouts_disabled' })]);

  expect(await screen.findByText('Not on sale until payouts are connected')).toBeOnTheScreen();
});

test('a failed load offers Retry instead of an empty day', async () => {
  const errorResponse = createErrorResponse(400, 'invalid_input');

  await renderCalendar([], { 'GET /me/calendar/agenda': errorResponse });

  expect(await screen.findByText('Retry')).toBeOnTheScreen();
});

test('a failed load leaves no button floating over Retry', async () => {
  const errorResponse = createErrorResponse(400, 'invalid_input');

  await renderCalendar([], { 'GET /me/calendar/agenda': errorResponse });

  await screen.findByText('Retry');
  expect(screen.queryByText('Add booking')).toBeNull();
});

describe('while the guest lists are loading', () => {
  const renderAgenda = () =>
    renderCalendar([createSlot()], { 'GET /slots/slot-1': PENDING_RESPONSE });

  test('the day shows from the agenda', async () => {
    await renderAgenda();

    expect(await screen.findByText('Jo Park')).toBeOnTheScreen();
  });

  test("the agenda's summary of a booking is not a cached copy of it", async () => {
    const { queryClient } = await renderAgenda();

    await screen.findByText('Jo Park');

    expect(findListedBooking(queryClient, 'booking-1')).toBeUndefined();
  });
});

test('the day shows when its guest lists fail', async () => {
  await renderCalendar([createSlot()], { 'GET /slots/slot-1': NETWORK_FAILURE });

  expect(await screen.findByText('Jo Park')).toBeOnTheScreen();
});

test('a user without a guide profile gets the checklist and no calendar request', async () => {
  const { getRequests } = await renderScreen(CalendarScreen, { user: CLIENT_USER, mode: 'guide' });

  expect(screen.getByText('0 of 4', { exact: false })).toBeOnTheScreen();
  expect(getRequests('GET /me/calendar/agenda')).toEqual([]);
});

describe('a day with one booked and two empty slots', () => {
  const createEmptySlot = (id, overrides) =>
    createSlot({ id, package_title: 'Ridge hike', bookings: [], ...overrides });
  const slots = [
    createEmptySlot('slot-2'),
    createEmptySlot('slot-3', { unavailable_reason: 'overlap' }),
    createSlot(),
  ];

  test('folds the empty ones', async () => {
    await renderCalendar(slots);

    expect(await screen.findByText('1 empty · 1 closed')).toBeOnTheScreen();
    expect(screen.queryByText('Ridge hike')).not.toBeOnTheScreen();
  });

  test('shows them after a press on the fold', async () => {
    await renderCalendar(slots);

    fireEvent.press(await screen.findByText('2 departures without guests'));

    expect(screen.getAllByText('Ridge hike')).toHaveLength(2);
  });
});

test('the checklist shows on a day with a booking', async () => {
  const checklist = { ...PROFILE.checklist, has_shared_link: false };

  await renderCalendar([createSlot()], { 'GET /me/guide-profile': { ...PROFILE, checklist } });

  await screen.findByText('Jo Park');
  expect(await screen.findByText(/\d of 4/)).toBeOnTheScreen();
});

describe('the week strip', () => {
  async function renderWeekStrip() {
    const result = await renderCalendar([createSlot()]);
    await screen.findByText('Jo Park');
    await layOutWeekStrip();
    return result;
  }

  test('selects the first day of the week that is swiped to', async () => {
    const { getLastNavigation } = await renderWeekStrip();

    swipeToWeek(1);

    fireEvent.press(await screen.findByText('Add booking'));
    expect(getLastNavigation().params.date).toBe(addDaysToDate(getWeekRange(TODAY).to, 1));
  });

  test('returns to today when it is swiped back', async () => {
    await renderWeekStrip();
    swipeToWeek(1);
    await screen.findByText('Today');

    swipeToWeek(0);

    expect(await screen.findByText('Jo Park')).toBeOnTheScreen();
  });
});
