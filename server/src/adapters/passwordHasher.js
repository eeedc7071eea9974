import { Piscina } from 'piscina';

/** Runs bcryptjs on a low-priority thread, since a hash would stall every other request. */
export function createPasswordHasher() {
  const pool = new Piscina({
    filename: new URL('./passwordWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 60_000,
    niceIncrement: 10,
  });
  return {
    hashPassword: (password) => pool.run({ password }, { name: 'hashPassword' }),
    verifyPassword: (password, passwordHash) =>
      pool.run({ password, passwordHash }, { name: 'verifyPassword' }),
    close: () => pool.destroy(),
  };
}
