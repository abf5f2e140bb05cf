import { test as base, expect } from '@playwright/test';
import { readConfig } from '@point-sale/server/config';
import { setOwnPin } from '@point-sale/till/access/pins';
import { openShop, startScratchServer } from '../../tools/harness/shop';
import { OWNER_PIN } from './steps';

export { expect };

export const startWebServer = (config = {}) =>
  startScratchServer({ webDir: readConfig({}).webDir, ...config });

/** Collects what no test may cause: an uncaught error, or a request to another host. */
function watch(context, problems) {
  context.on('weberror', (error) => problems.push(error.error().stack));
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1') problems.push(`Request to ${request.url()}`);
  });
}

export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startWebServer();
      await use(server);
      await server.close();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  problems: [
    async ({ context }, use) => {
      const problems = [];
      watch(context, problems);
      await use(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
  /** A business whose `owner` works a till under Node: set the scene with the till's own operations. */
  shop: async ({ server }, use) => {
    const shop = await openShop(server.url);
    await setOwnPin(shop.owner, OWNER_PIN);
    await use(shop);
    await shop.owner.till.db.destroy();
  },
  /** A second tablet: a page with storage of its own. */
  otherPage: async ({ browser, problems }, use) => {
    const context = await browser.newContext();
    watch(context, problems);
    await use(await context.newPage());
    await context.close();
  },
});
