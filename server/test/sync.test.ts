import { LIMITS } from '@point-sale/core/limits';
import { parseChange } from '@point-sale/core/log/parse';
import { beforeAll, describe, expect, test } from 'vitest';
import { saleLine, saleOf } from './support/changes';
import { idsOf, newBusiness, sha256, signIn } from './support/client';
import { newServer } from './support/storage';

let url;
beforeAll(async () => void ({ url } = await newServer()));

const codesOf = ({ rejected }) => rejected.map(({ code }) => code);
const ofKind = (changes, kind) => changes.filter((change) => change.kind === kind);

describe('push', () => {
  test('a repeat is accepted and stored once, even with a new approver or after its actor has left', async () => {
    const { owner, ownerId, make, addUser } = await newBusiness(url);
    const cashier = await addUser('cashier');
    const sale = make('sale', {}, { actorId: cashier.id });
    await owner.save(sale, sale, make('user', { ...cashier, active: false }));
    await owner.save({ ...sale, approverId: ownerId });
    expect(ofKind((await owner.pull()).changes, 'sale')).toEqual([sale]);
  });

  test('a change cannot take the id of another, nor a record move to another store', async () => {
    const { owner, make, there, addAccount } = await newBusiness(url);
    const manager = await addAccount('manager');
    const [sale, product] = [make('sale', {}, { storeId: there }), make('product', {}, { storeId: there })];
    await owner.save(sale, product);
    const answer = await manager.push([
      make('sale', {}, { id: sale.id }),
      make('product', { id: product.data.id }),
    ]);
    expect(codesOf(answer)).toEqual(['idTaken', 'forbidden']);
    expect((await owner.pull()).changes.slice(-2)).toEqual([sale, product]);
  });

  test('a refused change does not hold up the rest; the status is 403 only if all are refused', async () => {
    const { owner, make } = await newBusiness(url);
    const [wrongSum, unnamed, good] = [
      make('sale', { total: 1 }),
      make('product', { name: '' }),
      make('sale'),
    ];
    const mixed = await owner.send('POST', '/sync/push', { changes: [unnamed, wrongSum, good] });
    expect(mixed.status).toBe(200);
    expect(mixed.body.accepted).toEqual([good.id]);
    expect(mixed.body.rejected).toEqual([
      { id: unnamed.id, status: 403, code: 'invalid', reason: 'name: Enter a name.' },
      {
        id: wrongSum.id,
        status: 403,
        code: 'arithmetic',
        reason: 'The figures of this document do not add up.',
      },
    ]);
    expect((await owner.send('POST', '/sync/push', { changes: [wrongSum] })).status).toBe(403);
  });

  test('of refunds that race for the same goods, exactly one is taken', async () => {
    const { owner, make } = await newBusiness(url);
    const target = make('sale');
    expect(codesOf(await owner.push([make('refund', {}, { target })]))).toEqual(['targetMissing']);
    await owner.save(target);
    const answers = await Promise.all(
      Array.from({ length: 6 }, () => owner.push([make('refund', {}, { target })])),
    );
    expect(answers.flatMap(codesOf)).toEqual(Array(5).fill('conflict'));
  });

  test('edits of users take effect in order, within one push', async () => {
    const { owner, make } = await newBusiness(url);
    const hired = make('user');
    const sale = () => make('sale', {}, { actorId: hired.data.id });
    const changes = [hired, sale(), make('user', { ...hired.data, active: false }), sale()];
    expect((await owner.push(changes)).accepted).toEqual(idsOf(changes.slice(0, 3)));
    await owner.save(make('user', hired.data, { at: 1 }));
    expect(codesOf(await owner.push([sale()]))).toEqual(['forbidden']);
  });

  test('the last owner stays', async () => {
    const { owner, ownerId, make } = await newBusiness(url);
    expect(codesOf(await owner.push([make('user', { id: ownerId, role: 'manager' })]))).toEqual([
      'lastOwner',
    ]);
  });

  test('when restoring, the account vouches for actors, but only within its own rights', async () => {
    const { owner, make, there, addAccount } = await newBusiness(url);
    const manager = await addAccount('manager');
    const sale = make('sale', saleOf(undefined, { percent: 500_000 }), { actorId: 'forgotten' });
    const changes = [sale, make('sale', {}, { storeId: there }), make('taxRate'), make('sale', { total: 1 })];
    expect((await manager.push([sale])).accepted).toEqual([]);
    expect(codesOf(await manager.push(changes, { restoring: true }))).toEqual([
      'forbidden',
      'forbidden',
      'arithmetic',
    ]);
    expect(ofKind((await owner.pull()).changes, 'sale')).toEqual([sale]);
  });
});

describe('pull', () => {
  test("pages hold each change once, in order, and leave out the tablet's own", async () => {
    const { owner, make } = await newBusiness(url);
    const other = await signIn(url, owner.credentials);
    const [mine, theirs] = [await owner.pull(), await other.pull()];
    const sales = Array.from({ length: 7 }, () => make('sale'));
    await owner.save(...sales);
    const { changes, pages } = await other.pull(theirs.cursor, 3);
    expect(changes).toEqual(sales);
    expect(pages.map(({ remaining }) => remaining)).toEqual([4, 1, 0]);
    expect((await owner.pull(mine.cursor)).changes).toEqual([]);
  });

  test('a sale is spelled out, unless the client takes it packed', async () => {
    const { owner, make, addAccount } = await newBusiness(url);
    const reader = await addAccount('owner');
    const { cursor } = await reader.pull();
    const sale = make('sale');
    await owner.save(sale);
    const pulled = async (more) =>
      (await reader.send('GET', `/sync/pull?since=${cursor}${more}`)).body.changes;
    expect(await pulled('')).toEqual([{ v: 2, ...sale }]);
    expect(await pulled('&packed=true')).toEqual([
      { v: 2, id: sale.id, kind: 'sale', packed: expect.any(Array) },
    ]);
  });

  test('a page of large documents ends early', async () => {
    const { owner, make } = await newBusiness(url);
    const lines = Array(LIMITS.linesPerDocument).fill({
      ...saleLine,
      name: 'n'.repeat(80),
      sku: 's'.repeat(80),
    });
    const sales = Array.from({ length: 24 }, () => make('sale', saleOf(lines)));
    await owner.save(...sales);
    const { changes, pages } = await owner.pull();
    expect(idsOf(ofKind(changes, 'sale'))).toEqual(idsOf(sales));
    expect(pages).toHaveLength(2);
  });

  test("a manager gets their stores, and other stores' vendor ledger as days and amounts", async () => {
    const { owner, make, there, addAccount } = await newBusiness(url);
    const manager = await addAccount('manager');
    const { cursor } = await manager.pull();
    const [near, vendor] = [make('delivery'), make('vendor')];
    const far = [...make.chain('vendorReturn', there), ...make.chain('reversal', there)];
    await owner.save(near, vendor, ...far, ...make.chain('refund', there), ...make.chain('orderSent', there));

    const { changes } = await manager.pull(cursor, 2);
    expect(idsOf(changes)).toEqual(idsOf([near, vendor, ...far]));
    const digests = ofKind(changes, 'ledgerDigest').map(parseChange);
    expect(digests.map(({ data }) => data.amounts)).toEqual([[660], [-110], [-500], []]);
    expect(JSON.stringify(digests)).not.toMatch(new RegExp(`Flour|INV-1|Typed twice|${there}`));
    expect(ofKind((await owner.pull()).changes, 'ledgerDigest')).toEqual([]);
  });

  test("a manager gets the PIN of another store's cashier only once that cashier joins", async () => {
    const { owner, ownerId, make, here, there, addAccount } = await newBusiness(url);
    const manager = await addAccount('manager');
    const ownersPin = make('userPin', { id: ownerId });
    const [near, far] = [make.chain('userPin', here), make.chain('userPin', there)];
    await owner.save(ownersPin, ...near, ...far);
    const before = await manager.pull();
    expect(ofKind(before.changes, 'userPin')).toEqual([ownersPin, near[1]]);

    await owner.save(make('user', { ...far[0].data, displayName: 'Renamed' }));
    const renamed = await manager.pull(before.cursor);
    expect(ofKind(renamed.changes, 'userPin')).toEqual([]);

    await owner.save(make('user', { ...far[0].data, storeIds: [here, there] }));
    const joined = await manager.pull(renamed.cursor);
    expect(joined.restart).toBeNull();
    expect(ofKind(joined.changes, 'userPin')).toEqual([far[1]]);
  });

  test("it starts over when the account's stores change", async () => {
    const { owner, make, there, addAccount } = await newBusiness(url);
    const manager = await addAccount('manager');
    const far = make('sale', {}, { storeId: there });
    await owner.save(make('sale'), far);
    const { cursor } = await manager.pull();
    await owner.save(make('user', { ...manager.user, storeIds: [there] }));
    const after = await manager.pull(cursor);
    expect(after).toMatchObject({ restart: 'storesChanged', storeIds: [there] });
    expect(ofKind(after.changes, 'sale')).toEqual([far]);
  });
});

describe('two businesses', () => {
  test("use the same ids without meeting, and cannot reach each other's records", async () => {
    const [a, b] = [await newBusiness(url), await newBusiness(url)];
    const target = a.make('sale');
    await a.owner.save(target);
    expect(codesOf(await b.owner.push([b.make('refund', {}, { target, storeId: a.here })]))).toEqual([
      'targetMissing',
    ]);
    const twin = b.make('expense', {}, { id: target.id });
    await b.owner.save(twin);
    const { changes, cursor } = await a.owner.pull();
    expect(changes.at(-1)).toEqual(target);
    const withStolenCursor = await b.owner.pull(cursor);
    expect(withStolenCursor.changes.at(-1)).toEqual(twin);
    expect(JSON.stringify(withStolenCursor.changes)).not.toContain(a.here);
  });

  test("do not see each other's photos", async () => {
    const [a, b] = [await newBusiness(url), await newBusiness(url)];
    const bytes = Buffer.from([0xff, 0xd8, 0xff, 0, 1, 2]);
    for (let tries = 0; tries < 2; tries++)
      expect((await a.owner.putPhoto(bytes)).body).toEqual({ done: true });
    const photo = await a.owner.send('GET', `/photos/${sha256(bytes)}`);
    expect([photo.body, photo.headers.get('content-type')]).toEqual([bytes, 'image/jpeg']);
    expect((await b.owner.send('GET', `/photos/${sha256(bytes)}`)).status).toBe(404);
  });

  test("do not hear each other's events, and a tablet does not hear its own", async () => {
    const [a, b] = [await newBusiness(url), await newBusiness(url)];
    const colleague = await signIn(url, a.owner.credentials);
    const [own, colleagues, strangers] = [
      await a.owner.listen(),
      await colleague.listen(),
      await b.owner.listen(),
    ];
    await a.owner.save(a.make('sale'));
    await expect.poll(colleagues.news).toBe(1);
    // Ending the streams shows that nothing more was on its way.
    for (const { owner } of [a, b]) await owner.send('POST', '/auth/logout');
    await expect.poll(() => own.ended && strangers.ended).toBe(true);
    expect([own.news(), strangers.news()]).toEqual([0, 0]);
  });
});
