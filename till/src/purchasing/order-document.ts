import { byId } from '@point-sale/core/collections';
import { targetMissing } from '@point-sale/core/log/check-kit';
import { costOfQuantity } from '@point-sale/core/money/arithmetic';
import { summarizeTax } from '@point-sale/core/tax/summary';
import { readProducts } from '../catalog/product-queries';
import { fileNameOf, tableOf, type ExportDocument, type ExportJob } from '../exports/document';
import { readWorkplace, type Operator } from '../operations/operator';
import { viewPurchase } from './order-queries';
import { termsName } from './wording';

/** The order as the vendor receives it. */
export async function orderDocument(
  operator: Operator,
  orderId: string,
  { t }: ExportJob,
): Promise<ExportDocument> {
  const purchase = await viewPurchase(operator, orderId);
  if (!purchase?.order) throw targetMissing();
  const { vendor, storeId, status, taxTotal, total } = purchase;
  const { number, day, expectedOn, note } = purchase.order.data;
  const inItsStore = { ...operator, storeId };
  const { business, store } = await readWorkplace(inItsStore);
  const lines = purchase.lines.filter(({ removed }) => !removed);
  const products = byId(
    await readProducts(
      inItsStore,
      lines.map(({ productId }) => productId),
    ),
  );

  const details: ExportDocument['details'] = [
    [t('Number'), number],
    [t('Date'), purchase.sent?.data.day ?? day],
    [t('Vendor'), [vendor?.name, vendor?.contactName].filter(Boolean).join(', ')],
    [t('Terms'), vendor ? termsName(vendor.termsDays, t) : ''],
    [t('Ordered by'), business.name],
    [t('Tax number'), business.taxNumber],
    [t('Deliver to'), store.name],
    [t('Expected'), expectedOn ?? ''],
    [t('Currency'), business.currency],
  ];
  const table = tableOf<(typeof lines)[number]>(
    t('Lines'),
    [
      { label: t('Product'), kind: 'text', cell: ({ name }) => name },
      {
        label: t('Code'),
        kind: 'text',
        cell: ({ productId }) => products.get(productId)?.barcode ?? products.get(productId)?.sku ?? '',
      },
      { label: t('Quantity'), kind: 'quantity', cell: ({ packs }) => packs },
      { label: t('Pack of'), kind: 'quantity', cell: ({ packSize }) => packSize },
      { label: t('Cost'), kind: 'cost', cell: ({ packCost }) => packCost },
      {
        label: t('Tax'),
        kind: 'text',
        cell: ({ rate }) =>
          rate?.inclusive ? t('{{name}}, included', { name: rate.name }) : (rate?.name ?? ''),
      },
      {
        label: t('Amount'),
        kind: 'money',
        cell: (line) => costOfQuantity(line.packCost, line.packs, operator.till.currencyDigits),
      },
    ],
    lines,
  );
  const totalRow = (label: string, amount: number) => [null, null, null, null, null, label, amount];
  const taxes = summarizeTax(lines).map(({ rate, tax }) => totalRow(rate.name, tax));
  const footer = [
    ...(taxes.length > 0 ? [totalRow(t('Without tax'), total - taxTotal), ...taxes] : []),
    totalRow(t('Total'), total),
  ];
  return {
    title:
      status === 'draft'
        ? t('Draft purchase order')
        : status === 'cancelled'
          ? t('Cancelled purchase order')
          : t('Purchase order'),
    fileName: fileNameOf([number, vendor?.name ?? '']),
    details: details.filter(([, value]) => value !== ''),
    notes: note ? [note] : [],
    tables: [{ ...table, footer }],
  };
}
