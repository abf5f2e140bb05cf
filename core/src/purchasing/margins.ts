import { scale } from '../money/arithmetic';

export interface CostChange {
  before: number;
  after: number;
}

/** A margin stays where price and cost move in proportion, whatever the tax. */
export const priceKeepingMargin = (price: number, { before, after }: CostChange) =>
  before > 0 && after > 0 ? scale(price, after, before) : price;
