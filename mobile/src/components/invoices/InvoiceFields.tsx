import { sumBy } from '@point-sale/core/money/arithmetic';
import { listAwaitingInvoice } from '@point-sale/till/purchasing/awaiting';
import type { InvoicePreview } from '@point-sale/till/purchasing/invoice-queries';
import type { RateChoice } from '@point-sale/till/purchasing/invoices';
import { useWatch, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { DiscountFields, discountText, typedDiscount } from '@/components/checkout/DiscountFields';
import { TaxDayField } from '@/components/filing/TaxDayField';
import { FieldRow, NumberField, TextField, useField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { Clipped } from '@/components/shared/Clipped';
import { DayPicker } from '@/components/shared/DayPicker';
import { Input, type InputProps } from '@/components/ui/Input';
import { Section } from '@/components/ui/Section';
import { Toggle } from '@/components/ui/Toggle';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { useZodForm } from '@/hooks/useZodForm';
import { formatDay } from '@/lib/dates';
import { toggled } from '@/lib/toggled';
import { lineKey, taxKey, type InvoiceForm, type InvoiceSchema } from './invoice-form';
import type { BilledLine } from './InvoiceLines';
import { PurchaseRateField } from './PurchaseRateField';

const MOST_OTHERS = 100;
const FIRST_OTHERS = 2;
const half = 'grow basis-36';
const dirty = { shouldDirty: true };

interface PartProps {
  form: InvoiceForm;
  preview: InvoicePreview;
}

/** A figure that shows, greyed, what holds until another is typed over it. */
export function OverrideField({
  form,
  name,
  ...props
}: { form: InvoiceForm; name: Path<z.input<InvoiceSchema>> } & InputProps) {
  const { ref, value, onChange, onBlur, error } = useField({ form, name });
  const text = typeof value === 'string' ? value : '';
  return (
    <Input
      {...{ ref, onBlur, error }}
      value={text}
      onChangeText={onChange}
      keyboardType="decimal-pad"
      selectTextOnFocus
      {...props}
    />
  );
}

export function HeadFields({ form, preview: { invoice, repeated } }: PartProps) {
  const { t } = useTranslation();
  const { day: today } = useShop();
  return (
    <FieldRow>
      <TextField
        form={form}
        name="number"
        label={t('Invoice number')}
        hint={repeated ? t('Already entered, dated {{day}}.', { day: formatDay(repeated.day) }) : undefined}
        autoCapitalize="characters"
        className={half}
      />
      <NumberField
        form={form}
        name="total"
        label={t('Invoice total')}
        placeholder={t('As printed')}
        className={half}
      />
      <TaxDayField form={form} name="day" label={t('Date')} latest={today} className="grow basis-40" />
      <DayPicker
        label={t('Due')}
        value={invoice.dueDay}
        onChange={(day) => form.setValue('dueDay', day, dirty)}
        earliest={invoice.day}
        className="grow basis-40"
      />
    </FieldRow>
  );
}

/** The vendor's other deliveries that this invoice could cover. `own` are those that it started with. */
export function DeliveryChoice({ form, own }: { form: InvoiceForm; own: InvoicePreview['deliveries'] }) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const chosen = useWatch({ control: form.control, name: 'deliveryIds' });
  const filter = { vendorId: own[0]?.data.vendorId, storeIds: [own[0]?.storeId ?? ''], limit: MOST_OTHERS };
  const { data: awaiting = [] } = useTillQuery(listAwaitingInvoice, filter);
  const offered = [
    ...own.map(({ id, data }) => ({ id, ...data })),
    ...awaiting.filter(({ id }) => !own.some((delivery) => delivery.id === id)),
  ];
  if (offered.length < 2) return null;
  function toggle(id: string) {
    const ids = toggled(chosen, id);
    if (ids.length > 0) form.setValue('deliveryIds', ids, dirty);
  }
  return (
    <Section title={t('Deliveries on this invoice')}>
      <View>
        <Clipped items={offered} first={own.length + FIRST_OTHERS}>
          {({ id, number, day, total }) => (
            <Toggle
              key={id}
              label={number}
              hint={`${formatDay(day)} · ${money(total)}`}
              value={chosen.includes(id)}
              onChange={() => toggle(id)}
            />
          )}
        </Clipped>
      </View>
    </Section>
  );
}

export function FootFields({ form, preview: { invoice, deliveries, taxes } }: PartProps) {
  const { t } = useTranslation();
  const { editable } = useShop().formats;
  const freight = editable(
    'money',
    sumBy(deliveries, ({ data }) => data.freight),
  );
  return (
    <>
      <DiscountFields form={form} />
      <FieldRow>
        <OverrideField
          form={form}
          name="freight"
          label={t('Freight')}
          placeholder={freight}
          className="grow basis-28"
        />
        {invoice.freight.amount > 0 && (
          <PurchaseRateField
            form={form}
            name="freightRate"
            label={t('Freight’s tax')}
            className="grow basis-52"
          />
        )}
      </FieldRow>
      {taxes.length > 0 && (
        <FieldRow>
          {taxes.map(({ id, name, computed }) => (
            <OverrideField
              key={id}
              form={form}
              name={`taxes.${taxKey(id)}`}
              label={t('{{tax}} as printed', { tax: name })}
              placeholder={editable('money', computed)}
              className={half}
            />
          ))}
        </FieldRow>
      )}
    </>
  );
}

export function LineSheet({
  invoiceForm,
  line,
  onClose,
}: {
  invoiceForm: InvoiceForm;
  line: BilledLine;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const schema = z.object({ discount: typedDiscount(formats), rate: z.custom<RateChoice>() });
  const form = useZodForm(
    schema,
    { discount: discountText(line.discount, formats), rate: line.rate },
    ({ discount, rate }) => {
      invoiceForm.setValue(`lines.${lineKey(line)}.discount`, discount, dirty);
      // A rate that was not touched keeps the percentages of its delivery's day.
      if (rate === null || !('parts' in rate))
        invoiceForm.setValue(`lines.${lineKey(line)}.rate`, rate, dirty);
      onClose();
    },
  );
  return (
    <FormSheet form={form} title={line.name} submitLabel={t('Done')} onClose={onClose}>
      <DiscountFields form={form} autoFocus />
      <PurchaseRateField form={form} name="rate" label={t('Tax')} />
    </FormSheet>
  );
}
