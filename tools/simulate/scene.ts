import type { Operator } from '@point-sale/till/operations/operator';
import type { Intend } from './journal';
import type { Random } from './random';
import type { Shop } from './shop';

/** What a user's operation works with. */
export interface Scene {
  operator: Operator;
  random: Random;
  shop: Shop;
  intend: Intend;
}

export type Operation = (scene: Scene) => Promise<unknown>;
