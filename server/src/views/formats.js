import { getLocalDateTime } from '../domain/time.js';

// Constructing an Intl.DateTimeFormat costs far more than using one.
const formattersByTimeZone = new Map();

/** Returns text such as 'Sat, Feb 6 at 9:00 AM MST' or 'Sat, Feb 6 at 9:00 AM Lisbon time'. */
export function formatLocalTime(instant, timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const createFormatter = (options) => new Intl.DateTimeFormat('en-US', { timeZone, ...options });
    formattersByTimeZone.set(timeZone, [
      createFormatter({ weekday: 'short', month: 'short', day: 'numeric' }),
      createFormatter({ hour: 'numeric', minute: '2-digit' }),
    ]);
  }
  const parts = formattersByTimeZone
    .get(timeZone)
    .map((formatter) => formatter.format(new Date(instant)));
  const zoneName = getLocalDateTime(new Date(instant), timeZone).time_zone_abbreviation;
  // Some ICU versions put a narrow no-break space before AM and PM.
  return `${parts.join(' at ').replaceAll('\u202f', ' ')} ${zoneName}`;
}

export function formatPartySize(partySize) {
  return partySize === 1 ? '1 person' : `${partySize} people`;
}
