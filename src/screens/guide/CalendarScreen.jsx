import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import Banner from '../../components/Banner';
import AddSlotSheet from '../../components/calendar/AddSlotSheet';
import AgendaSkeleton from '../../components/calendar/AgendaSkeleton';
import BlockedBookingsSheet from '../../components/calendar/BlockedBookingsSheet';
import CalendarHeader from '../../components/calendar/CalendarHeader';
import DayAgenda from '../../components/calendar/DayAgenda';
import DayCancellationSheet from '../../components/calendar/DayCancellationSheet';
import TimeBlockSheet from '../../components/calendar/TimeBlockSheet';
import UnblockSheet from '../../components/calendar/UnblockSheet';
import SetupChecklist from '../../components/catalog/SetupChecklist';
import DateSheet from '../../components/DateSheet';
import FloatingButton from '../../components/FloatingButton';
import GradientHeader from '../../components/GradientHeader';
import OfflineBanner from '../../components/OfflineBanner';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import {
  useBookedDates,
  useCalendarWeek,
  useCancelDay,
  useCreateTimeBlock,
  useDayCancellation,
  useDeleteTimeBlock,
  useGuideToday,
  useNextCalendarWeek,
} from '../../hooks/calendar';
import { useCreateSlot } from '../../hooks/guideSlots';
import { useOwnPackages } from '../../hooks/packages';
import { useServices } from '../../hooks/services';
import { useCurrentUser } from '../../hooks/session';
import { useCancellationFollowUp } from '../../hooks/useCancellationFollowUp';
import { useOfflineStatus } from '../../hooks/useOfflineStatus';
import { useOpenSheet } from '../../hooks/useOpenSheet';
import { useSetupChecklist } from '../../hooks/useSetupChecklist';
import { useSuccessFeedback } from '../../hooks/useSuccessFeedback';
import { getErrorMessage } from '../../lib/api/errors';
import { countBookedSlotsByDate } from '../../lib/calendar';
import { styles } from '../../styles/screens/guide/CalendarScreen.styles';
import { layout } from '../../styles/theme';

export default function CalendarScreen({ navigation }) {
  const { t } = useTranslation('calendar');
  const { haptics } = useServices();
  const confirmSuccess = useSuccessFeedback();
  const { openName, subject, openSheet, closeSheet, getSheetProps } = useOpenSheet();
  const today = useGuideToday();
  // Null follows today, which can change while the app is open.
  const [pickedDate, setPickedDate] = useState(null);
  const date = pickedDate ?? today;
  const [pickerMonth, setPickerMonth] = useState(date);

  const weekQuery = useCalendarWeek(date);
  const { data: nextWeek } = useNextCalendarWeek(date);
  const offlineStatus = useOfflineStatus(weekQuery);
  const hasProfile = useCurrentUser()?.has_guide_profile;
  const checklist = useSetupChecklist();
  const packagesQuery = useOwnPackages();
  const bookedDatesQuery = useBookedDates(pickerMonth, { enabled: openName === 'month' });
  const cancellationQuery = useDayCancellation(date, { enabled: openName === 'cancellation' });
  const createTimeBlock = useCreateTimeBlock();
  const deleteTimeBlock = useDeleteTimeBlock();
  const createSlot = useCreateSlot();
  const cancelDay = useCancelDay(date);
  const followUpProps = useCancellationFollowUp(cancelDay);

  const week = weekQuery.data;
  const bookedSlotCounts = useMemo(
    () => ({ ...countBookedSlotsByDate(week), ...countBookedSlotsByDate(nextWeek) }),
    [week, nextWeek],
  );
  const hasPackage = packagesQuery.items.length > 0;
  const needsPayouts = week?.slots.some((slot) => slot.unavailable_reason === 'payouts_disabled');

  const openSlot = useCallback(
    (slotId) => navigation.navigate('SlotBookings', { slotId }),
    [navigation],
  );
  const openBooking = useCallback(
    (bookingId) => {
      closeSheet();
      navigation.navigate('GuideBooking', { bookingId });
    },
    [closeSheet, navigation],
  );
  const { reset: resetDeletion } = deleteTimeBlock;
  const openTimeBlock = useCallback(
    (timeBlock) => {
      resetDeletion();
      openSheet('unblock', timeBlock);
    },
    [openSheet, resetDeletion],
  );

  function openMonth() {
    setPickerMonth(date);
    openSheet('month');
  }

  function closeWithSuccess(title) {
    closeSheet();
    confirmSuccess(title);
  }

  async function submitTimeBlock(input) {
    const timeBlock = await createTimeBlock.mutateAsync(input);
    setPickedDate(timeBlock.local_date);
    if (timeBlock.bookings.length > 0) openSheet('blockedBookings');
    else closeWithSuccess(t('timeBlock.created'));
  }

  function submitUnblock() {
    deleteTimeBlock.mutate(subject.id, { onSuccess: () => closeWithSuccess(t('unblock.done')) });
  }

  async function submitSlot(input) {
    const slot = await createSlot.mutateAsync(input);
    setPickedDate(slot.local_date);
    closeWithSuccess(t('addSlot.created'));
  }

  if (!hasProfile) {
    return (
      <Screen>
        <GradientHeader title={t('header.title')} />
        <ScrollView contentContainerStyle={layout.content}>
          <SetupChecklist {...checklist} />
        </ScrollView>
      </Screen>
    );
  }

  const payoutsBanner = (
    <Banner
      tone="warning"
      message={t('agenda.payoutsNeeded')}
      actionLabel={t('agenda.payoutsAction')}
      onAction={() => navigation.navigate('Payouts')}
    />
  );

  return (
    <Screen>
      <CalendarHeader
        selectedDate={date}
        today={today}
        bookedSlotCounts={bookedSlotCounts}
        onSelect={(nextDate) => setPickedDate(nextDate === today ? null : nextDate)}
        onOpenMonth={openMonth}
        onSearch={() => navigation.navigate('BookingSearch')}
        onBlockTime={() => openSheet('timeBlock')}
      />
      <OfflineBanner {...offlineStatus} />
      <QueryState query={weekQuery} skeleton={<AgendaSkeleton />}>
        {(calendar) => (
          <DayAgenda
            calendar={calendar}
            date={date}
            notice={needsPayouts ? payoutsBanner : null}
            emptyState={checklist.isVisible ? <SetupChecklist {...checklist} /> : null}
            canAddSlot={hasPackage && date >= today}
            onRefresh={weekQuery.refetch}
            onOpenSlot={openSlot}
            onOpenBooking={openBooking}
            onOpenTimeBlock={openTimeBlock}
            onAddSlot={() => openSheet('addSlot')}
            onOpenCancellation={() => openSheet('cancellation')}
          />
        )}
      </QueryState>
      {date === today ? null : (
        <FloatingButton
          isSmall
          variant="outline"
          icon={CalendarCheck}
          label={t('dates.today')}
          onPress={() => setPickedDate(null)}
          style={styles.todayButton}
        />
      )}
      {hasPackage ? (
        <FloatingButton
          requiresNetwork
          icon={Plus}
          label={t('agenda.addBooking')}
          onPress={() => navigation.navigate('OutsideBooking', { date })}
        />
      ) : null}

      <DateSheet
        title={t('header.goToDate')}
        value={date}
        markedDates={bookedDatesQuery.data?.items}
        onMonthChange={setPickerMonth}
        onSelect={setPickedDate}
        {...getSheetProps('month')}
      />
      <TimeBlockSheet
        date={date}
        today={today}
        onSubmit={submitTimeBlock}
        isDismissible={!createTimeBlock.isPending}
        {...getSheetProps('timeBlock')}
      />
      <BlockedBookingsSheet
        bookings={createTimeBlock.data?.bookings ?? []}
        onOpenBooking={openBooking}
        {...getSheetProps('blockedBookings')}
      />
      <UnblockSheet
        timeBlock={subject}
        isLoading={deleteTimeBlock.isPending}
        error={deleteTimeBlock.error && getErrorMessage(deleteTimeBlock.error)}
        onConfirm={submitUnblock}
        {...getSheetProps('unblock')}
      />
      <AddSlotSheet
        packagesQuery={packagesQuery}
        date={date}
        today={today}
        onSubmit={submitSlot}
        isDismissible={!createSlot.isPending}
        {...getSheetProps('addSlot')}
      />
      <DayCancellationSheet
        date={date}
        query={cancellationQuery}
        onSubmit={(input) => cancelDay.mutateAsync(input).then(haptics.notifySuccess)}
        resultProps={followUpProps}
        isDismissible={!cancelDay.isPending}
        {...getSheetProps('cancellation')}
      />
    </Screen>
  );
}
