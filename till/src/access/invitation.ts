import { setupDetails } from '@point-sale/core/access/setup';
import { Refusal } from '@point-sale/core/refusal';
import { topics } from '../log/news';
import { requirePermission, type Operator } from '../operations/operator';
import { callServer, createHttp } from '../sync/http';
import { serverAddress } from './server-address';

const SETUP_CODE = /^https?:\/\/\S+\/setup$/;
const LOOPBACK = /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])([:/]|$)/i;
/** A name that nobody answers to can take much longer to fail. */
const PATIENCE = 4000;

const readDetails = (serverUrl: string) =>
  callServer(createHttp(serverUrl), { url: '/setup/details', timeout: PATIENCE }, setupDetails);

/** What brings another tablet to this server. `setupUrl` is null where none could reach it. This needs a connection. */
export async function readInvitation(operator: Operator) {
  await requirePermission(operator, 'manageSettings');
  const { serverUrl } = operator.till.session;
  const { networkUrl, https, overOwnHttps } = await readDetails(serverUrl);
  // The way that this tablet came is best, as it may lead through a proxy, unless a new tablet cannot take it.
  const byOwnName = !!https && new URL(https.tillUrl).hostname === new URL(serverUrl).hostname;
  const url = overOwnHttps || byOwnName || LOOPBACK.test(serverUrl) ? networkUrl : serverUrl;
  const needsAuthority = https && url?.startsWith('http:');
  return { setupUrl: url && `${url}/setup`, fingerprint: needsAuthority ? https.fingerprint : null };
}
readInvitation.reads = topics();

/**
 * The server address for a scanned setup code. The server's name outlasts the address in the code, so it is taken
 * where this tablet can find it. A server that has HTTPS is never taken without it, since passwords follow.
 */
export async function followInvitation(code: string): Promise<string> {
  const { data: scanned } = serverAddress.safeParse(SETUP_CODE.test(code) && code);
  if (!scanned)
    throw new Refusal('notSetupCode', 'That is not a setup code. Scan the one that the server shows.');
  const { https } = await readDetails(scanned);
  if (!https || scanned.startsWith('https:')) return scanned;

  const secure = [
    https.tillUrl,
    https.tillUrl.replace(new URL(https.tillUrl).hostname, new URL(scanned).hostname),
  ];
  const answers = await Promise.all(secure.map((url) => readDetails(url).catch(() => null)));
  const trusted = secure.find((_, index) => answers[index]?.https?.fingerprint === https.fingerprint);
  if (trusted) return trusted;
  throw new Refusal(
    'untrusted',
    "First open {{page}} in this tablet's browser and install the shop's certificate. Then scan the code again.",
    { page: code },
  );
}
