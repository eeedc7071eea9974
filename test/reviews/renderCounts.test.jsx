import { fireEvent, screen } from '@testing-library/react-native';

import Avatar from '../../src/components/ui/Avatar';
import ReviewInvitesScreen from '../../src/screens/guide/reviews/ReviewInvitesScreen';
import { GUIDE_USER, pressButton, renderScreen } from '../support';
import { scrollList } from '../support/scrollList';
import { REVIEW, REVIEW_PAGE } from './fixtures';

// Each render of a ReviewCard renders one Avatar, which is not memoized.
jest.mock('../../src/components/ui/Avatar', () => jest.fn(() => null));

const ROW_HEIGHT = 200;
const REVIEWS = Array.from({ length: 1000 }, (_, index) => ({
  ...REVIEW,
  id: `review-${index}`,
  author_name: `Author ${index}`,
}));

const listRenderedAuthors = () => Avatar.mock.calls.map(([props]) => props.name);

async function renderReviews() {
  await renderScreen(ReviewInvitesScreen, {
    user: GUIDE_USER,
    api: {
      'GET /me/reviews': { ...REVIEW_PAGE, items: REVIEWS },
      'POST /reviews/review-3/reply': { ...REVIEWS[3], reply_text: 'Thank you' },
    },
  });
  await screen.findByText('Author 0');
}

async function typeReply(text) {
  await pressButton('Reply to Author 3');
  const input = await screen.findByLabelText('Your reply');
  for (let length = 1; length <= text.length; length += 1) {
    fireEvent.changeText(input, text.slice(0, length));
  }
}

describe('with 1,000 reviews', () => {
  test('opening the list renders 10 cards', async () => {
    await renderReviews();

    expect(listRenderedAuthors()).toHaveLength(10);
  });

  test('scrolling renders no card twice', async () => {
    await renderReviews();

    scrollList({ rowHeight: ROW_HEIGHT, rowCount: REVIEWS.length, offset: 8 * ROW_HEIGHT });

    await screen.findByText('Author 11');
    const authors = listRenderedAuthors();
    expect(authors).toEqual([...new Set(authors)]);
  });

  test('typing a reply renders no card', async () => {
    await renderReviews();
    Avatar.mockClear();

    await typeReply('Thank you');

    expect(listRenderedAuthors()).toEqual([]);
  });

  test('posting a reply renders only its card', async () => {
    await renderReviews();
    await typeReply('Thank you');
    Avatar.mockClear();

    await pressButton('Post reply');

    await screen.findByText('Reply from Nora Lind');
    expect(listRenderedAuthors()).toEqual(['Author 3']);
  });
});
