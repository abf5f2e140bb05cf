import { foldText } from '@point-sale/core/catalog/search';
import { stampForProduct } from '@point-sale/core/log/changes';
import { sumBy } from '@point-sale/core/money/arithmetic';
import {
  isFlagged,
  isNotReversed,
  isOpen,
  purchaseHistory,
  type DeliveryHistory,
  type Purchase,
  type Reversible,
} from '@point-sale/core/purchasing/history';
import { ledgerEntries } from '@point-sale/core/purchasing/ledger';
import { deliveredLine, deliveryCostEvents, priceOrderLine } from '@point-sale/core/purchasing/pricing';
import type { Projection, Rows } from '../log/projection';
import { costRows, movementRows } from '../stock/projection';
import { purchasingTables } from './tables';
import { purchaseTaxRows } from './tax-paid';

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
        flagged: Number(isFlagged(purchase)),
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

function deliveryRows(delivery: DeliveryHistory): Rows[] {
  const { id: deliveryId, at, data } = delivery;
  const { purchaseId, vendorId, day } = data;
  const moves = data.lines.map(({ productId, units, happenedAt }) => ({
    productId,
    delta: units,
    happenedAt,
  }));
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
  return [
    movementRows(delivery, deliveryId, 'receive', moves),
    costRows(delivery, deliveryCostEvents(delivery)),
    { deliveredLines },
  ];
}

function returnRows(delivery: DeliveryHistory, made: Reversible<'vendorReturn'>): Rows[] {
  const lines = made.data.lines.map(({ line, units }) => ({
    productId: deliveredLine(delivery.data, line).productId,
    units,
  }));
  const moves = lines.map(({ productId, units }) => ({ productId, delta: -units }));
  const events = lines.map(({ productId, units }) => ({
    productId,
    event: {
      kind: 'returned',
      documentId: made.id,
      happenedAt: stampForProduct(made, productId),
      units: -units,
    } as const,
  }));
  return [movementRows(made, made.id, 'vendorReturn', moves), costRows(made, events)];
}

export const purchasingProjection: Projection = {
  version: 1,
  tables: purchasingTables,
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
      // For stock and cost, a reversed delivery or return never happened.
      ...purchase.deliveries
        .filter(isNotReversed)
        .flatMap((delivery) => [
          ...deliveryRows(delivery),
          ...delivery.returns.filter(isNotReversed).flatMap((made) => returnRows(delivery, made)),
        ]),
    ];
  },
};
