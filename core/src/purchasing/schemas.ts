import { z } from 'zod';
import * as field from '../fields';
import { LIMITS } from '../limits';
import { paymentMethods } from '../sales/schemas';
import { appliedRate, partTaxes } from '../tax/schemas';

export const vendor = z.object({
  id: field.id,
  name: field.name,
  contactName: field.shortText,
  phone: field.shortText,
  email: field.shortText.regex(/^([^\s@]+@[^\s@]+)?$/, 'Enter an e-mail address.'),
  notes: field.note,
  termsDays: z.int().min(0, 'Enter zero or more.').max(365, 'Enter at most 365 days.'),
  archived: z.boolean(),
});
export type Vendor = z.infer<typeof vendor>;

export const order = z.object({
  id: field.id,
  number: field.documentNumber,
  day: field.day,
  /** A draft may wait for its vendor. */
  vendorId: field.id.nullable(),
  expectedOn: field.day.nullable(),
  note: field.note,
  /** Flagged deliveries that a manager has looked at and kept. */
  keptDeliveryIds: z.array(field.id).max(LIMITS.linesPerDocument),
  /** Edits of the draft that came after it was sent, and that a manager has looked at. */
  reviewedEditIds: z.array(field.id).max(LIMITS.editsPerOrder),
  /** A discarded draft. */
  archived: z.boolean(),
});
export type Order = z.infer<typeof order>;

export const orderStatuses = ['draft', 'ordered', 'partially_received', 'received', 'cancelled'] as const;
export type OrderStatus = (typeof orderStatuses)[number];

/** How a vendor sells a product. `packCost` has four decimals. */
export const pack = z.object({ packSize: field.positiveQuantity, packCost: field.unitCost });
export type Pack = z.infer<typeof pack>;

const packedProduct = pack.extend({ productId: field.id, name: field.name, rate: appliedRate.nullable() });

export const orderLine = packedProduct.extend({
  id: field.id,
  orderId: field.id,
  position: z.int().min(0),
  packs: field.positiveQuantity,
  removed: z.boolean(),
  /** Whether the tablet that last changed it knew that the order was sent. */
  amended: z.boolean(),
});
export type OrderLine = z.infer<typeof orderLine>;

const orderEvent = z.object({ orderId: field.id, vendorId: field.id, day: field.day });

export const orderSent = orderEvent.extend({
  /** The changes of its lines that this tablet knew of, which make the order as it was sent. Null is all of them. */
  lineChangeIds: z.array(field.id).max(LIMITS.editsPerOrder).nullable(),
});
export type OrderSent = z.infer<typeof orderSent>;

export const orderCancelled = orderEvent.extend({
  /** The deliveries that this tablet knew of. */
  deliveryIds: z.array(field.id).max(LIMITS.linesPerDocument),
});
export type OrderCancelled = z.infer<typeof orderCancelled>;

const ledgerFields = {
  vendorId: field.id,
  day: field.day,
  /** The order, or else the first document of the chain: a delivery with no order, or a ledger entry. */
  purchaseId: field.id,
};

const movedGoods = { units: field.positiveQuantity, taxes: partTaxes, total: field.amount };
const TAX_TOO_HIGH = 'The tax cannot be more than the amount.';

const deliveryLine = packedProduct.extend({
  ...movedGoods,
  /** Null for a product that was not ordered. */
  orderLineId: field.id.nullable(),
  /** The units beyond what was outstanding, which the receiver confirmed. */
  excess: field.quantity,
  /** When the goods came, if that was before they were entered. */
  happenedAt: field.instant.nullable(),
  /** The product's last count that this tablet knew of. */
  since: field.instant.nullable(),
  /** This tablet's stock, leaving out this delivery and all that was delivered or returned after `since`. */
  base: z.int(),
});
export type DeliveryLine = z.infer<typeof deliveryLine>;

export const invoice = z
  .object({
    invoiceNumber: field.shortText,
    invoiceTotal: field.amount.nullable(),
    freight: field.amount,
    /** The tax that `freight` includes. */
    freightTax: field.amount,
  })
  .refine(({ freight, freightTax }) => freightTax <= freight, {
    path: ['freightTax'],
    message: TAX_TOO_HIGH,
  });
export type Invoice = z.infer<typeof invoice>;

export const delivery = invoice.safeExtend({
  ...ledgerFields,
  number: field.documentNumber,
  lines: field.documentLines(deliveryLine),
  /** The lines and the freight, whatever the invoice says. */
  total: field.amount,
});
export type Delivery = z.infer<typeof delivery>;

export const returnedUnits = z.object({
  /** Index into the delivery's lines. */
  line: z.int().min(0),
  units: field.positiveQuantity,
  /** How much of that line this tablet knew to be returned already. */
  before: field.quantity,
});
export type ReturnedUnits = z.infer<typeof returnedUnits>;

export const vendorReturn = z.object({
  ...ledgerFields,
  number: field.documentNumber,
  deliveryId: field.id,
  replace: z.boolean(),
  reason: field.note,
  lines: field.documentLines(returnedUnits.extend(movedGoods)),
  total: field.amount,
});

export type VendorReturn = z.infer<typeof vendorReturn>;

export const vendorEntryTypes = ['opening', 'charge', 'creditNote', 'payment', 'vendorRefund'] as const;
export type VendorEntryType = (typeof vendorEntryTypes)[number];

export const movesMoney = (type: VendorEntryType) => type === 'payment' || type === 'vendorRefund';
export const statesTax = (type: VendorEntryType) => type === 'charge' || type === 'creditNote';

export const vendorEntryDetails = z
  .object({
    type: z.enum(vendorEntryTypes),
    day: field.day,
    /** Above zero, except that an opening balance in the shop's favour is negative. */
    amount: field.signedAmount,
    /** The tax that `amount` includes. */
    tax: field.amount,
    method: z.enum(paymentMethods).nullable(),
    reference: field.shortText,
    note: field.note,
  })
  .refine(({ type, amount }) => amount > 0 || (type === 'opening' && amount < 0), {
    path: ['amount'],
    message: 'Enter more than zero.',
  })
  .refine(({ type, amount, tax }) => tax <= (statesTax(type) ? amount : 0), {
    path: ['tax'],
    message: TAX_TOO_HIGH,
  })
  .refine(({ type, method }) => movesMoney(type) === (method !== null), {
    path: ['method'],
    message: 'Choose a method.',
  });

export const vendorEntry = vendorEntryDetails.safeExtend({
  vendorId: ledgerFields.vendorId,
  purchaseId: ledgerFields.purchaseId,
});
export type VendorEntry = z.infer<typeof vendorEntry>;

export const reversal = z.object({
  ...ledgerFields,
  targetId: field.id,
  /** Reverses only the charge or credit that a delivery's invoice total made. */
  differenceOnly: z.boolean(),
  reason: field.reason,
});

export type Reversal = z.infer<typeof reversal>;

/** Another store's ledger entry, as the server shows it to a manager: days and amounts only. */
export const ledgerDigest = z.object({
  ...ledgerFields,
  /** What the document adds to the balance, then its invoice's difference. A reversal has none. */
  amounts: z.array(field.signedAmount).max(2),
  reversesId: field.id.nullable(),
  differenceOnly: z.boolean(),
});
export type LedgerDigest = z.infer<typeof ledgerDigest>;
