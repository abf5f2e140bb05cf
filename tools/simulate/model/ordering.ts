import { readProductPurchases } from '@point-sale/till/purchasing/listing-queries';
import { listVendorChoices } from '@point-sale/till/purchasing/vendors';
import { listAllProducts, listPurchases } from '../forms';
import { isReversed } from './acts';
import type { Figure, Subject } from './subject';

const isSold = (pair: string) => `that the product and vendor ${pair} go together`;
const sells = (vendorId: string, productId: string) => isSold(`${productId}:${vendorId}`);
const isCancelled = (orderId: string) => `that order ${orderId} is cancelled`;

/** A vendor sells what it has delivered or was listed for. A Cancel stands until someone who knew of it reopens. */
export const ordering: Subject = {
  untouched: false,

  predict(acts) {
    const facts = acts.flatMap((act) => {
      if (act.did === 'receive' && !isReversed(acts, act.id))
        return act.goods.map(({ productId }) => sells(act.vendorId, productId));
      if (act.did === 'edit' && act.form === 'listing') return isSold(act.recordId);
      if (act.did !== 'cancel') return [];
      const undone = acts.some(
        (other) =>
          other.did === 'reopen' &&
          other.orderId === act.orderId &&
          other.knew.some(({ id }) => id === act.id),
      );
      return undone ? [] : isCancelled(act.orderId);
    });
    return new Map(facts.map((fact) => [fact, true]));
  },

  async read(operator) {
    const figures = (await listPurchases(operator)).map(({ id, cancelled }): Figure => [
      isCancelled(id),
      cancelled !== null,
    ]);
    const all = await listVendorChoices(operator);
    for (const product of await listAllProducts(operator)) {
      const { vendors } = await readProductPurchases(operator, product.id);
      for (const { id } of all)
        figures.push([sells(id, product.id), vendors.some(({ vendorId }) => vendorId === id)]);
    }
    return figures;
  },
};
