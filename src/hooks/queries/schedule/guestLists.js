// The saved guest lists, from which a slot and its bookings open at once, also offline.

import { getSlot } from '../../../lib/api/resources/calendar';
import { findCachedItem } from '../../../lib/cache/findCachedItem';
import { countDaysBetween, DAYS_PER_WEEK } from '../../../lib/format/dates';
import { queryKeys } from '../queryKeys';

// A slot's revision leaves out what time alone changes, the reviews and the guide's profile.
const MAX_COPY_AGE_MS = 12 * 60 * 60 * 1000;

const lastUpdatesByClient = new WeakMap();

/** An agenda's slot without a revision has no parties, and is its own guest list. */
function listEmptySlots(agenda) {
  return agenda.slots.filter((slot) => !slot.revision);
}

function listGuestLists(data) {
  if (data?.slots) return listEmptySlots(data);
  return data?.revision ? [data] : [];
}

export function findSavedGuestList(queryClient, slotId) {
  const resources = ['calendar', 'guestLists'];
  return findCachedItem(queryClient, slotId, { resources, listItems: listGuestLists });
}

/** Removes the copies of slots that have lost their parties, and old ones of long-past slots. */
function removeOutdatedCopies(queryClient, agenda) {
  const emptySlotIds = listEmptySlots(agenda).map((slot) => slot.id);
  queryClient.removeQueries({
    queryKey: queryKeys.schedule.guestLists,
    predicate({ state: { data: slot, dataUpdatedAt } }) {
      if (!slot) return false;
      const isLongPast = countDaysBetween(slot.local_end_date, agenda.today) > DAYS_PER_WEEK;
      const isOld = Date.now() - dataUpdatedAt > MAX_COPY_AGE_MS;
      return emptySlotIds.includes(slot.id) || (isLongPast && isOld);
    },
  });
}

function saveGuestList(queryClient, { id, revision, local_date: localDate }) {
  return queryClient.fetchQuery({
    queryKey: queryKeys.schedule.guestList(id),
    queryFn: async () => ({ ...(await getSlot(id)), revision }),
    staleTime: ({ state }) => (state.data?.revision === revision ? MAX_COPY_AGE_MS : 0),
    meta: { isPersisted: true, localDate },
  });
}

async function updateCopies(queryClient, agenda) {
  removeOutdatedCopies(queryClient, agenda);
  const slots = agenda.slots.filter((slot) => slot.revision);
  const currentSlots = slots.filter((slot) => slot.local_end_date >= agenda.today);
  const pastSlots = slots.filter((slot) => slot.local_end_date < agenda.today);
  for (const slot of [...currentSlots, ...pastSlots]) await saveGuestList(queryClient, slot);
}

/**
 * Loads the agenda's guest lists that have changed since they were saved, the soonest first. One
 * request runs at a time, so that the screens' own do not wait. It never rejects: after a failure,
 * the next agenda continues.
 */
export function saveGuestLists(queryClient, agenda) {
  const lastUpdate = lastUpdatesByClient.get(queryClient) ?? Promise.resolve();
  const update = lastUpdate.then(() => updateCopies(queryClient, agenda)).catch(() => {});
  lastUpdatesByClient.set(queryClient, update);
  return update;
}
