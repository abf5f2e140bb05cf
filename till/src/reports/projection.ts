import type { Change, ChangeOf } from '@point-sale/core/log/changes';
import { monthOf } from '@point-sale/core/reports/periods';
import {
  moneyOfSale,
  takingsOfColleagues,
  takingsOfRefund,
  takingsOfSale,
  type Takings,
} from '@point-sale/core/reports/takings';
import { taxClassKey } from '@point-sale/core/reports/tax-class';
import { saleHistory, type SaleHistory } from '@point-sale/core/sales/refunds';
import type { RefundLine, SaleLine } from '@point-sale/core/sales/schemas';
import { withoutTax } from '@point-sale/core/tax/line-tax';
import type { DerivedTables } from '../database/tables';
import type { Projection, Rows } from '../log/projection';
import { reportsTables } from './tables';

function lineRows(storeId: string, { kind, data }: ChangeOf<'sale' | 'refund'>): Rows {
  const { day, exemption } = data;
  const lines: (SaleLine | RefundLine)[] = data.lines;
  const dayTaxes = lines.map((line) => {
    const [tax0 = 0, tax1 = 0, tax2 = 0, tax3 = 0, tax4 = 0] = line.taxes;
    const classKey = taxClassKey(line.rate, exemption);
    return { storeId, day, classKey, source: kind, base: withoutTax(line), tax0, tax1, tax2, tax3, tax4 };
  });
  const productSales: DerivedTables['productSales'][] = [];
  for (const period of [day, monthOf(day)]) {
    for (const { productId, total, qty } of lines) {
      if (productId === null) continue;
      productSales.push(
        kind === 'sale'
          ? { storeId, period, productId, sold: total, refunded: 0, qty }
          : { storeId, period, productId, sold: 0, refunded: total, qty: -qty },
      );
    }
  }
  return { dayTaxes, productSales };
}

/** V8 is many times slower to spread a second object, and a sync does this for each sale. */
const takingsRow = (
  sale: ChangeOf<'sale'>,
  { data: { day, drawerId = '' } }: ChangeOf<'sale' | 'refund' | 'saleVoid'>,
  takings: Takings,
) => Object.assign({ storeId: sale.storeId ?? '', day, cashierId: sale.actorId, drawerId }, takings);

function takingsRows({ sale, refunds, voided }: SaleHistory): DerivedTables['dayTakings'][] {
  const own = takingsRow(sale, sale, takingsOfSale(sale.data, voided !== null));
  // These two cancel out, except where one drawer took the money and another handed it back.
  if (voided)
    return [
      own,
      takingsRow(sale, sale, moneyOfSale(sale.data, 1)),
      takingsRow(sale, voided, moneyOfSale(sale.data, -1)),
    ];
  return [own].concat(
    takingsOfColleagues(sale.data).map((taken) => takingsRow(sale, sale, taken)),
    refunds.map((refund) => takingsRow(sale, refund, takingsOfRefund(refund.data))),
  );
}

function saleRows(changes: readonly Change[]): Rows[] {
  const history = saleHistory(changes);
  if (!history) return [];
  const { sale, refunds, voided } = history;
  const storeId = sale.storeId ?? '';
  return [
    { dayTakings: takingsRows(history) },
    voided ? {} : lineRows(storeId, sale),
    ...refunds.map((refund) => lineRows(storeId, refund)),
    sale.data.exemption === null ? {} : { exemptReceipts: [sale, ...refunds].map(({ id }) => ({ id })) },
  ];
}

export const reportsProjection: Projection = {
  version: 1,
  tables: reportsTables,
  rowsOf: saleRows,
};
