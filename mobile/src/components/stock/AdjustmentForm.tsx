import * as field from '@point-sale/core/fields';
import { adjustmentReasons, stockAdjustment, type AdjustmentReason } from '@point-sale/core/stock/schemas';
import type { ProductView } from '@point-sale/till/catalog/product-queries';
import { adjustStock, countStock } from '@point-sale/till/stock/adjust';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { ChipsField, FieldRow, half, NumberField, TextField } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/Form';
import { ProductRow } from '@/components/products/ProductRow';
import { goBack } from '@/components/shared/Screen';
import { ChipGroup } from '@/components/ui/Chips';
import { FigureLine } from '@/components/ui/Figures';
import { FieldFrame } from '@/components/ui/Input';
import { movementLabels } from '@/constants/stock-labels';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { typedNumber } from '@/lib/typed-numbers';
import { notify } from '@/stores/feedback';
import { useStockText } from './useStockText';

// A decimal keypad has no minus sign, so the direction is a choice of its own.
const directions = ['add', 'remove', 'set'] as const;
type Direction = (typeof directions)[number];
const directionLabels: Record<Direction, string> = { add: 'Add', remove: 'Remove', set: 'Set to' };
const usualDirection: Record<AdjustmentReason, Direction> = {
  count: 'set',
  damage: 'remove',
  theft: 'remove',
  return: 'add',
};

export function AdjustmentForm({ product }: { product: ProductView }) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const { withUnit, change } = useStockText();
  const schema = stockAdjustment
    .pick({ reason: true, note: true })
    .extend({ direction: z.enum(directions), qty: typedNumber(formats, 'quantity', field.quantity) })
    .refine(({ direction, qty }) => direction === 'set' || qty > 0, {
      path: ['qty'],
      message: 'Enter a change other than zero.',
    })
    .transform((typed) => ({
      ...typed,
      delta: { add: typed.qty, remove: 0 - typed.qty, set: typed.qty - product.stockQty }[typed.direction],
    }));

  const form = useZodForm(
    schema,
    { reason: 'count', direction: 'set', qty: '', note: '' },
    async ({ direction, qty, delta, ...why }) => {
      const about = { ...why, productId: product.id };
      await (direction === 'set'
        ? countStock(operator, { ...about, counted: qty })
        : adjustStock(operator, { ...about, delta }));
      notify(
        t('{{name}} now has {{stock}} in stock.', {
          name: product.name,
          stock: withUnit(product.stockQty + delta, product.unit),
        }),
      );
      goBack('/stock/adjust');
    },
  );
  const typed = useWatch({ control: form.control });
  const delta = schema.safeParse(typed).data?.delta;

  function chooseReason(reason: AdjustmentReason) {
    form.setValue('reason', reason);
    form.setValue('direction', usualDirection[reason]);
  }

  return (
    <FormScreen form={form} back="/stock/adjust" title={t('Adjust stock')} submitLabel={t('Save adjustment')}>
      <ProductRow product={product} />
      <FieldFrame label={t('Reason')}>
        <ChipGroup
          label={t('Reason')}
          options={adjustmentReasons.map((value) => ({ value, label: t(movementLabels[value]) }))}
          value={typed.reason ?? 'count'}
          onChange={chooseReason}
        />
      </FieldFrame>
      <FieldRow>
        <ChipsField
          form={form}
          name="direction"
          label={t('Change')}
          options={directions.map((value) => ({ value, label: t(directionLabels[value]) }))}
        />
        <NumberField form={form} name="qty" label={t('Quantity')} trailing={product.unit} className={half} />
      </FieldRow>
      {delta !== undefined && (
        <View className="gap-1">
          <FigureLine label={t('Difference')} value={change(delta)} />
          <FigureLine
            total
            label={t('New stock')}
            value={withUnit(product.stockQty + delta, product.unit)}
            tone={product.stockQty + delta < 0 ? 'danger' : undefined}
          />
        </View>
      )}
      <TextField form={form} name="note" label={t('Note')} multiline />
    </FormScreen>
  );
}
