import type { ChangeOf } from '@point-sale/core/log/changes';
import { saleHistory } from '@point-sale/core/sales/refunds';
import type { Sale } from '@point-sale/core/sales/schemas';
import type { Projection, Rows } from '../log/projection';
import { adjustmentRows, movementRows } from '../stock/projection';
import { salesTables } from './tables';

const moves = (lines: { productId: string | null; qty: number }[], sign: 1 | -1) =>
  lines
    .filter((line): line is { productId: string; qty: number } => line.productId !== null)
    .map(({ productId, qty }) => ({ productId, delta: sign * qty }));

/** Two tablets can stamp their refunds alike, so each refund numbers its movements from a `firstLine` of its own. */
function refundMovements(refund: ChangeOf<'refund'>, firstLine: number): Rows[] {
  const { saleId, lines, writtenOff } = refund.data;
  const rows = [movementRows(refund, saleId, 'refund', moves(lines, 1))];
  if (writtenOff) rows.push(movementRows(refund, saleId, 'damage', moves(lines, -1)));
  for (const movement of rows.flatMap(({ stockMovements = [] }) => stockMovements))
    movement.line += firstLine;
  return rows;
}

const writeOffRows = (refund: ChangeOf<'refund'>, sale: Sale) =>
  adjustmentRows(
    refund,
    'damage',
    refund.data.lines.flatMap((returned) =>
      moves([returned], -1).map((move) => ({ ...move, unitCost: sale.lines[returned.line]?.unitCost })),
    ),
  );

const listedRow = ({ id, storeId, at, data }: ChangeOf<'sale' | 'refund'>, cashierId: string) => ({
  storeId: storeId ?? '',
  day: data.day,
  at,
  id,
  number: data.number,
  cashierId,
  methods: [...new Set(data.payments.map(({ method }) => method))].join(),
  total: data.total + data.rounding,
});

export const listedRefund = (refund: ChangeOf<'refund'>, cashierId: string) => ({
  ...listedRow(refund, cashierId),
  saleId: refund.data.saleId,
  managerId: refund.actorId,
});

const unknownCodeRows = ({ id: saleId, storeId, at, data: { day, lines } }: ChangeOf<'sale'>) =>
  lines
    .map(({ productId, sku: code, categoryId = null, unitPrice, qty }, line) =>
      productId ? null : { storeId: storeId ?? '', day, at, saleId, line, code, categoryId, unitPrice, qty },
    )
    .filter((row) => row !== null);

export const salesProjection: Projection = {
  version: 1,
  tables: salesTables,
  rowsOf(changes) {
    const history = saleHistory(changes);
    if (!history) return [];
    const { sale, refunds, voided, status } = history;
    const { id, actorId, data } = sale;
    return [
      {
        sales: [Object.assign(listedRow(sale, actorId), { status })],
        refunds: refunds.map((refund) => listedRefund(refund, actorId)),
        unknownCodes: voided ? [] : unknownCodeRows(sale),
      },
      movementRows(sale, id, 'sale', moves(data.lines, -1)),
      ...refunds.flatMap((refund, index) => refundMovements(refund, index * data.lines.length)),
      ...refunds.flatMap((refund) => (refund.data.writtenOff ? writeOffRows(refund, data) : [])),
      ...(voided ? [movementRows(voided, id, 'void', moves(data.lines, 1))] : []),
    ];
  },
};
