import * as field from '@point-sale/core/fields';
import { moveCash } from '@point-sale/till/drawer/move-cash';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { ChipGroup } from '@/components/ui/Chips';
import { Text } from '@/components/ui/Text';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { typedNumber } from '@/lib/typed-numbers';
import { CashField } from './CashField';

export function MoveCashSheet({ way, onClose }: { way: 'in' | 'out'; onClose: () => void }) {
  const { t } = useTranslation();
  const { operator, formats, can } = useShop();
  const [id] = useState(operator.till.newId);
  const form = useZodForm(
    z.object({ amount: typedNumber(formats, 'money', field.positiveAmount), reason: field.reason }),
    { amount: '', reason: '' },
    async ({ amount, reason }) => {
      await moveCash(operator, { id, amount: way === 'in' ? amount : -amount, reason });
      onClose();
    },
  );
  const typedReason = useWatch({ control: form.control, name: 'reason' });
  const usual = way === 'in' ? [t('More change'), t('From the safe')] : [t('To the safe'), t('To the bank')];
  return (
    <FormSheet form={form} title={way === 'in' ? t('Cash in') : t('Cash out')} onClose={onClose}>
      <CashField form={form} name="amount" label={t('Amount')} />
      <TextField form={form} name="reason" label={t('Reason')} />
      <ChipGroup
        label={t('Usual reasons')}
        value={typedReason}
        onChange={(reason) => form.setValue('reason', reason, { shouldDirty: true, shouldValidate: true })}
        options={usual.map((reason) => ({ value: reason, label: reason }))}
      />
      {way === 'out' && can('manageExpenses') && (
        <Text variant="small" tone="subtle">
          {t('For a vendor or an expense, record the payment itself, and pay it with drawer cash.')}
        </Text>
      )}
    </FormSheet>
  );
}
