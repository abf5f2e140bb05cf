import { previewInvoice, type InvoicePreview } from '@point-sale/till/purchasing/invoice-queries';
import { enterInvoice, type InvoiceInput } from '@point-sale/till/purchasing/invoices';
import { router } from 'expo-router';
import { memo, useEffect, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MethodField } from '@/components/bills/MethodField';
import { LeaveGuard, Submit } from '@/components/form/Form';
import { PhotoField } from '@/components/photos/PhotoField';
import { CostChanges } from '@/components/purchasing/CostChanges';
import { PurchaseScreen } from '@/components/purchasing/PurchaseScreen';
import { Body, Footer, Screen } from '@/components/shared/Screen';
import { FigureLine } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { useLayout } from '@/hooks/useLayout';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { useZodForm } from '@/hooks/useZodForm';
import { errorText } from '@/lib/errors';
import { confirm, notify } from '@/stores/feedback';
import { Fixes } from './Fixes';
import {
  invoiceSchemas,
  lineKey,
  textOf,
  typedTerms,
  type InvoiceForm,
  type InvoiceSchema,
} from './invoice-form';
import { DeliveryChoice, FootFields, HeadFields, LineSheet, OverrideField } from './InvoiceFields';
import { InvoiceLines, type BilledLine } from './InvoiceLines';
import { InvoiceTotals } from './InvoiceTotals';
import { useInvoiceWarnings } from './useInvoiceWarnings';

const SIDE_PANE_FROM = 1100;

function Summary({
  form,
  preview: { invoice, fixes, problem },
}: {
  form: InvoiceForm;
  preview: InvoicePreview;
}) {
  const { t } = useTranslation();
  const { formats } = useShop();
  const { total, remainder, printedTotal } = invoice;
  return (
    <>
      <View>
        <FigureLine label={t('Comes to')} value={formats.money(total - remainder)} />
        {printedTotal !== null && (
          <FigureLine
            label={t('Left to explain')}
            value={formats.money(remainder)}
            tone={remainder === 0 ? 'success' : 'warning'}
          />
        )}
      </View>
      {problem && (
        <Text variant="small" tone="danger">
          {errorText(problem)}
        </Text>
      )}
      <Fixes
        fixes={fixes}
        onApply={(details) =>
          form.reset({ ...form.getValues(), ...typedTerms(formats, details) }, { keepDefaultValues: true })
        }
      />
      <Submit form={form} submitLabel={t('Save invoice')} />
    </>
  );
}

const Paper = memo(function Paper({
  form: whole,
  preview,
  correcting,
}: {
  form: InvoiceForm;
  preview: InvoicePreview;
  correcting: boolean;
}) {
  const { t } = useTranslation();
  const { editable } = useShop().formats;
  const wide = useLayout().width >= SIDE_PANE_FROM;
  const [own] = useState(preview.deliveries);
  const [line, setLine] = useState<BilledLine | null>(null);
  // Enter must not save: a scanner presses it after reading the invoice's barcode.
  const form = useMemo(() => ({ ...whole, submit: () => undefined }), [whole]);
  const editing = useMemo(
    () => ({
      onEdit: setLine,
      renderCost: (billed: BilledLine, deliveredCost: number) => (
        <OverrideField
          form={form}
          name={`lines.${lineKey(billed)}.packCost`}
          label={t('Billed cost')}
          hideLabel
          placeholder={editable('cost', deliveredCost)}
          trailing={
            billed.packCost !== deliveredCost && (
              <Text variant="strong" tone="warning" className="pr-2">
                {'≠'}
              </Text>
            )
          }
        />
      ),
    }),
    [form, t, editable],
  );

  const head = (
    <>
      <HeadFields {...{ form, preview }} />
      <InvoiceLines lines={preview.invoice.lines} deliveries={preview.deliveries} editing={editing} />
    </>
  );
  const foot = <FootFields {...{ form, preview }} />;
  const rest = (
    <>
      <View className="w-full self-end md:max-w-[400px] md:pr-[60px]">
        <InvoiceTotals invoice={preview.invoice} />
      </View>
      <DeliveryChoice {...{ form, own }} />
      <CostChanges form={form} name="prices" products={preview.products} />
      {!correcting && <MethodField form={form} name="paidBy" paidNow />}
      <PhotoField form={form} name="photo" label={t('Photo of the invoice')} />
    </>
  );
  const summary = (
    <Footer width="full">
      <Summary form={whole} preview={preview} />
    </Footer>
  );
  return (
    <Screen
      title={correcting ? t('Correct invoice') : t('Enter invoice')}
      subtitle={preview.vendor?.name}
      back="/invoices"
      width="full"
      fill
    >
      <View className={`flex-1 ${wide ? 'flex-row' : ''}`}>
        <Body width="full">
          {head}
          {!wide && foot}
          {rest}
        </Body>
        <View className={wide ? 'w-[440px] border-l border-rule' : ''}>
          {wide && <Body>{foot}</Body>}
          {summary}
        </View>
      </View>
      {line && <LineSheet invoiceForm={form} line={line} onClose={() => setLine(null)} />}
    </Screen>
  );
});

/** The one part that follows every keystroke. */
function Figured({
  form,
  schema,
  replacesId,
}: {
  form: InvoiceForm;
  schema: InvoiceSchema;
  replacesId?: string | null;
}) {
  const typed = useWatch({ control: form.control });
  return (
    <PurchaseScreen query={useTillQuery(previewInvoice, { ...schema.parse(typed), replacesId })}>
      {(preview) => <Paper {...{ form, preview }} correcting={!!replacesId} />}
    </PurchaseScreen>
  );
}

/** Enters an invoice for some deliveries, or corrects the one that `start` replaces. */
export function InvoiceEditor({ start }: { start: Partial<InvoiceInput> & { deliveryIds: string[] } }) {
  const { t } = useTranslation();
  const { operator, formats, day: today } = useShop();
  const warningsOf = useInvoiceWarnings();
  const [id] = useState(operator.till.newId);
  const schemas = useMemo(() => invoiceSchemas(formats), [formats]);
  const {
    deliveryIds,
    replacesId,
    number = '',
    day = today,
    dueDay = null,
    photo = null,
    paidBy = null,
  } = start;
  const total = textOf(formats, 'money', start.total);
  const typed = {
    ...typedTerms(formats, start),
    deliveryIds,
    number,
    total,
    day,
    dueDay,
    photo,
    paidBy,
    prices: {},
  };

  const form = useZodForm(schemas.toSave, replacesId ? typed : { ...typed, total: '' }, async (values) => {
    const preview = await previewInvoice(operator, { ...values, replacesId });
    const message = preview.problem ? '' : warningsOf(preview).join('\n\n');
    if (
      message &&
      !(await confirm({ title: t('Save it as it is?'), message, confirmLabel: t('Save anyway') }))
    )
      return;
    // A payment that Review handed over was made when the goods came.
    const paidOn = paidBy ? day : undefined;
    await enterInvoice(operator, { ...values, ...preview.stillTyped, id, replacesId, paidOn });
    if (replacesId) router.dismissTo(`/invoices/${id}`);
    else router.replace(`/invoices/${id}`);
    notify(t('Invoice saved.'));
  });
  // What was typed in Review is not saved yet, so leaving must ask first.
  const { setValue } = form;
  useEffect(() => setValue('total', total, { shouldDirty: true }), [setValue, total]);
  return (
    <>
      <LeaveGuard form={form} />
      <Figured form={form} schema={schemas.whileTyping} replacesId={replacesId} />
    </>
  );
}
