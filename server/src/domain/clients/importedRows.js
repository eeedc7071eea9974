import { randomUUID } from 'node:crypto';
import { hashToken } from '../tokens.js';

/** The columns of an imported booking whose change keeps it from being undone. */
export const IMPORTED_STATE_COLUMNS = [
  'slot_id',
  'starts_at',
  'party_size',
  'amount_cents',
  'paid_cents',
  'refunded_cents',
  'waived_cents',
  'tip_cents',
  'client_name',
  'client_email',
  'client_phone',
  'contact_note',
  'channel',
  'attendance',
];

/** A column that a new booking omits counts as its default, which is null, 0 or ''. */
export function hashImportedState(booking) {
  return hashToken(JSON.stringify(IMPORTED_STATE_COLUMNS.map((column) => booking[column] || null)));
}

/**
 * The ids of an import's rows start as its own does, so they share their index pages. Fully random
 * ids would each read and write another page, while the guide's lock is held.
 */
export function getRowIdPrefix(importId) {
  return importId.slice(0, 8);
}

export function generateRowId(importId) {
  const prefix = getRowIdPrefix(importId);
  return prefix + randomUUID().slice(prefix.length);
}
