import type { ReportScope } from '@point-sale/till/reports/scope';
import { gapWarnings } from '@point-sale/till/reports/wording';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useGaps } from './useGaps';

export function GapWarnings({ scope }: { scope: ReportScope }) {
  const { t } = useTranslation();
  const gaps = useGaps(scope);
  const warnings = gaps ? gapWarnings(gaps, t) : [];
  return warnings.length > 0 && <Banner tone="warning" text={warnings.join('\n')} />;
}
