import { getLocalDateTime } from '../domain/time.js';

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formattersByTimeZone = new Map();

function getFormatters(timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const createFormatter = (options) => new Intl.DateTimeFormat('en-US', { timeZone, ...options });
    formattersByTimeZone.set(timeZone, {
      dateFormatter: createFormatter({ weekday: 'short', month: 'short', day: 'numeric' }),
      yearFormatter: createFormatter({ year: 'numeric' }),
      timeFormatter: createFormatter({ hour: 'numeric', minute: '2-digit' }),
    });
  }
  return formattersByTimeZone.get(timeZone);
}

/**
 * Returns text such as 'Sat, Feb 6 at 9:00 AM MST' or 'Sat, Feb 6 at 9:00 AM Lisbon time', with the
 * year when it is not that of `writtenAt`.
 */
export function formatLocalTime(timestamp, timeZone, writtenAt) {
  const instant = new Date(timestamp);
  const { dateFormatter, yearFormatter, timeFormatter } = getFormatters(timeZone);
  // Some ICU versions put a narrow no-break space before AM and PM.
  const time = timeFormatter.format(instant).replaceAll('\u202f', ' ');
  const zoneName = getLocalDateTime(instant, timeZone).time_zone_abbreviation;
  const year = yearFormatter.format(instant);
  const yearSuffix = year === yearFormatter.format(writtenAt) ? '' : `, ${year}`;
  return `${dateFormatter.format(instant)}${yearSuffix} at ${time} ${zoneName}`;
}

export function formatPartySize(partySize) {
  return partySize === 1 ? '1 person' : `${partySize} people`;
}
