import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { API_URL, CLIENT_USER, createErrorResponse, GUIDE_USER } from '../support';
import { renderApp } from '../support/renderApp';

const WELCOME_TITLE = 'Go with someone who knows the way.';

const listRoutes = (requests) => requests.map((request) => request.route);

test('shows Welcome on a fresh install', async () => {
  await renderApp();

  expect(await screen.findByText(WELCOME_TITLE)).toBeOnTheScreen();
});

test('ignores a token that outlived an uninstall', async () => {
  await renderApp({ token: 'old-token' });

  expect(await screen.findByText(WELCOME_TITLE)).toBeOnTheScreen();
});

test('signs out a stored user whose token is missing', async () => {
  await renderApp({ user: CLIENT_USER, mode: 'client', token: null });

  expect(await screen.findByText(WELCOME_TITLE)).toBeOnTheScreen();
});

test('opens the tabs of the remembered mode', async () => {
  await renderApp({ user: GUIDE_USER, mode: 'guide' });

  expect(await screen.findByLabelText('Sales')).toBeOnTheScreen();
});

test('asks for sign-in when the stored token has expired', async () => {
  const api = { 'GET /me': createErrorResponse(401, 'unauthenticated') };

  await renderApp({ user: CLIENT_USER, mode: 'client', api });

  expect(await screen.findByText('Welcome back.')).toBeOnTheScreen();
});

test('signs out of an account that was deleted', async () => {
  const details = { reason: 'account_deleted' };
  const api = { 'GET /me': createErrorResponse(401, 'unauthenticated', { details }) };

  await renderApp({ user: CLIENT_USER, mode: 'client', api });

  expect(await screen.findByText(WELCOME_TITLE)).toBeOnTheScreen();
});

test('asks an unfinished account for its name before a linked screen', async () => {
  const user = { ...CLIENT_USER, display_name: '', roles: [] };

  await renderApp({ user, initialUrl: 'trailhand://g/nora-lind' });

  expect(await screen.findByLabelText('Your name')).toBeVisible();
});

test.each([`${API_URL}/g/nora-lind`, 'trailhand://g/nora-lind'])(
  'loads the guide of the launch link %s',
  async (initialUrl) => {
    const { requests } = await renderApp({ initialUrl });

    await waitFor(() => expect(listRoutes(requests)).toContain('GET /guides/nora-lind'));
  },
);

test('opens a launch link that is slow to read', async () => {
  // React Navigation's default getInitialURL drops a link that takes over 150 ms.
  const initialUrl = new Promise((resolve) => setTimeout(resolve, 1000, 'trailhand://g/nora-lind'));

  const { requests } = await renderApp({ initialUrl });

  await waitFor(() => expect(listRoutes(requests)).toContain('GET /guides/nora-lind'));
});

test('goes back from a linked screen to the tabs', async () => {
  await renderApp({ initialUrl: 'trailhand://g/nora-lind' });

  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByLabelText('My Trips')).toBeOnTheScreen();
});

test('shows Welcome for a launch link with an unknown path', async () => {
  await renderApp({ initialUrl: 'trailhand://unknown' });

  expect(await screen.findByText(WELCOME_TITLE)).toBeOnTheScreen();
});
