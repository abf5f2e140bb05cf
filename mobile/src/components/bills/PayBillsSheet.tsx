import * as field from '@point-sale/core/fields';
import { waysToPay } from '@point-sale/core/drawer/cash';
import { payBills, paymentsFor, type Bill } from '@point-sale/till/purchasing/bills';
import { remittanceDocument } from '@point-sale/till/purchasing/remittance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { ExportButtons } from '@/components/exports/ExportButtons';
import { DayField, TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { LineText } from '@/components/purchasing/LineFrame';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { MethodField } from './MethodField';

const schema = z.object({
  method: z.enum(waysToPay),
  day: field.day,
  references: z.array(field.shortText),
});

/** Records one payment for each vendor of these bills, then offers each one's remittance advice. */
export function PayBillsSheet({
  bills,
  onPaid,
  onClose,
}: {
  bills: Bill[];
  onPaid: () => void;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { operator, formats, day } = useShop();
  const [payments] = useState(() => paymentsFor(bills, operator.till.newId));
  const [paid, setPaid] = useState(false);
  const blank = { method: 'other' as const, day, references: payments.map(() => '') };
  const form = useZodForm(schema, blank, async ({ references, ...run }) => {
    const named = payments.map((payment, index) => ({ ...payment, reference: references[index] }));
    await payBills(operator, { ...run, payments: named });
    setPaid(true);
    onPaid();
  });
  const count = payments.length;

  if (paid) {
    return (
      <Sheet
        title={t('{{count}} payments recorded', { count, defaultValue_one: 'Payment recorded' })}
        onClose={onClose}
      >
        <Text tone="subtle">{t('A remittance advice tells the vendor which bills you paid.')}</Text>
        <View>
          {payments.map(({ id, vendorName, amount }) => (
            <Row
              key={id}
              title={vendorName}
              subtitle={formats.money(amount)}
              trailing={
                <ExportButtons formats={['pdf']} build={(job) => remittanceDocument(operator, id, job)} />
              }
            />
          ))}
        </View>
      </Sheet>
    );
  }
  return (
    <FormSheet
      form={form}
      title={t('Pay bills')}
      submitLabel={t('Record {{count}} payments', { count, defaultValue_one: 'Record payment' })}
      onClose={onClose}
    >
      {payments.map(({ id, vendorName, billIds, amount }, index) => (
        <View key={id} role="group" aria-label={vendorName} className="gap-2">
          <LineText
            name={vendorName}
            facts={t('{{count}} bills', { count: billIds.length, defaultValue_one: '1 bill' })}
            figure={formats.money(amount)}
          />
          <TextField
            form={form}
            name={`references.${index}`}
            label={t('Reference')}
            placeholder={t('Cheque or transfer number')}
            hideLabel
          />
        </View>
      ))}
      <MethodField form={form} name="method" />
      <DayField form={form} name="day" label={t('Date')} latest={day} />
    </FormSheet>
  );
}
