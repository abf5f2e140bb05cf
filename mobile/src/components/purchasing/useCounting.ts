import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import type { LineProgress } from '@point-sale/core/purchasing/history';
import type { ProductView } from '@point-sale/till/catalog/product-queries';
import {
  emptyDeliveryDraft,
  uncounted,
  type DraftLine,
  type ExtraLine,
} from '@point-sale/till/purchasing/delivery-draft';
import type { PurchaseView } from '@point-sale/till/purchasing/order-queries';
import { readSupply, type Supply } from '@point-sale/till/purchasing/supply';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/useShop';
import { confirm, notify, removeWithUndo } from '@/stores/feedback';
import { countText, type DeliveryForm, type DraftReader } from './delivery-form';
import { rateInput } from './order-form';
import type { FoundBy } from './ProductFinder';
import { useGoodsText } from './useGoodsText';
import { useVendorChange } from './useVendorChange';

/** The ways to change a count other than by typing in it. */
export function useCounting(form: DeliveryForm, reader: DraftReader, purchase: PurchaseView | null) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const { progress } = useGoodsText();
  const ordered = purchase?.lines ?? [];
  const [chosenVendorId, extras] = useWatch({ control: form.control, name: ['vendorId', 'extras'] });
  const vendorId = purchase?.vendorId ?? chosenVendorId;
  /** The line that was just added with no count, whose field is to take the focus. */
  const [awaitedId, setAwaitedId] = useState<string | null>(null);

  const termsOf = ({ packSize, packCost, rate }: Supply) => ({
    packSize: formats.editable('quantity', packSize),
    packCost,
    ...rateInput(rate),
  });

  useVendorChange(
    vendorId,
    extras.map(({ productId }) => productId),
    (proposalsOf) => {
      const draft = form.getValues();
      function follow(extra: ExtraLine) {
        const { was, now } = proposalsOf(extra.productId) ?? {};
        if (!was || !now) return extra;
        // Packs that are counted, and a cost that is typed, are for the size that was shown.
        const { packs, packCost } = draft.lines[extra.id] ?? uncounted;
        const keepsPack =
          extra.packSize !== termsOf(now).packSize &&
          (packs || packCost || extra.packSize !== termsOf(was).packSize);
        return { ...extra, ...(keepsPack ? rateInput(now.rate) : termsOf(now)) };
      }
      form.reset({ ...draft, extras: draft.extras.map(follow) });
    },
  );

  function fill(filled: readonly LineProgress[]) {
    const draft = form.getValues();
    const lines = { ...draft.lines };
    for (const { id, outstandingUnits, packSize } of filled) {
      lines[id] = {
        ...uncounted,
        ...lines[id],
        ...countText(formats, outstandingUnits, packSize),
        onlyScanned: false,
      };
    }
    form.reset({ ...draft, lines });
  }

  function addExtra(extra: ExtraLine, line: DraftLine, index = Infinity) {
    const draft = form.getValues();
    form.reset({
      ...draft,
      extras: [...draft.extras.slice(0, index), extra, ...draft.extras.slice(index)],
      lines: { ...draft.lines, [extra.id]: line },
    });
  }

  /** A scan is one unit, for the first of the product's lines that still awaits some. A tap starts a line at none. */
  async function countOne({ id: productId, name }: ProductView, foundBy: FoundBy) {
    const [supply] = await readSupply(
      operator,
      [productId],
      purchase?.vendorId ?? form.getValues('vendorId'),
    );
    if (!supply) return;
    const draft = form.getValues();
    const matches = reader
      .rowsOf(ordered, draft.extras, [])
      .filter((row) => row.productId === productId)
      .map((row) => ({ row, units: 0, looseUnits: 0, ...reader.figuresOf(row, draft.lines[row.id]) }));
    const match =
      matches.find(({ row, units }) => units < (row.ordered?.outstandingUnits ?? 0)) ?? matches[0];
    if (match) {
      const { row, units, looseUnits } = match;
      form.setValue(`lines.${row.id}.onlyScanned`, units === 0);
      form.setValue(`lines.${row.id}.looseUnits`, formats.editable('quantity', looseUnits + ONE_UNIT));
      const count = row.ordered
        ? progress(units + ONE_UNIT, row.ordered.outstandingUnits)
        : formats.quantity(units + ONE_UNIT);
      return notify(`${name}: ${count}`);
    }

    const id = operator.till.newId();
    if (!draft.vendorId) form.setValue('vendorId', supply.vendorId);
    addExtra(
      { id, productId, name, ...termsOf(supply) },
      foundBy === 'scan' ? { ...uncounted, looseUnits: '1', onlyScanned: true } : uncounted,
    );
    if (foundBy === 'tap') setAwaitedId(id);
    if (purchase) notify(t('{{name}} was not ordered. It is added at the top.', { name }));
    else if (foundBy === 'scan') notify(`${name}: 1`);
  }

  function removeExtra(id: string) {
    const draft = form.getValues();
    const { [id]: line = uncounted, ...lines } = draft.lines;
    const extra = draft.extras.find((other) => other.id === id);
    if (!extra) return;
    removeWithUndo(t('Removed {{name}}', { name: extra.name }), {
      remove: () => form.reset({ ...draft, lines, extras: draft.extras.filter((other) => other !== extra) }),
      undo: () => addExtra(extra, line, draft.extras.indexOf(extra)),
    });
  }

  async function startAgain() {
    const title = t('Start again');
    const message = t('The count and the invoice details are cleared.');
    if (!(await confirm({ title, message, confirmLabel: t('Clear'), danger: true }))) return;
    form.reset(
      emptyDeliveryDraft(
        form.getValues('id'),
        ordered.map(({ id }) => id),
      ),
    );
  }

  const focusOf = (id: string) => ({ autoFocus: id === awaitedId, onFocus: () => setAwaitedId(null) });
  return { vendorId, extras, focusOf, fill, countOne, removeExtra, startAgain };
}
