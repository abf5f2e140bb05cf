import { changeKinds } from '@point-sale/core/log/kinds';
import { parseChange } from '@point-sale/core/log/parse';
import { toStored } from '@point-sale/core/log/stored';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { idsOf, newBusiness, newCredentials, SHOP } from './support/client';
import { newServer } from './support/storage';

let url;
beforeAll(async () => void ({ url } = await newServer()));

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
      const chain = make.chain(kind).map(toStored);
      const { v, id, ...rest } = chain.pop();
      const changes = [...chain, { v, id, ...spoil(rest, pick, value) }, toStored(make('typedCost'))];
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
      const data = { user: { id: ids[target], role, active, storeIds }, userPin: { id: ids[target] } }[kind];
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
