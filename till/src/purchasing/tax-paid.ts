import { groupBy } from '@point-sale/core/collections';
import type { Purchase, Reversible } from '@point-sale/core/purchasing/history';
import { signOf } from '@point-sale/core/purchasing/postings';
import { deliveredLine } from '@point-sale/core/purchasing/pricing';
import { statesTax } from '@point-sale/core/purchasing/schemas';
import { withoutTax, type TaxedLine } from '@point-sale/core/tax/line-tax';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import type { Day, DayRange } from '@point-sale/core/time/days';
import { anyOf } from '../database/bulk';
import type { Database, DerivedTables } from '../database/tables';

type TaxRow = DerivedTables['purchaseTax'];

/** Freight, a charge or a credit note, which states the tax that it includes. */
const stated = (total: number, tax: number): TaxedLine[] =>
  total === 0 ? [] : [{ rate: null, taxes: tax === 0 ? [] : [tax], total }];

/** A reversal counts on its own day, so that a past period stays as it was. */
function posted(
  document: Reversible<'delivery' | 'vendorReturn' | 'vendorEntry'>,
  sign: number,
  lines: TaxedLine[],
) {
  const on = (day: Day, times: number) =>
    lines.flatMap((line) => {
      const key = {
        storeId: document.storeId ?? '',
        day,
        rate: JSON.stringify(line.rate),
        parts: line.taxes.length,
      };
      return [withoutTax(line), ...line.taxes].map((amount, figure): TaxRow => ({
        ...key,
        figure,
        amount: times * amount,
      }));
    });
  return [
    ...on(document.data.day, sign),
    ...(document.reversal ? on(document.reversal.data.day, -sign) : []),
  ];
}

export const purchaseTaxRows = ({ deliveries, entries }: Purchase): TaxRow[] => [
  ...deliveries.flatMap((delivery) => {
    const { lines, freight, freightTax } = delivery.data;
    const returned = delivery.returns.flatMap((made) => {
      const taxed = made.data.lines.map((line) => ({
        ...line,
        rate: deliveredLine(delivery.data, line.line).rate,
      }));
      return posted(made, -1, taxed);
    });
    return [...posted(delivery, 1, [...lines, ...stated(freight, freightTax)]), ...returned];
  }),
  ...entries
    .filter(({ data }) => statesTax(data.type))
    .flatMap((entry) => posted(entry, signOf(entry.data), stated(entry.data.amount, entry.data.tax))),
];

/** One day's purchases at one rate. Returns, credit notes and reversals count as negative. */
export interface PurchaseTax {
  day: Day;
  /** Null for untaxed purchases, which have no `taxes`, and for a stated tax, which has one. */
  rate: AppliedRate | null;
  /** Without tax. */
  base: number;
  taxes: number[];
}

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
