import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import type { LineProgress } from '@point-sale/core/purchasing/history';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import type { Supply } from '@point-sale/till/purchasing/supply';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/form/Fields';
import { IconButton } from '@/components/ui/Button';
import { useShop } from '@/hooks/useShop';
import { lineFields, LineFrame } from './LineFrame';
import type { OrderForm, TypedOrderLine } from './order-form';
import { RateField } from './RateField';
import { useGoodsText } from './useGoodsText';

interface OrderLineEditorProps {
  form: OrderForm;
  index: number;
  name: string;
  supply?: Supply;
  /** The line as the vendor has it. Only its quantity can then change. */
  sent?: LineProgress;
  rates: readonly AppliedRate[];
  totalOf: (line: TypedOrderLine) => number | undefined;
  onRemove: () => void;
}

export function OrderLineEditor({
  form,
  index,
  name,
  supply,
  sent,
  rates,
  totalOf,
  onRemove,
}: OrderLineEditorProps) {
  const { t } = useTranslation();
  const { money, quantity } = useShop().formats;
  const { price } = useGoodsText();
  const total = totalOf(useWatch({ control: form.control, name: `lines.${index}` }));
  const facts = [
    supply && t('{{stock}} in stock', { stock: quantity(supply.product.stockQty) }),
    !!supply?.onOrder && t('{{units}} on order', { units: quantity(supply.onOrder) }),
    sent ? price(sent) : supply?.everDelivered && t('Last paid {{price}}', { price: price(supply) }),
    !!sent?.receivedUnits && t('{{units}} arrived', { units: quantity(sent.receivedUnits) }),
  ];
  return (
    <LineFrame
      name={name}
      facts={facts.filter(Boolean).join(' · ')}
      figure={total === undefined ? undefined : money(total)}
      action={
        <IconButton
          icon="trash-2"
          variant="ghost"
          label={t('Remove {{name}}', { name })}
          disabled={!!sent?.receivedUnits}
          onPress={onRemove}
        />
      }
    >
      <NumberField
        form={form}
        name={`lines.${index}.packs`}
        label={sent && sent.packSize !== ONE_UNIT ? t('Packs') : t('Quantity')}
        {...lineFields.count}
      />
      {!sent && (
        <>
          <NumberField
            form={form}
            name={`lines.${index}.packSize`}
            label={t('Pack of')}
            {...lineFields.count}
          />
          <NumberField form={form} name={`lines.${index}.packCost`} label={t('Cost')} {...lineFields.cost} />
          <RateField form={form} name={`lines.${index}.rateId`} rates={rates} />
        </>
      )}
    </LineFrame>
  );
}
