import { saveProduct } from '../../src/catalog/products';
import { addVendorEntry } from '../../src/purchasing/entries';
import { enterInvoice } from '../../src/purchasing/invoices';
import { viewPurchase } from '../../src/purchasing/order-queries';
import { saveOrder } from '../../src/purchasing/orders';
import { receiveDelivery } from '../../src/purchasing/receiving';
import { readVendor, saveVendor } from '../../src/purchasing/vendors';

/** Adds a vendor and a product to a shop. `order()` sends an order for 10 at 2.50. */
export async function withVendor(shop) {
  const { owner } = shop;
  const vendorId = await saveVendor(owner, { name: 'Hill Tea Company', termsDays: 30 });
  const productId = await saveProduct(owner, {
    name: 'Green tea',
    sku: 'TEA',
    salePrice: 900,
    reorderLevel: 5000,
  });
  const line = { productId, packs: 10000, packSize: 1000, packCost: 25000 };
  return {
    ...shop,
    vendorId,
    productId,
    line,
    order: (edit = {}) => saveOrder(owner, { vendorId, lines: [line], send: true, ...edit }),
    async receive(orderId, looseUnits, details = {}, tablet = owner) {
      const lines = [{ orderLineId: (await viewPurchase(tablet, orderId)).lines[0].id, looseUnits }];
      return receiveDelivery(tablet, { id: tablet.till.newId(), orderId, lines, ...details });
    },
    invoice: (deliveryIds, details = {}, tablet = owner) =>
      enterInvoice(tablet, { id: tablet.till.newId(), number: 'HA-1', deliveryIds, ...details }),
    enter: (type, amount, details = {}, tablet = owner) =>
      addVendorEntry(tablet, { id: tablet.till.newId(), vendorId, type, amount, ...details }),
    balance: async (tablet = owner) => (await readVendor(tablet, vendorId)).balance,
  };
}
