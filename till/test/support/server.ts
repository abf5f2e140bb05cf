import { afterAll, beforeAll } from 'vitest';
import { nodeDevice } from '../../../tools/harness/node-device';
import { openShop, startScratchServer } from '../../../tools/harness/shop';

/** One real server for a test file. Each `newShop()` is a fresh business whose tablets share `clock`. */
export function realServer() {
  let server;
  beforeAll(async () => void (server = await startScratchServer()));
  afterAll(() => server.close());
  return {
    url: () => server.url,
    async newShop(details = {}) {
      const clock = { now: Date.parse('2027-03-01T10:00:00Z') };
      return { clock, ...(await openShop(server.url, details, nodeDevice({ now: () => clock.now }))) };
    },
  };
}
