import * as field from '@point-sale/core/fields';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import type { NumberFormats } from '@point-sale/core/money/formats';
import type { LineProgress } from '@point-sale/core/purchasing/history';
import { countOf, unitsIn } from '@point-sale/core/purchasing/packs';
import { priceDeliveryLine } from '@point-sale/core/purchasing/pricing';
import { waysToPay } from '@point-sale/core/drawer/cash';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import type { DeliveryInput, ReceivedLine } from '@point-sale/till/purchasing/receiving';
import type { ExtraLine, DeliveryDraft, DraftLine } from '@point-sale/till/purchasing/delivery-draft';
import { z } from 'zod';
import { invoiceWithGoods } from '@/components/invoices/with-goods';
import type { ZodForm } from '@/hooks/useZodForm';
import { typedNumber } from '@/lib/typed-numbers';
import { rateInput } from './order-form';

/** Packs and loose units, as typed. Blank is none. */
export const typedCount = (formats: NumberFormats) =>
  z.object({
    packs: typedNumber(formats, 'quantity', field.quantity, 0),
    looseUnits: typedNumber(formats, 'quantity', field.quantity, 0),
  });

export function countText({ editable }: NumberFormats, units: number, packSize: number) {
  const text = (quantity: number) => (quantity === 0 ? '' : editable('quantity', quantity));
  const { packs, looseUnits } = countOf(units, packSize);
  return { packs: text(packs), looseUnits: text(looseUnits) };
}

/** A line to count: one of the order's, or a product that came without having been ordered. */
export interface CountRow extends Pick<ExtraLine, 'id' | 'productId' | 'name' | 'packCost'> {
  packSize: number;
  rate: AppliedRate | null;
  ordered?: LineProgress;
  extraIndex?: number;
}

function startingRateOf({ rateId, inclusive }: ExtraLine, rates: readonly AppliedRate[]) {
  const rate = rates.find(({ id }) => id === rateId);
  return rate ? { ...rate, inclusive: inclusive ?? rate.inclusive } : null;
}

/** Reads what was typed on the Receive screen. */
export function draftReader(formats: NumberFormats) {
  const counted = typedCount(formats).extend({
    packCost: typedNumber(formats, 'cost', field.unitCost, null),
    free: field.quantity.optional(),
    rate: z.custom<AppliedRate | null>().optional(),
  });
  const packSize = typedNumber(formats, 'quantity', field.positiveQuantity);
  const schema = z.object({
    id: field.id,
    vendorId: field.id.nullable(),
    lines: z.record(z.string(), counted),
    extras: z.array(
      z.object({
        id: field.id,
        productId: field.id,
        name: z.string(),
        packSize,
        packCost: z.number(),
        rateId: field.id.nullable(),
        inclusive: z.boolean().optional(),
      }),
    ),
    day: field.day.nullable(),
    invoiceNumber: field.shortText,
    invoiceTotal: typedNumber(formats, 'money', field.amount, null),
    freight: typedNumber(formats, 'money', field.amount, 0),
    invoiceDetails: z.custom<DeliveryDraft['invoiceDetails']>(),
    paidBy: z.enum(waysToPay).nullable(),
    includedInCount: z.boolean(),
    prices: z.record(z.string(), field.amount),
  });
  const figuresByText = new Map<string, z.output<typeof counted> | undefined>();

  return {
    schema,
    rowsOf: (
      ordered: readonly LineProgress[],
      extras: readonly ExtraLine[],
      rates: readonly AppliedRate[],
    ): CountRow[] => [
      ...extras
        .map((extra, extraIndex) => ({
          ...extra,
          extraIndex,
          packSize: packSize.safeParse(extra.packSize).data ?? ONE_UNIT,
          rate: startingRateOf(extra, rates),
        }))
        .reverse(),
      ...ordered.map((line) => ({ ...line, ordered: line })),
    ],
    /** Undefined while the line holds something that is not a number. */
    figuresOf(row: CountRow, typed: DraftLine | undefined) {
      // The total is added up at every keystroke, and all lines but one are as they were.
      const text = JSON.stringify(typed);
      if (!figuresByText.has(text)) figuresByText.set(text, counted.safeParse(typed).data);
      const count = figuresByText.get(text);
      if (!count) return undefined;
      const line = {
        packSize: row.packSize,
        rate: count.rate === undefined ? row.rate : count.rate,
        free: count.free ?? 0,
        units: unitsIn(count, row.packSize),
        packCost: count.packCost ?? row.packCost,
      };
      return { ...line, looseUnits: count.looseUnits, ...priceDeliveryLine(line, formats.digits) };
    },
  };
}

export type DraftReader = ReturnType<typeof draftReader>;
type DeliveryValues = z.output<DraftReader['schema']>;
export type DeliveryForm = ZodForm<DeliveryDraft, DeliveryValues>;

/** Lines that nothing came for are left out. */
export function deliveryOf(
  { lines, extras, day, ...details }: DeliveryValues,
  order: { id: string; lines: readonly LineProgress[] } | null,
): DeliveryInput {
  const withCount = <Terms extends object>(
    { id, packCost }: { id: string; packCost: number },
    terms: Terms,
  ) => {
    const typed = lines[id];
    if (!typed || typed.packs + typed.looseUnits === 0) return [];
    const { rate, ...count } = typed;
    return [
      {
        ...terms,
        ...count,
        packCost: count.packCost ?? packCost,
        ...(rate !== undefined && rateInput(rate)),
      },
    ];
  };
  const received: ReceivedLine[] = [
    ...(order?.lines ?? []).flatMap((line) => withCount(line, { orderLineId: line.id })),
    ...extras.flatMap(({ productId, packSize, rateId, inclusive, ...extra }) =>
      withCount(extra, { productId, packSize, rateId, inclusive }),
    ),
  ];
  const invoice = invoiceWithGoods(details, received);
  return { ...details, invoice, orderId: order?.id, day: day ?? undefined, lines: received };
}
