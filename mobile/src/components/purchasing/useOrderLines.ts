import { LIMITS } from '@point-sale/core/limits';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import type { ProductView } from '@point-sale/till/catalog/product-queries';
import { readSupply, type Supply } from '@point-sale/till/purchasing/supply';
import { useMemo, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/useShop';
import { useStableHandler } from '@/hooks/useStableHandler';
import { useTillQuery } from '@/hooks/useTillQuery';
import { parsedOrNull } from '@/lib/typed-numbers';
import { notify, removeWithUndo } from '@/stores/feedback';
import { typedOrderLine, withNewVendor, type OrderForm } from './order-form';
import { useVendorChange } from './useVendorChange';

/** An order's lines, and the ways to change them other than by typing in one. */
export function useOrderLines(form: OrderForm) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const { control, getValues, setValue, setFocus } = form;
  const submit = useStableHandler(form.submit);
  const lineForm = useMemo(
    () => ({ control, getValues, setValue, setFocus, submit }),
    [control, getValues, setValue, setFocus, submit],
  );
  const { fields, prepend, insert, remove, replace } = useFieldArray({
    control,
    name: 'lines',
    keyName: 'key',
  });
  const vendorId = useWatch({ control, name: 'vendorId' });
  const productIds = fields.map(({ productId }) => productId);
  const { data: supplies = [] } = useTillQuery(readSupply, productIds, vendorId);
  /** Lets new lines be drawn whole at once, and not again when the query has caught up. */
  const [justAdded, setJustAdded] = useState<readonly Supply[]>([]);

  useVendorChange(vendorId, productIds, (proposalsOf) =>
    replace(
      form.getValues('lines').map((line) => {
        const proposals = proposalsOf(line.productId);
        return proposals ? withNewVendor(formats, line, proposals) : line;
      }),
    ),
  );

  function notListed(wanted: readonly Supply[]) {
    const listed = new Set(form.getValues('lines').map(({ productId }) => productId));
    return wanted.filter(({ productId }) => !listed.has(productId));
  }

  /** Returns how many were added. Lines that are there already stay as they are. */
  function addAll(wanted: readonly Supply[]): number {
    const lines = form.getValues('lines');
    const first = Math.max(-1, ...lines.map(({ position }) => position)) + 1;
    const added = notListed(wanted)
      .slice(0, Math.max(LIMITS.linesPerDocument - lines.length, 0))
      .map((supply, place) =>
        typedOrderLine(formats, {
          ...supply,
          id: operator.till.newId(),
          name: supply.product.name,
          position: first + place,
        }),
      );
    if (added.length === 0) return 0;
    setJustAdded(wanted);
    prepend(added, { shouldFocus: false });
    return added.length;
  }

  async function addOne({ id: productId, name }: ProductView) {
    const [supply] = await readSupply(operator, [productId], form.getValues('vendorId'));
    if (!supply) return;
    const lines = form.getValues('lines');
    const index = lines.findIndex((line) => line.productId === productId);
    if (index >= 0) {
      const packs = (parsedOrNull(formats, 'quantity', lines[index]?.packs ?? '') ?? 0) + ONE_UNIT;
      form.setValue(`lines.${index}.packs`, formats.editable('quantity', packs), { shouldDirty: true });
      return notify(`${name}: ${formats.quantity(packs)}`);
    }
    if (addAll([{ ...supply, packs: ONE_UNIT }]) === 0)
      notify(t('An order holds at most {{most}} lines.', { most: LIMITS.linesPerDocument }));
    if (!form.getValues('vendorId')) form.setValue('vendorId', supply.vendorId);
  }

  const removeOne = useStableHandler((index: number) => {
    const line = form.getValues(`lines.${index}`);
    removeWithUndo(t('Removed {{name}}', { name: line.name }), {
      remove: () => remove(index),
      undo: () => insert(index, line, { shouldFocus: false }),
    });
  });

  const supplyOf = new Map([...justAdded, ...supplies].map((supply) => [supply.productId, supply]));
  return { fields, lineForm, vendorId, supplyOf, notListed, addAll, addOne, removeOne };
}
export type OrderLines = ReturnType<typeof useOrderLines>;
