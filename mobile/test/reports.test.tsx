import { fireEvent, screen } from '@testing-library/react-native';
import { saveProduct } from '@point-sale/till/catalog/products';
import { axisTicks, pieSlices } from '@/components/dashboard/chart-geometry';
import { ringUp } from '../../tools/harness/selling';
import { goTo, openApp, patiently, seedTablet } from './support/app';

test('an offline tablet draws its dashboard, and warns before a return is filed', async () => {
  const owner = await seedTablet();
  const productId = await saveProduct(owner, { name: 'Green tea', sku: 'TEA', salePrice: 1250 });
  await ringUp(owner, [{ productId }]);
  await ringUp(owner, [{ productId, qty: 3000 }], { method: 'card' });
  await openApp();

  const trend = await screen.findByLabelText(/^Revenue by day: .* 50\.00$/, {}, patiently);
  fireEvent(trend, 'layout', { nativeEvent: { layout: { width: 700 } } });
  fireEvent(trend, 'responderGrant', { nativeEvent: { locationX: 60 } });
  expect(screen.getByText(/ · \$0\.00$/)).toBeTruthy();
  expect(screen.getByText('$37.50')).toBeTruthy();
  expect(await screen.findByText('Green tea', {}, patiently)).toBeTruthy();

  await goTo('/reports/tax');
  expect(await screen.findByText(/cannot tell whether the others have synced/, {}, patiently)).toBeTruthy();
});

test.each([
  [
    [0, 0],
    [0, 1],
  ],
  [
    [1250, 7300],
    [0, 2000, 4000, 6000, 8000],
  ],
  [
    [-1000, 4000],
    [-2000, 0, 2000, 4000],
  ],
])('the axis for %j runs over %j', (values, ticks) => expect(axisTicks(values)).toEqual(ticks));

test('a pie has no slice for a method that paid out more than it took', () => {
  expect(pieSlices([100, -40], 10).map((outline) => outline?.slice(0, 13) ?? null)).toEqual([
    'M 0.00 -10.00',
    null,
  ]);
});
