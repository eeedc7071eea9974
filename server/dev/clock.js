/** The real time plus an offset that tests and POST /dev/clock can move. */
export function createFakeClock(readTimeMs = Date.now) {
  let offsetMs = 0;
  return {
    now: () => new Date(readTimeMs() + offsetMs),
    advance(milliseconds) {
      offsetMs += milliseconds;
    },
    set(instant) {
      offsetMs = new Date(instant) - readTimeMs();
    },
  };
}
