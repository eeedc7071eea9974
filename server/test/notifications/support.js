import ICAL from 'ical.js';

/** Reads an iCalendar file with a parser that shares no code with the generator. */
export function parseEvents(calendarText) {
  const calendar = new ICAL.Component(ICAL.parse(String(calendarText)));
  return calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, sequence, summary, description, location, startDate, endDate } = new ICAL.Event(
      component,
    );
    return {
      uid,
      sequence,
      summary,
      description,
      location,
      status: component.getFirstPropertyValue('status'),
      stamp: component.getFirstPropertyValue('dtstamp').toString(),
      startsAt: startDate.toString(),
      endsAt: endDate.toString(),
    };
  });
}
