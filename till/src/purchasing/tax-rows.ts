import type { Documents } from '@point-sale/core/purchasing/documents';
import { taxDocumentsOf, type TaxDocument } from '@point-sale/core/purchasing/tax-documents';
import type { Projection, Rows } from '../log/projection';

declare module '../database/tables' {
  interface DerivedTables {
    /** Daily totals by rate, which is JSON. Figure 0 is the value without tax; then comes each part's tax. */
    purchaseTax: {
      storeId: string;
      day: string;
      rate: string;
      parts: number;
      figure: number;
      amount: number;
    };
    /** The documents behind those totals. `rates` is JSON. */
    purchaseRegister: Omit<TaxDocument, 'rates'> & { rates: string };
  }
}

export function purchaseTaxRows(purchase: Documents, purchaseId: string): Rows {
  const documents = taxDocumentsOf(purchase, purchaseId);
  return {
    purchaseRegister: documents.map((document) => ({ ...document, rates: JSON.stringify(document.rates) })),
    purchaseTax: documents.flatMap(({ storeId, day, rates }) =>
      rates.flatMap(({ rate, base, taxes }) => {
        const key = { storeId, day, rate: JSON.stringify(rate), parts: taxes.length };
        return [base, ...taxes].map((amount, figure) => ({ ...key, figure, amount }));
      }),
    ),
  };
}

export const purchaseTaxTables: Projection['tables'] = {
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
  purchaseRegister: {
    topic: 'purchasing',
    key: ['storeId', 'day', 'id', 'purchaseId'],
    create: [
      `create table purchaseRegister (
        storeId text not null,
        day text not null,
        id text not null,
        purchaseId text not null,
        type text not null,
        vendorId text not null,
        reference text not null,
        invoiceNumber text not null,
        rates text not null,
        primary key (storeId, day, id, purchaseId)
      )`,
    ],
  },
};
