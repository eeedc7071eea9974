import { fireEvent, screen } from '@testing-library/react-native';

import BookingSearchScreen from '../../src/screens/guide/bookings/BookingSearchScreen';
import { createPage, GUIDE_USER, renderScreen } from '../support';
import { createBooking } from './fixtures';

function renderSearch() {
  return renderScreen(BookingSearchScreen, {
    user: GUIDE_USER,
    api: {
      'GET /me/bookings': ({ params }) => createPage(params.q === 'park' ? [createBooking()] : []),
    },
  });
}

function searchFor(text) {
  const field = screen.getByLabelText('Name, phone, email or reference');
  fireEvent.changeText(field, text);
  fireEvent(field, 'submitEditing');
}

test('a match opens its booking', async () => {
  const { getLastNavigation } = await renderSearch();

  searchFor('park');
  fireEvent.press(await screen.findByText('Jo Park'));

  expect(getLastNavigation()).toEqual({ name: 'GuideBooking', params: { bookingId: 'booking-1' } });
});

test('a name without a match says so', async () => {
  await renderSearch();

  searchFor('zoë');

  expect(await screen.findByText(/Nothing matches “zoë”/)).toBeOnTheScreen();
});
