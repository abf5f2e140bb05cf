import { waysToPay } from '@point-sale/core/drawer/cash';
import * as field from '@point-sale/core/fields';
import type { NumberFormats, NumberKind } from '@point-sale/core/money/formats';
import type { Discount } from '@point-sale/core/sales/schemas';
import type { InvoiceDetails, RateChoice } from '@point-sale/till/purchasing/invoices';
import { z } from 'zod';
import { discountText, typedDiscount } from '@/components/checkout/DiscountFields';
import type { ZodForm } from '@/hooks/useZodForm';
import { typedNumber } from '@/lib/typed-numbers';

export const lineKey = ({ deliveryId, line }: { deliveryId: string; line: number }) =>
  `${deliveryId} ${line}`;
/** A tax's id may hold brackets or be all digits, which a field's name may not. */
export const taxKey = (taxId: string) => `tax ${encodeURIComponent(taxId).replaceAll("'", '%27')}`;

function schemaOf(formats: NumberFormats, forgiving: boolean) {
  const orBlank = <Value, Typed>(schema: z.ZodType<Value | null, Typed>) =>
    forgiving ? (schema.catch(null) as typeof schema) : schema;
  const money = orBlank(typedNumber(formats, 'money', field.amount, null));
  const line = z.object({
    packCost: orBlank(typedNumber(formats, 'cost', field.unitCost, null)).optional(),
    rate: z.custom<RateChoice>().optional(),
    discount: z.custom<Discount | null>().optional(),
  });
  return z.object({
    deliveryIds: z.array(field.id),
    number: forgiving ? z.string() : field.shortText.min(1, 'Enter the invoice’s number.'),
    total: money,
    day: field.day,
    /** Null follows the day and the vendor's terms. */
    dueDay: field.day.nullable().transform((day) => day ?? undefined),
    photo: field.photoHash.nullable(),
    lines: z.record(z.string(), line).transform((lines) =>
      Object.entries(lines).map(([key, { packCost, ...changed }]) => {
        const [deliveryId = '', index] = key.split(' ');
        return { ...changed, deliveryId, line: Number(index), packCost: packCost ?? undefined };
      }),
    ),
    discount: orBlank(typedDiscount(formats)),
    freight: money.transform((amount) => amount ?? undefined),
    freightRate: z.custom<RateChoice>(),
    taxes: z
      .record(z.string(), money.optional())
      .transform((taxes) =>
        Object.fromEntries(
          Object.entries(taxes).flatMap(([key, amount]) =>
            typeof amount === 'number' ? [[decodeURIComponent(key.slice(taxKey('').length)), amount]] : [],
          ),
        ),
      ),
    paidBy: z.enum(waysToPay).nullable(),
    prices: z.record(z.string(), field.amount),
  });
}

/** While a field is half typed, the running figures take it as blank. */
export const invoiceSchemas = (formats: NumberFormats) => ({
  toSave: schemaOf(formats, false),
  whileTyping: schemaOf(formats, true),
});

export type InvoiceSchema = ReturnType<typeof schemaOf>;
export type InvoiceForm = ZodForm<z.input<InvoiceSchema>, z.output<InvoiceSchema>>;

export const textOf = ({ editable }: NumberFormats, kind: NumberKind, value?: number | null) =>
  typeof value === 'number' ? editable(kind, value) : '';

/** The fields that an invoice's figures follow from, as they would be typed. */
export const typedTerms = (
  formats: NumberFormats,
  { lines = [], taxes = {}, ...details }: Partial<InvoiceDetails>,
) => ({
  lines: Object.fromEntries(
    lines.map(({ packCost, rate, discount, ...line }) => [
      lineKey(line),
      { packCost: textOf(formats, 'cost', packCost), rate, discount },
    ]),
  ),
  discount: discountText(details.discount ?? null, formats),
  freight: textOf(formats, 'money', details.freight),
  freightRate: details.freightRate ?? null,
  taxes: Object.fromEntries(
    Object.entries(taxes).map(([id, amount]) => [taxKey(id), textOf(formats, 'money', amount)]),
  ),
});
