export const LISTED_CLIENT = {
  id: 'client-1',
  name: 'Hank Mercer',
  email: 'hank@example.com',
  phone: '+14065550142',
  trip_count: 2,
  next_trip_date: null,
  last_trip_date: '2026-07-16',
};

export const CLIENT = {
  ...LISTED_CLIENT,
  note: '',
  totals: [{ currency: 'USD', paid_cents: 97500, due_cents: 32500 }],
  merge_suggestions: [],
  latest_booking: { package_id: 'package-1', party_size: 2, channel: 'phone' },
};

export const IMPORT_ROW = {
  row_number: 2,
  kind: 'booking',
  status: 'ready',
  client_name: 'Hank Mercer',
  client_email: 'hank@example.com',
  client_phone: null,
  package_id: 'package-1',
  package_title: 'Morning float',
  local_date: '2027-07-14',
  local_time: '08:00',
  party_size: 2,
  currency: 'USD',
  amount_cents: 65000,
  paid_cents: 32500,
  paid_on: null,
  channel: '',
  note: '',
  errors: [],
  conflict: null,
};

export const IMPORT_PREVIEW = {
  id: 'import-1',
  file_name: 'season.csv',
  sheet_names: [''],
  sheet_index: 0,
  columns: [{ index: 0, heading: 'Guest', sample: 'Hank Mercer', field: 'client_name' }],
  counts: { ready: 1, invalid: 0, duplicate: 0, skipped: 0 },
  date_order: null,
  ambiguous_date: null,
  rows: [IMPORT_ROW],
};
