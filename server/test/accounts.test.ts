import { signInAnswer } from '@point-sale/core/access/api';
import { LIMITS } from '@point-sale/core/limits';
import { PROTOCOL_HEADER } from '@point-sale/core/sync/api';
import { MINUTE } from '@point-sale/core/time/days';
import { beforeAll, describe, expect, test } from 'vitest';
import { call, newBusiness, newCredentials, SHOP, signIn, tabletAt } from './support/client';
import { configOf, newEnvironment, newServer, serve } from './support/storage';

let url;
let now = Date.parse('2027-03-01T10:00:00Z');
beforeAll(
  async () =>
    void ({ url } = await newServer({ now: () => now, trustedProxies: ['127.0.0.1'], signInsPerMinute: 3 })),
);

const post = (path, body, headers?) => call(url, 'POST', path, body, headers);
const statusOf = async (answer) => (await answer).status;
const pullStatus = (tablet) => statusOf(tablet.send('GET', '/sync/pull'));

describe('signing in', () => {
  test('each tablet gets letters of its own, and e-mail addresses ignore case', async () => {
    const { owner } = await newBusiness(url);
    const { email, password } = owner.credentials;
    const others = await Promise.all(
      [1, 2, 3].map(() => signIn(url, { email: ` ${email.toUpperCase()}`, password })),
    );
    const letters = [owner, ...others].map(({ session }) => signInAnswer.parse(session).letters);
    expect(letters.sort()).toEqual(['A', 'B', 'C', 'D']);
    expect(await statusOf(post('/auth/register', { ...SHOP, email, password }))).toBe(409);
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { owner } = await newBusiness(url);
    for (const credentials of [{ ...owner.credentials, password: 'wrong' }, newCredentials()]) {
      expect(await post('/auth/login', credentials)).toMatchObject({
        status: 401,
        body: { message: 'Wrong e-mail address or password.' },
      });
    }
  });

  test.each([
    ['', [200, 403, 403]],
    ['open', [200, 200, 200]],
    ['closed', [403, 403, 403]],
  ])('with SIGN_UP=%s, three sign-ups at once are answered %j', async (SIGN_UP, statuses) => {
    const server = await serve(configOf({ ...(await newEnvironment()), SIGN_UP }));
    const signUp = () =>
      statusOf(call(server.url, 'POST', '/auth/register', { ...SHOP, ...newCredentials() }));
    expect((await Promise.all(statuses.map(signUp))).sort()).toEqual(statuses);
  });

  test('wrong passwords lock one address out of one account for a while', async () => {
    const [{ owner }, other] = [await newBusiness(url), await newBusiness(url)];
    const guesses = Array.from({ length: 25 }, () =>
      statusOf(post('/auth/login', { ...owner.credentials, password: 'wrong' })),
    );
    expect((await Promise.all(guesses)).filter((status) => status === 401)).toHaveLength(
      LIMITS.wrongPasswords,
    );
    const locked = await post('/auth/login', owner.credentials);
    expect(locked).toMatchObject({
      status: 429,
      body: { message: 'Too many attempts. Try again in 15 min.' },
    });
    expect(locked.headers.get('retry-after')).toBe('900');
    const change = { password: owner.credentials.password, newPassword: 'long enough' };
    expect(await statusOf(owner.send('POST', '/auth/password', change))).toBe(429);

    expect(await statusOf(post('/auth/login', other.owner.credentials))).toBe(200);
    expect(await statusOf(post('/auth/login', owner.credentials, { 'x-forwarded-for': '192.0.2.1' }))).toBe(
      200,
    );
    now += LIMITS.wrongPasswordMinutes * MINUTE;
    expect(await statusOf(post('/auth/login', owner.credentials))).toBe(200);
  });

  test('an address has so many sign-ins and sign-ups a minute', async () => {
    const from = { 'x-forwarded-for': '192.0.2.2' };
    const credentials = newCredentials();
    const statuses = [];
    for (const path of ['register', 'login', 'login', 'login', 'register']) {
      statuses.push(await statusOf(post(`/auth/${path}`, { ...SHOP, ...credentials }, from)));
    }
    expect(statuses).toEqual([200, 200, 200, 429, 429]);
  });
});

describe('tokens', () => {
  const refresh = (refreshToken) => post('/auth/refresh', { refreshToken });

  test('an access token expires, and a refresh token rotates but survives a lost answer', async () => {
    const { owner } = await newBusiness(url);
    now += 16 * MINUTE;
    expect(await pullStatus(owner)).toBe(401);
    const first = owner.session.refreshToken;
    const [lost, second] = [(await refresh(first)).body, (await refresh(first)).body];
    expect(await pullStatus(tabletAt(url, second))).toBe(200);
    expect(await statusOf(refresh(second.refreshToken))).toBe(200);
    for (const stale of [first, lost.refreshToken, 'a\u0000.b.c'])
      expect(await statusOf(refresh(stale))).toBe(401);
  });

  test('an unsigned token, or one from another server, is refused', async () => {
    const { owner } = await newBusiness(url);
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${owner.session.accessToken.split('.')[1]}.`;
    expect(await pullStatus(tabletAt(url, { accessToken: unsigned }))).toBe(401);
    expect(await pullStatus(owner.at((await newServer()).url))).toBe(401);
  });

  test('a tablet that is too old is told to update', async () => {
    const { owner } = await newBusiness(url);
    expect(await statusOf(owner.send('GET', '/sync/pull', undefined, { [PROTOCOL_HEADER]: '0' }))).toBe(426);
  });

  test.each([
    ['logs out', (_shop, manager) => manager.send('POST', '/auth/logout')],
    [
      'is signed out by the owner',
      ({ owner }, { session }) =>
        owner.send('POST', '/tablets/sign-out', {
          tabletId: session.tabletId,
          password: owner.credentials.password,
        }),
    ],
    [
      'signs in again',
      (_shop, { credentials, session }) =>
        signIn(url, { ...credentials, previousTabletId: session.tabletId }),
    ],
    [
      'has its user deactivated',
      ({ owner, make }, { user }) => owner.save(make('user', { ...user, active: false })),
    ],
    [
      'has its user made a cashier',
      ({ owner, make }, { user }) => owner.save(make('user', { ...user, role: 'cashier' })),
    ],
  ])('a tablet that %s loses its stream and its tokens at once', async (_how, act) => {
    const shop = await newBusiness(url);
    const manager = await shop.addAccount('manager');
    const [stream, ownersStream] = [await manager.listen(), await shop.owner.listen()];
    await act(shop, manager);
    await expect.poll(() => stream.ended).toBe(true);
    expect(stream.text).toContain('event: changes\ndata: signed out');
    expect([await pullStatus(manager), await statusOf(refresh(manager.session.refreshToken))]).toEqual([
      401, 401,
    ]);
    expect(ownersStream.ended).toBe(false);
  });
});

describe('tablets', () => {
  test('are listed with their last sync and failed changes; a manager sees those that share a store', async () => {
    const { owner, here, there, addAccount } = await newBusiness(url);
    const [near] = [await addAccount('manager'), await addAccount('manager', [there])];
    await near.send('GET', '/sync/pull?failed=2');
    const list = async (tablet) => (await tablet.send('GET', '/tablets')).body.tablets;
    expect(await list(owner)).toMatchObject([
      { letters: 'A', storeIds: null, failed: 0 },
      { id: near.session.tabletId, accountId: near.user.id, storeIds: [here], lastSyncAt: now, failed: 2 },
      { letters: 'C', lastSyncAt: null },
    ]);
    expect((await list(near)).map(({ letters }) => letters)).toEqual(['A', 'B']);
    await near.send('POST', '/auth/logout');
    expect(await list(owner)).toHaveLength(2);
  });

  test("are signed out only by their own business's owner, with the password", async () => {
    const [{ owner, addAccount, make }, other] = [await newBusiness(url), await newBusiness(url)];
    const manager = await addAccount('manager');
    const { tabletId } = owner.session;
    const signOut = (by, password = by.credentials.password) =>
      statusOf(by.send('POST', '/tablets/sign-out', { tabletId, password }));
    expect([await signOut(owner, 'wrong'), await signOut(manager), await signOut(other.owner)]).toEqual([
      403, 403, 404,
    ]);
    for (const by of [manager, other.owner])
      await signIn(url, { ...by.credentials, previousTabletId: tabletId });
    for (const accountId of [owner.session.accountId, manager.user.id])
      await manager.push([make('tabletSignOut', { tabletId, accountId })], { restoring: true });
    expect(await pullStatus(owner)).toBe(200);
  });
});

describe('accounts', () => {
  test('a password is changed with the old one, and tablets stay signed in', async () => {
    const { owner } = await newBusiness(url);
    const change = (password) =>
      statusOf(owner.send('POST', '/auth/password', { password, newPassword: 'a new password' }));
    expect([await change('wrong'), await change(owner.credentials.password)]).toEqual([403, 200]);
    expect(await statusOf(post('/auth/login', owner.credentials))).toBe(401);
    await signIn(url, { ...owner.credentials, password: 'a new password' });
    expect(await pullStatus(owner)).toBe(200);
  });

  test('a sign-in is given only to a manager or owner whom the caller manages', async () => {
    const [{ owner, ownerId, there, addUser, addAccount }, other] = [
      await newBusiness(url),
      await newBusiness(url),
    ];
    const [manager, far] = [await addAccount('manager'), await addAccount('manager', [there])];
    const [peer, cashier] = [await addUser('manager'), await addUser('cashier')];
    const give = (userId, details = {}) =>
      statusOf(
        manager.send('POST', '/auth/account', {
          userId,
          email: newCredentials().email,
          newPassword: 'long enough',
          password: manager.credentials.password,
          ...details,
        }),
      );

    for (const userId of [ownerId, far.user.id, cashier.id]) expect(await give(userId)).toBe(403);
    expect(await give(other.ownerId)).toBe(404);
    expect(await give(peer.id, { password: 'wrong' })).toBe(403);
    expect(await give(peer.id, { email: other.owner.credentials.email })).toBe(409);
    const { email } = newCredentials();
    expect([await give(peer.id), await give(peer.id, { email })]).toEqual([200, 200]);
    expect((await signIn(url, { email, password: 'long enough' })).session.accountId).toBe(peer.id);

    const listed = async (tablet) =>
      (await tablet.send('GET', '/auth/accounts')).body.accounts.map(({ userId }) => userId).sort();
    expect(await listed(manager)).toEqual([manager.user.id, peer.id].sort());
    expect(await listed(owner)).toHaveLength(4);
  });
});
