import { targetMissing } from '@point-sale/core/log/check-kit';
import { fileNameOf, tableOf, type ExportDocument, type ExportJob } from '../exports/document';
import type { Operator } from '../operations/operator';
import { readSettlements, type Settled } from './bills';
import { requireVendor } from './purchases';
import { detailsOf } from './vendor-documents';
import { documentName } from './wording';

/** Tells the vendor which bills a payment is for. */
export async function remittanceDocument(
  operator: Operator,
  paymentId: string,
  { t, formats }: ExportJob,
): Promise<ExportDocument> {
  const settled = await readSettlements(operator, paymentId);
  if (!settled) throw targetMissing();
  const { entry: payment, others: bills, left } = settled;
  const vendor = await requireVendor(operator.till.db, payment.vendorId);
  const title = t('Remittance advice');
  const about: ExportDocument['details'] = [
    [t('Vendor'), vendor.name],
    [t('Paid on'), payment.day],
    [t('Amount'), formats.money(-payment.amount)],
    [t('Reference'), payment.reference],
  ];
  const table = tableOf<Settled['others'][number]>(
    t('Bills paid'),
    [
      { label: t('Bill'), kind: 'text', cell: (bill) => documentName(bill, t) },
      { label: t('Date'), kind: 'day', cell: ({ day }) => day },
      { label: t('Due'), kind: 'day', cell: ({ dueDay }) => dueDay },
      { label: t('Billed'), kind: 'money', total: true, cell: ({ amount }) => amount },
      { label: t('This payment'), kind: 'money', total: true, cell: (bill) => bill.settled },
      { label: t('Still open'), kind: 'money', total: true, cell: ({ open }) => open },
    ],
    bills,
    t('Total'),
  );
  return {
    title,
    fileName: fileNameOf([title, vendor.name], { from: payment.day, to: payment.day }),
    details: await detailsOf(
      operator,
      t,
      about.filter(([, value]) => value !== ''),
    ),
    notes: left > 0 ? [t('{{amount}} of this payment is on account.', { amount: formats.money(left) })] : [],
    tables: [table],
  };
}
