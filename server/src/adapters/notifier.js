import pTimeout from 'p-timeout';

/**
 * The contract between Trailhand and a push service; see docs/adapters.md.
 *
 * @typedef {object} Notifier
 * @property {(userId: string, title: string, body: string) => Promise<void>} send Pushes to each
 *   of the user's devices. A rejection makes the delivery job retry.
 *
 * @typedef {(userId: string) =>
 *   Promise<Array<{ token: string, platform: 'ios' | 'android' }>>} ListDeviceTokens
 *
 * @typedef {(token: string) => Promise<void>} DeleteDeviceToken
 */

// APNs and FCM accept 4,096 bytes. These limits leave room for the adapter's own fields.
const MAX_TITLE_BYTES = 500;
const MAX_BODY_BYTES = 3000;
const ELLIPSIS = '…';

const graphemeSegmenter = new Intl.Segmenter();

function countJsonBytes(text) {
  return Buffer.byteLength(JSON.stringify(text).slice(1, -1));
}

function truncateText(text, maxBytes) {
  if (countJsonBytes(text) <= maxBytes) return text;
  let byteCount = countJsonBytes(ELLIPSIS);
  for (const { segment, index } of graphemeSegmenter.segment(text)) {
    byteCount += countJsonBytes(segment);
    if (byteCount > maxBytes) return text.slice(0, index) + ELLIPSIS;
  }
}

/** Returns a {@link Notifier} whose pushes fit the payload limit, and reject after `timeoutMs`. */
export function limitNotifier(notifier, timeoutMs) {
  return {
    async send(userId, title, body) {
      const result = notifier.send(
        userId,
        truncateText(title, MAX_TITLE_BYTES),
        truncateText(body, MAX_BODY_BYTES),
      );
      await pTimeout(Promise.resolve(result), {
        milliseconds: timeoutMs,
        message: `the notifier did not answer within ${timeoutMs} ms`,
      });
    },
  };
}
