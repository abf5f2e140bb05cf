import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,till,server,tools}/test/**/*.test.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
