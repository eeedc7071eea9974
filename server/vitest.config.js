import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.js'],
    globalSetup: 'test/support/globalSetup.js',
    // Each file has its own database and context, so a worker can import the modules once.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
