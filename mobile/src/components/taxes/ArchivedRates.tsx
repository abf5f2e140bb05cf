import type { ArchivedRate } from '@point-sale/till/tax/set-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { ArchiveSheet } from './ArchiveSheet';
import { useRateText } from './useRateText';

/** For a rate that one tablet archived while another chose it. */
export function StillChargedWarning({ rate }: { rate: ArchivedRate }) {
  const { t } = useTranslation();
  const reach = useRateText().reach(rate.productCount);
  const [replacing, setReplacing] = useState(false);
  const close = () => setReplacing(false);
  const text =
    rate.productCount > 0
      ? t('{{name}} is archived, but is still charged on {{reach}}.', { name: rate.name, reach })
      : rate.archivedCount > 0
        ? t('{{name}} is archived, but archived products would be restored with it.', { name: rate.name })
        : t('{{name}} is archived, but is still a default.', { name: rate.name });
  return (
    <Banner tone="warning" text={text}>
      <Button variant="outline" label={t('Replace it')} onPress={() => setReplacing(true)} />
      {replacing && <ArchiveSheet rate={rate} onArchived={close} onClose={close} />}
    </Banner>
  );
}

export function ArchivedRates({ archived }: { archived: ArchivedRate[] }) {
  const { t } = useTranslation();
  if (archived.length === 0) return null;
  return (
    <Section title={t('Archived')}>
      <View>
        {archived.map(({ id, name, replacedBy }) => (
          <Row
            key={id}
            title={name}
            subtitle={replacedBy ? t('Replaced by {{name}}', { name: replacedBy }) : undefined}
          />
        ))}
      </View>
    </Section>
  );
}
