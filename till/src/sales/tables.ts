import type { SaleStatus } from '@point-sale/core/sales/schemas';
import type { Projection } from '../log/projection';

declare module '../database/tables' {
  interface DerivedTables {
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
    /** The same for refunds. `cashierId` is the sale's, and `total` what was paid out. */
    refunds: Omit<DerivedTables['sales'], 'status'> & { saleId: string; managerId: string };
    /** Each sale line that had no product. */
    unknownCodes: {
      storeId: string;
      day: string;
      at: number;
      saleId: string;
      line: number;
      code: string;
      categoryId: string | null;
      unitPrice: number;
      qty: number;
    };
  }
}

export const salesTables: Projection['tables'] = {
  sales: {
    topic: 'sales',
    key: ['storeId', 'day', 'at', 'id'],
    create: [
      `create table sales (
        storeId text not null,
        day text not null,
        at integer not null,
        id text not null,
        number text not null,
        cashierId text not null,
        status text not null,
        methods text not null,
        total integer not null,
        primary key (storeId, day, at, id)
      ) without rowid`,
    ],
  },
  refunds: {
    topic: 'sales',
    key: ['storeId', 'day', 'at', 'id'],
    create: [
      `create table refunds (
        storeId text not null,
        day text not null,
        at integer not null,
        id text not null,
        number text not null,
        saleId text not null,
        cashierId text not null,
        managerId text not null,
        methods text not null,
        total integer not null,
        primary key (storeId, day, at, id)
      ) without rowid`,
    ],
  },
  unknownCodes: {
    topic: 'sales',
    key: ['storeId', 'day', 'at', 'saleId', 'line'],
    create: [
      `create table unknownCodes (
        storeId text not null,
        day text not null,
        at integer not null,
        saleId text not null,
        line integer not null,
        code text not null,
        categoryId text,
        unitPrice integer not null,
        qty integer not null,
        primary key (storeId, day, at, saleId, line)
      ) without rowid`,
    ],
  },
};
