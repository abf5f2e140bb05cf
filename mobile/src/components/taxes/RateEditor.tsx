import { appliedRate } from '@point-sale/core/tax/schemas';
import { editRate } from '@point-sale/till/tax/rates';
import type { RateView } from '@point-sale/till/tax/set-up';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/Form';
import { goBack } from '@/components/shared/Screen';
import { Button } from '@/components/ui/Button';
import { confirmDiscard } from '@/hooks/useLeaveGuard';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useShop } from '@/hooks/useShop';
import { notify } from '@/stores/feedback';
import { ArchiveSheet } from './ArchiveSheet';
import { PercentHistory } from './PercentHistory';
import { RateExample, RateFields } from './RateFields';
import { usePricePreview } from './usePricePreview';
import { useRateText } from './useRateText';

const schema = appliedRate.pick({ name: true, kind: true, inclusive: true });

export function RateEditor({ rate }: { rate: RateView }) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const reach = useRateText().reach(rate.productCount);
  const [archiving, setArchiving] = useState(false);
  const agreesToPrices = usePricePreview();

  const form = useRecordForm(
    schema,
    { record: { name: rate.name, kind: rate.kind, inclusive: rate.inclusive } },
    async (changed, { values }) => {
      if (!(await agreesToPrices({ taxRate: { ...changed, id: rate.id } }))) return;
      await editRate(operator, rate.id, changed);
      notify(t('{{name}} saved.', { name: values.name }));
      goBack('/settings/taxes');
    },
  );
  const [kind, inclusive] = useWatch({ control: form.control, name: ['kind', 'inclusive'] });
  const edited = { ...rate, kind, inclusive, parts: rate.history[0]?.parts ?? rate.parts };

  const { isDirty } = form.formState;
  // Once the rate is archived, there is no editor left to ask about its edits.
  async function startArchiving() {
    if (isDirty && !(await confirmDiscard())) return;
    form.reset();
    setArchiving(true);
  }

  return (
    <FormScreen
      form={form}
      title={t('Edit rate')}
      subtitle={t('Reaches {{reach}}', { reach })}
      back="/settings/taxes"
      actions={<Button variant="outline" icon="archive" label={t('Archive')} onPress={startArchiving} />}
    >
      <RateFields form={form} kind={kind} />
      <RateExample {...edited} />
      {kind === 'standard' && <PercentHistory rate={edited} />}
      {archiving && (
        <ArchiveSheet
          rate={rate}
          onArchived={() => goBack('/settings/taxes')}
          onClose={() => setArchiving(false)}
        />
      )}
    </FormScreen>
  );
}
