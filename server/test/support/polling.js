import { vi } from 'vitest';

const POLL_OPTIONS = { timeout: 20_000, interval: 50 };

/** Repeats `assertion` until it stops throwing. Another process has no event to await. */
export function waitUntil(assertion) {
  return vi.waitFor(assertion, POLL_OPTIONS);
}
