import { addDays } from '../../../domain/time.js';

const isBookable = (slot) => slot.seats_available > 0;
const isListed = (slot) => isBookable(slot) || slot.unavailable_reason === 'full';

function listDays({ from, to }, slots) {
  return Array.from({ length: Number(to.slice(8)) }, (value, index) => {
    const date = addDays(from, index);
    const daySlots = slots.filter((slot) => slot.local_date === date);
    return { date, number: index + 1, slots: daySlots, isOpen: daySlots.some(isBookable) };
  });
}

/**
 * A month's days, and the times of `chosenDate` or else of its first open day.
 * @param {object[]} month.slots The month's slots, of the `Slot` schema.
 */
export function buildMonthPicker({ range, slots, chosenDate, minDate }) {
  const days = listDays(range, slots.filter(isListed));
  const selectedDay = days.find((day) => (chosenDate ? day.date === chosenDate : day.isOpen));
  return {
    firstDate: range.from,
    firstWeekday: new Date(range.from).getUTCDay(),
    previousMonth: range.from > minDate ? addDays(range.from, -1).slice(0, 7) : null,
    nextMonth: addDays(range.to, 1).slice(0, 7),
    days,
    selectedDate: selectedDay?.date,
    slots: selectedDay?.slots ?? [],
  };
}
