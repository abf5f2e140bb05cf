import { withoutUsual, type Layout } from '../log/layout';
import { lengthenUuid, shortenUuid } from '../log/short-uuid';
import { isSameRate } from '../tax/same-rate';
import type { AppliedRate, TaxPart } from '../tax/schemas';
import type { Letterhead, Payment, Sale, SaleLine } from './schemas';

const packPart = ({ name, pct, taxId }: TaxPart) => withoutUsual([name, pct, taxId ?? null], [null]);

const unpackPart = ([name, pct, taxId = null]: ReturnType<typeof packPart>): TaxPart =>
  taxId === null ? { name, pct } : { name, pct, taxId };

/** A rate is spelled out the first time that a sale has it, and after that given by its place in `seen`. */
function packRate(rate: AppliedRate | null, seen: AppliedRate[]) {
  if (rate === null) return null;
  const place = seen.findIndex((other) => isSameRate(other, rate) && other.inclusive === rate.inclusive);
  if (place >= 0) return place;
  seen.push(rate);
  const { id, name, parts, inclusive, kind } = rate;
  return withoutUsual([shortenUuid(id), name, parts.map(packPart), inclusive, kind], ['standard']);
}

function unpackRate(packed: ReturnType<typeof packRate>, seen: AppliedRate[]): AppliedRate | null {
  if (packed === null) return null;
  if (typeof packed === 'number') return seen[packed] as AppliedRate;
  const [id, name, parts, inclusive, kind = 'standard'] = packed;
  const rate = { id: lengthenUuid(id), name, kind, inclusive, parts: parts.map(unpackPart) };
  seen.push(rate);
  return rate;
}

// prettier-ignore
function packLine(line: SaleLine, rates: AppliedRate[]) {
  const { productId, name, sku, unit, qty, unitPrice, unitCost, cost, rate, taxes } = line;
  const { total, gross, cartDiscount, lineDiscount, discount, labelPrice = null, categoryId = null } = line;
  return withoutUsual(
    [
      shortenUuid(productId), name, sku, unit, qty, unitPrice, unitCost, cost, packRate(rate, rates), taxes,
      total, gross, cartDiscount, lineDiscount, discount, labelPrice, shortenUuid(categoryId),
    ],
    [unitPrice, unitPrice, 0, 0, null, null, null],
  );
}

// prettier-ignore
function unpackLine(packed: ReturnType<typeof packLine>, rates: AppliedRate[]): SaleLine {
  const [
    productId, name, sku, unit, qty, unitPrice, unitCost, cost, rate, taxes,
    total = unitPrice, gross = unitPrice, cartDiscount = 0, lineDiscount = 0,
    discount = null, labelPrice = null, categoryId = null,
  ] = packed;
  const line: SaleLine = {
    productId: lengthenUuid(productId), name, sku, unit, qty, unitPrice, unitCost, cost,
    rate: unpackRate(rate, rates), taxes, total, gross, cartDiscount, lineDiscount, discount,
  };
  if (labelPrice !== null) line.labelPrice = labelPrice;
  if (categoryId !== null) line.categoryId = lengthenUuid(categoryId);
  return line;
}

function packLetterhead(letterhead: Letterhead) {
  const { businessName, storeName, timeZone, servedBy, taxNumber, footer, header } = letterhead;
  return withoutUsual([businessName, storeName, timeZone, servedBy, taxNumber, footer, header], ['', '', '']);
}

function unpackLetterhead(packed: ReturnType<typeof packLetterhead>): Letterhead {
  const [businessName, storeName, timeZone, servedBy, taxNumber = '', footer = '', header = ''] = packed;
  return { businessName, storeName, timeZone, servedBy, taxNumber, footer, header };
}

const packPayment = ({ method, amount, tendered, takenBy }: Payment) =>
  withoutUsual([method, amount, tendered, shortenUuid(takenBy ?? null)], [null, null]);

function unpackPayment(packed: ReturnType<typeof packPayment>): Payment {
  const [method, amount, tendered = null, takenBy = null] = packed;
  const payment: Payment = { method, amount, tendered };
  if (takenBy !== null) payment.takenBy = lengthenUuid(takenBy);
  return payment;
}

// prettier-ignore
function pack(sale: Sale) {
  const { number, day, letterhead, lines, payments, total, taxTotal, discountLimit } = sale;
  const { subtotal, drawerId = null, cashStep, rounding, discountTotal, discount, exemption } = sale;
  const rates: AppliedRate[] = [];
  return withoutUsual(
    [
      number, day, packLetterhead(letterhead), lines.map((line) => packLine(line, rates)),
      payments.map(packPayment), total, taxTotal, discountLimit,
      subtotal, shortenUuid(drawerId), cashStep, rounding, discountTotal, discount, exemption,
    ],
    [total, null, 0, 0, 0, null, null],
  );
}

// prettier-ignore
function unpack(packed: ReturnType<typeof pack>): Sale {
  const [
    number, day, letterhead, lines, payments, total, taxTotal, discountLimit,
    subtotal = total, drawerId = null, cashStep = 0, rounding = 0, discountTotal = 0,
    discount = null, exemption = null,
  ] = packed;
  const rates: AppliedRate[] = [];
  const sale: Sale = {
    number, day, letterhead: unpackLetterhead(letterhead), lines: lines.map((line) => unpackLine(line, rates)),
    payments: payments.map(unpackPayment), total, taxTotal, discountLimit,
    subtotal, cashStep, rounding, discountTotal, discount, exemption,
  };
  if (drawerId !== null) sale.drawerId = lengthenUuid(drawerId);
  return sale;
}

export const saleLayout: Layout<Sale> = { pack, unpack };
