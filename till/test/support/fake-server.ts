import { randomUUID } from 'node:crypto';
import { PROTOCOL_VERSION } from '@point-sale/core/sync/api';
import { toPageText } from '@point-sale/core/sync/page-text';
import { addRoute } from '../../../tools/harness/network';
import { nodeDevice } from '../../../tools/harness/node-device';
import { adoptSession } from '../../src/open-till';

const [businessId, storeId, ownerId] = ['business', 'store', 'owner'];

const founding = (kind, data, home = null) => ({
  id: `first-${kind}`,
  kind,
  storeId: home,
  tabletId: 'server',
  actorId: ownerId,
  approverId: null,
  at: 1,
  data,
});

const foundingRecords = () => [
  founding('business', {
    id: businessId,
    name: 'Corner Shop',
    currency: 'USD',
    taxNumber: '',
    defaultRateId: null,
  }),
  founding(
    'store',
    { id: storeId, name: 'Main', code: 'MAIN', timeZone: 'UTC', defaultRateId: null, active: true },
    storeId,
  ),
  founding('user', { id: ownerId, displayName: 'Owner', role: 'owner', storeIds: [], active: true }),
];

/** A sync server in memory, with switches for what goes wrong. It runs on the test's timers. */
export function fakeServer() {
  const streams = new Set();
  const server = {
    records: foundingRecords(),
    /** Every call received, as `{ url, at, params, body }`. */
    calls: [],
    /** When each attempt to open the stream was made. */
    streamAttempts: [],
    protocol: PROTOCOL_VERSION,
    offline: false,
    streamBlocked: false,
    /** Milliseconds before each answer. */
    slow: 0,
    /** Given a pushed change, a reason to refuse it with 403. */
    forbid: () => null,
    /** Given a call, an answer in place of the usual one. */
    override: () => undefined,
    accessToken: randomUUID(),
    expireToken: () => void (server.accessToken = randomUUID()),
    fire: (name = 'changes') => [...streams].forEach((stream) => stream.onEvent(name)),
    dropStreams: () => [...streams].forEach((stream) => stream.onError()),
    callsTo: (url) => server.calls.filter((call) => call.url === url),
    addTablet,
  };

  function push({ changes }) {
    const [accepted, rejected] = [[], []];
    for (const change of changes) {
      const known = server.records.some(({ id }) => id === change.id);
      const reason = !known && server.forbid(change);
      if (reason) rejected.push({ id: change.id, status: 403, reason, code: 'forbidden' });
      else accepted.push(change.id);
      if (!known && !reason) server.records.push(change);
    }
    const status = accepted.length === 0 ? 403 : 200;
    return { status, data: { accepted, rejected, cursor: String(server.records.length) } };
  }

  function pull({ since, limit }) {
    const changes = server.records
      .slice(Number(since), Number(since) + limit)
      .map((change) => JSON.stringify(change));
    const cursor = Number(since) + changes.length;
    const page = { changes, cursor: String(cursor), remaining: server.records.length - cursor };
    return {
      status: 200,
      data: toPageText({
        ...page,
        history: 0,
        ownIds: [],
        failedElsewhere: 0,
        restart: null,
        storeIds: null,
        serverTime: Date.now(),
      }),
    };
  }

  const isSignedIn = (authorization) => authorization === `Bearer ${server.accessToken}`;

  function answer({ url, params, body }, authorization) {
    if (url === '/health') return { status: 200, data: { status: 'ok', protocol: server.protocol } };
    if (url === '/auth/refresh')
      return { status: 200, data: { accessToken: server.accessToken, refreshToken: randomUUID() } };
    if (!isSignedIn(authorization)) return { status: 401, data: { message: 'Sign in again.' } };
    return url === '/sync/push' ? push(body) : pull(params);
  }

  const route = addRoute(async ({ url, params, data, headers, timeout, signal }) => {
    const call = { url, at: Date.now(), params, body: data && JSON.parse(data) };
    server.calls.push(call);
    if (server.offline) return null;
    const overridden = server.override(call);
    const result = overridden === undefined ? answer(call, headers.Authorization) : overridden;
    const { slow } = server;
    if (slow > 0) {
      await new Promise((resume) => {
        setTimeout(resume, Math.min(slow, timeout));
        signal?.addEventListener('abort', resume);
      });
    }
    return slow < timeout ? result : null;
  });

  function openStream(stream) {
    server.streamAttempts.push(Date.now());
    streams.add(stream);
    const refused = server.offline || server.streamBlocked || !isSignedIn(stream.headers.authorization);
    setTimeout(() => streams.has(stream) && (refused ? stream.onError() : stream.onEvent('heartbeat')));
    return () => void streams.delete(stream);
  }

  let tablets = 0;
  /** The owner at a tablet that is signed in and has not synced yet. */
  async function addTablet(now = () => Date.now()) {
    const till = await adoptSession(
      { ...nodeDevice({ now, elapsed: () => Date.now(), instant: true }), openStream },
      {
        serverUrl: route.url,
        email: 'owner@example.com',
        accessToken: server.accessToken,
        refreshToken: randomUUID(),
        businessId,
        currency: 'USD',
        accountId: ownerId,
        tabletId: randomUUID(),
        letters: String.fromCharCode(65 + tablets++),
        pinKey: 'key',
      },
    );
    return { till, userId: ownerId, storeId };
  }

  return server;
}
