import { saleHistory } from '@point-sale/core/sales/refunds';
import type { SaleStatus } from '@point-sale/core/sales/schemas';
import type { Projection } from '../log/projection';
import { movementRows } from '../stock/projection';

export interface SalesTables {
  /** For lists. A sale's lines are read from its change. */
  sales: {
    storeId: string;
    day: string;
    at: number;
    id: string;
    number: string;
    cashierId: string;
    status: SaleStatus;
    /** The payment methods used, joined by commas. */
    methods: string;
    /** With cash rounding. */
    total: number;
  };
}

const moves = (lines: { productId: string; qty: number }[], sign: 1 | -1) =>
  lines.map(({ productId, qty }) => ({ productId, delta: sign * qty }));

export const salesProjection: Projection = {
  tables: { sales: { key: ['storeId', 'day', 'at', 'id'] } },
  rowsOf(changes) {
    const history = saleHistory(changes);
    if (!history) return [];
    const { sale, refunds, voided, status } = history;
    const { id, storeId, at, actorId, data } = sale;
    const methods = [...new Set(data.payments.map(({ method }) => method))].join();
    const total = data.total + data.rounding;
    return [
      {
        sales: [
          {
            storeId: storeId ?? '',
            day: data.day,
            at,
            id,
            number: data.number,
            cashierId: actorId,
            status,
            methods,
            total,
          },
        ],
      },
      movementRows(sale, id, 'sale', moves(data.lines, -1)),
      ...refunds.map((refund, index) => {
        const rows = movementRows(refund, id, 'refund', moves(refund.data.lines, 1));
        // Two tablets can stamp their refunds alike, so each refund gets line numbers of its own.
        for (const movement of rows.stockMovements ?? []) movement.line += index * data.lines.length;
        return rows;
      }),
      ...(voided ? [movementRows(voided, id, 'void', moves(data.lines, 1))] : []),
    ];
  },
};
