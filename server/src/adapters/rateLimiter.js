import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../domain/errors.js';
import { hashToken } from '../domain/tokens.js';

/** @typedef {{ name: string, limit: number, windowSeconds: number }} RateLimit */

function createRateLimitError({ name, limit, windowSeconds }, { msBeforeNext }) {
  const message = `${name} is limited to ${limit} per ${windowSeconds} seconds`;
  const details = { limit_name: name, limit, retry_after_seconds: Math.ceil(msBeforeNext / 1000) };
  return new ApiError('rate_limited', message, details);
}

/** Counts in PostgreSQL, so that a limit holds across server processes. */
export function createRateLimiter(database) {
  function createCounter({ name, limit, windowSeconds }) {
    return new RateLimiterPostgres({
      storeClient: database,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: limit,
      duration: windowSeconds,
    });
  }

  /** Counts one use of a {@link RateLimit} for `key`, and throws a 429 error past the limit. */
  async function consume(rateLimit, key) {
    try {
      await createCounter(rateLimit).consume(hashToken(key));
    } catch (error) {
      throw error instanceof RateLimiterRes ? createRateLimitError(rateLimit, error) : error;
    }
  }

  /** Takes back one use. */
  function release(rateLimit, key) {
    return createCounter(rateLimit).reward(hashToken(key));
  }

  /** Returns the result of `action()`, which counts as one use unless it fails. */
  async function runWithinLimit(rateLimit, key, action) {
    await consume(rateLimit, key);
    try {
      return await action();
    } catch (error) {
      await release(rateLimit, key);
      throw error;
    }
  }

  return { consume, release, runWithinLimit };
}
