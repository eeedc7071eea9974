import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getBooking } from '../../../lib/api/resources/bookings';
import { createPaymentRequest } from '../../../lib/api/resources/payments';
import { getWordingValues } from '../../../lib/bookings/bookingText';
import { formatMoney } from '../../../lib/format/money';
import { useServices } from '../../device/services';
import { useSuccessFeedback } from '../../ui/useSuccessFeedback';
import { useRecordPayment, useUndoWriteOff, useWriteOffBooking } from '../bookings/bookings';
import { useIdempotentMutation, useInvalidateBookingData } from '../mutations';
import { queryKeys } from '../queryKeys';

const LINK_POLL_INTERVAL_MS = 3000;

function countCardPayments(booking) {
  return booking.payments.filter(({ kind, method }) => kind === 'charge' && method === 'card')
    .length;
}

/** Whether a card payment has arrived since `link` was made. It polls while the link is shown. */
function useIsLinkPaid(link, isShown) {
  const { haptics } = useServices();
  const invalidateBookingData = useInvalidateBookingData();
  const { data: booking } = useQuery({
    queryKey: queryKeys.bookings.detail(link?.bookingId),
    queryFn: () => getBooking(link.bookingId),
    enabled: isShown,
    refetchInterval: LINK_POLL_INTERVAL_MS,
    meta: { isPersisted: true },
  });
  const isPaid = Boolean(link && booking) && countCardPayments(booking) > link.cardPaymentCount;

  const announcePayment = useEffectEvent(() => {
    haptics.notifySuccess();
    invalidateBookingData();
  });
  useEffect(() => {
    if (isPaid) announcePayment();
  }, [isPaid]);
  return isPaid;
}

/**
 * The guide's ways to collect on `booking`, for CollectSheets. Each `submit` function takes a
 * request body, and rejects so that its form can show the error.
 * @param sheets The screen's `useOpenSheet`.
 */
export function useCollectActions(booking, { openName, openSheet, closeSheet }) {
  const { t } = useTranslation('payments');
  const { clipboard, share } = useServices();
  const confirmSuccess = useSuccessFeedback();
  const [link, setLink] = useState(null);
  const isLinkPaid = useIsLinkPaid(link, openName === 'payment_link');
  const recording = useRecordPayment();
  const writeOff = useWriteOffBooking();
  const writeOffUndo = useUndoWriteOff();
  const request = useIdempotentMutation({
    mutationFn: createPaymentRequest,
    getSubjectId: ({ bookingId }) => bookingId,
    onError: useInvalidateBookingData(),
  });

  async function submitAndConfirm(mutation, input, messageKey) {
    await mutation.mutateAsync({ bookingId: booking.id, ...input });
    closeSheet();
    confirmSuccess(
      t(messageKey, { ...getWordingValues(booking), amountCents: input.amount_cents }),
    );
  }

  async function submitRequest(input) {
    const paymentRequest = await request.mutateAsync({ bookingId: booking.id, ...input });
    const cardPaymentCount = countCardPayments(booking);
    setLink({ ...paymentRequest, bookingId: booking.id, cardPaymentCount });
    openSheet('payment_link', booking.id);
  }

  function shareLink() {
    const amount = formatMoney(link.amount_cents, link.currency);
    const message = t('link.shareMessage', { amount, title: booking.package_title });
    share.shareText({ message, url: link.url });
  }

  async function copyLink() {
    await clipboard.copyText(link.url);
    confirmSuccess(t('link.copied'));
  }

  return {
    link,
    isLinkPaid,
    isPending: [recording, writeOff, writeOffUndo, request].some(({ isPending }) => isPending),
    submitPayment: (input) => submitAndConfirm(recording, input, 'record.trip.saved'),
    submitTip: (input) => submitAndConfirm(recording, input, 'record.tip.saved'),
    submitWriteOff: (input) => submitAndConfirm(writeOff, input, 'writeOff.saved'),
    undoWriteOff: () => submitAndConfirm(writeOffUndo, {}, 'undoWriteOff.saved'),
    submitRequest,
    shareLink,
    copyLink,
  };
}
