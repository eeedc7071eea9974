import { showErrorToast } from '../../lib/errorToast';
import { useRefundBooking } from '../queries/bookings/bookings';

/** Returns CancellationResult's props. Repeating `cancelMutation` resends the failed refunds. */
export function useCancellationFollowUp(cancelMutation) {
  const refundBooking = useRefundBooking();

  return {
    isRetrying: cancelMutation.isPending,
    onRetry: () => cancelMutation.mutate({}, { onError: showErrorToast }),
    recordingBookingId: refundBooking.isPending ? refundBooking.variables.bookingId : null,
    onRecordCashRefund: ({ booking_id, amount_cents }) =>
      refundBooking.mutate(
        { bookingId: booking_id, amount_cents, method: 'cash' },
        { onError: showErrorToast },
      ),
  };
}
