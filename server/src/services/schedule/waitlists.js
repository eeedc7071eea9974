import { withGuideLock } from '../../database/locks.js';
import { withTransaction } from '../../database/transactions.js';
import { ApiError } from '../../domain/errors.js';
import { getSlotNotificationData } from '../../domain/schedule/slotNotifications.js';
import { assertMayJoinWaitlist, assertRoomOnWaitlists } from '../../domain/schedule/waitlists.js';
import { addMilliseconds, DAY_MS } from '../../domain/time.js';
import { hasBlockBetween } from '../../queries/safety/userBlocks.js';
import {
  claimCancelledWaitlistEntries,
  claimFittingWaitlistEntries,
  deleteStartedWaitlistEntries,
  deleteWaitlistEntry,
  listClientWaitlistSlots,
  resetWaitlistEntries,
  upsertWaitlistEntry,
} from '../../queries/schedule/waitlists.js';
import { serializeWaitlistEntry } from '../../serializers/schedule/waitlists.js';
import { getSlotOffer } from '../bookings/quotes.js';
import { queueNotification } from '../notifications/notifications.js';

const NOTIFICATION_INTERVAL_MS = DAY_MS;

export async function listWaitlistEntries({ config, database, clock }, user) {
  const slots = await listClientWaitlistSlots(database, user.id, clock.now());
  return { items: slots.map((slot) => serializeWaitlistEntry(config, slot)), next_cursor: null };
}

export async function joinWaitlist({ database, clock }, user, slotId, { party_size: partySize }) {
  const { guide_id: guideId } = await getSlotOffer(database, slotId, clock.now());
  await withGuideLock(database, guideId, async (transaction) => {
    const now = clock.now();
    const slot = await getSlotOffer(transaction, slotId, now);
    if (await hasBlockBetween(transaction, user.id, guideId)) {
      throw new ApiError('slot_unavailable', `slot ${slot.id} is not on sale`);
    }
    assertMayJoinWaitlist(slot, { clientId: user.id, partySize });
    const joinedSlots = await listClientWaitlistSlots(transaction, user.id, now);
    assertRoomOnWaitlists(joinedSlots.filter(({ id }) => id !== slot.id).length);
    await upsertWaitlistEntry(transaction, { slot, clientId: user.id, partySize, now });
  });
}

export function leaveWaitlist({ database }, user, slotId) {
  return deleteWaitlistEntry(database, slotId, user.id);
}

async function notifyClients(context, transaction, type, entries) {
  for (const entry of entries) {
    await queueNotification(context, transaction, {
      type,
      recipient: 'client',
      guideId: entry.guide_id,
      userId: entry.client_id,
      data: { ...getSlotNotificationData(entry), party_size: entry.party_size },
    });
  }
}

/**
 * Tells each waiting client whose slot will not run, and, at most once a day, each whose party has
 * come to fit. No seat is held.
 */
export async function notifyWaitlists(context) {
  const { database } = context;
  const now = context.clock.now();
  await deleteStartedWaitlistEntries(database, now);
  await resetWaitlistEntries(database, now);
  await withTransaction(database, async (transaction) => {
    const cancelledEntries = await claimCancelledWaitlistEntries(transaction);
    await notifyClients(context, transaction, 'waitlist_slot_cancelled', cancelledEntries);

    const notifiedBefore = addMilliseconds(now, -NOTIFICATION_INTERVAL_MS);
    const fittingEntries = await claimFittingWaitlistEntries(transaction, { now, notifiedBefore });
    await notifyClients(context, transaction, 'waitlist_seats_free', fittingEntries);
  });
}
