import { useState } from 'react';

/** Slots that are unavailable for another reason, such as a block, are not shown to clients. */
const LISTED_UNAVAILABLE_REASONS = ['full', 'overlap'];

/**
 * The slots to offer and the selected one. Until the user chooses, that is the first with enough
 * seats on or after `date`, or else the last before it. A chosen slot that sells out leaves nothing selected.
 */
export function useSlotSelection(allSlots, { date, partySize: requestedPartySize = 1 }) {
  const [chosenSlotId, setChosenSlotId] = useState(undefined);
  const [chosenDate, setChosenDate] = useState(undefined);
  const slots = allSlots.filter(
    (slot) =>
      slot.seats_available > 0 || LISTED_UNAVAILABLE_REASONS.includes(slot.unavailable_reason),
  );
  const hasSeats = (slot, seatCount) => slot.seats_available >= seatCount;
  const partySize = slots.some((slot) => hasSeats(slot, requestedPartySize))
    ? requestedPartySize
    : 1;
  const bookableSlots = slots.filter((slot) => hasSeats(slot, partySize));
  const selectedSlot =
    chosenSlotId === undefined
      ? (bookableSlots.find((slot) => !date || slot.local_date >= date) ?? bookableSlots.at(-1))
      : bookableSlots.find((slot) => slot.id === chosenSlotId);

  return {
    slots,
    partySize,
    selectedSlot,
    viewedDate: selectedSlot?.local_date ?? chosenDate ?? slots[0]?.local_date,
    selectSlot(slot, slotDate = slot?.local_date) {
      setChosenSlotId(slot?.id ?? null);
      setChosenDate(slotDate);
    },
  };
}
