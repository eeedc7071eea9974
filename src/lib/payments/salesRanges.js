import { DAYS_PER_WEEK, addDaysToDate, countDaysBetween, getMonthStart } from '../format/dates';

const MAX_DAILY_BAR_COUNT = 31;
const MAX_WEEKLY_BAR_COUNT = 20;

/** Returns `{ name, from, to }` for each range that Sales offers with one tap. */
export function listRangePresets(today) {
  const year = Number(today.slice(0, 4));
  const lastMonthEnd = addDaysToDate(getMonthStart(today), -1);
  return [
    { name: 'last7Days', from: addDaysToDate(today, -6), to: today },
    { name: 'last30Days', from: addDaysToDate(today, -29), to: today },
    { name: 'thisMonth', from: getMonthStart(today), to: today },
    { name: 'lastMonth', from: getMonthStart(lastMonthEnd), to: lastMonthEnd },
    { name: 'thisYear', from: `${year}-01-01`, to: today },
    { name: 'lastYear', from: `${year - 1}-01-01`, to: `${year - 1}-12-31` },
  ];
}

function getChartUnit(dayCount) {
  if (dayCount <= MAX_DAILY_BAR_COUNT) return 'day';
  return dayCount <= MAX_WEEKLY_BAR_COUNT * DAYS_PER_WEEK ? 'week' : 'month';
}

function isPeriodStart(unit, localDate, dayIndex) {
  if (unit === 'day' || dayIndex === 0) return true;
  return unit === 'week' ? dayIndex % DAYS_PER_WEEK === 0 : localDate === getMonthStart(localDate);
}

/**
 * Sums one currency's daily figures into the chart's periods. Weeks count from the range's start.
 * @returns {{ unit: 'day'|'week'|'month', periods: { from: string, to: string, netCents: number }[] }}
 */
export function groupSalesDays({ from, to, days }, currency) {
  const dayCount = countDaysBetween(from, to) + 1;
  const unit = getChartUnit(dayCount);
  const netCentsByDate = new Map(
    days.filter((day) => day.currency === currency).map((day) => [day.local_date, day.net_cents]),
  );

  const periods = [];
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    const localDate = addDaysToDate(from, dayIndex);
    if (isPeriodStart(unit, localDate, dayIndex)) periods.push({ from: localDate, netCents: 0 });
    const period = periods[periods.length - 1];
    period.to = localDate;
    period.netCents += netCentsByDate.get(localDate) ?? 0;
  }
  return { unit, periods };
}
