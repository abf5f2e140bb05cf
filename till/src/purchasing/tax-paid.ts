import { groupBy } from '@point-sale/core/collections';
import type { TaxDocument, TaxedPurchase } from '@point-sale/core/purchasing/tax-documents';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import type { Day, DayRange } from '@point-sale/core/time/days';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import type { Operator } from '../operations/operator';
import { write } from '../operations/write';
import { readLineRates } from './line-rates';
import { readVendorBook, requireDocument } from './purchases';

/** One day's purchases at one rate. */
export type PurchaseTax = TaxedPurchase & { day: Day };

/** The caller checks that the user may see these stores. */
export async function readPurchaseTax(
  db: Database,
  storeIds: readonly string[],
  range: DayRange,
): Promise<PurchaseTax[]> {
  const rows = await db
    .selectFrom('purchaseTax')
    .select(({ fn }) => ['day', 'rate', 'parts', fn.sum<number>('amount').as('amount')])
    .where('storeId', 'in', anyOf(storeIds))
    .where('day', '>=', range.from)
    .where('day', '<=', range.to)
    .groupBy(['day', 'rate', 'parts', 'figure'])
    .orderBy('day')
    .orderBy('figure')
    .execute();
  return [...groupBy(rows, ({ day, rate, parts }) => day + rate + parts).values()].flatMap(
    ([base, ...taxes]) =>
      base
        ? {
            day: base.day,
            rate: JSON.parse(base.rate) as AppliedRate | null,
            base: base.amount,
            taxes: taxes.map(({ amount }) => amount),
          }
        : [],
  );
}

/** The documents that `readPurchaseTax` adds up, by day. The caller checks that the user may see these stores. */
export async function readPurchaseRegister(db: Database, storeIds: readonly string[], range: DayRange) {
  const { vendorOf } = await readVendorBook(db);
  const rows = await db
    .selectFrom('purchaseRegister')
    .selectAll()
    .where('storeId', 'in', anyOf(storeIds))
    .where((row) => row.between('day', range.from, range.to))
    .orderBy('day')
    .orderBy('id')
    .execute();
  return [...groupBy(rows, ({ id }) => id).values()].map((parts) => {
    const document = {
      ...parts[0],
      rates: parts.flatMap(({ rates }) => JSON.parse(rates) as TaxedPurchase[]),
    } as TaxDocument;
    const vendor = vendorOf(document.vendorId);
    return { ...document, vendorName: vendor?.name ?? '', vendorTaxNumber: vendor?.taxNumber ?? '' };
  });
}

/** Gives a rate, at its document's own day, to tax that a delivery's freight or a ledger entry stated as one sum. */
export const assignTax = (operator: Operator, { targetId, rateId }: { targetId: string; rateId: string }) =>
  write(operator, async (writer) => {
    writer.require('purchase');
    const { storeId, data } = await requireDocument(writer.db, targetId);
    const rate = (await readLineRates(writer)).rateOf(rateId, data.day, true) as AppliedRate;
    const assignment = { purchaseId: data.purchaseId, targetId, rate };
    return writer.record('taxAssignment', assignment, { storeId: storeId ?? undefined });
  });
