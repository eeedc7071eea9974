import { PROFILE } from '../catalog/fixtures';
import { createCard } from '../search/fixtures';

export const REVIEW = {
  id: 'review-1',
  rating: 5,
  text: 'Calm, funny and watchful.',
  author_id: 'author-1',
  author_name: 'Ida B.',
  source: 'outside',
  package_title: 'Morning float',
  reply_text: null,
  replied_at: null,
  created_at: '2027-05-14T18:00:00.000Z',
};

export const REVIEW_PAGE = {
  guide_name: 'Nora Lind',
  rating_avg: 4.5,
  rating_count: 2,
  rating_breakdown: [5, 4, 3, 2, 1].map((rating) => ({ rating, review_count: rating > 3 ? 1 : 0 })),
  items: [REVIEW],
  next_cursor: null,
};

export const PUBLIC_GUIDE = {
  ...PROFILE,
  id: 'guide-1',
  slug: 'nora-lind',
  display_name: 'Nora Lind',
  profile_url: 'https://api.example.com/g/nora-lind',
  area_name: 'Whitefish, Montana',
  bio: 'Small groups, slow mornings.',
  served_places: [],
  website_url: 'https://nora.example.com',
  rating_avg: 4.5,
  rating_count: 2,
  endorsement_count: 1,
  packages: [createCard()],
  rating_breakdown: REVIEW_PAGE.rating_breakdown,
  reviews: [REVIEW],
  endorsers: [
    { id: 'guide-2', slug: 'sam', display_name: 'Sam Whitaker', area_name: '', photo_url: null },
  ],
  is_endorsed: false,
  can_message: true,
  can_endorse: false,
  is_own: false,
  is_blocked: false,
};

export const REVIEW_ELIGIBILITY = {
  status: 'valid',
  guide_name: 'Nora Lind',
  guide_slug: 'nora-lind',
  package_title: 'Morning float',
  category: 'fishing',
  cover_url: null,
  local_date: '2027-05-14',
};

export const REVIEW_INVITE = {
  id: 'invite-1',
  booking_id: 'booking-1',
  client_name: 'Ida Berg',
  package_title: 'Morning float',
  url: 'https://api.example.com/r/token',
  channel: 'sms',
  sent_to: '+14065550142',
  email_failure: null,
  expires_at: '2027-05-28T18:00:00.000Z',
};
