import * as field from '@point-sale/core/fields';
import { CALENDAR_QUARTERS, filingPeriod, filingRhythm } from '@point-sale/core/filing/rhythm';
import { addDays } from '@point-sale/core/time/days';
import { startFiling } from '@point-sale/till/filing/file';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChipsField, DayField } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/Form';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { formatDay } from '@/lib/dates';
import { RhythmFields } from './RhythmFields';

// A wrong answer would leave a period undeclared or declare it twice, so none is chosen for the owner.
const schema = filingRhythm
  .extend({ filed: z.enum(['lastPeriod', 'otherDay', 'nothing']).nullable(), through: field.day.nullable() })
  .refine(({ filed }) => filed !== null, { path: ['filed'], message: 'Choose one.' })
  .refine(({ filed, through }) => filed !== 'otherDay' || through !== null, {
    path: ['through'],
    message: 'Enter a date.',
  });

/** What Tax returns asks the first time that it is opened. */
export function FilingSetUp() {
  const { t } = useTranslation();
  const { operator, sync, day } = useShop();
  const form = useZodForm(
    schema,
    { ...CALENDAR_QUARTERS, filed: null, through: null },
    ({ filed, through, ...rhythm }) => {
      const days = {
        lastPeriod: addDays(filingPeriod(rhythm, day).from, -1),
        otherDay: through,
        nothing: null,
      };
      return startFiling(operator, { ...rhythm, filedThrough: days[filed ?? 'nothing'] }, sync);
    },
  );
  const [months, firstMonth, filed] = useWatch({
    control: form.control,
    name: ['months', 'firstMonth', 'filed'],
  });
  const answers = [
    { value: 'lastPeriod', label: formatDay(addDays(filingPeriod({ months, firstMonth }, day).from, -1)) },
    { value: 'otherDay', label: t('Another day') },
    { value: 'nothing', label: t('Nothing filed yet') },
  ];
  return (
    <FormScreen form={form} title={t('Tax returns')} back="/menu" submitLabel={t('Start')}>
      <RhythmFields form={form} />
      <ChipsField
        form={form}
        name="filed"
        label={t('Through which day have you already filed?')}
        hint={t('Nothing up to that day will be declared again.')}
        options={answers}
      />
      {filed === 'otherDay' && (
        <DayField form={form} name="through" label={t('Filed through')} latest={addDays(day, -1)} />
      )}
    </FormScreen>
  );
}
