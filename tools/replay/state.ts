import { readProduct } from '@point-sale/till/catalog/product-queries';
import type { Operator } from '@point-sale/till/operations/operator';
import { listBills } from '@point-sale/till/purchasing/bills';
import { viewInvoice } from '@point-sale/till/purchasing/invoice-queries';
import { viewPurchase } from '@point-sale/till/purchasing/order-queries';
import { readStatement } from '@point-sale/till/purchasing/statement';
import { readVendor } from '@point-sale/till/purchasing/vendors';
import { readSale } from '@point-sale/till/sales/history';
import { readTaxState } from './filing';
import type { Stage } from './set-up';

async function readEach<T>(labels: Iterable<[string, string]>, read: (id: string) => Promise<T | null>) {
  const entries = await Promise.all([...labels].map(async ([label, id]) => [label, await read(id)] as const));
  return Object.fromEntries(entries.filter((entry): entry is [string, Awaited<T>] => entry[1] !== null));
}

const mapValues = <T, U>(record: Record<string, T>, convert: (value: T) => U) =>
  Object.fromEntries(Object.entries(record).map(([key, value]) => [key, convert(value)]));

/** What one tablet's screens show, as decimals in major units. */
export async function readState(stage: Stage, operator: Operator) {
  const { labels, vendorId } = stage;
  const { plain } = stage.formats;
  const money = (amount: number) => plain('money', amount);
  const sales = await readEach(labels('sell'), (id) => readSale(operator, id));
  const allRefunds = Object.values(sales).flatMap(({ refunds }) => refunds);
  const refunds = await readEach(
    labels('refund'),
    async (id) => allRefunds.find((made) => made.id === id) ?? null,
  );
  const orders = await readEach(labels('order'), (id) => viewPurchase(operator, id));
  const products = await readEach(labels('product'), (id) => readProduct(operator, id));
  const invoices = await readEach(labels('invoice'), async (id) => {
    const invoice = (await viewInvoice(operator, id))?.invoice;
    return invoice?.reversal === null ? invoice.data : null;
  });
  const [{ bills }, { lines }] = [await listBills(operator), await readStatement(operator, vendorId)];
  const open = await readEach([...labels('receive'), ...labels('invoice')], async (id) => {
    const isDebt = lines.some((line) => line.id === id && line.state === 'standing');
    return isDebt ? money(bills.find((bill) => bill.id === id)?.open ?? 0) : null;
  });
  const vendor = await readVendor(operator, vendorId);

  return {
    sales: mapValues(sales, ({ status, sale: { data } }) => ({
      status,
      subtotal: money(data.subtotal),
      discountTotal: money(data.discountTotal),
      taxTotal: money(data.taxTotal),
      total: money(data.total),
      lineTotals: data.lines.map(({ total }) => money(total)),
    })),
    refunds: mapValues(refunds, ({ data }) => ({ total: money(data.total), taxTotal: money(data.taxTotal) })),
    orders: mapValues(orders, ({ status, total, lines }) => ({
      status,
      total: money(total),
      received: lines.map(({ receivedUnits }) => plain('quantity', receivedUnits)),
    })),
    invoices: mapValues(invoices, ({ total, taxTotal }) => ({
      total: money(total),
      taxTotal: money(taxTotal),
    })),
    products: mapValues(products, ({ stockQty, unitCost, salePrice, reorderLevel }) => ({
      stock: plain('quantity', stockQty),
      cost: plain('cost', unitCost ?? 0),
      price: money(salePrice),
      reorderLevel: plain('quantity', reorderLevel),
    })),
    vendor: vendor && { balance: money(vendor.balance), ageing: vendor.ageing.map(money), open },
    ...(await readTaxState(stage, operator)),
  };
}
