import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useInboxBadgeCount } from '../../src/hooks/queries/notifications/useInboxBadgeCount';
import InboxScreen from '../../src/screens/account/InboxScreen';
import { usePushPromptStore } from '../../src/stores/pushPromptStore';
import { LISTED_CONVERSATION } from '../messages/fixtures';
import { createErrorResponse, createPage, GUIDE_USER, renderScreen } from '../support';

const NOTIFICATION = {
  id: 'notification-1',
  type: 'booking_confirmed',
  title: 'Your trip is confirmed',
  body: 'Morning float on Sat, Feb 6 at 9:00 AM MST.',
  booking_id: 'booking-1',
  role: 'client',
  target: 'booking',
  guide_slug: 'nora-lind',
  is_read: false,
  created_at: '2027-02-01T12:00:00.000Z',
};
const COUNTS = {
  unread_count: 3,
  unread_request_count: 1,
  pending_request_count: 2,
  pending_handover_count: 0,
  unread_message_count: 0,
};

const CLIENT_COUNTS = {
  unread_count: 2,
  unread_request_count: 0,
  pending_request_count: 0,
  pending_handover_count: 0,
  unread_message_count: 1,
};

const getModeCounts = ({ params }) => (params.role === 'guide' ? COUNTS : CLIENT_COUNTS);

function renderInbox({ items = [NOTIFICATION], api, pushStatus = 'granted', ...options } = {}) {
  return renderScreen(InboxScreen, {
    api: {
      'GET /me/notifications': createPage(items),
      'GET /me/inbox-counts': COUNTS,
      'GET /me/conversations': createPage([LISTED_CONVERSATION]),
      'GET /me/bookings': createPage([]),
      'POST /me/notifications/notification-1/read': '',
      'POST /me/notifications/read': '',
      ...api,
    },
    services: { push: { getPermissionStatus: async () => pushStatus } },
    ...options,
  });
}

beforeEach(() => usePushPromptStore.setState({ isDismissed: false }));

describe('notifications', () => {
  test.each([
    ['client', 'booking', { name: 'ClientBooking', params: { bookingId: 'booking-1' } }],
    ['guide', 'booking', { name: 'GuideBooking', params: { bookingId: 'booking-1' } }],
    ['client', 'review_form', { name: 'WriteReview', params: { bookingId: 'booking-1' } }],
    ['client', 'reviews', { name: 'GuideReviews', params: { slug: 'nora-lind' } }],
    ['guide', 'reviews', { name: 'ReviewInvites' }],
  ])('opens the route of role %s and target %s', async (role, target, expectedRoute) => {
    const { getLastNavigation } = await renderInbox({ items: [{ ...NOTIFICATION, role, target }] });

    fireEvent.press(await screen.findByText('Your trip is confirmed'));

    await waitFor(() => expect(getLastNavigation()).toEqual(expectedRoute));
  });

  test('marks an unread notification as read when it is opened', async () => {
    const { getRequests } = await renderInbox();

    fireEvent.press(await screen.findByLabelText(/^Unread\. Your trip is confirmed/));

    await waitFor(() =>
      expect(getRequests('POST /me/notifications/notification-1/read')).toHaveLength(1),
    );
  });

  test('renders a type that the app does not know', async () => {
    await renderInbox({ items: [{ ...NOTIFICATION, type: 'weather_warning' }] });

    expect(await screen.findByText('Your trip is confirmed')).toBeOnTheScreen();
  });

  test('offers Explore when the list is empty', async () => {
    const { getLastNavigation } = await renderInbox({ items: [] });

    fireEvent.press(await screen.findByText('Find a trip'));

    expect(getLastNavigation().name).toBe('Explore');
  });

  test('offers Retry when the list fails to load', async () => {
    await renderInbox({
      api: { 'GET /me/notifications': createErrorResponse(500, 'internal_error') },
    });

    expect(await screen.findByText('Retry')).toBeOnTheScreen();
  });

  test('shows both counts on the sections in guide mode', async () => {
    await renderInbox({ user: GUIDE_USER });

    expect(await screen.findByText('Requests · 2')).toBeOnTheScreen();
    expect(screen.getByText('Notices · 3')).toBeOnTheScreen();
  });
});

describe('modes', () => {
  test('marks only the current mode’s notifications as read', async () => {
    const { getRequests } = await renderInbox({ user: GUIDE_USER, mode: 'client' });

    fireEvent.press(await screen.findByText('Mark all read'));

    await waitFor(() =>
      expect(getRequests('POST /me/notifications/read')).toMatchObject([
        { params: { role: 'client' } },
      ]),
    );
  });

  test('points to the other mode’s new items', async () => {
    const api = { 'GET /me/inbox-counts': getModeCounts };

    await renderInbox({ user: GUIDE_USER, mode: 'client', api });

    expect(await screen.findByText('4 new in guide mode')).toBeOnTheScreen();
  });
});

test('opens on an unread conversation', async () => {
  const api = { 'GET /me/inbox-counts': { ...COUNTS, unread_message_count: 2 } };
  const { getLastNavigation } = await renderInbox({ api });

  fireEvent.press(await screen.findByLabelText(/^Nora Lind, 2 unread/));

  expect(getLastNavigation()).toEqual({
    name: 'Conversation',
    params: { conversationId: 'conversation-1' },
  });
});

describe('push permission', () => {
  test('is not requested before the user asks for it', async () => {
    const { services } = await renderInbox({ pushStatus: 'undetermined' });

    await screen.findByText('Hear when plans change');

    expect(services.push.requestPermission).not.toHaveBeenCalled();
  });

  test('removes the card once granted', async () => {
    await renderInbox({ pushStatus: 'undetermined' });

    fireEvent.press(await screen.findByText('Notify me'));

    await waitFor(() => expect(screen.queryByText('Hear when plans change')).toBeNull());
  });

  test('replaces the card with a banner after Not now', async () => {
    await renderInbox({ pushStatus: 'undetermined' });

    fireEvent.press(await screen.findByText('Not now'));

    expect(await screen.findByText('Turn on')).toBeOnTheScreen();
  });

  test('opens the system settings when it is blocked', async () => {
    const { services } = await renderInbox({ pushStatus: 'blocked' });

    fireEvent.press(await screen.findByText('Settings'));

    expect(services.links.openSettings).toHaveBeenCalled();
  });
});

describe('useInboxBadgeCount', () => {
  function BadgeCount() {
    return <Text>{useInboxBadgeCount()}</Text>;
  }

  test.each([
    ['client', '3'],
    ['guide', '4'],
  ])('in %s mode is %s', async (mode, expectedCount) => {
    const api = { 'GET /me/inbox-counts': getModeCounts };

    await renderScreen(BadgeCount, { user: GUIDE_USER, mode, api });

    expect(await screen.findByText(expectedCount)).toBeOnTheScreen();
  });
});

test('the Requests count includes handover offers', async () => {
  const api = { 'GET /me/inbox-counts': { ...COUNTS, pending_handover_count: 5 } };

  await renderInbox({ user: GUIDE_USER, api });

  expect(await screen.findByRole('tab', { name: /Requests.*7/ })).toBeOnTheScreen();
});
