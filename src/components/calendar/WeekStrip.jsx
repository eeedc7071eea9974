import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { CalendarProvider, WeekCalendar } from 'react-native-calendars';

import { getFirstWeekday } from '../../lib/dates';
import { styles } from '../../styles/components/calendar/WeekStrip.styles';
import { colors } from '../../styles/theme';
import WeekStripDay from './WeekStripDay';

const CALENDAR_THEME = { calendarBackground: colors.transparent };

function createMarkings({ selectedDate, today, bookedSlotCounts }) {
  const dates = [...Object.keys(bookedSlotCounts), selectedDate, today];
  return Object.fromEntries(
    dates.map((date) => [
      date,
      {
        isSelected: date === selectedDate,
        isToday: date === today,
        bookedSlotCount: bookedSlotCounts[date],
      },
    ]),
  );
}

/**
 * A week of days on the header, paged by swiping.
 * Props: `selectedDate`, `today`, `bookedSlotCounts` (keyed by date), `onSelect`.
 */
export default function WeekStrip({ selectedDate, today, bookedSlotCounts, onSelect }) {
  const { width } = useWindowDimensions();
  const markings = useMemo(
    () => createMarkings({ selectedDate, today, bookedSlotCounts }),
    [selectedDate, today, bookedSlotCounts],
  );

  return (
    <CalendarProvider
      date={selectedDate}
      onDateChanged={(date) => onSelect(date)}
      style={styles.strip}
    >
      <WeekCalendar
        key={width}
        calendarWidth={width}
        firstDay={getFirstWeekday()}
        hideDayNames
        allowShadow={false}
        dayComponent={WeekStripDay}
        markedDates={markings}
        theme={CALENDAR_THEME}
        style={styles.week}
      />
    </CalendarProvider>
  );
}
