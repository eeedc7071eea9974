import { hash, randomBytes, randomInt } from 'node:crypto';

/** Returns an unguessable, URL-safe secret. Store only its hash. */
export function generateToken() {
  return randomBytes(24).toString('base64url');
}

export function generateSignInCode() {
  return String(randomInt(1_000_000)).padStart(6, '0');
}

export function hashToken(token) {
  return hash('sha256', token, 'base64url');
}
