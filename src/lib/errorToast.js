import { getErrorMessage } from './api/errors';
import { showToast } from './toast';

/** Reports a failed request that has no form or sheet to show it in. */
export function showErrorToast(error) {
  showToast({ type: 'error', title: getErrorMessage(error) });
}
