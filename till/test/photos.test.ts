import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { memoryFiles } from '../../tools/harness/photo-files';
import { syncAll } from '../../tools/harness/shop';
import { saveProduct } from '../src/catalog/products';
import { saveExpense } from '../src/expenses/expenses';
import { keepPhoto, removeUnusedPhotos } from '../src/photos/photos';
import { transferPhotos } from '../src/photos/transfer';
import { beginRecovery } from '../src/sync/recovery';
import { realServer } from './support/server';

const { newShop } = realServer();
const milk = { name: 'Milk', sku: 'MILK', salePrice: 129 };
const newPicture = () => new Uint8Array(randomBytes(500));

test("products' and expenses' photos follow their records to another tablet; unsaved ones stay and are cleared", async () => {
  const { owner, addTablet } = await newShop();
  const [other, here, there] = [await addTablet(), memoryFiles(), memoryFiles()];
  const keep = () => keepPhoto(owner.till, here, newPicture());
  const [product, expense] = [await keep(), await keep(), await keep()];
  await saveProduct(owner, { ...milk, photo: product });
  await saveExpense(owner, { id: 'rent', day: '2027-03-01', category: 'Rent', amount: 1, photo: expense });
  await syncAll(owner, other);

  const missing = new Set();
  await transferPhotos(other.till, there, { missing });
  expect(missing).toEqual(new Set([product, expense]));
  await transferPhotos(owner.till, here);
  await transferPhotos(other.till, there);
  await removeUnusedPhotos(owner.till.db, here);
  expect(there.held.size).toBe(2);
  expect(there.held).toEqual(here.held);
});

test('a photo that a restored server lacks is uploaded again', async () => {
  const { owner, addTablet } = await newShop();
  const [here, there] = [memoryFiles(), memoryFiles()];
  const photo = await keepPhoto(owner.till, here, newPicture());
  await saveProduct(owner, { ...milk, photo });
  await syncAll(owner);
  // The tablet believes that the server has it, as it would after a restore from an older backup.
  await owner.till.db.updateTable('heldPhotos').set({ state: 'shared' }).execute();
  await beginRecovery(owner.till.db, 'restored', owner.till);
  await transferPhotos(owner.till, here);
  await transferPhotos((await addTablet()).till, there);
  expect([...there.held.keys()]).toEqual([photo]);
});

test('a photo that can never be sent holds up no other, in either direction', async () => {
  const { owner, addTablet } = await newShop();
  const [other, here, there] = [await addTablet(), memoryFiles(), memoryFiles()];
  async function addProduct(operator, files, sku) {
    const photo = await keepPhoto(operator.till, files, newPicture());
    await saveProduct(operator, { ...milk, sku, photo });
    return photo;
  }
  const [stuck, ours] = [await addProduct(owner, here, 'A'), await addProduct(owner, here, 'B')].sort();
  const theirs = await addProduct(other, there, 'C');
  await syncAll(owner, other, owner);
  await transferPhotos(other.till, there);

  const read = (hash) => (hash === stuck ? Promise.reject(new Error('Unreadable')) : here.read(hash));
  for (let attempt = 0; attempt < 40; attempt++)
    await expect(transferPhotos(owner.till, { ...here, read })).rejects.toThrow('Unreadable');
  await transferPhotos(other.till, there);
  expect([there.held.has(ours), here.held.has(theirs)]).toEqual([true, true]);
});
