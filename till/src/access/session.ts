import {
  signInAnswer,
  type LoginRequest,
  type RegisterRequest,
  type SignInAnswer,
} from '@point-sale/core/access/api';
import { localValue } from '../database/local-values';
import type { Device } from '../ports';
import { callServer, createHttp } from '../sync/http';
import { openTill, type Till } from '../till';

/** Lives only in secure storage. */
export interface Session extends SignInAnswer {
  serverUrl: string;
  email: string;
}

const SESSION = 'session';
const LAST_TABLET = 'lastTabletId';
const signedInAs = localValue<string>('tabletId');

export const saveSession = (device: Device, session: Session) =>
  device.secrets.set(SESSION, JSON.stringify(session));

/** The database stays, with whatever is unsynced, for the next sign-in. */
export const forgetSession = (device: Device) => device.secrets.remove(SESSION);

async function startSession(serverUrl: string, path: string, data: LoginRequest | RegisterRequest) {
  const answer = await callServer(createHttp(serverUrl), { method: 'POST', url: path, data }, signInAnswer);
  return { ...answer, serverUrl, email: data.email };
}

export const registerBusiness = (serverUrl: string, request: RegisterRequest) =>
  startSession(serverUrl, '/auth/register', request);

export async function logIn(device: Device, serverUrl: string, request: LoginRequest) {
  const previousTabletId = (await device.secrets.get(LAST_TABLET)) ?? undefined;
  return startSession(serverUrl, '/auth/login', { ...request, previousTabletId });
}

/** Opens the till for a session that the server has just granted, and remembers it. */
export async function adoptSession(device: Device, session: Session): Promise<Till> {
  const till = await openTill(device, session);
  await signedInAs.write(till.db, session.tabletId);
  await device.secrets.set(LAST_TABLET, session.tabletId);
  await saveSession(device, session);
  return till;
}

export async function resumeSession(device: Device): Promise<Till | null> {
  const saved = await device.secrets.get(SESSION);
  if (!saved) return null;
  const till = await openTill(device, JSON.parse(saved) as Session);
  if ((await signedInAs.read(till.db)) === till.session.tabletId) return till;
  // Secure storage can outlive a reinstall. With a new database, the old letters would repeat numbers.
  await till.db.destroy();
  await forgetSession(device);
  return null;
}
