import { withTransaction } from '../../database/transactions.js';
import { normalizePhone } from '../../domain/accounts/contacts.js';
import { assertPasswordLength } from '../../domain/accounts/users.js';
import { createFieldError } from '../../domain/errors.js';
import { MINUTE_MS } from '../../domain/time.js';
import { deleteUserSessions } from '../../queries/accounts/sessions.js';
import { lockAgainstDeletion, updateUser } from '../../queries/accounts/users.js';
import { updateUpcomingContacts } from '../../queries/bookings/bookings.js';
import { serializeUser } from '../../serializers/accounts/users.js';
import { verifyPasswordAttempt } from './passwords.js';

const RECENT_SIGN_IN_MS = 10 * MINUTE_MS;

export function getAccount(user) {
  return serializeUser(user);
}

export async function updateAccount({ database, clock }, user, input, phoneRegion) {
  const values = {
    display_name: input.display_name,
    roles: input.roles,
    phone: normalizePhone('phone', input.phone, phoneRegion),
  };
  const updatedUser = await withTransaction(database, async (transaction) => {
    await lockAgainstDeletion(transaction, user.id);
    const savedUser = await updateUser(transaction, user.id, values);
    await updateUpcomingContacts(transaction, user, savedUser, clock.now());
    return savedUser;
  });
  return serializeUser({ ...user, ...updatedUser });
}

async function assertMaySetPassword(context, user, currentPassword) {
  const hasRecentCodeSignIn =
    user.sign_in_method === 'code' && context.clock.now() - user.signed_in_at <= RECENT_SIGN_IN_MS;
  if (!currentPassword) {
    if (hasRecentCodeSignIn) return;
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
    await lockAgainstDeletion(connection, user.id);
    await updateUser(connection, user.id, { password_hash: passwordHash });
    await deleteUserSessions(connection, user.id, { exceptTokenHash: user.session_token_hash });
  });
}
