import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { request } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { readConfig } from '../src/config';
import { runCommand } from '../src/operating/commands';
import { call, newBusiness, signIn } from './support/client';
import { command, serveInChild } from './support/process';
import { configOf, newEnvironment, newServer, serve } from './support/storage';

test('it logs JSON without secrets, and on SIGTERM finishes the call under way and ends its streams', async () => {
  const environment = { ...(await newEnvironment()), LOG_LEVEL: 'debug' };
  const server = await serveInChild(environment);
  const { owner, make } = await newBusiness(server.url);
  await call(server.url, 'POST', '/auth/login', `{"password":"${owner.credentials.password}" broken`);
  await call(server.url, 'GET', `/nowhere?token=${owner.session.accessToken}`);
  const stream = await owner.listen();
  const sale = make('sale');
  const headers = { ...owner.bearer, 'content-type': 'application/json', expect: '100-continue' };
  const underWay = request(`${server.url}/sync/push`, { method: 'POST', headers });
  await once(underWay, 'continue');

  const stopped = server.stop('SIGTERM');
  await expect.poll(() => stream.ended, { timeout: 30_000 }).toBe(true);
  const [response] = await once(underWay.end(JSON.stringify({ changes: [sale] })), 'response');
  expect(JSON.parse(await text(response)).accepted).toEqual([sale.id]);
  const { code, output } = await stopped;
  expect(code).toBe(0);

  expect(output).toMatch(/Open http:\/\/127\.0\.0\.1:[^]*--lan/);
  const lines = output
    .trim()
    .split('\n')
    .filter((line) => !/^(Point Sale is running|Its data is in|To let tablets in)/.test(line));
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({
      status: 200,
      req: expect.objectContaining({ route: '/sync/push', tabletId: owner.session.tabletId }),
    }),
  );
  const { accessToken, refreshToken, pinKey } = owner.session;
  for (const secret of [accessToken, refreshToken, pinKey, ...Object.values(owner.credentials)])
    expect(output).not.toContain(secret);
});

test('a busy port is one readable line', async () => {
  const PORT = new URL((await newServer()).url).port;
  const { code, output } = await command({ ...(await newEnvironment()), PORT, LOG_LEVEL: 'error' });
  expect([code, output]).toEqual([
    1,
    `Port ${PORT} is in use. Stop the other program, or set PORT to a free port.\n`,
  ]);
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ PORT: '65536' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ HTTPS_PORT: 'yes' }, 'HTTPS_PORT must be a'],
  [{ SIGN_UP: 'no' }, 'SIGN_UP must be open or closed.'],
  [{ TLS_KEY: 'key.pem' }, 'TLS_CERT and TLS_KEY must be set together.'],
  [{ DATABASE_URL: 'mysql://shop:secret@db' }, 'DATABASE_URL must start with postgres://.'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY must list IP addresses or CIDR ranges, separated by commas.'],
])('%o is explained', (environment, message) => {
  expect(() => readConfig(environment)).toThrow(message);
});

test('a database that does not answer is explained without its password', async () => {
  const stopped = await newServer();
  await stopped.close();
  const DATABASE_URL = `postgres://shop:secret@${new URL(stopped.url).host}/shop`;
  const { code, output } = await command({ DATABASE_URL, PORT: '0' });
  expect([code, output]).toEqual([
    1,
    expect.stringMatching(/^Cannot use the database in DATABASE_URL: .*\n$/),
  ]);
  expect(output).not.toContain('secret');
});

test('--help lists the commands, and a mistyped command does nothing', async () => {
  expect(await runCommand(['--help'], {})).toMatch(/backup \[FILE\][^]*restore FILE[^]*reset-password EMAIL/);
  await expect(runCommand(['restor'], {})).rejects.toThrow('There is no command "restor"');
  for (const args of [['restore'], ['backup', '--force']])
    await expect(runCommand(args, {})).rejects.toThrow('not the arguments');
  const DATA_DIR = join((await newEnvironment()).DATA_DIR, 'mistyped');
  await expect(runCommand(['backup'], { DATA_DIR })).rejects.toThrow('There is no database');
  expect(existsSync(DATA_DIR)).toBe(false);
});

test('backup and reset-password work beside a running server, and restore undoes what followed', async () => {
  const environment = await newEnvironment();
  const server = await serve(configOf(environment));
  const { credentials } = (await newBusiness(server.url)).owner;
  const lastWord = async (...args) => (await command(environment, ...args)).output.trim().split(' ').at(-1);

  const file = await lastWord('backup');
  const password = await lastWord('reset-password', credentials.email.toUpperCase());
  await signIn(server.url, { ...credentials, password });
  expect((await call(server.url, 'POST', '/auth/login', credentials)).status).toBe(401);
  await expect(runCommand(['reset-password', 'nobody@example.com'], environment)).rejects.toThrow(
    'No account',
  );

  await server.close();
  expect((await command(environment, 'restore', file)).code).toBe(0);
  await signIn((await serve(configOf(environment))).url, credentials);
});

test('it serves HTTPS from a certificate and key', async () => {
  const environment = await newEnvironment();
  const [TLS_CERT, TLS_KEY] = ['cert.pem', 'key.pem'].map((name) => join(environment.DATA_DIR, name));
  const selfSigned = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=shop -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...selfSigned.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY], {
    stdio: 'pipe',
  });
  await expect(serve(configOf({ ...environment, TLS_CERT, TLS_KEY: TLS_CERT }))).rejects.toThrow(
    'Cannot use TLS_CERT',
  );

  const { url } = await serve(configOf({ ...environment, TLS_CERT, TLS_KEY }));
  const [response] = await once(get(`${url}/health`, { ca: readFileSync(TLS_CERT) }), 'response');
  expect(await text(response)).toContain('"status":"ok"');
  expect(response.headers['strict-transport-security']).toContain('max-age');
});
