import { wallClock, type DayRange } from '@point-sale/core/time/days';
import {
  fileNameOf,
  requireRoom,
  tableOf,
  type ColumnOf,
  type ExportDocument,
  type ExportJob,
  type Translate,
} from '../exports/document';
import { readWorkplace, type Operator } from '../operations/operator';
import { requireVendor } from './purchases';
import { readStatement, type StatementLine } from './statement';
import { listVendors, type VendorAccount } from './vendors';
import { ageingNames, entryName, termsName } from './wording';

export async function detailsOf(operator: Operator, t: Translate, subject: ExportDocument['details']) {
  const { business, store, now } = await readWorkplace(operator);
  const details: ExportDocument['details'] = [
    [t('Business'), business.name],
    ...subject,
    [t('Currency'), business.currency],
    [t('Made'), wallClock(now, store.timeZone)],
  ];
  return details;
}

/** A reversal stands in its document's column, so that the pair adds up to nothing there. */
const isBilled = ({ amount, state }: StatementLine) => (state === 'reversal' ? amount <= 0 : amount >= 0);

/** To hold against the vendor's own statement. */
export async function statementDocument(
  operator: Operator,
  { vendorId, range }: { vendorId: string; range: DayRange },
  { t, format }: ExportJob,
): Promise<ExportDocument> {
  const { opening, lines, closing } = await readStatement(operator, vendorId, { range });
  requireRoom(lines.length, format);
  const vendor = await requireVendor(operator.till.db, vendorId);
  const title = t('Statement');
  const table = tableOf<StatementLine>(
    title,
    [
      { label: t('Date'), kind: 'day', cell: ({ day }) => day },
      { label: t('Entry'), kind: 'text', cell: (line) => entryName(line, t) },
      { label: t('Reference'), kind: 'text', cell: ({ reference }) => reference },
      { label: t('Invoice'), kind: 'text', cell: ({ invoiceNumber }) => invoiceNumber },
      { label: t('Billed'), kind: 'money', cell: (line) => (isBilled(line) ? line.amount : null) },
      { label: t('Paid or credited'), kind: 'money', cell: (line) => (isBilled(line) ? null : -line.amount) },
      { label: t('Balance'), kind: 'money', cell: ({ balance }) => balance },
    ],
    lines,
  );
  const balanceRow = (day: string, label: string, balance: number) => [
    day,
    label,
    null,
    null,
    null,
    null,
    balance,
  ];
  return {
    title,
    fileName: fileNameOf([title, vendor.name], range),
    details: await detailsOf(operator, t, [
      [t('Vendor'), vendor.name],
      [t('Terms'), termsName(vendor.termsDays, t)],
      [t('From'), range.from],
      [t('To'), range.to],
    ]),
    tables: [
      {
        ...table,
        rows: [balanceRow(range.from, t('Brought forward'), opening), ...table.rows],
        footer: [balanceRow(range.to, closing < 0 ? t('In credit') : t('Owed'), closing)],
      },
    ],
  };
}

/** Every vendor with a balance, by how late it is today. */
export async function ageingDocument(operator: Operator, { t }: ExportJob): Promise<ExportDocument> {
  const { vendors } = await listVendors(operator);
  const { day } = await readWorkplace(operator);
  const money = (label: string, cell: (vendor: VendorAccount) => number): ColumnOf<VendorAccount> => ({
    label,
    kind: 'money',
    total: true,
    cell,
  });
  const title = t('Vendor ageing');
  const table = tableOf<VendorAccount>(
    title,
    [
      { label: t('Vendor'), kind: 'text', cell: ({ name }) => name },
      { label: t('Terms'), kind: 'text', sheetOnly: true, cell: ({ termsDays }) => termsName(termsDays, t) },
      ...ageingNames(t).map((label, bucket) => money(label, ({ ageing }) => ageing[bucket] ?? 0)),
      money(t('Credit'), ({ balance }) => Math.min(balance, 0)),
      money(t('Balance'), ({ balance }) => balance),
    ],
    vendors.filter(({ balance }) => balance !== 0),
    t('Total'),
  );
  return {
    title,
    fileName: fileNameOf([title], { from: day, to: day }),
    details: await detailsOf(operator, t, [[t('As of'), day]]),
    tables: [table],
  };
}
