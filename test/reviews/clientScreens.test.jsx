import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import GuideProfileScreen from '../../src/screens/client/GuideProfileScreen';
import GuideReviewsScreen from '../../src/screens/client/GuideReviewsScreen';
import WriteReviewScreen from '../../src/screens/client/WriteReviewScreen';
import {
  createErrorResponse,
  NETWORK_FAILURE,
  pressButton,
  pressByRole,
  renderScreen,
} from '../support';
import { PUBLIC_GUIDE, REVIEW, REVIEW_ELIGIBILITY, REVIEW_PAGE } from './fixtures';

describe('GuideProfileScreen', () => {
  const renderProfile = (response, options) =>
    renderScreen(GuideProfileScreen, {
      params: { slug: 'nora-lind' },
      api: { 'GET /guides/nora-lind': response },
      ...options,
    });

  test('opens a package', async () => {
    const { getLastNavigation } = await renderProfile(PUBLIC_GUIDE);

    await pressButton(/Emerald Lake by kayak/);

    expect(getLastNavigation()).toEqual({
      name: 'PackageDetail',
      params: { packageId: 'package-1' },
    });
  });

  test("shows a package's rating", async () => {
    const card = { ...PUBLIC_GUIDE.packages[0], rating_avg: 3.5, rating_count: 2 };

    await renderProfile({ ...PUBLIC_GUIDE, packages: [card] });

    expect(await screen.findByText('3.5')).toBeOnTheScreen();
  });

  test('opens the website', async () => {
    const { services } = await renderProfile(PUBLIC_GUIDE);

    await pressByRole('link', 'Website');

    expect(services.links.openUrl).toHaveBeenCalledWith('https://nora.example.com');
  });

  test('asks a visitor to sign in before a report', async () => {
    const { getLastNavigation } = await renderProfile(PUBLIC_GUIDE, { user: null });

    await pressButton('Report or block');

    expect(getLastNavigation()).toMatchObject({
      name: 'Welcome',
      params: { nextRoute: { name: 'Report' } },
    });
  });

  test('says that the viewer blocked the guide', async () => {
    await renderProfile({ ...PUBLIC_GUIDE, is_blocked: true });

    expect(await screen.findByText('You blocked Nora Lind')).toBeOnTheScreen();
  });

  test('offers Retry when the server is unreachable', async () => {
    await renderProfile(NETWORK_FAILURE);

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('GuideReviewsScreen', () => {
  const ROUTE = 'GET /guides/nora-lind/reviews';
  const renderReviews = (response = REVIEW_PAGE) =>
    renderScreen(GuideReviewsScreen, { params: { slug: 'nora-lind' }, api: { [ROUTE]: response } });

  test('names the package whose reviews it lists', async () => {
    const getPage = ({ params }) => ({
      ...REVIEW_PAGE,
      package_title: `Trip ${params.package_id}`,
    });

    await renderScreen(GuideReviewsScreen, {
      params: { slug: 'nora-lind', packageId: 'package-1' },
      api: { [ROUTE]: getPage },
    });

    expect(await screen.findByText('Trip package-1')).toBeOnTheScreen();
  });

  test('requests the chosen rating', async () => {
    const { getRequests } = await renderReviews();

    await pressByRole('radio', '4 stars');

    await waitFor(() => expect(getRequests(ROUTE).at(-1).params.rating).toBe(4));
  });

  test("opens Report with the review's author", async () => {
    const { getLastNavigation } = await renderReviews();

    await pressButton('Report the review by Ida B.');

    expect(getLastNavigation()).toEqual({
      name: 'Report',
      params: {
        targetType: 'review',
        targetId: 'review-1',
        userId: 'author-1',
        userName: 'Ida B.',
      },
    });
  });
});

describe('WriteReviewScreen', () => {
  const POST_ROUTE = 'POST /bookings/booking-1/review';
  const renderForm = (postResponse) =>
    renderScreen(WriteReviewScreen, {
      params: { bookingId: 'booking-1' },
      api: {
        'GET /bookings/booking-1/review-eligibility': REVIEW_ELIGIBILITY,
        [POST_ROUTE]: postResponse,
      },
    });

  test('requires a rating', async () => {
    await renderForm(REVIEW);

    await pressButton('Post review');

    expect(await screen.findByText('Choose from 1 to 5 stars.')).toBeOnTheScreen();
  });

  test('keeps the text when posting fails', async () => {
    await renderForm(NETWORK_FAILURE);
    await pressByRole('radio', '4 stars');
    fireEvent.changeText(screen.getByLabelText('Your review (optional)'), 'Three trout.');

    await pressButton('Post review');

    await screen.findByText(/We can’t reach Trailhand/);
    expect(screen.getByDisplayValue('Three trout.')).toBeOnTheScreen();
  });

  test('shows that the review is posted after its response was lost', async () => {
    let status = 'valid';
    await renderScreen(WriteReviewScreen, {
      params: { bookingId: 'booking-1' },
      api: {
        'GET /bookings/booking-1/review-eligibility': () => ({ ...REVIEW_ELIGIBILITY, status }),
        [POST_ROUTE]: () => {
          status = 'reviewed';
          return NETWORK_FAILURE;
        },
      },
    });
    await pressByRole('radio', '4 stars');

    await pressButton('Post review');

    expect(await screen.findByText('You’ve reviewed this trip')).toBeOnTheScreen();
  });

  test.each([
    ['This link has been used', { ...REVIEW_ELIGIBILITY, status: 'used' }],
    ['This link has expired', { ...REVIEW_ELIGIBILITY, status: 'expired' }],
    ['This link is for another account', { ...REVIEW_ELIGIBILITY, status: 'other_client' }],
    ['We don’t know this link', createErrorResponse(404, 'invite_unknown')],
  ])('shows "%s"', async (expectedTitle, response) => {
    await renderScreen(WriteReviewScreen, {
      params: { inviteToken: 'token' },
      api: { 'GET /review-invites/token': response },
    });

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });
});
