import type { LedgerEntry } from '@point-sale/core/purchasing/ledger';
import type { LedgerType } from '@point-sale/core/purchasing/postings';
import type { Translate } from '../exports/document';

// The words that the screens and the shared files have in common.

export const ledgerTypeName = (type: LedgerType, t: Translate) =>
  ({
    opening: t('Opening balance'),
    delivery: t('Delivery'),
    invoice: t('Invoice'),
    invoiceDifference: t('Invoice difference'),
    vendorReturn: t('Return'),
    charge: t('Charge'),
    creditNote: t('Credit note'),
    payment: t('Payment'),
    vendorRefund: t('Refund from vendor'),
    otherStore: t('Another store'),
  })[type];

export const entryName = ({ type, state }: Pick<LedgerEntry, 'type' | 'state'>, t: Translate) =>
  state === 'reversal'
    ? t('Reversal: {{entry}}', { entry: ledgerTypeName(type, t) })
    : ledgerTypeName(type, t);

/** "Invoice HA-1", "Payment CHQ-7". */
export const documentName = (
  entry: Pick<LedgerEntry, 'type' | 'reference' | 'invoiceNumber'>,
  t: Translate,
) =>
  `${ledgerTypeName(entry.invoiceNumber ? 'invoice' : entry.type, t)} ${entry.invoiceNumber || entry.reference}`.trim();

export const ageingNames = (t: Translate) => [
  t('Not late'),
  t('1–30 days'),
  t('31–60 days'),
  t('61–90 days'),
  t('Over 90 days'),
];

export const termsName = (days: number, t: Translate) =>
  days === 0 ? t('Due on delivery') : t('Net {{days}}', { days });
