import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import RefusalBanner from '../../components/bookingChange/RefusalBanner';
import RescheduleForm from '../../components/bookingChange/RescheduleForm';
import ConfirmSheet from '../../components/sheets/ConfirmSheet';
import DiscardSheet from '../../components/sheets/DiscardSheet';
import Button from '../../components/ui/controls/Button';
import BottomBar from '../../components/ui/layout/BottomBar';
import GradientHeader from '../../components/ui/layout/GradientHeader';
import Screen from '../../components/ui/layout/Screen';
import OfflineBanner from '../../components/ui/states/OfflineBanner';
import QueryState from '../../components/ui/states/QueryState';
import SkeletonStack, { SKELETON_HEADING } from '../../components/ui/states/SkeletonStack';
import { useOfflineStatus } from '../../hooks/device/useOfflineStatus';
import { useDiscardGuard } from '../../hooks/forms/useDiscardGuard';
import { useChangePreview, useMoveTargets } from '../../hooks/queries/bookings/bookingChanges';
import { useBooking, useChangeBooking } from '../../hooks/queries/bookings/bookings';
import { useSuccessFeedback } from '../../hooks/ui/useSuccessFeedback';
import { getWordingValues } from '../../lib/bookings/bookingText';
import { formatDateTime } from '../../lib/format/dates';

const SKELETON = <SkeletonStack blocks={[88, SKELETON_HEADING, 66, 56]} />;
const WATCHED_FIELDS = ['isCustomTime', 'local_date', 'local_time'];

function RescheduleEditor({ navigation, booking }) {
  const { t } = useTranslation('booking');
  const confirmSuccess = useSuccessFeedback();
  const isGuide = booking.role === 'guide';
  const { local_date: bookedDate, local_time: bookedTime } = booking;
  const form = useForm({
    defaultValues: {
      isCustomTime: false,
      local_date: bookedDate,
      local_time: bookedTime,
      message: '',
    },
  });
  const [prefersCustomTime, date, time] = useWatch({ control: form.control, name: WATCHED_FIELDS });
  const discardGuard = useDiscardGuard(Boolean(form.formState.dirtyFields.message));
  const [slot, setSlot] = useState(null);
  const [conflict, setConflict] = useState({ isOpen: false, reason: 'overlap' });
  const slotsQuery = useMoveTargets(booking.id);
  const previewQuery = useChangePreview(booking.id, slot && !isGuide ? { slot_id: slot.id } : null);
  const changeBooking = useChangeBooking();

  const isCustomTime = isGuide && (prefersCustomTime || slotsQuery.data?.length === 0);
  const isNewTime = date !== bookedDate || time !== bookedTime;
  const customStart = isNewTime ? { local_date: date, local_time: time } : null;
  const start = isCustomTime ? customStart : slot;
  const startText = start && formatDateTime(start.local_date, start.local_time);
  const error = changeBooking.error ?? previewQuery.error;
  const closeConflict = () => setConflict((current) => ({ ...current, isOpen: false }));

  function selectSlot(nextSlot) {
    changeBooking.reset();
    setSlot(nextSlot);
  }

  function handleSuccess() {
    closeConflict();
    const doneKey = isGuide ? 'reschedule.done' : 'reschedule.client.done';
    confirmSuccess(t(doneKey, getWordingValues(booking)), startText);
    discardGuard.allowLeave();
    navigation.goBack();
  }

  function handleError({ code, details }) {
    if (code === 'slot_conflict') setConflict({ isOpen: true, reason: details.reason });
    else closeConflict();
  }

  function moveBooking({ ignoreConflicts }) {
    const change = {
      ...(isCustomTime ? customStart : { slot_id: slot.id }),
      bookingId: booking.id,
      expected_amount_cents: booking.amount_cents,
      message: form.getValues('message'),
      ignore_conflicts: ignoreConflicts,
    };
    changeBooking.mutate(change, { onSuccess: handleSuccess, onError: handleError });
  }

  return (
    <>
      <RescheduleForm
        control={form.control}
        booking={booking}
        slotsQuery={slotsQuery}
        isCustomTime={isCustomTime}
        selectedSlotId={slot?.id ?? null}
        preview={slot && previewQuery.data}
        onSelectSlot={selectSlot}
        onMessageGuide={() => navigation.navigate('Conversation', { bookingId: booking.id })}
      />
      <BottomBar>
        <RefusalBanner error={error?.code === 'slot_conflict' ? null : error} />
        <Button
          requiresNetwork
          variant="accent"
          label={start ? t('reschedule.submit', { time: startText }) : t('reschedule.noSelection')}
          disabled={!start}
          isLoading={changeBooking.isPending || previewQuery.isFetching}
          onPress={() => moveBooking({ ignoreConflicts: false })}
        />
      </BottomBar>
      <ConfirmSheet
        requiresNetwork
        isOpen={conflict.isOpen}
        title={t(`reschedule.conflicts.${conflict.reason}.title`)}
        message={t(`reschedule.conflicts.${conflict.reason}.message`, { time: startText })}
        confirmLabel={t('reschedule.ignoreConflict')}
        cancelLabel={t('checkout.pickAnotherTime')}
        isLoading={changeBooking.isPending}
        onConfirm={() => moveBooking({ ignoreConflicts: true })}
        onClose={closeConflict}
      />
      <DiscardSheet {...discardGuard.sheetProps} />
    </>
  );
}

/** Moves `bookingId` to another time, for its guide or its client. */
export default function RescheduleBookingScreen({ navigation, route }) {
  const { t } = useTranslation('booking');
  const bookingQuery = useBooking(route.params.bookingId);
  const offlineStatus = useOfflineStatus();
  const isClient = bookingQuery.data?.role === 'client';

  return (
    <Screen>
      <GradientHeader
        title={t(isClient ? 'reschedule.client.title' : 'reschedule.title')}
        onBack={navigation.goBack}
      />
      <OfflineBanner {...offlineStatus} />
      <QueryState query={bookingQuery} skeleton={SKELETON}>
        {(booking) => <RescheduleEditor navigation={navigation} booking={booking} />}
      </QueryState>
    </Screen>
  );
}
