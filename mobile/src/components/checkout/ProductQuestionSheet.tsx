import * as field from '@point-sale/core/fields';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import type { Picked } from '@point-sale/till/sales/offers';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '@/components/form/Form';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { typedNumber } from '@/lib/typed-numbers';
import { addItem } from '@/stores/cart';
import { TillNumberField } from './TillNumberField';

export function ProductQuestionSheet({ item, asksPrice, qty, onClose }: Picked & { onClose: () => void }) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const asksQty = !!item.fractional && qty === undefined;
  const form = useZodForm(
    z.object({
      qty: typedNumber(formats, 'quantity', field.positiveQuantity),
      unitPrice: typedNumber(formats, 'money', field.amount),
    }),
    {
      qty: asksQty ? '' : formats.editable('quantity', qty ?? ONE_UNIT),
      unitPrice: asksPrice && item.unitPrice === 0 ? '' : formats.editable('money', item.unitPrice),
    },
    (typed) => {
      addItem(asksPrice ? { ...item, unitPrice: typed.unitPrice, ownPrice: true } : item, typed.qty);
      onClose();
    },
  );
  return (
    <FormSheet form={form} title={item.name} submitLabel={t('Add to cart')} onClose={onClose}>
      {asksQty && (
        <TillNumberField
          form={form}
          name="qty"
          label={t('Quantity')}
          hint={asksPrice ? undefined : `${formats.money(item.unitPrice)} / ${item.unit}`}
          trailing={item.unit}
          autoFocus
        />
      )}
      {asksPrice && (
        <TillNumberField
          form={form}
          name="unitPrice"
          label={t('Price')}
          trailing={item.fractional ? `${formats.currency} / ${item.unit}` : formats.currency}
          autoFocus={!asksQty}
        />
      )}
    </FormSheet>
  );
}
