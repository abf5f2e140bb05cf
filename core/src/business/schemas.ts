import { z } from 'zod';
import * as field from '../fields';
import { filingRhythm } from '../filing/rhythm';

export const business = z.object({
  id: field.id,
  name: field.name,
  currency: field.currencyCode,
  taxNumber: field.shortText,
  defaultRateId: field.id.nullable(),
  /** Left out until set-up has asked. Read it through `reclaimsTax`. */
  reclaimsTax: z.boolean().optional(),
  /** Left out until Tax returns has asked. */
  filingRhythm: filingRhythm.optional(),
});
export type Business = z.infer<typeof business>;

/** A business that does not reclaim the tax that it pays enters costs as paid, and sees no purchase-tax fields. */
export const reclaimsTax = (business: Pick<Business, 'reclaimsTax'>) => business.reclaimsTax !== false;

export const store = z.object({
  id: field.id,
  name: field.name,
  code: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z0-9]{1,8}$/, 'Use 1 to 8 letters or digits.'),
  timeZone: z.string().min(1, 'Choose a time zone.').max(64),
  defaultRateId: field.id.nullable(),
  active: z.boolean(),
});
export type Store = z.infer<typeof store>;

const IDLE_RANGE = 'Enter 1 to 60 minutes.';

/** Its id is the store's. */
export const storeSettings = z.object({
  id: field.id,
  receiptHeader: field.note,
  receiptFooter: field.note,
  idleLockMin: z.int().min(1, IDLE_RANGE).max(60, IDLE_RANGE),
  maxCashierDiscountPct: field.percent,
  /** Cash is rounded to a multiple of this; 0 turns rounding off. */
  cashStep: field.amount,
  /** A barcode that no product has can be sold at a typed price. */
  sellsUnknownCodes: z.boolean(),
  /** What the barcodes of the store's scales hold. A `wholePrice` has no decimals. */
  scaleLabels: z.enum(['off', 'weight', 'price', 'wholePrice']),
  /** Each tablet's cash is counted in and out. */
  usesDrawer: z.boolean(),
});
export type StoreSettings = z.infer<typeof storeSettings>;
