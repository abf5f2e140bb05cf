import { z } from 'zod';
import * as field from '../fields';

export const adjustmentReasons = ['count', 'damage', 'theft', 'return'] as const;
export type AdjustmentReason = (typeof adjustmentReasons)[number];
export type MovementReason = AdjustmentReason | 'sale' | 'refund' | 'void' | 'receive' | 'vendorReturn';

export const lossReasons = ['damage', 'theft', 'count'] as const;
export type LossReason = (typeof lossReasons)[number];

export const stockAdjustment = z.object({
  productId: field.id,
  delta: field.signedQuantity.refine((delta) => delta !== 0, 'Enter a change other than zero.'),
  reason: z.enum(adjustmentReasons),
  note: field.note,
  /** The product's cost at the time, which values a loss. Opening stock and the first release have none. */
  unitCost: field.unitCost.optional(),
});
export type StockAdjustment = z.infer<typeof stockAdjustment>;

/** States the figure counted. Its size is whatever brings stock to that figure, however late earlier movements arrive. */
export const stockCount = stockAdjustment.omit({ delta: true }).extend({
  counted: field.signedQuantity,
  /** For a line of a count sheet: its place among the movements, from when it was counted. */
  happenedAt: field.instant.optional(),
});
export type StockCount = z.infer<typeof stockCount>;

/** A cost typed in the Product Editor. The moving average starts again from it. */
export const typedCost = z.object({ productId: field.id, unitCost: field.unitCost });
export type TypedCost = z.infer<typeof typedCost>;
