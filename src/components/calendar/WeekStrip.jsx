import { memo, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { CalendarProvider, WeekCalendar } from 'react-native-calendars';

import { countDaysBetween, getFirstWeekday } from '../../lib/format/dates';
import { styles } from '../../styles/components/calendar/WeekStrip.styles';
import { colors } from '../../styles/theme';
import WeekStripDay from './WeekStripDay';

const STRIP_HEIGHT = 72;
// WeekCalendar can jump at most 50 weeks from where it mounted, so a farther date mounts it anew.
const DAYS_PER_MOUNT = 168;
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
 * Props: `selectedDate`, `today`, `bookedSlotCounts` (keyed by date), and `onSelect`, which must
 * keep its identity: WeekCalendar holds on to the first one.
 */
function WeekStrip({ selectedDate, today, bookedSlotCounts, onSelect }) {
  const { width } = useWindowDimensions();
  const markings = useMemo(
    () => createMarkings({ selectedDate, today, bookedSlotCounts }),
    [selectedDate, today, bookedSlotCounts],
  );
  const mountIndex = Math.trunc(countDaysBetween(today, selectedDate) / DAYS_PER_MOUNT);

  return (
    <CalendarProvider
      date={selectedDate}
      onDateChanged={(date) => onSelect(date)}
      style={styles.strip}
    >
      <WeekCalendar
        key={`${width} ${mountIndex}`}
        current={selectedDate}
        calendarHeight={STRIP_HEIGHT}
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

export default memo(WeekStrip);
