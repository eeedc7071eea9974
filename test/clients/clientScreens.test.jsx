import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import ClientScreen from '../../src/screens/guide/clients/ClientScreen';
import ClientsScreen from '../../src/screens/guide/clients/ClientsScreen';
import EditClientScreen from '../../src/screens/guide/clients/EditClientScreen';
import {
  createFieldErrorResponse,
  createPage,
  GUIDE_USER,
  NETWORK_FAILURE,
  pressButton,
  renderScreen,
} from '../support';
import { CLIENT, LISTED_CLIENT } from './fixtures';

const UPDATE_ROUTE = 'PATCH /me/clients/client-1';

function renderClientScreen(Screen, api) {
  return renderScreen(Screen, {
    user: GUIDE_USER,
    params: { clientId: 'client-1' },
    api: {
      'GET /me/clients': createPage([LISTED_CLIENT]),
      'GET /me/clients/client-1': CLIENT,
      'GET /me/bookings': createPage([]),
      ...api,
    },
  });
}

test('the export goes to the share sheet', async () => {
  const { services } = await renderClientScreen(ClientsScreen, { 'GET /me/clients.csv': 'Name' });
  await screen.findByText('Hank Mercer');

  await pressButton('Export clients');

  expect(services.share.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: 'trailhand-clients.csv', content: '\uFEFFName' }),
  );
});

test("Email opens the client's address", async () => {
  const { services } = await renderClientScreen(ClientScreen);

  await pressButton('Email');

  expect(services.links.openUrl).toHaveBeenCalledWith('mailto:hank@example.com');
});

test('the private note is saved from its sheet', async () => {
  const { getRequests } = await renderClientScreen(ClientScreen, { [UPDATE_ROUTE]: CLIENT });
  await pressButton(/Your private note/);

  fireEvent.changeText(screen.getByDisplayValue(''), 'No mustard');
  await pressButton('Save');

  expect(getRequests(UPDATE_ROUTE)).toMatchObject([{ body: { note: 'No mustard' } }]);
});

test("another client's email is refused beside the field", async () => {
  await renderClientScreen(EditClientScreen, {
    [UPDATE_ROUTE]: createFieldErrorResponse('email', 'client_email_taken'),
  });

  await pressButton('Save');

  expect(await screen.findByText(/Another client has this email/)).toBeOnTheScreen();
});

test('an edit sends only the fields that the guide changed', async () => {
  const { getRequests } = await renderClientScreen(EditClientScreen, { [UPDATE_ROUTE]: CLIENT });

  fireEvent.changeText(await screen.findByDisplayValue('Hank Mercer'), 'Henry Mercer');
  await pressButton('Save');

  expect(getRequests(UPDATE_ROUTE)[0].body).toEqual({ name: 'Henry Mercer' });
});

test('a failed pull to refresh is reported', async () => {
  const getClient = jest.fn(() => NETWORK_FAILURE).mockReturnValueOnce(CLIENT);
  await renderClientScreen(ClientScreen, { 'GET /me/clients/client-1': getClient });
  await screen.findByText(/Your private note/);

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText(/refresh/i, { includeHiddenElements: true })).toBeOnTheScreen();
});
