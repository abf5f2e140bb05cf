import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,till,server,tools}/test/**/*.test.ts'],
    // As the server's entry point does.
    setupFiles: ['zod/compile'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
