import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Every new job wakes the idle workers of every runner, whichever tasks those have, and each worker
 * then queries the queue. With the returned `forbiddenFlags` option, which graphile-worker awaits
 * before each query, a runner that has found no job pauses for `pauseMs`. It forbids no flag.
 */
export function createFetchThrottle(events, pauseMs) {
  const shutdown = new AbortController();
  let resumeTime = 0;
  events.on('worker:getJob:empty', () => (resumeTime = performance.now() + pauseMs));
  events.on('pool:gracefulShutdown', () => shutdown.abort());

  return async function waitForResume() {
    const delayMs = resumeTime - performance.now();
    if (delayMs > 0) await sleep(delayMs, null, { signal: shutdown.signal }).catch(() => {});
    return null;
  };
}
