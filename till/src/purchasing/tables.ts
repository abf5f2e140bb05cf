import type { LedgerEntry } from '@point-sale/core/purchasing/ledger';
import type { OrderStatus } from '@point-sale/core/purchasing/schemas';
import type { Projection } from '../log/projection';

declare module '../database/tables' {
  interface DerivedTables {
    /** Orders, and deliveries that had none, for lists. Their lines are read from their changes. */
    purchases: {
      id: string;
      storeId: string;
      vendorId: string | null;
      number: string;
      day: string;
      hasOrder: number;
      status: OrderStatus;
      closedShort: number;
      flagged: number;
      expectedOn: string | null;
      total: number;
      orderedUnits: number;
      /** Without any line's excess. */
      receivedUnits: number;
      searchText: string;
    };
    /** What is still to come on open orders, and what drafts would order. */
    awaitedLines: { productId: string; orderId: string; lineId: string; draft: number; units: number };
    /** Of unreversed deliveries. */
    deliveredLines: {
      productId: string;
      at: number;
      deliveryId: string;
      line: number;
      purchaseId: string;
      vendorId: string;
      day: string;
      units: number;
      packSize: number;
      packCost: number;
      rateId: string | null;
    };
    vendorLedger: LedgerEntry;
    vendorBalances: { vendorId: string; balance: number };
    /** Daily totals by rate, which is JSON. Figure 0 is the value without tax; then comes each part's tax. */
    purchaseTax: {
      storeId: string;
      day: string;
      rate: string;
      parts: number;
      figure: number;
      amount: number;
    };
  }
}

export const purchasingTables: Projection['tables'] = {
  purchases: {
    topic: 'purchasing',
    key: ['id'],
    create: [
      `create table purchases (
        id text primary key,
        storeId text not null,
        vendorId text,
        number text not null,
        day text not null,
        hasOrder integer not null,
        status text not null,
        closedShort integer not null,
        flagged integer not null,
        expectedOn text,
        total integer not null,
        orderedUnits integer not null,
        receivedUnits integer not null,
        searchText text not null
      )`,
      `create index purchasesByDay on purchases (storeId, day, id)`,
      `create index purchasesByStatus on purchases (storeId, status, day, id)`,
      `create index purchasesByVendor on purchases (storeId, vendorId, day, id)`,
    ],
  },
  awaitedLines: {
    topic: 'purchasing',
    key: ['productId', 'orderId', 'lineId'],
    create: [
      `create table awaitedLines (
        productId text not null,
        orderId text not null,
        lineId text not null,
        draft integer not null,
        units integer not null,
        primary key (productId, orderId, lineId)
      ) without rowid`,
    ],
  },
  deliveredLines: {
    topic: 'purchasing',
    key: ['productId', 'at', 'deliveryId', 'line'],
    create: [
      `create table deliveredLines (
        productId text not null,
        at integer not null,
        deliveryId text not null,
        line integer not null,
        purchaseId text not null,
        vendorId text not null,
        day text not null,
        units integer not null,
        packSize integer not null,
        packCost integer not null,
        rateId text,
        primary key (productId, at, deliveryId, line)
      ) without rowid`,
    ],
  },
  vendorLedger: {
    topic: 'purchasing',
    key: ['vendorId', 'day', 'at', 'id', 'part'],
    create: [
      `create table vendorLedger (
        vendorId text not null,
        day text not null,
        at integer not null,
        id text not null,
        part integer not null,
        purchaseId text not null,
        storeId text,
        type text not null,
        reference text not null,
        invoiceNumber text not null,
        amount integer not null,
        state text not null,
        primary key (vendorId, day, at, id, part)
      ) without rowid`,
    ],
  },
  vendorBalances: {
    topic: 'purchasing',
    key: ['vendorId'],
    sums: ['balance'],
    create: [
      `create table vendorBalances (
        vendorId text primary key, balance integer not null, sources integer not null
      ) without rowid`,
    ],
  },
  purchaseTax: {
    topic: 'purchasing',
    key: ['storeId', 'day', 'rate', 'parts', 'figure'],
    sums: ['amount'],
    create: [
      `create table purchaseTax (
        storeId text not null,
        day text not null,
        rate text not null,
        parts integer not null,
        figure integer not null,
        amount integer not null,
        sources integer not null,
        primary key (storeId, day, rate, parts, figure)
      ) without rowid`,
    ],
  },
};
