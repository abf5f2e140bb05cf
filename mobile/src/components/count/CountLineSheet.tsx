import * as field from '@point-sale/core/fields';
import type { SheetRow } from '@point-sale/till/stock/count-queries';
import { countOnSheet, setCountLine } from '@point-sale/till/stock/count-sheet';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ToggleField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { GuardedNumberField } from '@/components/scanner/GuardedNumberField';
import { useStockText } from '@/components/stock/useStockText';
import { Button } from '@/components/ui/Button';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { typedNumber } from '@/lib/typed-numbers';
import { notifyError, removeWithUndo } from '@/stores/feedback';

interface CountLineSheetProps {
  row: SheetRow;
  /** Opens the next product that is still to count, if there is one. */
  onNext?: () => void;
  onScan: (code: string) => void;
  onClose: () => void;
}

export function CountLineSheet({ row, onNext, onScan, onClose }: CountLineSheetProps) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const { withUnit } = useStockText();
  const { id: productId, name, sku, unit, line } = row;
  const form = useZodForm(
    z.object({ qty: typedNumber(formats, 'quantity', field.quantity), adding: z.boolean() }),
    { qty: '', adding: false },
    async (typed) => {
      await countOnSheet(operator, { ...typed, productId });
      (onNext ?? onClose)();
    },
  );
  const put = (stored: typeof line) => () =>
    void setCountLine(operator, productId, stored).catch(notifyError);
  function remove() {
    removeWithUndo(t('Removed {{name}}', { name }), { remove: put(null), undo: put(line) });
    onClose();
  }
  return (
    <FormSheet form={form} title={name} submitLabel={onNext && t('Save and next')} onClose={onClose}>
      <GuardedNumberField
        form={form}
        name="qty"
        label={t('Quantity counted')}
        hint={sku}
        trailing={unit}
        autoFocus
        onScan={onScan}
      />
      {line && (
        <>
          <ToggleField
            form={form}
            name="adding"
            label={t('Add to the {{counted}} counted so far', { counted: withUnit(line.counted, unit) })}
          />
          <Button variant="outline" icon="trash-2" label={t('Remove from the count')} onPress={remove} />
        </>
      )}
    </FormSheet>
  );
}
