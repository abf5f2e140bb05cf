import * as field from '@point-sale/core/fields';
import { saveReference, withdrawReturn } from '@point-sale/till/filing/file';
import type { FiledReturn } from '@point-sale/till/filing/returns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { formatDay } from '@/lib/dates';

type Filing = Pick<FiledReturn, 'filing'>;
type SheetProps = Filing & { onClose: () => void };

const referenceSchema = z.object({ reference: field.shortText });
const reasonSchema = z.object({ reason: field.reason });

function ReferenceSheet({ filing, onClose }: SheetProps) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const form = useRecordForm(
    referenceSchema,
    { record: { reference: filing.reference } },
    async ({ reference }) => {
      if (reference !== undefined) await saveReference(operator, { returnId: filing.id, reference });
      onClose();
    },
  );
  return (
    <FormSheet form={form} title={t('The tax office’s reference')} onClose={onClose}>
      <TextField form={form} name="reference" label={t('Reference')} />
    </FormSheet>
  );
}

function WithdrawSheet({ filing, onClose }: SheetProps) {
  const { t } = useTranslation();
  const { operator, sync } = useShop();
  const form = useZodForm(reasonSchema, { reason: '' }, ({ reason }) =>
    withdrawReturn(operator, { returnId: filing.id, reason }, sync).then(onClose),
  );
  return (
    <FormSheet
      form={form}
      title={t('Withdraw this return?')}
      submitLabel={t('Withdraw return')}
      onClose={onClose}
    >
      <Text tone="subtle">
        {t(
          'Only if it was marked by mistake: its days open again. If the tax office has it, leave it, and corrections will go on the next return.',
        )}
      </Text>
      <TextField form={form} name="reason" label={t('Reason')} />
    </FormSheet>
  );
}

export function FilingStatus({ filing }: Filing) {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'reference' | 'withdraw' | null>(null);
  const { day, filedBy: name, reference, withdrawal, isLatest, isOpening } = filing;
  const lines = [
    withdrawal &&
      t('Withdrawn on {{day}}, and counts as never filed: {{reason}}', {
        ...withdrawal,
        day: formatDay(withdrawal.day),
      }),
    t('Marked as filed on {{day}} by {{name}}.', { day: formatDay(day), name }),
    isOpening && t('It stands for the returns that were filed before you started here.'),
    reference && t('Reference: {{reference}}', { reference }),
  ];
  const onClose = () => setSheet(null);
  return (
    <>
      <Banner tone={withdrawal ? 'warning' : 'success'} text={lines.filter(Boolean).join('\n')}>
        {!withdrawal && !isOpening && (
          <Button
            variant="outline"
            label={reference ? t('Edit reference') : t('Add reference')}
            onPress={() => setSheet('reference')}
          />
        )}
        {isLatest && <Button variant="outline" label={t('Withdraw')} onPress={() => setSheet('withdraw')} />}
      </Banner>
      {sheet === 'reference' && <ReferenceSheet filing={filing} onClose={onClose} />}
      {sheet === 'withdraw' && <WithdrawSheet filing={filing} onClose={onClose} />}
    </>
  );
}
