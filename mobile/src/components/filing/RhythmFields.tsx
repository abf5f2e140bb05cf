import { filingPeriod, type FilingRhythm } from '@point-sale/core/filing/rhythm';
import { useWatch, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipsField, SelectField, type Bound } from '@/components/form/Fields';
import { useShop } from '@/hooks/useShop';
import { formatMonthName, formatRange } from '@/lib/dates';

const monthOptions = Array.from({ length: 12 }, (_, index) => ({
  value: index + 1,
  label: formatMonthName(`2000-${String(index + 1).padStart(2, '0')}-01`),
}));

export function RhythmFields<V extends FieldValues & FilingRhythm, O>(props: Pick<Bound<V, O>, 'form'>) {
  const { t } = useTranslation();
  const { day } = useShop();
  const form = { ...props.form, control: props.form.control as unknown as Control<FilingRhythm> };
  const [months, firstMonth] = useWatch({ control: form.control, name: ['months', 'firstMonth'] });
  const rhythms = [
    { value: 1, label: t('Monthly') },
    { value: 3, label: t('Quarterly') },
    { value: 12, label: t('Yearly') },
  ];
  return (
    <>
      <ChipsField form={form} name="months" label={t('How often do you file?')} options={rhythms} />
      {months > 1 && (
        <SelectField
          form={form}
          name="firstMonth"
          label={months === 3 ? t('A quarter starts in') : t('The year starts in')}
          hint={t('The current period is {{range}}.', {
            range: formatRange(filingPeriod({ months, firstMonth }, day)),
          })}
          options={monthOptions}
        />
      )}
    </>
  );
}
