import { byId } from '@point-sale/core/collections';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import type { Cart } from '@point-sale/core/sales/cart';
import { priceCart } from '@point-sale/core/sales/pricing';
import type { Discount, PaymentMethod } from '@point-sale/core/sales/schemas';
import { cashStepFor, dueBy } from '@point-sale/core/sales/settlement';
import { readProducts } from '@point-sale/till/catalog/product-queries';
import { readWorkplace, type Operator } from '@point-sale/till/operations/operator';
import { cartItemOf } from '@point-sale/till/sales/offers';
import { newCart } from '@point-sale/till/sales/open-cart';
import { sell } from '@point-sale/till/sales/sell';

export interface WantedLine {
  productId: string;
  qty?: number;
  discount?: Discount | null;
}

export async function fillCart(
  operator: Operator,
  wanted: WantedLine[],
  extras: Partial<Cart> = {},
): Promise<Cart> {
  const cart = newCart(operator);
  const products = byId(
    await readProducts(
      operator,
      wanted.map(({ productId }) => productId),
    ),
  );
  const lines = wanted.map(({ productId, qty = ONE_UNIT, discount = null }) => {
    const product = products.get(productId);
    if (!product) throw new Error(`No product ${productId} in this store.`);
    return { ...cartItemOf(product), key: productId, qty, discount };
  });
  return { ...cart, lines, ...extras };
}

/** Sells the lines for the exact amount, and returns the sale's id. */
export async function ringUp(
  operator: Operator,
  wanted: WantedLine[],
  { method = 'cash', ...extras }: Partial<Cart> & { method?: PaymentMethod } = {},
): Promise<string> {
  const cart = await fillCart(operator, wanted, extras);
  const { total } = priceCart(cart);
  const { settings } = await readWorkplace(operator);
  const amount = dueBy(method, total, cashStepFor(total, settings.cashStep));
  await sell(operator, cart, total > 0 ? [{ method, amount }] : []);
  return cart.id;
}
