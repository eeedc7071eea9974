import { useBooking } from '../bookings/bookings';
import { useCollectActions } from '../payments/useCollectActions';

/**
 * "Request payment" in a conversation. `requestPayment` is undefined while nothing can be requested.
 * `booking` and `actions` are for CollectSheets, and outlast the payment that ends the offer.
 * @param sheets The screen's `useOpenSheet`.
 */
export function useConversationPayment(payableBookingId, sheets) {
  const isPayable = Boolean(useBooking(payableBookingId).data);
  const booking = useBooking(sheets.subject).data;
  const actions = useCollectActions(booking, sheets);
  const requestPayment = () => sheets.openSheet('request_payment', payableBookingId);
  return { booking, actions, requestPayment: isPayable ? requestPayment : undefined };
}
