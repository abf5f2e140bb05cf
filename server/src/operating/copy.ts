import type { Engine } from '../database/engine';
import { insertMany } from '../database/insert-many';
import type { Database } from '../database/tables';

interface Side {
  engine: Engine;
  trx: Database;
}

const ROWS_AT_ONCE = { accounts: 500, members: 500, tablets: 500, changes: 200, photos: 20 };
const KEYS = { accounts: 'userId', members: 'id', tablets: 'id', changes: 'seq', photos: 'hash' } as const;

async function copyTable(from: Database, to: Database, businessId: string, table: keyof typeof KEYS) {
  const key = KEYS[table];
  const all = from.selectFrom(table).selectAll().where('businessId', '=', businessId).orderBy(key);
  for (let rest = all; ;) {
    const rows = await rest.limit(ROWS_AT_ONCE[table]).execute();
    const last = rows.at(-1);
    if (!last) return;
    await insertMany(to, table, rows);
    rest = all.where(key, '>', last[key]);
  }
}

/** Copies every business from one database to an empty one, of either engine. */
export async function copyBusinesses(from: Side, to: Side): Promise<void> {
  for (const business of await from.trx.selectFrom('businesses').selectAll().execute()) {
    for (const { engine, trx } of [from, to])
      await engine.enter(trx, { businessId: business.id, accountId: null });
    await to.trx.insertInto('businesses').values(business).execute();
    for (const table of Object.keys(KEYS) as (keyof typeof KEYS)[]) {
      await copyTable(from.trx, to.trx, business.id, table);
    }
    const links = from.trx.selectFrom('changeLinks').selectAll().where('businessId', '=', business.id);
    await insertMany(to.trx, 'changeLinks', await links.execute());
  }
}
