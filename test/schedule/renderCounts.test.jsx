import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as AgendaRow from '../../src/components/calendar/AgendaRow';
import * as PaymentBadge from '../../src/components/slotBookings/PaymentBadge';
import * as WeekStripDay from '../../src/components/calendar/WeekStripDay';
import { PENDING_RESPONSE } from '../support';
import { scrollList } from '../support/scrollList';
import { createBooking, createSlot } from './fixtures';
import { renderCalendar, renderSlot } from './renderScreens';
import { layOutWeekStrip } from './weekStrip';

const BOOKING_COUNT = 200;
const SLOT_COUNT = 40;

function createBookings(count, prefix = 'Guest') {
  return Array.from({ length: count }, (_, index) =>
    createBooking({ id: `${prefix}-${index}`, client_name: `${prefix} ${index}` }),
  );
}

/** Each slot card renders one AgendaRow, and each booking row one PaymentBadge. */
const spyOnRenders = (componentModule) => jest.spyOn(componentModule, 'default');

describe('a day of 200 bookings in 40 slots', () => {
  const createSlots = () =>
    Array.from({ length: SLOT_COUNT }, (_, index) =>
      createSlot({
        id: `slot-${index}`,
        bookings: createBookings(BOOKING_COUNT / SLOT_COUNT, `Slot ${index} guest`),
      }),
    );

  async function renderLargeDay(slots = createSlots()) {
    const result = await renderCalendar(slots);
    await screen.findByText('Slot 0 guest 0');
    await screen.findByText('Add booking');
    return result;
  }

  test('mounts 10 slot cards at first', async () => {
    await renderLargeDay();

    expect(screen.getAllByLabelText(/^Emerald Lake by kayak/)).toHaveLength(10);
  });

  test('renders no slot card while the guide types in a sheet', async () => {
    await renderLargeDay();
    const cardRenders = spyOnRenders(AgendaRow);

    fireEvent.press(screen.getByLabelText('Block time'));
    fireEvent.changeText(await screen.findByLabelText(/^Reason/), 'Dentist');

    expect(await screen.findByDisplayValue('Dentist')).toBeOnTheScreen();
    expect(cardRenders).toHaveBeenCalledTimes(0);
  });

  test('renders no day of the week strip when a sheet opens', async () => {
    const dayRenders = spyOnRenders(WeekStripDay);
    await renderLargeDay();
    await layOutWeekStrip();
    expect(dayRenders).toHaveBeenCalled();
    dayRenders.mockClear();

    fireEvent.press(screen.getByLabelText('Block time'));

    await screen.findByText('Block this time');
    expect(dayRenders).toHaveBeenCalledTimes(0);
  });

  test('renders 1 slot card when a refetch changes one booking', async () => {
    const slots = createSlots();
    const { queryClient } = await renderLargeDay(slots);
    const cardRenders = spyOnRenders(AgendaRow);

    slots[2] = { ...slots[2], bookings: [createBooking({ client_name: 'Ana Reyes' })] };
    queryClient.invalidateQueries({ queryKey: ['calendar'] });

    await screen.findByText('Ana Reyes');
    expect(cardRenders).toHaveBeenCalledTimes(1);
  });
});

describe('a guest list of 200 bookings', () => {
  async function renderSlotBookings() {
    await renderSlot(createSlot({ bookings: createBookings(BOOKING_COUNT) }), {
      'PUT /bookings/Guest-3/attendance': PENDING_RESPONSE,
    });
    await screen.findByLabelText('Check in Guest 0');
  }

  test('mounts 10 rows at first', async () => {
    await renderSlotBookings();

    expect(screen.getAllByLabelText(/^Check in/)).toHaveLength(10);
  });

  test('renders 1 row for a check-in', async () => {
    await renderSlotBookings();
    const rowRenders = spyOnRenders(PaymentBadge);

    fireEvent.press(screen.getByLabelText('Check in Guest 3'));

    await waitFor(() => expect(screen.getByLabelText('Check in Guest 3')).toBeChecked());
    expect(rowRenders).toHaveBeenCalledTimes(1);
  });

  test('renders no row while the guide types a message', async () => {
    await renderSlotBookings();
    const rowRenders = spyOnRenders(PaymentBadge);

    fireEvent.press(screen.getByText('Message everyone'));
    fireEvent.changeText(await screen.findByLabelText('Message'), 'Bring a hat');

    expect(await screen.findByDisplayValue('Bring a hat')).toBeOnTheScreen();
    expect(rowRenders).toHaveBeenCalledTimes(0);
  });

  test('renders each row once while scrolling', async () => {
    await renderSlotBookings();
    const rowRenders = spyOnRenders(PaymentBadge);

    scrollList({ rowHeight: 70, rowCount: BOOKING_COUNT, offset: 1400 });

    await screen.findByLabelText('Check in Guest 25');
    const renderedIds = rowRenders.mock.calls.map(([{ booking }]) => booking.id);
    expect(renderedIds).toEqual([...new Set(renderedIds)]);
    expect(renderedIds).not.toContain('Guest-0');
  });
});
