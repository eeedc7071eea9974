const lastReleasesByKey = new Map();

/**
 * Waits until every earlier caller with the same key has released the mutex, within this process.
 * Returns the function that releases it, which is safe to call more than once.
 */
export async function acquireMutex(key) {
  const previousRelease = lastReleasesByKey.get(key);
  let resolveRelease;
  const release = new Promise((resolve) => (resolveRelease = resolve));
  lastReleasesByKey.set(key, release);

  await previousRelease;
  return function releaseMutex() {
    if (lastReleasesByKey.get(key) === release) lastReleasesByKey.delete(key);
    resolveRelease();
  };
}
