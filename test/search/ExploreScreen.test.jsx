import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import ExploreScreen from '../../src/screens/client/ExploreScreen';
import { NETWORK_FAILURE, renderScreen } from '../support';
import { createCard, createClusterList, createSearchPage } from './fixtures';

const BOZEMAN = { lat: 45.68, lng: -111.04 };

function renderExplore({
  response = createSearchPage(),
  clusters = createClusterList(),
  location,
  map,
} = {}) {
  return renderScreen(ExploreScreen, {
    api: { 'GET /packages': response, 'GET /package-clusters': clusters },
    services: { location: { ...location }, map: { ...map } },
  });
}

function createLocation(permissionStatus, overrides) {
  return { getPermissionStatus: async () => permissionStatus, ...overrides };
}

const findCard = () => screen.findByText('Emerald Lake by kayak');
const listSearchParams = (getRequests) => getRequests('GET /packages').map(({ params }) => params);

afterEach(() => jest.useRealTimers());

describe('location', () => {
  test('sends one search, with the position, when permission is granted', async () => {
    const { getRequests } = await renderExplore({ location: createLocation('granted') });

    await findCard();

    expect(listSearchParams(getRequests)).toEqual([BOZEMAN]);
  });

  test('searches nearby after "Turn on" is accepted', async () => {
    const { getRequests } = await renderExplore();
    await findCard();

    fireEvent.press(screen.getByText('Turn on'));

    await waitFor(() => expect(listSearchParams(getRequests).at(-1)).toEqual(BOZEMAN));
  });

  test('opens the settings when permission is blocked', async () => {
    const { services } = await renderExplore({ location: createLocation('blocked') });
    await findCard();

    fireEvent.press(screen.getByText('Turn on'));

    expect(services.links.openSettings).toHaveBeenCalledTimes(1);
  });

  test('says so when the position cannot be read', async () => {
    const getPosition = () => Promise.reject(new Error('location services are off'));

    await renderExplore({ location: createLocation('granted', { getPosition }) });

    await findCard();
    expect(screen.getByText('We can’t find you')).toBeOnTheScreen();
  });

  test('shows results when the position does not arrive in time', async () => {
    jest.useFakeTimers();
    const getPosition = () => new Promise(() => {});
    await renderExplore({ location: createLocation('granted', { getPosition }) });

    await act(() => jest.advanceTimersByTimeAsync(3000));

    expect(await findCard()).toBeOnTheScreen();
  });
});

describe('the result list', () => {
  test('sends one search for several quick keystrokes', async () => {
    const { getRequests } = await renderExplore();
    await findCard();

    for (const text of ['k', 'ka', 'kayak ']) {
      fireEvent.changeText(screen.getByLabelText('Search trips'), text);
    }

    await waitFor(() => expect(listSearchParams(getRequests)).toEqual([{}, { q: 'kayak' }]));
  });

  test('opens Package Detail from a card', async () => {
    const { getLastNavigation } = await renderExplore();

    fireEvent.press(await findCard());

    expect(getLastNavigation()).toEqual({
      name: 'PackageDetail',
      params: { packageId: 'package-1' },
    });
  });

  test('clears the search from the empty state', async () => {
    await renderExplore({ response: ({ params }) => createSearchPage(params.q ? [] : undefined) });
    fireEvent.changeText(screen.getByLabelText('Search trips'), 'zeppelin');

    fireEvent.press(await screen.findByText('Show all trips'));

    await findCard();
    expect(screen.getByLabelText('Search trips')).toHaveDisplayValue('');
  });

  test('searches again from an empty marketplace', async () => {
    const response = jest.fn(() => createSearchPage()).mockReturnValueOnce(createSearchPage([]));
    await renderExplore({ response });

    fireEvent.press(await screen.findByText('Check again'));

    expect(await findCard()).toBeOnTheScreen();
  });

  test('offers Retry when the search fails', async () => {
    await renderExplore({ response: NETWORK_FAILURE });

    expect(await screen.findByText('Retry')).toBeOnTheScreen();
  });
});

describe('the filter sheet', () => {
  test('sends the chosen order and difficulty', async () => {
    const { getRequests } = await renderExplore();
    fireEvent.press(screen.getByText('Filters'));

    fireEvent.press(await screen.findByText('Price'));
    fireEvent.press(screen.getByText('Easy'));
    fireEvent.press(screen.getByText('Show trips'));

    const expectedParams = { sort: 'price', difficulty: 'easy' };
    await waitFor(() => expect(listSearchParams(getRequests).at(-1)).toEqual(expectedParams));
  });
});

describe('the controls', () => {
  function scrollTo(y) {
    const size = { width: 390, height: 600 };
    const nativeEvent = { contentOffset: { x: 0, y }, contentSize: size, layoutMeasurement: size };
    fireEvent.scroll(screen.getByTestId('package-card'), { nativeEvent });
  }

  async function renderScrolledList() {
    await renderExplore();
    await findCard();
    fireEvent.changeText(screen.getByLabelText('Search trips'), 'kayak');
    scrollTo(400);
  }

  test('collapse on scrolling, and keep the typed text', async () => {
    await renderScrolledList();

    expect(screen.queryByText('Any date')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Search trips')).toHaveDisplayValue('kayak');
  });

  test('return at the top of the list', async () => {
    await renderScrolledList();

    scrollTo(0);

    expect(screen.getByText('Any date')).toBeOnTheScreen();
  });

  test('stay after "Show filters" until the list scrolls well past that offset', async () => {
    await renderScrolledList();

    fireEvent.press(screen.getByLabelText('Show filters'));
    scrollTo(450);

    expect(screen.getByText('Any date')).toBeOnTheScreen();
  });
});

describe('the map', () => {
  test('is not offered without a map key', async () => {
    await renderExplore({ map: { isAvailable: false } });

    await findCard();

    expect(screen.queryByText('Map')).not.toBeOnTheScreen();
  });

  test('leads back to the list when its tiles do not load', async () => {
    jest.useFakeTimers();
    await renderExplore();
    fireEvent.press(screen.getByText('Map'));
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    fireEvent.press(screen.getByText('Show list'));

    expect(await findCard()).toBeOnTheScreen();
  });

  test('shows every package at a shared pin', async () => {
    const cards = [createCard(), createCard({ id: 'package-2', title: 'Night paddle' })];
    await renderExplore({ response: createSearchPage(cards), clusters: createClusterList(cards) });
    fireEvent.press(screen.getByText('Map'));

    fireEvent.press(await screen.findByLabelText(/one of 2 trips here/));

    expect(await screen.findByText('Night paddle')).toBeOnTheScreen();
  });

  test('shows a truncated count as a minimum', async () => {
    const clusters = createClusterList(undefined, { package_count: 20, is_truncated: true });
    await renderExplore({ clusters });

    fireEvent.press(screen.getByText('Map'));

    expect(await screen.findByLabelText(/one of 20 or more trips here/)).toBeOnTheScreen();
  });

  test('offers Retry when the markers do not load', async () => {
    await renderExplore({ clusters: NETWORK_FAILURE });

    fireEvent.press(screen.getByText('Map'));

    expect(await screen.findByText('Retry')).toBeOnTheScreen();
  });
});
