import { SLOT } from '../bookings/fixtures';
import { PACKAGE, PROFILE } from '../catalog/fixtures';

export function createCard(overrides) {
  return {
    id: 'package-1',
    title: 'Emerald Lake by kayak',
    category: 'paddling',
    price_cents: 8500,
    currency: 'USD',
    pricing_unit: 'person',
    price_name: '',
    price_options: [],
    included_guest_count: null,
    extra_guest_cents: 0,
    duration_min: 180,
    capacity: 6,
    booking_mode: 'instant',
    lat: 48.43,
    lng: -114.36,
    guide_name: 'Nora Lind',
    guide_slug: 'nora-lind',
    area_name: 'Whitefish, Montana',
    rating_avg: 4.9,
    rating_count: 12,
    photo_url: null,
    distance_km: null,
    next_slot: { local_date: '2027-06-12', local_time: '09:00' },
    ...overrides,
  };
}

export function createSearchPage(items = [createCard()]) {
  return {
    items,
    guides: [],
    next_cursor: null,
    corrected_q: null,
    is_truncated: false,
  };
}

/** One cluster of `cards`, at the pin of the first. */
export function createClusterList(cards = [createCard()], overrides) {
  const [{ lat, lng }] = cards;
  const edges = { north: lat, south: lat, east: lng, west: lng };
  const cluster = { package_count: cards.length, lat, lng, ...edges, card: cards[0] };
  return { items: [{ ...cluster, is_truncated: false, ...overrides }] };
}

export function createSlot(id, local_date, seats_available) {
  const unavailable_reason = seats_available === 0 ? 'full' : null;
  return {
    ...SLOT,
    id,
    local_date,
    local_end_date: local_date,
    seats_available,
    unavailable_reason,
    minimum: null,
  };
}

export function createDetail(overrides) {
  return {
    ...PACKAGE,
    ...createCard(),
    description: 'Glide across clear water.',
    equipment_notes: '',
    meeting_point_name: 'North shore boat ramp',
    meeting_point_directions: '',
    cancellation_cutoff_hours: 24,
    min_lead_time_min: 0,
    deposit_percent: 100,
    booking_window_days: 90,
    buffer_min: 0,
    min_guest_count: 1,
    share_url: 'https://api.example.com/p/package-1',
    photos: [],
    reviews: [],
    guide: {
      ...PROFILE,
      display_name: 'Nora Lind',
      slug: 'nora-lind',
      area_name: 'Whitefish, Montana',
      rating_avg: 4.9,
      rating_count: 12,
      endorsement_count: 7,
    },
    is_owner: false,
    is_deletable: false,
    unbookable_reason: null,
    time_zone: 'America/Denver',
    today: '2027-06-10',
    slots: [
      createSlot('full', '2027-06-11', 0),
      createSlot('one-seat', '2027-06-12', 1),
      createSlot('six-seats', '2027-06-13', 6),
    ],
    slots_through: '2027-07-09',
    ...overrides,
  };
}
