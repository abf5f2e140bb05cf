import { appliedRate } from '@point-sale/core/tax/schemas';
import { editRate } from '@point-sale/till/tax/rates';
import type { RateView } from '@point-sale/till/tax/set-up';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/Form';
import { goBack } from '@/components/shared/Screen';
import { Button } from '@/components/ui/Button';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useShop } from '@/hooks/useShop';
import { confirm, notify } from '@/stores/feedback';
import { ArchiveSheet } from './ArchiveSheet';
import { PercentHistory } from './PercentHistory';
import { PricePreview } from './PricePreview';
import { RateExample, RateFields } from './RateFields';
import { useRateText } from './useRateText';

const schema = appliedRate.pick({ name: true, kind: true, inclusive: true });

export function RateEditor({ rate }: { rate: RateView }) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const reach = useRateText().reach(rate.productCount);
  const [archiving, setArchiving] = useState(false);
  const changesPrices = (edit: Pick<RateView, 'kind' | 'inclusive'>) =>
    rate.productCount > 0 &&
    (edit.inclusive !== rate.inclusive || (edit.kind === 'standard') !== (rate.kind === 'standard'));

  const form = useRecordForm(
    schema,
    { record: { name: rate.name, kind: rate.kind, inclusive: rate.inclusive } },
    async (changed, { values }) => {
      const question = {
        title: t('Change what customers pay?'),
        message: t(
          'This changes the tax on {{reach}} from now on. Shelf prices and past sales stay as they are.',
          { reach },
        ),
        confirmLabel: t('Change it'),
      };
      if (changesPrices(values) && !(await confirm(question))) return;
      await editRate(operator, rate.id, changed);
      notify(t('{{name}} saved.', { name: values.name }));
      goBack('/settings/taxes');
    },
  );
  const [kind, inclusive] = useWatch({ control: form.control, name: ['kind', 'inclusive'] });
  const edited = { ...rate, kind, inclusive, parts: rate.history[0]?.parts ?? rate.parts };

  return (
    <FormScreen
      form={form}
      title={t('Edit rate')}
      subtitle={t('Reaches {{reach}}', { reach })}
      back="/settings/taxes"
      actions={
        <Button variant="outline" icon="archive" label={t('Archive')} onPress={() => setArchiving(true)} />
      }
    >
      <RateFields form={form} kind={kind} />
      {changesPrices(edited) && <PricePreview before={rate} after={kind === 'standard' ? edited : null} />}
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
