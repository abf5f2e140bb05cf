import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NumberField } from '@/components/form/Fields';
import { IconButton } from '@/components/ui/Button';
import { useShop } from '@/hooks/useShop';
import { CountFields } from './CountFields';
import { lineFields, LineFrame } from './LineFrame';
import { RateField } from './RateField';
import type { CountRow, DeliveryForm, DraftReader } from './delivery-form';

interface CountLineProps {
  form: DeliveryForm;
  reader: DraftReader;
  row: CountRow;
  rates: readonly AppliedRate[];
  onFill: () => void;
  onRemove: (extraIndex: number) => void;
}

export function CountLine({ form, reader, row, rates, onFill, onRemove }: CountLineProps) {
  const { t } = useTranslation();
  const { cost, money, quantity, editable } = useShop().formats;
  const { id, name, packSize, packCost, ordered, extraIndex } = row;
  const typed = useWatch({ control: form.control, name: `lines.${id}` });
  const figures = reader.figuresOf(row, typed);
  const units = figures?.units ?? 0;
  const inPacks = packSize !== ONE_UNIT || !!typed?.packs;

  const over = ordered ? units - ordered.outstandingUnits : 0;
  const costChange = ordered && figures ? figures.packCost - packCost : 0;
  const remarks = [
    over > 0 && t('{{units}} more than outstanding', { units: quantity(over) }),
    over < 0 && units > 0 && t('{{units}} still to come', { units: quantity(-over) }),
    costChange > 0 && t('{{cost}} dearer than ordered', { cost: cost(costChange) }),
    costChange < 0 && t('{{cost}} cheaper than ordered', { cost: cost(-costChange) }),
  ].filter(Boolean);
  const facts = ordered
    ? t('{{received}} of {{ordered}} received · {{outstanding}} to come', {
        ordered: quantity(ordered.orderedUnits),
        received: quantity(ordered.receivedUnits),
        outstanding: quantity(ordered.outstandingUnits),
      })
    : t('Not on an order');

  return (
    <LineFrame
      name={name}
      facts={
        inPacks && ordered ? `${facts} · ${t('Packs of {{size}}', { size: quantity(packSize) })}` : facts
      }
      remark={
        remarks.length > 0 && {
          text: remarks.join(' · '),
          tone: over > 0 || costChange > 0 ? 'warning' : 'subtle',
        }
      }
      figure={figures && units > 0 ? money(figures.total) : undefined}
      action={
        extraIndex === undefined ? (
          <IconButton
            icon="check"
            variant={units > 0 && over === 0 ? 'primary' : 'outline'}
            label={t('All of {{name}} came', { name })}
            disabled={!ordered?.outstandingUnits}
            onPress={onFill}
          />
        ) : (
          <IconButton
            icon="trash-2"
            variant="ghost"
            label={t('Remove {{name}}', { name })}
            onPress={() => onRemove(extraIndex)}
          />
        )
      }
    >
      <CountFields form={form} name={`lines.${id}`} inPacks={inPacks} />
      <NumberField
        form={form}
        name={`lines.${id}.packCost`}
        label={t('Cost')}
        placeholder={editable('cost', packCost)}
        {...lineFields.cost}
      />
      {extraIndex !== undefined && (
        <>
          <NumberField
            form={form}
            name={`extras.${extraIndex}.packSize`}
            label={t('Pack of')}
            {...lineFields.count}
          />
          <RateField form={form} name={`extras.${extraIndex}.rateId`} rates={rates} />
        </>
      )}
    </LineFrame>
  );
}
