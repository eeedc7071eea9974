import { fireEvent, screen } from '@testing-library/react-native';

import PagedList from '../../src/components/ui/lists/PagedList';
import Text from '../../src/components/ui/Text';
import { renderScreen } from '../support';

const LOADED_DATA = { pages: [{ items: [{ id: 1, title: 'Kayak' }], next_cursor: 'next' }] };

function renderPagedList(query, options) {
  return renderScreen(
    () => (
      <PagedList
        query={query}
        renderItem={({ item }) => <Text>{item.title}</Text>}
        emptyState={<Text>No trips</Text>}
      />
    ),
    options,
  );
}

test('shows a skeleton before the first page', async () => {
  await renderPagedList({});
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the empty state for an empty page', async () => {
  await renderPagedList({ data: { pages: [{ items: [] }] } });
  expect(screen.getByText('No trips')).toBeOnTheScreen();
});

test('shows the offline state without data', async () => {
  await renderPagedList({}, { isOnline: false });
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('refetches on Retry after the first page fails', async () => {
  const refetch = jest.fn();
  await renderPagedList({ isError: true, error: new Error('timeout'), refetch });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(refetch).toHaveBeenCalledTimes(1);
});

test('keeps loaded rows when a refetch fails', async () => {
  await renderPagedList({ data: LOADED_DATA, isError: true });
  expect(screen.getByText('Kayak')).toBeOnTheScreen();
});

test('fetches the next page on Retry after that page fails', async () => {
  const fetchNextPage = jest.fn();
  await renderPagedList({
    data: LOADED_DATA,
    hasNextPage: true,
    isFetchNextPageError: true,
    fetchNextPage,
  });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});
