import { z } from 'zod';
import * as field from '../fields';
import { ONE_UNIT, scale, timesQuantity } from '../money/arithmetic';
import type { Pack } from './schemas';

/** Goods as they are counted at the door: packs, loose units, or both. */
export const count = z.object({ packs: field.quantity.default(0), looseUnits: field.quantity.default(0) });
export type Count = z.input<typeof count>;

export const unitsIn = ({ packs = 0, looseUnits = 0 }: Count, packSize: number) =>
  timesQuantity(packSize, packs) + looseUnits;

/** Whole packs, and the rest loose. A product with no pack is all loose. */
export function countOf(units: number, packSize: number): Required<Count> {
  if (packSize === ONE_UNIT) return { packs: 0, looseUnits: units };
  return { packs: Math.floor(units / packSize) * ONE_UNIT, looseUnits: units % packSize };
}

/** What a pack of another size costs at the same cost for each unit. With no size, that unit cost. */
export const costOfPack = ({ packSize, packCost }: Pack, size = ONE_UNIT) => scale(packCost, size, packSize);

export const wholePacksFor = (units: number, packSize: number) => Math.ceil(units / packSize) * ONE_UNIT;

/** The most packs, to three decimals, that `units` fill. */
export const packsFilledBy = (units: number, packSize: number) => Math.floor((units * ONE_UNIT) / packSize);
