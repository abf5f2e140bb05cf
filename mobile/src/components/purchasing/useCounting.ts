import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import type { LineProgress } from '@point-sale/core/purchasing/history';
import type { ProductView } from '@point-sale/till/catalog/product-queries';
import { readSupply } from '@point-sale/till/purchasing/supply';
import { emptyDeliveryDraft, uncounted } from '@point-sale/till/purchasing/delivery-draft';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/useShop';
import { confirm, notify } from '@/stores/feedback';
import { countText, type DeliveryForm, type DraftReader } from './delivery-form';
import { useGoodsText } from './useGoodsText';

/** The ways to change a count other than by typing in it. */
export function useCounting(form: DeliveryForm, reader: DraftReader, ordered: readonly LineProgress[]) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const { progress } = useGoodsText();

  function fill(filled: readonly LineProgress[]) {
    const draft = form.getValues();
    const lines = { ...draft.lines };
    for (const { id, outstandingUnits, packSize } of filled) {
      lines[id] = { ...uncounted, ...lines[id], ...countText(formats, outstandingUnits, packSize) };
    }
    form.reset({ ...draft, lines });
  }

  /** A scan is one unit. It goes to the first of the product's lines that still awaits some. */
  async function countOne({ id: productId, name }: ProductView) {
    const [supply] = await readSupply(operator, [productId]);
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
      form.setValue(`lines.${row.id}.looseUnits`, formats.editable('quantity', looseUnits + ONE_UNIT));
      const count = row.ordered
        ? progress(units + ONE_UNIT, row.ordered.outstandingUnits)
        : formats.quantity(units + ONE_UNIT);
      return notify(`${name}: ${count}`);
    }
    const { packSize, packCost, rateId, vendorId } = supply;
    const extra = {
      id: operator.till.newId(),
      productId,
      name,
      packSize: formats.editable('quantity', packSize),
      packCost,
      rateId,
    };
    form.reset({
      ...draft,
      vendorId: draft.vendorId ?? vendorId,
      extras: [...draft.extras, extra],
      lines: { ...draft.lines, [extra.id]: { ...uncounted, looseUnits: '1' } },
    });
    notify(
      ordered.length > 0 ? t('{{name}} was not ordered. It is added at the top.', { name }) : `${name}: 1`,
    );
  }

  function removeExtra(extraIndex: number) {
    const { extras, lines, ...draft } = form.getValues();
    const others = Object.entries(lines).filter(([id]) => id !== extras[extraIndex]?.id);
    form.reset({
      ...draft,
      extras: extras.filter((_, index) => index !== extraIndex),
      lines: Object.fromEntries(others),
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

  return { fill, countOne, removeExtra, startAgain };
}
