import * as field from '@point-sale/core/fields';
import type { NumberFormats } from '@point-sale/core/money/formats';
import {
  movesMoney,
  statesTax,
  vendorEntry,
  type VendorEntryType,
} from '@point-sale/core/purchasing/schemas';
import { paymentMethods } from '@point-sale/core/sales/schemas';
import { addVendorEntry } from '@point-sale/till/purchasing/entries';
import type { VendorAccount } from '@point-sale/till/purchasing/vendors';
import { ledgerTypeName } from '@point-sale/till/purchasing/wording';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { ChipsField, DayField, FieldRow, half, NumberField, TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { Chip } from '@/components/ui/Chips';
import { FigureLine } from '@/components/ui/Figures';
import { Text } from '@/components/ui/Text';
import { methodLabels } from '@/constants/payment-labels';
import { useShop } from '@/hooks/useShop';
import { typedNumber, useZodForm } from '@/hooks/useZodForm';
import { notify } from '@/stores/feedback';

const schemaOf = (formats: NumberFormats, type: VendorEntryType) =>
  z
    .object(vendorEntry.shape)
    .pick({ type: true, day: true, method: true, reference: true, note: true })
    .extend({
      amount: typedNumber(formats, 'money', type === 'opening' ? field.signedAmount : field.positiveAmount),
      tax: typedNumber(formats, 'money', field.amount, null),
    });

interface EntrySheetProps {
  vendor: VendorAccount;
  type: VendorEntryType;
  onClose: () => void;
}

/** Records a payment, a credit note, a charge, a refund from the vendor or an opening balance. */
export function EntrySheet({ vendor, type, onClose }: EntrySheetProps) {
  const { t } = useTranslation();
  const { operator, formats, day } = useShop();
  const [id] = useState(operator.till.newId);
  const name = ledgerTypeName(type, t);
  const form = useZodForm(
    schemaOf(formats, type),
    { type, day, amount: '', tax: '', method: movesMoney(type) ? 'cash' : null, reference: '', note: '' },
    async (entry) => {
      await addVendorEntry(operator, { ...entry, id, vendorId: vendor.id });
      onClose();
      notify(t('{{entry}} of {{amount}} recorded.', { entry: name, amount: formats.money(entry.amount) }));
    },
  );
  const { balance, overdue } = vendor;
  const shortcuts = [
    { label: t('Pay in full'), amount: type === 'payment' ? balance : 0 },
    { label: t('Pay what is overdue'), amount: type === 'payment' && overdue < balance ? overdue : 0 },
    { label: t('All of the credit'), amount: type === 'vendorRefund' ? -balance : 0 },
  ].filter(({ amount }) => amount > 0);
  const fillIn = (amount: number) =>
    form.setValue('amount', formats.editable('money', amount), { shouldDirty: true, shouldValidate: true });

  return (
    <FormSheet form={form} title={name} onClose={onClose}>
      <View>
        <Text variant="strong">{vendor.name}</Text>
        <FigureLine
          label={balance < 0 ? t('In credit') : t('Owed')}
          value={formats.money(Math.abs(balance))}
        />
      </View>
      <FieldRow>
        <NumberField
          form={form}
          name="amount"
          label={t('Amount')}
          signed={type === 'opening'}
          autoFocus
          className={half}
        />
        <DayField form={form} name="day" label={t('Date')} latest={day} className={half} />
      </FieldRow>
      {shortcuts.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {shortcuts.map(({ label, amount }) => (
            <Chip key={label} label={label} onPress={() => fillIn(amount)} />
          ))}
        </View>
      )}
      {statesTax(type) && (
        <NumberField
          form={form}
          name="tax"
          label={t('Tax included')}
          hint={t('For the tax report. Leave it blank if there is none.')}
        />
      )}
      {movesMoney(type) && (
        <ChipsField
          form={form}
          name="method"
          label={t('Method')}
          options={paymentMethods.map((value) => ({ value, label: t(methodLabels[value]) }))}
        />
      )}
      <FieldRow>
        <TextField form={form} name="reference" label={t('Reference')} className={half} />
        <TextField form={form} name="note" label={t('Note')} className={half} />
      </FieldRow>
    </FormSheet>
  );
}
