import { formatMoney } from '../formats.js';
import { describeItems, listPartyRows } from '../partials/party.js';
import { buildPath, getBookingPath } from '../paths.js';

function describeParty(booking, { priceList, bookedFields, fields, preview, error }) {
  const rows = listPartyRows(priceList, fields)
    .map((row) => ({ ...row, maxCount: Number(bookedFields[row.name] ?? 0) }))
    .filter(({ maxCount }) => maxCount > 0);
  const refund = preview?.refund_cents > 0 && formatMoney(preview.refund_cents, booking.currency);
  return {
    party: { rows, seatLimit: booking.party_size, error },
    preview: preview?.is_changed ? preview : undefined,
    items: describeItems(preview?.items ?? [], booking.currency),
    confirmLabel: refund ? `Save and get ${refund} back` : 'Save the change',
  };
}

/** @param party False when the client cannot change the party. */
export function buildChangePage(booking, party) {
  return { title: 'Change or cancel', booking, ...(party && describeParty(booking, party)) };
}

/** `slot` and its `preview` are undefined until the client has picked a time. */
export function buildMovePage(booking, { picker, slot, preview }) {
  return {
    title: 'Pick another time',
    booking,
    picker,
    selectedSlot: slot,
    preview,
    getPickerPath: (query) => buildPath(getBookingPath(booking.id, 'move'), query),
  };
}
