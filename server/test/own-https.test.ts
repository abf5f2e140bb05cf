import { X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer, get } from 'node:https';
import { connect } from 'node:net';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { DAY_LENGTH } from '@point-sale/core/time/days';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readConfig } from '../src/config';
import { listeningAddresses } from '../src/lan/addresses';
import { createAuthority, issueCertificate } from '../src/lan/certificates';
import { backUp } from '../src/operating/backup';
import { backupDir } from '../src/operating/daily-backups';
import { restore } from '../src/operating/restore';
import { call, newBusiness } from './support/client';
import { configOf, newEnvironment, newServer, onPostgres, serve } from './support/storage';

const withHttps = { httpsPort: 0 };
const authorityOf = async ({ url }) => (await call(url, 'GET', '/setup/authority.crt')).body.toString();

/** Calls loopback as a tablet would that trusts only `ca`, and that found `url`'s host there. */
async function visit(url, ca) {
  const { hostname, port } = new URL(url);
  const options = { host: '127.0.0.1', port, path: '/health', headers: { host: hostname }, ca, agent: false };
  const [response] = await once(get(options), 'response');
  const certificate = response.socket.getPeerX509Certificate();
  return { status: response.resume().statusCode, headers: response.headers, certificate };
}

test('a plain start has no HTTPS and offers no authority', async () => {
  const { url, https, networkUrls } = await newServer();
  expect([https, networkUrls]).toEqual([undefined, []]);
  expect((await call(url, 'GET', '/setup/authority.crt')).status).toBe(404);
  expect((await call(url, 'GET', '/setup/details')).body).toEqual({
    networkUrl: null,
    https: null,
    overOwnHttps: false,
  });
});

test.each([
  [undefined, '0.0.0.0'],
  ['localhost', '0.0.0.0'],
  ['::1', '0.0.0.0'],
  ['192.168.1.20', '192.168.1.20'],
  ['::', '::'],
])('--lan with HOST %s listens on %s', (HOST, host) => {
  expect(readConfig({ HOST }, { lan: true }).host).toBe(host);
});

test("the shop's network comes before a container's, a VPN's and a public address", () => {
  const v4 = (address) => ({ family: 'IPv4', address });
  const adapters = {
    lo: [v4('127.0.0.1')],
    docker0: [v4('172.17.0.1')],
    'vEthernet (WSL)': [v4('172.22.0.1')],
    eth0: [v4('203.0.113.5'), { family: 'IPv6', address: 'fe80::1', scopeid: 2 }],
    wlan0: [{ family: 'IPv6', address: 'fd00::20', scopeid: 0 }, v4('192.168.1.20')],
  };
  const others = ['203.0.113.5', '172.17.0.1', '172.22.0.1', '127.0.0.1'];
  expect(listeningAddresses('0.0.0.0', adapters)).toEqual(['192.168.1.20', ...others]);
  expect(listeningAddresses('::', adapters)).toEqual(['192.168.1.20', 'fd00::20', ...others]);
});

test('the authority that it offers vouches for its name and its address', async () => {
  const server = await newServer(withHttps);
  const { tillUrl, fingerprint } = server.https;
  const { hostname, port } = new URL(tillUrl);
  const authority = await authorityOf(server);
  expect(new X509Certificate(authority).fingerprint256).toBe(fingerprint);
  expect(authority.match(/BEGIN .*/g)).toEqual(['BEGIN CERTIFICATE-----']);

  const { status, headers, certificate } = await visit(tillUrl, authority);
  expect([status, headers['strict-transport-security']]).toEqual([200, undefined]);
  expect(certificate.subjectAltName).toBe(`DNS:${hostname}, IP Address:127.0.0.1`);
  expect(Date.parse(certificate.validTo) - Date.parse(certificate.validFrom)).toBeLessThan(398 * DAY_LENGTH);
  expect((await visit(`https://127.0.0.1:${port}`, authority)).status).toBe(200);
  await expect(visit(tillUrl, await authorityOf(await newServer(withHttps)))).rejects.toThrow('issuer');
});

test.each([
  ['shop.local', ['10.1.2.3', '172.31.0.1', '192.168.1.20', '127.0.0.1', '::1', 'fd00::20'], 'trusted'],
  ['bank.example', [], 'permitted subtree violation'],
  ['printer.local', [], 'permitted subtree violation'],
  ['shop.local', ['203.0.113.5'], 'permitted subtree violation'],
  ['shop.local', ['2001:db8::1'], 'permitted subtree violation'],
])(
  "with the key of shop.local's authority, a certificate for %s and %j is: %s",
  async (name, addresses, verdict) => {
    const identity = await createAuthority('shop.local');
    const pair = await issueCertificate({ ...identity, name }, addresses, Date.now());
    const site = createServer(pair, (_request, response) => response.end()).listen(0, '127.0.0.1');
    onTestFinished(() => void site.close());
    await once(site, 'listening');
    const visiting = visit(`https://${name}:${site.address().port}`, identity.root);
    expect(
      await visiting.then(
        () => 'trusted',
        ({ message }) => message,
      ),
    ).toBe(verdict);
  },
);

test('the certificate renews itself while the server runs', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  let now = Date.now() - 400 * DAY_LENGTH;
  const server = await newServer({ ...withHttps, now: () => now });
  const authority = await authorityOf(server);
  await expect(visit(server.https.tillUrl, authority)).rejects.toThrow('expired');

  now = Date.now();
  vi.runOnlyPendingTimers();
  await expect
    .poll(async () => (await visit(server.https.tillUrl, authority)).status, { timeout: 30_000 })
    .toBe(200);
});

test('a restore on another computer brings the name and the authority', async () => {
  const known = await newServer(withHttps);
  const file = join(known.config.dataDir, 'copy.db');
  await backUp(known.config, file);

  const other = await newServer(withHttps);
  await other.close();
  await restore(other.config, file);
  const { port } = new URL((await serve(other.config)).https.tillUrl);
  const { hostname } = new URL(known.https.tillUrl);
  expect((await visit(`https://${hostname}:${port}`, await authorityOf(known))).status).toBe(200);
});

test.skipIf(onPostgres)("the day's backup is made again when the server first gets a name", async () => {
  const { url, close, config: installed } = await newServer();
  await newBusiness(url);
  await close();
  const config = { ...installed, backupsKept: 1 };
  await (await serve(config)).close();
  const named = await serve({ ...config, ...withHttps });
  await named.close();

  const [daily] = readdirSync(backupDir(config.dataDir));
  const elsewhere = configOf(await newEnvironment(), withHttps);
  await restore(elsewhere, join(backupDir(config.dataDir), daily));
  expect((await serve(elsewhere)).https.fingerprint).toBe(named.https.fingerprint);
});

test('a backup from before the server had a name leaves it the one that it has', async () => {
  const { config, close, https } = await newServer(withHttps);
  await close();
  const file = join(config.dataDir, 'old.db');
  writeFileSync(file, gunzipSync(readFileSync(new URL('fixtures/001.db.gz', import.meta.url))));
  await restore(config, file);
  expect((await serve(config)).https.fingerprint).toBe(https.fingerprint);
});

test('a busy HTTPS_PORT is explained, and a silent connection does not keep the server from stopping', async () => {
  const server = await newServer(withHttps);
  const HTTPS_PORT = new URL(server.https.tillUrl).port;
  const silent = connect(Number(HTTPS_PORT), '127.0.0.1');
  await expect(serve(configOf({ ...(await newEnvironment()), HTTPS_PORT }))).rejects.toThrow(
    `Port ${HTTPS_PORT} is in use. Stop the other program, or set HTTPS_PORT to a free port.`,
  );
  await Promise.all([server.close(), once(silent, 'close')]);
});
