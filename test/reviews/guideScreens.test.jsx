import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import { clipboard } from '../../src/platform/clipboard';
import EndorseScreen from '../../src/screens/guide/reviews/EndorseScreen';
import InviteToReviewScreen from '../../src/screens/guide/reviews/InviteToReviewScreen';
import ReviewInvitesScreen from '../../src/screens/guide/reviews/ReviewInvitesScreen';
import ShareLinkScreen from '../../src/screens/guide/catalog/ShareLinkScreen';
import {
  createErrorResponse,
  createPage,
  GUIDE_USER,
  pressButton,
  pressByRole,
  renderScreen,
} from '../support';
import { PUBLIC_GUIDE, REVIEW_INVITE, REVIEW_PAGE } from './fixtures';

jest.mock('expo-clipboard');

const renderAsGuide = (Screen, api, services) =>
  renderScreen(Screen, { user: GUIDE_USER, api, services });

describe('ReviewInvitesScreen', () => {
  test('keeps a draft reply when its sheet closes', async () => {
    await renderAsGuide(ReviewInvitesScreen, { 'GET /me/reviews': REVIEW_PAGE });
    await pressButton('Reply to Ida B.');
    fireEvent.changeText(await screen.findByLabelText('Your reply'), 'Thank you');
    await pressButton('Close');

    await pressButton('Reply to Ida B.');

    expect(await screen.findByDisplayValue('Thank you')).toBeOnTheScreen();
  });
});

describe('InviteToReviewScreen', () => {
  const BOOKING = {
    id: 'booking-1',
    client_name: 'Ida Berg',
    package_title: 'Morning float',
    local_date: '2027-05-14',
    channel: 'sms',
    source: 'outside',
    invited_at: null,
    is_invite_expired: false,
  };
  const API = {
    'GET /me/unreviewed-bookings': createPage([BOOKING]),
    'POST /bookings/booking-1/review-invites': REVIEW_INVITE,
  };

  test("opens the platform's SMS composer", async () => {
    const { services } = await renderAsGuide(InviteToReviewScreen, API);

    await pressButton('Text an invite to Ida Berg');

    const expectedPrefix = Platform.select({
      ios: 'sms:+14065550142&body=',
      android: 'sms:+14065550142?body=',
    });
    await waitFor(() =>
      expect(services.links.openUrl).toHaveBeenCalledWith(expect.stringContaining(expectedPrefix)),
    );
  });

  test('marks an expired invite', async () => {
    const booking = { ...BOOKING, invited_at: '2027-05-15T12:00:00.000Z', is_invite_expired: true };

    await renderAsGuide(InviteToReviewScreen, {
      'GET /me/unreviewed-bookings': createPage([booking]),
    });

    expect(await screen.findByText('Invite expired')).toBeOnTheScreen();
  });

  test('says why the guest was not emailed', async () => {
    const invite = { ...REVIEW_INVITE, client_name: 'Ida Berg', email_failure: 'undeliverable' };
    await renderAsGuide(InviteToReviewScreen, {
      'GET /me/unreviewed-bookings': createPage([{ ...BOOKING, channel: 'email' }]),
      'POST /bookings/booking-1/review-invites': invite,
    });

    await pressButton('Email an invite to Ida Berg');

    expect(await screen.findByText('Ida Berg wasn’t emailed')).toBeOnTheScreen();
  });

  test('opens the share sheet on a device without SMS', async () => {
    const links = { openUrl: () => Promise.reject(new Error('no app handles sms:')) };
    const { services } = await renderAsGuide(InviteToReviewScreen, API, { links });

    await pressButton('Text an invite to Ida Berg');

    await waitFor(() =>
      expect(services.share.shareText).toHaveBeenCalledWith(
        expect.objectContaining({ url: REVIEW_INVITE.url }),
      ),
    );
  });

  test('names the daily limit', async () => {
    await renderAsGuide(InviteToReviewScreen, {
      ...API,
      'POST /review-invites': createErrorResponse(429, 'rate_limited', { details: { limit: 100 } }),
    });
    await pressByRole('tab', 'Phone number');
    fireEvent.changeText(screen.getByLabelText('Guest’s phone number'), '4065550142');

    await pressButton('Text the invite');

    expect(await screen.findByText(/You can send 100 invites a day/)).toBeOnTheScreen();
  });
});

describe('EndorseScreen', () => {
  test('withdraws an endorsement', async () => {
    const { getRequests } = await renderAsGuide(EndorseScreen, {
      'GET /guides': createPage([{ ...PUBLIC_GUIDE, is_endorsed: true, distance_km: null }]),
      'DELETE /guides/nora-lind/endorsement': { is_endorsed: false, endorsement_count: 0 },
    });

    await pressByRole('checkbox', 'Endorse Nora Lind');

    await waitFor(() =>
      expect(getRequests('DELETE /guides/nora-lind/endorsement')).toHaveLength(1),
    );
  });
});

describe('ShareLinkScreen', () => {
  const API = { 'GET /me/guide-profile': PUBLIC_GUIDE, 'GET /guides/nora-lind': PUBLIC_GUIDE };

  test('copies the whole link to the system clipboard', async () => {
    await renderAsGuide(ShareLinkScreen, API, { clipboard });

    await pressButton('Copy');

    await waitFor(() =>
      expect(setStringAsync).toHaveBeenCalledWith('https://api.example.com/g/nora-lind'),
    );
  });

  test('opens the poster in the browser', async () => {
    const { services } = await renderAsGuide(ShareLinkScreen, API);

    await pressButton(/^Print a poster/);

    expect(services.browser.openPage).toHaveBeenCalledWith(
      'https://api.example.com/g/nora-lind/poster',
    );
  });

  test('copies a Book now link for a website', async () => {
    const { services } = await renderAsGuide(ShareLinkScreen, API);
    await pressButton(/^Add a button to your website/);

    await pressButton('Copy the code');

    expect(services.clipboard.copyText.mock.calls[0][0]).toMatch(
      /^<a href="https:\/\/api.example.com\/g\/nora-lind" style="[^"]+">Book now<\/a>$/,
    );
  });

  test('marks the link as shared', async () => {
    const { getRequests } = await renderAsGuide(ShareLinkScreen, API);

    await pressButton('Share link');

    await waitFor(() => expect(getRequests('PUT /me/guide-profile/link-shared')).toHaveLength(1));
  });
});
