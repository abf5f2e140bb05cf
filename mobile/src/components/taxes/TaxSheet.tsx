import * as field from '@point-sale/core/fields';
import { editTax, mergeTaxes, separateTax, type TaxView } from '@point-sale/till/tax/edit-taxes';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { TextField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Select } from '@/components/ui/Select';
import { useAction } from '@/hooks/useAction';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useShop } from '@/hooks/useShop';
import { confirm, notify } from '@/stores/feedback';

const schema = z.object({ name: field.name, number: field.shortText });

interface TaxSheetProps {
  tax: TaxView;
  others: TaxView[];
  onClose: () => void;
}

export function TaxSheet({ tax: { id, name, number, merged }, others, onClose }: TaxSheetProps) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const form = useRecordForm(schema, { record: { name, number } }, (changed) =>
    editTax(operator, id, changed).then(onClose),
  );
  const separate = useAction((mergedId: string) => separateTax(operator, mergedId));
  const merge = useAction(async (intoId: string) => {
    const names = { name, into: others.find((other) => other.id === intoId)?.name };
    const question = {
      title: t('Merge {{name}} into {{into}}?', names),
      message: t(
        'All that was charged or paid as {{name}} will count as {{into}}. Prices and filed returns stay as they are.',
        names,
      ),
      confirmLabel: t('Merge'),
    };
    if (!(await confirm(question))) return;
    await mergeTaxes(operator, id, intoId);
    onClose();
    notify(t('{{name}} is now part of {{into}}.', names));
  });
  return (
    <FormSheet form={form} title={name} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={t('Name')}
        hint={t('Renaming it keeps its figures together.')}
      />
      <TextField form={form} name="number" label={t('Registration number')} />
      {others.length > 0 && (
        <Select
          label={t('Merge into')}
          hint={t('If this is another tax under a second name.')}
          options={others.map((other) => ({ value: other.id, label: other.name }))}
          value=""
          onChange={merge.run}
        />
      )}
      {merged.map((other) => (
        <Row
          key={other.id}
          title={other.name}
          subtitle={t('Counts as {{name}}', { name })}
          trailing={<Button variant="ghost" label={t('Separate')} onPress={() => separate.run(other.id)} />}
        />
      ))}
    </FormSheet>
  );
}
