import { screen, waitFor } from '@testing-library/react-native';

import { useClientBookingsSync } from '../../src/hooks/queries/bookings/bookings';
import { queryKeys } from '../../src/hooks/queries/queryKeys';
import { listPageItems } from '../../src/lib/cache/pages';
import ClientBookingScreen from '../../src/screens/client/ClientBookingScreen';
import { createPage, renderScreen } from '../support';
import { createClientBooking } from './fixtures';

function listStoredStatuses(queryClient) {
  const data = queryClient.getQueryData(queryKeys.bookings.clientList);
  return listPageItems(data).map((booking) => booking.lifecycle_status);
}

function SyncedScreen({ route, ...props }) {
  useClientBookingsSync();
  return route.params ? <ClientBookingScreen route={route} {...props} /> : null;
}

test('loads My Trips although its tab is never opened', async () => {
  const { queryClient } = await renderScreen(SyncedScreen, {
    api: { 'GET /me/bookings': createPage([createClientBooking()]) },
  });

  await waitFor(() => expect(listStoredStatuses(queryClient)).toEqual(['confirmed']));
});

test('updates My Trips with a booking that is opened from elsewhere', async () => {
  const ending = { lifecycle_status: 'cancelled', end_reason: 'cancelled_by_guide' };
  let respond;
  const { queryClient } = await renderScreen(SyncedScreen, {
    params: { bookingId: 'booking-1' },
    api: {
      'GET /me/bookings': createPage([createClientBooking()]),
      'GET /bookings/booking-1': new Promise((resolve) => (respond = resolve)),
    },
  });
  await waitFor(() => expect(listStoredStatuses(queryClient)).toEqual(['confirmed']));

  respond(createClientBooking(ending));
  await screen.findByText('Nora cancelled this trip');

  expect(listStoredStatuses(queryClient)).toEqual(['cancelled']);
});
