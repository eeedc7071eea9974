import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import ChooseRoleScreen from '../../src/screens/auth/ChooseRoleScreen';
import PasswordSignInScreen from '../../src/screens/auth/PasswordSignInScreen';
import VerifyCodeScreen from '../../src/screens/auth/VerifyCodeScreen';
import WelcomeScreen from '../../src/screens/auth/WelcomeScreen';
import { API_URL, CLIENT_USER, createErrorResponse, pressButton, renderScreen } from '../support';

const EMAIL = 'jo@example.com';
const SESSION = { token: 'new-token', user: CLIENT_USER };

const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

function renderAsVisitor(Screen, api) {
  return renderScreen(Screen, { user: null, params: { email: EMAIL }, api });
}

describe('Welcome', () => {
  test('opens VerifyCode with the trimmed email', async () => {
    const api = { 'POST /auth/code/request': '' };
    const { getLastNavigation } = await renderAsVisitor(WelcomeScreen, api);

    fillField('Your email', ` ${EMAIL} `);
    await pressButton('Email me a code');

    await waitFor(() =>
      expect(getLastNavigation()).toEqual({ name: 'VerifyCode', params: { email: EMAIL } }),
    );
  });

  test('refuses an email without a domain', async () => {
    await renderAsVisitor(WelcomeScreen);

    fillField('Your email', 'jo@example');
    await pressButton('Email me a code');

    expect(await screen.findByText('Enter an email like name@example.com.')).toBeOnTheScreen();
  });

  test('opens the privacy policy', async () => {
    const { services } = await renderAsVisitor(WelcomeScreen);

    fireEvent.press(screen.getByText('Privacy Policy'));

    expect(services.browser.openPage).toHaveBeenCalledWith(`${API_URL}/privacy`);
  });

  test('opens the support page', async () => {
    const { services } = await renderAsVisitor(WelcomeScreen);

    await pressButton('Help and support');

    expect(services.browser.openPage).toHaveBeenCalledWith(`${API_URL}/support`);
  });
});

describe('VerifyCode', () => {
  afterEach(() => jest.useRealTimers());

  test('submits a pasted code without its space', async () => {
    const api = { 'POST /auth/code/verify': createErrorResponse(400, 'code_expired') };
    const { requests } = await renderAsVisitor(VerifyCodeScreen, api);

    fillField('6-digit code', '123 456');

    await screen.findByText('That code no longer works. Ask for a new one.');
    expect(requests.map((request) => request.body)).toEqual([{ email: EMAIL, code: '123456' }]);
  });

  test('writes the token to the secure store', async () => {
    const api = { 'POST /auth/code/verify': SESSION };
    const { services, getLastNavigation } = await renderAsVisitor(VerifyCodeScreen, api);

    fillField('6-digit code', '123456');

    await waitFor(() => expect(getLastNavigation()).toBeDefined());
    expect(services.secureStore.setItem).toHaveBeenCalledWith('trailhand.token', 'new-token');
  });

  test('opens ChooseRole for a new account', async () => {
    const api = { 'POST /auth/code/verify': { ...SESSION, user: { ...CLIENT_USER, roles: [] } } };
    const { getLastNavigation } = await renderAsVisitor(VerifyCodeScreen, api);

    fillField('6-digit code', '123456');

    await waitFor(() => expect(getLastNavigation()?.name).toBe('ChooseRole'));
  });

  test('offers a new code after 30 seconds', async () => {
    jest.useFakeTimers();
    await renderAsVisitor(VerifyCodeScreen);

    act(() => jest.advanceTimersByTime(30_000));

    expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
  });
});

describe('PasswordSignIn', () => {
  test('shows why the password was refused', async () => {
    const api = { 'POST /auth/password': createErrorResponse(429, 'rate_limited') };
    await renderAsVisitor(PasswordSignInScreen, api);

    fillField('Password', 'a password');
    await pressButton('Sign in');

    expect(await screen.findByText(/^Too many tries/)).toBeOnTheScreen();
  });

  test('switches to a code without a password', async () => {
    const api = { 'POST /auth/code/request': '' };
    const { getLastNavigation } = await renderAsVisitor(PasswordSignInScreen, api);

    await pressButton('Email me a code instead');

    await waitFor(() => expect(getLastNavigation()?.name).toBe('VerifyCode'));
  });
});

describe('ChooseRole', () => {
  test('refuses a name of only spaces', async () => {
    await renderScreen(ChooseRoleScreen, { user: { ...CLIENT_USER, roles: [] } });

    fillField('Your name', '  ');
    await pressButton('Continue');

    expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  });
});
