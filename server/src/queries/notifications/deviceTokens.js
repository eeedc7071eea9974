import { queryRows } from '../../database/rows.js';

export function listDeviceTokens(connection, userId) {
  return queryRows(connection, 'SELECT token, platform FROM device_tokens WHERE user_id = $1', [
    userId,
  ]);
}

/** A session has one device, and a device belongs to the session that registered it last. */
export async function replaceDeviceToken(
  connection,
  { token, platform, userId, sessionTokenHash },
) {
  await connection.query(
    `WITH former_tokens AS (
       DELETE FROM device_tokens WHERE session_token_hash = $4 AND token <> $1
     )
     INSERT INTO device_tokens (token, platform, user_id, session_token_hash)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (token) DO UPDATE SET platform = $2, user_id = $3, session_token_hash = $4`,
    [token, platform, userId, sessionTokenHash],
  );
}

export async function deleteDeviceToken(connection, token) {
  await connection.query('DELETE FROM device_tokens WHERE token = $1', [token]);
}
