import { meetNewProducts } from '@point-sale/till/alerts/news';
import { findByCode } from '@point-sale/till/catalog/product-queries';
import { saveProduct } from '@point-sale/till/catalog/products';
import { screen, waitFor } from '@testing-library/react-native';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import { goTo, openApp, patiently, press, seedTablet, type } from './support/app';

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));
jest.mock('expo-camera', () => {
  const request = async () => ({ granted: false });
  return { useCameraPermissions: () => [null, request] };
});

async function countMilkDownToTwo() {
  const owner = await seedTablet();
  const id = await saveProduct(owner, {
    name: 'Milk',
    sku: 'M',
    salePrice: 1,
    openingStock: 3000,
    reorderLevel: 2000,
  });
  await meetNewProducts(owner.till, owner.storeId);
  await openApp(`/stock/adjust?productId=${id}`);
  await type('Quantity', '2');
  await press('Save adjustment');
}

test('with the camera and photos denied, settings are offered, the picker still opens, and a product needs no photo', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const owner = await seedTablet();
  await openApp('/products/create?barcode=4006381333931');
  await press('Scan barcode');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await press('Close');

  await press('Choose photo');
  expect(launchImageLibraryAsync).toHaveBeenCalled();
  await type('Name', 'Pen');
  await type('SKU', 'PEN');
  await type('Price', '2.50');
  await press('Save');
  await screen.findByText('Pen saved.', {}, patiently);
  expect(await findByCode(owner, '4006381333931')).toMatchObject({ name: 'Pen', photo: null });
});

test('a crossing is one local notification', async () => {
  await countMilkDownToTwo();
  const { calls } = jest.mocked(Notifications.scheduleNotificationAsync).mock;
  await waitFor(() => expect(calls).toHaveLength(1), patiently);
  expect(calls[0][0].content).toEqual({ title: 'Low stock', body: 'Milk has 2 left.' });
});

test('with notifications denied, a crossing shows in the app', async () => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue({ granted: false, canAskAgain: false });
  await countMilkDownToTwo();
  expect(await screen.findByText('Low stock: Milk has 2 left.', {}, patiently)).toBeTruthy();
  await goTo('/alerts');
  expect(await screen.findByText(/Notifications are off/, {}, patiently)).toBeTruthy();
});
