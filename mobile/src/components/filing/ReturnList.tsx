import { filingRhythm, type FilingRhythm } from '@point-sale/core/filing/rhythm';
import { saveBusiness } from '@point-sale/till/business/business';
import {
  listFiledReturns,
  readTaxOwed,
  type FiledReturn,
  type TaxOwed,
} from '@point-sale/till/filing/returns';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSheet } from '@/components/form/Form';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useRecordForm } from '@/hooks/useRecordForm';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatDay, formatRange } from '@/lib/dates';
import { RhythmFields } from './RhythmFields';
import { useOwedText } from './useOwedText';

function RhythmSheet({ rhythm, onClose }: { rhythm: FilingRhythm; onClose: () => void }) {
  const { t } = useTranslation();
  const { operator } = useShop();
  const form = useRecordForm(filingRhythm, { record: rhythm }, (_, { values }) =>
    saveBusiness(operator, { filingRhythm: values }).then(onClose),
  );
  return (
    <FormSheet form={form} title={t('Periods')} onClose={onClose}>
      <RhythmFields form={form} />
    </FormSheet>
  );
}

function OpenPeriods({ owed: { next, since } }: { owed: TaxOwed }) {
  const { t } = useTranslation();
  const owedText = useOwedText();
  return (
    <View>
      <Row
        title={formatRange(next.range)}
        subtitle={next.adjustments ? t('With adjustments to filed days') : undefined}
        badges={since ? <Badge tone="warning" label={t('Ready to file')} /> : <Badge label={t('Open')} />}
        {...owedText(next.payable)}
        onPress={() => router.push('/tax-returns/next')}
      />
      {since && (
        <Row
          title={t('Since {{day}}', { day: formatDay(since.range.from) })}
          subtitle={t('For a later return')}
          {...owedText(since.payable)}
          onPress={() => router.push(`/reports/tax?from=${since.range.from}&to=${since.range.to}`)}
        />
      )}
    </View>
  );
}

function FiledRow({ filed: { filing, range, payable } }: { filed: FiledReturn }) {
  const { t } = useTranslation();
  const owedText = useOwedText();
  const { id, day, reference, isOpening, withdrawal } = filing;
  return (
    <Row
      title={isOpening ? t('Through {{day}}', { day: formatDay(range.to) }) : formatRange(range)}
      subtitle={
        isOpening
          ? t('Filed before you started here')
          : [formatDay(day), reference].filter(Boolean).join(' · ')
      }
      badges={
        withdrawal ? (
          <Badge tone="danger" label={t('Withdrawn')} />
        ) : (
          <Badge tone="success" label={t('Filed')} />
        )
      }
      {...(!isOpening && owedText(payable))}
      figureTone={withdrawal ? 'subtle' : undefined}
      onPress={() => router.push(`/tax-returns/${id}`)}
    />
  );
}

export function ReturnList({ rhythm }: { rhythm: FilingRhythm }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState(false);
  return (
    <Screen
      title={t('Tax returns')}
      back="/menu"
      width="list"
      actions={
        <Button variant="outline" icon="calendar" label={t('Periods')} onPress={() => setEditing(true)} />
      }
    >
      <Section title={t('Not filed yet')}>
        <Loaded query={useTillQuery(readTaxOwed)}>{(owed) => <OpenPeriods owed={owed} />}</Loaded>
      </Section>
      <Section title={t('Filed returns')}>
        <Loaded query={useTillQuery(listFiledReturns)}>
          {(returns) => (
            <View>
              {returns.length === 0 && (
                <Text tone="subtle">
                  {t(
                    'None yet. When a period has ended, open it and mark it as filed. It then keeps its figures, and whatever changes its days goes on the next return.',
                  )}
                </Text>
              )}
              {returns.map((filed) => (
                <FiledRow key={filed.filing.id} filed={filed} />
              ))}
            </View>
          )}
        </Loaded>
      </Section>
      {editing && <RhythmSheet rhythm={rhythm} onClose={() => setEditing(false)} />}
    </Screen>
  );
}
