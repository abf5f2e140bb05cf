import { DAY_LENGTH, MINUTE } from '@point-sale/core/time/days';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { syncAll } from '../../tools/harness/shop';
import { listPinsAtRisk } from '../src/access/pin-alarms';
import { setOwnPin, verifyPin } from '../src/access/pins';
import { saveUser } from '../src/access/users';
import { realServer } from './support/server';
import { addSettableTablet } from './support/settable-tablet';
import { withStaff } from './support/staffed-shop';

const { newShop } = realServer();
const attempt = (owner, pin) =>
  verifyPin(owner.till, owner.userId, pin).then(
    () => 'ok',
    ({ code }) => code,
  );

test('five wrong PINs lock the user for five minutes, even against the right one', async () => {
  const { owner, clock } = await newShop();
  await setOwnPin(owner, '2468');
  const outcomes = await Promise.all(Array.from({ length: 5 }, () => attempt(owner, '0000')));
  expect(outcomes).toEqual(['wrongPin', 'wrongPin', 'wrongPin', 'wrongPin', 'lockedOut']);
  clock.now += 5 * 60_000 - 1;
  expect(await attempt(owner, '2468')).toBe('lockedOut');
  clock.now += 1;
  expect(await attempt(owner, '2468')).toBe('ok');
});

async function lockOut(operator) {
  for (let tries = 0; tries < 5; tries++) await attempt(operator, '0000');
}

test.each([-3 * DAY_LENGTH, 6 * MINUTE, 9 * DAY_LENGTH])(
  'moving the clock by %i ms, with or without a restart, neither ends nor lengthens a lockout',
  async (shift) => {
    const shop = await newShop();
    const { clock } = shop;
    const tablet = await addSettableTablet(shop);
    await setOwnPin(tablet, '2468');
    await lockOut(tablet);
    tablet.setClock(clock.now + shift);
    clock.now += 4 * MINUTE;
    expect(await attempt(tablet, '2468')).toBe('lockedOut');
    await tablet.restart(() => tablet.setClock(clock.now + 2 * shift));
    expect(await attempt(tablet, '2468')).toBe('lockedOut');
    clock.now += MINUTE;
    expect(await attempt(tablet, '2468')).toBe('ok');
  },
);

test('time spent switched off counts toward a lockout once the server vouches for it', async () => {
  const shop = await newShop();
  const tablet = await addSettableTablet(shop);
  await setOwnPin(tablet, '2468');
  await lockOut(tablet);
  await tablet.restart(() => (shop.clock.now += 5 * MINUTE));
  await syncAll(tablet);
  expect(await attempt(tablet, '2468')).toBe('ok');
});

test('a full disk still unlocks, and still locks out', async () => {
  const { owner } = await newShop();
  await setOwnPin(owner, '2468');
  await sql`create trigger fullDisk before insert on localValues
    begin select raise(abort, 'database or disk is full'); end`.execute(owner.till.db);
  expect([await attempt(owner, '0000'), await attempt(owner, '2468')]).toEqual(['wrongPin', 'ok']);
  await lockOut(owner);
  expect(await attempt(owner, '2468')).toBe('lockedOut');
});

test('an owner on another tablet hears of a second lockout, until the PIN is changed', async () => {
  const { owner, manager, clock, addTablet } = await withStaff(await newShop());
  await lockOut(manager);
  expect(await listPinsAtRisk(owner)).toEqual([]);
  clock.now += 5 * MINUTE;
  await lockOut(manager);
  await syncAll(owner);
  const office = await addTablet();
  expect(await listPinsAtRisk(office)).toMatchObject([
    { user: manager.record, lockouts: 2, letters: 'A', at: clock.now },
  ]);

  await saveUser(office, { id: manager.userId, pin: '9753' });
  await syncAll(office, owner);
  expect([await listPinsAtRisk(owner), await attempt(manager, '9753')]).toEqual([[], 'ok']);
});

test('an owner, and nobody else, hears that a manager has hit on a colleague’s PIN', async () => {
  const { owner, manager, cashier } = await withStaff(await newShop());
  await expect(saveUser(manager, { id: cashier.userId, pin: '2468' })).rejects.toMatchObject({
    code: 'pinTaken',
  });
  expect(await listPinsAtRisk(owner)).toMatchObject([{ user: { id: owner.userId }, foundBy: 'manager' }]);
  expect(await listPinsAtRisk(manager)).toEqual([]);
});

test.each([
  ['2468', 'pinTaken'],
  ['٢٤٦٨', 'pinTaken'],
  ['123', 'invalid'],
  ['1234567', 'invalid'],
])('a new user cannot have PIN %s', async (pin, code) => {
  const { owner } = await newShop();
  await setOwnPin(owner, '2468');
  const cashier = { displayName: 'Cashier', role: 'cashier', storeIds: [owner.storeId], active: true, pin };
  await expect(saveUser(owner, cashier)).rejects.toMatchObject({ code, field: 'pin' });
});
