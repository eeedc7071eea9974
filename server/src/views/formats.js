// Constructing an Intl.DateTimeFormat costs far more than using one.
const formattersByTimeZone = new Map();

// English has abbreviations for the North American zones only, and prints the others as 'GMT+1'.
function nameOffsetByCity(text, timeZone) {
  const city = timeZone.split('/').at(-1).replaceAll('_', ' ');
  return timeZone.startsWith('Etc/') ? text : text.replace(/GMT.*$/, `${city} time`);
}

/** Returns text such as 'Sat, Feb 6 at 9:00 AM MST' or 'Sat, Feb 6 at 9:00 AM Lisbon time'. */
export function formatLocalTime(instant, timeZone) {
  if (!formattersByTimeZone.has(timeZone)) {
    const createFormatter = (options) => new Intl.DateTimeFormat('en-US', { timeZone, ...options });
    formattersByTimeZone.set(timeZone, [
      createFormatter({ weekday: 'short', month: 'short', day: 'numeric' }),
      createFormatter({ hour: 'numeric', minute: '2-digit', timeZoneName: 'short' }),
    ]);
  }
  const parts = formattersByTimeZone
    .get(timeZone)
    .map((formatter) => formatter.format(new Date(instant)));
  // Some ICU versions put a narrow no-break space before AM and PM.
  return nameOffsetByCity(parts.join(' at ').replaceAll('\u202f', ' '), timeZone);
}

export function formatPartySize(partySize) {
  return partySize === 1 ? '1 person' : `${partySize} people`;
}
