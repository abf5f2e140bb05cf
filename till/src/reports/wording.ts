import type { TaxClass, Treatment } from '@point-sale/core/reports/tax-class';
import type { PaidTaxRow } from '@point-sale/core/reports/tax-summary';
import type { Translate } from '../exports/document';
import type { Gaps, LateTablet } from './late-tablets';

// The words that a report's screen and its files share.

export const treatmentName = (treatment: Treatment, t: Translate) =>
  ({
    standard: t('Taxed'),
    zero: t('Zero-rated'),
    exempt: t('Exempt goods'),
    untaxed: t('Untaxed'),
    exemptSale: t('Exempt sale'),
  })[treatment];

export const taxClassName = ({ rate, exemption }: TaxClass, t: Translate) =>
  rate?.name ?? exemption ?? t('No rate');

export const paidSourceName = (source: PaidTaxRow['source'], t: Translate) =>
  source === 'purchase' ? t('Purchases') : t('Expenses');

export const balanceName = (name: string | null, t: Translate) => name ?? t('Stated with no rate');

function lateWarning({ letters, isThisOne, lastSyncDay: day }: LateTablet, t: Translate): string {
  if (day === null) return t('Tablet {{letters}} has never synced. Its sales may be missing.', { letters });
  return isThisOne
    ? t('This tablet last synced on {{day}}. Other tablets’ sales since then may be missing.', { day })
    : t('Tablet {{letters}} last synced on {{day}}. Its sales since then may be missing.', { letters, day });
}

export const gapWarnings = ({ unknown, late, refused }: Gaps, t: Translate): string[] => [
  ...(unknown ? [t('This tablet cannot tell whether the others have synced. Connect before you file.')] : []),
  ...late.map((tablet) => lateWarning(tablet, t)),
  ...refused.map(({ letters }) =>
    t('Tablet {{letters}} holds changes that the server refused. They are not counted here.', { letters }),
  ),
];
