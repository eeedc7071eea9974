/**
 * The editor shows a package's schedule rules as groups. A group stands for one rule for each
 * combination of its weekdays and times, so converting in either direction loses no rule.
 *
 * @typedef {{ weekdays: number[], times: string[], validFrom: ?string, validTo: ?string }} ScheduleGroup
 */
const MAX_RULE_COUNT = 100;

/** @returns {ScheduleGroup} */
export function createScheduleGroup(overrides) {
  return { weekdays: [], times: [], validFrom: null, validTo: null, ...overrides };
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
  const rulesByDay = groupItems(rules, (rule) => [rule.weekday, rule.valid_from, rule.valid_to]);
  const days = rulesByDay.map((dayRules) => ({
    weekday: dayRules[0].weekday,
    times: dayRules.map((rule) => rule.start_time).sort(),
    validFrom: dayRules[0].valid_from,
    validTo: dayRules[0].valid_to,
  }));
  return groupItems(days, (day) => [day.times, day.validFrom, day.validTo]).map((sameDays) => {
    const { times, validFrom, validTo } = sameDays[0];
    return { weekdays: sameDays.map((day) => day.weekday), times, validFrom, validTo };
  });
}

export function expandScheduleGroups(groups) {
  return groups.flatMap(({ weekdays, times, validFrom, validTo }) =>
    weekdays.flatMap((weekday) =>
      times.map((time) => ({
        weekday,
        start_time: time,
        valid_from: validFrom,
        valid_to: validTo,
      })),
    ),
  );
}

/** Returns `{ code, limit? }` for the first problem, or null. An entirely empty group is valid. */
export function findScheduleViolation(groups) {
  for (const { weekdays, times, validFrom, validTo } of groups) {
    if (times.length > 0 && weekdays.length === 0) return { code: 'weekdaysRequired' };
    if (weekdays.length > 0 && times.length === 0) return { code: 'timesRequired' };
    if (validFrom && validTo && validTo < validFrom) return { code: 'seasonInvalid' };
  }
  const hasTooManyRules = expandScheduleGroups(groups).length > MAX_RULE_COUNT;
  return hasTooManyRules ? { code: 'tooManyRules', limit: MAX_RULE_COUNT } : null;
}
