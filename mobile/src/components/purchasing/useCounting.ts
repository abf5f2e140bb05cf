import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import type { LineProgress } from '@point-sale/core/purchasing/history';
import type { ProductView } from '@point-sale/till/catalog/product-queries';
import { readSupply } from '@point-sale/till/purchasing/supply';
import { emptyTally, uncounted } from '@point-sale/till/purchasing/tally';
import { useTranslation } from 'react-i18next';
import { useShop } from '@/hooks/useShop';
import { confirm, notify } from '@/stores/feedback';
import { countText, type TallyForm, type TallyReader } from './tally-form';
import { useGoodsText } from './useGoodsText';

/** The ways to change a count other than by typing in it. */
export function useCounting(form: TallyForm, reader: TallyReader, ordered: readonly LineProgress[]) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const { progress } = useGoodsText();

  function fill(filled: readonly LineProgress[]) {
    const tally = form.getValues();
    const lines = { ...tally.lines };
    for (const { id, outstandingUnits, packSize } of filled) {
      lines[id] = { ...uncounted, ...lines[id], ...countText(formats, outstandingUnits, packSize) };
    }
    form.reset({ ...tally, lines });
  }

  /** A scan is one unit. It goes to the first of the product's lines that still awaits some. */
  async function countOne({ id: productId, name }: ProductView) {
    const [supply] = await readSupply(operator, [productId]);
    if (!supply) return;
    const tally = form.getValues();
    const matches = reader
      .rowsOf(ordered, tally.extras, [])
      .filter((row) => row.productId === productId)
      .map((row) => ({ row, units: 0, looseUnits: 0, ...reader.figuresOf(row, tally.lines[row.id]) }));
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
      ...tally,
      vendorId: tally.vendorId ?? vendorId,
      extras: [...tally.extras, extra],
      lines: { ...tally.lines, [extra.id]: { ...uncounted, looseUnits: '1' } },
    });
    notify(
      ordered.length > 0 ? t('{{name}} was not ordered. It is added at the top.', { name }) : `${name}: 1`,
    );
  }

  function removeExtra(extraIndex: number) {
    const { extras, lines, ...tally } = form.getValues();
    const others = Object.entries(lines).filter(([id]) => id !== extras[extraIndex]?.id);
    form.reset({
      ...tally,
      extras: extras.filter((_, index) => index !== extraIndex),
      lines: Object.fromEntries(others),
    });
  }

  async function startAgain() {
    const title = t('Start again');
    const message = t('The count and the invoice details are cleared.');
    if (!(await confirm({ title, message, confirmLabel: t('Clear'), danger: true }))) return;
    form.reset(
      emptyTally(
        form.getValues('id'),
        ordered.map(({ id }) => id),
      ),
    );
  }

  return { fill, countOne, removeExtra, startAgain };
}
