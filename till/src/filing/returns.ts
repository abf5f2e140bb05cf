import * as field from '@point-sale/core/fields';
import { standing } from '@point-sale/core/filing/history';
import { statementOf } from '@point-sale/core/filing/statement';
import { addDays, type Day } from '@point-sale/core/time/days';
import type { Database } from '../database/tables';
import { topics } from '../log/news';
import { requirePermission, type Operator, type Workplace } from '../operations/operator';
import { readTaxReport } from '../reports/tax-report';
import { readNextReturn, readReturns } from './next-return';

/** A filed return, or the next one: through a day, or else to the end of its period. */
export type WhichReturn = { id: string } | { through?: Day };

async function viewFiled(db: Database, { users }: Workplace) {
  const returns = await readReturns(db);
  const latest = standing(returns).at(-1);
  return returns.map(({ id, from, through, figures, day, filedById, reference, isOpening, withdrawal }) => ({
    ...statementOf(figures),
    range: { from, to: through },
    filing: {
      ...{ id, day, reference, isOpening, withdrawal },
      filedBy: users.find((user) => user.id === filedById)?.displayName ?? '',
      isLatest: id === latest?.id,
    },
  }));
}

async function viewNext(db: Database, workplace: Workplace, through?: Day) {
  const { own, figures } = await db.transaction().execute((trx) => readNextReturn(trx, workplace, through));
  return { ...statementOf(figures), range: own.range, filing: null };
}

export type FiledReturn = Awaited<ReturnType<typeof viewFiled>>[number];
export type ReturnView = FiledReturn | Awaited<ReturnType<typeof viewNext>>;

/** Null if there is no such return, or if the day has been filed. */
export async function readTaxReturn(operator: Operator, which: WhichReturn): Promise<ReturnView | null> {
  const { db } = operator.till;
  const workplace = await requirePermission(operator, 'manageTaxes');
  if ('id' in which)
    return (await viewFiled(db, workplace)).find(({ filing }) => filing.id === which.id) ?? null;
  const next = await viewNext(db, workplace, field.parseOrRefuse(field.day.optional(), which.through));
  return next.range.from <= next.range.to ? next : null;
}
readTaxReturn.reads = topics('sales', 'purchasing', 'expenses');

export type TaxOwed = Awaited<ReturnType<typeof readTaxOwed>>;

/** All that is not filed yet: the next return, and if its period has ended, the days since. */
export async function readTaxOwed(operator: Operator) {
  const workplace = await requirePermission(operator, 'manageTaxes');
  const next = await viewNext(operator.till.db, workplace);
  const range = { from: addDays(next.range.to, 1), to: workplace.day };
  if (range.from > range.to) return { next, since: null, payable: next.payable };
  const { payable } = await readTaxReport(operator, { storeId: null, range, by: 'month' });
  return { next, since: { range, payable }, payable: next.payable + payable };
}
readTaxOwed.reads = topics('sales', 'purchasing', 'expenses');

/** Latest first, with the withdrawn ones. */
export const listFiledReturns = async (operator: Operator) =>
  (await viewFiled(operator.till.db, await requirePermission(operator, 'manageTaxes'))).reverse();
listFiledReturns.reads = topics();
