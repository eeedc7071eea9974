import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import CollectSheets from '../../../components/payments/CollectSheets';
import EditSlotSheet from '../../../components/slotBookings/EditSlotSheet';
import RunSlotSheet from '../../../components/slotBookings/RunSlotSheet';
import SlotBookingList from '../../../components/slotBookings/SlotBookingList';
import SlotBookingSheet from '../../../components/slotBookings/SlotBookingSheet';
import SlotMessageSheet from '../../../components/slotBookings/SlotMessageSheet';
import CancelledSlot from '../../../components/slotCancellation/CancelledSlot';
import SlotCancellationSheet from '../../../components/slotCancellation/SlotCancellationSheet';
import Button from '../../../components/ui/controls/Button';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import HeaderButton from '../../../components/ui/layout/HeaderButton';
import Screen from '../../../components/ui/layout/Screen';
import EmptyState from '../../../components/ui/states/EmptyState';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import QueryState from '../../../components/ui/states/QueryState';
import SkeletonStack, { SKELETON_HEADING } from '../../../components/ui/states/SkeletonStack';
import WaitingPartiesSheet from '../../../components/waitlist/WaitingPartiesSheet';
import { useServices } from '../../../hooks/device/services';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { useHandoverOptions } from '../../../hooks/queries/handovers/handovers';
import { useCollectActions } from '../../../hooks/queries/payments/useCollectActions';
import { useGuideToday } from '../../../hooks/queries/schedule/calendar';
import {
  useCancelSlot,
  useGuideSlot,
  useRunSlot,
  useSendSlotMessage,
  useSetSlotAttendance,
  useUpdateSlot,
} from '../../../hooks/queries/schedule/guideSlots';
import { useCancellationFollowUp } from '../../../hooks/ui/useCancellationFollowUp';
import { useIsNarrowScreen } from '../../../hooks/ui/useIsNarrowScreen';
import { useOpenSheet } from '../../../hooks/ui/useOpenSheet';
import { showErrorToast } from '../../../lib/errorToast';
import { formatDateTime, formatForeignTimeZone } from '../../../lib/format/dates';
import { joinDetails } from '../../../lib/format/text';

const SKELETON = <SkeletonStack blocks={[64, SKELETON_HEADING, 148, 196]} />;

export default function SlotBookingsScreen({ navigation, route }) {
  const { slotId } = route.params;
  const { t } = useTranslation('calendar');
  const { haptics } = useServices();
  const insets = useSafeAreaInsets();
  const isNarrowScreen = useIsNarrowScreen();
  const sheets = useOpenSheet();
  const { subject: bookingId, openSheet, closeSheet, closeWithSuccess, getSheetProps } = sheets;
  const today = useGuideToday();
  const slotQuery = useGuideSlot(slotId);
  const offlineStatus = useOfflineStatus(slotQuery);
  const updateSlot = useUpdateSlot(slotId);
  const runSlot = useRunSlot(slotId);
  const sendMessage = useSendSlotMessage(slotId);
  const cancelSlot = useCancelSlot(slotId);
  const followUpProps = useCancellationFollowUp(cancelSlot);
  const { mutate: mutateAttendance } = useSetSlotAttendance(slotId);

  const slot = slotQuery.data;
  const handoverQuery = useHandoverOptions({ slotId }, { enabled: slot?.bookings.length > 0 });
  const selectedBooking = slot?.bookings.find((booking) => booking.id === bookingId);
  const collection = useCollectActions(selectedBooking, sheets);
  const startText = slot && formatDateTime(slot.local_date, slot.local_time);

  const openBookingSheet = useCallback((id) => openSheet('booking', id), [openSheet]);
  const openPayment = useCallback((id) => openSheet('record_payment', id), [openSheet]);
  const setAttendance = useCallback(
    (id, attendance) => {
      closeSheet();
      haptics.selectionChanged();
      mutateAttendance({ bookingId: id, attendance });
    },
    [closeSheet, haptics, mutateAttendance],
  );

  function openBooking(id) {
    closeSheet();
    navigation.navigate('GuideBooking', { bookingId: id });
  }

  function selectAction(action) {
    if (action === 'add_booking') {
      navigation.navigate('OutsideBooking', { slotId });
    } else if (action === 'hand_over') {
      navigation.navigate('OfferHandover', { slotId });
    } else {
      openSheet(action);
    }
  }

  async function saveSlot(changes) {
    await updateSlot.mutateAsync(changes);
    closeWithSuccess(t(changes.local_date ? 'move.saved' : 'edit.saved'));
  }

  async function submitMessage(message) {
    await sendMessage.mutateAsync(message);
    closeWithSuccess(t('message.sent'));
  }

  async function submitCancellation(input) {
    await cancelSlot.mutateAsync(input);
    closeSheet();
    haptics.notifySuccess();
  }

  function renderSlot() {
    return slot.status === 'cancelled' ? (
      <CancelledSlot
        slot={slot}
        onRefresh={slotQuery.refetch}
        onOpenBooking={openBooking}
        {...followUpProps}
      />
    ) : (
      <SlotBookingList
        slot={slot}
        onRefresh={slotQuery.refetch}
        handoverOptions={handoverQuery.data}
        onUnblock={() => saveSlot({ status: 'open' }).catch(showErrorToast)}
        onSelectAction={selectAction}
        onPress={openBookingSheet}
        onSetAttendance={setAttendance}
        onRecordPayment={openPayment}
      />
    );
  }

  // A slot that only its bookings kept on the schedule leaves it with the last of them.
  if (slotQuery.error?.code === 'not_found') {
    return (
      <Screen>
        <GradientHeader title={t('guests.screenTitle')} onBack={navigation.goBack} />
        <EmptyState
          isScrollable
          icon={CalendarX}
          title={t('guests.removedTitle')}
          message={t('guests.removedMessage')}
          action={<Button label={t('guests.backToCalendar')} onPress={() => navigation.goBack()} />}
        />
      </Screen>
    );
  }

  const editProps = { slot, today, onSubmit: saveSlot, isDismissible: !updateSlot.isPending };

  return (
    <Screen style={{ paddingBottom: insets.bottom }}>
      <GradientHeader
        title={startText ?? t('guests.screenTitle')}
        subtitle={joinDetails(slot?.package_title, formatForeignTimeZone(slot?.time_zone))}
        onBack={navigation.goBack}
        actions={
          slot?.allowed_actions.includes('edit') ? (
            <HeaderButton
              requiresNetwork
              isIconOnly={isNarrowScreen}
              icon={Pencil}
              label={t('actions.edit')}
              onPress={() => openSheet('edit')}
            />
          ) : null
        }
      />
      <OfflineBanner {...offlineStatus} />
      <QueryState query={slotQuery} skeleton={SKELETON}>
        {renderSlot}
      </QueryState>
      {slot ? (
        <>
          <EditSlotSheet {...editProps} {...getSheetProps('edit')} />
          <EditSlotSheet isMoveOnly {...editProps} {...getSheetProps('move')} />
          <RunSlotSheet mutation={runSlot} onDone={closeWithSuccess} {...getSheetProps('run')} />
          <WaitingPartiesSheet
            partySizes={slot.waitlist_party_sizes}
            onAddSeats={() => openSheet('edit')}
            {...getSheetProps('waitlist')}
          />
          <SlotMessageSheet
            recipients={slot.recipients}
            onSubmit={submitMessage}
            isDismissible={!sendMessage.isPending}
            {...getSheetProps('message')}
          />
          <SlotCancellationSheet
            slot={slot}
            onSubmit={submitCancellation}
            isDismissible={!cancelSlot.isPending}
            {...getSheetProps('cancel')}
          />
        </>
      ) : null}
      {selectedBooking ? (
        <>
          <SlotBookingSheet
            booking={selectedBooking}
            onOpenBooking={openBooking}
            onSetAttendance={setAttendance}
            {...getSheetProps('booking')}
          />
          <CollectSheets
            booking={selectedBooking}
            actions={collection}
            getSheetProps={getSheetProps}
          />
        </>
      ) : null}
    </Screen>
  );
}
