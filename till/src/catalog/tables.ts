import type { Projection } from '../log/projection';

declare module '../database/tables' {
  interface DerivedTables {
    products: {
      id: string;
      storeId: string;
      archived: number;
      categoryId: string | null;
      taxRateId: string | null;
      sortName: string;
      skuKey: string;
      barcodeKey: string | null;
      /** The search terms, each after a space. */
      searchText: string;
      reorderLevel: number;
      data: string;
    };
    productTerms: { storeId: string; term: string; productId: string };
  }
}

export const catalogTables: Projection['tables'] = {
  products: {
    topic: 'catalog',
    key: ['id'],
    create: [
      `create table products (
        id text primary key,
        storeId text not null,
        archived integer not null,
        categoryId text,
        taxRateId text,
        sortName text not null,
        skuKey text not null,
        barcodeKey text,
        searchText text not null,
        reorderLevel integer not null,
        data text not null
      )`,
      `create index productsByName on products (storeId, archived, sortName)`,
      `create index productsByCategory on products (storeId, categoryId, archived, sortName)`,
      `create index productsBySku on products (storeId, skuKey)`,
      `create index productsByBarcode on products (storeId, barcodeKey)`,
    ],
  },
  productTerms: {
    topic: 'catalog',
    key: ['storeId', 'term', 'productId'],
    create: [
      `create table productTerms (
        storeId text not null, term text not null, productId text not null,
        primary key (storeId, term, productId)
      ) without rowid`,
    ],
  },
};
