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
      /** Its words and their endings, each after a space. */
      searchText: string;
      reorderLevel: number;
      data: string;
    };
    productWords: { storeId: string; word: string; productId: string };
    /** Once for each word, however many products have it. */
    wordEndings: { ending: string; word: string };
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
  productWords: {
    topic: 'catalog',
    key: ['storeId', 'word', 'productId'],
    create: [
      `create table productWords (
        storeId text not null, word text not null, productId text not null,
        primary key (storeId, word, productId)
      ) without rowid`,
    ],
  },
  wordEndings: {
    topic: 'catalog',
    key: ['ending', 'word'],
    sums: [],
    create: [
      `create table wordEndings (
        ending text not null, word text not null, sources integer not null,
        primary key (ending, word)
      ) without rowid`,
    ],
  },
};
