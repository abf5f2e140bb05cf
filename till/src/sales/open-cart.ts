import { emptyCart, type Cart, type CartItem } from '@point-sale/core/sales/cart';
import { readProducts, type ProductView } from '../catalog/product-queries';
import { localValue } from '../database/local-values';
import { hasChange } from '../log/changes';
import { topics } from '../log/news';
import type { Operator } from '../operations/operator';

export const storedCart = (storeId: string) => localValue<Cart>(`cart:${storeId}`);

export const cartItemOf = ({ id, name, sku, unit, salePrice, rate }: ProductView): CartItem => ({
  productId: id,
  name,
  sku,
  unit,
  unitPrice: salePrice,
  rate,
});

export async function loadCart({ till, storeId }: Operator): Promise<Cart> {
  const cart = await storedCart(storeId).read(till.db);
  return cart && !(await hasChange(till.db, cart.id)) ? cart : emptyCart(till.newId());
}

export const saveCart = ({ till, storeId }: Operator, cart: Cart) => storedCart(storeId).write(till.db, cart);

/** Today's price and rate of each product. */
export const readOffers = async (operator: Operator, productIds: string[]): Promise<CartItem[]> =>
  productIds.length === 0 ? [] : (await readProducts(operator, productIds)).map(cartItemOf);
readOffers.reads = topics('catalog');
