import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import AccountScreen from '../../src/screens/account/AccountScreen';
import EditAccountScreen from '../../src/screens/account/EditAccountScreen';
import SetPasswordScreen from '../../src/screens/account/SetPasswordScreen';
import {
  CLIENT_USER,
  createErrorResponse,
  createFieldErrorResponse,
  GUIDE_USER,
  renderScreen,
} from '../support';

describe('Account', () => {
  test('opens Welcome for a visitor', async () => {
    const { getLastNavigation } = await renderScreen(AccountScreen, { user: null });

    fireEvent.press(screen.getByText('Sign in or sign up'));

    expect(getLastNavigation().name).toBe('Welcome');
  });

  test('opens Guide Setup for a client who becomes a guide', async () => {
    const api = { 'PATCH /me': ({ body }) => ({ ...CLIENT_USER, ...body }) };
    const { getLastNavigation } = await renderScreen(AccountScreen, { api });

    fireEvent.press(screen.getByText('Become a guide'));

    await waitFor(() => expect(getLastNavigation()?.name).toBe('GuideSetup'));
  });

  test('switches a guide to client mode while offline', async () => {
    const options = { user: GUIDE_USER, isOnline: false };
    const { getLastNavigation } = await renderScreen(AccountScreen, options);

    fireEvent.press(screen.getByText('Switch to client mode'));

    expect(getLastNavigation().name).toBe('ClientTabs');
  });

  test("shows the other mode's Inbox count on the switch", async () => {
    const counts = {
      unread_count: 2,
      unread_request_count: 0,
      pending_request_count: 0,
      pending_handover_count: 0,
      unread_message_count: 1,
    };
    await renderScreen(AccountScreen, {
      user: GUIDE_USER,
      api: { 'GET /me/inbox-counts': counts },
    });

    expect(await screen.findByText('3 new in that Inbox')).toBeOnTheScreen();
  });

  test('removes the token and the push registration when the server is failing', async () => {
    const api = { 'DELETE /auth/session': createErrorResponse(503, 'service_unavailable') };
    const { services } = await renderScreen(AccountScreen, { api });

    fireEvent.press(screen.getByText('Sign out'));
    fireEvent.press(screen.getAllByText('Sign out').at(-1));

    expect(services.secureStore.removeItem).toHaveBeenCalledWith('trailhand.token');
    expect(services.push.unregister).toHaveBeenCalled();
  });
});

describe('EditAccount', () => {
  test('shows the error of a refused phone number', async () => {
    const api = { 'PATCH /me': createFieldErrorResponse('phone', 'invalid_phone') };
    await renderScreen(EditAccountScreen, { api });

    fireEvent.changeText(screen.getByLabelText('Phone number (optional)'), '123');
    fireEvent.press(screen.getByText('Save'));

    expect(await screen.findByText(/^Enter the full number/)).toBeOnTheScreen();
  });

  test('sends only the edited field', async () => {
    const { getRequests } = await renderScreen(EditAccountScreen, {
      api: { 'PATCH /me': CLIENT_USER },
    });

    fireEvent.changeText(screen.getByLabelText('Your name'), 'Jo R');
    fireEvent.press(screen.getByText('Save'));

    await waitFor(() => expect(getRequests('PATCH /me')).toHaveLength(1));
    expect(getRequests('PATCH /me')[0].body).toEqual({ display_name: 'Jo R' });
  });

  test('asks before discarding an edit', async () => {
    await renderScreen(EditAccountScreen);

    fireEvent.changeText(screen.getByLabelText('Your name'), 'Jo R');
    fireEvent.press(screen.getByLabelText('Back'));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('SetPassword', () => {
  test('refuses a password of 7 characters', async () => {
    await renderScreen(SetPasswordScreen);

    fireEvent.changeText(screen.getByLabelText('New password'), '1234567');
    fireEvent.press(screen.getByText('Save password'));

    expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  test('shows that the current password is wrong', async () => {
    const response = createFieldErrorResponse('current_password', 'password_incorrect');
    await renderScreen(SetPasswordScreen, {
      user: GUIDE_USER,
      api: { 'PUT /me/password': response },
    });

    fireEvent.changeText(screen.getByLabelText('Current password'), 'wrong password');
    fireEvent.changeText(screen.getByLabelText('New password'), '12345678');
    fireEvent.press(screen.getByText('Save password'));

    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  });
});
