import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { fromStored, toStored } from '@point-sale/core/log/stored';
import { changeMaker } from './changes';

/** The whole of one exchange. `fetch` would take longer than the server does to answer most calls. */
async function exchange(url, options, payload) {
  const response = await new Promise((resolve, reject) =>
    request(url, options, resolve).on('error', reject).end(payload),
  );
  return { response, bytes: await buffer(response) };
}

export async function call(url, method, path, body?, extraHeaders = {}) {
  const raw = typeof body === 'string' || Buffer.isBuffer(body);
  const headers = {
    accept: '*/*',
    'accept-encoding': 'gzip',
    ...(body !== undefined && { 'content-type': 'application/json' }),
    ...extraHeaders,
  };
  const { response, bytes } = await exchange(
    url + path,
    { method, headers },
    raw ? body : JSON.stringify(body),
  );
  const content = response.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes;
  const isJson = response.headers['content-type']?.startsWith('application/json');
  return {
    status: response.statusCode,
    headers: new Headers(response.headers),
    body: isJson ? JSON.parse(content) : content,
  };
}

export const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
export const idsOf = (changes) => changes.map(({ id }) => id);

/** A signed-in tablet that speaks plain HTTP, so that it can send what no till would. */
export function tabletAt(url, session) {
  const bearer = { authorization: `Bearer ${session.accessToken}` };
  const send = (method, path, body?, headers?) => call(url, method, path, body, { ...bearer, ...headers });
  const push = async (changes, options = {}) =>
    (await send('POST', '/sync/push', { changes: changes.map(toStored), ...options })).body;
  return {
    session,
    bearer,
    send,
    push,
    at: (otherUrl) => tabletAt(otherUrl, session),
    async save(...changes) {
      const { accepted, rejected } = await push(changes);
      assert.deepEqual({ accepted, rejected }, { accepted: idsOf(changes), rejected: [] });
    },
    /** Every page from `since` to the end. */
    async pull(since = '', limit = 500) {
      const pages = [];
      do {
        const { status, body } = await send(
          'GET',
          `/sync/pull?since=${pages.at(-1)?.cursor ?? since}&limit=${limit}`,
        );
        assert.equal(status, 200);
        pages.push(body);
      } while (pages.at(-1).remaining > 0);
      return {
        ...pages[0],
        cursor: pages.at(-1).cursor,
        pages,
        changes: pages.flatMap((page) => page.changes).map(fromStored),
      };
    },
    putPhoto: (bytes, hash = sha256(bytes)) =>
      send('PUT', `/photos/${hash}`, bytes, { 'content-type': 'image/jpeg' }),
    async listen() {
      const response = await fetch(`${url}/sync/events`, { headers: bearer });
      const stream = {
        status: response.status,
        text: '',
        ended: false,
        news: () => stream.text.split('data: changes available').length - 1,
      };
      const collect = new WritableStream({ write: (text) => void (stream.text += text) });
      void response.body
        .pipeThrough(new TextDecoderStream())
        .pipeTo(collect)
        .finally(() => (stream.ended = true));
      return stream;
    },
  };
}

export const newCredentials = () => ({ email: `${randomUUID()}@example.com`, password: randomUUID() });
export const SHOP = { businessName: 'Corner Shop', storeName: 'Main', currency: 'USD' };

export async function signIn(url, credentials) {
  const { status, body } = await call(url, 'POST', '/auth/login', credentials);
  assert.equal(status, 200);
  return { ...tabletAt(url, body), credentials };
}

/** A business with two stores, `here` and `there`, and its owner's tablet. */
export async function newBusiness(url, credentials = newCredentials()) {
  const { body: session } = await call(url, 'POST', '/auth/register', { ...SHOP, ...credentials });
  const owner = { ...tabletAt(url, session), credentials };
  const { businessId, accountId: ownerId } = session;
  const here = (await owner.pull()).changes.find(({ kind }) => kind === 'store').storeId;
  const there = randomUUID();
  const make = changeMaker({ businessId, actorId: ownerId, storeId: here });
  await owner.save(make('store', {}, { storeId: there }));

  async function addUser(role, storeIds = [here]) {
    const change = make('user', { role, storeIds });
    await owner.save(change);
    return change.data;
  }
  async function addAccount(role, storeIds = [here]) {
    const user = await addUser(role, storeIds);
    const { email, password } = newCredentials();
    const request = { userId: user.id, email, newPassword: password, password: credentials.password };
    assert.equal((await owner.send('POST', '/auth/account', request)).status, 200);
    return { ...(await signIn(url, { email, password })), user };
  }
  return { businessId, ownerId, owner, here, there, make, addUser, addAccount };
}
