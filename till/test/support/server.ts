import { afterAll, beforeAll } from 'vitest';
import { nodeDevice } from '../../../tools/harness/node-device';
import { openShop, startScratchServer } from '../../../tools/harness/shop';

const START = Date.parse('2027-03-01T10:00:00Z');

/**
 * One real server for a test file. Each `newShop()` is a fresh business, and starts the `clock` of server and tablets anew.
 * Tablets that are `instant` are quicker, but let nothing else run between their statements.
 */
export function realServer({ instant = false } = {}) {
  let server;
  const clock = { now: START, serverError: 0 };
  beforeAll(
    async () => void (server = await startScratchServer({ now: () => clock.now + clock.serverError })),
  );
  afterAll(() => server.close());
  return {
    url: () => server.url,
    async newShop(details = {}) {
      Object.assign(clock, { now: START, serverError: 0 });
      const newDevice = () => nodeDevice({ now: () => clock.now, instant });
      const shop = await openShop(server.url, details, newDevice());
      return { ...shop, clock, addTablet: (device = newDevice()) => shop.addTablet(device) };
    },
  };
}
