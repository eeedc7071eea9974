import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Banner from '../../../components/ui/Banner';
import RescheduleForm from '../../../components/guideBooking/RescheduleForm';
import BottomBar from '../../../components/ui/layout/BottomBar';
import Button from '../../../components/ui/Button';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import DiscardSheet from '../../../components/sheets/DiscardSheet';
import GradientHeader from '../../../components/ui/layout/GradientHeader';
import OfflineBanner from '../../../components/ui/states/OfflineBanner';
import QueryState from '../../../components/ui/states/QueryState';
import Screen from '../../../components/ui/layout/Screen';
import { useBooking, useRescheduleBooking } from '../../../hooks/queries/bookings/bookings';
import { useDiscardGuard } from '../../../hooks/forms/useDiscardGuard';
import { useOfflineStatus } from '../../../hooks/device/useOfflineStatus';
import { useSuccessFeedback } from '../../../hooks/ui/useSuccessFeedback';
import { useUpcomingSlots } from '../../../hooks/queries/schedule/useUpcomingSlots';
import { getErrorMessage } from '../../../lib/api/errors';
import { getWordingValues } from '../../../lib/bookings/bookingText';
import { formatDateTime } from '../../../lib/format/dates';

export default function RescheduleBookingScreen({ navigation, route }) {
  const { bookingId } = route.params;
  const { t } = useTranslation('booking');
  const confirmSuccess = useSuccessFeedback();
  const bookingQuery = useBooking(bookingId);
  const booking = bookingQuery.data;
  const slotsQuery = useUpcomingSlots(booking?.package_id, { enabled: Boolean(booking) });
  const offlineStatus = useOfflineStatus(slotsQuery);
  const reschedule = useRescheduleBooking();
  const form = useForm({ defaultValues: { message: '' } });
  const discardGuard = useDiscardGuard(form.formState.isDirty);
  const [slot, setSlot] = useState(null);
  const [conflict, setConflict] = useState({ isOpen: false, reason: 'overlap' });

  const newTime = slot && formatDateTime(slot.local_date, slot.local_time);
  const closeConflict = () => setConflict((current) => ({ ...current, isOpen: false }));
  const refusal = reschedule.error?.code === 'slot_conflict' ? null : reschedule.error;

  function selectSlot(nextSlot) {
    reschedule.reset();
    setSlot(nextSlot);
  }

  function handleSuccess() {
    closeConflict();
    confirmSuccess(t('reschedule.done', getWordingValues(booking)), newTime);
    discardGuard.allowLeave();
    navigation.goBack();
  }

  function handleError(error) {
    if (error.code === 'slot_conflict') setConflict({ isOpen: true, reason: error.details.reason });
    else closeConflict();
  }

  function moveBooking({ ignoreConflicts }) {
    reschedule.mutate(
      { ...form.getValues(), bookingId, slot_id: slot.id, ignore_conflicts: ignoreConflicts },
      { onSuccess: handleSuccess, onError: handleError },
    );
  }

  function renderForm() {
    return (
      <>
        <RescheduleForm
          control={form.control}
          booking={booking}
          slotsQuery={slotsQuery}
          selectedSlotId={slot?.id ?? null}
          onSelectSlot={selectSlot}
          onOpenCurrentSlot={() =>
            navigation.navigate('SlotBookings', { slotId: booking.slot_id }, { pop: true })
          }
        />
        <BottomBar>
          {refusal ? <Banner tone="error" message={getErrorMessage(refusal)} /> : null}
          <Button
            requiresNetwork
            variant="accent"
            label={slot ? t('reschedule.submit', { time: newTime }) : t('reschedule.noSelection')}
            disabled={!slot}
            isLoading={reschedule.isPending}
            onPress={() => moveBooking({ ignoreConflicts: false })}
          />
        </BottomBar>
      </>
    );
  }

  return (
    <Screen>
      <GradientHeader title={t('reschedule.title')} onBack={navigation.goBack} />
      <OfflineBanner {...offlineStatus} />
      <QueryState query={bookingQuery}>{renderForm}</QueryState>
      <ConfirmSheet
        requiresNetwork
        isOpen={conflict.isOpen}
        title={t(`reschedule.conflicts.${conflict.reason}.title`)}
        message={t(`reschedule.conflicts.${conflict.reason}.message`, { time: newTime })}
        confirmLabel={t('reschedule.ignoreConflict')}
        cancelLabel={t('checkout.pickAnotherTime')}
        isLoading={reschedule.isPending}
        onConfirm={() => moveBooking({ ignoreConflicts: true })}
        onClose={closeConflict}
      />
      <DiscardSheet {...discardGuard.sheetProps} />
    </Screen>
  );
}
