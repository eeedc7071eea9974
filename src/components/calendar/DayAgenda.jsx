import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { formatForeignTimeZone } from '../../lib/format/dates';
import {
  foldDayEntries,
  formatDayTitle,
  formatTotals,
  listDayEntries,
} from '../../lib/schedule/calendar';
import { styles } from '../../styles/components/calendar/DayAgenda.styles';
import Banner from '../ui/Banner';
import Text from '../ui/Text';
import Button from '../ui/controls/Button';
import SectionHeader from '../ui/layout/SectionHeader';
import PullToRefresh from '../ui/lists/PullToRefresh';
import EmptyState from '../ui/states/EmptyState';
import FoldedSlotsRow from './FoldedSlotsRow';
import SlotCard from './SlotCard';
import TimeBlockCard from './TimeBlockCard';

const FOLD_ROW = { id: 'fold' };

function formatDaySummary(day, t) {
  if (day.guest_count === 0) return undefined;
  const guests = t('agenda.guests', { count: day.guest_count });
  if (day.booked_totals.length === 0) return guests;
  const amount = formatTotals(day.booked_totals, { compact: true });
  return t('agenda.summary', { guests, amount });
}

function DayActions({ day, entries, canAddSlot, onAddSlot, onOpenCancellation }) {
  const { t } = useTranslation('calendar');
  const buttonProps = { isSmall: true, requiresNetwork: true, style: styles.action };
  const hasCancelledBookings = entries.some(
    ({ slot }) =>
      slot?.local_date === day.date && slot.status === 'cancelled' && slot.bookings.length > 0,
  );

  return (
    <View style={styles.actions}>
      {canAddSlot ? (
        <Button
          {...buttonProps}
          variant="outline"
          icon={CalendarPlus}
          label={t('addSlot.title')}
          onPress={onAddSlot}
        />
      ) : null}
      {day.is_cancellable ? (
        <Button
          {...buttonProps}
          variant="destructive"
          icon={CloudLightning}
          label={t('agenda.cancelDay')}
          onPress={onOpenCancellation}
        />
      ) : null}
      {!day.is_cancellable && hasCancelledBookings ? (
        <Button
          {...buttonProps}
          variant="outline"
          icon={ClipboardList}
          label={t('agenda.seeCancellation')}
          onPress={onOpenCancellation}
        />
      ) : null}
    </View>
  );
}

/**
 * The day view of a loaded calendar.
 * @param {object} props
 * @param {object} props.calendar
 * @param {string} props.date
 * @param {import('react').ReactNode} [props.notice] Shown above the day.
 * @param {import('react').ReactElement} [props.checklist] Follows the day, or replaces an empty one.
 * @param {boolean} props.canAddSlot
 */
export default function DayAgenda({
  calendar,
  date,
  notice,
  checklist,
  onRefresh,
  onOpenSlot,
  onOpenBooking,
  onOpenTimeBlock,
  ...actionProps
}) {
  const { t } = useTranslation('calendar');
  const day = calendar.days.find((calendarDay) => calendarDay.date === date);
  const entries = useMemo(() => listDayEntries(calendar, day), [calendar, day]);
  const foreignTimeZone = formatForeignTimeZone(calendar.time_zone);
  const [expandedDate, setExpandedDate] = useState(null);
  const isExpanded = expandedDate === date;
  const { leading, folded } = foldDayEntries(entries);
  const rows = folded.length > 0 ? [...leading, FOLD_ROW, ...(isExpanded ? folded : [])] : leading;

  function renderRow({ item }) {
    const { slot, timeBlock } = item;
    if (item === FOLD_ROW) {
      return (
        <FoldedSlotsRow
          slots={folded.map((entry) => entry.slot)}
          isExpanded={isExpanded}
          onToggle={() => setExpandedDate(isExpanded ? null : date)}
        />
      );
    }
    return slot ? (
      <SlotCard
        slot={slot}
        date={date}
        timeZone={calendar.time_zone}
        onOpenSlot={onOpenSlot}
        onOpenBooking={onOpenBooking}
      />
    ) : (
      <TimeBlockCard timeBlock={timeBlock} date={date} onPress={onOpenTimeBlock} />
    );
  }

  return (
    <FlatList
      key={date}
      data={rows}
      renderItem={renderRow}
      contentContainerStyle={styles.content}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      ListHeaderComponent={
        <View style={styles.section}>
          {notice}
          <SectionHeader title={formatDayTitle(date)} detail={formatDaySummary(day, t)} />
          {foreignTimeZone ? (
            <Text variant="secondary">{t('agenda.timeZone', { zone: foreignTimeZone })}</Text>
          ) : null}
          {day.is_cancelled ? (
            <Banner icon={CloudLightning} message={t('agenda.dayCancelled')} />
          ) : null}
        </View>
      }
      ListEmptyComponent={
        checklist ?? (
          <EmptyState
            isCompact
            title={t('agenda.emptyTitle')}
            message={t('agenda.emptyMessage')}
            style={styles.emptyState}
          />
        )
      }
      ListFooterComponent={
        <View style={styles.section}>
          <DayActions day={day} entries={entries} {...actionProps} />
          {entries.length > 0 ? checklist : null}
        </View>
      }
    />
  );
}
