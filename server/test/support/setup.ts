import { afterAll, vi } from 'vitest';
import { runCleanUps } from './clean-ups';

// A setup file runs for each test file. A module that test files import runs only for a worker's first.
afterAll(async () => {
  await runCleanUps();
  vi.restoreAllMocks();
});
