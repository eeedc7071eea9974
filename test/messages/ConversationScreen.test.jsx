import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import ConversationScreen from '../../src/screens/account/ConversationScreen';
import { useOutboxStore } from '../../src/stores/outboxStore';
import {
  createErrorResponse,
  GUIDE_USER,
  NETWORK_FAILURE,
  pressButton,
  renderScreen,
} from '../support';
import { createMessagePage, MESSAGE } from './fixtures';

const LIST_ROUTE = 'GET /conversations/conversation-1/messages';
const SEND_ROUTE = 'POST /conversations/conversation-1/messages';

function renderConversation(api, options) {
  return renderScreen(ConversationScreen, {
    params: { conversationId: 'conversation-1' },
    api: { [LIST_ROUTE]: createMessagePage([MESSAGE]), ...api },
    ...options,
  });
}

async function sendText(text) {
  fireEvent.changeText(await screen.findByPlaceholderText('Message Nora'), text);
  await pressButton('Send');
}

beforeEach(() => useOutboxStore.getState().clearOutbox());

test('starts a conversation about a package', async () => {
  const { getRequests } = await renderScreen(ConversationScreen, {
    params: { guideSlug: 'nora-lind', packageId: 'package-1' },
    api: {
      'GET /conversations/lookup': createMessagePage([], { id: null }),
      'POST /conversations': { id: 'conversation-1' },
    },
  });

  await sendText(' Is it calm? ');

  expect(getRequests('POST /conversations')).toMatchObject([
    { body: { guide_slug: 'nora-lind', package_id: 'package-1', text: 'Is it calm?' } },
  ]);
});

describe('a message that failed to send', () => {
  test('is kept', async () => {
    await renderConversation({ [SEND_ROUTE]: NETWORK_FAILURE });

    await sendText('See you at nine.');

    expect(await screen.findByText(/^Not sent\. We can’t reach/)).toBeOnTheScreen();
    expect(screen.getByText('See you at nine.')).toBeOnTheScreen();
  });

  test('is retried with the same Idempotency-Key', async () => {
    const { getRequests } = await renderConversation({ [SEND_ROUTE]: NETWORK_FAILURE });
    await sendText('See you at nine.');

    fireEvent.press(await screen.findByText('Retry'));

    await waitFor(() => expect(getRequests(SEND_ROUTE)).toHaveLength(2));
    const [firstKey, secondKey] = getRequests(SEND_ROUTE).map(
      ({ headers }) => headers['Idempotency-Key'],
    );
    expect(secondKey).toBe(firstKey);
  });

  test('shows once, without Retry, when it did arrive', async () => {
    const messages = [MESSAGE];
    const { queryClient } = await renderConversation({
      [LIST_ROUTE]: () => createMessagePage([...messages]),
      [SEND_ROUTE]: ({ body, headers }) => {
        const values = {
          id: 'message-2',
          is_own: true,
          idempotency_key: headers['Idempotency-Key'],
        };
        messages.unshift({ ...MESSAGE, ...values, text: body.text });
        return NETWORK_FAILURE;
      },
    });
    await sendText('See you at nine.');
    await screen.findByText('Retry');

    await act(() => queryClient.refetchQueries());

    await waitFor(() => expect(screen.queryByText('Retry')).toBeNull());
    expect(screen.getAllByText('See you at nine.')).toHaveLength(1);
  });

  test('says when a limit ends', async () => {
    const details = { limit_name: 'new_conversations', limit: 10, retry_after_seconds: 82_000 };
    await renderConversation({
      [SEND_ROUTE]: createErrorResponse(429, 'rate_limited', { details }),
    });

    await sendText('Hello');

    expect(
      await screen.findByText(/10 conversations a day\. Try again in 23 hours\.$/),
    ).toBeOnTheScreen();
  });
});

test('says by how much a text is too long', async () => {
  await renderConversation();

  fireEvent.changeText(await screen.findByPlaceholderText('Message Nora'), 'a'.repeat(2005));

  expect(screen.getByText(/5 characters too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test('replaces the field with Unblock for a blocked person', async () => {
  const page = createMessagePage([MESSAGE], { closed_reason: 'blocked' });

  await renderConversation({ [LIST_ROUTE]: page });

  expect(await screen.findByText('Unblock')).toBeOnTheScreen();
  expect(screen.queryByPlaceholderText('Message Nora')).toBeNull();
});

test('opens Add booking with the client and the package', async () => {
  const api = { [LIST_ROUTE]: createMessagePage([MESSAGE], { role: 'guide' }) };
  const { getLastNavigation } = await renderConversation(api, { user: GUIDE_USER });

  fireEvent.press(await screen.findByText('Add booking'));

  expect(getLastNavigation()).toEqual({
    name: 'OutsideBooking',
    params: {
      conversation: { id: 'conversation-1', clientName: 'Nora Lind', packageId: 'package-1' },
    },
  });
});
