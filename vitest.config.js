import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,till,server,tools}/test/**/*.test.ts'],
    // zod/compile comes first, as in the server's entry point.
    setupFiles: ['zod/compile', 'server/test/support/setup.ts'],
    // Loading the till and the server takes longer than most files' tests, so a worker does it once.
    // A test therefore puts back what it replaces, and cannot use `vi.mock`.
    isolate: false,
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
