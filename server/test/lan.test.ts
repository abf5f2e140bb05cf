import { execFile, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { renderUnicodeCompact } from 'uqr';
import { describe, test } from 'vitest';
import { atEnd } from './support/clean-ups';
import { serveInChild } from './support/process';
import { newEnvironment, onPostgres } from './support/storage';

const TABLET = fileURLToPath(new URL('support/lan-tablet.js', import.meta.url));
const canIsolate = spawnSync('unshare', ['-rn', 'ip', 'link', 'add', 'type', 'veth']).status === 0;
const patiently = { timeout: 60_000, interval: 500 };

/** A computer with a network stack of its own, which reaches nothing until it is wired to another. */
async function isolatedComputer(...maker) {
  const holder = spawn(maker[0], [...maker.slice(1), 'sh', '-c', 'ip link set lo up && echo && exec cat']);
  atEnd(() => holder.kill());
  await once(holder.stdout, 'data');
  const within = ['nsenter', '--target', String(holder.pid), '--user', '--net', '--preserve-credentials'];
  const run = async (...words) =>
    (await promisify(execFile)(within[0], [...within.slice(1), ...words])).stdout;
  return { pid: holder.pid, within, run, ip: (line) => run('ip', ...line.split(' ')) };
}

/** A computer and a tablet on one wire, with no way to any real network. */
async function shopNetwork() {
  const computer = await isolatedComputer('unshare', '-rn');
  const tablet = await isolatedComputer(...computer.within, 'unshare', '-n');
  await computer.ip(`link add eth0 type veth peer name wlan0 netns ${tablet.pid}`);
  for (const line of ['address add 192.168.77.20/24 dev eth0', 'link set eth0 up']) await computer.ip(line);
  for (const line of [
    'address add 192.168.77.9/24 dev wlan0',
    'link set wlan0 up',
    'route add default dev wlan0',
  ])
    await tablet.ip(line);
  return {
    computer,
    start: async (settings, ...args) =>
      serveInChild({ ...(await newEnvironment()), PORT: '', ...settings }, { args, within: computer.within }),
    visit: async (name) => JSON.parse(await tablet.run(process.execPath, TABLET, name)),
  };
}

const nameIn = (greeting) => /https:\/\/(\S+\.local):8443/.exec(greeting)[1];

// The tests' PostgreSQL cluster is out of such a network's reach.
describe.runIf(canIsolate && !onPostgres).concurrent('on a network of its own', { timeout: 180_000 }, () => {
  test('--lan shows a code for the setup page, and a tablet finds the server by name at a new address too', async ({
    expect,
  }) => {
    const { computer, start, visit } = await shopNetwork();
    const { greeting, stop } = await start({}, '--lan');
    const setupUrl = 'http://192.168.77.20:8080/setup';
    for (const line of [setupUrl, ...renderUnicodeCompact(setupUrl, { border: 3 }).split('\n')])
      expect(greeting).toContain(line);
    const [fingerprint] = /([\dA-F]{2}:){31}[\dA-F]{2}/.exec(greeting);
    const foundAt = (address) => ({
      networkUrl: `http://${address}:8080`,
      https: { tillUrl: `https://${nameIn(greeting)}:8443`, fingerprint },
      overOwnHttps: true,
    });
    await expect.poll(() => visit(nameIn(greeting)), patiently).toEqual(foundAt('192.168.77.20'));

    await computer.ip('address del 192.168.77.20/24 dev eth0');
    await computer.ip('address add 192.168.77.21/24 dev eth0');
    await expect.poll(() => visit(nameIn(greeting)), patiently).toEqual(foundAt('192.168.77.21'));
    expect((await stop('SIGTERM')).code).toBe(0);
  });

  test('an instance that finds 8443 taken runs without it', async ({ expect }) => {
    const { start } = await shopNetwork();
    const first = await start({ PORT: '8443', HOST: '0.0.0.0', HTTPS_PORT: 'off' });
    expect(first.greeting).toMatch(/Tablets can use http:\/\/192\.168\.77\.20:8443\n$/);
    const second = await start({ HOST: '0.0.0.0' });
    expect(second.greeting).toMatch(/192\.168\.77\.20:8080\n.*Port 8443 is in use.*HTTPS_PORT/);
    expect((await second.stop('SIGTERM')).code).toBe(0);
  });

  test('a server that starts before its network is announced once it has one', async ({ expect }) => {
    const { computer, start, visit } = await shopNetwork();
    await computer.ip('address del 192.168.77.20/24 dev eth0');
    const { greeting } = await start({}, '--lan');
    await computer.ip('address add 192.168.77.20/24 dev eth0');
    await expect.poll(() => visit(nameIn(greeting)), patiently).toMatchObject({ overOwnHttps: true });
  });
});
