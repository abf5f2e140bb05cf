import { setOwnPin } from '../../src/access/pins';
import { saveUser } from '../../src/access/users';
import { saveStore } from '../../src/business/stores';
import { saveProduct } from '../../src/catalog/products';

export const branch = { name: 'Branch', code: 'BR', timeZone: 'UTC', defaultRateId: null, active: true };

/** Adds a manager, a cashier and a product to the shop, and a second store that `outsider` manages. */
export async function withStaff(shop) {
  const { owner } = shop;
  await setOwnPin(owner, '2468');
  const branchId = await saveStore(owner, branch);
  async function hire(role, storeId, pin) {
    const user = { displayName: role, role, storeIds: [storeId], active: true };
    const id = await saveUser(owner, { ...user, pin });
    return { ...owner, userId: id, record: { ...user, id } };
  }
  const tea = { name: 'Green tea', sku: 'GT-12', barcode: '4006381333931', salePrice: 1000 };
  return {
    ...shop,
    branchId,
    productId: await saveProduct(owner, { ...tea, openingStock: 5000, unitCost: 60_000 }),
    manager: await hire('manager', owner.storeId, '1111'),
    cashier: await hire('cashier', owner.storeId, '2222'),
    outsider: await hire('manager', branchId, '2222'),
  };
}
