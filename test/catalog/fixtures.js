export const PROFILE = {
  display_name: 'Nora Lindqvist',
  slug: 'nora-lind',
  profile_url: 'https://trailhand.test/g/nora-lind',
  photo_url: null,
  bio: 'Twelve seasons on the lakes.',
  area_name: 'Whitefish, Montana',
  lat: 48.41,
  lng: -114.34,
  radius_km: 80,
  time_zone: 'America/Denver',
  rating_avg: 4.9,
  rating_count: 12,
  endorsement_count: 3,
  payouts_enabled: true,
  payout_status: 'connected',
  default_currency: 'EUR',
};

export function createRule(weekday, start_time, season) {
  return { weekday, start_time, valid_from: null, valid_to: null, ...season };
}

export const PACKAGE = {
  id: 'package-1',
  title: 'Emerald Lake by kayak',
  category: 'paddling',
  keywords: ['kayak', 'lake'],
  description: 'Clear water and coffee on the shore.',
  duration_min: 100,
  price_cents: 8500,
  currency: 'USD',
  pricing_unit: 'person',
  capacity: 6,
  booking_mode: 'instant',
  min_lead_time_min: 45,
  cancellation_cutoff_hours: 24,
  lat: 48.43,
  lng: -114.36,
  meeting_point_name: 'North shore boat ramp',
  meeting_point_directions: '',
  equipment_notes: '',
  active: true,
  schedule_rules: [createRule(1, '09:00'), createRule(6, '13:00', { valid_to: '2027-09-30' })],
  photo_url: null,
  photos: [],
  next_slot: { local_date: '2027-06-12', local_time: '09:00' },
  unbookable_reason: null,
};
