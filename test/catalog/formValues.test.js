import { parsePin } from '../../src/lib/catalog/pins';
import { suggestSlug } from '../../src/lib/catalog/profileForm';
import { filterTimeZones } from '../../src/lib/catalog/timeZones';
import {
  createScheduleGroup,
  expandScheduleGroups,
  findScheduleViolation,
  getCurrentSeason,
  groupScheduleRules,
} from '../../src/lib/schedule/scheduleGroups';
import { createRule } from './fixtures';

describe('schedule groups', () => {
  test('merge the weekdays that have the same times', () => {
    const rules = [createRule(0, '09:00'), createRule(3, '14:00'), createRule(6, '09:00')];

    expect(groupScheduleRules(rules)).toMatchObject([
      { weekdays: [0, 6], times: ['09:00'] },
      { weekdays: [3], times: ['14:00'] },
    ]);
  });

  test('keep every rule of overlapping seasons', () => {
    const rules = [
      createRule(6, '09:00'),
      createRule(6, '13:00', { valid_from: '2027-06-01', valid_to: '2027-08-31' }),
      createRule(6, '13:00', { valid_from: '2027-12-20' }),
    ];

    expect(expandScheduleGroups(groupScheduleRules(rules))).toEqual(rules);
  });

  test.each([
    ['weekdaysRequired', { times: ['09:00'] }],
    ['timesRequired', { weekdays: [1] }],
    ['seasonInvalid', { validFrom: '2027-06-02', validTo: '2027-06-01' }],
    ['yearlyInvalid', { validFrom: '2027-06-01', validTo: '2028-06-01', repeatsYearly: true }],
    ['tooManyRules', { weekdays: [0, 1, 2, 3, 4, 5, 6], times: Array(15).fill('09:00') }],
  ])('report %s', (expectedCode, overrides) => {
    expect(findScheduleViolation([createScheduleGroup(overrides)]).code).toBe(expectedCode);
  });
});

test('a yearly season that has ended comes again the next year', () => {
  const group = { validFrom: '2026-05-01', validTo: '2026-10-31', repeatsYearly: true };

  expect(getCurrentSeason(group, '2027-01-10')).toEqual({
    validFrom: '2027-05-01',
    validTo: '2027-10-31',
  });
});

test.each([
  ['Hawaii', 'Pacific/Honolulu'],
  ['São Paulo', 'America/Sao_Paulo'],
  ['sao paulo, brazil', 'America/Sao_Paulo'],
  ['Rio de Janeiro', 'America/Sao_Paulo'],
  ['Brazil', 'America/Sao_Paulo'],
])('the time zone search for "%s" lists %s first', (searchText, expectedTimeZone) => {
  const descriptions = {
    'America/Adak': { label: 'United States · Hawaii-Aleutian Time', keywords: ['Adak'] },
    'America/Sao_Paulo': { label: 'Brazil · Brasilia Time', keywords: ['Rio de Janeiro'] },
    'Pacific/Honolulu': { label: 'United States · Hawaii-Aleutian Time', keywords: ['US/Hawaii'] },
  };
  const timeZoneList = { items: Object.keys(descriptions), descriptions };

  expect(filterTimeZones(timeZoneList, searchText)[0]).toBe(expectedTimeZone);
});

test.each([
  ['48.411, -114.338', { lat: 48.411, lng: -114.338 }],
  ['48,411 -114,338', { lat: 48.411, lng: -114.338 }],
  ['48.411° N, 114.338° W', { lat: 48.411, lng: -114.338 }],
  ['33.86 S 151.21 E', { lat: -33.86, lng: 151.21 }],
  ['Highway 93, exit 12', null],
  ['-114.338, 48.411', null],
  ['48.411', null],
])('parsePin reads "%s" as %o', (text, expectedPin) => {
  expect(parsePin(text)).toEqual(expectedPin);
});

test('suggestSlug removes accents and punctuation', () => {
  expect(suggestSlug('Inês O’Brien')).toBe('ines-o-brien');
});
