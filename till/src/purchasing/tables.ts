import type { OrderStatus, VendorTax } from '@point-sale/core/purchasing/schemas';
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
    /** Of unreversed deliveries, with the cost and rate as they now stand. */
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
      /** Null for a line with no rate. */
      taxIncluded: number | null;
      free: number;
      /** After discounts, free units and freight, and without tax. */
      unitCost: number;
    };
    /** Unreversed deliveries and returns, with their totals as they now stand. */
    shipments: {
      id: string;
      kind: 'delivery' | 'vendorReturn';
      storeId: string;
      vendorId: string;
      purchaseId: string;
      number: string;
      day: string;
      stamp: number;
      total: number;
      tax: VendorTax;
      /** 1 until its invoice or credit note is entered. */
      awaitsPaper: number;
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
      `create index purchasesFlagged on purchases (id) where flagged = 1`,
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
        taxIncluded integer,
        free integer not null,
        unitCost integer not null,
        primary key (productId, at, deliveryId, line)
      ) without rowid`,
    ],
  },
  shipments: {
    topic: 'purchasing',
    key: ['vendorId', 'stamp', 'id'],
    create: [
      `create table shipments (
        vendorId text not null,
        stamp integer not null,
        id text not null,
        kind text not null,
        storeId text not null,
        purchaseId text not null,
        number text not null,
        day text not null,
        total integer not null,
        tax text not null,
        awaitsPaper integer not null,
        primary key (vendorId, stamp, id)
      ) without rowid`,
      `create index shipmentsAwaitingPaper on shipments (kind, storeId, day) where awaitsPaper = 1`,
    ],
  },
};
