import type { ReturnView, WhichReturn } from '@point-sale/till/filing/returns';
import { listReturnDocuments } from '@point-sale/till/filing/trail';
import { registrationDetails } from '@point-sale/till/reports/wording';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OpenedFigures } from '@/components/reports/opened-figures';
import { TaxBalances } from '@/components/reports/TaxBalances';
import { TaxDocumentsSheet } from '@/components/reports/TaxDocumentsSheet';
import { TaxHeadline } from '@/components/reports/TaxHeadline';
import { TaxTables } from '@/components/reports/TaxTables';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

interface ReturnFiguresProps {
  view: ReturnView;
  which: WhichReturn;
  /** What comes between the headline and the tables. */
  children?: (onOpen: (opened: OpenedFigures) => void) => ReactNode;
}

export function ReturnFigures({ view, which, children }: ReturnFiguresProps) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<OpenedFigures | null>(null);
  const openAdjustments = ({ title, choices }: OpenedFigures) =>
    setOpened({
      title: t('Adjustments: {{title}}', { title }),
      choices: choices.map((choice) => ({ ...choice, figure: { ...choice.figure, onlyAdjustments: true } })),
    });
  return (
    <>
      <TaxHeadline report={view} range={view.range} onOpen={setOpened} />
      {view.registrations.length > 0 && (
        <Text variant="small" tone="subtle">
          {registrationDetails(view.registrations, t)
            .map((detail) => detail.join(': '))
            .join(' · ')}
        </Text>
      )}
      {children?.(setOpened)}
      <TaxTables report={view} onOpen={setOpened}>
        {view.adjustments && (
          <Section title={t('Of which adjustments to filed days')}>
            <Text tone="subtle">
              {t(
                'These arrived or changed after their day was filed. Every other figure of this return includes them.',
              )}
            </Text>
            <TaxBalances alwaysTotal report={{ ...view, ...view.adjustments }} onOpen={openAdjustments} />
          </Section>
        )}
      </TaxTables>
      {opened && (
        <TaxDocumentsSheet
          query={listReturnDocuments}
          of={which}
          opened={opened}
          onClose={() => setOpened(null)}
        />
      )}
    </>
  );
}
