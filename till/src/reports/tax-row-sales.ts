import type { ChangeOf } from '@point-sale/core/log/changes';
import { sum, sumBy } from '@point-sale/core/money/arithmetic';
import { taxClassKey, taxClassOf } from '@point-sale/core/reports/tax-class';
import { withoutTax, type TaxedLine } from '@point-sale/core/tax/line-tax';
import { sql } from 'kysely';
import { topics } from '../log/news';
import type { Operator } from '../operations/operator';
import { documentsOn } from './documents-by-day';
import { openScope, within, type ReportScope } from './scope';

export type TaxRowSale = ReturnType<typeof shareOfClass>[number];

function shareOfClass(change: ChangeOf<'sale' | 'refund'>, classKey: string) {
  const { id, kind, at, data } = change;
  const lines = (data.lines as TaxedLine[]).filter(
    ({ rate }) => taxClassKey(rate, data.exemption) === classKey,
  );
  if (lines.length === 0) return [];
  const signed = (amount: number) => (kind === 'sale' ? amount : 0 - amount);
  return [
    {
      id,
      kind,
      at,
      saleId: change.kind === 'sale' ? id : change.data.saleId,
      number: data.number,
      timeZone: data.letterhead.timeZone,
      base: signed(sumBy(lines, withoutTax)),
      tax: signed(sumBy(lines, ({ taxes }) => sum(taxes))),
    },
  ];
}

/** Text that every document of a class holds, so that SQLite passes over most of the others. */
function telltaleOf(classKey: string): string {
  const { rate, exemption } = taxClassOf(classKey);
  return rate?.id ?? (exemption === null ? '"rate":null' : '"exemption":"');
}

/**
 * The first `limit` sales and refunds behind a row of the tax report, oldest first, with their share of it.
 * The daily totals say which days to look in, so no table has to list every sale under every rate.
 */
export async function listTaxRowSales(
  operator: Operator,
  { classKey, limit, ...scope }: ReportScope & { classKey: string; limit: number },
): Promise<TaxRowSale[]> {
  const { db } = operator.till;
  const days = await db
    .selectFrom('dayTaxes')
    .select(['storeId', 'day', 'source'])
    .where(within(await openScope(operator, scope)))
    .where('classKey', '=', classKey)
    .orderBy('day')
    .orderBy('storeId')
    .orderBy('source', 'desc')
    .limit(limit)
    .execute();
  const likely = sql`instr(body, ${telltaleOf(classKey)})`;
  const found: TaxRowSale[] = [];
  for (const { source, ...storeDay } of days) {
    for await (const page of documentsOn(db, source, storeDay, likely)) {
      const counted = page.filter(({ status }) => status !== 'voided');
      found.push(...counted.flatMap(({ change }) => shareOfClass(change, classKey)));
      if (found.length >= limit) return found.slice(0, limit);
    }
  }
  return found;
}
listTaxRowSales.reads = topics('sales');
