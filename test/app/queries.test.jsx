import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useIdempotentMutation } from '../../src/hooks/queries/mutations';
import { usePagedQuery } from '../../src/hooks/queries/queries';
import { apiClient, createIdempotentConfig } from '../../src/lib/api/client';
import { createErrorResponse, NETWORK_FAILURE, renderScreen } from '../support';
import { createGuideBooking } from '../bookings/fixtures';

function RefundScreen() {
  const refund = useIdempotentMutation({
    mutationFn: (body, key) =>
      apiClient.post('/bookings/booking-1/refund', body, createIdempotentConfig(key)),
  });
  return (
    <Text onPress={() => refund.mutate({ amount_cents: 3000 })}>
      {refund.isPending ? 'Sending' : 'Refund'}
    </Text>
  );
}

function ListScreen() {
  const { items, loadMore } = usePagedQuery({
    queryKey: ['bookings'],
    fetchPage: (cursor) => apiClient.get('/me/bookings', { params: { cursor } }),
  });
  return <Text onPress={loadMore}>{items.map((item) => item.id).join(',')}</Text>;
}

async function countKeysOfTwoAttempts(response) {
  const { requests } = await renderScreen(RefundScreen, {
    api: { 'POST /bookings/booking-1/refund': response },
  });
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
    expect(await countKeysOfTwoAttempts(createGuideBooking())).toBe(2);
  });

  test('uses a new key after a refusal', async () => {
    expect(await countKeysOfTwoAttempts(createErrorResponse(409, 'refund_exceeds_balance'))).toBe(
      2,
    );
  });
});

describe('usePagedQuery', () => {
  test('appends the page at next_cursor on loadMore', async () => {
    const createBookings = (ids) => ids.map((id) => createGuideBooking({ id }));
    const getPage = ({ params }) =>
      params.cursor === 'second'
        ? { items: createBookings(['c']), next_cursor: null }
        : { items: createBookings(['a', 'b']), next_cursor: 'second' };
    await renderScreen(ListScreen, { api: { 'GET /me/bookings': getPage } });

    fireEvent.press(await screen.findByText('a,b'));

    expect(await screen.findByText('a,b,c')).toBeOnTheScreen();
  });
});
