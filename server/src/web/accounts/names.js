import { createFieldError } from '../../domain/errors.js';
import { createBodyValidator } from '../../middleware/inputValidators.js';
import { updateAccount } from '../../services/accounts/accounts.js';

const validateAccount = createBodyValidator('updateAccount');

export function validateName(displayName) {
  if (!displayName) throw createFieldError('display_name', 'required', 'display_name is empty');
  return validateAccount({ display_name: displayName });
}

/** Does for the site what the app's role step does: names the account and makes it a client. */
export function saveClientName(context, user, displayName) {
  const roles = [...new Set([...user.roles, 'client'])];
  return updateAccount(context, user, { ...validateName(displayName), roles });
}
