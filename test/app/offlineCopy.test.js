import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { restoreOfflineCopy, subscribeOfflineCopy } from '../../src/lib/cache/offlineCopy';
import { addDaysToDate, toLocalDate } from '../../src/lib/format/dates';
import { createTestQueryClient } from '../support/createTestQueryClient';

const PERSISTED = { isPersisted: true };

/** Runs `fetchQueries` as the user `owner`, and waits until the offline copy holds the result. */
async function storeQueries(fetchQueries) {
  const queryClient = createTestQueryClient();
  const unsubscribe = subscribeOfflineCopy(queryClient, 'owner');
  await fetchQueries(queryClient);
  await queryClient.fetchQuery({ queryKey: ['last'], queryFn: () => 'marker', meta: PERSISTED });
  await waitFor(async () =>
    expect(await AsyncStorage.getItem('trailhand.offlineCopy')).toContain('marker'),
  );
  unsubscribe();
}

async function restoreQueries(userId) {
  const queryClient = createTestQueryClient();
  await restoreOfflineCopy(queryClient, userId);
  return queryClient;
}

function fetchBookings(queryClient, options = {}) {
  const defaults = { queryKey: ['bookings'], queryFn: () => ['booking'], meta: PERSISTED };
  return queryClient.prefetchQuery({ ...defaults, ...options });
}

test('restores a persisted query for the same user', async () => {
  await storeQueries(fetchBookings);

  expect((await restoreQueries('owner')).getQueryData(['bookings'])).toEqual(['booking']);
});

test('restores nothing for another user', async () => {
  await storeQueries(fetchBookings);

  expect((await restoreQueries('other')).getQueryData(['bookings'])).toBeUndefined();
});

test('restores nothing from the format of version 1.0.0', async () => {
  await storeQueries(fetchBookings);
  const copy = JSON.parse(await AsyncStorage.getItem('trailhand.offlineCopy'));
  await AsyncStorage.setItem('trailhand.offlineCopy', JSON.stringify({ ...copy, buster: 'owner' }));

  expect((await restoreQueries('owner')).getQueryData(['bookings'])).toBeUndefined();
});

test('leaves out a query without isPersisted', async () => {
  await storeQueries((queryClient) => fetchBookings(queryClient, { meta: undefined }));

  expect((await restoreQueries('owner')).getQueryData(['bookings'])).toBeUndefined();
});

test('keeps the data of a query whose refetch failed', async () => {
  await storeQueries(async (queryClient) => {
    await fetchBookings(queryClient);
    await fetchBookings(queryClient, { queryFn: () => Promise.reject(new Error('offline')) });
  });

  expect((await restoreQueries('owner')).getQueryState(['bookings'])).toMatchObject({
    status: 'success',
    data: ['booking'],
  });
});

test('leaves out a query that exceeds the size limit', async () => {
  await storeQueries((queryClient) =>
    fetchBookings(queryClient, { queryFn: () => 'x'.repeat(1_500_001) }),
  );

  expect((await restoreQueries('owner')).getQueryData(['bookings'])).toBeUndefined();
});

test('leaves out the date farthest from today when two do not fit', async () => {
  await storeQueries(async (queryClient) => {
    for (const dayCount of [1, 9]) {
      await queryClient.prefetchQuery({
        queryKey: [dayCount],
        queryFn: () => 'x'.repeat(800_000),
        meta: { ...PERSISTED, localDate: addDaysToDate(toLocalDate(), dayCount) },
      });
      jest.setSystemTime(Date.now() + 1000);
    }
  });

  const queryClient = await restoreQueries('owner');

  expect([1, 9].filter((dayCount) => queryClient.getQueryData([dayCount]))).toEqual([1]);
});
