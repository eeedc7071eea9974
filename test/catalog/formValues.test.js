import { parsePin } from '../../src/lib/catalog/pins';
import { suggestSlug } from '../../src/lib/catalog/profileForm';
import {
  createScheduleGroup,
  expandScheduleGroups,
  findScheduleViolation,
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
    ['tooManyRules', { weekdays: [0, 1, 2, 3, 4, 5, 6], times: Array(15).fill('09:00') }],
  ])('report %s', (expectedCode, overrides) => {
    expect(findScheduleViolation([createScheduleGroup(overrides)]).code).toBe(expectedCode);
  });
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
