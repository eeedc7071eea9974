import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';

import { toLocalDate } from '../format/dates';
import { MAX_SCHEDULE_RULE_COUNT } from '../limits';

/**
 * The editor shows a package's schedule rules as groups. A group stands for one rule for each
 * combination of its weekdays and times, so converting in either direction loses no rule.
 *
 * @typedef {{ weekdays: number[], times: string[], validFrom: ?string, validTo: ?string,
 *   repeatsYearly: boolean }} ScheduleGroup
 */

/** @returns {ScheduleGroup} */
export function createScheduleGroup(overrides) {
  return {
    weekdays: [],
    times: [],
    validFrom: null,
    validTo: null,
    repeatsYearly: false,
    ...overrides,
  };
}

function getSeason(rule) {
  return { validFrom: rule.valid_from, validTo: rule.valid_to, repeatsYearly: rule.repeats_yearly };
}

function addYearsToDate(localDate, yearCount) {
  return toLocalDate(addYears(parseISO(localDate), yearCount));
}

/** Returns the dates of the season that is running on `today` or comes next, else of the last one. */
export function getCurrentSeason({ validFrom, validTo, repeatsYearly }, today) {
  if (!repeatsYearly || !validFrom || !validTo) return { validFrom, validTo };
  let yearCount = 0;
  while (addYearsToDate(validTo, yearCount) < today) yearCount += 1;
  return {
    validFrom: addYearsToDate(validFrom, yearCount),
    validTo: addYearsToDate(validTo, yearCount),
  };
}

function groupItems(items, getKey) {
  const itemsByKey = new Map();
  for (const item of items) {
    const key = JSON.stringify(getKey(item));
    itemsByKey.set(key, [...(itemsByKey.get(key) ?? []), item]);
  }
  return [...itemsByKey.values()];
}

/** Puts the weekdays that share a season and the same times into one group. */
export function groupScheduleRules(rules) {
  const rulesByDay = groupItems(rules, (rule) => [rule.weekday, getSeason(rule)]);
  const days = rulesByDay.map((dayRules) => ({
    weekday: dayRules[0].weekday,
    times: dayRules.map((rule) => rule.start_time).sort(),
    season: getSeason(dayRules[0]),
  }));
  return groupItems(days, (day) => [day.times, day.season]).map((sameDays) => {
    const { times, season } = sameDays[0];
    return { weekdays: sameDays.map((day) => day.weekday), times, ...season };
  });
}

export function expandScheduleGroups(groups) {
  return groups.flatMap(({ weekdays, times, validFrom, validTo, repeatsYearly }) =>
    weekdays.flatMap((weekday) =>
      times.map((time) => ({
        weekday,
        start_time: time,
        valid_from: validFrom,
        valid_to: validTo,
        repeats_yearly: repeatsYearly,
      })),
    ),
  );
}

/** Returns `{ code, limit? }` for the first problem, or null. An entirely empty group is valid. */
export function findScheduleViolation(groups) {
  for (const { weekdays, times, validFrom, validTo, repeatsYearly } of groups) {
    if (times.length > 0 && weekdays.length === 0) return { code: 'weekdaysRequired' };
    if (weekdays.length > 0 && times.length === 0) return { code: 'timesRequired' };
    if (validFrom && validTo && validTo < validFrom) return { code: 'seasonInvalid' };
    const isWithinYear = validFrom && validTo && validTo < addYearsToDate(validFrom, 1);
    if (repeatsYearly && !isWithinYear) return { code: 'yearlyInvalid' };
  }
  const hasTooManyRules = expandScheduleGroups(groups).length > MAX_SCHEDULE_RULE_COUNT;
  return hasTooManyRules ? { code: 'tooManyRules', limit: MAX_SCHEDULE_RULE_COUNT } : null;
}
