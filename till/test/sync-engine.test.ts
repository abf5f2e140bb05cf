import { PROTOCOL_VERSION } from '@point-sale/core/sync/api';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { ringUp } from '../../tools/harness/selling';
import { listProducts } from '../src/catalog/product-queries';
import { saveProduct } from '../src/catalog/products';
import { resumeSession } from '../src/open-till';
import { write } from '../src/operations/write';
import { hasFinishedFirstSync } from '../src/sync/pull-progress';
import { createSync, startSync, syncOnce } from '../src/sync/engine';
import { listUnsynced } from '../src/syncing/unsynced';
import { fakeServer } from './support/fake-server';

const [SECOND, MINUTE, DAY] = [1000, 60_000, 86_400_000];
const pass = (time = 10) => vi.advanceTimersByTimeAsync(time);
const gaps = (times) => times.slice(1).map((time, index) => Math.round((time - times[index]) / SECOND));
const timesOf = (calls) => calls.map(({ at }) => at);

let server, owner, productId, engine, clockError;
const status = () => engine.status.getState();
const sell = () => ringUp(owner, [{ productId }]);
const salesOnServer = () => server.records.filter(({ kind }) => kind === 'sale');
const refuse = (url, status, data = { message: `Refused with ${status}.` }) =>
  (server.override = (call) => (call.url === url ? { status, data } : undefined));
const addProducts = (count) =>
  write(owner, ({ record }) => {
    const model = server.records.find(({ kind }) => kind === 'product').data;
    for (let n = 0; n < count; n++) record('product', { ...model, id: `p${n}`, sku: `P${n}` });
  });

async function restart(operator = owner) {
  await engine?.stop();
  engine = startSync(operator.till);
  await pass();
}

beforeEach(async () => {
  vi.useFakeTimers({ now: Date.parse('2027-03-01T10:00:00Z') });
  server = fakeServer();
  clockError = 0;
  owner = await server.addTablet(() => Date.now() + clockError);
  await syncOnce(owner.till);
  productId = await saveProduct(owner, { name: 'Tea', sku: 'TEA', salePrice: 250 });
  await restart();
  server.calls.length = server.streamAttempts.length = 0;
});
afterEach(async () => {
  await engine.stop();
  engine = null;
  vi.useRealTimers();
});

test('an engine calls nobody until it is started, and then sends what was sold meanwhile', async () => {
  await engine.stop();
  engine = createSync(owner.till);
  await sell();
  await engine.syncNow();
  await pass(MINUTE);
  expect([server.calls, server.streamAttempts]).toEqual([[], []]);

  engine.start();
  await pass();
  expect(salesOnServer()).toHaveLength(1);
});

describe('an outage', () => {
  test('is retried after 2 s, doubling to 5 min, whatever is sold meanwhile', async () => {
    server.offline = true;
    await sell();
    await pass(3 * SECOND);
    await sell();
    await pass(20 * MINUTE);
    expect(gaps(timesOf(server.calls))).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
    expect(status()).toMatchObject({ connection: 'offline', pending: 2, failed: 0 });

    server.offline = false;
    await engine.syncNow();
    expect(status()).toMatchObject({ connection: 'online', pending: 0 });
    expect(salesOnServer()).toHaveLength(2);
  });

  test('starts again from 2 s after a success', async () => {
    server.offline = true;
    await sell();
    await pass(MINUTE);
    server.offline = false;
    await engine.syncNow();
    await pass();
    server.offline = true;
    server.calls.length = 0;
    await sell();
    await pass(7 * SECOND);
    expect(gaps(timesOf(server.calls))).toEqual([2, 4]);
  });

  test('that loses only the answer sends the sale again, and it is stored once', async () => {
    server.override = ({ url }) => void (server.slow = url === '/sync/push' ? 10 * MINUTE : 0);
    await sell();
    await pass(31 * SECOND);
    expect(status()).toMatchObject({ connection: 'offline', pending: 1 });
    server.override = () => void (server.slow = 0);
    await pass(2 * SECOND);
    expect(server.callsTo('/sync/push')).toHaveLength(2);
    expect(salesOnServer()).toHaveLength(1);
    expect(status().pending).toBe(0);
  });

  test('or a slow server holds up neither a sale nor stopping', async () => {
    server.slow = 20 * SECOND;
    for (let count = 0; count < 3; count++) await sell();
    await pass();
    expect(status().pending).toBe(3);
    await engine.stop();
    const calls = server.calls.length;
    await pass(10 * MINUTE);
    expect(server.calls).toHaveLength(calls);
  });

  test('of large calls only, as on a poor link, still lets everything through', async () => {
    server.override = ({ body }) => (body?.changes.length > 150 ? null : undefined);
    await addProducts(700);
    await pass(20 * SECOND);
    expect(status()).toMatchObject({ connection: 'online', pending: 0, failed: 0 });
  });
});

describe('a push that is answered with', () => {
  const signInPage = '<html><body>Accept the terms to use this Wi-Fi</body></html>';

  test.each([
    [500, undefined, 'offline'],
    [503, undefined, 'offline'],
    [200, signInPage, 'offline'],
    [403, signInPage, 'offline'],
    [401, signInPage, 'offline'],
    [200, { ok: true }, 'offline'],
    [404, undefined, 'error'],
    [408, undefined, 'error'],
    [429, undefined, 'error'],
    [426, undefined, 'appOutdated'],
  ])('%i %j stays pending and backs off', async (code, data, connection) => {
    refuse('/sync/push', code, data);
    await sell();
    await pass(SECOND);
    const calls = server.calls.length;
    server.fire();
    await sell();
    await pass();
    expect(server.calls).toHaveLength(calls);
    expect(status()).toMatchObject({ connection, pending: 2, failed: 0 });

    server.override = () => undefined;
    await pass(SECOND);
    expect(status()).toMatchObject({ connection: 'online', pending: 0, failed: 0 });
  });

  test('403 for one record fails that one, with its reason, and sends it no more', async () => {
    server.forbid = ({ kind }) => kind === 'sale' && 'Not in this store.';
    await sell();
    await saveProduct(owner, { id: productId, salePrice: 300 });
    await pass(10 * MINUTE);
    expect(status()).toMatchObject({ connection: 'online', pending: 0, failed: 1 });
    expect(await listUnsynced(owner, 'failed')).toMatchObject([
      {
        kind: 'sale',
        title: 'MAIN-20270301-A0001',
        amount: 250,
        madeBy: 'Owner',
        failure: 'Not in this store.',
      },
    ]);
    const sent = server.callsTo('/sync/push').flatMap(({ body }) => body.changes.map(({ kind }) => kind));
    expect(sent).toEqual(['sale', 'product']);
    expect(server.callsTo('/sync/pull').at(-1).params.failed).toBe(1);
  });

  test.each([400, 413, 422])('%i for the whole batch fails only the change at fault', async (code) => {
    server.override = ({ body }) =>
      body?.changes.some(({ data }) => data.sku === 'P5')
        ? { status: code, data: { message: 'No.' } }
        : undefined;
    await addProducts(9);
    await pass();
    expect(status()).toMatchObject({ pending: 0, failed: 1 });
    expect(server.records.filter(({ kind }) => kind === 'product')).toHaveLength(9);
  });
});

test('an older server is sent nothing until it is updated, and selling goes on', async () => {
  server.protocol = undefined;
  await sell();
  await pass(MINUTE);
  expect(new Set(server.calls.map(({ url }) => url))).toEqual(new Set(['/health']));
  expect(status()).toMatchObject({ connection: 'serverOutdated', pending: 1, failed: 0 });

  server.protocol = PROTOCOL_VERSION;
  await engine.syncNow();
  expect(salesOnServer()).toHaveLength(1);
});

test('with nothing to send, a sync is one call, whose answer gives an older server away', async () => {
  await engine.syncNow();
  expect(server.calls.map(({ url }) => url)).toEqual(['/sync/pull']);

  const changes = [
    { ...server.records.at(-1), id: 'other', data: { ...server.records.at(-1).data, id: 'other' } },
  ];
  refuse('/sync/pull', 200, {
    changes,
    cursor: '9',
    remaining: 0,
    restart: null,
    storeIds: null,
    serverTime: 1,
  });
  await engine.syncNow();
  expect(status().connection).toBe('serverOutdated');
  expect(await listProducts(owner)).toHaveLength(1);
});

test('a change is pending from the moment that it is saved', async () => {
  let pending;
  owner.till.subscribe(() => (pending ??= status().pending));
  await sell();
  expect(pending).toBe(1);
});

describe('a 401', () => {
  test('refreshes once, repeats the call and keeps the new tokens', async () => {
    server.expireToken();
    await sell();
    await pass();
    expect(server.calls.map(({ url }) => url)).toEqual([
      '/health',
      '/sync/push',
      '/auth/refresh',
      '/sync/push',
      '/sync/pull',
    ]);
    expect(JSON.parse(await owner.till.device.secrets.get('session')).accessToken).toBe(server.accessToken);
  });

  test.each(['/sync/push', '/auth/refresh'])(
    'again from %s signs the tablet out and keeps the sale',
    async (url) => {
      server.expireToken();
      refuse(url, 401);
      await sell();
      await pass();
      expect(server.callsTo('/auth/refresh')).toHaveLength(1);
      expect(status()).toMatchObject({ connection: 'signedOut', pending: 1, failed: 0 });
    },
  );

  test.each([400, 403, 500])('whose refresh gets %i neither signs out nor fails a record', async (code) => {
    server.expireToken();
    refuse('/auth/refresh', code);
    await sell();
    await pass();
    expect(status()).toMatchObject({ connection: 'offline', pending: 1, failed: 0 });
  });
});

describe('the stream', () => {
  test('brings a pull with each event, and none while nothing happens', async () => {
    const other = await server.addTablet();
    await syncOnce(other.till);
    await saveProduct(other, { name: 'Coffee', sku: 'COF', salePrice: 400 });
    await syncOnce(other.till);
    for (let beats = 0; beats < 9; beats++) await pass(20 * SECOND).then(() => server.fire('heartbeat'));
    expect(await listProducts(owner)).toHaveLength(1);

    server.fire();
    await pass();
    expect(await listProducts(owner)).toHaveLength(2);
  });

  test('reconnects with backoff, and the till polls every 60 s meanwhile', async () => {
    server.streamBlocked = true;
    server.dropStreams();
    await pass(5 * MINUTE);
    expect(gaps(server.streamAttempts)).toEqual([4, 8, 16, 32, 64, 128]);
    expect(gaps(timesOf(server.callsTo('/sync/pull')))).toEqual([60, 60, 60, 60, 60]);
  });

  test('is reopened when it falls silent', async () => {
    await pass(49 * SECOND);
    expect(server.streamAttempts).toHaveLength(0);
    await pass(4 * SECOND);
    expect(server.streamAttempts).toHaveLength(1);
  });

  test('is reopened at once with a refreshed token', async () => {
    server.expireToken();
    server.dropStreams();
    await pass();
    server.calls.length = 0;
    server.fire();
    await pass();
    expect(server.callsTo('/sync/pull')).toHaveLength(1);
  });
});

test('a first sync shows its progress, and carries on from where it was cut', async () => {
  await addProducts(996);
  await pass(SECOND);
  const second = await server.addTablet();
  server.override = ({ params }) => (Number(params?.since) >= 100 ? null : undefined);
  await restart(second);
  await restart(second);
  expect(status()).toMatchObject({ connection: 'offline', remaining: 900, lastSyncAt: null });
  expect(status().progress).toBeCloseTo(0.1);
  expect(await hasFinishedFirstSync(second.till)).toBe(false);

  server.override = () => undefined;
  server.calls.length = 0;
  await engine.syncNow();
  expect(server.callsTo('/sync/pull')[0].params.since).toBe('100');
  expect(status()).toMatchObject({ connection: 'online', remaining: 0, progress: 1 });
  expect(await hasFinishedFirstSync(second.till)).toBe(true);
  expect(await listProducts(second, { limit: 2000 })).toHaveLength(997);
});

describe('a wrong clock', () => {
  test.each([
    [2 * DAY, 'ahead'],
    [-10 * MINUTE, 'behind'],
    [MINUTE, null],
  ])('that is %i ms from the server is called %s, and still sells', async (error, clockWarning) => {
    clockError = error;
    await sell();
    await pass();
    expect(status()).toMatchObject({ clockWarning, pending: 0 });
    expect(owner.till.clock.now()).toBe(Date.now());
  });

  test('that has gone back says so offline, until the server gives the time', async () => {
    server.offline = true;
    await sell();
    clockError = -DAY;
    await restart();
    await sell();
    await pass();
    expect(status().clockWarning).toBe('doubted');

    server.offline = false;
    await engine.syncNow();
    expect(status().clockWarning).toBe('behind');
  });
});

test('a session that outlived its database is forgotten, so that numbers cannot repeat', async () => {
  expect(await resumeSession(owner.till.device)).toBeNull();
  expect(await owner.till.device.secrets.get('session')).toBeNull();
});
