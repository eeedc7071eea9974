import { useMutation } from '@tanstack/react-query';

import {
  confirmBookingGuests,
  getWaiversCsv,
  removeBookingGuest,
} from '../../../lib/api/resources/waivers';
import { useServices } from '../../device/services';
import { useInvalidateBookingData } from '../queries';

/** The mutation takes `{ bookingId, guestId }`. */
export function useRemoveGuest() {
  return useMutation({ mutationFn: removeBookingGuest, onSettled: useInvalidateBookingData() });
}

/** The mutation takes the booking's id. */
export function useConfirmGuests() {
  return useMutation({ mutationFn: confirmBookingGuests, onSettled: useInvalidateBookingData() });
}

/** Downloads the CSV for `{ package_id }` or `{ slot_id }` and opens the share sheet with it. */
export function useWaiverExport() {
  const { share } = useServices();
  return useMutation({
    mutationFn: async (filter) =>
      share.shareFile({
        fileName: 'trailhand-waivers.csv',
        mimeType: 'text/csv',
        content: await getWaiversCsv(filter),
      }),
  });
}
