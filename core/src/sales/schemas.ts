import { z } from 'zod';
import * as field from '../fields';
import { LIMITS } from '../limits';
import { HUNDRED_PERCENT } from '../money/arithmetic';
import { appliedRate, partTaxes } from '../tax/schemas';

export const paymentMethods = ['cash', 'card', 'wallet', 'other'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];
export type SaleStatus = 'completed' | 'voided' | 'refunded' | 'partially_refunded';

/** More than the whole is the whole, as it is for a fixed amount. */
const discountPercent = z
  .number()
  .transform((percent) => Math.min(percent, HUNDRED_PERCENT))
  .pipe(field.percent);

export const discount = z.union([z.object({ percent: discountPercent }), z.object({ amount: field.amount })]);
export type Discount = z.infer<typeof discount>;

const payout = z.object({ method: z.enum(paymentMethods), amount: field.amount });
export type Payout = z.infer<typeof payout>;

const payment = payout.extend({
  /** Cash only. The change is `tendered − amount`. */
  tendered: field.amount.nullable(),
  /** Who took it, if not the cashier who finished the sale. */
  takenBy: field.id.optional(),
});
export type Payment = z.infer<typeof payment>;

/** What a receipt says about the shop, kept with the document so that a reprint never changes. */
const letterhead = z.object({
  businessName: field.name,
  storeName: field.name,
  taxNumber: field.shortText,
  header: field.note,
  footer: field.note,
  timeZone: z.string().max(64),
  servedBy: field.name,
});
export type Letterhead = z.infer<typeof letterhead>;

/** The drawer that was open on its tablet, if any. */
const drawerId = field.id.optional();

const receiptFields = {
  number: field.documentNumber,
  day: field.day,
  letterhead,
  /** The reason or certificate number of an exempt sale. */
  exemption: field.reason.nullable(),
  taxTotal: field.amount,
  /** Without cash rounding. */
  total: field.amount,
  cashStep: field.amount,
  rounding: field.signedAmount,
  drawerId,
};

const lineFields = {
  /** Null for goods that were sold under a barcode that no product had. */
  productId: field.id.nullable(),
  name: field.name,
  qty: field.positiveQuantity,
  rate: appliedRate.nullable(),
  taxes: partTaxes,
  total: field.amount,
  /** Of the whole line, in minor units. */
  cost: field.amount,
};

const saleLine = z.object({
  ...lineFields,
  /** With no product: the barcode that was scanned. */
  sku: field.shortText,
  /** With no product: the category that gave the line its rate. */
  categoryId: field.id.optional(),
  unit: field.shortText,
  unitPrice: field.amount,
  /** What a scale's label printed. It is charged in place of quantity times price. */
  labelPrice: field.amount.optional(),
  unitCost: field.unitCost,
  discount: discount.nullable(),
  gross: field.amount,
  lineDiscount: field.amount,
  cartDiscount: field.amount,
});
export type SaleLine = z.infer<typeof saleLine>;

export const sale = z.object({
  ...receiptFields,
  lines: field.documentLines(saleLine),
  discount: discount.nullable(),
  /** The cashier limit that was in force. */
  discountLimit: field.percent,
  subtotal: field.amount,
  discountTotal: field.amount,
  payments: z.array(payment).max(LIMITS.paymentsPerSale, `Use at most ${LIMITS.paymentsPerSale} payments.`),
});
export type Sale = z.infer<typeof sale>;

const refundLine = z.object({
  ...lineFields,
  /** Index into the sale's lines. */
  line: z.int().min(0),
  /** How much of that line this tablet knew to be refunded already. */
  before: field.quantity,
});
export type RefundLine = z.infer<typeof refundLine>;

export const refund = z.object({
  ...receiptFields,
  saleId: field.id,
  saleNumber: field.documentNumber,
  lines: field.documentLines(refundLine),
  /** How the money went back, cash last. */
  payments: z.array(payout).max(paymentMethods.length),
  /** What this tablet knew the sale's refunds to have paid out. Null if it was made with no limit on that. */
  paidBefore: field.amount.nullable(),
  /** The goods were damaged, and left stock again as they came back. */
  writtenOff: z.boolean(),
  reason: field.note,
});
export type Refund = z.infer<typeof refund>;

export const saleVoid = z.object({ saleId: field.id, day: field.day, reason: field.note, drawerId });
export type SaleVoid = z.infer<typeof saleVoid>;
