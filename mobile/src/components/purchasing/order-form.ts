import * as field from '@point-sale/core/fields';
import type { NumberFormats } from '@point-sale/core/money/formats';
import { order, type OrderLine } from '@point-sale/core/purchasing/schemas';
import { z } from 'zod';
import { typedNumber, type ZodForm } from '@/hooks/useZodForm';

export const orderFormSchema = (formats: NumberFormats) =>
  order.pick({ vendorId: true, expectedOn: true, note: true }).extend({
    lines: z.array(
      z.object({
        id: field.id,
        productId: field.id,
        name: z.string(),
        packs: typedNumber(formats, 'quantity', field.positiveQuantity),
        packSize: typedNumber(formats, 'quantity', field.positiveQuantity),
        packCost: typedNumber(formats, 'cost', field.unitCost),
        rateId: field.id.nullable(),
      }),
    ),
  });

export type OrderSchema = ReturnType<typeof orderFormSchema>;
export type OrderForm = ZodForm<z.input<OrderSchema>, z.output<OrderSchema>>;
export type TypedOrderLine = z.input<OrderSchema>['lines'][number];

export const typedOrderLine = (
  { editable }: NumberFormats,
  line: Pick<OrderLine, 'id' | 'productId' | 'name' | 'packs' | 'packSize' | 'packCost'>,
  rateId: string | null,
): TypedOrderLine => ({
  id: line.id,
  productId: line.productId,
  name: line.name,
  packs: editable('quantity', line.packs),
  packSize: editable('quantity', line.packSize),
  packCost: editable('cost', line.packCost),
  rateId,
});

/** Only what this editor changed is saved, so that it cannot undo what another tablet did while it was open. */
export function changesIn(before: z.output<OrderSchema>, { lines, ...head }: z.output<OrderSchema>) {
  const unchanged = new Set(before.lines.map((line) => JSON.stringify(line)));
  const kept = new Set(lines.map(({ id }) => id));
  return {
    ...(Object.fromEntries(
      Object.entries(head).filter(([key, value]) => value !== before[key as keyof typeof head]),
    ) as Partial<typeof head>),
    // New lines are shown newest first, and stored in the order they were added.
    lines: lines.filter((line) => !unchanged.has(JSON.stringify(line))).reverse(),
    removedLineIds: before.lines.map(({ id }) => id).filter((id) => !kept.has(id)),
  };
}
