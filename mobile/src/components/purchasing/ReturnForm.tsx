import { foldText } from '@point-sale/core/catalog/search';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import type { NumberFormats } from '@point-sale/core/money/formats';
import { unitsHeld, type DeliveryHistory } from '@point-sale/core/purchasing/documents';
import { unitsIn } from '@point-sale/core/purchasing/packs';
import { deliveredLine } from '@point-sale/core/purchasing/pricing';
import { vendorReturn } from '@point-sale/core/purchasing/ledger-schemas';
import { creditFor, findShortOfStock, returnToVendor } from '@point-sale/till/purchasing/undo';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField, ToggleField } from '@/components/form/Fields';
import { LeaveGuard, Submit } from '@/components/form/Form';
import { EmptyState } from '@/components/shared/EmptyState';
import { goBack } from '@/components/shared/Screen';
import { IconButton } from '@/components/ui/Button';
import { FigureLine } from '@/components/ui/Figures';
import { SearchInput } from '@/components/ui/SearchInput';
import { useShop } from '@/hooks/useShop';
import { useZodForm, type ZodForm } from '@/hooks/useZodForm';
import { confirm, notify } from '@/stores/feedback';
import { CountFields } from './CountFields';
import { LineFrame } from './LineFrame';
import { LinesLayout } from './LinesLayout';
import { countText, typedCount } from './delivery-form';
import { useGoodsText } from './useGoodsText';

const schemaOf = (formats: NumberFormats) =>
  vendorReturn.pick({ replace: true, reason: true }).extend({
    lines: z
      .array(typedCount(formats))
      .transform((counts) =>
        counts.map((count, line) => ({ ...count, line })).filter((count) => unitsIn(count, ONE_UNIT) > 0),
      ),
  });
type Schema = ReturnType<typeof schemaOf>;

interface SummaryProps {
  form: ZodForm<z.input<Schema>, z.output<Schema>>;
  schema: Schema;
  delivery: DeliveryHistory;
}

function Summary({ form, schema, delivery }: SummaryProps) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const lines = schema.shape.lines.safeParse(useWatch({ control: form.control, name: 'lines' })).data ?? [];
  const possible = lines.filter((count) => {
    const returned = unitsIn(count, deliveredLine(delivery.data, count.line).packSize);
    return returned > 0 && returned <= unitsHeld(delivery, count.line);
  });
  return (
    <>
      <LeaveGuard form={form} />
      <FigureLine
        total
        label={t('Credit')}
        value={money(possible.length > 0 ? creditFor(delivery, possible) : 0)}
      />
      <Submit form={form} submitLabel={t('Return to vendor')} />
    </>
  );
}

export function ReturnForm({ delivery }: { delivery: DeliveryHistory }) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const { price } = useGoodsText();
  const { lines } = delivery;
  const { number, purchaseId } = delivery.data;
  const [id] = useState(operator.till.newId);
  const [search, setSearch] = useState('');
  const schema = useMemo(() => schemaOf(formats), [formats]);
  const blank = { replace: false, reason: '', lines: lines.map(() => ({ packs: '', looseUnits: '' })) };
  const form = useZodForm(schema, blank, async (values) => {
    const message = (await findShortOfStock(operator, delivery, values.lines))
      .map(({ name, units, stockQty }) =>
        t('{{units}} of {{name}} go back, and {{stock}} are in stock.', {
          name,
          units: formats.quantity(units),
          stock: formats.quantity(stockQty),
        }),
      )
      .join('\n');
    if (
      message &&
      !(await confirm({ title: t('Return more than you have?'), message, confirmLabel: t('Return anyway') }))
    )
      return;
    await returnToVendor(operator, { ...values, id, deliveryId: delivery.id });
    goBack(`/orders/${purchaseId}`);
    notify(t('Return recorded.'));
  });
  const rows = lines
    .map((line, index) => ({
      ...line,
      id: String(index),
      index,
      left: unitsHeld(delivery, index),
    }))
    .filter(({ name, left }) => left > 0 && foldText(name).includes(foldText(search.trim())));

  const renderLine = ({ index, name, left, ...pack }: (typeof rows)[number]) => (
    <LineFrame
      key={index}
      name={name}
      facts={t('Up to {{left}} · {{price}}', { left: formats.quantity(left), price: price(pack) })}
      action={
        <IconButton
          icon="chevrons-up"
          variant="outline"
          label={t('Return all of {{name}}', { name })}
          onPress={() =>
            form.setValue(`lines.${index}`, countText(formats, left, pack.packSize), { shouldDirty: true })
          }
        />
      }
    >
      <CountFields form={form} name={`lines.${index}`} inPacks={pack.packSize !== ONE_UNIT} />
    </LineFrame>
  );
  return (
    <LinesLayout
      title={t('Return goods')}
      subtitle={number}
      back={`/orders/${purchaseId}`}
      finder={<SearchInput label={t('Search this delivery')} value={search} onChangeText={setSearch} />}
      lines={rows}
      renderLine={renderLine}
      empty={
        <EmptyState
          icon="search"
          title={t('No line matches')}
          message={t('Only what this delivery still holds can be returned.')}
        />
      }
      details={
        <>
          <TextField form={form} name="reason" label={t('Reason')} onSubmitEditing={undefined} />
          {purchaseId !== delivery.id && (
            <ToggleField
              form={form}
              name="replace"
              label={t('A replacement is expected')}
              hint={t('The order awaits these units again.')}
            />
          )}
        </>
      }
      summary={<Summary {...{ form, schema, delivery }} />}
    />
  );
}
