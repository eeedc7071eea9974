import { fireEvent, screen } from '@testing-library/react-native';

import BookingSearchScreen from '../../src/screens/guide/BookingSearchScreen';
import { GUIDE_USER, renderScreen } from '../support';
import { createBooking } from './fixtures';

function renderSearch() {
  return renderScreen(BookingSearchScreen, {
    user: GUIDE_USER,
    api: {
      'GET /me/bookings': ({ params }) => ({
        items: params.q === 'park' ? [createBooking()] : [],
        next_cursor: null,
      }),
    },
  });
}

const typeName = (text) =>
  fireEvent.changeText(screen.getByLabelText('Guest’s name or reference'), text);

test('a match opens its booking', async () => {
  const { getLastNavigation } = await renderSearch();

  typeName('park');
  fireEvent.press(await screen.findByText('Jo Park'));

  expect(getLastNavigation()).toEqual({ name: 'GuideBooking', params: { bookingId: 'booking-1' } });
});

test('a name without a match says so', async () => {
  await renderSearch();

  typeName('zoë');

  expect(await screen.findByText(/Nothing matches “zoë”/)).toBeTruthy();
});
