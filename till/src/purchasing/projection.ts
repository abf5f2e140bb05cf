import { foldText } from '@point-sale/core/catalog/search';
import { stampForProduct } from '@point-sale/core/log/changes';
import { purchaseIdIn } from '@point-sale/core/log/subjects';
import { sumBy } from '@point-sale/core/money/arithmetic';
import {
  awaitsInvoice,
  invoiceNumberOf,
  isNotReversed,
  type DeliveryHistory,
  type ReturnHistory,
} from '@point-sale/core/purchasing/documents';
import { isFlagged, isOpen, purchaseHistory, type Purchase } from '@point-sale/core/purchasing/history';
import {
  allUnits,
  deliveredLine,
  deliveryCostEvents,
  priceOrderLine,
} from '@point-sale/core/purchasing/pricing';
import { vendorTaxOn } from '@point-sale/core/purchasing/vendor-book';
import { averageCost } from '@point-sale/core/stock/moving-average';
import type { Projection, Rows } from '../log/projection';
import { costRows, movementRows } from '../stock/projection';
import { accountRows, accountTables } from './account-tables';
import { likenessRows, likenessTables, refreshLikePairs } from './likeness';
import { listingRows, listingTables } from './listing-tables';
import { refreshOpenBills } from './open-bills';
import { purchasingTables } from './tables';
import { purchaseTaxRows, purchaseTaxTables } from './tax-rows';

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
    ...deliveries.flatMap((delivery) => [delivery.data.number, invoiceNumberOf(delivery)]),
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
        total: direct?.total ?? sumBy(lines, (line) => priceOrderLine(line, currencyDigits).total),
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

function shipmentRows(delivery: DeliveryHistory, made?: ReturnHistory): Rows {
  const { id, kind, storeId, stamp, data } = made ?? delivery;
  const { vendorId, purchaseId, number, day } = data;
  const figures = {
    total: made?.credit.total ?? delivery.total,
    tax: vendorTaxOn(delivery.lines),
    awaitsPaper: Number(made ? !made.creditNote : awaitsInvoice(delivery)),
  };
  return {
    shipments: [{ id, kind, storeId: storeId ?? '', vendorId, purchaseId, number, day, stamp, ...figures }],
  };
}

function deliveryRows(delivery: DeliveryHistory, currencyDigits: number): Rows[] {
  const { id: deliveryId, at, data, lines } = delivery;
  const { purchaseId, vendorId, day } = data;
  const moves = lines.map((line) => ({ ...line, delta: allUnits(line) }));
  const deliveredLines = lines.map(({ productId, units, free, packSize, packCost, rate, value }, line) => ({
    ...{ productId, at, deliveryId, line, purchaseId, vendorId, day, units, free, packSize, packCost },
    taxIncluded: rate && Number(rate.inclusive),
    unitCost: averageCost(0, 0, { units: units + free, value }, currencyDigits),
  }));
  const vendorProducts = lines.map(({ productId }) => ({
    productId,
    vendorId,
    storeId: delivery.storeId ?? '',
  }));
  return [
    movementRows(delivery, deliveryId, 'receive', moves),
    costRows(delivery, deliveryCostEvents(delivery)),
    { deliveredLines, vendorProducts },
    shipmentRows(delivery),
  ];
}

function returnRows(delivery: DeliveryHistory, made: ReturnHistory): Rows[] {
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
  return [
    movementRows(made, made.id, 'vendorReturn', moves),
    costRows(made, events),
    shipmentRows(delivery, made),
  ];
}

export const purchasingProjection: Projection = {
  version: 2,
  tables: {
    ...purchasingTables,
    ...accountTables,
    ...purchaseTaxTables,
    ...likenessTables,
    ...listingTables,
  },
  rowsOf(changes, { currencyDigits }, subject) {
    if (changes[0]?.kind === 'keptApart') return [{ keptApart: [{ subject }] }];
    if (changes[0]?.kind === 'listing') return [listingRows(changes[0])];
    const purchaseId = purchaseIdIn(subject);
    if (purchaseId === null) return [];
    const purchase = purchaseHistory(changes);
    return [
      listRows(purchase, currencyDigits),
      accountRows(changes, purchaseId),
      purchaseTaxRows(purchase, purchaseId),
      likenessRows(purchase, purchaseId),
      // For stock and cost, a reversed delivery or return never happened.
      ...purchase.deliveries
        .filter(isNotReversed)
        .flatMap((delivery) => [
          ...deliveryRows(delivery, currencyDigits),
          ...delivery.returns.filter(isNotReversed).flatMap((made) => returnRows(delivery, made)),
        ]),
    ];
  },
  async afterWrite(db, changed) {
    await refreshOpenBills(db, changed);
    await refreshLikePairs(db, changed);
  },
};
