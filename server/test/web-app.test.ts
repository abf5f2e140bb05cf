import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import { call } from './support/client';
import { configOf, newEnvironment, serve } from './support/storage';

const HASH = '0123456789abcdef'.repeat(2);
let get;

beforeAll(async () => {
  const environment = await newEnvironment();
  const webDir = join(environment.DATA_DIR, 'web');
  mkdirSync(webDir);
  for (const name of ['index.html', 'sw.js', `entry-${HASH}.js`, `sqlite.${HASH}.wasm`]) {
    writeFileSync(join(webDir, name), name.repeat(5000));
  }
  const { url } = await serve(configOf(environment, { webDir }));
  get = (path, headers?) => call(url, 'GET', path, undefined, headers);
});

test("any page's address opens the app, and a missing file is a 404", async () => {
  const page = await get('/orders/42', { accept: 'text/html' });
  expect([page.status, page.body.toString().slice(0, 10)]).toEqual([200, 'index.html']);
  expect(await get('/missing.js')).toMatchObject({ status: 404, body: { message: 'Not found.' } });
  for (const path of [
    '/..%2Fpoint-sale.db',
    '/%2e%2e%2fpoint-sale.db',
    '/%00',
    '/%E0%A4%A',
    `/${'a'.repeat(5000)}`,
  ]) {
    expect(String((await get(path)).status)).toMatch(/^4/);
  }
});

test('only files named by their content are cached for good', async () => {
  const caching = async (path) => (await get(path)).headers.get('cache-control');
  for (const path of ['/', '/sw.js']) expect(await caching(path)).toBe('no-cache');
  for (const path of [`/entry-${HASH}.js`, `/sqlite.${HASH}.wasm`])
    expect(await caching(path)).toContain('immutable');
  expect(await caching('/health')).toBe('no-store');
});

test('files are compressed, and the page works over plain HTTP but runs only its own scripts', async () => {
  const { headers } = await get(`/sqlite.${HASH}.wasm`);
  expect([headers.get('content-type'), headers.get('content-encoding')]).toEqual([
    'application/wasm',
    'gzip',
  ]);
  expect(headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  expect(headers.has('strict-transport-security')).toBe(false);
});
