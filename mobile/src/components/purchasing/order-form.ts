import { byId } from '@point-sale/core/collections';
import * as field from '@point-sale/core/fields';
import { changedFields } from '@point-sale/core/log/edits';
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

type Lines = z.output<OrderSchema>['lines'];

/** Of each line that was shown, only the fields that the user changed. */
export function changedLines(shown: Lines, lines: Lines) {
  const [before, after] = [byId(shown), byId(lines)];
  const edits = lines.map((line) => ({ ...changedFields(before.get(line.id) ?? {}, line), id: line.id }));
  return {
    // New lines are shown newest first, and stored in the order they were added.
    lines: edits.filter((edit) => Object.keys(edit).length > 1).reverse(),
    removedLineIds: shown.map(({ id }) => id).filter((id) => !after.has(id)),
  };
}
