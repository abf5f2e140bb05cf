import type { ReturnView } from '@point-sale/till/filing/returns';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OpenedFigures } from '@/components/reports/opened-figures';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useFilingChecks } from './useFilingChecks';

export function FilingChecks({
  view,
  onOpen,
}: {
  view: ReturnView;
  onOpen: (opened: OpenedFigures) => void;
}) {
  const { t } = useTranslation();
  const { checks, isChecking } = useFilingChecks(view, onOpen);
  return (
    <Section title={t('Before you file')}>
      {checks.length > 0 && (
        <View>
          {checks.map((check) => (
            <Row key={check.title} leading={<Icon name="alert-triangle" tone="warning" />} {...check} />
          ))}
        </View>
      )}
      {isChecking ? (
        <Text tone="subtle">{t('Checking…')}</Text>
      ) : (
        checks.length === 0 && (
          <Banner tone="success" text={t('Every tablet has synced, and nothing needs fixing.')} />
        )
      )}
    </Section>
  );
}
