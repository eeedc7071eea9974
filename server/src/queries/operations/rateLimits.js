/** The rate limiter counts in wall-clock time, not business time, so this compares with now(). */
export async function deleteExpiredRateLimits(connection) {
  await connection.query('DELETE FROM rate_limits WHERE expire < extract(epoch FROM now()) * 1000');
}
