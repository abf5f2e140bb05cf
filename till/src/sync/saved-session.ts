import type { Device } from '../ports';
import type { Session } from '../till';

const SESSION = 'session';
const LAST_TABLET = 'lastTabletId';

export async function saveSession(device: Device, session: Session): Promise<void> {
  await device.secrets.set(LAST_TABLET, session.tabletId);
  await device.secrets.set(SESSION, JSON.stringify(session));
}

export const readSession = async (device: Device) =>
  JSON.parse((await device.secrets.get(SESSION)) ?? 'null') as Session | null;

export const removeSession = (device: Device) => device.secrets.remove(SESSION);

/** It outlives a sign-out, so that the server can retire this device's old entry. */
export const lastTabletId = (device: Device) => device.secrets.get(LAST_TABLET);
