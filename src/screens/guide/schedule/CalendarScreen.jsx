import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import AddSlotSheet from '../../../components/calendar/AddSlotSheet';
import AgendaSkeleton from '../../../components/calendar/AgendaSkeleton';
import BlockedBookingsSheet from '../../../components/calendar/BlockedBookingsSheet';
import CalendarHeader from '../../../components/calendar/CalendarHeader';
import DayAgenda from '../../../components/calendar/DayAgenda';
import TimeBlockSheet from '../../../components/calendar/TimeBlockSheet';
import UnblockSheet from '../../../components/calendar/UnblockSheet';
import MonthSheet from '../../../components/calendarMonth/MonthSheet';
import MonthView from '../../../components/calendarMonth/MonthView';
import SetupChecklist from '../../../components/guideSetup/SetupChecklist';
import DateSheet from '../../../components/sheets/DateSheet';
import DayCancellationSheet from '../../../components/slotCancellation/DayCancellationSheet';
import Banner from '../../../components/ui/Banner';
import FloatingButton from '../../../components/ui/controls/FloatingButton';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import Screen from '../../../components/ui/layout/Screen';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import QueryState from '../../../components/ui/states/QueryState';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { useCurrentUser } from '../../../hooks/queries/accounts/session';
import { useOwnPackages } from '../../../hooks/queries/catalog/packages';
import { useSetupChecklist } from '../../../hooks/queries/catalog/useSetupChecklist';
import {
  useAgendaWeek,
  useCalendarMonth,
  useGuideToday,
  useNextCalendarWeek,
} from '../../../hooks/queries/schedule/calendar';
import { useCalendarSheets } from '../../../hooks/ui/useCalendarSheets';
import { addMonthsToDate, getMonthStart } from '../../../lib/format/dates';
import { countBookedSlotsByDate } from '../../../lib/schedule/calendar';
import { styles } from '../../../styles/screens/guide/schedule/CalendarScreen.styles';
import { layout } from '../../../styles/theme';

/** Params: `date`, a day to show. */
export default function CalendarScreen({ navigation, route }) {
  const { t } = useTranslation('calendar');
  const today = useGuideToday();
  // Null follows today, which can change while the app is open.
  const [pickedDate, setPickedDate] = useState(route.params?.date ?? null);
  if (pickedDate === today) setPickedDate(null);
  const date = pickedDate ?? today;
  const [view, setView] = useState('day');
  const isDayView = view === 'day';
  const [shownParams, setShownParams] = useState(route.params);
  if (route.params?.date && route.params !== shownParams) {
    setShownParams(route.params);
    setPickedDate(route.params.date);
    setView('day');
  }
  const { sheetProps, openSheet, closeSheet, openDatePicker, openTimeBlock } = useCalendarSheets({
    date,
    today,
    onSelectDate: setPickedDate,
  });

  const weekQuery = useAgendaWeek(date);
  const { data: nextWeek } = useNextCalendarWeek(date);
  const monthQuery = useCalendarMonth(date, { enabled: !isDayView });
  const offlineStatus = useOfflineStatus(isDayView ? weekQuery : monthQuery);
  const hasProfile = useCurrentUser()?.has_guide_profile;
  const checklist = useSetupChecklist();
  const packagesQuery = useOwnPackages();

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

  function addBooking() {
    const firstSlot = week?.slots.find((slot) => slot.local_date === date);
    navigation.navigate('OutsideBooking', { date, packageId: firstSlot?.package_id });
  }
  const showMonth = (month) => setPickedDate(month === getMonthStart(today) ? null : month);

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

  // On a short screen, Add booking would cover Retry.
  const hasDayFailed = weekQuery.isError && !weekQuery.data;

  return (
    <Screen>
      <CalendarHeader
        selectedDate={date}
        today={today}
        bookedSlotCounts={bookedSlotCounts}
        onSelect={setPickedDate}
        view={view}
        onChangeView={setView}
        onOpenPicker={isDayView ? openDatePicker : () => openSheet('month')}
        onSearch={() => navigation.navigate('BookingSearch')}
        onBlockTime={() => openSheet('timeBlock')}
      />
      <OfflineBanner {...offlineStatus} />
      {isDayView ? (
        <QueryState query={weekQuery} skeleton={<AgendaSkeleton />}>
          {(calendar) => (
            <DayAgenda
              calendar={calendar}
              date={date}
              notice={needsPayouts ? payoutsBanner : null}
              checklist={checklist.isVisible ? <SetupChecklist {...checklist} /> : null}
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
      ) : (
        <MonthView
          query={monthQuery}
          date={date}
          today={today}
          onSelectDate={setPickedDate}
          onShiftMonth={(count) => showMonth(addMonthsToDate(getMonthStart(date), count))}
          onOpenDay={() => setView('day')}
          onAddBooking={hasPackage ? addBooking : undefined}
        />
      )}
      {isDayView && date !== today ? (
        <FloatingButton
          isSmall
          variant="outline"
          icon={CalendarCheck}
          label={t('dates.today')}
          onPress={() => setPickedDate(null)}
          style={styles.todayButton}
        />
      ) : null}
      {isDayView && hasPackage && !hasDayFailed ? (
        <FloatingButton
          requiresNetwork
          icon={Plus}
          label={t('agenda.addBooking')}
          onPress={addBooking}
        />
      ) : null}

      <DateSheet title={t('header.goToDate')} {...sheetProps.date} />
      <MonthSheet onSelect={showMonth} {...sheetProps.month} />
      <TimeBlockSheet {...sheetProps.timeBlock} />
      <BlockedBookingsSheet onOpenBooking={openBooking} {...sheetProps.blockedBookings} />
      <UnblockSheet {...sheetProps.unblock} />
      <AddSlotSheet packagesQuery={packagesQuery} {...sheetProps.addSlot} />
      <DayCancellationSheet {...sheetProps.cancellation} />
    </Screen>
  );
}
