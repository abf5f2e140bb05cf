import * as field from '@point-sale/core/fields';
import { unitFor, type PeriodUnit } from '@point-sale/core/reports/periods';
import type { DayRange } from '@point-sale/core/time/days';
import { listTaxDocuments } from '@point-sale/till/reports/tax-documents';
import { readTaxReport } from '@point-sale/till/reports/tax-report';
import { taxReportDocument } from '@point-sale/till/reports/tax-report-document';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ExportButtons } from '@/components/exports/ExportButtons';
import { FiledOverlap } from '@/components/filing/FiledOverlap';
import { GapWarnings } from '@/components/reports/GapWarnings';
import { allPurchases, allSales, type OpenedFigures } from '@/components/reports/opened-figures';
import { ScopePicker, useReportScope } from '@/components/reports/ScopePicker';
import { TaxDocumentsSheet } from '@/components/reports/TaxDocumentsSheet';
import { TaxHeadline } from '@/components/reports/TaxHeadline';
import { TaxPeriods } from '@/components/reports/TaxPeriods';
import { TaxTables } from '@/components/reports/TaxTables';
import { EmptyState } from '@/components/shared/EmptyState';
import { Loaded } from '@/components/shared/Loaded';
import { Screen } from '@/components/shared/Screen';
import { useShop } from '@/hooks/useShop';
import { useTillQuery } from '@/hooks/useTillQuery';
import { formatRange } from '@/lib/dates';

const linkedRange = z.object({ from: field.day, to: field.day });

export default function TaxReport() {
  const { t } = useTranslation();
  const { operator } = useShop();
  const linked = linkedRange.safeParse(useLocalSearchParams());
  const { scope, picker } = useReportScope(linked.data ?? 'This month', { allStores: linked.success });
  const [unit, setUnit] = useState<PeriodUnit>();
  const [opened, setOpened] = useState<(OpenedFigures & { range?: DayRange }) | null>(null);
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
      <FiledOverlap range={scope.range} />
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
              <TaxHeadline report={report} range={scope.range} onOpen={setOpened} />
              <TaxTables report={report} onOpen={setOpened} />
              <TaxPeriods
                report={report}
                onUnit={setUnit}
                onOpen={({ range, ...period }) => {
                  const choices = [
                    allSales(period),
                    ...(report.showsPurchases ? [allPurchases(period)] : []),
                  ];
                  setOpened({ title: formatRange(range), range, choices });
                }}
              />
            </>
          )
        }
      </Loaded>
      {opened && (
        <TaxDocumentsSheet
          query={listTaxDocuments}
          of={{ ...scope, range: opened.range ?? scope.range }}
          opened={opened}
          onClose={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}
