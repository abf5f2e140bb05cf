import { signInAnswer, type LoginRequest, type RegisterRequest } from '@point-sale/core/access/api';
import type { Device } from '../ports';
import { callServer, createHttp } from '../sync/http';
import { lastTabletId, readSession, removeSession } from '../sync/saved-session';

export const hasSession = async (device: Device) => (await readSession(device)) !== null;

/** The database stays, with whatever is unsynced, for the next sign-in. */
export const forgetSession = (device: Device) => removeSession(device);

async function startSession(serverUrl: string, path: string, data: LoginRequest | RegisterRequest) {
  const answer = await callServer(createHttp(serverUrl), { method: 'POST', url: path, data }, signInAnswer);
  return { ...answer, serverUrl, email: data.email };
}

export const registerBusiness = (serverUrl: string, request: RegisterRequest) =>
  startSession(serverUrl, '/auth/register', request);

export async function logIn(device: Device, serverUrl: string, request: LoginRequest) {
  const previousTabletId = (await lastTabletId(device)) ?? undefined;
  return startSession(serverUrl, '/auth/login', { ...request, previousTabletId });
}
