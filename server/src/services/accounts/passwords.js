const WRONG_PASSWORD_LIMIT = { name: 'password_attempts', limit: 10, windowSeconds: 900 };

/**
 * Returns whether `password` matches, and throws a 429 error after too many wrong ones for `email`.
 * The attempt is counted before the comparison, so that parallel guesses cannot exceed the limit.
 */
export async function verifyPasswordAttempt(context, { email, password, passwordHash }) {
  const { passwordHasher, rateLimiter } = context;
  await rateLimiter.consume(WRONG_PASSWORD_LIMIT, email);
  const isCorrect = await passwordHasher.verifyPassword(password, passwordHash);
  if (isCorrect) await rateLimiter.release(WRONG_PASSWORD_LIMIT, email);
  return isCorrect;
}
