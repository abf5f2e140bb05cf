import * as field from '@point-sale/core/fields';
import { listCategories } from '@point-sale/till/catalog/categories';
import { unknownItem } from '@point-sale/till/sales/offers';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChipsField, SelectField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { Button } from '@/components/ui/Button';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { useZodForm } from '@/hooks/useZodForm';
import { typedNumber } from '@/lib/typed-numbers';
import { addItem, useCart } from '@/stores/cart';
import type { UnknownCodeQuestion } from './asking';
import { TillNumberField } from './TillNumberField';
import { leaveToAddProduct } from './useAddedProduct';

const MOST_CHIPS = 12;
const UNCHOSEN = '';

export function UnknownCodeSheet({ onClose, ...question }: UnknownCodeQuestion & { onClose: () => void }) {
  const { t } = useTranslation();
  const { operator, formats, can } = useShop();
  const { data: categories = [] } = useTillQuery(listCategories);
  const { code, qty } = question;
  const earlier = useCart(({ cart }) =>
    cart.lines.findLast(({ productId, sku }) => !productId && sku === code),
  );
  const price = question.price ?? earlier?.unitPrice;
  const form = useZodForm(
    z.object({
      unitPrice: typedNumber(formats, 'money', field.positiveAmount),
      categoryId: z
        .string()
        .nullable()
        .refine((id) => id !== UNCHOSEN || categories.length === 0, 'Choose a category.'),
    }),
    {
      unitPrice: price ? formats.editable('money', price) : '',
      categoryId: earlier ? (earlier.categoryId ?? null) : UNCHOSEN,
    },
    async (typed) => {
      addItem(await unknownItem(operator, { ...typed, code, name: t('Item') }), qty);
      onClose();
    },
  );
  const manages = can('manageCatalog');
  const CategoryField = categories.length > MOST_CHIPS ? SelectField : ChipsField;
  return (
    <FormSheet
      form={form}
      title={manages ? t('Not found — add product?') : t('Not found: {{code}}', { code })}
      submitLabel={t('Add to cart')}
      onClose={onClose}
    >
      {manages && (
        <Button
          variant="outline"
          icon="plus"
          label={t('Add product')}
          onPress={() => {
            onClose();
            leaveToAddProduct(question);
          }}
        />
      )}
      <TillNumberField
        form={form}
        name="unitPrice"
        label={t('Price')}
        hint={t('To sell {{code}} now, with no product.', { code })}
        trailing={formats.currency}
        autoFocus
      />
      {categories.length > 0 && (
        <CategoryField
          form={form}
          name="categoryId"
          label={t('Category')}
          hint={t('It sets the tax.')}
          options={[
            ...categories.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t('No category') },
          ]}
        />
      )}
    </FormSheet>
  );
}
