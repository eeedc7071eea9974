import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isOutcomeUnknown } from '../../../lib/api/errors';
import { getWordingValues } from '../../../lib/bookings/bookingText';
import { showErrorToast } from '../../../lib/errorToast';
import { getRefundRetry } from '../../../lib/payments/bookingMoney';
import { showToast } from '../../../lib/toast';
import { useCancelBooking, useRefundBooking } from '../bookings/bookings';
import { useSuccessFeedback } from '../../ui/useSuccessFeedback';

function getRefundResultKey(booking, input) {
  if (input.is_correction) return 'payments:refund.corrected';
  return booking.refund_pending_cents > 0 ? 'payments:refund.pending' : 'payments:refund.done';
}

/**
 * The guide's actions that return money on the booking of `bookingQuery`. `submitRefund(body)` and
 * `submitCancellation(body)` confirm their result, and reject so that a form can show an error.
 */
export function useRefundActions(bookingQuery, { onSuccess }) {
  const booking = bookingQuery.data;
  const { t } = useTranslation('booking');
  const confirmSuccess = useSuccessFeedback();
  const refundBooking = useRefundBooking();
  const cancelBooking = useCancelBooking();

  async function submitRefund(input) {
    const result = await refundBooking.mutateAsync({ bookingId: booking.id, ...input });
    const values = {
      ...getWordingValues(result),
      amountCents: input.amount_cents,
      context: input.purpose,
    };
    onSuccess();
    confirmSuccess(t(getRefundResultKey(result, input), values));
  }

  async function submitCancellation(input) {
    const result = await cancelBooking.mutateAsync({
      bookingId: booking.id,
      expected_paid_cents: booking.paid_cents,
      ...input,
    });
    onSuccess();
    if (result.failed_refund_cents > 0) {
      showToast({ type: 'error', title: t('guideCancel.doneWithFailedRefund') });
    } else {
      confirmSuccess(t('guideCancel.done'));
    }
  }

  /** After a lost response, Refund may replace Retry, and "try again" would lead to it. */
  function reportRetryError(error) {
    if (isOutcomeUnknown(error)) {
      showToast({ type: 'info', title: t('refund.unknown'), message: t('refund.unknownMessage') });
    } else {
      showErrorToast(error);
    }
  }

  /** Reads the booking first: once the failed refund is settled, its request is a second refund. */
  async function sendRefundAgain(input) {
    const { data: currentBooking } = await bookingQuery.refetch({ throwOnError: true });
    const owed = getRefundRetry(currentBooking);
    if (owed?.amount_cents === input.amount_cents && owed.purpose === input.purpose) {
      await submitRefund(input).catch(reportRetryError);
    } else {
      showToast({ type: 'info', title: t('refund.changed'), message: t('refund.changedMessage') });
    }
  }

  const retry = useMutation({ mutationFn: sendRefundAgain, onError: showErrorToast });

  return {
    submitRefund,
    submitCancellation,
    retryFailedRefund: () => retry.mutate(getRefundRetry(booking)),
    isPending: retry.isPending || refundBooking.isPending || cancelBooking.isPending,
  };
}
