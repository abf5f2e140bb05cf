import { LIMITS } from '../limits';
import { ONE_UNIT } from '../money/arithmetic';
import { Refusal } from '../refusal';
import type { Discount, SaleLine } from './schemas';
import type { Tender } from './settlement';

/** Goods as they are being offered: the sale is made at this price and rate. */
export interface CartItem extends Pick<
  SaleLine,
  'productId' | 'categoryId' | 'name' | 'sku' | 'unit' | 'unitPrice' | 'labelPrice' | 'rate'
> {
  fractional?: boolean;
  archived?: boolean;
  /** The price was typed or read from a label, so the catalog's does not replace it. */
  ownPrice?: boolean;
  /** A pack from a scale, which gets a line to itself. */
  labelled?: boolean;
}

export interface CartLine extends CartItem, Pick<SaleLine, 'qty' | 'discount'> {
  /** Unique in its cart. For a product at its shelf price, the product's id. */
  key: string;
}

export interface CombinedDiscount {
  /** As a percentage, rounded up so that comparing with a limit is exact. */
  level: number;
  amount: number;
}

export interface Approval {
  approverId: string;
  /** What the manager saw, by each line's key. */
  discounts: Record<string, CombinedDiscount>;
  exemption: string | null;
}

export interface Cart {
  /** Becomes the sale's id, so that charging one cart twice makes one sale. */
  id: string;
  /** None of its rates was looked up before this. */
  startedAt: number;
  lines: CartLine[];
  discount: Discount | null;
  exemption: string | null;
  approval: Approval | null;
  /** The parts of a split payment that have been taken so far. */
  tenders: Tender[];
}

export const emptyCart = (id: string, startedAt: number): Cart => ({
  id,
  startedAt,
  lines: [],
  discount: null,
  exemption: null,
  approval: null,
  tenders: [],
});

export const clearCart = ({ id, startedAt }: Cart) => emptyCart(id, startedAt);

export const isInUse = ({ lines, tenders }: Cart) => lines.length + tenders.length > 0;

export function requireSellable(
  { name, fractional }: Pick<CartItem, 'name' | 'fractional'>,
  qty: number,
): void {
  if (qty > LIMITS.quantity) throw new Refusal('tooLarge', 'That number is too large.').at('qty');
  if (!fractional && qty % ONE_UNIT !== 0)
    throw new Refusal('soldWhole', '{{name}} is sold in whole units.', { name }, 'qty');
}

export function changeLine(cart: Cart, key: string, edit: Partial<Pick<CartLine, 'qty' | 'discount'>>): Cart {
  const lines = cart.lines.map((line) => {
    if (line.key !== key) return line;
    const changed = { ...line, ...edit };
    if (changed.qty === line.qty) return changed;
    if (line.labelPrice !== undefined)
      throw new Refusal('labelled', 'The label sets this quantity.').at('qty');
    requireSellable(line, changed.qty);
    return changed;
  });
  return { ...cart, lines };
}

/** An emptied cart hands nothing to the next customer: no discount, no exemption, and above all no payment. */
export function removeLine(cart: Cart, key: string): Cart {
  const lines = cart.lines.filter((line) => line.key !== key);
  if (lines.length > 0) return { ...cart, lines };
  if (cart.tenders.length > 0) throw new Refusal('paymentTaken', 'Hand back what has been paid first.');
  return clearCart(cart);
}

/** Undoes `removeLine`, given the cart as it was before, and keeps whatever was added since. */
export function restoreLine(cart: Cart, before: Cart, key: string): Cart {
  if (cart.id !== before.id || cart.lines.some((line) => line.key === key)) return cart;
  if (cart.lines.length === 0) return before.lines.length === 1 ? before : cart;
  const place = before.lines.findIndex((line) => line.key === key);
  const lines = [...cart.lines];
  lines.splice(place, 0, ...before.lines.slice(place, place + 1));
  return { ...cart, lines };
}

function keyFor({ lines }: Cart, item: CartItem, qty: number): string {
  const goods = item.productId ?? `${item.sku} in ${item.categoryId}`;
  if (!item.labelled) return item.ownPrice ? `${goods} at ${item.unitPrice}` : goods;
  for (let pack = 1; ; pack++) {
    const key = `${goods} pack ${pack} of ${qty}`;
    if (lines.every((line) => line.key !== key)) return key;
  }
}

export function addToCart(cart: Cart, item: CartItem, qty = ONE_UNIT): Cart {
  requireSellable(item, qty);
  const key = keyFor(cart, item, qty);
  const existing = cart.lines.find((line) => line.key === key);
  if (existing) return changeLine(cart, key, { qty: existing.qty + qty });
  if (cart.lines.length >= LIMITS.linesPerDocument) {
    throw new Refusal('tooManyLines', 'A sale holds at most {{most}} lines.', {
      most: LIMITS.linesPerDocument,
    });
  }
  return { ...cart, lines: [...cart.lines, { ...item, key, qty, discount: null }] };
}

/** A product as it is today or, with no product, a category's rate. */
export type Offer = Partial<CartItem> & Pick<CartItem, 'productId' | 'rate'>;

const offeredBy = ({ productId, categoryId }: Offer) => productId ?? categoryId;

/** Brings lines up to today's `offers`. `before` holds, as they were, the lines whose price or rate changed. */
export function repriceCart(cart: Cart, offers: readonly Offer[]): { cart: Cart; before: CartLine[] } {
  const offered = new Map(offers.map((offer) => [offeredBy(offer), offer]));
  const current = (line: CartLine) => ({
    ...line,
    ...offered.get(offeredBy(line)),
    ...(line.ownPrice && { unitPrice: line.unitPrice }),
  });
  const changedIn = (terms: (line: CartLine) => unknown[]) =>
    cart.lines.filter((line) => JSON.stringify(terms(line)) !== JSON.stringify(terms(current(line))));
  const before = changedIn(({ unitPrice, rate }) => [unitPrice, rate]);
  const differs =
    before.length + changedIn(({ archived, fractional }) => [!archived, !fractional]).length > 0;
  return { cart: differs ? { ...cart, lines: cart.lines.map(current) } : cart, before };
}
