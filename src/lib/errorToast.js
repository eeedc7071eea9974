import { getErrorMessage } from './api/errors';
import { showToast } from './toast';

/** Reports a failed request that has no form or sheet to show it in. */
export function showErrorToast(error) {
  showToast({ type: 'error', title: getErrorMessage(error) });
}

/** Like `showErrorToast`, below a `title` that names the action that failed. */
export function showTitledErrorToast(title, error) {
  showToast({ type: 'error', title, message: getErrorMessage(error) });
}
