import { unitFor } from '@point-sale/core/reports/periods';
import { expensesDocument } from '@point-sale/till/expenses/expenses-document';
import { salesLogDocument } from '@point-sale/till/reports/sales-log';
import { taxReportDocument } from '@point-sale/till/reports/tax-report-document';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButtons } from '@/components/exports/ExportButtons';
import { GapWarnings } from '@/components/reports/GapWarnings';
import { ScopePicker, useReportScope } from '@/components/reports/ScopePicker';
import { MenuSection } from '@/components/shared/MenuGrid';
import { Screen } from '@/components/shared/Screen';
import { ChipGroup } from '@/components/ui/Chips';
import { FieldFrame } from '@/components/ui/Input';
import { Section } from '@/components/ui/Section';
import { reportScreens } from '@/constants/menus';
import { useShop } from '@/hooks/useShop';
import { formatRange } from '@/lib/dates';

const reports = [
  {
    label: 'Sales log',
    hint: 'One row for each sale line, then refunds and cash rounding.',
    build: salesLogDocument,
  },
  {
    label: 'Expenses',
    hint: 'Each expense with its tax, and a total for each category.',
    build: expensesDocument,
  },
  {
    label: 'Tax',
    hint: 'Tax collected and paid, by rate and part, with the net payable.',
    build: taxReportDocument,
  },
] as const;

export default function Reports() {
  const { t } = useTranslation();
  const { operator } = useShop();
  const { scope, picker } = useReportScope('Last 7 days');
  const [chosen, choose] = useState(0);
  const report = reports[chosen] ?? reports[0];
  const options = reports.map(({ label }, value) => ({ value, label: t(label) }));
  return (
    <Screen title={t('Reports & Export')} back="/menu" width="list">
      <Section title={t('Export')}>
        <FieldFrame label={t('Report')} hint={t(report.hint)} className="py-2">
          <ChipGroup label={t('Report')} options={options} value={chosen} onChange={choose} />
        </FieldFrame>
        <FieldFrame label={t('Covering')} hint={formatRange(scope.range)} className="pb-2">
          <ScopePicker {...picker} />
        </FieldFrame>
        <GapWarnings scope={scope} />
        <ExportButtons
          large
          variant="primary"
          build={(job) => report.build(operator, { ...scope, by: unitFor(scope.range) }, job)}
        />
      </Section>
      <MenuSection title="On screen" destinations={reportScreens} />
    </Screen>
  );
}
