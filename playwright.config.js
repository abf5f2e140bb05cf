import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

export function findChromium(...preferred) {
  const lookUps = [...preferred, 'chromium', 'chromium-browser'].map((name) => `command -v ${name}`);
  return process.env.CHROMIUM_PATH ?? execSync(lookUps.join(' || '), { encoding: 'utf8' }).trim();
}

/** With no graphics card, Chromium would emulate one, which costs more than drawing without it. */
const browser = (...preferred) => ({
  launchOptions: {
    executablePath: findChromium(...preferred),
    args: ['--disable-gpu'],
  },
});

/** The headless shell is the same engine at less cost, but has no notifications, permission prompts, installing or quota. */
const NEED_WHOLE_BROWSER = /(camera|first-sale|new-computer)\.spec|@whole-browser/;

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    viewport: { width: 1280, height: 800 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'shell', grepInvert: NEED_WHOLE_BROWSER, use: browser('chromium-headless-shell') },
    { name: 'chromium', grep: NEED_WHOLE_BROWSER, use: browser() },
  ],
});
