import type { TaxClass, Treatment } from '@point-sale/core/reports/tax-class';
import type { ReportedDocument } from '@point-sale/core/reports/tax-documents';
import type { PaidTaxRow } from '@point-sale/core/reports/tax-summary';
import type { ExportDocument, Translate } from '../exports/document';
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

export const taxDocumentName = (kind: ReportedDocument['kind'], t: Translate) =>
  ({
    sale: t('Sale'),
    refund: t('Refund'),
    delivery: t('Delivery'),
    invoice: t('Invoice'),
    vendorReturn: t('Return to vendor'),
    charge: t('Charge'),
    creditNote: t('Credit note'),
    expense: t('Expense'),
    missing: t('Documents that were withdrawn'),
  })[kind];

export const registrationDetails = (
  registrations: readonly { name: string; number: string }[],
  t: Translate,
): ExportDocument['details'] =>
  registrations.map(({ name, number }) => [t('{{name}} number', { name }), number]);

export const overlapNote = (periods: readonly string[], t: Translate) =>
  t(
    'These dates overlap what was filed for {{periods}}. This report shows those days as they stand now, which can differ from the return.',
    { periods: periods.join('; ') },
  );

export const howTaxIsCounted = (t: Translate) =>
  t(
    'Refunds count on the day that they were made. A rate’s base is shown for each of its parts, and counted once in a total.',
  );

export function lateWarning({ letters, isThisOne, lastSyncDay: day }: LateTablet, t: Translate): string {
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
