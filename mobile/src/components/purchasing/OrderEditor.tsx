import { byId } from '@point-sale/core/collections';
import { ONE_UNIT } from '@point-sale/core/money/arithmetic';
import { priceOrderLine } from '@point-sale/core/purchasing/pricing';
import type { TaxedLine } from '@point-sale/core/tax/line-tax';
import type { ProductView } from '@point-sale/till/catalog/product-queries';
import type { PurchaseView } from '@point-sale/till/purchasing/order-queries';
import { saveOrder } from '@point-sale/till/purchasing/orders';
import { readSupply } from '@point-sale/till/purchasing/supply';
import { listRates } from '@point-sale/till/tax/rates';
import { router } from 'expo-router';
import { useMemo, useRef, useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayField, FieldRow, half, TextField } from '@/components/form/Fields';
import { LeaveGuard } from '@/components/form/Form';
import { EmptyState } from '@/components/shared/EmptyState';
import { RefusalBanner } from '@/components/shared/RefusalBanner';
import { goBack } from '@/components/shared/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { VendorField } from '@/components/vendors/VendorField';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { notify } from '@/stores/feedback';
import { LinesLayout } from './LinesLayout';
import {
  changedLines,
  orderFormSchema,
  typedOrderLine,
  type OrderForm,
  type TypedOrderLine,
} from './order-form';
import { OrderLineEditor } from './OrderLineEditor';
import { OrderTotals } from './OrderTotals';
import { ProductFinder } from './ProductFinder';

function Details({ form, sent }: { form: OrderForm; sent: boolean }) {
  const { t } = useTranslation();
  const { day } = useShop();
  return (
    <FieldRow>
      {!sent && <VendorField form={form} name="vendorId" className="grow basis-52" />}
      <DayField
        form={form}
        name="expectedOn"
        label={t('Expected')}
        optional
        earliest={day}
        className={half}
      />
      <TextField
        form={form}
        name="note"
        label={t('Note to the vendor')}
        onSubmitEditing={undefined}
        className={half}
      />
    </FieldRow>
  );
}

interface SummaryProps {
  form: OrderForm;
  sent: boolean;
  priceOf: (line: TypedOrderLine) => TaxedLine | undefined;
  onSave: (send: boolean) => void;
}

function Summary({ form, sent, priceOf, onSave }: SummaryProps) {
  const { t } = useTranslation();
  const lines = useWatch({ control: form.control, name: 'lines' });
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const wrong = lines.find((_, index) => errors.lines?.[index]);
  return (
    <>
      <LeaveGuard form={form} />
      <RefusalBanner control={form.control} />
      {wrong && <Banner tone="danger" text={t('Check the numbers of {{name}}.', { name: wrong.name })} />}
      <OrderTotals pinned lines={lines.flatMap((line) => priceOf(line) ?? [])} />
      {sent ? (
        <Button label={t('Save changes')} busy={isSubmitting} onPress={() => onSave(false)} />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Button variant="outline" label={t('Save draft')} onPress={() => onSave(false)} className="grow" />
          <Button
            label={t('Send')}
            icon="send"
            busy={isSubmitting}
            onPress={() => onSave(true)}
            className="grow"
          />
        </View>
      )}
    </>
  );
}

/** Makes an order, edits a draft or amends a sent order. */
export function OrderEditor({
  purchase,
  vendorId,
}: {
  purchase: PurchaseView | null;
  vendorId: string | null;
}) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const schema = useMemo(() => orderFormSchema(formats), [formats]);
  const [id] = useState(() => purchase?.id ?? operator.till.newId());
  const record = {
    vendorId,
    expectedOn: purchase?.order?.data.expectedOn ?? null,
    note: purchase?.order?.data.note ?? '',
    lines: (purchase?.lines ?? [])
      .filter(({ removed }) => !removed)
      .map((line) => typedOrderLine(formats, line, line.rate?.id ?? null)),
  };
  const [search, setSearch] = useState('');
  const sending = useRef(false);

  const form = useRecordForm(schema, { record, isNew: !purchase }, async (changed, { values, shown }) => {
    const send = sending.current;
    await saveOrder(operator, {
      ...changed,
      ...changedLines(shown.lines ?? [], values.lines),
      id,
      send,
    });
    if (purchase && !send) goBack(`/orders/${id}`);
    else router.dismissTo(`/orders/${id}`);
  });
  const { fields, prepend, remove } = useFieldArray({ control: form.control, name: 'lines', keyName: 'key' });
  const { data: rates = [] } = useTillQuery(listRates);
  const { data: supplies = [] } = useTillQuery(
    readSupply,
    fields.map(({ productId }) => productId),
  );
  const stored = byId(purchase?.lines ?? []);
  const sent = !!purchase?.sent;

  function priceOf(typed: TypedOrderLine) {
    const line = schema.shape.lines.element.safeParse(typed).data;
    if (!line) return undefined;
    const rate = [stored.get(line.id)?.rate, ...rates].find((known) => known?.id === line.rateId) ?? null;
    return { rate, ...priceOrderLine({ ...line, rate }, formats.digits) };
  }

  async function add({ id: productId, name }: ProductView) {
    const [supply] = await readSupply(operator, [productId]);
    if (!supply) return;
    const lines = form.getValues('lines');
    const index = lines.findIndex((line) => line.productId === productId);
    if (index >= 0) {
      const packs =
        (schema.shape.lines.element.shape.packs.safeParse(lines[index]?.packs).data ?? 0) + ONE_UNIT;
      form.setValue(`lines.${index}.packs`, formats.editable('quantity', packs), { shouldDirty: true });
      return notify(`${name}: ${formats.quantity(packs)}`);
    }
    const line = { ...supply, id: operator.till.newId(), productId, name, packs: ONE_UNIT };
    prepend(typedOrderLine(formats, line, supply.rateId), { shouldFocus: false });
    if (!form.getValues('vendorId')) form.setValue('vendorId', supply.vendorId);
  }

  function save(send: boolean) {
    sending.current = send;
    form.submit();
  }

  return (
    <LinesLayout
      title={sent ? t('Amend order') : purchase ? t('Edit order') : t('New order')}
      subtitle={[purchase?.order?.data.number, sent && purchase.vendor?.name].filter(Boolean).join(' · ')}
      back="/orders"
      finder={<ProductFinder text={search} onText={setSearch} onProduct={add} />}
      lines={fields.map((line, index) => ({ ...line, index }))}
      renderLine={({ id: lineId, productId, name, index }) => (
        <OrderLineEditor
          key={`${lineId}:${index}`}
          {...{ form, index, name, rates }}
          supply={supplies.find(({ product }) => product.id === productId)}
          sent={sent ? stored.get(lineId) : undefined}
          totalOf={(line) => priceOf(line)?.total}
          onRemove={() => remove(index)}
        />
      )}
      empty={
        <EmptyState icon="package" title={t('No lines yet')} message={t('Search or scan to add products.')} />
      }
      details={<Details form={form} sent={sent} />}
      summary={<Summary form={form} sent={sent} priceOf={priceOf} onSave={save} />}
    />
  );
}
