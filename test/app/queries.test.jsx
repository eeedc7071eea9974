import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useIdempotentMutation, usePagedQuery } from '../../src/hooks/queries/queries';
import { apiClient, createIdempotentConfig } from '../../src/lib/api/client';
import { createErrorResponse, NETWORK_FAILURE, renderScreen } from '../support';

function RefundScreen() {
  const refund = useIdempotentMutation({
    mutationFn: (body, key) => apiClient.post('/refunds', body, createIdempotentConfig(key)),
  });
  return (
    <Text onPress={() => refund.mutate({ amount_cents: 3000 })}>
      {refund.isPending ? 'Sending' : 'Refund'}
    </Text>
  );
}

function ListScreen() {
  const { items, loadMore } = usePagedQuery({
    queryKey: ['reviews'],
    fetchPage: (cursor) => apiClient.get('/reviews', { params: { cursor } }),
  });
  return <Text onPress={loadMore}>{items.join(',')}</Text>;
}

async function countKeysOfTwoAttempts(response) {
  const { requests } = await renderScreen(RefundScreen, { api: { 'POST /refunds': response } });
  for (const expectedCount of [1, 2]) {
    fireEvent.press(await screen.findByText('Refund'));
    await waitFor(() => expect(requests).toHaveLength(expectedCount));
  }
  await screen.findByText('Refund');
  return new Set(requests.map((request) => request.headers['Idempotency-Key'])).size;
}

describe('useIdempotentMutation', () => {
  test('repeats the key after a request without a response', async () => {
    expect(await countKeysOfTwoAttempts(NETWORK_FAILURE)).toBe(1);
  });

  test('repeats the key after a 503', async () => {
    expect(await countKeysOfTwoAttempts(createErrorResponse(503, 'service_unavailable'))).toBe(1);
  });

  test('uses a new key after a success', async () => {
    expect(await countKeysOfTwoAttempts({})).toBe(2);
  });

  test('uses a new key after a refusal', async () => {
    expect(await countKeysOfTwoAttempts(createErrorResponse(409, 'conflict'))).toBe(2);
  });
});

describe('usePagedQuery', () => {
  test('appends the page at next_cursor on loadMore', async () => {
    const getPage = ({ params }) =>
      params.cursor === 'second'
        ? { items: ['c'], next_cursor: null }
        : { items: ['a', 'b'], next_cursor: 'second' };
    await renderScreen(ListScreen, { api: { 'GET /reviews': getPage } });

    fireEvent.press(await screen.findByText('a,b'));

    expect(await screen.findByText('a,b,c')).toBeOnTheScreen();
  });
});
