import { waysToPay } from '@point-sale/core/drawer/cash';
import * as field from '@point-sale/core/fields';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { InvoiceEditor } from '@/components/invoices/InvoiceEditor';
import { AwaitingInvoice } from '@/components/invoices/InvoiceLists';
import { Screen } from '@/components/shared/Screen';

/** The deliveries, and whatever of their invoice was already typed in Review. */
const address = z.object({
  deliveries: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(z.array(field.id)),
  number: z.string().optional(),
  total: z.coerce.number().pipe(field.amount).optional(),
  day: field.day.optional(),
  paidBy: z.enum(waysToPay).optional(),
});

export default function NewInvoiceScreen() {
  const { t } = useTranslation();
  const { deliveries, ...typed } = address.safeParse(useLocalSearchParams()).data ?? {};
  if (deliveries) return <InvoiceEditor start={{ ...typed, deliveryIds: deliveries }} />;
  return (
    <Screen
      title={t('Enter invoice')}
      subtitle={t('Tick the deliveries that it covers')}
      back="/invoices"
      width="list"
      fill
    >
      <AwaitingInvoice />
    </Screen>
  );
}
