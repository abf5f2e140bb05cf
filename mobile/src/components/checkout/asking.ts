import type { CartItem } from '@point-sale/core/sales/cart';
import type { ProductView } from '@point-sale/till/catalog/product-queries';
import { cartItemOf } from '@point-sale/till/sales/offers';
import { create } from 'zustand';
import { addItem } from '@/stores/cart';

/** A product whose weight or price is yet to be typed. */
export interface ProductQuestion {
  item: CartItem;
  asksPrice: boolean;
  qty?: number;
}

export interface UnknownCodeQuestion {
  code: string;
  qty?: number;
  /** From a scale's label. */
  price?: number;
  /** The manager is leaving for the Product Editor. */
  onLeave?: () => void;
}

let asked = 0;

/** What must be asked before goods go in the cart, in the order of their scans. */
export const useQuestions = create<((ProductQuestion | UnknownCodeQuestion) & { id: number })[]>(() => []);

export const ask = (question: ProductQuestion | UnknownCodeQuestion) =>
  useQuestions.setState((waiting) => [...waiting, { ...question, id: ++asked }], true);

export const closeQuestion = (id: number) =>
  useQuestions.setState((waiting) => waiting.filter((question) => question.id !== id), true);

/** Every way of adding a product ends here, so that none skips its weight or price. */
export function addProduct(product: ProductView, qty?: number): void {
  const [item, { asksPrice, fractional }] = [cartItemOf(product), product];
  if (asksPrice || (fractional && qty === undefined)) ask({ item, asksPrice, qty });
  else addItem(item, qty);
}
