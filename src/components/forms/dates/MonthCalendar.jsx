import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import {
  addDaysToDate,
  formatDate,
  formatWeekday,
  getFirstWeekday,
  getMonthStart,
  toLocalDate,
} from '../../../lib/format/dates';
import { styles } from '../../../styles/components/forms/dates/MonthCalendar.styles';
import { colors, fontScaleLimits } from '../../../styles/theme';
import CalendarDay from './CalendarDay';
import IconButton from '../../ui/IconButton';
import Text from '../../ui/Text';

const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
const CALENDAR_THEME = { calendarBackground: colors.transparent, weekVerticalMargin: 0 };

function createMarkings(
  monthStart,
  { startDate, endDate, minDate, maxDate, markedDates, enabledDates },
) {
  const today = toLocalDate();
  const dates = Array.from({ length: getDaysInMonth(parseISO(monthStart)) }, (_, index) =>
    addDaysToDate(monthStart, index),
  );
  return Object.fromEntries(
    dates.map((date) => [
      date,
      {
        isToday: date === today,
        isSelected: date === startDate || date === endDate,
        isInRange: Boolean(endDate) && date >= startDate && date <= endDate,
        isRangeStart: date === startDate,
        isRangeEnd: date === endDate,
        isMarked: markedDates?.includes(date),
        isDisabled:
          date < (minDate ?? date) ||
          date > (maxDate ?? date) ||
          enabledDates?.includes(date) === false,
      },
    ]),
  );
}

function WeekdayHeader() {
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_OFFSETS.map((offset) => (
        <Text
          key={offset}
          variant="caption"
          align="center"
          maxFontSizeMultiplier={fontScaleLimits.compact}
          style={styles.weekday}
        >
          {formatWeekday(getFirstWeekday() + offset)}
        </Text>
      ))}
    </View>
  );
}

/**
 * A month grid in the device's locale. Every date is a 'yyyy-MM-dd' string.
 * Props: `startDate` (the selection), `endDate` (the end of a range), `onSelect`, `minDate`,
 * `maxDate`, `markedDates` (get a dot), `enabledDates` (the only selectable ones), and
 * `onMonthChange`, which receives the first day of the month.
 */
export default function MonthCalendar({ onSelect, onMonthChange, ...markingOptions }) {
  const { t } = useTranslation();
  const { startDate, minDate, maxDate } = markingOptions;
  const [monthStart, setMonthStart] = useState(() => {
    const today = toLocalDate();
    return getMonthStart(startDate || (minDate > today ? minDate : today));
  });

  function changeMonth(monthCount) {
    const nextMonthStart = toLocalDate(addMonths(parseISO(monthStart), monthCount));
    setMonthStart(nextMonthStart);
    onMonthChange?.(nextMonthStart);
  }

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label={t('datePicker.previousMonth')}
          disabled={Boolean(minDate) && monthStart <= minDate}
          onPress={() => changeMonth(-1)}
        />
        <Text aria-live="polite" variant="subheading" align="center" style={styles.month}>
          {formatDate(monthStart, 'monthYear')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('datePicker.nextMonth')}
          disabled={Boolean(maxDate) && monthStart >= getMonthStart(maxDate)}
          onPress={() => changeMonth(1)}
        />
      </View>
      <Calendar
        key={monthStart}
        initialDate={monthStart}
        firstDay={getFirstWeekday()}
        hideExtraDays
        customHeader={WeekdayHeader}
        dayComponent={CalendarDay}
        markedDates={createMarkings(monthStart, markingOptions)}
        onDayPress={(day) => onSelect(day.dateString)}
        theme={CALENDAR_THEME}
        style={styles.calendar}
      />
    </View>
  );
}
