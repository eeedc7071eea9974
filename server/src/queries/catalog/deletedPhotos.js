import { queryRows } from '../../database/rows.js';

export async function insertDeletedPhoto(connection, storageKey, now) {
  await connection.query(
    'INSERT INTO deleted_photos (storage_key, deleted_at) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [storageKey, now],
  );
}

export function listPhotosDeletedBefore(connection, deletedBefore) {
  return queryRows(connection, 'SELECT storage_key FROM deleted_photos WHERE deleted_at <= $1', [
    deletedBefore,
  ]);
}

export async function removeDeletedPhoto(connection, storageKey) {
  await connection.query('DELETE FROM deleted_photos WHERE storage_key = $1', [storageKey]);
}
