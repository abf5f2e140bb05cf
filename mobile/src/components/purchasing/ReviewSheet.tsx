import type { Operator } from '@point-sale/till/operations/operator';
import type { PurchaseView } from '@point-sale/till/purchasing/order-queries';
import {
  previewDelivery,
  receiveDelivery,
  type DeliveryInput,
  type DeliveryPreview,
} from '@point-sale/till/purchasing/receiving';
import { topics } from '@point-sale/till/syncing/status';
import { router } from 'expo-router';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MethodField } from '@/components/bills/MethodField';
import { TaxDayField } from '@/components/filing/TaxDayField';
import { FieldRow, NumberField, TextField, ToggleField } from '@/components/form/Fields';
import { Submit } from '@/components/form/Form';
import { Fixes } from '@/components/invoices/Fixes';
import { InvoiceTotals } from '@/components/invoices/InvoiceTotals';
import { useInvoiceWarnings } from '@/components/invoices/useInvoiceWarnings';
import { countKey } from '@/components/invoices/with-goods';
import { Clipped } from '@/components/shared/Clipped';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FigureLine } from '@/components/ui/Figures';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { errorText } from '@/lib/errors';
import { notify } from '@/stores/feedback';
import { AmountLine } from './AmountLine';
import { CostChanges } from './CostChanges';
import { deliveryOf, type DeliveryForm, type DraftReader } from './delivery-form';

const FIRST_LINES = 6;
/** Enter must not confirm: a scanner presses it after reading an invoice's barcode. */
const half = { className: 'grow basis-36', onSubmitEditing: undefined };

const previewOf = async (operator: Operator, input: DeliveryInput | null) =>
  input && previewDelivery(operator, input);
const change = (format: (value: number) => string, { before, after }: { before: number; after: number }) =>
  before === after ? format(after) : `${format(before)} → ${format(after)}`;
previewOf.reads = topics('catalog', 'stock', 'purchasing');

interface MismatchProps extends Pick<ReviewSheetProps, 'form' | 'onClose'> {
  input: DeliveryInput;
  match: NonNullable<DeliveryPreview['match']>;
}

/** The ways to explain an invoice whose total is not the delivery's. */
function Mismatch({ form, input, match: { invoice, fixes }, onClose }: MismatchProps) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const isFixed = useWatch({ control: form.control, name: 'invoiceDetails' }) !== null;
  const itemise = useAction(async () => {
    const deliveries = await receiveDelivery(operator, {
      ...input,
      invoice: null,
      paidBy: null,
      acceptExcess: true,
    });
    const { number, total, day } = invoice;
    onClose();
    router.replace({
      pathname: '/invoices/create',
      params: { deliveries, number, total, day, ...(input.paidBy && { paidBy: input.paidBy }) },
    });
    notify(t('Delivery received.'));
  });
  if (invoice.remainder === 0 && !isFixed) return null;
  return (
    <View className="gap-2">
      {isFixed && <InvoiceTotals invoice={invoice} />}
      <Fixes
        fixes={fixes}
        onApply={(details) => form.setValue('invoiceDetails', { ...details, count: countKey(input.lines) })}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          label={t('Receive, then match lines')}
          busy={itemise.busy}
          onPress={itemise.run}
        />
        {isFixed && (
          <Button variant="ghost" label={t('Undo')} onPress={() => form.setValue('invoiceDetails', null)} />
        )}
      </View>
    </View>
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

/** They stand beside the button, so that a phone cannot show it without them. */
function Warnings({ delivery, match }: DeliveryPreview) {
  const { t } = useTranslation();
  const { quantity } = useShop().formats;
  const ofInvoice = useInvoiceWarnings();
  const extras = delivery.lines
    .filter(({ excess }) => excess > 0)
    .map(({ name, excess }) => `${name} +${quantity(excess)}`);
  const costless = delivery.lines.filter(({ packCost }) => packCost === 0).map(({ name }) => name);
  const warnings = [
    extras.length > 0 && t('More than is outstanding: {{lines}}.', { lines: extras.join(', ') }),
    costless.length > 0 && t('No cost was entered for {{lines}}.', { lines: costless.join(', ') }),
    ...(match ? ofInvoice(match) : []),
  ].filter((warning) => warning !== false);
  return warnings.map((warning) => (
    <View key={warning} className="flex-row gap-2">
      <Icon name="alert-triangle" size={18} tone="warning" />
      <Text variant="small" tone="warning" numberOfLines={2} className="flex-1">
        {warning}
      </Text>
    </View>
  ));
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
  const { formats, day: today } = useShop();
  const { money } = formats;
  const typed = useWatch({ control: form.control });
  // A half-typed amount must not hide the warnings that the button answers to.
  const values =
    reader.schema.safeParse(typed).data ??
    reader.schema.safeParse({ ...typed, invoiceNumber: '', invoiceTotal: '', freight: '' }).data;
  const input = values ? deliveryOf(values, purchase) : null;
  const { data: preview, error } = useTillQuery(previewOf, input);
  const excessive = preview?.delivery.lines.some(({ excess }) => excess > 0);

  const footer = preview && (
    <>
      <Warnings {...preview} />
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
      {preview && <CountQuestion form={form} products={preview.products} />}
      <FieldRow>
        <TextField
          form={form}
          name="invoiceNumber"
          label={t('Invoice number')}
          placeholder={t('If it came')}
          autoCapitalize="characters"
          {...half}
        />
        <NumberField
          form={form}
          name="invoiceTotal"
          label={t('Invoice total')}
          placeholder={preview ? formats.editable('money', preview.owed) : undefined}
          {...half}
        />
      </FieldRow>
      {input && preview?.match && <Mismatch {...{ form, input, onClose }} match={preview.match} />}
      <FieldRow>
        <TaxDayField
          form={form}
          name="day"
          label={t('Date')}
          whenUnset={today}
          latest={today}
          className={half.className}
        />
        <NumberField form={form} name="freight" label={t('Freight')} {...half} />
      </FieldRow>
      <MethodField form={form} name="paidBy" paidNow />
      {preview && <CostChanges form={form} name="prices" products={preview.products} />}
      {preview && <StockEffects products={preview.products} />}
    </Sheet>
  );
}
