import { byId, groupBy } from '@point-sale/core/collections';
import { sumBy } from '@point-sale/core/money/arithmetic';
import { urgencyOf, type Urgency } from '@point-sale/core/purchasing/ageing';
import { earliestDueFirst, settleAccount } from '@point-sale/core/purchasing/settlement';
import { Refusal } from '@point-sale/core/refusal';
import type { WayToPay } from '@point-sale/core/drawer/cash';
import type { Day } from '@point-sale/core/time/days';
import { anyOf } from '../database/bulk';
import { hasChange } from '../log/changes';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { write } from '../operations/write';
import { recordEntry } from './entries';
import { readAccountEntries, type AccountRow } from './open-bills';
import { readVendorBook } from './purchases';
import { shownTo, type Shown } from './statement';

export interface Bill extends Shown<AccountRow> {
  vendorName: string;
  /** What is still owed on it. */
  open: number;
  urgency: Urgency;
}

function totalsOf(bills: readonly { dueDay: Day; open: number }[], today: Day): Record<Urgency, number> {
  const totals = { overdue: 0, thisWeek: 0, later: 0 };
  for (const { dueDay, open } of bills) totals[urgencyOf(dueDay, today)] += open;
  return totals;
}

/** What is open across vendors and stores, or with one vendor, earliest due first. */
export async function listBills(operator: Operator, vendorId?: string | null) {
  const workplace = await requirePermission(operator, 'purchase');
  const { db } = operator.till;
  const book = await readVendorBook(db);
  const all = db.selectFrom('openBills').select(['id', 'open']);
  const open = byId(await (vendorId ? all.where('vendorId', '=', book.accountOf(vendorId)) : all).execute());
  const entries = await readAccountEntries(db, book, 'id', anyOf(open.keys()));
  const bills = entries.sort(earliestDueFirst).map((entry): Bill => ({
    ...shownTo(workplace, entry),
    vendorName: book.vendorOf(entry.vendorId)?.name ?? '',
    open: open.get(entry.id)?.open ?? 0,
    urgency: urgencyOf(entry.dueDay, workplace.day),
  }));
  return { bills, totals: totalsOf(bills, workplace.day) };
}
listBills.reads = topics('purchasing');

export async function readBillTotals(operator: Operator) {
  const { day } = await requirePermission(operator, 'purchase');
  const days = await operator.till.db
    .selectFrom('openBills')
    .select(({ fn }) => ['dueDay', fn.sum<number>('open').as('open')])
    .groupBy('dueDay')
    .execute();
  return totalsOf(days, day);
}
readBillTotals.reads = topics('purchasing');

export interface PaymentRun {
  /** One for each vendor. Its `id` is chosen when the form opens, and `amount` is what the form showed. */
  payments: readonly {
    id: string;
    vendorId: string;
    billIds: readonly string[];
    amount: number;
    reference?: string;
  }[];
  method: WayToPay;
  day?: Day;
}

export const paymentsFor = (bills: readonly Bill[], newId: () => string) =>
  [...groupBy(bills, ({ vendorId }) => vendorId)].map(([vendorId, theirs]) => ({
    id: newId(),
    vendorId,
    vendorName: theirs[0]?.vendorName ?? '',
    billIds: theirs.map(({ id }) => id),
    amount: sumBy(theirs, ({ open }) => open),
  }));

/** Pays what is open on some bills, all or none. Giving the same ids again does nothing. */
export const payBills = (operator: Operator, { payments, method, day }: PaymentRun) =>
  write(operator, async (writer) => {
    writer.require('purchase');
    const open = byId(await writer.db.selectFrom('openBills').select(['id', 'open']).execute());
    for (const payment of payments) {
      if (await hasChange(writer.db, payment.id)) continue;
      if (sumBy(payment.billIds, (id) => open.get(id)?.open ?? 0) !== payment.amount)
        throw new Refusal(
          'billsChanged',
          'These bills have changed meanwhile. Look at them again before you pay.',
        );
      await recordEntry(writer, { ...payment, type: 'payment', method, day });
    }
  });

export type Settled = NonNullable<Awaited<ReturnType<typeof readSettlements>>>;

/** For a standing debt, what settled it; for a credit, what it settled. Null for anything else. */
export async function readSettlements(operator: Operator, id: string) {
  const workplace = await requirePermission(operator, 'purchase');
  const { db } = operator.till;
  const book = await readVendorBook(db);
  const [entry] = await readAccountEntries(db, book, 'id', anyOf([id]));
  if (!entry) return null;
  const { debts, settlements } = settleAccount(
    await readAccountEntries(db, book, 'vendorId', anyOf(book.idsOf(entry.vendorId))),
  );
  const openOf = new Map(debts.map((debt) => [debt.entry.id, debt.left]));
  const parts = settlements
    .filter(({ debt, credit }) => debt.id === id || credit.id === id)
    .map(({ debt, credit, amount }) => ({ other: debt.id === id ? credit : debt, amount }));
  const others = [...groupBy(parts, ({ other }) => other)].map(([other, shares]) => ({
    ...shownTo(workplace, other),
    settled: sumBy(shares, ({ amount }) => amount),
    open: openOf.get(other.id) ?? 0,
  }));
  const left = Math.abs(entry.amount) - sumBy(parts, ({ amount }) => amount);
  return { entry: shownTo(workplace, entry), others, left };
}
readSettlements.reads = topics('purchasing');
