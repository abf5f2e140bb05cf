import type { Operator } from '@point-sale/till/operations/operator';
import type { SavedAct } from './acts';

export type Figure = readonly [name: string, value: unknown];

/** One side of the shop, worked out twice. */
export interface Subject {
  /** From the acts alone, in the order they were made, and with none of the product's code. */
  predict: (acts: readonly SavedAct[]) => ReadonlyMap<string, unknown>;
  /** What the screens show in the operator's store. */
  read: (operator: Operator) => Promise<Figure[]>;
  /** What a figure must be if no act touched it. Left out, it can be anything. */
  untouched?: unknown;
}

export const addTo = (sums: Map<string, number>, name: string, amount: number) =>
  sums.set(name, (sums.get(name) ?? 0) + amount);
