import { act, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { DeviceEventEmitter, Keyboard, Modal, Platform } from 'react-native';
import { lockForIdleness } from '@/stores/session';
import { addCashier, addTea, cashier } from '../../e2e/support/stocked-shop';
import {
  goTo,
  launchApp,
  openApp,
  patiently,
  PIN,
  press,
  seedTablet,
  shows,
  type,
  unlockAs,
} from './support/app';
import { collapsedControls } from './support/layout';
import { applyNativeStyles, PHONE, resizeTo } from './support/native-styles';

const onAndroid = Platform.OS === 'android' ? test : () => {};
const pressBack = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
const layers = () =>
  screen.root
    .findAll(
      ({ type, props }) => type === 'View' && props.role === 'dialog' && props.style.display !== 'none',
    )
    .map(({ props }) => props['aria-label']);

beforeEach(async () => {
  applyNativeStyles();
  await resizeTo(PHONE);
});

/** On a phone the cart is an overlay itself, so this opens one over another. */
async function typeDiscountAsCashier(percent) {
  const shop = { owner: await seedTablet() };
  await addTea(shop);
  await addCashier(shop);
  launchApp();
  await unlockAs(cashier);
  await press(/^Green tea/);
  await press(/^View cart/);
  await press('Discount');
  await type('Discount', percent);
}

test('a manager’s prompt takes the place of a sheet over the cart, with no native modal', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await typeDiscountAsCashier('20');
  expect(layers()).toEqual(['Cart', 'Cart discount']);
  expect(dismissKeyboard).toHaveBeenCalled();
  expect(await collapsedControls()).toEqual([]);

  await press('Apply');
  await type('Manager PIN', PIN);
  expect(layers()).toEqual(['Cart', 'Manager approval']);
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
  expect(screen.queryByLabelText('Clear cart')).toBeNull();
  expect(await collapsedControls()).toEqual([]);

  await press('Approve');
  await press('Charge $80.00');
  await shows('Confirm $80.00');
  expect(layers()).toEqual([]);
  expect(await collapsedControls()).toEqual([]);
});

test('the idle lock leaves no layer behind and the screen on, and unlocking brings back what was typed', async () => {
  await typeDiscountAsCashier('٥');
  await act(async () => lockForIdleness());
  expect(layers()).toEqual([]);
  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('till');

  await unlockAs({ ...cashier, pin: '١٣٥٧' });
  await screen.findByDisplayValue('٥', {}, patiently);
  expect(layers()).toEqual(['Cart', 'Cart discount']);
  await press('Apply');
  await shows('Charge $95.00');
});

onAndroid('Back closes one layer at a time, and asks before it drops what was typed', async () => {
  await typeDiscountAsCashier('5');
  await pressBack();
  expect(layers()).toEqual(['Cart', 'Cart discount', 'Discard changes?']);
  await pressBack();
  expect(layers()).toEqual(['Cart', 'Cart discount']);
  await pressBack();
  await press('Discard');
  await shows('Charge $100.00');
  await pressBack();
  expect(layers()).toEqual([]);
});

onAndroid('Back does nothing behind the PIN Lock', async () => {
  await seedTablet();
  await openApp('/menu');
  await goTo('/products/create');
  await act(async () => lockForIdleness());
  await pressBack();
  await unlockAs();
  await screen.findByLabelText('SKU', {}, patiently);
  await pressBack();
  expect(screen.queryByLabelText('SKU')).toBeNull();
});
