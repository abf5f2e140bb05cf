import { toStored, toStoredText } from '@point-sale/core/log/stored';
import { changeKinds, subjectOf } from '@point-sale/core/log/kinds';
import { beforeAll, describe, expect, test } from 'vitest';
import { inScope } from '../src/database/engine';
import { openDatabase } from '../src/database/open';
import { lockLog } from '../src/sync/log';
import { atEnd } from './support/clean-ups';
import { saleOf } from './support/changes';
import { idsOf, newBusiness } from './support/client';
import { configOf, newEnvironment, onPostgres, serve } from './support/storage';

// Written out from the product's rules, and not read from the table that is under test.
const OWNERS_ONLY = [
  'business',
  'store',
  'tax',
  'taxRate',
  'taxPercent',
  'filedFigures',
  'filedReference',
  'filedPage',
];
// Only the server makes a digest. Each return builds on the last, so filing.test.ts pushes those.
// A sign-out depends on whose tablet it is: see accounts.test.ts and sign-outs.test.ts.
const TESTED_ELSEWHERE = ['ledgerDigest', 'tabletSignOut', 'taxReturn', 'taxReturnWithdrawal'];
const IN_NO_STORE = ['vendor', 'keptApart'];
const AT_THE_TILL = ['sale', 'taxInvoice', 'drawerOpening', 'cashMovement', 'drawerClosing'];
function allowed(role, kind, inOwnStore) {
  if (role === 'owner' || kind === 'buyer') return true;
  if (role === 'cashier') return AT_THE_TILL.includes(kind) && inOwnStore;
  return !OWNERS_ONLY.includes(kind) && (inOwnStore || IN_NO_STORE.includes(kind));
}

const installations = onPostgres ? [{ superuser: false }, { superuser: true }] : [{ superuser: false }];

describe.each(installations)('with %o', (installation) => {
  let url, engine, shop, accounts;

  beforeAll(async () => {
    const config = configOf(await newEnvironment(installation));
    ({ url } = await serve(config));
    engine = await openDatabase(config);
    atEnd(engine.close);
    shop = await newBusiness(url);
    // A cashier has an account only by being demoted.
    const cashier = await shop.addAccount('manager');
    await shop.owner.save(shop.make('user', { ...cashier.user, role: 'cashier' }));
    accounts = { owner: shop.owner, manager: await shop.addAccount('manager'), cashier };
  });

  const idOf = (role) => accounts[role].session.accountId;
  const scopeOf = ({ session }) => ({ businessId: session.businessId, accountId: session.accountId });

  async function throughApi(tablet, change) {
    const { status, body } = await tablet.send('POST', '/sync/push', { changes: [toStored(change)] });
    if (status === 403)
      expect(body.rejected).toMatchObject([{ id: change.id, status: 403, code: 'forbidden' }]);
    else expect([200, 401]).toContain(status);
    return status === 200;
  }

  const intoDatabase = (tablet, change, businessId = tablet.session.businessId) =>
    inScope(engine, scopeOf(tablet), async (trx) => {
      const { id, kind, storeId, actorId, approverId } = change;
      const { lastSeq: seq } = await lockLog(trx, businessId, 1);
      const body = toStoredText(change);
      const row = { businessId, seq, id, kind, storeId, actorId, approverId, body, size: body.length };
      await trx
        .insertInto('changes')
        .values({ ...row, subject: subjectOf(change), sentBy: 'test' })
        .execute();
      return true;
    }).catch((error) => {
      expect(error.message).toMatch(/violates (the rules|row-level security)/);
      return false;
    });

  describe.each([
    ['through the API', throughApi],
    ['straight against the database', intoDatabase],
  ])('%s', (_way, takes) => {
    const cases = ['owner', 'manager', 'cashier'].flatMap((role) =>
      ['here', 'there'].flatMap((store) =>
        ['actor', 'account', 'approver'].map((part) => [role, part, store]),
      ),
    );
    test.each(cases)('%s as %s, every kind of change, %s', async (role, part, store) => {
      const kinds = changeKinds.filter((kind) => !TESTED_ELSEWHERE.includes(kind));
      const chains = kinds.map((kind) => shop.make.chain(kind, shop[store]));
      await shop.owner.save(...chains.flatMap((chain) => chain.slice(0, -1)));
      const people = {
        actor: { actorId: idOf(role) },
        approver: { actorId: 'nobody', approverId: idOf(role) },
      }[part];
      const taken = [];
      for (const change of chains.map((chain) => ({ ...chain.at(-1), ...people }))) {
        if (await takes(part === 'account' ? accounts[role] : shop.owner, change)) taken.push(change.kind);
      }
      const hasStanding = role !== 'cashier' || part === 'actor';
      expect(taken).toEqual(kinds.filter((kind) => hasStanding && allowed(role, kind, store === 'here')));
    });

    test('a manager cannot touch an owner, make one, or give themselves a store', async () => {
      const { manager } = accounts;
      const demoted = { id: shop.ownerId, role: 'cashier' };
      for (const change of [
        shop.make('user', demoted),
        shop.make('userPin', { id: shop.ownerId }),
        shop.make('user', { role: 'owner' }),
        shop.make('user', { ...manager.user, storeIds: [shop.here, shop.there] }),
      ]) {
        expect(await takes(manager, change)).toBe(false);
      }
    });

    test("a manager's edit of a user is judged by the fields that it carries", async () => {
      const [cashier, owner] = [shop.make('user'), shop.make('user', { role: 'owner' })];
      await shop.owner.save(cashier, owner);
      const takesEdit = (user, fields) => takes(accounts.manager, shop.make.edit(user, fields));

      expect(await takesEdit(cashier, { displayName: 'Weekend' })).toBe(true);
      expect(await takesEdit(cashier, { active: false })).toBe(true);
      expect(await takesEdit(cashier, { role: 'owner', storeIds: [] })).toBe(false);
      expect(await takesEdit(cashier, { role: 'cashier', storeIds: [shop.there] })).toBe(false);
      expect(await takesEdit(owner, { active: false })).toBe(false);
    });

    test('a cashier sets their own PIN', async () => {
      const change = shop.make('userPin', { id: idOf('cashier') }, { actorId: idOf('cashier') });
      expect(await takes(accounts.manager, change)).toBe(true);
    });

    test("a deactivated cashier's sale needs a manager", async () => {
      const cashier = await shop.addUser('cashier');
      await shop.owner.save(shop.make('user', { ...cashier, active: false }));
      const sale = shop.make('sale', {}, { actorId: cashier.id });
      expect(await takes(accounts.manager, sale)).toBe(false);
      expect(await takes(accounts.manager, { ...sale, approverId: idOf('manager') })).toBe(true);
    });

    test("a store's record must name its store, and the business's record the business", async () => {
      expect(await takes(accounts.manager, { ...shop.make('expense'), storeId: null })).toBe(false);
      expect(await takes(shop.owner, shop.make('business', { id: 'another' }))).toBe(false);
    });

    test('a user of another business has no say', async () => {
      const other = await newBusiness(url);
      expect(await takes(shop.owner, shop.make('sale', {}, { actorId: other.ownerId }))).toBe(false);
    });

    test('a name may hold any character', async () => {
      const displayName = 'a\u0000\ud800 \\u0041 "role":"owner"';
      expect(await takes(accounts.manager, shop.make('user', { displayName }))).toBe(true);
    });
  });

  test("a discount past the cashier's limit needs a manager, and a digest cannot be pushed", async () => {
    const sale = shop.make('sale', saleOf(undefined, { percent: 200_000 }), { actorId: idOf('cashier') });
    expect(await throughApi(shop.owner, sale)).toBe(false);
    expect(await throughApi(shop.owner, { ...sale, approverId: idOf('manager') })).toBe(true);
    expect(await throughApi(shop.owner, shop.make.chain('ledgerDigest').at(-1))).toBe(false);
  });

  describe('the database by itself', () => {
    const read = (scope, table, column = 'id') =>
      inScope(engine, scope, (trx) => trx.selectFrom(table).select(column).execute());
    const readable = onPostgres ? ['visibleChanges', 'changes'] : ['visibleChanges'];

    test.each(readable)('shows in %s only what the account may read', async (table) => {
      const [mine, other] = [await newBusiness(url), await newBusiness(url)];
      const manager = await mine.addAccount('manager');
      const [near, far] = [mine.make('sale'), mine.make('sale', {}, { storeId: mine.there })];
      const farPin = mine.make.chain('userPin', mine.there);
      await mine.owner.save(near, far, ...farPin);
      const seenBy = async (tablet) => {
        const seen = idsOf(await read(scopeOf(tablet), table));
        return [near, far, farPin[1]].filter(({ id }) => seen.includes(id));
      };
      expect(await seenBy(mine.owner)).toEqual([near, far, farPin[1]]);
      expect(await seenBy(manager)).toEqual([near]);
      expect(await seenBy(other.owner)).toEqual([]);
      expect(await read({ businessId: mine.businessId, accountId: other.ownerId }, table)).toEqual([]);
      expect(await read(scopeOf(accounts.cashier), table)).toEqual([]);
    });

    test('shows nothing outside a scope', async () => {
      expect(await engine.db.selectFrom('visibleChanges').selectAll().execute()).toEqual([]);
    });

    test("keeps one business out of another's log and photos", async () => {
      const other = await newBusiness(url);
      await shop.owner.putPhoto(Buffer.from('photo'));
      expect(await intoDatabase(other.owner, other.make('sale'), shop.businessId)).toBe(false);
      const table = onPostgres ? 'photos' : 'visiblePhotos';
      expect(await read(scopeOf(shop.owner), table, 'hash')).toHaveLength(1);
      expect(await read(scopeOf(other.owner), table, 'hash')).toEqual([]);
      const photo = { businessId: shop.businessId, hash: 'x', bytes: Buffer.from('x') };
      await expect(
        inScope(engine, scopeOf(other.owner), (trx) => trx.insertInto('photos').values(photo).execute()),
      ).rejects.toThrow(/violates/);
    });

    test('never changes or removes a change, even for an owner', async () => {
      const before = await read(scopeOf(shop.owner), 'visibleChanges', 'body');
      for (const query of [
        (trx) => trx.updateTable('changes').set({ body: '{}' }),
        (trx) => trx.deleteFrom('changes'),
      ]) {
        // SQLite refuses; PostgreSQL refuses or finds no row that it may touch.
        await inScope(engine, scopeOf(shop.owner), (trx) => query(trx).execute()).catch((error) =>
          expect(error.message).toMatch(/violates|permission denied/),
        );
      }
      expect(await read(scopeOf(shop.owner), 'visibleChanges', 'body')).toEqual(before);
    });
  });
});
