import { getPhotoUrl } from '../../domain/urls.js';
import { serializeSlot } from './slots.js';

/** The `WaitlistEntry` schema, from a row of listClientWaitlistSlots. */
export function serializeWaitlistEntry(config, row) {
  return {
    slot: serializeSlot(row),
    party_size: row.party_size,
    has_seats: row.seats_available >= row.party_size,
    package_title: row.package_title,
    category: row.category,
    cover_url: getPhotoUrl(config, row.cover_storage_key),
  };
}
