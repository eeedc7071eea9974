import { i18n } from '../../locales/i18n';
import { joinDetails } from '../format/text';

/** A slot with this many seats or fewer is nearly full. */
export const LOW_SEAT_COUNT = 2;

/** "Blocked" or "Blocked · Trailer repair". */
export function formatBlockedLabel(reason) {
  return joinDetails(i18n.t('calendar:slot.blocked'), reason);
}

/** Says why clients cannot book a GuideSlot; returns null when they can, or the reason is evident. */
export function formatUnavailableReason(slot) {
  const reason = slot.unavailable_reason;
  if (!reason || reason === 'started') return null;
  if (slot.status === 'blocked') return formatBlockedLabel(slot.block_reason);
  if (slot.is_outdated) return i18n.t('calendar:unavailable.outdated');
  if (reason === 'full') return slot.is_private ? i18n.t('calendar:unavailable.private') : null;
  return i18n.t(`calendar:unavailable.${reason}`);
}

/** "5 / 6": the booked and held seats of a slot, and its capacity. */
export function formatSeatCount(slot) {
  return `${countTakenSeats(slot)} / ${slot.capacity}`;
}

export function countTakenSeats(slot) {
  return slot.capacity - slot.seats_left + slot.seats_held;
}
