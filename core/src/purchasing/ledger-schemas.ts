import { z } from 'zod';
import * as field from '../fields';
import { LIMITS } from '../limits';
import { discount, paymentMethods } from '../sales/schemas';
import { appliedRate, partTaxes, TAX_TOO_HIGH } from '../tax/schemas';
import { packedProduct } from './schemas';

const ledgerFields = {
  vendorId: field.id,
  day: field.day,
  /** The order, or else the first document of the chain: a delivery with no order, an invoice or a ledger entry. */
  purchaseId: field.id,
};

const upToALineEach = <Item extends z.ZodType>(item: Item) => z.array(item).max(LIMITS.linesPerDocument);
const ids = upToALineEach(field.id);

/** For a document that also bears on other purchases than its own. */
const joiningFields = { ...ledgerFields, otherPurchaseIds: ids };

const movedGoods = { units: field.positiveQuantity, taxes: partTaxes, total: field.amount };

const deliveryLine = packedProduct.extend({
  ...movedGoods,
  /** Units that came besides, at no charge. They do not count towards the order. */
  free: field.quantity,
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

export const delivery = z
  .object({
    ...ledgerFields,
    number: field.documentNumber,
    lines: field.documentLines(deliveryLine),
    freight: field.amount,
    /** The lines and the freight, whatever the invoice says. */
    total: field.amount,
    /** What was copied from the vendor's invoice where none was entered. `freight` includes `freightTax`. */
    invoiceNote: z
      .object({ number: field.shortText, total: field.amount.nullable(), freightTax: field.amount })
      .nullable(),
  })
  .refine(({ freight, invoiceNote }) => (invoiceNote?.freightTax ?? 0) <= freight, TAX_TOO_HIGH);
export type Delivery = z.infer<typeof delivery>;

const invoiceLine = deliveryLine
  .pick({ productId: true, name: true, units: true, free: true, packSize: true, packCost: true, rate: true })
  .extend({
    deliveryId: field.id,
    /** Index into the delivery's lines. */
    line: z.int().min(0),
    discount: discount.nullable(),
  });

const freight = z.object({ amount: field.amount, rate: appliedRate.nullable() });

/** What the vendor's paper says. Every other figure of an invoice follows from it. */
export const invoiceTerms = z.object({
  lines: field.documentLines(invoiceLine),
  discount: discount.nullable(),
  freight,
  /** A tax as printed, with the names that its parts have in this invoice's rates. */
  printedTaxes: upToALineEach(z.object({ names: upToALineEach(field.name), amount: field.amount })),
  /** Null if the total was not typed. */
  printedTotal: field.amount.nullable(),
});
export type InvoiceTerms = z.infer<typeof invoiceTerms>;

const taxed = { taxes: partTaxes, total: field.amount };

export const invoice = invoiceTerms.extend({
  ...joiningFields,
  number: field.shortText.min(1, 'Enter the invoice’s number.'),
  dueDay: field.day,
  photo: field.photoHash.nullable(),
  /** The invoice that this one corrects, and so withdraws. */
  replacesId: field.id.nullable(),
  lines: field.documentLines(
    invoiceLine.extend({
      gross: field.amount,
      lineDiscount: field.amount,
      cartDiscount: field.amount,
      ...taxed,
    }),
  ),
  freight: freight.extend(taxed),
  taxTotal: field.amount,
  /** What the printed total has beyond the lines and freight. It is owed, and is neither tax nor cost. */
  remainder: field.signedAmount,
  total: field.amount,
});
export type Invoice = z.infer<typeof invoice>;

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
  /** Its lines keep their `before` even if an earlier return is reversed. */
  keepsShare: z.literal(true).optional(),
});
export type VendorReturn = z.infer<typeof vendorReturn>;

export const vendorEntryTypes = ['opening', 'charge', 'creditNote', 'payment', 'vendorRefund'] as const;
export type VendorEntryType = (typeof vendorEntryTypes)[number];

export const movesMoney = (type: VendorEntryType) => type === 'payment' || type === 'vendorRefund';
export const statesTax = (type: VendorEntryType): type is 'charge' | 'creditNote' =>
  type === 'charge' || type === 'creditNote';

/** The returns that a credit note is for, each with what it credited when the note was entered. */
const creditedReturns = upToALineEach(z.object({ id: field.id, purchaseId: field.id, total: field.amount }));

/** The debts that a credit names, an invoice by its deliveries. Null is the delivery just before it in its purchase. */
const settles = ids.nullable();

export const vendorEntry = z
  .object({
    ...joiningFields,
    type: z.enum(vendorEntryTypes),
    /** Above zero, except that an opening balance in the shop's favour is negative. */
    amount: field.signedAmount,
    rate: appliedRate.nullable(),
    /** The tax that `taxableAmount` includes, for each part of the rate. With no rate, one sum or nothing. */
    taxes: z.array(field.signedAmount).max(LIMITS.partsPerRate),
    method: z.enum(paymentMethods).nullable(),
    reference: field.shortText,
    note: field.note,
    settles,
    returns: creditedReturns,
    /** What a credit note takes off invoices' remainders, each invoice named by its first delivery. */
    clears: upToALineEach(z.object({ deliveryId: field.id, amount: field.positiveAmount })),
  })
  .refine(({ type, amount }) => amount > 0 || (type === 'opening' && amount < 0), {
    path: ['amount'],
    message: 'Enter more than zero.',
  })
  .refine(({ type, method }) => movesMoney(type) === (method !== null), {
    path: ['method'],
    message: 'Choose a method.',
  })
  .refine(
    ({ type, returns, clears }) => type === 'creditNote' || returns.length + clears.length === 0,
    'Only a credit note can be for returns or a shortage.',
  );
export type VendorEntry = z.infer<typeof vendorEntry>;

/** Of an invoice, this is its withdrawal. */
export const reversal = z.object({
  ...joiningFields,
  targetId: field.id,
  /** Reverses only the charge or credit that the total in a delivery's `invoiceNote` made. */
  differenceOnly: z.boolean(),
  reason: field.reason,
});
export type Reversal = z.infer<typeof reversal>;

/** Gives a rate to tax that a delivery's freight or a ledger entry stated as one sum. */
export const taxAssignment = z.object({ purchaseId: field.id, targetId: field.id, rate: appliedRate });
export type TaxAssignment = z.infer<typeof taxAssignment>;

/** Two documents or two vendors that look alike, and that a manager has said are both real. */
export const keptApart = z.object({ ids: z.array(field.id).length(2) });
export type KeptApart = z.infer<typeof keptApart>;

/** Another store's ledger entry, as the server shows it to a manager: days, amounts and ids only. */
export const ledgerDigest = z.object({
  ...joiningFields,
  /** What the document adds to the balance, then its invoice note's difference. A reversal has none. */
  amounts: z.array(field.signedAmount).max(2),
  reversesId: field.id.nullable(),
  differenceOnly: z.boolean(),
  /** An invoice's due day, and the deliveries that it stands for. */
  dueDay: field.day.nullable(),
  holds: ids,
  settles,
  returns: creditedReturns,
  /** By how much the change moved what returns add to the balance, which their lines would otherwise have to tell. */
  restates: z.array(z.object({ id: field.id, by: field.signedAmount })),
});
export type LedgerDigest = z.infer<typeof ledgerDigest>;
