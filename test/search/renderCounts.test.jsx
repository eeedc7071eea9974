import { fireEvent, screen } from '@testing-library/react-native';

import * as packageCards from '../../src/lib/search/packageCards';
import ExploreScreen from '../../src/screens/client/ExploreScreen';
import { PENDING_RESPONSE, renderScreen } from '../support';
import { scrollList } from '../support/scrollList';
import { createCard, createSearchPage } from './fixtures';

const CARD_COUNT = 2000;
const CARD_HEIGHT = 280;

/** Returns `getRenderedIds()`, which lists the id of a card for each later render of one. */
async function renderResults() {
  const cards = Array.from({ length: CARD_COUNT }, (_, index) =>
    createCard({ id: `${index}`, title: `Trip ${index}` }),
  );
  const getResponse = ({ params }) => (params.q ? PENDING_RESPONSE : createSearchPage([...cards]));
  const { queryClient } = await renderScreen(ExploreScreen, {
    api: { 'GET /packages': getResponse },
  });
  await screen.findByText('Trip 0');
  // Each render of a card formats its summary once.
  const formatSummary = jest.spyOn(packageCards, 'formatCardSummary');
  const getRenderedIds = () => formatSummary.mock.calls.map(([card]) => card.id);
  return { cards, queryClient, getRenderedIds };
}

describe('2,000 search results', () => {
  test('mounts 4 cards at first', async () => {
    await renderResults();

    expect(screen.getAllByTestId('package-card')).toHaveLength(4);
  });

  test('renders no card while a typed search loads', async () => {
    const { getRenderedIds } = await renderResults();

    fireEvent.changeText(screen.getByLabelText('Search trips'), 'kayak');

    await screen.findByLabelText('Loading');
    expect(getRenderedIds()).toEqual([]);
  });

  test('renders 1 card when a refetch changes it', async () => {
    const { cards, queryClient, getRenderedIds } = await renderResults();

    cards[1] = { ...cards[1], title: 'Night paddle' };
    queryClient.invalidateQueries({ queryKey: ['search'] });

    await screen.findByText('Night paddle');
    expect(getRenderedIds()).toEqual(['1']);
  });

  test('renders each card once while scrolling', async () => {
    const { getRenderedIds } = await renderResults();

    scrollList({ rowHeight: CARD_HEIGHT, rowCount: CARD_COUNT, offset: 5 * CARD_HEIGHT });

    await screen.findByText('Trip 10');
    expect(getRenderedIds()).toEqual([...new Set(getRenderedIds())]);
    expect(getRenderedIds()).not.toContain('0');
  });
});
