import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getMonthStart } from '../../lib/format/dates';
import { useServices } from '../device/services';
import {
  useBookedDates,
  useCancelDay,
  useCreateTimeBlock,
  useDayCancellation,
  useDeleteTimeBlock,
} from '../queries/schedule/calendar';
import { useCreateSlot } from '../queries/schedule/guideSlots';
import { useCancellationFollowUp } from './useCancellationFollowUp';
import { useOpenSheet } from './useOpenSheet';

/**
 * Runs the Calendar's sheets for the selected `date`. Returns the functions that open them, and
 * `sheetProps` keyed by sheet name. `onSelectDate` shows the date that a sheet picked or changed.
 */
export function useCalendarSheets({ date, today, onSelectDate }) {
  const { t } = useTranslation('calendar');
  const { haptics } = useServices();
  const { openName, subject, openSheet, closeSheet, closeWithSuccess, getSheetProps } =
    useOpenSheet();
  const [pickerMonth, setPickerMonth] = useState(date);
  const bookedDatesQuery = useBookedDates(pickerMonth, { enabled: openName === 'date' });
  const includeUnderWay = subject?.includeUnderWay ?? false;
  const cancellationQuery = useDayCancellation(date, {
    includeUnderWay,
    enabled: openName === 'cancellation',
  });
  const createTimeBlock = useCreateTimeBlock();
  const deleteTimeBlock = useDeleteTimeBlock();
  const createSlot = useCreateSlot();
  const cancelDay = useCancelDay(date, { includeUnderWay });
  const followUpProps = useCancellationFollowUp(cancelDay);

  const openTimeBlock = useCallback(
    (timeBlock) => openSheet('unblock', { timeBlock }),
    [openSheet],
  );

  function openDatePicker() {
    setPickerMonth(date);
    openSheet('date');
  }

  async function submitTimeBlock(input) {
    const timeBlock = await createTimeBlock.mutateAsync(input);
    onSelectDate(timeBlock.local_date);
    if (timeBlock.bookings.length > 0) openSheet('blockedBookings');
    else closeWithSuccess(t('timeBlock.created'));
  }

  function submitUnblock() {
    deleteTimeBlock.mutate(subject.timeBlock.id, {
      onSuccess: () => closeWithSuccess(t('unblock.done')),
    });
  }

  async function submitSlot(input) {
    const slot = await createSlot.mutateAsync(input);
    onSelectDate(slot.local_date);
    closeWithSuccess(t('addSlot.created'));
  }

  async function submitCancellation(input) {
    await cancelDay.mutateAsync(input);
    haptics.notifySuccess();
  }

  const sheetProps = {
    month: { ...getSheetProps('month'), selectedMonth: getMonthStart(date), today },
    date: {
      ...getSheetProps('date'),
      value: date,
      markedDates: bookedDatesQuery.data?.items,
      onMonthChange: setPickerMonth,
      onSelect: onSelectDate,
    },
    timeBlock: {
      ...getSheetProps('timeBlock'),
      date,
      today,
      onSubmit: submitTimeBlock,
      isDismissible: !createTimeBlock.isPending,
    },
    blockedBookings: {
      ...getSheetProps('blockedBookings'),
      bookings: createTimeBlock.data?.bookings ?? [],
    },
    unblock: {
      ...getSheetProps('unblock'),
      timeBlock: subject?.timeBlock,
      mutation: deleteTimeBlock,
      onConfirm: submitUnblock,
    },
    addSlot: {
      ...getSheetProps('addSlot'),
      date,
      today,
      onSubmit: submitSlot,
      isDismissible: !createSlot.isPending,
    },
    cancellation: {
      ...getSheetProps('cancellation'),
      date,
      query: cancellationQuery,
      includeUnderWay,
      onIncludeUnderWay: (isIncluded) => openSheet('cancellation', { includeUnderWay: isIncluded }),
      onSubmit: submitCancellation,
      resultProps: followUpProps,
      isDismissible: !cancelDay.isPending,
    },
  };

  return { sheetProps, openSheet, closeSheet, openDatePicker, openTimeBlock };
}
