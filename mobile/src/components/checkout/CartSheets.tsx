import * as field from '@point-sale/core/fields';
import { changeLine, type Cart, type CartLine } from '@point-sale/core/sales/cart';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { NumberField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { Button } from '@/components/ui/Button';
import { useShop } from '@/hooks/useShop';
import { typedNumber, useZodForm } from '@/hooks/useZodForm';
import { DiscountFields, discountText, typedDiscount } from './DiscountFields';
import type { CartEdit } from './useApproval';

export interface EditorProps {
  onEdit: (edit: CartEdit) => void;
  onClose: () => void;
}

export function LineSheet({ line, onEdit, onClose }: EditorProps & { line: CartLine }) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const change = (values: Partial<CartLine>) => onEdit((cart) => changeLine(cart, line.productId, values));
  const form = useZodForm(
    z.object({
      qty: typedNumber(formats, 'quantity', field.positiveQuantity),
      discount: typedDiscount(formats),
    }),
    { qty: formats.editable('quantity', line.qty), discount: discountText(line.discount, formats) },
    change,
  );
  return (
    <FormSheet form={form} title={line.name} submitLabel={t('Apply')} onClose={onClose}>
      <NumberField form={form} name="qty" label={t('Quantity')} trailing={line.unit} autoFocus />
      <DiscountFields form={form} />
      <Button
        variant="danger"
        icon="trash-2"
        label={t('Remove from cart')}
        onPress={() => change({ qty: 0 })}
      />
    </FormSheet>
  );
}

export function DiscountSheet({ cart, onEdit, onClose }: EditorProps & { cart: Cart }) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const change = (values: Pick<Cart, 'discount'>) => onEdit((current) => ({ ...current, ...values }));
  const form = useZodForm(
    z.object({ discount: typedDiscount(formats) }),
    { discount: discountText(cart.discount, formats) },
    change,
  );
  return (
    <FormSheet form={form} title={t('Cart discount')} submitLabel={t('Apply')} onClose={onClose}>
      <DiscountFields form={form} autoFocus />
      {cart.discount && (
        <Button variant="outline" label={t('Remove discount')} onPress={() => change({ discount: null })} />
      )}
    </FormSheet>
  );
}
