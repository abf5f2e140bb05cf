import { sumBy } from '@point-sale/core/money/arithmetic';
import type { LedgerEntry } from '@point-sale/core/purchasing/ledger';
import type { DayRange } from '@point-sale/core/time/days';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { topics } from '../log/news';
import { requirePermission, type Operator, type Workplace } from '../operations/operator';
import { readVendorBook } from './purchases';

export type Shown<Entry extends LedgerEntry> = Omit<Entry, 'purchaseId'> & {
  /** What to open. Null for an entry of a store that is not the user's, which shows its days and amount only. */
  purchaseId: string | null;
};

export const shownTo = <Entry extends LedgerEntry>({ can }: Workplace, entry: Entry): Shown<Entry> =>
  entry.storeId !== null && can('purchase', entry.storeId)
    ? entry
    : { ...entry, type: 'otherStore', reference: '', invoiceNumber: '', purchaseId: null };

export interface StatementLine extends Shown<LedgerEntry> {
  /** After this line. */
  balance: number;
}

export interface Statement {
  /** Before the first of `lines`. */
  opening: number;
  /** Oldest first. */
  lines: StatementLine[];
  /** Both leave out what was reversed, and its reversal. */
  billed: number;
  paid: number;
  /** What those leave over, where only one of a pair is among the lines. */
  reversed: number;
  closing: number;
}

export async function readBalance(db: Database, vendorId: string): Promise<number> {
  const ids = (await readVendorBook(db)).idsOf(vendorId);
  const rows = await db.selectFrom('vendorBalances').select('balance').where('vendorId', 'in', ids).execute();
  return sumBy(rows, ({ balance }) => balance);
}

/** A vendor's ledger with a running balance: all of it, a `range` of days, or its `latest` lines. */
export async function readStatement(
  operator: Operator,
  vendorId: string,
  { range, latest = -1 }: { range?: DayRange; latest?: number } = {},
): Promise<Statement> {
  const workplace = await requirePermission(operator, 'purchase');
  const { db } = operator.till;
  const whole = db
    .selectFrom('vendorLedger')
    .where('vendorId', 'in', (await readVendorBook(db)).idsOf(vendorId));
  const ledger = range ? whole.where('day', '<=', range.to) : whole;
  const total = ledger.select(sql<number>`coalesce(sum(amount), 0)`.as('closing'));
  // One statement, so that a sync cannot slip between the lines and their total.
  const newestFirst = await ledger
    .select(['id', 'part', 'vendorId', 'purchaseId', 'storeId', 'day', 'dueDay', 'stamp', 'state'])
    .select([
      'type',
      'reference',
      'invoiceNumber',
      sql<number>`sum(amount)`.as('amount'),
      total.as('closing'),
    ])
    .where('day', '>=', range?.from ?? '')
    .groupBy(['day', 'stamp', 'id', 'part'])
    .orderBy(sql`day desc, stamp desc, id desc, part desc`)
    .limit(latest)
    .execute();
  const closing = (newestFirst[0] ?? (await total.executeTakeFirst()))?.closing ?? 0;

  let later = 0;
  const lines = newestFirst.map(({ closing: last, ...entry }): StatementLine => {
    const line = { ...shownTo(workplace, entry), balance: (last ?? 0) - later };
    later += entry.amount;
    return line;
  });
  const standing = lines.filter(({ state }) => state === 'standing');
  const billed = sumBy(standing, ({ amount }) => Math.max(amount, 0));
  const paid = sumBy(standing, ({ amount }) => Math.max(-amount, 0));
  const reversed = later - billed + paid;
  return { opening: closing - later, lines: lines.reverse(), billed, paid, reversed, closing };
}
readStatement.reads = topics('purchasing');
