import { id, listOf, once, optional, plain, record, usually, usuallyAs } from '../log/layout';
import type { AppliedRate, TaxPart } from '../tax/schemas';
import type { Letterhead, Payment, Sale, SaleLine } from './schemas';

const rate = record<AppliedRate>({
  id,
  name: plain,
  parts: listOf(record<TaxPart>({ name: plain, pct: plain, taxId: optional() })),
  inclusive: plain,
  kind: usually('standard'),
});

const line = record<SaleLine>({
  productId: id,
  name: plain,
  sku: plain,
  unit: plain,
  qty: plain,
  unitPrice: plain,
  unitCost: plain,
  cost: plain,
  rate: once(rate),
  taxes: plain,
  total: usuallyAs('unitPrice'),
  gross: usuallyAs('unitPrice'),
  cartDiscount: usually(0),
  lineDiscount: usually(0),
  discount: usually(null),
  labelPrice: optional(),
  categoryId: optional(id),
});

const letterhead = record<Letterhead>({
  businessName: plain,
  storeName: plain,
  timeZone: plain,
  servedBy: plain,
  taxNumber: usually(''),
  footer: usually(''),
  header: usually(''),
});

const payment = record<Payment>({
  method: plain,
  amount: plain,
  tendered: usually(null),
  takenBy: optional(id),
});

export const saleLayout = record<Sale>({
  number: plain,
  day: plain,
  letterhead,
  lines: listOf(line),
  payments: listOf(payment),
  total: plain,
  taxTotal: plain,
  discountLimit: plain,
  subtotal: usuallyAs('total'),
  drawerId: optional(id),
  cashStep: usually(0),
  rounding: usually(0),
  discountTotal: usually(0),
  discount: usually(null),
  exemption: usually(null),
});
