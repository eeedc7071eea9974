import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import BlockedUsersScreen from '../../src/screens/account/BlockedUsersScreen';
import DeleteAccountScreen from '../../src/screens/account/DeleteAccountScreen';
import ReportScreen from '../../src/screens/account/ReportScreen';
import { useSessionStore } from '../../src/stores/sessionStore';
import { createErrorResponse, createPage, NETWORK_FAILURE, renderScreen } from '../support';

describe('Report', () => {
  const params = { targetType: 'review', targetId: 'review-1', userId: 'user-1', userName: 'Tom' };
  const renderReport = (api) => renderScreen(ReportScreen, { params, api });

  test('requires a reason', async () => {
    await renderReport();

    fireEvent.press(screen.getByText('Send report'));

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
  });

  test('requires details for Something else', async () => {
    await renderReport();
    fireEvent.press(screen.getByText('Something else'));

    fireEvent.press(screen.getByText('Send report'));

    expect(await screen.findByText(/so we can look into it/)).toBeOnTheScreen();
  });

  test('sends the target and the reason', async () => {
    const { getRequests } = await renderReport({ 'POST /reports': '' });
    fireEvent.press(screen.getByText('Spam or a scam'));

    fireEvent.press(screen.getByText('Send report'));

    await screen.findByText('Thanks for telling us');
    expect(getRequests('POST /reports')[0].body).toEqual({
      target_type: 'review',
      target_id: 'review-1',
      reason: 'spam',
      details: '',
    });
  });

  test('keeps the details when sending fails', async () => {
    await renderReport({ 'POST /reports': NETWORK_FAILURE });
    fireEvent.press(screen.getByText('Spam or a scam'));
    fireEvent.changeText(screen.getByLabelText('Tell us more'), 'An advert.');

    fireEvent.press(screen.getByText('Send report'));

    await screen.findByText(/We can’t reach Trailhand/);
    expect(screen.getByDisplayValue('An advert.')).toBeOnTheScreen();
  });

  test('sends the report too when a reason is chosen before Block', async () => {
    const api = { 'POST /reports': '', 'PUT /me/blocked-users/user-1': '' };
    const { requests, hasGoneBack } = await renderReport(api);
    fireEvent.press(screen.getByText('Spam or a scam'));
    fireEvent.press(screen.getByText('Block Tom'));

    fireEvent.press(await screen.findByText('Send report and block'));

    await waitFor(() => expect(hasGoneBack()).toBe(true));
    expect(requests.map(({ route }) => route)).toEqual(Object.keys(api));
  });

  test('goes back after blocking a review’s author', async () => {
    const { hasGoneBack } = await renderReport({ 'PUT /me/blocked-users/user-1': '' });
    fireEvent.press(screen.getByText('Block Tom'));

    fireEvent.press(await screen.findByText('Block'));

    await waitFor(() => expect(hasGoneBack()).toBe(true));
  });
});

describe('Blocked people', () => {
  test('unblocks a user', async () => {
    const user = { id: 'user-1', display_name: 'Tom', blocked_at: '2027-02-01T12:00:00Z' };
    const api = {
      'GET /me/blocked-users': createPage([user]),
      'DELETE /me/blocked-users/user-1': '',
    };
    const { getRequests } = await renderScreen(BlockedUsersScreen, { api });

    fireEvent.press(await screen.findByLabelText('Unblock Tom'));

    await waitFor(() => expect(getRequests('DELETE /me/blocked-users/user-1')).toHaveLength(1));
  });
});

describe('Delete account', () => {
  const NO_BLOCKERS = {
    client_booking_count: 0,
    guide_booking_count: 0,
    checkout_count: 0,
    refund_count: 0,
  };

  async function renderAndConfirm(deleteResponse) {
    const api = { 'GET /me/deletion-blockers': NO_BLOCKERS, 'DELETE /me': deleteResponse };
    await renderScreen(DeleteAccountScreen, { api });
    fireEvent.press(await screen.findByText('Delete my account'));
    fireEvent.press(await screen.findByText('Delete for good'));
  }

  test('is disabled, with the reason, while a trip is upcoming', async () => {
    const api = { 'GET /me/deletion-blockers': { ...NO_BLOCKERS, client_booking_count: 2 } };

    await renderScreen(DeleteAccountScreen, { api });

    expect(await screen.findByText('2 upcoming trips or requests')).toBeOnTheScreen();
    expect(screen.getByLabelText('Delete my account')).toBeDisabled();
  });

  test('signs out after the deletion', async () => {
    await renderAndConfirm('');

    await waitFor(() => expect(useSessionStore.getState().user).toBeNull());
  });

  test('shows a refusal', async () => {
    await renderAndConfirm(createErrorResponse(409, 'deletion_blocked'));

    expect(await screen.findByText(/A trip, payment or refund is still open/)).toBeOnTheScreen();
  });
});
