import { pickEdits } from '../edits';
import { formatMoneyInput, parseMoney } from '../format/money';
import { formatPhone } from '../format/phone';
import { DEFAULT_PAYMENT_DETAILS, getPaymentDetails } from '../payments/bookingMoney';
import { getBookingSelection } from './selection';

const CLIENT_FIELDS = ['client_name', 'client_phone', 'client_email', 'contact_note', 'channel'];

/** The active packages and the one in `packageId`; all of them when none is active. */
export function listPackageChoices(packages, packageId) {
  const choices = packages.filter(({ id, active }) => active || id === packageId);
  return choices.length > 0 ? choices : packages;
}

/** A null `amount` follows the suggested price. A null `slot_id` means the day's first free slot. */
export function createNewValues({ packageId, slotId = null, date }) {
  return {
    package_id: packageId,
    isCustomTime: false,
    slot_id: slotId,
    local_date: date,
    local_time: null,
    client_name: '',
    selection: { party_size: 1, options: [] },
    amount: null,
    paid: false,
    paid_amount: null,
    ...DEFAULT_PAYMENT_DETAILS,
    shouldRequestPayment: false,
    client_phone: '',
    client_email: '',
    contact_note: '',
  };
}

/** The form's values that name a client from the guide's list. */
export function getClientValues(client) {
  return {
    client_record_id: client.id,
    client_name: client.name,
    client_phone: formatPhone(client.phone),
    client_email: client.email ?? '',
  };
}

/** The values of "Book again": the client, with the party and channel of their latest booking. */
export function getRepeatValues(client) {
  const { party_size: partySize = 1, channel } = client.latest_booking ?? {};
  return { ...getClientValues(client), selection: { party_size: partySize, options: [] }, channel };
}

export function createEditValues(booking) {
  const hasTypedAmount = booking.items.some((item) => item.kind === 'adjustment');
  return {
    package_id: booking.package_id,
    isCustomTime: false,
    slot_id: booking.slot_id,
    local_date: booking.local_date,
    local_time: booking.local_time,
    client_name: booking.client_name,
    selection: getBookingSelection(booking),
    amount: hasTypedAmount ? formatMoneyInput(booking.amount_cents, booking.currency) : null,
    client_phone: formatPhone(booking.client_phone),
    client_email: booking.client_email ?? '',
    contact_note: booking.contact_note,
    channel: booking.channel,
  };
}

/** Whether `slot` began on `today`. On an earlier day, the guide is recording a past trip. */
export function hasStartedToday(slot, today) {
  return slot.local_date >= today && slot.unavailable_reason === 'started';
}

/** The slot in `slotId`, or else the first free one on `localDate` that did not begin today. */
export function findSelectedSlot(slots, { slotId, localDate, partySize, today }) {
  const isFree = (slot) =>
    slot.seats_available >= partySize && !slot.conflict && !hasStartedToday(slot, today);
  return (
    slots.find((slot) => slot.id === slotId) ??
    slots.find((slot) => slot.local_date === localDate && isFree(slot))
  );
}

function getFirstPayment(values, { currency }) {
  if (!values.paid) return {};
  const paidCents =
    values.paid_amount === null ? undefined : parseMoney(values.paid_amount, currency);
  return { paid_cents: paidCents, ...getPaymentDetails(values) };
}

/** The request body. Without `slot`, the booking is at the form's own date and time. */
export function createBookingInput(values, { slot, amountCents, priceQuery }) {
  const {
    isCustomTime,
    amount,
    slot_id,
    package_id,
    local_date,
    local_time,
    selection,
    paid_amount,
    method,
    paid_on,
    shouldRequestPayment,
    client_record_id: recordId,
    ...details
  } = values;
  const start = slot ? { slot_id: slot.id } : { package_id, local_date, local_time };
  const payment = getFirstPayment(values, priceQuery.data);
  const client = recordId ? { client_record_id: recordId } : {};
  return { ...details, ...client, ...selection, ...start, ...payment, amount_cents: amountCents };
}

/**
 * The body of an edit, which leaves out what the guide did not touch so that a change made elsewhere
 * stands. The time, the party and the total are sent together, since each depends on the others.
 */
export function createEditInput(values, bookingForm) {
  const editedNames = Object.keys(pickEdits(bookingForm.form.formState.defaultValues, values));
  const isTripEdited = editedNames.some((name) => !CLIENT_FIELDS.includes(name));
  const entries = Object.entries(createBookingInput(values, bookingForm));
  return Object.fromEntries(
    entries.filter(([name]) =>
      CLIENT_FIELDS.includes(name) ? editedNames.includes(name) : isTripEdited,
    ),
  );
}
