import { queryRows } from './rows.js';

export function listDeviceTokens(connection, userId) {
  return queryRows(connection, 'SELECT token, platform FROM device_tokens WHERE user_id = $1', [
    userId,
  ]);
}
