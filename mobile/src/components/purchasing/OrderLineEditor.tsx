import { ONE_UNIT, roundToStep, scale } from '@point-sale/core/money/arithmetic';
import type { LineProgress } from '@point-sale/core/purchasing/history';
import { costOfPack } from '@point-sale/core/purchasing/packs';
import { SALES_DAYS } from '@point-sale/core/purchasing/reorder';
import type { Pack } from '@point-sale/core/purchasing/schemas';
import type { Supply } from '@point-sale/till/purchasing/supply';
import { dequal } from 'dequal';
import { memo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/form/Fields';
import { PurchaseRateField, usePurchaseRateChoice } from '@/components/invoices/PurchaseRateField';
import { IconButton } from '@/components/ui/Button';
import { fieldBox } from '@/components/ui/Input';
import { OptionSheet } from '@/components/ui/Select';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useShop } from '@/hooks/useShop';
import { columnWidths, TableHeading, TableLine, useIsTable, useLineField } from './LineTable';
import type { LineForm, TypedOrderLine } from './order-form';
import { useCostFollowingPack } from './useCostFollowingPack';
import { useGoodsText } from './useGoodsText';

export function OrderHeading({ sent, taxed }: { sent: boolean; taxed: boolean }) {
  const { t } = useTranslation();
  const columns: Parameters<typeof TableHeading>[0]['columns'] = [['count', t('Quantity')]];
  if (!sent) columns.push(['pack', t('Pack of')], ['cost', t('Cost per pack')]);
  if (!sent && taxed) columns.push(['tax', t('Tax')]);
  return <TableHeading columns={columns} buttons={1} />;
}

function RateCell({ form, index }: { form: LineForm; index: number }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const choice = usePurchaseRateChoice({ form, name: `lines.${index}.rate` });
  const chosen = choice.options.find(({ value }) => value === choice.value)?.label ?? t('Choose…');
  return (
    <>
      <Touchable
        label={`${t('Tax')}: ${chosen}`}
        onPress={() => setOpen(true)}
        className={`${fieldBox()} ${columnWidths.tax} h-[50px] px-2`}
      >
        <Text variant="small" size={12} numberOfLines={3} className="shrink leading-[14px]">
          {chosen}
        </Text>
      </Touchable>
      {open && <OptionSheet title={t('Tax')} {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Why a product is needed, in a few words, and then how it stands. */
function useSupplyFacts({ product, reason, sold = 0, onOrder, terms }: Partial<Supply> = {}) {
  const { t } = useTranslation();
  const { quantity } = useShop().formats;
  if (!product) return [];
  const weekly = roundToStep(scale(sold, 7, SALES_DAYS), ONE_UNIT / 10);
  return [
    reason === 'sales' && t('Sells {{units}} a week', { units: quantity(weekly) }),
    reason === 'level' && t('Reorder level {{units}}', { units: quantity(product.reorderLevel) }),
    product.stockQty === 0
      ? t('Out of stock')
      : t('{{stock}} in stock', { stock: quantity(product.stockQty) }),
    !!onOrder && t('{{units}} on order', { units: quantity(onOrder) }),
    terms?.code,
  ];
}

interface OrderLineEditorProps {
  form: LineForm;
  index: number;
  name: string;
  supply?: Supply;
  /** The line as the vendor has it. Only its quantity can then change. */
  sent?: LineProgress;
  /** The shop has rates to choose from. */
  taxed: boolean;
  priceOf: (line: TypedOrderLine) => (Pack & { total: number }) | undefined;
  onRemove: (index: number) => void;
}

/** Its props are compared in depth, since adding a line reads every line's `supply` again. */
export const OrderLineEditor = memo(function OrderLineEditor({
  form,
  index,
  name,
  supply,
  sent,
  taxed,
  priceOf,
  onRemove,
}: OrderLineEditorProps) {
  const { t } = useTranslation();
  const { money, quantity } = useShop().formats;
  const { price, unitPrice, costLabel } = useGoodsText();
  const isTable = useIsTable();
  const lineField = useLineField(form);
  const line = priceOf(useWatch({ control: form.control, name: `lines.${index}` }));
  const following = useCostFollowingPack(
    () => form.getValues(`lines.${index}`),
    (cost) => form.setValue(`lines.${index}.packCost`, cost, { shouldDirty: true }),
  );
  const cell = (field: 'packs' | 'packSize' | 'packCost', column: 'count' | 'pack' | 'cost') => ({
    form,
    name: `lines.${index}.${field}` as const,
    ...lineField(column, `lines.${index + 1}.${field}`),
  });

  const lastPaid = supply?.terms?.lastPaid;
  const costMoved = lastPaid && line && costOfPack(lastPaid) !== costOfPack(line);
  const facts = [
    ...useSupplyFacts(supply),
    sent ? price(sent) : costMoved && t('Last paid {{price}}', { price: price(lastPaid) }),
    !!sent?.receivedUnits && t('{{units}} arrived', { units: quantity(sent.receivedUnits) }),
  ];
  return (
    <TableLine
      name={name}
      facts={facts.filter(Boolean).join(' · ')}
      figure={line && money(line.total)}
      caption={line && unitPrice(line)}
      action={
        <IconButton
          icon="trash-2"
          variant="ghost"
          label={t('Remove {{name}}', { name })}
          disabled={!!sent?.receivedUnits}
          onPress={() => onRemove(index)}
        />
      }
    >
      <NumberField
        {...cell('packs', 'count')}
        label={sent && sent.packSize !== ONE_UNIT ? t('Packs') : t('Quantity')}
      />
      {!sent && (
        <>
          <NumberField {...cell('packSize', 'pack')} {...following} label={t('Pack of')} />
          <NumberField {...cell('packCost', 'cost')} label={costLabel(line?.packSize)} />
          {taxed && isTable && <RateCell {...{ form, index }} />}
          {!isTable && (
            <PurchaseRateField
              form={form}
              name={`lines.${index}.rate`}
              label={t('Tax')}
              className="w-40 grow"
            />
          )}
        </>
      )}
    </TableLine>
  );
}, dequal);
