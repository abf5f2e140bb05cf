import axios, { AxiosError } from 'axios';
import { expect, onTestFinished, test } from 'vitest';
import { followInvitation, readInvitation } from '../src/access/invitation';
import { realServer } from './support/server';

const { newShop, url } = realServer();
const ADDRESS = 'http://192.168.1.20:8080';
const NAME = 'http://point-sale-3fa91c.local:8080';
const TILL = 'https://point-sale-3fa91c.local:8443';
const SECURE_ADDRESS = 'https://192.168.1.20:8443';
const PROXY = 'https://shop.example.com';

const details = (fingerprint = 'AA') => ({ networkUrl: ADDRESS, https: { tillUrl: TILL, fingerprint } });

/** From now on no call leaves this process: only these addresses answer, each with its details. */
function onNetwork(answers) {
  const { adapter } = axios.defaults;
  onTestFinished(() => void (axios.defaults.adapter = adapter));
  axios.defaults.adapter = async (config) => {
    const answer = answers[config.baseURL];
    if (!answer) throw new AxiosError('Network Error');
    return { status: 200, data: { ...answer, overOwnHttps: config.baseURL === TILL }, config };
  };
}

test('a server on loopback invites nobody', async () => {
  expect(await readInvitation((await newShop()).owner)).toEqual({ setupUrl: null, fingerprint: null });
  expect(await followInvitation(`${url()}/setup`)).toBe(url());
});

test.each([
  ['http://localhost:8080', ADDRESS, 'AA'],
  [TILL, ADDRESS, 'AA'],
  [NAME, ADDRESS, 'AA'],
  ['http://10.0.0.7:9000', 'http://10.0.0.7:9000', 'AA'],
  [PROXY, PROXY, null],
])('a tablet that came by %s sends the next to %s', async (serverUrl, origin, fingerprint) => {
  const { owner } = await newShop();
  owner.till.session = { ...owner.till.session, serverUrl };
  onNetwork({ [serverUrl]: details() });
  expect(await readInvitation(owner)).toEqual({ setupUrl: `${origin}/setup`, fingerprint });
});

test.each([
  ['trusts the authority', { [TILL]: details(), [NAME]: details() }, TILL],
  ['finds another server at the name', { [TILL]: details('BB') }, SECURE_ADDRESS],
  ['finds no .local names', {}, SECURE_ADDRESS],
])('a tablet that scans the code and %s takes the most lasting address', async (_, answers, taken) => {
  onNetwork({ [ADDRESS]: details(), [SECURE_ADDRESS]: details(), ...answers });
  expect(await followInvitation(`${ADDRESS}/setup`)).toBe(taken);
});

test('a tablet that does not trust the authority yet is sent to the setup page, and not to plain HTTP', async () => {
  onNetwork({ [ADDRESS]: details(), [NAME]: details() });
  await expect(followInvitation(`${ADDRESS}/setup`)).rejects.toThrow(`First open ${ADDRESS}/setup`);
});

test('another kind of code is refused, and a server that is out of reach is named as that', async () => {
  onNetwork({});
  for (const code of ['2000000000015', 'https://shop.example.com/menu', 'http://shop.example.com/setup'])
    await expect(followInvitation(code)).rejects.toMatchObject({ code: 'notSetupCode' });
  await expect(followInvitation(`${ADDRESS}/setup`)).rejects.toMatchObject({ code: 'outage' });
});
