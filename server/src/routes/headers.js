import { hashToken } from '../domain/tokens.js';

const DEFAULT_PHONE_REGION = 'US';

/** The argument of runIdempotently, or undefined when the request has no Idempotency-Key. */
export function getIdempotency(req) {
  const key = req.get('Idempotency-Key');
  if (!key) return undefined;
  const requestHash = hashToken(JSON.stringify([req.method, req.path, req.body]));
  return { userId: req.user.id, key, requestHash };
}

/** The region of the caller's locale, in which phone numbers without a country code are read. */
export function getPhoneRegion(req) {
  const [languageTag = ''] = req.acceptsLanguages();
  return languageTag.match(/-([A-Z]{2})\b/)?.[1] ?? DEFAULT_PHONE_REGION;
}
