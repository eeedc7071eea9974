import { useMutation } from '@tanstack/react-query';

import {
  joinWaitlist,
  leaveWaitlist,
  listWaitlistEntries,
} from '../../../lib/api/resources/waitlists';
import { useIsSignedIn } from '../accounts/session';
import { useInvalidateBookingData } from '../mutations';
import { useScreenQuery } from '../queries';
import { queryKeys } from '../queryKeys';

/** The query adds the client's `entries`: none for a visitor, and until they have loaded. */
export function useWaitlistEntries({ enabled = true } = {}) {
  const query = useScreenQuery({
    queryKey: queryKeys.schedule.waitlist,
    queryFn: listWaitlistEntries,
    enabled: useIsSignedIn() && enabled,
    meta: { isPersisted: true },
  });
  return { ...query, entries: query.data?.items ?? [] };
}

export function useJoinWaitlist() {
  return useMutation({ mutationFn: joinWaitlist, onSettled: useInvalidateBookingData() });
}

export function useLeaveWaitlist() {
  return useMutation({ mutationFn: leaveWaitlist, onSettled: useInvalidateBookingData() });
}
