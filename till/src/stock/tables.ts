import type { MovementReason } from '@point-sale/core/stock/schemas';
import type { Projection } from '../log/projection';

/** One product's cost events are folded in this order. */
interface CostOrder {
  productId: string;
  stamp: number;
  tabletId: string;
  changeId: string;
  line: number;
}

declare module '../database/tables' {
  interface DerivedTables {
    /** All but counts. */
    stockMovements: {
      /** Of the stamp, in days since 1970. It leads the key so that a sync writes a few pages, and not one for each product. */
      epochDay: number;
      productId: string;
      /** Orders the product's movements and counts. */
      stamp: number;
      /** How far the stamp is past the time at which it happened. */
      ahead: number;
      /** The document to open: for a void, the sale that it undoes. */
      refId: string;
      reason: MovementReason;
      line: number;
      delta: number;
      userId: string;
    };
    stockCounts: {
      productId: string;
      stamp: number;
      ahead: number;
      refId: string;
      reason: MovementReason;
      counted: number;
      /** Null for opening stock. */
      unitCost: number | null;
      userId: string;
    };
    /** Those movements that may be losses, so that a report need not read every sale's. */
    stockAdjustments: {
      productId: string;
      stamp: number;
      ahead: number;
      changeId: string;
      line: number;
      reason: MovementReason;
      delta: number;
      costThen: number | null;
    };
    /** `countedAt` is the stamp of the last count. A product with no stock and no count has no row. */
    stock: { productId: string; qty: number; countedAt: number | null };
    /** `typed` keeps the costs from the Product Editor apart, since only the last of them matters. */
    costEvents: CostOrder & { typed: number; event: string };
    productCosts: { productId: string; unitCost: number };
  }
}

export const stockTables: Projection['tables'] = {
  stockMovements: {
    topic: 'stock',
    key: ['epochDay', 'productId', 'stamp', 'refId', 'reason', 'line'],
    shortIds: { productId: 'record', refId: 'change', userId: 'record' },
    create: [
      `create table stockMovements (
        epochDay integer not null,
        productId integer not null,
        stamp integer not null,
        ahead integer not null,
        refId integer not null,
        reason text not null,
        line integer not null,
        delta integer not null,
        userId integer not null,
        primary key (epochDay, productId, stamp, refId, reason, line)
      ) without rowid`,
    ],
  },
  stockCounts: {
    topic: 'stock',
    key: ['productId', 'stamp', 'refId'],
    create: [
      `create table stockCounts (
        productId text not null,
        stamp integer not null,
        ahead integer not null,
        refId text not null,
        reason text not null,
        counted integer not null,
        unitCost integer,
        userId text not null,
        primary key (productId, stamp, refId)
      ) without rowid`,
    ],
  },
  stockAdjustments: {
    topic: 'stock',
    key: ['productId', 'stamp', 'changeId', 'line'],
    create: [
      `create table stockAdjustments (
        productId text not null,
        stamp integer not null,
        ahead integer not null,
        changeId text not null,
        line integer not null,
        reason text not null,
        delta integer not null,
        costThen integer,
        primary key (productId, stamp, changeId, line)
      ) without rowid`,
    ],
  },
  stock: {
    topic: 'stock',
    key: ['productId'],
    create: [
      `create table stock (productId text primary key, qty integer not null, countedAt integer) without rowid`,
      `create index emptyStock on stock (productId) where qty = 0 and countedAt is null`,
    ],
  },
  costEvents: {
    topic: 'stock',
    key: ['productId', 'typed', 'stamp', 'tabletId', 'changeId', 'line'],
    create: [
      `create table costEvents (
        productId text not null,
        typed integer not null,
        stamp integer not null,
        tabletId text not null,
        changeId text not null,
        line integer not null,
        event text not null,
        primary key (productId, typed, stamp, tabletId, changeId, line)
      ) without rowid`,
    ],
  },
  productCosts: {
    topic: 'stock',
    key: ['productId'],
    create: [
      `create table productCosts (productId text primary key, unitCost integer not null) without rowid`,
    ],
  },
};
