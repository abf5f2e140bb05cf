import { byId } from '@point-sale/core/collections';
import { targetMissing } from '@point-sale/core/log/check-kit';
import { costOfQuantity, sumBy } from '@point-sale/core/money/arithmetic';
import { valueOfUnits } from '@point-sale/core/purchasing/pricing';
import { taxLine, withoutTax } from '@point-sale/core/tax/line-tax';
import { summarizeTax } from '@point-sale/core/tax/summary';
import { readProducts } from '../catalog/product-queries';
import {
  fileNameOf,
  tableOf,
  type ColumnOf,
  type ExportDocument,
  type ExportJob,
  type Translate,
} from '../exports/document';
import { readWorkplace, type Operator } from '../operations/operator';
import { viewPurchase, type PurchaseView } from './order-queries';
import { readProductVendors } from './product-vendors';
import { termsName } from './wording';

/** A line that was closed short is worth what arrived of it. */
async function readLines(operator: Operator, { lines: all, vendor, closedShort }: PurchaseView) {
  const { db, currencyDigits } = operator.till;
  const lines = all.filter(({ removed }) => !removed);
  const productIds = lines.map(({ productId }) => productId);
  const products = byId(await readProducts(operator, productIds));
  const knownOf = await readProductVendors(db, productIds);
  return lines.map((line) => {
    const product = products.get(line.productId);
    const amount =
      closedShort && line.outstandingUnits > 0
        ? valueOfUnits({ ...line, units: line.receivedUnits }, currencyDigits)
        : costOfQuantity(line.packCost, line.packs, currencyDigits);
    return {
      ...line,
      ...taxLine(amount, line.rate),
      amount,
      code: product?.barcode ?? product?.sku ?? '',
      vendorCode: knownOf(line.productId).vendors.find(({ vendorId }) => vendorId === vendor?.id)?.code ?? '',
    };
  });
}
type Line = Awaited<ReturnType<typeof readLines>>[number];

function linesTable(lines: Line[], closedShort: boolean, t: Translate) {
  const columns: (ColumnOf<Line> | false)[] = [
    lines.some(({ vendorCode }) => vendorCode) && {
      label: t('Your code'),
      kind: 'text',
      cell: ({ vendorCode }) => vendorCode,
    },
    { label: t('Product'), kind: 'text', cell: ({ name }) => name },
    { label: t('Code'), kind: 'text', cell: ({ code }) => code },
    !closedShort && { label: t('Quantity'), kind: 'quantity', cell: ({ packs }) => packs },
    closedShort && { label: t('Units received'), kind: 'quantity', cell: (line) => line.receivedUnits },
    closedShort && { label: t('Units cancelled'), kind: 'quantity', cell: (line) => line.outstandingUnits },
    { label: t('Pack of'), kind: 'quantity', cell: ({ packSize }) => packSize },
    { label: t('Cost per pack'), kind: 'cost', cell: ({ packCost }) => packCost },
    {
      label: t('Tax'),
      kind: 'text',
      cell: ({ rate }) =>
        rate?.inclusive ? t('{{name}}, included', { name: rate.name }) : (rate?.name ?? ''),
    },
    { label: t('Amount'), kind: 'money', cell: ({ amount }) => amount },
  ];
  const table = tableOf(
    t('Lines'),
    columns.filter((column) => column !== false),
    lines,
  );
  const totalRow = (label: string, amount: number) => [
    ...table.columns.slice(2).map(() => null),
    label,
    amount,
  ];
  const taxes = summarizeTax(lines).map(({ rate, tax }) => totalRow(rate.name, tax));
  const footer = [
    ...(taxes.length > 0 ? [totalRow(t('Without tax'), sumBy(lines, withoutTax)), ...taxes] : []),
    totalRow(
      t('Total'),
      sumBy(lines, ({ total }) => total),
    ),
  ];
  return { ...table, footer };
}

function titleOf({ status, closedShort }: PurchaseView, t: Translate) {
  if (closedShort) return t('Closed purchase order');
  if (status === 'cancelled') return t('Cancelled purchase order');
  return status === 'draft' ? t('Draft purchase order') : t('Purchase order');
}

/** The order as the vendor receives it. */
export async function orderDocument(
  operator: Operator,
  orderId: string,
  { t }: ExportJob,
): Promise<ExportDocument> {
  const purchase = await viewPurchase(operator, orderId);
  if (!purchase?.order) throw targetMissing();
  const { vendor, storeId, status, closedShort, cancelled } = purchase;
  const { number, day, expectedOn, note } = purchase.order.data;
  const inItsStore = { ...operator, storeId };
  const { business, store } = await readWorkplace(inItsStore);

  const details: ExportDocument['details'] = [
    [t('Number'), number],
    [t('Date'), purchase.sent?.data.day ?? day],
    [t('Vendor'), [vendor?.name, vendor?.contactName].filter(Boolean).join(', ')],
    [t('Terms'), vendor ? termsName(vendor.termsDays, t) : ''],
    [t('Ordered by'), business.name],
    [t('Tax number'), business.taxNumber],
    [t('Deliver to'), store.name],
    cancelled ? [t('Closed'), cancelled.data.day] : [t('Expected'), expectedOn ?? ''],
    [t('Currency'), business.currency],
  ];
  const notes = [
    closedShort ? t('The rest of this order is cancelled. Please send nothing more.') : '',
    status === 'cancelled' ? t('This order is cancelled. Please send none of it.') : '',
    note,
  ];
  return {
    title: titleOf(purchase, t),
    fileName: fileNameOf([number, vendor?.name ?? '']),
    details: details.filter(([, value]) => value !== ''),
    notes: notes.filter(Boolean),
    tables: [linesTable(await readLines(inItsStore, purchase), closedShort, t)],
  };
}
