import type { LedgerEntry } from '@point-sale/core/purchasing/ledger';
import type { DayRange } from '@point-sale/core/time/days';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';

export interface StatementLine extends Omit<LedgerEntry, 'purchaseId'> {
  /** What to open. Null for an entry of a store that is not the user's, which shows its day and amount only. */
  purchaseId: string | null;
  /** After this line. */
  balance: number;
}

export interface Statement {
  /** Before the first of `lines`. */
  opening: number;
  /** Oldest first. */
  lines: StatementLine[];
  closing: number;
}

export async function readBalance(db: Database, vendorId: string): Promise<number> {
  const row = await db
    .selectFrom('vendorBalances')
    .select('balance')
    .where('vendorId', '=', vendorId)
    .executeTakeFirst();
  return row?.balance ?? 0;
}

const ledgerOf = (db: Database, vendorId: string) =>
  db.selectFrom('vendorLedger').where('vendorId', '=', vendorId);

/** A vendor's ledger with a running balance: all of it, a `range` of days, or its `latest` lines. */
export async function readStatement(
  operator: Operator,
  vendorId: string,
  { range, latest = -1 }: { range?: DayRange; latest?: number } = {},
): Promise<Statement> {
  const { can } = await requirePermission(operator, 'purchase');
  const whole = ledgerOf(operator.till.db, vendorId);
  const ledger = range ? whole.where('day', '<=', range.to) : whole;
  const total = ledger.select(sql<number>`coalesce(sum(amount), 0)`.as('closing'));
  // One statement, so that a sync cannot slip between the lines and their total.
  const newestFirst = await ledger
    .selectAll()
    .select(total.as('closing'))
    .where('day', '>=', range?.from ?? '')
    .orderBy(sql`day desc, at desc, id desc, part desc`)
    .limit(latest)
    .execute();
  const closing = (newestFirst[0] ?? (await total.executeTakeFirst()))?.closing ?? 0;

  let balance = closing;
  const lines = newestFirst.map(({ type, reference, invoiceNumber, purchaseId, ...entry }): StatementLine => {
    const { id, part, vendorId, storeId, day, at, amount, state } = entry;
    const line = { id, part, vendorId, storeId, day, at, amount, state, balance };
    balance -= amount;
    return storeId !== null && can('purchase', storeId)
      ? { ...line, type, reference, invoiceNumber, purchaseId }
      : { ...line, type: 'otherStore', reference: '', invoiceNumber: '', purchaseId: null };
  });
  return { opening: balance, lines: lines.reverse(), closing };
}
readStatement.reads = topics('purchasing');

/** The unreversed delivery that already carries this invoice number, whatever its letter case. */
export async function findInvoice(db: Database, vendorId: string, invoiceNumber: string) {
  if (invoiceNumber === '') return null;
  const delivery = await ledgerOf(db, vendorId)
    .select(['reference as number', 'day'])
    .where((row) => row.and({ type: 'delivery', state: 'standing' }))
    .where(sql<boolean>`invoiceNumber = ${invoiceNumber} collate nocase`)
    .executeTakeFirst();
  return delivery ?? null;
}
