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
 * The guide's actions that return money on `booking`. `submitRefund(body)` and
 * `submitCancellation(body)` confirm their result, and reject so that a form can show an error.
 */
export function useRefundActions(booking, { onSuccess }) {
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

  function retryFailedRefund() {
    submitRefund({ ...getRefundRetry(booking), is_retry: true }).catch(reportRetryError);
  }

  return {
    submitRefund,
    submitCancellation,
    retryFailedRefund,
    isPending: refundBooking.isPending || cancelBooking.isPending,
  };
}
