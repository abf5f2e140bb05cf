import { sql, type Migration } from 'kysely';

/** A query must repeat this, with no parameter, for either engine to use the index. */
export const isNoSale = sql<boolean>`kind <> 'sale'`;

/** Finds what a new tablet needs first without reading past sales, which take no room in it. */
export const addHistoryIndex: Migration = {
  async up(db) {
    await sql`create index changes_but_sales on changes (business_id, seq) where ${isNoSale}`.execute(db);
  },
};
