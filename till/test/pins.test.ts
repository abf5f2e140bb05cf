import { expect, test } from 'vitest';
import { setOwnPin, verifyPin } from '../src/access/pins';
import { saveUser } from '../src/access/users';
import { realServer } from './support/server';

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

test('setting the clock back does not lengthen a lockout', async () => {
  const { owner, clock } = await newShop();
  await setOwnPin(owner, '2468');
  for (let tries = 0; tries < 5; tries++) await attempt(owner, '0000');
  clock.now -= 3 * 86_400_000;
  expect(await attempt(owner, '2468')).toBe('lockedOut');
  clock.now += 5 * 60_000;
  expect(await attempt(owner, '2468')).toBe('ok');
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
