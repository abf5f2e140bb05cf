import { byId } from '@point-sale/core/collections';
import { emptyCart, type Cart, type CartItem } from '@point-sale/core/sales/cart';
import type { Operator } from '../access/operator';
import { readProducts, type ProductView } from '../catalog/product-queries';
import { localValue } from '../database/local-values';
import { hasChange } from '../log/changes';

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

/** Today's offer for each of the cart's products whose price, rate or name is no longer the cart's. */
export async function changedItems(operator: Operator, cart: Cart): Promise<CartItem[]> {
  if (cart.lines.length === 0) return [];
  const products = byId(
    await readProducts(
      operator,
      cart.lines.map(({ productId }) => productId),
    ),
  );
  return cart.lines.flatMap((line) => {
    const product = products.get(line.productId);
    const item = product && cartItemOf(product);
    return item && JSON.stringify({ ...line, ...item }) !== JSON.stringify(line) ? item : [];
  });
}
