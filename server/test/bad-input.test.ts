import { once } from 'node:events';
import { request } from 'node:http';
import { LIMITS } from '@point-sale/core/limits';
import { changeKinds, parseChange } from '@point-sale/core/sync/changes';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { saleLine, saleOf } from './support/changes';
import { call, idsOf, newBusiness, newCredentials, sha256, SHOP } from './support/client';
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

describe('fuzzing', () => {
  const runs = (numRuns) => ({ seed: 7, numRuns, endOnFailure: true });
  const junk = fc.oneof(
    fc.constantFrom(
      undefined,
      null,
      -1,
      0,
      1,
      0.5,
      1e9,
      1e13,
      1e300,
      '',
      '\u0000',
      '\ud800',
      "'; --",
      '__proto__',
      [],
      {},
    ),
    fc.jsonValue({ maxDepth: 2 }),
  );
  const pathsIn = (value) =>
    Object.entries(value).flatMap(([key, inner]) => [
      [key],
      ...(inner && typeof inner === 'object' ? pathsIn(inner).map((path) => [key, ...path]) : []),
    ]);
  function spoil(value, pick, replacement) {
    const copy = JSON.parse(JSON.stringify(value));
    const paths = pathsIn(copy);
    const path = paths[pick % paths.length];
    path.slice(0, -1).reduce((inner, key) => inner[key], copy)[path.at(-1)] = replacement;
    return copy;
  }

  test('a spoiled change is stored whole or not at all, and never harms its neighbour', async () => {
    const { owner, make, addAccount } = await newBusiness(url);
    const reader = await addAccount('owner');
    let { cursor } = await reader.pull();
    const outcomes = new Set();
    const property = fc.asyncProperty(
      fc.constantFrom(...changeKinds),
      fc.nat(),
      junk,
      async (kind, pick, value) => {
        const chain = make.chain(kind);
        const { id, ...rest } = chain.pop();
        const changes = [...chain, { id, ...spoil(rest, pick, value) }, make('typedCost')];
        const { status, body } = await owner.send('POST', '/sync/push', { changes });
        expect(status).toBe(200);
        expect(body.rejected).toEqual(
          body.accepted.includes(id)
            ? []
            : [expect.objectContaining({ id, reason: expect.not.stringContaining('could not check') })],
        );
        const page = await reader.pull(cursor);
        cursor = page.cursor;
        expect(idsOf(page.changes)).toEqual(body.accepted);
        expect(page.changes.map(parseChange)).toEqual(page.changes);
        outcomes.add(body.rejected.length);
      },
    );
    await fc.assert(property, runs(600));
    expect(outcomes).toEqual(new Set([0, 1]));
  });

  test("whatever staff do to each other within a push, the database's rules agree with the checks", async () => {
    const person = fc.integer({ min: 0, max: 2 });
    const step = fc.record({
      kind: fc.constantFrom('user', 'user', 'userPin', 'sale', 'expense', 'vendorEntry', 'taxRate'),
      actor: person,
      approver: fc.option(person),
      target: person,
      role: fc.constantFrom('owner', 'manager', 'cashier'),
      active: fc.boolean(),
      stores: fc.shuffledSubarray(['here', 'there'], { minLength: 1 }),
    });
    const pushes = fc.tuple(
      fc.constantFrom('owner', 'manager'),
      fc.boolean(),
      fc.array(step, { minLength: 40, maxLength: 40 }),
    );
    const property = fc.asyncProperty(pushes, async ([accountRole, restoring, steps]) => {
      const business = await newBusiness(url);
      const tablet = await business.addAccount(accountRole);
      const ids = [tablet.user.id, business.ownerId, (await business.addUser('cashier')).id];
      const changes = steps.map(({ kind, actor, approver, target, role, active, stores }) => {
        const storeIds = stores.map((store) => business[store]);
        const data = { user: { id: ids[target], role, active, storeIds }, userPin: { id: ids[target] } }[
          kind
        ];
        return business.make(kind, data, {
          actorId: ids[actor],
          approverId: ids[approver] ?? null,
          storeId: storeIds[0],
        });
      });
      const { accepted, rejected } = await tablet.push(changes, { restoring });
      expect(accepted.length + rejected.length).toBe(changes.length);
    });
    await fc.assert(property, runs(40));
  });

  test('no spoiled call gives a 500', async () => {
    const { owner, addUser } = await newBusiness(url);
    const { password } = owner.credentials;
    const bodies = {
      '/auth/register': { ...SHOP, ...newCredentials(), ownerName: 'Owner', timeZone: 'UTC' },
      '/auth/login': { ...owner.credentials, previousTabletId: 'old' },
      '/auth/refresh': { refreshToken: owner.session.refreshToken },
      '/auth/account': {
        userId: (await addUser('manager')).id,
        ...newCredentials(),
        newPassword: password,
        password,
      },
      '/auth/password': { password, newPassword: password },
      '/tablets/sign-out': { tabletId: 'old', password },
      '/sync/push': { changes: [{ id: 'a' }], restoring: false },
    };
    const garbage = fc.oneof(
      fc.json(),
      fc.string({ unit: 'binary' }),
      fc.constantFrom('['.repeat(9000), '{"__proto__":{}}'),
    );
    const property = fc.asyncProperty(
      fc.constantFrom(...Object.keys(bodies)),
      fc.nat(),
      junk,
      garbage,
      async (path, pick, value, text) => {
        const query = new URLSearchParams({ [['since', 'limit', 'failed'][pick % 3]]: text.slice(0, 400) });
        for (const { status, body } of [
          await owner.send('POST', path, spoil(bodies[path], pick, value)),
          await owner.send('POST', path, text),
          await owner.send('GET', `/sync/pull?${query}`),
        ]) {
          expect(status).toBeLessThan(500);
          if (status >= 400) expect(body.message ?? body.rejected[0].reason).toMatch(/\w/);
        }
      },
    );
    await fc.assert(property, runs(250));
  });
});
