import { isMeasure } from '@point-sale/core/catalog/units';
import { emptyCart, type Cart } from '@point-sale/core/sales/cart';
import type { Carts, HeldCart } from '@point-sale/core/sales/holding';
import { localValue } from '../database/local-values';
import { hasChange } from '../log/changes';
import type { Operator } from '../operations/operator';

export const storedCart = (storeId: string) => localValue<Cart>(`cart:${storeId}`);
const heldCarts = (storeId: string) => localValue<HeldCart[]>(`heldCarts:${storeId}`);

export const newCart = ({ till }: Operator) => emptyCart(till.newId(), till.clock.now());

/** Release 0.1.0 kept no amounts with an approval, so its discounts are asked for again. */
const fromRelease = (cart: Cart): Cart => ({
  ...cart,
  startedAt: 0,
  lines: cart.lines.map((line) => ({
    ...line,
    key: String(line.productId),
    fractional: isMeasure(line.unit),
  })),
  approval: cart.approval && { ...cart.approval, discounts: {} },
});

/**
 * Null if it has been sold. It gets a new id, because a database that lost its tail can bring back a cart whose sale
 * only the server still has, and a second sale under that id would be dropped.
 */
async function reopen({ till }: Operator, stored: Cart | null): Promise<Cart | null> {
  if (!stored || (await hasChange(till.db, stored.id))) return null;
  return { ...(stored.startedAt === undefined ? fromRelease(stored) : stored), id: till.newId() };
}

export const loadCart = async (operator: Operator) =>
  (await reopen(operator, await storedCart(operator.storeId).read(operator.till.db))) ?? newCart(operator);

export async function loadCarts(operator: Operator): Promise<Carts> {
  const held: HeldCart[] = [];
  for (const stored of (await heldCarts(operator.storeId).read(operator.till.db)) ?? []) {
    const cart = await reopen(operator, stored.cart);
    if (cart) held.push({ ...stored, cart });
  }
  return { cart: await loadCart(operator), held };
}

export const saveCart = ({ till, storeId }: Operator, cart: Cart) => storedCart(storeId).write(till.db, cart);

/** Together, so that a power cut leaves no cart both open and held, or neither. */
export const saveCarts = ({ till, storeId }: Operator, { cart, held }: Carts) =>
  till.db.transaction().execute(async (db) => {
    await storedCart(storeId).write(db, cart);
    await heldCarts(storeId).write(db, held);
  });
