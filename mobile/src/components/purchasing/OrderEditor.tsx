import { byId } from '@point-sale/core/collections';
import { priceOrderLine } from '@point-sale/core/purchasing/pricing';
import type { TaxedLine } from '@point-sale/core/tax/line-tax';
import type { PurchaseView } from '@point-sale/till/purchasing/order-queries';
import { saveOrder } from '@point-sale/till/purchasing/orders';
import { router } from 'expo-router';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayField, FieldRow, half, TextField } from '@/components/form/Fields';
import { LeaveGuard } from '@/components/form/Form';
import { usePurchaseRates } from '@/components/invoices/PurchaseRateField';
import { EmptyState } from '@/components/shared/EmptyState';
import { RefusalBanner } from '@/components/shared/RefusalBanner';
import { goBack } from '@/components/shared/Screen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { VendorField } from '@/components/vendors/VendorField';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useShop } from '@/hooks/useShop';
import { FillOrder } from './FillOrder';
import { LinesLayout } from './LinesLayout';
import { confirmNoCost } from './no-cost';
import {
  changedLines,
  orderFormSchema,
  typedOrderLine,
  type OrderForm,
  type TypedOrderLine,
} from './order-form';
import { OrderHeading, OrderLineEditor } from './OrderLineEditor';
import { OrderTotals } from './OrderTotals';
import { ProductFinder } from './ProductFinder';
import { useOrderLines, type OrderLines } from './useOrderLines';

/** It keeps the search's text, so that typing draws no line again. */
function Finder({ lines }: { lines: OrderLines }) {
  const [text, setText] = useState('');
  return <ProductFinder text={text} onText={setText} onProduct={lines.addOne} vendorId={lines.vendorId} />;
}

function Details({ form, sent, fill }: { form: OrderForm; sent: boolean; fill: ReactNode }) {
  const { t } = useTranslation();
  const { day } = useShop();
  return (
    <FieldRow>
      {!sent && <VendorField form={form} name="vendorId" className={half} />}
      {fill}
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
        label={t('Note')}
        placeholder={t('To the vendor')}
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
      .map((line) => typedOrderLine(formats, line)),
  };
  const sending = useRef(false);
  const stored = useMemo(() => byId(purchase?.lines ?? []), [purchase?.lines]);
  const sent = !!purchase?.sent;

  const form = useRecordForm(schema, { record, isNew: !purchase }, async (changed, { values, shown }) => {
    const send = sending.current;
    const costless = values.lines.filter(
      ({ id, packCost }) => packCost === 0 && (sent ? !stored.has(id) : send),
    );
    if (!(await confirmNoCost(costless, sent ? t('Save anyway') : t('Send anyway')))) return;
    await saveOrder(operator, {
      ...changed,
      ...changedLines(shown.lines ?? [], values.lines),
      id,
      send,
    });
    if (purchase && !send) goBack(`/orders/${id}`);
    else router.dismissTo(`/orders/${id}`);
  });
  const lines = useOrderLines(form);
  const rates = usePurchaseRates();
  const taxed = rates.length > 0;

  const priceOf = useCallback(
    (typed: TypedOrderLine) => {
      const line = schema.shape.lines.element.safeParse(typed).data;
      if (!line) return undefined;
      const known = [stored.get(line.id)?.rate, ...rates].find(
        (other) => other && other.id === line.rate?.id,
      );
      const rated = { ...line, rate: known ? { ...known, ...line.rate } : null };
      return { ...rated, ...priceOrderLine(rated, formats.digits) };
    },
    [schema, stored, rates, formats],
  );

  function save(send: boolean) {
    sending.current = send;
    form.submit();
  }

  return (
    <LinesLayout
      title={sent ? t('Amend order') : purchase ? t('Edit order') : t('New order')}
      subtitle={[purchase?.order?.data.number, sent && purchase.vendor?.name].filter(Boolean).join(' · ')}
      back="/orders"
      finder={<Finder lines={lines} />}
      heading={<OrderHeading {...{ sent, taxed }} />}
      lines={lines.fields.map((line, index) => ({ ...line, index }))}
      renderLine={({ id: lineId, key, productId, name, index }) => (
        <OrderLineEditor
          key={`${key}:${index}`}
          {...{ index, name, taxed, priceOf }}
          form={lines.lineForm}
          supply={lines.supplyOf.get(productId)}
          sent={sent ? stored.get(lineId) : undefined}
          onRemove={lines.removeOne}
        />
      )}
      empty={
        <EmptyState
          icon="package"
          title={t('No lines yet')}
          message={t('Choose a vendor and tap Fill order, or search or scan to add products.')}
        />
      }
      details={<Details form={form} sent={sent} fill={<FillOrder {...{ form, lines }} orderId={id} />} />}
      summary={<Summary form={form} sent={sent} priceOf={priceOf} onSave={save} />}
    />
  );
}
