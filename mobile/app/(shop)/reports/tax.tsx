import { unitFor, type PeriodUnit } from '@point-sale/core/reports/periods';
import { readTaxReport } from '@point-sale/till/reports/tax-report';
import { taxReportDocument } from '@point-sale/till/reports/tax-report-document';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButtons } from '@/components/exports/ExportButtons';
import { GapWarnings } from '@/components/reports/GapWarnings';
import { ScopePicker, useReportScope } from '@/components/reports/ScopePicker';
import { TaxHeadline } from '@/components/reports/TaxHeadline';
import { TaxPeriods } from '@/components/reports/TaxPeriods';
import { TaxRowSheet, type OpenedRow } from '@/components/reports/TaxRowSheet';
import { TaxTables } from '@/components/reports/TaxTables';
import { EmptyState } from '@/components/shared/EmptyState';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';

export default function TaxReport() {
  const { t } = useTranslation();
  const { operator } = useShop();
  const { scope, picker } = useReportScope('This month');
  const [unit, setUnit] = useState<PeriodUnit>();
  const [opened, setOpened] = useState<OpenedRow | null>(null);
  const request = { ...scope, by: unit ?? unitFor(scope.range) };
  const query = useTillQuery(readTaxReport, request);
  return (
    <Screen
      title={t('Tax report')}
      back="/reports"
      width="full"
      actions={<ExportButtons build={(job) => taxReportDocument(operator, request, job)} />}
    >
      <ScopePicker {...picker} />
      <GapWarnings scope={scope} />
      <Loaded query={query}>
        {(report) =>
          report.periods.length === 0 ? (
            <EmptyState
              icon="percent"
              title={t('Nothing to report')}
              message={t(
                'Nothing was sold or bought in this range. Choose other dates, or export it for a nil return.',
              )}
            />
          ) : (
            <>
              <TaxHeadline report={report} range={scope.range} />
              <TaxTables report={report} onOpen={(row) => setOpened({ ...scope, rates: [row] })} />
              <TaxPeriods
                report={report}
                onUnit={setUnit}
                onOpen={({ range, sales }) => setOpened({ ...scope, range, rates: sales })}
              />
            </>
          )
        }
      </Loaded>
      {opened && <TaxRowSheet opened={opened} onClose={() => setOpened(null)} />}
    </Screen>
  );
}
