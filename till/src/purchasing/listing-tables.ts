import type { ChangeOf } from '@point-sale/core/log/changes';
import { vendorCodeKey } from '@point-sale/core/purchasing/listings';
import type { Projection, Rows } from '../log/projection';

declare module '../database/tables' {
  interface DerivedTables {
    /** Each vendor that has delivered or listed a product, once however often that was. */
    vendorProducts: { productId: string; vendorId: string; storeId: string };
    listings: { productId: string; vendorId: string; storeId: string; codeKey: string | null; data: string };
  }
}

export const listingTables: Projection['tables'] = {
  vendorProducts: {
    topic: 'purchasing',
    key: ['productId', 'vendorId'],
    sums: [],
    create: [
      `create table vendorProducts (
        productId text not null, vendorId text not null, storeId text not null, sources integer not null,
        primary key (productId, vendorId)
      ) without rowid`,
      `create index vendorProductsByVendor on vendorProducts (vendorId, storeId)`,
    ],
  },
  listings: {
    topic: 'catalog',
    key: ['productId', 'vendorId'],
    create: [
      `create table listings (
        productId text not null, vendorId text not null, storeId text not null, codeKey text, data text not null,
        primary key (productId, vendorId)
      ) without rowid`,
      `create index listingsByCode on listings (storeId, codeKey) where codeKey is not null`,
    ],
  },
};

export function listingRows({ storeId, data }: ChangeOf<'listing'>): Rows {
  const pair = { productId: data.productId, vendorId: data.vendorId, storeId: storeId ?? '' };
  const codeKey = vendorCodeKey(data.code ?? '') || null;
  return { vendorProducts: [pair], listings: [{ ...pair, codeKey, data: JSON.stringify(data) }] };
}
