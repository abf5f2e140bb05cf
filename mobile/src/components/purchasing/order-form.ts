import { byId } from '@point-sale/core/collections';
import * as field from '@point-sale/core/fields';
import { changedFields } from '@point-sale/core/log/edits';
import type { NumberFormats } from '@point-sale/core/money/formats';
import { unitsIn, wholePacksFor } from '@point-sale/core/purchasing/packs';
import { order, type OrderLine } from '@point-sale/core/purchasing/schemas';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import type { RateChoice } from '@point-sale/till/purchasing/invoices';
import { dequal } from 'dequal';
import { z } from 'zod';
import type { ZodForm } from '@/hooks/useZodForm';
import { parsedOrNull, typedNumber } from '@/lib/typed-numbers';
import type { Proposals } from './useVendorChange';

export const orderFormSchema = (formats: NumberFormats) =>
  order.pick({ vendorId: true, expectedOn: true, note: true }).extend({
    lines: z.array(
      z.object({
        id: field.id,
        productId: field.id,
        name: z.string(),
        position: z.number(),
        packs: typedNumber(formats, 'quantity', field.positiveQuantity),
        packSize: typedNumber(formats, 'quantity', field.positiveQuantity),
        packCost: typedNumber(formats, 'cost', field.unitCost),
        rate: z.custom<RateChoice>(),
      }),
    ),
  });

export type OrderSchema = ReturnType<typeof orderFormSchema>;
export type OrderForm = ZodForm<z.input<OrderSchema>, z.output<OrderSchema>>;
export type LineForm = Pick<OrderForm, 'control' | 'getValues' | 'setValue' | 'setFocus' | 'submit'>;
export type TypedOrderLine = z.input<OrderSchema>['lines'][number];

export const choiceOf = (rate: AppliedRate | null) => rate && { id: rate.id, inclusive: rate.inclusive };

/** A rate as the till's operations take it. */
export const rateInput = (rate: RateChoice) => ({ rateId: rate?.id ?? null, inclusive: rate?.inclusive });

export const typedOrderLine = (
  { editable }: NumberFormats,
  line: Omit<OrderLine, 'orderId' | 'removed' | 'amended'>,
): TypedOrderLine => ({
  id: line.id,
  productId: line.productId,
  name: line.name,
  position: line.position,
  packs: editable('quantity', line.packs),
  packSize: editable('quantity', line.packSize),
  packCost: editable('cost', line.packCost),
  rate: choiceOf(line.rate),
});

/** What was only proposed follows the new vendor, for at least as many units. What was typed stays. */
export function withNewVendor(
  formats: NumberFormats,
  line: TypedOrderLine,
  { was, now }: Proposals,
): TypedOrderLine {
  const packs = parsedOrNull(formats, 'quantity', line.packs) ?? 0;
  const old = typedOrderLine(formats, { ...line, ...was });
  const next = typedOrderLine(formats, {
    ...line,
    ...now,
    packs: wholePacksFor(unitsIn({ packs }, was.packSize), now.packSize),
  });
  const rate = dequal(line.rate, old.rate) ? next.rate : line.rate;
  if (line.packSize !== old.packSize || line.packCost !== old.packCost) return { ...line, rate };
  return { ...next, rate, packs: was.packSize === now.packSize ? line.packs : next.packs };
}

type Lines = z.output<OrderSchema>['lines'];

/** Of each line that was shown, only the fields that the user changed. */
export function changedLines(shown: Lines, lines: Lines) {
  const [before, after] = [byId(shown), byId(lines)];
  // New lines are shown first, and stored in the order they were added.
  const edits = [...lines]
    .sort((a, b) => a.position - b.position)
    .map((line) => ({ ...changedFields(before.get(line.id) ?? {}, line), id: line.id }));
  return {
    lines: edits
      .filter((edit) => Object.keys(edit).length > 1)
      .map(({ rate, ...edit }) => ({ ...edit, ...(rate !== undefined && rateInput(rate)) })),
    removedLineIds: shown.map(({ id }) => id).filter((id) => !after.has(id)),
  };
}
