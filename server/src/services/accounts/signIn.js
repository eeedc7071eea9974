import { normalizeEmail } from '../../domain/accounts/contacts.js';
import { assertPasswordLength } from '../../domain/accounts/users.js';
import { ApiError } from '../../domain/errors.js';
import { addMilliseconds, MINUTE_MS } from '../../domain/time.js';
import { generateSignInCode, hashToken } from '../../domain/tokens.js';
import {
  countCodeAttempt,
  deleteSignInCode,
  replaceSignInCode,
} from '../../queries/accounts/signInCodes.js';
import { findUserByEmail, insertUserIfAbsent } from '../../queries/accounts/users.js';
import { renderSignInCodeEmail } from '../../views/emails/signInCode.js';
import { sendSecretEmail } from '../notifications/secretEmails.js';
import { verifyPasswordAttempt } from './passwords.js';
import { createSession } from './sessions.js';

const CODE_LIFETIME_MIN = 10;
const MAX_ATTEMPTS_PER_CODE = 5;

const CODE_REQUEST_LIMIT = { name: 'code_requests', limit: 5, windowSeconds: 900 };
const FAILED_CODE_LIMIT = { name: 'failed_code_attempts', limit: 20, windowSeconds: 86_400 };

function consumeIpLimit({ config, rateLimiter }, ipAddress) {
  const rateLimit = { name: 'sign_ins_per_ip', limit: config.signInLimitPerIp, windowSeconds: 900 };
  return rateLimiter.consume(rateLimit, ipAddress);
}

function hashCode(email, code) {
  return hashToken(`${email}:${code}`);
}

async function sendSignInCode(context, email) {
  const code = generateSignInCode();
  await replaceSignInCode(context.database, {
    email,
    codeHash: hashCode(email, code),
    expiresAt: addMilliseconds(context.clock.now(), CODE_LIFETIME_MIN * MINUTE_MS),
  });
  const message = renderSignInCodeEmail({ code, lifetimeMin: CODE_LIFETIME_MIN });
  await sendSecretEmail(context, { to: email, ...message });
}

export async function requestSignInCode(context, input, ipAddress) {
  const email = normalizeEmail('email', input.email);
  await consumeIpLimit(context, ipAddress);
  await context.rateLimiter.runWithinLimit(CODE_REQUEST_LIMIT, email, () =>
    sendSignInCode(context, email),
  );
}

export async function signInWithCode(context, input, ipAddress) {
  const { database, clock, rateLimiter } = context;
  const email = normalizeEmail('email', input.email);
  await consumeIpLimit(context, ipAddress);
  await rateLimiter.consume(FAILED_CODE_LIMIT, email);

  const storedCode = await countCodeAttempt(database, email);
  const isUsable =
    storedCode?.expires_at > clock.now() && storedCode.attempt_count <= MAX_ATTEMPTS_PER_CODE;
  if (!isUsable) {
    throw new ApiError('code_expired', 'the code is expired, used or out of attempts');
  }
  const codeHash = hashCode(email, input.code.replaceAll(/\D/g, ''));
  if (!(await deleteSignInCode(database, email, codeHash))) {
    throw new ApiError('code_incorrect', 'code does not match the emailed code');
  }

  await rateLimiter.release(FAILED_CODE_LIMIT, email);
  await insertUserIfAbsent(database, email, clock.now());
  return createSession(context, await findUserByEmail(database, email), 'code');
}

export async function signInWithPassword(context, input, ipAddress) {
  const email = normalizeEmail('email', input.email);
  assertPasswordLength(input.password);
  await consumeIpLimit(context, ipAddress);

  const user = await findUserByEmail(context.database, email);
  const attempt = { email, password: input.password, passwordHash: user?.password_hash };
  if (!(await verifyPasswordAttempt(context, attempt))) {
    throw new ApiError('credentials_incorrect', 'email and password do not match an account');
  }
  return createSession(context, user, 'password');
}
