import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import ClientBookingScreen from '../../src/screens/client/ClientBookingScreen';
import MyTripsScreen from '../../src/screens/client/MyTripsScreen';
import { createPage, NETWORK_FAILURE, PENDING_RESPONSE, renderScreen } from '../support';
import { CHECKOUT_IN_PROGRESS, createClientBooking, createGuideBooking, SLOT } from './fixtures';

const WAITLIST_ENTRY = {
  slot: SLOT,
  party_size: 2,
  package_title: 'Morning float',
  category: 'fishing',
  cover_url: null,
};

function renderMyTrips(bookings) {
  return renderScreen(MyTripsScreen, {
    api: { 'GET /me/bookings': createPage(bookings), 'GET /me/waitlist': createPage([]) },
  });
}

function renderBooking(booking) {
  return renderScreen(ClientBookingScreen, {
    params: { bookingId: 'booking-1' },
    api: booking ? { 'GET /bookings/booking-1': booking } : {},
  });
}

describe('My Trips', () => {
  test('leads to Explore when there are no bookings', async () => {
    const { getLastNavigation } = await renderMyTrips([]);

    fireEvent.press(await screen.findByRole('button', { name: 'Explore trips' }));

    expect(getLastNavigation().name).toBe('Explore');
  });

  test('says so when only the waitlist fails to load', async () => {
    await renderScreen(MyTripsScreen, {
      api: { 'GET /me/bookings': createPage([]), 'GET /me/waitlist': NETWORK_FAILURE },
    });

    expect(await screen.findByText(/couldn’t load the trips you’re waiting for/)).toBeOnTheScreen();
  });

  test('shows a payment that has no booking yet, and asks for its outcome', async () => {
    const { getRequests } = await renderScreen(MyTripsScreen, {
      api: {
        'GET /me/bookings': createPage([]),
        'GET /me/checkouts': createPage([CHECKOUT_IN_PROGRESS]),
        'POST /bookings': PENDING_RESPONSE,
      },
    });

    expect(await screen.findByText('Confirming your $100.00 payment')).toBeOnTheScreen();
    await waitFor(() => expect(getRequests('POST /bookings')).toHaveLength(1));
  });

  test.each([
    [false, ['Upcoming', 'Waiting for seats']],
    [true, ['Waiting for seats', 'Upcoming']],
  ])('with a waitlist entry whose has_seats is %s, lists %j', async (hasSeats, expectedTitles) => {
    await renderScreen(MyTripsScreen, {
      api: {
        'GET /me/bookings': createPage([createClientBooking()]),
        'GET /me/waitlist': createPage([{ ...WAITLIST_ENTRY, has_seats: hasSeats }]),
      },
    });
    await screen.findByText('Waiting for seats');

    const headings = await screen.findAllByText(/^(Upcoming|Waiting for seats)$/);

    expect(headings.map((heading) => heading.props.children)).toEqual(expectedTitles);
  });

  test('opens Write Review for a booking that allows it', async () => {
    const { getLastNavigation } = await renderMyTrips([
      createClientBooking({
        lifecycle_status: 'completed',
        is_upcoming: false,
        allowed_actions: ['review'],
      }),
    ]);

    fireEvent.press(await screen.findByRole('button', { name: /^Review/ }));

    expect(getLastNavigation()).toEqual({
      name: 'WriteReview',
      params: { bookingId: 'booking-1' },
    });
  });

  test.each([
    ['Confirmed · $30 refunded', { refunded_cents: 3000 }],
    ['Waiting for Nora', { lifecycle_status: 'pending' }],
    ['Confirming payment', { lifecycle_status: 'pending', is_capturing: true }],
    ['Expired', { lifecycle_status: 'declined', end_reason: 'expired' }],
    ['Cancelled · Refund on its way', { lifecycle_status: 'cancelled', refund_pending_cents: 100 }],
  ])('shows the status "%s"', async (expectedLabel, overrides) => {
    await renderMyTrips([createClientBooking(overrides)]);

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('the client’s booking', () => {
  test('states that a late cancellation has no refund before confirming', async () => {
    await renderBooking(
      createClientBooking({ free_cancellation_until: null, cancellation_refund_cents: 0 }),
    );

    fireEvent.press(await screen.findByRole('button', { name: 'Cancel trip' }));

    expect(
      await screen.findByRole('button', { name: 'Cancel without a refund' }),
    ).toBeOnTheScreen();
  });

  test('has no Cancel button unless allowed_actions lists it', async () => {
    await renderBooking(createClientBooking({ allowed_actions: [] }));
    await screen.findByText('North boat ramp');

    expect(screen.queryByRole('button', { name: 'Cancel trip' })).toBeNull();
  });

  test('has no link to a guide whose account is deleted', async () => {
    await renderBooking(
      createClientBooking({
        lifecycle_status: 'completed',
        is_upcoming: false,
        allowed_actions: [],
        can_message: false,
        guide: {
          id: 'guide-1',
          display_name: 'Former member',
          slug: null,
          photo_url: null,
          phone: null,
        },
      }),
    );
    await screen.findByText('Former member');

    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Back' })]);
  });

  test('redirects the booking’s guide to the guide’s screen', async () => {
    const { getLastNavigation } = await renderBooking(createGuideBooking());

    await waitFor(() => expect(getLastNavigation()?.name).toBe('GuideBooking'));
  });

  test('explains a booking that the account cannot read', async () => {
    await renderBooking(null);

    expect(await screen.findByText('We can’t find this booking')).toBeOnTheScreen();
  });
});

describe("a booking's trip", () => {
  test('has its end time', async () => {
    await renderBooking(createClientBooking());

    expect(await screen.findByText(/9:00\sAM – 12:00\sPM/)).toBeOnTheScreen();
  });

  test('opens from a link', async () => {
    const booking = createClientBooking();
    const { getLastNavigation } = await renderBooking(booking);

    fireEvent.press(await screen.findByText('View trip page'));

    expect(getLastNavigation()).toEqual({
      name: 'PackageDetail',
      params: { packageId: booking.package_id },
    });
  });
});
