import { estimateTextWidth } from '../../src/lib/format/text';
import { listDayChips } from '../../src/lib/schedule/calendarMonth';

const fitsChip = (label) => estimateTextWidth(label, 12) <= 44;

const createTrip = (overrides) => ({
  client_name: null,
  seats_taken: 5,
  capacity: 8,
  is_settled: true,
  ...overrides,
});

test.each([
  ['one booking by its last name', [createTrip({ client_name: 'Jo Park' })], ['Park']],
  ['a long last name by the first name', [createTrip({ client_name: 'Nora Lindqvist' })], ['Nora']],
  ['two long names by their initials', [createTrip({ client_name: 'Marianne Hammond' })], ['MH']],
  ['several bookings by their seats', [createTrip()], ['5/8']],
  ['a full trip', [createTrip({ seats_taken: 8 })], ['Full']],
  ['the trips that do not fit', [createTrip(), createTrip(), createTrip()], ['5/8', '+2']],
])('a day labels %s', (name, trips, expectedLabels) => {
  const chips = listDayChips({ trips, closure: null }, fitsChip);

  expect(chips.map((chip) => chip.label)).toEqual(expectedLabels);
});

test('the count of trips that do not fit warns when one of them is unsettled', () => {
  const trips = [createTrip(), createTrip(), createTrip({ is_settled: false })];

  expect(listDayChips({ trips, closure: null }, fitsChip)[1].tone).toBe('warning');
});
