import { keptProduct } from '@point-sale/till/catalog/kept-barcodes';
import { saveProduct } from '@point-sale/till/catalog/products';
import { write } from '@point-sale/till/operations/write';
import { listSales } from '@point-sale/till/sales/history';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { sql } from 'kysely';
import { Dimensions } from 'react-native';
import { sizeToFit } from '@/components/ui/fit';
import { useSession } from '@/stores/session';
import { openApp, patiently, seedTablet, shows, type } from './support/app';

// Called once by every tile, so its calls count the grid's redraws.
jest.mock('@/components/ui/fit', () => ({ sizeToFit: jest.fn() }));

jest.mock('../assets/hit.wav', () => 'hit');
jest.mock('../assets/miss.wav', () => 'miss');

async function openCheckout() {
  Dimensions.set({ window: { width: 1280, height: 800, scale: 1, fontScale: 1 } });
  const owner = await seedTablet();
  await saveProduct(owner, { name: 'Green tea', sku: 'TEA', barcode: '4006381333931', salePrice: 1250 });
  await saveProduct(owner, { name: 'Rolled oats', sku: 'OAT', barcode: '96385074', salePrice: 249 });
  await openApp('/checkout');
  await screen.findByRole('button', { name: /^Green tea/ }, patiently);
  return owner;
}

/** Waits for the work that the press starts, too. */
async function press(name) {
  const button = await screen.findByRole('button', { name }, patiently);
  await act(async () => fireEvent.press(button));
}

/** Keeps every save waiting, until the function that it returns is called. */
function holdDatabase(till) {
  let letGo;
  const busy = till.db.transaction().execute(() => new Promise((resume) => (letGo = resume)));
  return () => {
    letGo();
    return act(() => busy);
  };
}

test('scans stay apart when the field is cleared too late, and do not redraw the grid', async () => {
  await openCheckout();
  const search = screen.getByLabelText('Search or scan');
  expect(sizeToFit).toHaveBeenCalledWith('$12.50', expect.any(Number), expect.any(Number));
  sizeToFit.mockClear();
  for (const fieldText of ['4006381333931', '400638133393196385074', '96385074']) {
    fireEvent.changeText(search, fieldText);
    fireEvent(search, 'submitEditing');
  }
  await shows('Charge $17.48');
  await press('One more Green tea');
  await shows('Charge $29.98');
  expect(sizeToFit).not.toHaveBeenCalled();
});

test('a scan that ends with Tab counts, and a miss sounds different and can be sold at a typed price', async () => {
  await openCheckout();
  function scanWithTab(code) {
    const search = screen.getByLabelText('Search or scan');
    // The keys come at a scanner's pace, however slowly they are drawn here.
    const [{ now }, instant] = [performance, performance.now()];
    performance.now = () => instant;
    for (let length = 1; length <= code.length; length++) fireEvent.changeText(search, code.slice(0, length));
    fireEvent(search, 'endEditing');
    performance.now = now;
  }
  scanWithTab('96385074');
  await shows('Charge $2.49');
  scanWithTab('50001080');
  await type('Price', '1.50');
  await press('Add to cart');
  await shows('Charge $3.99');
  expect(createAudioPlayer.mock.calls).toEqual([['hit'], ['miss']]);
  expect(createAudioPlayer.mock.results[1].value.play).toHaveBeenCalledTimes(1);
});

test('a sale that cannot be saved says so and keeps the cart, and is saved once on the next try', async () => {
  const owner = await openCheckout();
  const { db } = useSession.getState().open.till;
  await press(/^Green tea/);
  await press('Charge $12.50');
  await sql`create trigger diskFull before insert on changes begin select raise(fail, 'database or disk is full'); end`.execute(
    db,
  );
  await press('Confirm $12.50');
  await shows(/^The sale was not saved, and the cart is kept\./);
  expect(screen.queryByText('Sale complete', { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Print' })).toBeNull();

  await sql`drop trigger diskFull`.execute(db);
  await press('Confirm $12.50');
  await shows('Sale complete');
  expect(await listSales(owner)).toMatchObject([{ total: 1250, syncState: 'pending' }]);
  await press('Print');
  await shows('Printer unavailable');
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeEnabled();
});

test('a scan while a sale is being saved starts the next cart', async () => {
  const owner = await openCheckout();
  const { till } = useSession.getState().open;
  await waitFor(() => expect(keptProduct(till.db, owner.storeId, '4006381333931')).not.toBeNull(), patiently);
  await press(/^Rolled oats/);
  await press('Charge $2.49');
  await screen.findByLabelText('Cash tendered', {}, patiently);

  const letGo = holdDatabase(till);
  await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Confirm $2.49' })));
  fireEvent.changeText(screen.getByLabelText('Cash tendered'), '4006381333931');
  await act(async () => void fireEvent(screen.getByLabelText('Cash tendered'), 'submitEditing'));
  await letGo();

  await shows('Charge $12.50');
  expect(await listSales(owner)).toMatchObject([{ total: 249 }]);
});

test('Back while a sale is being saved stores it once, offers its change and receipt, and leaves an empty cart', async () => {
  const owner = await openCheckout();
  const { till } = useSession.getState().open;
  await press(/^Rolled oats/);
  await press('Charge $2.49');
  fireEvent.changeText(await screen.findByLabelText('Cash tendered', {}, patiently), '5');

  const letGo = holdDatabase(till);
  await act(async () => void fireEvent.press(screen.getByRole('button', { name: 'Confirm $2.49' })));
  await press('Back');
  await letGo();

  await shows('Sale saved. Change: $2.51');
  await press('Receipt');
  await shows('Sale complete');
  await press('New sale');
  await shows('Cart is empty');
  expect(await listSales(owner)).toMatchObject([{ total: 249 }]);
});

test('a store that closes during a sale lets the sync run at full pace', async () => {
  const owner = await openCheckout();
  const { till } = useSession.getState().open;
  expect(till.attention).not.toBe('nobody');
  await write({ ...owner, till }, ({ edit, store }) => edit('store', store, { active: false }));
  await shows('This store was deactivated');
  await waitFor(() => expect(till.attention).toBe('nobody'));
});
