import { saveUser } from '@point-sale/till/access/users';
import { saveProduct } from '@point-sale/till/catalog/products';
import { createRate } from '@point-sale/till/tax/rates';

export const cashier = { name: 'Cashier', pin: '1357' };

export const addStaff = ({ owner }, role, { name, pin }, storeId = owner.storeId) =>
  saveUser(owner, { displayName: name, role, storeIds: [storeId], active: true, pin });

export const addCashier = (shop) => addStaff(shop, 'cashier', cashier);

/** Green tea at 100.00, with 5 in stock. */
export const addTea = ({ owner }, details = {}) =>
  saveProduct(owner, {
    name: 'Green tea',
    sku: 'TEA',
    barcode: '4006381333931',
    salePrice: 10000,
    openingStock: 5000,
    ...details,
  });

export const addOats = ({ owner }, details = {}) =>
  saveProduct(owner, {
    name: 'Rolled oats',
    sku: 'OAT',
    barcode: '5000108030904',
    salePrice: 249,
    openingStock: 50000,
    ...details,
  });

/** 10%, added at the till, as the business's default. */
export const addSalesTax = ({ owner }) =>
  createRate(owner, {
    name: 'Sales tax',
    kind: 'standard',
    inclusive: false,
    parts: [{ name: 'Sales tax', pct: 100000 }],
    isDefault: true,
  });

export const vat = { name: 'VAT', kind: 'standard', inclusive: true, parts: [{ name: 'VAT', pct: 20_0000 }] };
