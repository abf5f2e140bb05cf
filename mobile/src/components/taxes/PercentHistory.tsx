import { day as dayField } from '@point-sale/core/fields';
import { ratePct } from '@point-sale/core/tax/line-tax';
import type { TaxPercent } from '@point-sale/core/tax/schemas';
import { changePercent, withdrawPercent } from '@point-sale/till/tax/rates';
import type { RateView } from '@point-sale/till/tax/set-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import { DayField } from '@/components/form/Fields';
import { FormSheet } from '@/components/form/Form';
import { Badge } from '@/components/ui/Badge';
import { Button, IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useAction } from '@/hooks/useAction';
import { useShop } from '@/hooks/useShop';
import { useZodForm } from '@/hooks/useZodForm';
import { formatDay } from '@/lib/dates';
import { PartsFields, typedParts, useTypedParts } from './PartsFields';
import { RateExample } from './RateFields';
import { usePricePreview } from './usePricePreview';
import { useRateText } from './useRateText';

function PercentSheet({ rate, onClose }: { rate: RateView; onClose: () => void }) {
  const { t } = useTranslation();
  const { operator, formats, day } = useShop();
  const agreesToPrices = usePricePreview();
  const start = {
    from: day,
    parts: rate.parts.map(({ name, pct }) => ({ name, pct: formats.editable('percent', pct) })),
  };
  const form = useZodForm(
    z.object({ from: dayField, parts: typedParts(formats) }),
    start,
    async ({ from, parts }) => {
      const taxPercent = { rateId: rate.id, from, parts };
      if (!(await agreesToPrices({ taxPercent }))) return;
      await changePercent(operator, taxPercent);
      onClose();
    },
  );
  const parts = useTypedParts({ form });
  return (
    <FormSheet form={form} title={t('New percentage')} onClose={onClose}>
      <DayField
        form={form}
        name="from"
        label={t('From')}
        earliest={day}
        hint={t(
          "Today means at once. On a later day, each tablet switches at its store's midnight, online or not.",
        )}
      />
      <PartsFields form={form} />
      {parts && <RateExample {...rate} parts={parts} />}
    </FormSheet>
  );
}

export function PercentHistory({ rate }: { rate: RateView }) {
  const { t } = useTranslation();
  const { operator, formats } = useShop();
  const text = useRateText();
  const [changing, setChanging] = useState(false);
  const agreesToPrices = usePricePreview();
  const withdraw = useAction(async (percent: TaxPercent) => {
    const lead = t('The percentage planned for {{day}} is called off.', { day: formatDay(percent.from) });
    const proposal = { taxPercent: { ...percent, withdrawn: true } };
    if (await agreesToPrices(proposal, { lead, confirmLabel: t('Withdraw') }))
      await withdrawPercent(operator, percent.id);
  });
  const row = (percent: TaxPercent, badges?: ReactNode, trailing?: ReactNode) => (
    <Row
      key={percent.id}
      title={t('From {{day}}', { day: formatDay(percent.from) })}
      subtitle={percent.parts.length > 1 ? text.parts(percent.parts) : undefined}
      figure={formats.percent(ratePct(percent))}
      {...{ badges, trailing }}
    />
  );

  return (
    <Section
      title={t('Percentage')}
      action={<Button variant="outline" label={t('New percentage')} onPress={() => setChanging(true)} />}
    >
      <View>
        {[...rate.scheduled]
          .reverse()
          .map((percent) =>
            row(
              percent,
              <Badge tone="warning" label={t('Scheduled')} />,
              <IconButton
                icon="x"
                label={t('Withdraw the change of {{day}}', { day: formatDay(percent.from) })}
                onPress={() => withdraw.run(percent)}
              />,
            ),
          )}
        {rate.history.map((percent, index) =>
          row(percent, index === 0 && <Badge tone="success" label={t('In force')} />),
        )}
      </View>
      {changing && <PercentSheet rate={rate} onClose={() => setChanging(false)} />}
    </Section>
  );
}
