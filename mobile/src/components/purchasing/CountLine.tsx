import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { NumberField } from '@/components/form/Fields';
import { usePurchaseRateName } from '@/components/invoices/PurchaseRateField';
import { IconButton } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import type { CountRow, DeliveryForm, DraftReader } from './delivery-form';
import { columnWidths, TableHeading, TableLine, useIsTable, useLineField } from './LineTable';
import { useCostFollowingPack } from './useCostFollowingPack';
import { useGoodsText } from './useGoodsText';

export function CountHeading() {
  const { t } = useTranslation();
  return (
    <TableHeading
      columns={[
        ['pack', t('Packs')],
        ['pack', t('Pack of')],
        ['count', t('Units')],
        ['cost', t('Cost per pack')],
      ]}
      buttons={2}
    />
  );
}

const hasPacks = ({ packSize, ordered }: CountRow) => !ordered || packSize !== ONE_UNIT;

function useLineTexts(
  { ordered, packSize, packCost }: CountRow,
  figures: ReturnType<DraftReader['figuresOf']>,
) {
  const { t } = useTranslation();
  const { cost, quantity } = useShop().formats;
  const rateName = usePurchaseRateName();
  const isTable = useIsTable();
  const { units = 0, free = 0, rate } = figures ?? {};
  const over = ordered ? units - ordered.outstandingUnits : 0;
  const costChange = ordered && figures ? figures.packCost - packCost : 0;
  const remarks = [
    over > 0 && t('{{units}} more than outstanding', { units: quantity(over) }),
    over < 0 && units > 0 && t('{{units}} still to come', { units: quantity(-over) }),
    free > 0 && t('{{units}} free besides', { units: quantity(free) }),
    costChange > 0 && t('{{cost}} dearer than ordered', { cost: cost(costChange) }),
    costChange < 0 && t('{{cost}} cheaper than ordered', { cost: cost(-costChange) }),
  ].filter(Boolean);
  const facts = [
    ordered
      ? t('{{received}} of {{ordered}} received · {{outstanding}} to come', {
          ordered: quantity(ordered.orderedUnits),
          received: quantity(ordered.receivedUnits),
          outstanding: quantity(ordered.outstandingUnits),
        })
      : t('{{units}} counted · Not on an order', { units: quantity(units) }),
    ordered && !isTable && packSize !== ONE_UNIT && t('Packs of {{size}}', { size: quantity(packSize) }),
    rate && rateName(rate),
  ];
  return {
    facts: facts.filter(Boolean).join(' · '),
    remark:
      remarks.length > 0 &&
      ({ text: remarks.join(' · '), tone: over > 0 || costChange > 0 ? 'warning' : 'subtle' } as const),
  };
}

interface CountLineProps {
  form: DeliveryForm;
  reader: DraftReader;
  row: CountRow;
  /** The lines beneath it, for Enter to move to. */
  below: readonly CountRow[];
  /** For the field that a count starts in. */
  focus: { autoFocus: boolean; onFocus: () => void };
  onFill: () => void;
  onMore: () => void;
  onRemove: () => void;
}

export function CountLine({ form, reader, row, below, focus, onFill, onMore, onRemove }: CountLineProps) {
  const { t } = useTranslation();
  const { money, quantity, editable } = useShop().formats;
  const { unitPrice, costLabel } = useGoodsText();
  const isTable = useIsTable();
  const lineField = useLineField(form);
  const { id, name, packSize, ordered, extraIndex = 0 } = row;
  const typed = useWatch({ control: form.control, name: `lines.${id}` });
  const figures = reader.figuresOf(row, typed);
  const units = figures?.units ?? 0;
  const proposedCost = editable('cost', row.packCost);
  const following = useCostFollowingPack(
    () => ({
      packSize: form.getValues(`extras.${extraIndex}.packSize`),
      packCost: typed?.packCost || proposedCost,
    }),
    (cost) => form.setValue(`lines.${id}.packCost`, cost),
  );
  const cell = (
    field: 'packs' | 'looseUnits' | 'packCost',
    column: 'count' | 'pack' | 'cost',
    next?: CountRow,
  ) => ({
    form,
    name: `lines.${id}.${field}` as const,
    ...lineField(column, next && `lines.${next.id}.${field}`),
  });
  const keepLoose = () => typed?.onlyScanned && form.setValue(`lines.${id}.onlyScanned`, false);
  function dropScannedUnit() {
    if (typed?.onlyScanned) form.setValue(`lines.${id}.looseUnits`, '');
    keepLoose();
  }

  const action = (
    <View className="flex-row">
      <IconButton
        icon="more-horizontal"
        variant="ghost"
        label={t('Free units and tax of {{name}}', { name })}
        onPress={onMore}
      />
      {ordered ? (
        <IconButton
          icon="check"
          variant={units > 0 && units === ordered.outstandingUnits ? 'primary' : 'outline'}
          label={t('All of {{name}} came', { name })}
          disabled={!ordered.outstandingUnits}
          onPress={onFill}
        />
      ) : (
        <IconButton
          icon="trash-2"
          variant="ghost"
          label={t('Remove {{name}}', { name })}
          onPress={onRemove}
        />
      )}
    </View>
  );
  return (
    <TableLine
      {...{ name, action }}
      {...useLineTexts(row, figures)}
      figure={figures && units > 0 ? money(figures.total) : undefined}
      caption={figures && unitPrice(figures)}
    >
      {hasPacks(row) ? (
        <NumberField
          {...cell('packs', 'pack', below.find(hasPacks))}
          {...(packSize !== ONE_UNIT && focus)}
          label={t('Packs')}
          placeholder="0"
          onTyping={dropScannedUnit}
        />
      ) : (
        isTable && <View className={columnWidths.pack} />
      )}
      {!ordered && (
        <NumberField
          form={form}
          name={`extras.${extraIndex}.packSize`}
          label={t('Pack of')}
          {...lineField('pack', `extras.${extraIndex - 1}.packSize`)}
          {...following}
        />
      )}
      {ordered && isTable && (
        <Text tone="subtle" className={`${columnWidths.pack} py-3 pl-2`}>
          {hasPacks(row) ? `× ${quantity(packSize)}` : ''}
        </Text>
      )}
      <NumberField
        {...cell('looseUnits', 'count', below[0])}
        {...(packSize === ONE_UNIT && focus)}
        label={packSize === ONE_UNIT ? t('Units') : t('Loose')}
        placeholder="0"
        onTyping={keepLoose}
      />
      <NumberField
        {...cell('packCost', 'cost', below[0])}
        label={costLabel(packSize)}
        placeholder={proposedCost}
      />
    </TableLine>
  );
}
