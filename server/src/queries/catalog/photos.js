import { queryRow } from '../../database/rows.js';

/** The first photo of the enclosing query's `packages` row. */
export const COVER_STORAGE_KEY_COLUMN = `
  (SELECT storage_key FROM photos WHERE package_id = packages.id ORDER BY position LIMIT 1)
    AS cover_storage_key`;

/** Returns undefined when the id is in use. */
export function insertPhoto(connection, { id, package_id, storage_key, position }) {
  return queryRow(
    connection,
    `INSERT INTO photos (id, package_id, storage_key, position) VALUES ($1, $2, $3, $4)
     ON CONFLICT (id) DO NOTHING RETURNING *`,
    [id, package_id, storage_key, position],
  );
}

export async function copyPhotos(connection, sourcePackageId, targetPackageId) {
  await connection.query(
    `INSERT INTO photos (package_id, storage_key, position)
     SELECT $2, storage_key, position FROM photos WHERE package_id = $1`,
    [sourcePackageId, targetPackageId],
  );
}

export async function deletePhotoRow(connection, photoId) {
  await connection.query('DELETE FROM photos WHERE id = $1', [photoId]);
}

/** Sets each photo's position to its index in `photoIds`. */
export async function updatePhotoPositions(connection, photoIds) {
  await connection.query(
    'UPDATE photos SET position = array_position($1::uuid[], id) - 1 WHERE id = ANY ($1)',
    [photoIds],
  );
}

export async function isStorageKeyInUse(connection, guideId, storageKey) {
  const { rowCount } = await connection.query(
    `SELECT FROM photos JOIN packages ON packages.id = photos.package_id
     WHERE packages.guide_id = $1 AND photos.storage_key = $2`,
    [guideId, storageKey],
  );
  return rowCount > 0;
}
