import { z } from 'zod';
import * as field from '../fields';
import { paymentMethods } from '../sales/schemas';
import { appliedRate, partTaxes } from '../tax/schemas';

export const vendor = z.object({
  id: field.id,
  name: field.name,
  contactName: field.shortText,
  phone: field.shortText,
  email: field.shortText,
  notes: field.note,
  termsDays: z.int().min(0, 'Enter zero or more.').max(365, 'Enter at most 365 days.'),
  archived: z.boolean(),
});
export type Vendor = z.infer<typeof vendor>;

export const order = z.object({
  id: field.id,
  number: field.documentNumber,
  day: field.day,
  vendorId: field.id,
  expectedOn: field.day.nullable(),
  note: field.note,
  archived: z.boolean(),
});
export type Order = z.infer<typeof order>;

const packedProduct = {
  productId: field.id,
  name: field.name,
  packSize: field.positiveQuantity,
  packCost: field.unitCost,
  rate: appliedRate.nullable(),
};

export const orderLine = z.object({
  ...packedProduct,
  id: field.id,
  orderId: field.id,
  position: z.int().min(0),
  packs: field.positiveQuantity,
  removed: z.boolean(),
});
export type OrderLine = z.infer<typeof orderLine>;

/** An order's Send or Cancel. */
export const orderEvent = z.object({ orderId: field.id, day: field.day });

const ledgerFields = {
  vendorId: field.id,
  day: field.day,
  /** The order, or else the first document of the chain: a delivery with no order, or a ledger entry. */
  purchaseId: field.id,
};

const movedGoods = { units: field.positiveQuantity, taxes: partTaxes, total: field.amount };

export const delivery = z.object({
  ...ledgerFields,
  number: field.documentNumber,
  invoiceNumber: field.shortText,
  invoiceTotal: field.amount.nullable(),
  freight: field.amount,
  freightTax: field.amount,
  lines: field.documentLines(
    z.object({ ...packedProduct, ...movedGoods, orderLineId: field.id.nullable(), base: z.int() }),
  ),
  total: field.amount,
});
export type Delivery = z.infer<typeof delivery>;

export const vendorReturn = z.object({
  ...ledgerFields,
  number: field.documentNumber,
  deliveryId: field.id,
  replace: z.boolean(),
  reason: field.note,
  lines: field.documentLines(z.object({ ...movedGoods, line: z.int().min(0), before: field.quantity })),
  total: field.amount,
});
export type VendorReturn = z.infer<typeof vendorReturn>;

export const vendorEntryTypes = ['opening', 'charge', 'creditNote', 'payment', 'vendorRefund'] as const;

export const vendorEntry = z.object({
  ...ledgerFields,
  type: z.enum(vendorEntryTypes),
  amount: field.signedAmount,
  tax: field.amount,
  method: z.enum(paymentMethods).nullable(),
  reference: field.shortText,
  note: field.note,
});
export type VendorEntry = z.infer<typeof vendorEntry>;

export const reversal = z.object({ ...ledgerFields, targetId: field.id, reason: field.reason });

/** Another store's ledger entry, as the server shows it to a manager: days and amounts only. */
export const ledgerDigest = z.object({
  ...ledgerFields,
  amounts: z.array(field.signedAmount),
  reversesId: field.id.nullable(),
});
