import type { Period } from '@point-sale/core/reports/periods';
import { takingsFigures, type Takings } from '@point-sale/core/reports/takings';
import type { Projection } from '../log/projection';

/** One for each part that a rate can have. */
export const partColumns = ['tax0', 'tax1', 'tax2', 'tax3', 'tax4'] as const;
type PartTaxes = Record<(typeof partColumns)[number], number>;

declare module '../database/tables' {
  interface DerivedTables {
    /** A refund counts on its own day, against the cashier who made the sale. `drawerId` may be empty. */
    dayTakings: { storeId: string; day: string; cashierId: string; drawerId: string } & Takings;
    dayTaxes: {
      storeId: string;
      day: string;
      classKey: string;
      source: 'sale' | 'refund';
      base: number;
    } & PartTaxes;
    /** Each line counts in its day and in its month. `qty` is net of refunds. */
    productSales: {
      storeId: string;
      period: Period;
      productId: string;
      sold: number;
      refunded: number;
      qty: number;
    };
    /** Exempt sales and their refunds, so that listing them does not read every sale. */
    exemptReceipts: { id: string };
  }
}

export const reportsTables: Projection['tables'] = {
  dayTakings: {
    topic: 'sales',
    key: ['storeId', 'day', 'cashierId', 'drawerId'],
    sums: takingsFigures,
    create: [
      `create table dayTakings (
        storeId text not null,
        day text not null,
        cashierId text not null,
        drawerId text not null,
        saleCount integer not null,
        voidCount integer not null,
        refundCount integer not null,
        lineCount integer not null,
        sold integer not null,
        refunded integer not null,
        discounts integer not null,
        tax integer not null,
        cost integer not null,
        rounding integer not null,
        cash integer not null,
        card integer not null,
        wallet integer not null,
        other integer not null,
        sources integer not null,
        primary key (storeId, day, cashierId, drawerId)
      ) without rowid`,
    ],
  },
  dayTaxes: {
    topic: 'sales',
    key: ['storeId', 'day', 'classKey', 'source'],
    sums: ['base', ...partColumns],
    create: [
      `create table dayTaxes (
        storeId text not null,
        day text not null,
        classKey text not null,
        source text not null,
        base integer not null,
        tax0 integer not null,
        tax1 integer not null,
        tax2 integer not null,
        tax3 integer not null,
        tax4 integer not null,
        sources integer not null,
        primary key (storeId, day, classKey, source)
      ) without rowid`,
    ],
  },
  productSales: {
    topic: 'sales',
    key: ['storeId', 'period', 'productId'],
    sums: ['sold', 'refunded', 'qty'],
    shortIds: { storeId: 'record', productId: 'record' },
    create: [
      `create table productSales (
        storeId integer not null,
        period text not null,
        productId integer not null,
        sold integer not null,
        refunded integer not null,
        qty integer not null,
        sources integer not null,
        primary key (storeId, period, productId)
      ) without rowid`,
      `create index monthsBestSellers on productSales (storeId, period, sold) where length(period) = 7`,
    ],
  },
  exemptReceipts: {
    topic: 'sales',
    key: ['id'],
    create: [`create table exemptReceipts (id text primary key) without rowid`],
  },
};
