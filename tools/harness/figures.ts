import { groupBy } from '@point-sale/core/collections';
import { sumBy } from '@point-sale/core/money/arithmetic';
import { numberFormats } from '@point-sale/core/money/formats';
import type { DayRange } from '@point-sale/core/time/days';
import { listStores } from '@point-sale/till/business/stores';
import { listCategoryViews } from '@point-sale/till/catalog/categories';
import { listProducts } from '@point-sale/till/catalog/product-queries';
import { listExpenses } from '@point-sale/till/expenses/expenses';
import { readWorkplace, type Operator } from '@point-sale/till/operations/operator';
import { listOrders, viewPurchase } from '@point-sale/till/purchasing/order-queries';
import { readStatement } from '@point-sale/till/purchasing/statement';
import { listVendors } from '@point-sale/till/purchasing/vendors';
import { readDashboard } from '@point-sale/till/reports/dashboard';
import { salesLogDocument } from '@point-sale/till/reports/sales-log';
import { readTaxReport } from '@point-sale/till/reports/tax-report';
import { readTopProducts } from '@point-sale/till/reports/top-products';
import { listSales } from '@point-sale/till/sales/history';
import { listMovements } from '@point-sale/till/stock/movements';
import { listWithdrawals } from '@point-sale/till/syncing/failed';
import { listUnsynced } from '@point-sale/till/syncing/unsynced';
import { listRates } from '@point-sale/till/tax/rates';

// A release's fixture stores these figures under these names. When a query changes its shape, change
// how a figure is read here, and never its name or its form.

type Cell = string | number | boolean | null | undefined;
/** By a name such as `MAIN/product TEA/stock`. Numbers are the scaled integers that the till stores. */
export type Figures = Record<string, Cell | string[]>;
type Note = (name: string, figures: Figures) => void;
type Reader = (operator: Operator, note: Note, range: DayRange) => Promise<void>;

const limit = 1000;
const row = (...cells: Cell[]) => cells.map((cell) => cell ?? '').join(' | ');

const readBusiness: Reader = async (operator, note) => {
  const { business, users } = await readWorkplace(operator);
  const codes = new Map((await listStores(operator.till)).map(({ id, code }) => [id, code]));
  note('business', { name: business.name, taxNumber: business.taxNumber });
  for (const { displayName, role, storeIds, active } of users) {
    note(`user ${displayName}`, {
      role,
      active,
      stores: storeIds.flatMap((id) => codes.get(id) ?? []).sort(),
    });
  }
  for (const { name, kind, inclusive, parts } of await listRates(operator)) {
    note(`rate ${name}`, { kind, inclusive, parts: parts.map((part) => row(part.name, part.pct)) });
  }
};

const readStore: Reader = async (operator, note) => {
  const { store, settings } = await readWorkplace(operator);
  const { receiptHeader, receiptFooter, idleLockMin, maxCashierDiscountPct, cashStep } = settings;
  note('store', { name: store.name, timeZone: store.timeZone, active: store.active });
  note('settings', { receiptHeader, receiptFooter, idleLockMin, maxCashierDiscountPct, cashStep });
};

const readCatalog: Reader = async (operator, note) => {
  const categories = await listCategoryViews(operator);
  note('categories', {
    list: categories.map(({ name, rate, productCount }) => row(name, rate?.name, productCount)),
  });
  for (const archived of [false, true]) {
    for (const product of await listProducts(operator, { archived, limit })) {
      const { name, barcode, unit, reorderLevel, photo } = product;
      const movements = await listMovements(operator, { productId: product.id, limit });
      note(`product ${product.sku}`, {
        ...{ name, barcode, unit, reorderLevel, photo, archived },
        price: product.salePrice,
        category: product.categoryName,
        rate: product.rate?.name ?? null,
        stock: product.stockQty,
        cost: product.unitCost,
        history: movements
          .map(({ reason, delta, stockAfter, userName }) => row(reason, delta, stockAfter, userName))
          .reverse(),
      });
    }
  }
};

const readOrders: Reader = async (operator, note) => {
  for (const order of await listOrders(operator, { limit })) {
    const { vendorName, day, expectedOn, status, total, closedShort, flagged, late } = order;
    const { lines = [], deliveries = [] } = (await viewPurchase(operator, order.id)) ?? {};
    note(`order ${order.number}`, {
      ...{ vendorName, day, expectedOn, status, total, closedShort, flagged, late },
      lines: lines.map((line) =>
        row(line.name, line.packs, line.packSize, line.packCost, line.total, line.receivedUnits),
      ),
      deliveries: deliveries.map(({ data, reversal }) =>
        row(data.number, data.day, data.total, Boolean(reversal)),
      ),
    });
  }
};

const readVendors: Reader = async (operator, note) => {
  const { vendors, owed, overdue } = await listVendors(operator);
  note('vendors', { owed, overdue });
  for (const { id, name, phone, termsDays, archived, balance, ageing } of vendors) {
    const { lines } = await readStatement(operator, id);
    note(`vendor ${name}`, {
      ...{ phone, termsDays, archived, balance },
      ageing: row(...ageing),
      statement: lines.map((line) => row(line.day, line.reference, line.amount, line.balance)),
    });
  }
};

const readDashboardFigures: Reader = async (operator, note, range) => {
  const scope = { storeId: operator.storeId, range };
  const { byMethod, cashiers, trend, ...shown } = await readDashboard(operator, scope);
  const { saleCount, voidCount, refundCount, sold, refunded, discounts, tax, cost, rounding } = shown;
  const { revenue, netRevenue, grossProfit, margin, averageTicket } = shown;
  note('dashboard', {
    ...{ saleCount, voidCount, refundCount, sold, refunded, discounts, tax, cost, rounding },
    ...{ revenue, netRevenue, grossProfit, margin, averageTicket },
    methods: byMethod.filter(({ amount }) => amount !== 0).map(({ method, amount }) => row(method, amount)),
    cashiers: cashiers.map((cashier) => row(cashier.name, cashier.revenue)),
    trend: trend.points
      .filter((point) => point.revenue !== 0)
      .map((point) => row(point.period, point.revenue)),
    topProducts: (await readTopProducts(operator, scope)).map((top) => row(top.name, top.qty, top.revenue)),
  });
};

const readTaxFigures: Reader = async (operator, note, range) => {
  const report = await readTaxReport(operator, { storeId: operator.storeId, range, by: 'month' });
  const { collected, paid, payable, taxableBase, purchasesBase } = report;
  note('tax report', {
    ...{ collected, paid, payable, taxableBase, purchasesBase },
    months: report.periods.map((month) => row(month.period, month.collected, month.paid)),
    taxes: report.balances.map((tax) => row(tax.name, tax.collected, tax.paid)).sort(),
    sales: [...groupBy(report.sales, ({ rate, exemption }) => rate?.name ?? exemption)]
      .map(([name, rows]) =>
        row(
          name,
          sumBy(rows, ({ base }) => base.net),
          sumBy(rows, ({ tax }) => tax.net),
        ),
      )
      .sort(),
    purchases: report.purchases
      .map(({ source, rate, base, tax }) => row(source, rate?.name, base, tax))
      .sort(),
  });
};

const LOG_COLUMNS = {
  'Sale lines': [
    'Date',
    'Time',
    'Number',
    'Status',
    'Cashier',
    'Product',
    'Quantity',
    'Price',
    'Discount',
    'Tax',
    'Total',
    'Cost',
  ],
  'Refunds and rounding': ['Date', 'Number', 'Type', 'Product', 'Quantity', 'Tax', 'Total', 'Cost', 'Method'],
};

const readSales: Reader = async (operator, note, range) => {
  const sales = await listSales(operator, { limit });
  note('sales', { list: sales.map(({ number, status, total }) => row(number, status, total)) });
  const { tables } = await salesLogDocument(
    operator,
    { storeId: operator.storeId, range },
    { format: 'xlsx', formats: numberFormats(operator.till.session.currency, 'en-US'), t: (text) => text },
  );
  for (const [title, labels] of Object.entries(LOG_COLUMNS)) {
    const { columns = [], rows = [] } = tables.find((table) => table.title === title) ?? {};
    const places = labels.map((label) => columns.findIndex((column) => column.label === label));
    note('sales log', { [title]: rows.map((cells) => row(...places.map((place) => cells[place]))) });
  }
};

const readExpenses: Reader = async (operator, note, range) => {
  const expenses = await listExpenses(operator, { range, limit });
  note('expenses', {
    list: expenses.map((paid) =>
      row(paid.day, paid.category, paid.amount, paid.tax, paid.rate?.name, paid.note, paid.photo),
    ),
  });
};

const readSync: Reader = async (operator, note) => {
  const [pending, failed] = [
    await listUnsynced(operator, 'pending', limit),
    await listUnsynced(operator, 'failed', limit),
  ];
  note('sync', {
    pending: pending.map(({ title, amount, madeBy, waiting }) => row(title, amount, madeBy, waiting)),
    failed: failed.map(({ title, amount, madeBy, counts }) => row(title, amount, madeBy, counts)),
    failures: failed.map(({ failure }) => row(failure)),
    withdrawn: (await listWithdrawals(operator)).map(({ summary, reason }) => row(summary, reason)),
  });
};

const businessReaders = [readBusiness, readVendors, readSync];
const storeReaders = [
  readStore,
  readCatalog,
  readOrders,
  readDashboardFigures,
  readTaxFigures,
  readSales,
  readExpenses,
];

/** What the tablet's screens show for each of its stores, as plain values. */
export async function readFigures(operator: Operator, range: DayRange): Promise<Figures> {
  const all: Figures = {};
  const noteUnder =
    (prefix: string): Note =>
    (name, figures) => {
      for (const [key, value] of Object.entries(figures)) all[`${prefix}${name}/${key}`] = value;
    };
  for (const read of businessReaders) await read(operator, noteUnder(''), range);
  for (const { id: storeId, code } of await listStores(operator.till)) {
    for (const read of storeReaders) await read({ ...operator, storeId }, noteUnder(`${code}/`), range);
  }
  return all;
}
