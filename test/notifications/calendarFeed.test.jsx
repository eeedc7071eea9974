import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import CalendarFeedScreen from '../../src/screens/guide/schedule/CalendarFeedScreen';
import { GUIDE_USER, NETWORK_FAILURE, renderScreen } from '../support';

const FEED_URL = 'https://api.example.com/calendar-feeds/abc/bookings.ics';
const DISABLED_FEED = { is_enabled: false, created_at: null, last_fetched_at: null };
const ENABLED_FEED = { ...DISABLED_FEED, is_enabled: true, created_at: '2027-02-01T12:00:00Z' };

async function renderAndCreateFeed(createResponse = { ...ENABLED_FEED, url: FEED_URL }) {
  const api = { 'GET /me/calendar-feed': DISABLED_FEED, 'POST /me/calendar-feed': createResponse };
  const result = await renderScreen(CalendarFeedScreen, { user: GUIDE_USER, api });
  fireEvent.press(await screen.findByText('Create my private link'));
  return result;
}

test('copies a new URL', async () => {
  const { services } = await renderAndCreateFeed();

  fireEvent.press(await screen.findByText('Copy link'));

  await waitFor(() => expect(services.clipboard.copyText).toHaveBeenCalledWith(FEED_URL));
});

test('passes the webcal URL to Google Calendar', async () => {
  const { services } = await renderAndCreateFeed();

  fireEvent.press(await screen.findByText('Google Calendar'));

  const [openedUrl] = services.links.openUrl.mock.calls[0];
  expect(decodeURIComponent(openedUrl)).toBe(
    'https://calendar.google.com/calendar/r?cid=webcal://api.example.com/calendar-feeds/abc/bookings.ics',
  );
});

test('shows why the URL was not created', async () => {
  await renderAndCreateFeed(NETWORK_FAILURE);

  expect(await screen.findByText(/We can’t reach Trailhand/)).toBeOnTheScreen();
});

test('asks before turning the feed off', async () => {
  const api = { 'GET /me/calendar-feed': ENABLED_FEED };
  const { getRequests } = await renderScreen(CalendarFeedScreen, { user: GUIDE_USER, api });

  fireEvent.press(await screen.findByText('Turn off the feed'));

  expect(await screen.findByText('Turn off the feed?')).toBeOnTheScreen();
  expect(getRequests('DELETE /me/calendar-feed')).toEqual([]);
});
