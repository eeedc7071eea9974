import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { findSelectedSlot } from '../../lib/bookings/outsideBookingForm';
import { parseMoney } from '../../lib/format/money';
import { useEntryPrice, useEntrySlots } from '../queries/bookings/outsideBookings';

const WATCHED_FIELDS = [
  'package_id',
  'isCustomTime',
  'slot_id',
  'local_date',
  'local_time',
  'selection',
  'amount',
];

/**
 * `findSelectedSlot`, whose result stays until the guide changes `choice`. A refetch must not move
 * the booking to another slot because its own has filled up or started.
 */
function useSelectedSlot(slots, choice, { today, areSlotsCurrent }) {
  const [kept, setKept] = useState(null);
  const choiceKey = JSON.stringify(choice);
  if (kept?.choiceKey === choiceKey) return slots.find(({ id }) => id === kept.slotId);

  const slot = findSelectedSlot(slots, { ...choice, today });
  if (areSlotsCurrent) setKept({ choiceKey, slotId: slot?.id });
  return slot;
}

/**
 * The state of the outside booking form, with what follows from it: the package, the slots on
 * offer, the selected `slot`, the `start` (null until it is complete) and the amount.
 */
export function useOutsideBookingForm({
  defaultValues,
  packages,
  today,
  booking,
  fixedSlot,
  canRequestPayment,
  hasConversation,
}) {
  const form = useForm({ defaultValues });
  const [packageId, prefersCustomTime, slotId, localDate, localTime, selection, amountText] =
    useWatch({ control: form.control, name: WATCHED_FIELDS });
  const tripPackage = packages.find(({ id }) => id === packageId);

  const from = defaultValues.local_date < today ? defaultValues.local_date : today;
  const slotsQuery = useEntrySlots(
    packageId,
    { from, booking_id: booking?.id },
    { enabled: !fixedSlot },
  );
  const slots = fixedSlot
    ? [{ ...fixedSlot, seats_available: fixedSlot.free_seat_count }]
    : (slotsQuery.data?.items ?? []);
  const hasNoSlots = !fixedSlot && slotsQuery.isSuccess && slots.length === 0;
  const isCustomTime = prefersCustomTime || hasNoSlots;
  const scheduledSlot = useSelectedSlot(
    slots,
    { packageId, slotId, localDate, partySize: selection.party_size },
    { today, areSlotsCurrent: slotsQuery.isSuccess && !slotsQuery.isFetching },
  );
  const slot = isCustomTime ? undefined : scheduledSlot;
  const customStart =
    isCustomTime && localDate && localTime
      ? { local_date: localDate, local_time: localTime }
      : null;

  // A plain trip that is booked by phone is usually paid on the day.
  const isPaid = useWatch({ control: form.control, name: 'paid' });
  const expectsPaymentLink = hasConversation || isPaid || tripPackage.deposit_percent < 100;

  const priceQuery = useEntryPrice(packageId, { ...selection, booking_id: booking?.id });
  const price = priceQuery.data;
  return {
    form,
    tripPackage,
    slotsQuery,
    slots,
    hasNoSlots,
    isCustomTime,
    localDate,
    today,
    canRequestPayment,
    isPaymentLinkFolded: !booking && !expectsPaymentLink,
    slot,
    start: slot ?? customStart,
    priceQuery,
    amountText,
    amountCents:
      price && (amountText === null ? price.amount_cents : parseMoney(amountText, price.currency)),
  };
}
