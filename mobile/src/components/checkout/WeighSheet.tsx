import { positiveQuantity } from '@point-sale/core/fields';
import type { ProductView } from '@point-sale/till/catalog/product-queries';
import { cartItemOf } from '@point-sale/till/sales/open-cart';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { NumberField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { useShop } from '@/hooks/useShop';
import { typedNumber, useZodForm } from '@/hooks/useZodForm';
import { addItem } from '@/stores/cart';

export function WeighSheet({ product, onClose }: { product: ProductView; onClose: () => void }) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const schema = z.object({ qty: typedNumber(formats, 'quantity', positiveQuantity) });
  const form = useZodForm(schema, { qty: '' }, ({ qty }) => {
    addItem(cartItemOf(product), qty);
    onClose();
  });
  return (
    <FormSheet form={form} title={product.name} submitLabel={t('Add to cart')} onClose={onClose}>
      <NumberField
        form={form}
        name="qty"
        label={t('Quantity')}
        hint={`${formats.money(product.salePrice)} / ${product.unit}`}
        trailing={product.unit}
        autoFocus
      />
    </FormSheet>
  );
}
