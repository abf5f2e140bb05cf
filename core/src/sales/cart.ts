import { LIMITS } from '../limits';
import { ONE_UNIT } from '../money/arithmetic';
import { Refusal } from '../refusal';
import { discountLevels } from './approval';
import { priceCart } from './pricing';
import type { Discount, SaleLine } from './schemas';
import type { Tender } from './settlement';

/** A product as it is being offered: the sale is made at this price and rate. */
export type CartItem = Pick<SaleLine, 'name' | 'sku' | 'unit' | 'unitPrice' | 'rate'> & { productId: string };
export type CartLine = CartItem & Pick<SaleLine, 'qty' | 'discount'>;

export interface Approval {
  approverId: string;
  /** The combined discount that the manager saw on each product. */
  levels: Record<string, number>;
  exemption: string | null;
}

export interface Cart {
  /** Becomes the sale's id, so that charging one cart twice makes one sale. */
  id: string;
  lines: CartLine[];
  discount: Discount | null;
  exemption: string | null;
  approval: Approval | null;
  /** The parts of a split payment that have been taken so far. */
  tenders: Tender[];
}

export const emptyCart = (id: string): Cart => ({
  id,
  lines: [],
  discount: null,
  exemption: null,
  approval: null,
  tenders: [],
});

export function changeLine(cart: Cart, productId: string, edit: Partial<CartLine>): Cart {
  if ((edit.qty ?? 0) > LIMITS.quantity) throw new Refusal('tooLarge', 'That number is too large.').at('qty');
  const lines = cart.lines
    .map((line) => (line.productId === productId ? { ...line, ...edit } : line))
    .filter((line) => line.qty > 0);
  // An emptied cart must not hand its discount or exemption to the next customer. Money taken stays in view.
  return lines.length > 0 ? { ...cart, lines } : { ...emptyCart(cart.id), tenders: cart.tenders };
}

export function addToCart(cart: Cart, item: CartItem, qty = ONE_UNIT): Cart {
  const existing = cart.lines.find((line) => line.productId === item.productId);
  if (existing) return changeLine(cart, item.productId, { qty: existing.qty + qty });
  if (cart.lines.length >= LIMITS.linesPerDocument) {
    throw new Refusal('tooManyLines', 'A sale holds at most {{most}} lines.', {
      most: LIMITS.linesPerDocument,
    });
  }
  return { ...cart, lines: [...cart.lines, { ...item, qty, discount: null }] };
}

/** Brings lines up to today's `offers`. `before` holds, as they were, the lines whose price or rate changed. */
export function repriceCart(cart: Cart, offers: readonly CartItem[]): { cart: Cart; before: CartLine[] } {
  const offered = new Map(offers.map((item) => [item.productId, item]));
  const current = (line: CartLine) => ({ ...line, ...offered.get(line.productId) });
  const charged = ({ unitPrice, rate }: CartLine) => JSON.stringify([unitPrice, rate]);
  const before = cart.lines.filter((line) => charged(line) !== charged(current(line)));
  return { cart: before.length > 0 ? { ...cart, lines: cart.lines.map(current) } : cart, before };
}

function levelsByProduct(cart: Cart): [productId: string, level: number][] {
  const levels = discountLevels(priceCart(cart));
  return cart.lines.map((line, index) => [line.productId, levels[index] ?? 0]);
}

export const approveCart = (cart: Cart, approverId: string): Cart => ({
  ...cart,
  approval: { approverId, levels: Object.fromEntries(levelsByProduct(cart)), exemption: cart.exemption },
});

/** What a cashier's cart still needs a manager for, if anything. */
export function missingApproval(cart: Cart, discountLimit: number): 'exemption' | 'discount' | null {
  if (cart.exemption !== null && cart.exemption !== cart.approval?.exemption) return 'exemption';
  const allowed = (productId: string) => Math.max(discountLimit, cart.approval?.levels[productId] ?? 0);
  return levelsByProduct(cart).some(([productId, level]) => level > allowed(productId)) ? 'discount' : null;
}
