import { ApiError } from '../domain/errors.js';
import {
  claimIdempotencyKey,
  setIdempotencyResult,
} from '../queries/operations/idempotencyKeys.js';

/**
 * Runs `action`, which returns the id of the resource that it created or changed, at most once per
 * Idempotency-Key. A repeat returns the first id. The key is stored in the caller's transaction,
 * so a refused request does not use it up.
 * @param {{ userId: string, key: string, requestHash: string } | undefined} idempotency
 */
export async function runIdempotently(connection, idempotency, now, action) {
  if (!idempotency) return action();

  const claim = await claimIdempotencyKey(connection, idempotency, now);
  if (claim.request_hash !== idempotency.requestHash) {
    const message = `Idempotency-Key ${idempotency.key} was used for a different request`;
    throw new ApiError('idempotency_key_reused', message, { resource_id: claim.resource_id });
  }
  if (claim.resource_id) return claim.resource_id;

  const resourceId = await action();
  await setIdempotencyResult(connection, idempotency, resourceId);
  return resourceId;
}
