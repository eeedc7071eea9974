import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import DueBookingsScreen from '../../src/screens/guide/payments/DueBookingsScreen';
import SalesScreen from '../../src/screens/guide/payments/SalesScreen';
import {
  createErrorResponse,
  createPage,
  GUIDE_USER,
  NEW_GUIDE_USER,
  pressButton,
  pressByRole,
  renderScreen,
} from '../support';

const DUE_BOOKING = {
  booking_id: 'booking-2',
  client_name: 'Eli Moss',
  package_title: 'Morning float',
  due_cents: 6000,
  currency: 'USD',
  local_date: '2027-06-20',
};
const EMPTY_SALES = {
  from: '2027-05-15',
  to: '2027-06-13',
  time_zone: 'America/Denver',
  today: '2027-06-13',
  totals: [],
  days: [],
  channels: [],
  due: { totals: [], bookings: [] },
  items: [],
  next_cursor: null,
};
const SALES = {
  ...EMPTY_SALES,
  totals: [
    {
      currency: 'USD',
      gross_cents: 10000,
      net_cents: 7000,
      app_cents: 10000,
      outside_cents: 0,
      tip_cents: 0,
      refunded_cents: 3000,
    },
  ],
  days: [
    { local_date: '2027-06-12', currency: 'USD', net_cents: 10000 },
    { local_date: '2027-06-13', currency: 'USD', net_cents: -3000 },
  ],
  due: {
    totals: [{ currency: 'USD', due_cents: 24000, booking_count: 4 }],
    bookings: [DUE_BOOKING],
  },
  items: [
    {
      id: 'payment-1',
      booking_id: 'booking-1',
      kind: 'refund',
      method: 'card',
      purpose: 'trip',
      source: 'app',
      amount_cents: 3000,
      currency: 'USD',
      client_name: 'Jo Park',
      package_title: 'Morning float',
      booking_items: [],
      external_id: 'refund-1',
      created_at: '2027-06-13T18:00:00.000Z',
      local_date: '2027-06-13',
    },
  ],
};

function renderSales(api) {
  return renderScreen(SalesScreen, { user: GUIDE_USER, api: { 'GET /me/sales': SALES, ...api } });
}

describe('SalesScreen', () => {
  test('shows the net, and a refund as a negative amount', async () => {
    await renderSales();

    expect(await screen.findByText('$70.00')).toBeOnTheScreen();
    expect(screen.getByText('−$30.00')).toBeOnTheScreen();
  });

  test('lists the totals line by line when equal and unequal tiles both wrap', async () => {
    const wrappedEvent = { nativeEvent: { layout: { y: 74 } } };
    await renderSales();

    fireEvent(await screen.findByText('−$30'), 'layout', wrappedEvent);
    fireEvent(screen.getByText('−$30'), 'layout', wrappedEvent);

    expect(screen.getByText('−$30')).toHaveStyle({ textAlign: 'right' });
  });

  test("opens a payment's booking", async () => {
    const { getLastNavigation } = await renderSales();

    fireEvent.press(await screen.findByText('Jo Park'));

    expect(getLastNavigation()).toEqual({
      name: 'GuideBooking',
      params: { bookingId: 'booking-1' },
    });
  });

  test('leads to the rest of the amounts due', async () => {
    const { getLastNavigation } = await renderSales();

    await pressButton('See all');

    expect(getLastNavigation().name).toBe('DueBookings');
  });

  test("counts a preset from the guide's today", async () => {
    const { getRequests } = await renderSales();
    await screen.findByText('$70.00');

    await pressButton(/^Dates/);
    await pressByRole('radio', 'Last 7 days');

    await screen.findByText('$70.00');
    expect(getRequests('GET /me/sales')[1].params).toEqual({
      from: '2027-06-07',
      to: '2027-06-13',
    });
  });

  test('lets a screen reader step from the best day to the next', async () => {
    await renderSales();

    fireEvent(await screen.findByLabelText('Net sales chart'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(screen.getByText('Sun, Jun 13 · −$30')).toBeOnTheScreen();
  });

  test.each(['Date\r\n', '\uFEFFDate\r\n'])('exports %j with one byte-order mark', async (csv) => {
    const { services } = await renderSales({ 'GET /me/sales.csv': csv });
    await screen.findByText('$70.00');

    await pressButton('Export');

    await waitFor(() =>
      expect(services.share.shareFile).toHaveBeenCalledWith({
        fileName: 'trailhand-sales-2027-05-15-to-2027-06-13.csv',
        mimeType: 'text/csv',
        content: '\uFEFFDate\r\n',
      }),
    );
  });

  test('offers to add a booking when there are no sales', async () => {
    const { getLastNavigation } = await renderSales({ 'GET /me/sales': EMPTY_SALES });

    await pressButton('Add a booking');

    expect(getLastNavigation().name).toBe('OutsideBooking');
  });

  test('leads a guide without a profile to Guide Setup', async () => {
    const { getLastNavigation } = await renderScreen(SalesScreen, { user: NEW_GUIDE_USER });

    await pressButton('Start guide setup');

    expect(getLastNavigation().name).toBe('GuideSetup');
  });

  test('offers Retry when loading fails', async () => {
    await renderSales({ 'GET /me/sales': createErrorResponse(500, 'internal_error') });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

test.each([
  ['$60.00', [DUE_BOOKING]],
  ['Everyone has paid', []],
])('DueBookingsScreen shows "%s"', async (expectedText, items) => {
  const api = { 'GET /me/sales/due': createPage(items) };

  await renderScreen(DueBookingsScreen, { user: GUIDE_USER, api });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
