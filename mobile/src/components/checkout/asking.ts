import type { ScaleLabel } from '@point-sale/core/sales/scale-labels';
import { pickProduct, type Picked, type RatedProduct } from '@point-sale/till/sales/offers';
import { create } from 'zustand';
import { addItem } from '@/stores/cart';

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
export const useQuestions = create<((Picked | UnknownCodeQuestion) & { id: number })[]>(() => []);

export const ask = (question: Picked | UnknownCodeQuestion) =>
  useQuestions.setState((waiting) => [...waiting, { ...question, id: ++asked }], true);

export const closeQuestion = (id: number) =>
  useQuestions.setState((waiting) => waiting.filter((question) => question.id !== id), true);

/** Every way of adding a product ends here, so that none skips its weight or price. */
export function addProduct(product: RatedProduct, qty?: number, label?: ScaleLabel | null): void {
  const picked = pickProduct(product, qty, label);
  if (picked.asksPrice || (product.fractional && picked.qty === undefined)) ask(picked);
  else addItem(picked.item, picked.qty);
}
