import * as field from '@point-sale/core/fields';
import { sumBy } from '@point-sale/core/money/arithmetic';
import { changeLine, type Cart, type CartLine } from '@point-sale/core/sales/cart';
import { priceCart } from '@point-sale/core/sales/pricing';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '@/components/form/Form';
import { Button } from '@/components/ui/Button';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { typedNumber } from '@/lib/typed-numbers';
import { DiscountFields, discountText, requireWithin, typedDiscount } from './DiscountFields';
import { binLine } from './removing';
import { TillNumberField } from './TillNumberField';
import type { CartEdit } from './useApproval';

export interface EditorProps {
  onEdit: (edit: CartEdit) => void;
  onClose: () => void;
}

export function LineSheet({ line, onEdit, onClose }: EditorProps & { line: CartLine }) {
  const { t } = useTranslation();
  const { formats } = useShop();
  function change(values: Pick<CartLine, 'qty' | 'discount'>) {
    const { subtotal } = priceCart({ lines: [{ ...line, ...values }], discount: null, exemption: null });
    requireWithin(values.discount, subtotal, formats);
    onEdit((cart) => changeLine(cart, line.key, values));
  }
  function remove() {
    onClose();
    binLine(line, formats);
  }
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
      <TillNumberField form={form} name="qty" label={t('Quantity')} trailing={line.unit} autoFocus />
      <DiscountFields form={form} />
      <Button variant="danger" icon="trash-2" label={t('Remove from cart')} onPress={remove} />
    </FormSheet>
  );
}

export function DiscountSheet({ cart, onEdit, onClose }: EditorProps & { cart: Cart }) {
  const { t } = useTranslation();
  const { formats } = useShop();
  function change({ discount }: Pick<Cart, 'discount'>) {
    requireWithin(
      discount,
      sumBy(priceCart(cart).lines, (line) => line.gross - line.lineDiscount),
      formats,
    );
    onEdit((current) => ({ ...current, discount }));
  }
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
