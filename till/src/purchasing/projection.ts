import { foldText } from '@point-sale/core/catalog/search';
import { sumBy } from '@point-sale/core/money/arithmetic';
import {
  isOpen,
  purchaseHistory,
  stands,
  type DeliveryHistory,
  type Purchase,
  type Reversible,
} from '@point-sale/core/purchasing/history';
import { ledgerEntries } from '@point-sale/core/purchasing/ledger';
import { deliveredLine, landedCosts, priceOrderLine } from '@point-sale/core/purchasing/pricing';
import type { MovementReason } from '@point-sale/core/stock/schemas';
import type { Projection, Rows } from '../log/projection';
import { costRows, movementRows } from '../stock/projection';
import { purchaseTaxRows } from './tax-paid';

export type { PurchasingTables } from './tables';

function listRows(purchase: Purchase, currencyDigits: number): Rows {
  const { order, lines, deliveries, status } = purchase;
  const direct = deliveries.find(({ id, data }) => id === data.purchaseId);
  const head = order ?? direct;
  if (!head || (order?.data.archived && status === 'draft')) return {};

  const id = order?.data.id ?? head.id;
  const directUnits = sumBy(direct?.data.lines ?? [], ({ units }) => units);
  const orderedUnits = sumBy(lines, (line) => line.orderedUnits) + directUnits;
  const words = [
    head.data.number,
    order?.data.note ?? '',
    ...deliveries.flatMap(({ data }) => [data.number, data.invoiceNumber]),
    ...[...lines, ...deliveries.flatMap(({ data }) => data.lines)].map(({ name }) => name),
  ];
  const awaited =
    isOpen(status) || status === 'draft' ? lines.filter((line) => line.outstandingUnits > 0) : [];
  return {
    purchases: [
      {
        id,
        storeId: head.storeId ?? '',
        vendorId: purchase.vendorId,
        number: head.data.number,
        day: head.data.day,
        hasOrder: Number(order !== null),
        status,
        closedShort: Number(purchase.closedShort),
        flagged: Number(purchase.flaggedDeliveryIds.length > 0),
        expectedOn: order?.data.expectedOn ?? null,
        total: direct?.data.total ?? sumBy(lines, (line) => priceOrderLine(line, currencyDigits).total),
        orderedUnits,
        receivedUnits: orderedUnits - sumBy(lines, (line) => line.outstandingUnits),
        searchText: foldText([...new Set(words)].join(' ')),
      },
    ],
    awaitedLines: awaited.map((line) => ({
      productId: line.productId,
      orderId: id,
      lineId: line.id,
      draft: Number(status === 'draft'),
      units: line.outstandingUnits,
    })),
  };
}

/** The goods move, and move back on the day of a reversal. */
function stockRows(
  document: Reversible<'delivery' | 'vendorReturn'>,
  reason: MovementReason,
  moves: { productId: string; delta: number }[],
): Rows[] {
  const moved = movementRows(document, document.id, reason, moves);
  if (!document.reversal) return [moved];
  const back = moves.map(({ productId, delta }) => ({ productId, delta: -delta }));
  return [moved, movementRows(document.reversal, document.id, 'reversal', back)];
}

function deliveryRows(delivery: DeliveryHistory): Rows[] {
  const { id: deliveryId, at, data } = delivery;
  const { purchaseId, vendorId, day } = data;
  const moves = data.lines.map(({ productId, units }) => ({ productId, delta: units }));
  const moved = stockRows(delivery, 'receive', moves);
  if (!stands(delivery)) return moved;
  const deliveredLines = data.lines.map(({ productId, units, packSize, packCost, rate }, line) => {
    return {
      productId,
      at,
      deliveryId,
      line,
      purchaseId,
      vendorId,
      day,
      units,
      packSize,
      packCost,
      rateId: rate?.id ?? null,
    };
  });
  return [...moved, costRows(delivery, landedCosts(data)), { deliveredLines }];
}

function returnRows(delivery: DeliveryHistory, made: Reversible<'vendorReturn'>): Rows[] {
  const lines = made.data.lines.map(({ line, units }) => ({
    productId: deliveredLine(delivery.data, line).productId,
    units,
  }));
  const moves = lines.map(({ productId, units }) => ({ productId, delta: -units }));
  const events = lines.map(({ productId, units }) => ({
    productId,
    event: { kind: 'returned', units } as const,
  }));
  return [...stockRows(made, 'vendorReturn', moves), costRows(made, stands(made) ? events : [])];
}

export const purchasingProjection: Projection = {
  tables: {
    purchases: { key: ['id'] },
    awaitedLines: { key: ['productId', 'orderId', 'lineId'] },
    deliveredLines: { key: ['productId', 'at', 'deliveryId', 'line'] },
    vendorLedger: { key: ['vendorId', 'day', 'at', 'id', 'part'] },
    vendorBalances: { key: ['vendorId'], sums: ['balance'] },
    purchaseTax: { key: ['storeId', 'day', 'rate', 'parts', 'figure'], sums: ['amount'] },
  },
  rowsOf(changes, { currencyDigits }) {
    if (!changes.some(({ kind, data }) => kind === 'order' || 'purchaseId' in data)) return [];
    const purchase = purchaseHistory(changes);
    const vendorLedger = ledgerEntries(changes);
    return [
      listRows(purchase, currencyDigits),
      {
        vendorLedger,
        vendorBalances: vendorLedger.map(({ vendorId, amount }) => ({ vendorId, balance: amount })),
      },
      { purchaseTax: purchaseTaxRows(purchase) },
      ...purchase.deliveries.flatMap((delivery) => [
        ...deliveryRows(delivery),
        ...delivery.returns.flatMap((made) => returnRows(delivery, made)),
      ]),
    ];
  },
};
