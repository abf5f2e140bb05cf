import { readdirSync } from 'node:fs';
import { CALENDAR_QUARTERS } from '@point-sale/core/filing/rhythm';
import { addDays } from '@point-sale/core/time/days';
import { saveStoreSettings } from '@point-sale/till/business/stores';
import { saveCategory } from '@point-sale/till/catalog/categories';
import { closeDrawer, openDrawer } from '@point-sale/till/drawer/open-and-close';
import { saveExpense } from '@point-sale/till/expenses/expenses';
import { readNextReturn } from '@point-sale/till/filing/next-return';
import { readWorkplace } from '@point-sale/till/operations/operator';
import { write } from '@point-sale/till/operations/write';
import { saveOrder } from '@point-sale/till/purchasing/orders';
import { enterInvoice } from '@point-sale/till/purchasing/invoices';
import { receiveDelivery } from '@point-sale/till/purchasing/receiving';
import { saveVendor } from '@point-sale/till/purchasing/vendors';
import { ringUp } from '../../tools/harness/selling';
import { addCashier, addOats, addSalesTax, addTea } from './stocked-shop';

/** Every signed-in route, read from the app's files so that a new screen cannot be missed. */
export const routesIn = (appDir) =>
  readdirSync(`${appDir}/(shop)`, { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !/^(_layout|index|\[\.\.\.)/.test(file))
    .map((file) => `/${file.replace(/(\/index)?\.tsx$/, '')}`)
    .concat('/checkout/payment?sold=[id]')
    .sort();

/** A nil return through yesterday. It is recorded directly, since filing needs a server and Jest has none. */
const addNilReturn = (owner) =>
  write(owner, async (writer) => {
    const { db, business, day, record, edit } = writer;
    const through = addDays(day, -1);
    const { own, figures } = await readNextReturn(db, writer, through);
    edit('business', business, { filingRhythm: CALENDAR_QUARTERS });
    const figuresId = record('filedFigures', figures);
    return record('taxReturn', {
      day,
      from: own.range.from,
      through,
      followsId: null,
      figuresId,
      isOpening: false,
    });
  });

/** Gives a shop one of everything, and returns what turns a route into an address that shows it. */
export async function furnish(shop) {
  const { owner } = shop;
  const { newId } = owner.till;
  const rateId = await addSalesTax(shop);
  const categoryId = await saveCategory(owner, { name: 'Drinks' });
  const productId = await addTea(shop, { categoryId, reorderLevel: 20_000 });
  await addOats(shop);
  const userId = await addCashier(shop);
  await saveStoreSettings(owner, { usesDrawer: true });
  const drawerId = await openDrawer(owner, 5000);
  const saleId = await ringUp({ ...owner, userId }, [{ productId }]);
  await closeDrawer({ ...owner, userId }, { drawerId, counted: 15_950 });
  const vendorId = await saveVendor(owner, { name: 'Wholesaler' });
  const line = { id: newId(), productId, packs: 10_000, packSize: 1000, packCost: 50_000 };
  const orderId = await saveOrder(owner, { vendorId, lines: [line], send: true });
  const deliveryId = await receiveDelivery(owner, {
    id: newId(),
    orderId,
    lines: [{ orderLineId: line.id, packs: 6000 }],
  });
  const billedId = await receiveDelivery(owner, { id: newId(), vendorId, lines: [line] });
  const invoiceId = await enterInvoice(owner, { id: newId(), number: 'W-1', deliveryIds: [billedId] });
  const expenseId = newId();
  await saveExpense(owner, {
    id: expenseId,
    day: (await readWorkplace(owner)).day,
    category: 'Rent',
    amount: 50_000,
  });

  const ids = {
    bills: deliveryId,
    checkout: saleId,
    deliveries: deliveryId,
    drawer: drawerId,
    expenses: expenseId,
    invoices: invoiceId,
    orders: orderId,
    'price-lists': vendorId,
    products: productId,
    sales: saleId,
    settings: rateId,
    stores: owner.storeId,
    'tax-returns': await addNilReturn(owner),
    users: userId,
    vendors: vendorId,
  };
  return (route) => route.replace('[id]', ids[route.split('/')[1]]);
}
