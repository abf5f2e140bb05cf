import { existsSync, statfsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const MEMORY = '/dev/shm';

/** A container may give it only 64 MB, which the server would take for a full disk. */
function hasRoomInMemory() {
  if (!existsSync(MEMORY)) return false;
  const { bavail, bsize } = statfsSync(MEMORY);
  return bavail * bsize > 2 ** 30;
}

export default defineConfig({
  test: {
    include: ['{core,till,server,tools}/test/**/*.test.ts'],
    // zod/compile comes first, as in the server's entry point.
    setupFiles: ['zod/compile', 'server/test/support/setup.ts'],
    alias: {
      '@node-rs/argon2': fileURLToPath(new URL('server/test/support/light-argon2.ts', import.meta.url)),
    },
    // Every commit still calls fsync, which then has no disk to wait for.
    env: !process.env.TMPDIR && hasRoomInMemory() ? { TMPDIR: MEMORY } : {},
    // Loading the till and the server takes longer than most files' tests, so a worker does it once.
    // A test therefore puts back what it replaces, and cannot use `vi.mock`.
    isolate: false,
    maxWorkers: '100%',
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
