import { useMutation } from '@tanstack/react-query';

import {
  confirmBookingGuests,
  getWaiversCsv,
  removeBookingGuest,
} from '../../../lib/api/resources/waivers';
import { useFileExport } from '../../device/useFileExport';
import { useInvalidateBookingData } from '../mutations';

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
  return useFileExport(async (filter) => ({
    fileName: 'trailhand-waivers.csv',
    mimeType: 'text/csv',
    content: await getWaiversCsv(filter),
  }));
}
