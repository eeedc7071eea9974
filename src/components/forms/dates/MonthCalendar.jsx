import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import {
  addDaysToDate,
  addMonthsToDate,
  formatDate,
  getFirstWeekday,
  getMonthStart,
  toLocalDate,
} from '../../../lib/format/dates';
import { styles } from '../../../styles/components/forms/dates/MonthCalendar.styles';
import { colors, sizes } from '../../../styles/theme';
import Text from '../../ui/Text';
import IconButton from '../../ui/controls/IconButton';
import Touchable from '../../ui/controls/Touchable';
import CalendarDay from './CalendarDay';
import MonthPicker from './MonthPicker';
import WeekdayHeader from './WeekdayHeader';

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
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  function showMonth(nextMonthStart) {
    setIsChoosingMonth(false);
    setMonthStart(nextMonthStart);
    onMonthChange?.(nextMonthStart);
  }

  if (isChoosingMonth) {
    return (
      <MonthPicker
        selectedMonth={monthStart}
        today={toLocalDate()}
        minDate={minDate}
        maxDate={maxDate}
        onSelect={showMonth}
      />
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          label={t('datePicker.previousMonth')}
          disabled={Boolean(minDate) && monthStart <= minDate}
          onPress={() => showMonth(addMonthsToDate(monthStart, -1))}
        />
        <Touchable onPress={() => setIsChoosingMonth(true)} style={styles.month}>
          <Text aria-live="polite" variant="subheading" align="center" style={styles.monthName}>
            {formatDate(monthStart, 'monthYear')}
          </Text>
          <ChevronDown size={sizes.icon} color={colors.text} />
        </Touchable>
        <IconButton
          icon={ChevronRight}
          label={t('datePicker.nextMonth')}
          disabled={Boolean(maxDate) && monthStart >= getMonthStart(maxDate)}
          onPress={() => showMonth(addMonthsToDate(monthStart, 1))}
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
