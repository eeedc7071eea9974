/**
 * `denied` can be requested again. `blocked` can only be changed in the system settings.
 *
 * @typedef {'undetermined' | 'granted' | 'denied' | 'blocked'} PermissionStatus
 */

/** @returns {PermissionStatus} */
export function parsePermissionStatus({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}
