import { listSales, readSale } from '@point-sale/till/sales/history';
import type { Figure, Subject } from './subject';

/** A sale is made out to the buyer of its latest tax invoice, and to nobody if it has none. */
export const taxInvoices: Subject = {
  untouched: null,

  predict: (acts) =>
    new Map(
      acts.flatMap((act): Figure[] =>
        act.did === 'invoiceBuyer' ? [[`buyer of ${act.saleId}`, act.buyer]] : [],
      ),
    ),

  async read(operator) {
    const figures: Figure[] = [];
    for (const { id } of await listSales(operator, { limit: 10_000 })) {
      figures.push([`buyer of ${id}`, (await readSale(operator, id))?.taxInvoice?.data.buyer ?? null]);
    }
    return figures;
  },
};
