import type { Product } from '@point-sale/core/catalog/schemas';
import { barcodeKey } from '@point-sale/core/catalog/search';
import { sql, type RawBuilder } from 'kysely';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { SCREEN_FIRST, subscribeInBackground } from '../log/background';
import { keptInMemory } from '../log/kept';
import type { Log } from '../log/log';
import { sleep } from '../sleep';

// An answer from SQLite comes a frame after the scanner's Enter at best, and later during a sync. So the products on
// sale are also kept in memory by barcode. Any of them may be missing there, but none is ever out of date.

const PAGE = { size: 500, pause: 20 };

interface Shelf {
  /** As stored, since text takes less room than objects. */
  products: Map<string, string>;
  /** The first reading of the table has yet to look at the rows up to this. Later ones are among the `changed`. */
  unreadRows: number;
  /** The barcodes that have been dropped since, and are to be read again. */
  changed: Set<string>;
}

const shelves = keptInMemory(() => new Map<string, Shelf>());

export function keptProduct(db: Database, storeId: string, code: string): Product | null {
  const data = shelves(db).get(storeId)?.products.get(barcodeKey(code));
  return data ? (JSON.parse(data) as Product) : null;
}

export function forgetBarcodes(db: Database, changed: { storeId: string; barcodeKey: string | null }[]) {
  for (const { storeId, barcodeKey: key } of changed) {
    const shelf = shelves(db).get(storeId);
    if (!shelf || !key) continue;
    shelf.products.delete(key);
    shelf.changed.add(key);
  }
}

/** Of two products on sale with one barcode, only the earlier row, which is the one that a lookup finds. */
async function readOnSale(db: Database, among: RawBuilder<unknown>) {
  const { rows } = await sql<{ barcodeKey: string; data: string }>`
    select barcodeKey, data from products as found
    where rowid = (
      select min(rowid) from products indexed by productsByBarcode
      where storeId = found.storeId and barcodeKey = found.barcodeKey and archived = 0)
    and ${among}`.execute(db);
  return rows;
}

async function newShelf(db: Database): Promise<Shelf> {
  const { rows } = await sql<{ last: number | null }>`select max(rowid) as last from products`.execute(db);
  return { products: new Map(), unreadRows: rows[0]?.last ?? 0, changed: new Set() };
}

/** True if there may be more. It holds the connection until the page is kept, so that no edit comes between. */
const keepNextPage = (db: Database, storeId: string) =>
  db.connection().execute(async (connection) => {
    const shelf = shelves(db).get(storeId) ?? (await newShelf(connection));
    shelves(db).set(storeId, shelf);
    const keys = [...shelf.changed].slice(0, PAGE.size);
    if (keys.length + shelf.unreadRows === 0) return false;
    const unreadRows = keys.length > 0 ? shelf.unreadRows : Math.max(shelf.unreadRows - PAGE.size, 0);
    const rows = await readOnSale(
      connection,
      keys.length > 0
        ? sql`storeId = ${storeId} and barcodeKey in ${anyOf(keys)}`
        : sql`+storeId = ${storeId} and rowid > ${unreadRows} and rowid <= ${shelf.unreadRows}`,
    );
    for (const { barcodeKey: key, data } of rows) shelf.products.set(key, data);
    for (const key of keys) shelf.changed.delete(key);
    shelf.unreadRows = unreadRows;
    return true;
  });

/** Reads a store's barcodes into memory in the background, and again those that change, until stopped. */
export function keepBarcodes(log: Log, storeId: string): () => void {
  let isStopped = false;
  let reading = sleep(SCREEN_FIRST);

  async function readOn() {
    while (!isStopped && (await keepNextPage(log.db, storeId))) await sleep(PAGE.pause);
  }
  // What could not be read is looked up in the database at each scan.
  const catchUp = () => void (reading = reading.then(readOn).catch(() => {}));

  const unsubscribe = subscribeInBackground(log, ({ changed }) => changed.includes('catalog') && catchUp());
  catchUp();
  return () => {
    isStopped = true;
    unsubscribe();
  };
}
