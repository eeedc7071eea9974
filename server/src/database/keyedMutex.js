import { Mutex } from 'async-mutex';

const mutexesByKey = new Map();

/**
 * Waits until every earlier caller with the same key has released the mutex, within this process.
 * `release` is safe to call more than once. `rejectWaiters` fails the waiting callers with
 * async-mutex's E_CANCELED.
 */
export async function acquireMutex(key) {
  if (!mutexesByKey.has(key)) mutexesByKey.set(key, new Mutex());
  const mutex = mutexesByKey.get(key);
  const releaseMutex = await mutex.acquire();
  return {
    release() {
      releaseMutex();
      if (!mutexesByKey.get(key)?.isLocked()) mutexesByKey.delete(key);
    },
    rejectWaiters: () => mutex.cancel(),
  };
}
