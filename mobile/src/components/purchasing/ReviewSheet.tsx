import { paymentMethods } from '@point-sale/core/sales/schemas';
import type { Operator } from '@point-sale/till/operations/operator';
import type { PurchaseView } from '@point-sale/till/purchasing/order-queries';
import {
  previewDelivery,
  type DeliveryInput,
  type DeliveryPreview,
} from '@point-sale/till/purchasing/receiving';
import { topics } from '@point-sale/till/syncing/status';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipsField, FieldRow, NumberField, TextField, ToggleField } from '@/components/form/Fields';
import { Submit } from '@/components/form/Form';
import { DayPicker } from '@/components/shared/DayPicker';
import { Banner } from '@/components/ui/Banner';
import { FigureLine } from '@/components/ui/Figures';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { methodLabels } from '@/constants/payment-labels';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatDay } from '@/lib/dates';
import { errorText } from '@/lib/errors';
import { AmountLine } from './AmountLine';
import { Clipped } from './Clipped';
import { deliveryOf, type DeliveryForm, type DraftReader } from './delivery-form';

const FIRST_LINES = 6;
/** Enter must not confirm: a scanner presses it after reading an invoice's barcode. */
const half = { className: 'grow basis-36', onSubmitEditing: undefined };

const previewOf = async (operator: Operator, input: DeliveryInput | null) =>
  input && previewDelivery(operator, input);
const change = (format: (value: number) => string, { before, after }: { before: number; after: number }) =>
  before === after ? format(after) : `${format(before)} → ${format(after)}`;
previewOf.reads = topics('catalog', 'stock', 'purchasing');

function InvoiceFields({ form }: { form: DeliveryForm }) {
  const { t } = useTranslation();
  const { day: today } = useShop();
  const day = useWatch({ control: form.control, name: 'day' });
  const methods = paymentMethods.map((value) => ({ value, label: t(methodLabels[value]) }));
  return (
    <>
      <FieldRow>
        <TextField
          form={form}
          name="invoiceNumber"
          label={t('Invoice number')}
          autoCapitalize="characters"
          {...half}
        />
        <NumberField form={form} name="invoiceTotal" label={t('Invoice total')} {...half} />
      </FieldRow>
      <FieldRow>
        <DayPicker
          label={t('Date')}
          value={day ?? today}
          onChange={(chosen) => form.setValue('day', chosen)}
          latest={today}
          className={half.className}
        />
        <NumberField form={form} name="freight" label={t('Freight')} {...half} />
      </FieldRow>
      <ChipsField
        form={form}
        name="paidBy"
        label={t('Paid now')}
        options={[{ value: null, label: t('No') }, ...methods]}
      />
    </>
  );
}

const StockEffects = memo(function StockEffects({ products }: Pick<DeliveryPreview, 'products'>) {
  const { t } = useTranslation();
  const formats = useShop().formats;
  return (
    <Section title={t('Stock and cost')}>
      <Clipped items={products} first={FIRST_LINES}>
        {({ productId, name, stock, cost }) => (
          <View key={productId}>
            <Text variant="strong">{name}</Text>
            <Text variant="small" tone="subtle">
              {t('Stock {{stock}} · Cost {{cost}}', {
                stock: change(formats.quantity, stock),
                cost: change(formats.cost, cost),
              })}
            </Text>
          </View>
        )}
      </Clipped>
    </Section>
  );
});

function CountQuestion({ form, products }: { form: DeliveryForm } & Pick<DeliveryPreview, 'products'>) {
  const { t } = useTranslation();
  const names = products.filter(({ mayBeCounted }) => mayBeCounted).map(({ name }) => name);
  if (names.length === 0) return null;
  const listed =
    names.length > FIRST_LINES ? t('{{count}} of these products', { count: names.length }) : names.join(', ');
  return (
    <ToggleField
      form={form}
      name="includedInCount"
      label={t('That day’s count included these goods')}
      hint={t('A count on the delivery’s day raised the stock of {{listed}}.', { listed })}
    />
  );
}

function Warnings({ delivery, invoice, repeated }: DeliveryPreview) {
  const { t } = useTranslation();
  const { money, quantity } = useShop().formats;
  const difference = invoice?.remainder ?? 0;
  const amount = money(Math.abs(difference));
  const extras = delivery.lines
    .filter(({ excess }) => excess > 0)
    .map(({ name, excess }) => `${name} +${quantity(excess)}`);
  return [
    extras.length > 0 && t('More than is outstanding: {{lines}}.', { lines: extras.join(', ') }),
    repeated &&
      t('This invoice number was already entered, dated {{day}}.', {
        day: formatDay(repeated.day),
      }),
    difference > 0 &&
      t('The invoice is {{amount}} more than what came. That is owed until a credit note arrives.', {
        amount,
      }),
    difference < 0 &&
      t('The invoice is {{amount}} less than what came. That is entered as a credit.', { amount }),
  ].map((text) => text && <Banner key={text} tone="warning" text={text} />);
}

interface ReviewSheetProps {
  form: DeliveryForm;
  reader: DraftReader;
  purchase: PurchaseView | null;
  onClose: () => void;
}

/** The invoice, and what the delivery will do to stock, cost and the vendor's balance. */
export function ReviewSheet({ form, reader, purchase, onClose }: ReviewSheetProps) {
  const { t } = useTranslation();
  const { money } = useShop().formats;
  const typed = useWatch({ control: form.control });
  // A half-typed amount must not hide the warnings that the button answers to.
  const values =
    reader.schema.safeParse(typed).data ??
    reader.schema.safeParse({ ...typed, invoiceNumber: '', invoiceTotal: '', freight: '' }).data;
  const { data: preview, error } = useTillQuery(previewOf, values ? deliveryOf(values, purchase) : null);
  const excessive = preview?.delivery.lines.some(({ excess }) => excess > 0);

  const footer = preview && (
    <>
      <View>
        <AmountLine label={t('Vendor’s balance')} value={change(money, preview.balance)} />
        <FigureLine total label={values?.paidBy ? t('Paid now') : t('Total')} value={money(preview.owed)} />
      </View>
      <Submit form={form} submitLabel={excessive ? t('Accept the extra') : t('Confirm delivery')} />
    </>
  );
  return (
    <Sheet
      title={t('Review delivery')}
      onClose={onClose}
      footer={error ? <Banner tone="danger" text={errorText(error)} /> : footer}
    >
      <InvoiceFields form={form} />
      {preview && <Warnings {...preview} />}
      {preview && <CountQuestion form={form} products={preview.products} />}
      {preview && <StockEffects products={preview.products} />}
    </Sheet>
  );
}
