import { once } from 'node:events';
import { request } from 'node:http';
import { LIMITS } from '@point-sale/core/limits';
import { beforeAll, describe, expect, test } from 'vitest';
import { saleLine, saleOf } from './support/changes';
import { call, newBusiness, newCredentials, sha256, SHOP } from './support/client';
import { newServer } from './support/storage';

let url, shop;
beforeAll(async () => {
  ({ url } = await newServer());
  shop = await newBusiness(url);
});

const refusal = (status, message) => ({ status, body: { message } });

describe('limits', () => {
  /** Announces a body and never sends it. */
  async function statusBeforeBody(method, path, bytes, headers) {
    const waiting = request(url + path, {
      method,
      headers: { 'content-type': 'application/json', 'content-length': bytes, ...headers },
    });
    waiting.on('error', () => {}).flushHeaders();
    const [{ statusCode }] = await once(waiting, 'response');
    waiting.destroy();
    return statusCode;
  }

  test('a stranger, or a body that is too large, is refused before the body is read', async () => {
    const photo = `/photos/${sha256('')}`;
    const { bearer } = shop.owner;
    expect(await statusBeforeBody('POST', '/sync/push', LIMITS.bodyBytes, {})).toBe(401);
    expect(await statusBeforeBody('PUT', photo, LIMITS.photoBytes, {})).toBe(401);
    expect(await statusBeforeBody('POST', '/sync/push', LIMITS.bodyBytes + 1, bearer)).toBe(413);
    expect(await statusBeforeBody('POST', '/auth/login', LIMITS.smallBodyBytes + 1, {})).toBe(413);
  });

  test('a client that sends the whole body anyway still hears the answer', async () => {
    const large = ' '.repeat(LIMITS.bodyBytes);
    expect((await call(url, 'POST', '/sync/push', large)).status).toBe(401);
    expect(await shop.owner.send('POST', '/sync/push', `${large} `)).toMatchObject(
      refusal(413, 'That is too large. This call takes at most 8388608 bytes.'),
    );
  });

  test('changes in a push', async () => {
    const changes = Array.from({ length: LIMITS.changesPerPush + 1 }, () => shop.make('vendorEntry'));
    expect(await shop.owner.send('POST', '/sync/push', { changes })).toMatchObject(
      refusal(400, 'changes: Send at most 1000 changes at once.'),
    );
    await shop.owner.save(...changes.slice(1));
  });

  test('lines and amounts', async () => {
    const { rejected } = await shop.owner.push([
      shop.make('sale', saleOf(Array(LIMITS.linesPerDocument + 1).fill(saleLine))),
      shop.make('expense', { amount: LIMITS.amount + 1 }),
    ]);
    expect(rejected.map(({ reason }) => reason)).toEqual([
      'lines: Use at most 1000 lines.',
      'amount: That number is too large.',
    ]);
  });

  test('the largest sale that a till can make fits in a push', async () => {
    const text = '\u0001'.repeat(80);
    const rate = {
      ...saleLine.rate,
      name: text,
      parts: Array(LIMITS.partsPerRate).fill({ name: text, pct: 10_000 }),
    };
    const line = { ...saleLine, name: text, sku: text, unit: text, rate };
    await shop.owner.save(shop.make('sale', saleOf(Array(LIMITS.linesPerDocument).fill(line))));
  });

  test('photos', async () => {
    const { putPhoto, send } = shop.owner;
    expect((await putPhoto(Buffer.alloc(LIMITS.photoBytes))).status).toBe(200);
    expect((await putPhoto(Buffer.alloc(LIMITS.photoBytes + 1))).status).toBe(413);
    expect((await putPhoto(Buffer.alloc(0))).status).toBe(400);
    expect(await putPhoto(Buffer.from('a'), sha256('b'))).toMatchObject(
      refusal(400, 'The photo does not match its SHA-256.'),
    );
    expect((await send('PUT', `/photos/${sha256('{}')}`, '{}')).status).toBe(415);
    expect((await send('GET', '/photos/..%2Fpoint-sale.db')).status).toBe(400);
  });
});

test('a message names the field and says what to do', async () => {
  const register = (details) =>
    call(url, 'POST', '/auth/register', { ...SHOP, ...newCredentials(), ...details });
  expect(await register({ password: 'short' })).toMatchObject(
    refusal(400, 'password: Use at least 8 characters.'),
  );
  expect(await register({ currency: 'ZZZ' })).toMatchObject(refusal(400, 'currency: Choose a currency.'));
});

test('a push of a million empty lines is refused before it is parsed, however they are spread', async () => {
  const { owner, make } = await newBusiness((await newServer()).url);
  const pushOf = (changes, lines, line) =>
    `{"changes":[${Array(changes).fill(`{"id":"a","data":{"lines":[${Array(lines).fill(line)}]}}`)}]}`;
  for (const body of [pushOf(1, 1e6, '{}'), pushOf(1000, 1000, '{}'), pushOf(1, 1e6, '0')]) {
    expect(await owner.send('POST', '/sync/push', body)).toMatchObject({
      status: 413,
      body: { message: expect.stringContaining('too many lines') },
    });
  }
  const text = JSON.stringify({ changes: [], note: `\\"${'[{,'.repeat(200_000)}` });
  expect((await owner.send('POST', '/sync/push', text)).status).toBe(200);
  await owner.save(make('sale'));
});
