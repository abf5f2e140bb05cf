import { saleHistory } from '@point-sale/core/sales/refunds';
import type { Projection } from '../log/projection';
import { movementRows } from '../stock/projection';
import { salesTables } from './tables';

const moves = (lines: { productId: string; qty: number }[], sign: 1 | -1) =>
  lines.map(({ productId, qty }) => ({ productId, delta: sign * qty }));

export const salesProjection: Projection = {
  version: 1,
  tables: salesTables,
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
