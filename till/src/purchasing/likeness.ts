import { searchWords } from '@point-sale/core/catalog/search';
import {
  invoiceNumberOf,
  isNotReversed,
  type Documents,
  type PurchaseDocument,
} from '@point-sale/core/purchasing/documents';
import { sql } from 'kysely';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { touched, type ChangedRows, type Projection, type Rows } from '../log/projection';

/** What a standing document would have in common with its duplicate. */
export interface Likeness {
  id: string;
  kind: 'invoice' | 'delivery' | 'payment' | 'creditNote' | 'charge' | 'vendorRefund' | 'opening';
  /** The same for both: an invoice's number, a delivery's goods, an entry's amount. */
  mark: string;
  /** Tells two apart if both have one and they differ. */
  paper: string;
  /** The delivery that it came with, or else its own id. */
  cameWith: string;
  purchaseId: string;
  storeId: string;
  vendorId: string;
  tabletId: string;
  day: string;
  stamp: number;
}

declare module '../database/tables' {
  interface DerivedTables {
    likenesses: Likeness;
    /** `id` was made after `earlierId`. Whether they are one vendor's is left to the reader, since vendors can be merged. */
    likePairs: { kind: Likeness['kind']; id: string; earlierId: string };
    /** Pairs of documents or vendors that are both real, each as its subject. */
    keptApart: { subject: string };
  }
}

/** "HA-1", "ha 1" and "HA1" are one number. */
export const plainly = (text: string) => searchWords(text).join('');

export function likenessRows({ deliveries, invoices, entries }: Documents, purchaseId: string): Rows {
  const likenesses: Likeness[] = [];
  function add(
    document: PurchaseDocument,
    kind: Likeness['kind'],
    mark: string,
    paper = '',
    cameWith = document.id,
  ) {
    const { id, storeId, tabletId, stamp, data } = document;
    if (!isNotReversed(document) || data.purchaseId !== purchaseId || mark === '') return;
    const place = {
      purchaseId,
      storeId: storeId ?? '',
      vendorId: data.vendorId,
      tabletId,
      day: data.day,
      stamp,
    };
    likenesses.push({ id, kind, mark, paper: plainly(paper), cameWith, ...place });
  }
  for (const delivery of deliveries) {
    const goods = delivery.lines.map(({ productId, units }) => `${productId.slice(-6)}×${units}`);
    add(delivery, 'delivery', goods.sort().join(), invoiceNumberOf(delivery));
    if (!delivery.invoice) add(delivery, 'invoice', plainly(invoiceNumberOf(delivery)));
  }
  for (const invoice of invoices)
    add(invoice, 'invoice', plainly(invoice.data.number), '', invoice.data.lines[0]?.deliveryId);
  for (const entry of entries) {
    const paidFor = deliveries.find(({ paidNow }) => paidNow?.id === entry.id);
    add(entry, entry.data.type, String(entry.data.amount), entry.data.reference, paidFor?.id);
  }
  return { likenesses };
}

const daysApart = sql`abs(julianday(one.day) - julianday(other.day))`;

// A daily round brings the same goods for the same money, so without one paper to tie them, two documents must be close in time.
const areLike = sql`one.kind in ('invoice', 'opening') or (one.tabletId != other.tabletId and case
  when one.paper != '' and other.paper != '' then one.paper = other.paper and ${daysApart} <= 21
  when one.kind = 'delivery' and one.purchaseId != other.purchaseId then one.day = other.day
  else ${daysApart} <= 3 end)`;

export async function refreshLikePairs(db: Database, changed: ChangedRows): Promise<void> {
  const rows = touched(changed, 'likenesses');
  if (rows.length === 0) return;
  const ids = anyOf(new Set(rows.map(({ id }) => id)));
  await sql`delete from likePairs where id in ${ids} or earlierId in ${ids}`.execute(db);
  await sql`insert or ignore into likePairs (kind, id, earlierId)
    select kind, iif(isLater, oneId, otherId), iif(isLater, otherId, oneId) from (
      select one.kind, one.id as oneId, other.id as otherId, (one.stamp, one.id) > (other.stamp, other.id) as isLater
      from likenesses one cross join likenesses other
      where one.id in ${ids} and other.mark = one.mark and other.kind = one.kind and other.id != one.id and (${areLike}))`.execute(
    db,
  );
}

export const likenessTables: Projection['tables'] = {
  likenesses: {
    topic: 'purchasing',
    key: ['id', 'kind'],
    create: [
      `create table likenesses (
        id text not null,
        kind text not null,
        mark text not null,
        paper text not null,
        cameWith text not null,
        purchaseId text not null,
        storeId text not null,
        vendorId text not null,
        tabletId text not null,
        day text not null,
        stamp integer not null,
        primary key (id, kind)
      )`,
      `create index likenessesByMark on likenesses (mark)`,
    ],
  },
  keptApart: {
    topic: 'purchasing',
    key: ['subject'],
    create: [`create table keptApart (subject text primary key) without rowid`],
  },
  likePairs: {
    topic: 'purchasing',
    key: ['id', 'earlierId', 'kind'],
    create: [
      `create table likePairs (
        id text not null, earlierId text not null, kind text not null, primary key (id, earlierId, kind)
      ) without rowid`,
      `create index likePairsByEarlier on likePairs (earlierId)`,
    ],
  },
};
