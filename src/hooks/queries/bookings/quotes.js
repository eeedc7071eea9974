import { keepPreviousData } from '@tanstack/react-query';
import { useRef } from 'react';

import { getQuote } from '../../../lib/api/resources/checkouts';
import { useCurrentUser } from '../accounts/session';
import { useScreenQuery } from '../queries';
import { queryKeys } from '../queryKeys';

/** The quote of `selection`. Its `changed_terms` are those since the screen first showed the slot. */
export function useQuote(slotId, selection) {
  const userId = useCurrentUser()?.id;
  const firstVersionsBySlot = useRef({});

  async function fetchQuote() {
    const firstVersions = firstVersionsBySlot.current;
    const quote = await getQuote(slotId, { ...selection, terms_version: firstVersions[slotId] });
    firstVersions[slotId] ??= quote.terms_version;
    return quote;
  }

  return useScreenQuery({
    queryKey: queryKeys.bookings.quote(slotId, selection, userId),
    queryFn: fetchQuote,
    placeholderData: keepPreviousData,
  });
}
