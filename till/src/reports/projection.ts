import { monthOf, type Period } from '@point-sale/core/reports/periods';
import {
  takingsFigures,
  takingsOfRefund,
  takingsOfSale,
  type Takings,
} from '@point-sale/core/reports/takings';
import { taxClassKey } from '@point-sale/core/reports/tax-class';
import { saleHistory } from '@point-sale/core/sales/refunds';
import type { Change, ChangeOf } from '@point-sale/core/sync/changes';
import { withoutTax } from '@point-sale/core/tax/line-tax';
import { expenseRows, type ExpenseTables } from '../expenses/projection';
import type { Projection, Rows } from '../log/projection';

/** One for each part that a rate can have. */
export const partColumns = ['tax0', 'tax1', 'tax2', 'tax3', 'tax4'] as const;
type PartTaxes = Record<(typeof partColumns)[number], number>;

export interface ReportsTables extends ExpenseTables {
  /** A refund counts on its own day, against the cashier who made the sale. */
  dayTakings: { storeId: string; day: string; cashierId: string } & Takings;
  dayTaxes: {
    storeId: string;
    day: string;
    classKey: string;
    source: 'sale' | 'refund';
    base: number;
  } & PartTaxes;
  /** Each line counts in its day and in its month. `qty` is net of refunds. */
  productSales: {
    storeId: string;
    period: Period;
    productId: string;
    sold: number;
    refunded: number;
    qty: number;
  };
  refundDays: { storeId: string; day: string; at: number; id: string };
}

function lineRows(storeId: string, { kind, data }: ChangeOf<'sale' | 'refund'>): Rows {
  const { day, exemption } = data;
  const dayTaxes: ReportsTables['dayTaxes'][] = [];
  const productSales: ReportsTables['productSales'][] = [];
  for (const line of data.lines) {
    const { productId, total } = line;
    const [tax0 = 0, tax1 = 0, tax2 = 0, tax3 = 0, tax4 = 0] = line.taxes;
    const classKey = taxClassKey(line.rate, exemption);
    dayTaxes.push({
      storeId,
      day,
      classKey,
      source: kind,
      base: withoutTax(line),
      tax0,
      tax1,
      tax2,
      tax3,
      tax4,
    });
    const [sold, refunded, qty] = kind === 'sale' ? [total, 0, line.qty] : [0, total, -line.qty];
    for (const period of [day, monthOf(day)])
      productSales.push({ storeId, period, productId, sold, refunded, qty });
  }
  return { dayTaxes, productSales };
}

function saleRows(changes: readonly Change[]): Rows[] {
  const history = saleHistory(changes);
  if (!history) return [];
  const { sale, refunds, voided } = history;
  const [storeId, cashierId] = [sale.storeId ?? '', sale.actorId];
  return [
    {
      dayTakings: [{ storeId, day: sale.data.day, cashierId, ...takingsOfSale(sale.data, voided !== null) }],
    },
    voided ? {} : lineRows(storeId, sale),
    ...refunds.map((refund) => ({
      ...lineRows(storeId, refund),
      dayTakings: [{ storeId, day: refund.data.day, cashierId, ...takingsOfRefund(refund.data) }],
      refundDays: [{ storeId, day: refund.data.day, at: refund.at, id: refund.id }],
    })),
  ];
}

export const reportsProjection: Projection = {
  tables: {
    dayTakings: { key: ['storeId', 'day', 'cashierId'], sums: takingsFigures },
    dayTaxes: { key: ['storeId', 'day', 'classKey', 'source'], sums: ['base', ...partColumns] },
    productSales: { key: ['storeId', 'period', 'productId'], sums: ['sold', 'refunded', 'qty'] },
    refundDays: { key: ['storeId', 'day', 'at', 'id'] },
    expenses: { key: ['id'] },
  },
  rowsOf: (changes) => (changes[0]?.kind === 'expense' ? expenseRows(changes) : saleRows(changes)),
};
