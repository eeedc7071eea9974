import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { listMonthWeeks } from '../../lib/schedule/calendarMonth';
import { styles } from '../../styles/components/calendarMonth/MonthView.styles';
import { radius } from '../../styles/theme';
import WeekdayHeader from '../forms/dates/WeekdayHeader';
import Badge from '../ui/Badge';
import PullToRefresh from '../ui/lists/PullToRefresh';
import QueryState from '../ui/states/QueryState';
import Skeleton from '../ui/states/Skeleton';
import MonthDayBar from './MonthDayBar';
import MonthDayCell from './MonthDayCell';
import MonthSummary from './MonthSummary';

const SKELETON_WEEK_COUNT = 5;
const MID_MONTH_DAY = 15;

function MonthSkeleton() {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.skeleton}>
      <WeekdayHeader />
      {Array.from({ length: SKELETON_WEEK_COUNT }, (_, index) => (
        <Skeleton key={index} height={64} borderRadius={radius.sm} />
      ))}
    </View>
  );
}

function MonthGrid({ days, date, today, onSelectDate, onOpenDay, onRefresh }) {
  const { t } = useTranslation('calendar');
  const scrollRef = useRef(null);

  /** On a short screen the month's last weeks start out of view. */
  function revealSelectedDate() {
    if (Number(date.slice(8)) > MID_MONTH_DAY) scrollRef.current.scrollToEnd({ animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.content}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      onContentSizeChange={revealSelectedDate}
    >
      {listMonthWeeks(days).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, dayIndex) =>
            day ? (
              <MonthDayCell
                key={dayIndex}
                day={day}
                today={today}
                isSelected={day.date === date}
                onPress={day.date === date ? onOpenDay : onSelectDate}
              />
            ) : (
              <View key={dayIndex} style={styles.emptyCell} />
            ),
          )}
        </View>
      ))}
      <View aria-hidden style={styles.legend}>
        <Badge tone="success" label={t('payment.paid')} />
        <Badge tone="warning" label={t('month.dueOrWaiting')} />
        <Badge label={t('slot.blocked')} />
      </View>
    </ScrollView>
  );
}

/**
 * The month that contains the selected `date`. A second press on that date opens its day.
 * Props: `query` (of the CalendarMonth), `date`, `today`, `onSelectDate`, `onShiftMonth(count)`,
 * `onOpenDay`, `onAddBooking` (optional).
 */
export default function MonthView({ query, onShiftMonth, onAddBooking, ...gridProps }) {
  const { date, today, onOpenDay } = gridProps;

  return (
    <>
      <MonthSummary month={query.data} onShift={onShiftMonth} />
      <QueryState query={query} skeleton={<MonthSkeleton />}>
        {({ days }) => (
          <>
            <View style={styles.weekdays}>
              <WeekdayHeader />
            </View>
            <MonthGrid key={days[0].date} days={days} onRefresh={query.refetch} {...gridProps} />
            <MonthDayBar
              day={days.find((day) => day.date === date)}
              today={today}
              onOpen={onOpenDay}
              onAddBooking={onAddBooking}
            />
          </>
        )}
      </QueryState>
    </>
  );
}
