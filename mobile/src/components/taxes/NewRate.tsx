import type { NumberFormats } from '@point-sale/core/money/formats';
import { appliedRate } from '@point-sale/core/tax/schemas';
import type { UsualRate } from '@point-sale/till/tax/question';
import { createRate } from '@point-sale/till/tax/rates';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ToggleField } from '@/components/form/Fields';
import { FormScreen } from '@/components/form/Form';
import { goBack } from '@/components/shared/Screen';
import type { TaxShape } from '@/constants/tax-shapes';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { notify } from '@/stores/feedback';
import { PartsFields, typedParts, useTypedParts } from './PartsFields';
import { RateExample, RateFields } from './RateFields';
import { usePricePreview } from './usePricePreview';

const UNSAVED_ID = 'unsaved';
const NO_TAX = [{ name: '', pct: 0 }];
const details = appliedRate.pick({ name: true, inclusive: true }).extend({ isDefault: z.boolean() });

const schemaFor = (formats: NumberFormats) =>
  z.discriminatedUnion('kind', [
    details.extend({ kind: z.literal('standard'), parts: typedParts(formats) }),
    details.extend({
      kind: z.enum(['zero', 'exempt']),
      parts: z.array(z.object({ name: z.string(), pct: z.string() })).transform(() => NO_TAX),
    }),
  ]);

export function NewRate({ shape, usual }: { shape?: TaxShape; usual: UsualRate }) {
  const { t } = useTranslation();
  const { operator, business, formats, day } = useShop();
  const agreesToPrices = usePricePreview();
  const start = {
    name: shape ? t(shape.name) : '',
    kind: 'standard' as const,
    inclusive: shape?.inclusive ?? usual.inclusive,
    parts: shape?.parts?.map(({ name, pct }) => ({ name, pct: formats.editable('percent', pct) })) ?? [
      { name: shape ? t(shape.name) : usual.taxName, pct: '' },
    ],
    isDefault: business.defaultRateId === null,
  };
  const form = useZodForm(schemaFor(formats), start, async (rate) => {
    const asDefault = {
      business: { id: business.id, defaultRateId: UNSAVED_ID },
      taxRate: { ...rate, id: UNSAVED_ID },
      taxPercent: { rateId: UNSAVED_ID, from: day, parts: rate.parts },
    };
    if (rate.isDefault && !(await agreesToPrices(asDefault))) return;
    await createRate(operator, rate);
    notify(t('{{name}} saved.', { name: rate.name }));
    goBack('/settings/taxes');
  });
  const [kind, inclusive] = useWatch({ control: form.control, name: ['kind', 'inclusive'] });
  const typed = useTypedParts({ form });
  const parts = kind === 'standard' ? typed : NO_TAX;

  return (
    <FormScreen
      form={form}
      title={t('New rate')}
      subtitle={shape?.parts && t('Check the percentages against the ones that you must charge.')}
      back="/settings/taxes"
    >
      <RateFields form={form} kind={kind} />
      {kind === 'standard' && <PartsFields form={form} />}
      {parts && <RateExample {...{ kind, inclusive, parts }} />}
      <ToggleField
        form={form}
        name="isDefault"
        label={t("Make it the business's default")}
        hint={t('For every product that has no other rate.')}
      />
    </FormScreen>
  );
}
