/**
 * The contract between Trailhand and a push service; see docs/adapters.md.
 *
 * @typedef {object} Notifier
 * @property {(userId: string, title: string, body: string) => Promise<void>} send Pushes to each
 *   of the user's devices. A rejection makes the delivery job retry.
 *
 * @typedef {(userId: string) =>
 *   Promise<Array<{ token: string, platform: 'ios' | 'android' }>>} ListDeviceTokens
 */
export {};
