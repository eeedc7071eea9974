import { useForm, useWatch } from 'react-hook-form';

import { parseMoney } from '../../lib/format/money';
import {
  createGuideSlotChoice,
  findSelectedSlot,
  getPriceTerms,
  getSlotRange,
  suggestAmountCents,
} from '../../lib/bookings/outsideBookingForm';
import { useOwnPackageSlots } from '../queries/bookings/outsideBookings';

const WATCHED_FIELDS = [
  'package_id',
  'isCustomTime',
  'slot_id',
  'local_date',
  'local_time',
  'party_size',
  'amount',
];

/**
 * The state of the outside booking form, with what follows from it: the package, the slots on
 * offer, the selected `slot`, the `start` (null until it is complete) and the amount.
 */
export function useOutsideBookingForm({ defaultValues, packages, today, booking, fixedSlot }) {
  const form = useForm({ defaultValues });
  const [packageId, prefersCustomTime, slotId, localDate, localTime, partySize, amountText] =
    useWatch({ control: form.control, name: WATCHED_FIELDS });
  const tripPackage = packages.find(({ id }) => id === packageId);

  const slotRange = getSlotRange(defaultValues.local_date, today);
  const slotsQuery = useOwnPackageSlots(packageId, slotRange, { enabled: !fixedSlot });
  const slots = (fixedSlot ? [fixedSlot] : (slotsQuery.data?.items ?? [])).map((slot) =>
    createGuideSlotChoice(slot, booking),
  );
  const hasNoSlots = !fixedSlot && slotsQuery.isSuccess && slots.length === 0;
  const isCustomTime = prefersCustomTime || hasNoSlots;
  const slot = isCustomTime ? undefined : findSelectedSlot(slots, { slotId, localDate, partySize });
  const customStart =
    isCustomTime && localDate && localTime
      ? { local_date: localDate, local_time: localTime }
      : null;

  const terms = getPriceTerms(tripPackage, booking);
  const suggestedCents = suggestAmountCents(terms, partySize);
  return {
    form,
    tripPackage,
    slotsQuery,
    slots,
    hasNoSlots,
    isCustomTime,
    localDate,
    slot,
    start: slot ?? customStart,
    terms,
    suggestedCents,
    amountText,
    amountCents: amountText === null ? suggestedCents : parseMoney(amountText, terms.currency),
  };
}
