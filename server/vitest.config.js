import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/globalSetup.js',
    // Each file has its own database and context, so a worker can import the modules once.
    isolate: false,
    // A worker often waits for PostgreSQL or a child process, so three keep two cores busy.
    maxWorkers: 3,
    // A commit is visible at once, and does not wait for the disk.
    env: { PGOPTIONS: '-c synchronous_commit=off' },
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
