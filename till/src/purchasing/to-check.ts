import { compareText, groupBy } from '@point-sale/core/collections';
import { keptApartSubject } from '@point-sale/core/log/subjects';
import {
  findDocument,
  isNotReversed,
  readDocuments,
  type PurchaseDocument,
} from '@point-sale/core/purchasing/documents';
import type { Vendor } from '@point-sale/core/purchasing/schemas';
import type { VendorBook } from '@point-sale/core/purchasing/vendor-book';
import { sql } from 'kysely';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { topics } from '../log/news';
import { readWorkplace, type Operator } from '../operations/operator';
import { write } from '../operations/write';
import { plainly, type Likeness } from './likeness';
import { readChangesAround, readVendorBook } from './purchases';

interface Pair {
  id: string;
  earlierId: string;
}

export type ToCheck = { id: string; vendorId: string; vendorName: string } & (
  | { kind: Likeness['kind']; original: PurchaseDocument; duplicate: PurchaseDocument }
  | { kind: 'vendor'; original: Vendor; duplicate: Vendor }
  | { kind: 'order'; number: string }
);

/** The standing invoice that already has this number, however it was spaced or capitalised. */
export async function findInvoice(
  db: Database,
  vendorId: string,
  number: string,
  exceptIds: readonly string[],
) {
  if (plainly(number) === '') return null;
  const found = await db
    .selectFrom('likenesses')
    .select(['id', 'day'])
    .where((row) => row.and({ mark: plainly(number), kind: 'invoice' }))
    .where('vendorId', 'in', (await readVendorBook(db)).idsOf(vendorId))
    .where('id', 'not in', anyOf(exceptIds))
    .executeTakeFirst();
  return found ?? null;
}

async function withoutKeptApart<Item extends Pair>(db: Database, pairs: Item[]): Promise<Item[]> {
  if (pairs.length === 0) return [];
  const subjectOf = ({ id, earlierId }: Pair) => keptApartSubject([id, earlierId]);
  const rows = await db
    .selectFrom('keptApart')
    .selectAll()
    .where('subject', 'in', anyOf(pairs.map(subjectOf)))
    .execute();
  const kept = new Set(rows.map(({ subject }) => subject));
  return pairs.filter((pair) => !kept.has(subjectOf(pair)));
}

async function readLikeDocuments(
  db: Database,
  { accountOf }: VendorBook,
  maySee: (storeId: string) => boolean,
) {
  const rows = await db
    .selectFrom('likePairs')
    .crossJoin('likenesses as later')
    .crossJoin('likenesses as earlier')
    .where(sql<boolean>`(later.id, later.kind) = (likePairs.id, likePairs.kind)`)
    .where(sql<boolean>`(earlier.id, earlier.kind) = (earlierId, likePairs.kind)`)
    .selectAll('likePairs')
    .select(['later.vendorId', 'later.storeId', 'later.cameWith'])
    .select([
      'earlier.vendorId as otherVendorId',
      'earlier.storeId as otherStoreId',
      'earlier.cameWith as otherCameWith',
    ])
    .orderBy('later.stamp', 'desc')
    .execute();
  const pairs = await withoutKeptApart(
    db,
    rows.filter(
      (row) =>
        accountOf(row.vendorId) === accountOf(row.otherVendorId) &&
        maySee(row.storeId) &&
        maySee(row.otherStoreId),
    ),
  );
  // A delivery is reversed with its invoice and its payment, so the three are one thing to check.
  const deliveriesOf = ({ cameWith, otherCameWith }: (typeof pairs)[number]) =>
    [cameWith, otherCameWith].sort().join();
  const likeDeliveries = new Set(pairs.filter(({ kind }) => kind === 'delivery').map(deliveriesOf));
  return pairs.filter((pair) => pair.kind === 'delivery' || !likeDeliveries.has(deliveriesOf(pair)));
}

/** The later one is the duplicate, unless more has since been built on it. */
function whichToKeep(earlier: PurchaseDocument, later: PurchaseDocument) {
  const builtOn = (one: PurchaseDocument) =>
    one.kind === 'delivery'
      ? [one.returns.some(isNotReversed), one.invoice, one.paidNow]
          .map((sequel) => Number(Boolean(sequel)))
          .join('')
      : '';
  return builtOn(later) > builtOn(earlier)
    ? { original: later, duplicate: earlier }
    : { original: earlier, duplicate: later };
}

/** Ids grow with time, so the first is the one that was added first. */
const likeVendors = (vendors: readonly Vendor[]) =>
  [
    ...groupBy(
      vendors.filter(({ archived }) => !archived),
      ({ name }) => plainly(name),
    ).values(),
  ].flatMap((namesakes) => {
    const [earlier, ...others] = namesakes.sort((a, b) => compareText(a.id, b.id));
    return earlier
      ? others.map((later) => ({ id: later.id, earlierId: earlier.id, original: earlier, duplicate: later }))
      : [];
  });

/** Likely duplicates and flagged orders in the user's stores, or one vendor's. Empty for a user who does not buy. */
export async function listToCheck(operator: Operator, vendorId?: string): Promise<ToCheck[]> {
  const { can } = await readWorkplace(operator);
  if (!can('purchase')) return [];
  const { db } = operator.till;
  const book = await readVendorBook(db);
  const maySee = (storeId: string) => can('purchase', storeId);
  const of = (id: string | null) => ({
    vendorId: book.accountOf(id ?? ''),
    vendorName: book.vendorOf(id)?.name ?? '',
  });
  const keyOf = ({ id, earlierId }: Pair) => `${earlierId} ${id}`;

  const vendors = await withoutKeptApart(db, likeVendors(book.vendors));
  const pairs = await readLikeDocuments(db, book, maySee);
  const documents = readDocuments(
    await readChangesAround(
      db,
      pairs.flatMap(({ id, earlierId }) => [id, earlierId]),
    ),
  );
  const orders = await db
    .selectFrom('purchases')
    .select(['id', 'storeId', 'vendorId', 'number'])
    .where(sql<boolean>`flagged = 1`)
    .execute();

  const duplicates = pairs.flatMap((pair) => {
    const [later, earlier] = [findDocument(documents, pair.id), findDocument(documents, pair.earlierId)];
    return later && earlier
      ? { id: keyOf(pair), kind: pair.kind, ...of(pair.vendorId), ...whichToKeep(earlier, later) }
      : [];
  });
  const isExplained = (orderId: string) =>
    duplicates.some(({ kind, duplicate }) => kind === 'delivery' && duplicate.data.purchaseId === orderId);
  const items: ToCheck[] = [
    ...vendors.map((pair) => ({ ...pair, id: keyOf(pair), kind: 'vendor' as const, ...of(pair.earlierId) })),
    ...duplicates,
    ...orders
      .filter(({ id, storeId }) => maySee(storeId) && !isExplained(id))
      .map(({ id, number, vendorId }) => ({ id, kind: 'order' as const, number, ...of(vendorId) })),
  ];
  const isOfVendor = (item: ToCheck, id: string) =>
    item.vendorId === id || (item.kind === 'vendor' && item.duplicate.id === id);
  return vendorId ? items.filter((item) => isOfVendor(item, book.accountOf(vendorId))) : items;
}
listToCheck.reads = topics('purchasing');

/** Says that two documents or vendors that look alike are both real. */
export const keepBoth = (operator: Operator, ids: [string, string]) =>
  write(operator, ({ record }) => record('keptApart', { ids }));
