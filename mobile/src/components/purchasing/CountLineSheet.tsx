import * as field from '@point-sale/core/fields';
import type { RateChoice } from '@point-sale/till/purchasing/invoices';
import { dequal } from 'dequal';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { NumberField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { PurchaseRateField, usePurchaseRates } from '@/components/invoices/PurchaseRateField';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { typedNumber } from '@/lib/typed-numbers';
import type { CountRow, DeliveryForm } from './delivery-form';
import { choiceOf } from './order-form';

interface CountLineSheetProps {
  count: DeliveryForm;
  row: CountRow;
  onClose: () => void;
}

/** What a counted line seldom needs: free units, and another rate than the order's. */
export function CountLineSheet({ count, row, onClose }: CountLineSheetProps) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const rates = usePurchaseRates();
  const { free, rate = row.rate } = count.getValues(`lines.${row.id}`);
  const shown = { free: free ? formats.editable('quantity', free) : '', rate: choiceOf(rate) };
  const schema = z.object({
    free: typedNumber(formats, 'quantity', field.quantity, 0),
    rate: z.custom<RateChoice>(),
  });

  const form = useZodForm(schema, shown, (typed) => {
    count.setValue(`lines.${row.id}.free`, typed.free);
    const chosen = rates.find(({ id }) => id === typed.rate?.id);
    if (!dequal(typed.rate, shown.rate))
      count.setValue(`lines.${row.id}.rate`, chosen ? { ...chosen, ...typed.rate } : null);
    onClose();
  });
  return (
    <FormSheet form={form} title={row.name} submitLabel={t('Done')} onClose={onClose}>
      <NumberField
        form={form}
        name="free"
        label={t('Free units')}
        placeholder="0"
        hint={t('Besides those that you counted. They raise stock and lower the cost.')}
      />
      <PurchaseRateField form={form} name="rate" label={t('Tax')} />
    </FormSheet>
  );
}
