import { z } from 'zod';
import * as field from '../fields';
import { LIMITS } from '../limits';
import { appliedRate } from '../tax/schemas';

/** Whether a vendor's costs have tax added to them, include it, or carry none. */
export const vendorTaxes = ['added', 'included', 'none'] as const;
export type VendorTax = (typeof vendorTaxes)[number];

const days = z.int().min(0, 'Enter zero or more.').max(365, 'Enter at most 365 days.');

export const vendor = z.object({
  id: field.id,
  name: field.name,
  contactName: field.shortText,
  phone: field.shortText,
  email: field.shortText.regex(/^([^\s@]+@[^\s@]+)?$/, 'Enter an e-mail address.'),
  notes: field.note,
  termsDays: days,
  /** From sending an order to its delivery. */
  leadDays: days,
  daysBetweenOrders: days,
  /** Null follows its last delivery. */
  tax: z.enum(vendorTaxes).nullable(),
  taxNumber: field.shortText,
  /** The vendor that this one was a duplicate of, and whose account it now shares. */
  mergedIntoId: field.id.nullable(),
  archived: z.boolean(),
});
export type Vendor = z.infer<typeof vendor>;

export const weeklyOrders = { leadDays: 0, daysBetweenOrders: 7 };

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

/** What was typed or imported about a product as one vendor sells it. Its instants place it among the deliveries. */
export const listing = z.object({
  id: field.id,
  productId: field.id,
  vendorId: field.id,
  /** The vendor's own. Null until one is given. */
  code: field.shortText.nullable(),
  quote: pack.extend({ packCost: field.unitCost.nullable(), at: field.instant }).nullable(),
  listedAt: field.instant,
  preferredAt: field.instant,
  removedAt: field.instant,
});
export type Listing = z.infer<typeof listing>;

export const packedProduct = pack.extend({
  productId: field.id,
  name: field.name,
  rate: appliedRate.nullable(),
});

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

/** Undoes the Cancels that this tablet knew of. */
export const orderReopened = orderEvent.extend({ cancelIds: field.documentLines(field.id) });
export type OrderReopened = z.infer<typeof orderReopened>;
