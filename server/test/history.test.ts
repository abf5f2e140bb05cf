import { historyKinds } from '@point-sale/core/log/kinds';
import { fromStored } from '@point-sale/core/log/stored';
import { sql } from 'kysely';
import { beforeAll, expect, test } from 'vitest';
import { inScope } from '../src/database/engine';
import { openDatabase, withEngine } from '../src/database/open';
import { butHistory, visibleTo } from '../src/sync/pages';
import { idsOf, newBusiness, signIn } from './support/client';
import { newServer, onPostgres } from './support/storage';

let url, config;
beforeAll(async () => void ({ url, config } = await newServer()));

async function page(tablet, history, since = '', limit = 2) {
  const { body } = await tablet.send('GET', `/sync/pull?history=${history}&since=${since}&limit=${limit}`);
  return { ...body, changes: body.changes.map(fromStored) };
}

test('a pull that puts history off gets all else, then what is new, then history, each once', async () => {
  const { owner, make, there, addAccount } = await newBusiness(url);
  const sales = [make('sale'), make('sale'), make('sale')];
  const refund = make('refund', {}, { target: sales[0] });
  await owner.save(
    sales[0],
    make('product'),
    sales[1],
    make('sale', {}, { storeId: there }),
    sales[2],
    refund,
  );
  const manager = await addAccount('manager');
  const others = (await manager.pull()).changes.filter(({ kind }) => !historyKinds.includes(kind));

  const pages = [await page(manager, 'later')];
  expect(pages[0].remaining).toBe(others.length - 2);
  const fresh = make('sale');
  await owner.save(fresh);
  while (pages.at(-1).remaining > 0) pages.push(await page(manager, 'later', pages.at(-1).cursor));
  expect(pages.flatMap(({ changes }) => changes)).toEqual([...others, fresh]);
  const opened = pages.at(-1);
  expect(opened.history).toBeGreaterThan(0);
  expect(await page(manager, 'later', opened.cursor)).toMatchObject({ changes: [], history: opened.history });

  const first = await page(manager, 'now', opened.cursor);
  expect(first.changes).toEqual(sales.slice(0, 2));
  const edit = make('product');
  await owner.save(edit);
  const news = await page(manager, 'now', first.cursor);
  expect(news).toMatchObject({ changes: [edit], remaining: 0, history: first.history });
  const last = await page(manager, 'now', news.cursor, 10);
  expect(last).toMatchObject({ changes: [sales[2], refund], remaining: 0, history: 0 });
  expect((await page(manager, 'now', last.cursor)).changes).toEqual([]);
});

test('a shop with no sales has no history to put off', async () => {
  const { owner } = await newBusiness(url);
  const { changes, history } = await page(await signIn(url, owner.credentials), 'later', '', 100);
  expect([idsOf(changes), history]).toEqual([idsOf((await owner.pull()).changes), 0]);
});

test('all else is found without reading past sales', async () => {
  const { businessId, ownerId, owner, make } = await newBusiness(url);
  await owner.save(...Array.from({ length: 1000 }, () => make('sale')));
  const plan = await withEngine(openDatabase(config), async (engine) => {
    if (onPostgres) await sql`analyze changes`.execute(engine.db);
    return inScope(engine, { businessId, accountId: ownerId }, (trx) =>
      butHistory(visibleTo(trx, { businessId }))
        .select(['seq', 'size'])
        .where((row) => row('seq', '>', 0).and('seq', '<=', 1000))
        .orderBy('seq')
        .limit(100)
        .explain(undefined, onPostgres ? undefined : sql`query plan`),
    );
  });
  expect(JSON.stringify(plan)).toContain('changes_but_sales');
});
