import { z } from 'zod';
import * as field from '../fields';

/** Starts one tablet's drawer for a day or a shift. `id` and `tabletId` are its change's. */
export const drawerOpening = z.object({
  id: field.id,
  tabletId: field.id,
  letters: field.shortText,
  day: field.day,
  float: field.amount,
  /** Cash that was in the drawer already for sales that had yet to be finished. */
  unfinished: field.amount,
});
export type DrawerOpening = z.infer<typeof drawerOpening>;

export const cashMovement = z.object({
  drawerId: field.id,
  /** Negative for cash that went out. */
  amount: field.signedAmount.refine((amount) => amount !== 0, 'Enter more than zero.'),
  reason: field.reason,
  /** The document that the cash was for. */
  source: z.object({ kind: z.enum(['vendorEntry', 'expense']), id: field.id }).nullable(),
});
export type CashMovement = z.infer<typeof cashMovement>;

const count = z.int().min(0);

/** Each method's figure is after refunds. Voiding another drawer's sale takes it off this one. */
export const drawerTakings = z.object({
  saleCount: count,
  refundCount: count,
  voidCount: count,
  sold: field.signedAmount,
  refunded: field.signedAmount,
  discounts: field.signedAmount,
  tax: field.signedAmount,
  cash: field.signedAmount,
  card: field.signedAmount,
  wallet: field.signedAmount,
  other: field.signedAmount,
});

/** It keeps the figures that the count was held against, so that its summary never changes. */
export const drawerClosing = z.object({
  drawerId: field.id,
  counted: field.amount,
  expected: field.signedAmount,
  takings: drawerTakings,
  movements: field.atMostOneDocument(z.array(z.object({ id: field.id, amount: field.signedAmount }))),
  /** Cash that had been taken for sales that were not finished yet. */
  unfinished: field.amount,
  note: field.note,
});
export type DrawerClosing = z.infer<typeof drawerClosing>;
