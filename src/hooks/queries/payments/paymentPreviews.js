import { useQuery } from '@tanstack/react-query';

import { getPaymentDates, previewRefund } from '../../../lib/api/resources/payments';
import { queryKeys } from '../queryKeys';

// An earlier answer may predate a payment or midnight, so none is kept after its form has closed.

/** `params` are `amount_cents` and `purpose`. */
export function useRefundPreview(bookingId, params, { enabled }) {
  return useQuery({
    queryKey: queryKeys.payments.refundPreview(bookingId, params),
    queryFn: () => previewRefund(bookingId, params),
    enabled,
    gcTime: 0,
  });
}

/** The default and the latest date of a recorded payment, or undefined until they have loaded. */
export function usePaymentDates(params) {
  return useQuery({
    queryKey: queryKeys.payments.dates(params),
    queryFn: () => getPaymentDates(params),
    gcTime: 0,
  }).data;
}
