import { withTransaction } from '../../database/transactions.js';
import { normalizePhone } from '../../domain/accounts/contacts.js';
import { assertPasswordLength } from '../../domain/accounts/users.js';
import { createFieldError } from '../../domain/errors.js';
import { MINUTE_MS } from '../../domain/time.js';
import { deleteUserSessions } from '../../queries/accounts/sessions.js';
import { updateUser } from '../../queries/accounts/users.js';
import { serializeUser } from '../../serializers/accounts/users.js';
import { verifyPasswordAttempt } from './passwords.js';

const RECENT_SIGN_IN_MS = 10 * MINUTE_MS;

export function getAccount(user) {
  return serializeUser(user);
}

export async function updateAccount({ database }, user, input, phoneRegion) {
  const updatedUser = await updateUser(database, user.id, {
    display_name: input.display_name,
    roles: input.roles,
    phone: normalizePhone('phone', input.phone, phoneRegion),
  });
  return serializeUser({ ...user, ...updatedUser });
}

async function assertMaySetPassword(context, user, currentPassword) {
  const hasRecentCodeSignIn =
    user.sign_in_method === 'code' && context.clock.now() - user.signed_in_at <= RECENT_SIGN_IN_MS;
  if (hasRecentCodeSignIn) return;

  if (!currentPassword) {
    const message = 'current_password is required without a code sign-in in the last 10 minutes';
    throw createFieldError('current_password', 'verification_required', message);
  }
  const attempt = {
    email: user.email,
    password: currentPassword,
    passwordHash: user.password_hash,
  };
  if (!(await verifyPasswordAttempt(context, attempt))) {
    throw createFieldError('current_password', 'password_incorrect', 'current_password is wrong');
  }
}

export async function setPassword(context, user, input) {
  assertPasswordLength(input.password);
  await assertMaySetPassword(context, user, input.current_password);

  const passwordHash = await context.passwordHasher.hashPassword(input.password);
  await withTransaction(context.database, async (connection) => {
    await updateUser(connection, user.id, { password_hash: passwordHash });
    await deleteUserSessions(connection, user.id, { exceptTokenHash: user.session_token_hash });
  });
}
