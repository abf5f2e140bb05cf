import { findByCode } from '@point-sale/till/catalog/product-queries';
import { screen, waitFor } from '@testing-library/react-native';
import { workbook } from '../../till/test/support/catalog-files';
import { openApp, patiently, press, seedTablet } from './support/app';

const mockBytes = new Uint8Array(
  workbook({
    Stock: [
      ['Product', 'Barcode', 'Selling price'],
      ['Brie', 41000000218, 2.5],
    ],
  }),
);

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ assets: [{ name: 'Stock list.xlsx', uri: 'file:///cache/1000000042' }] }),
}));
jest.mock('expo-file-system', () => {
  const actual = jest.requireActual('expo-file-system');
  class File extends actual.File {
    get size() {
      return mockBytes.length;
    }
    bytes = async () => mockBytes;
  }
  return { ...actual, File };
});

test('a picked workbook is shown under its own name, and imported', async () => {
  const owner = await seedTablet();
  await openApp('/products/import');
  await press('Choose file');
  await screen.findByText('Stock list.xlsx', {}, patiently);
  await press('Import 1 product');
  await waitFor(
    async () =>
      expect(await findByCode(owner, '041000000218')).toMatchObject({ name: 'Brie', salePrice: 250 }),
    patiently,
  );
});
