import { forgetSession } from '@point-sale/till/access/session';
import { adoptSession, resumeSession } from '@point-sale/till/open-till';
import { startSync, type SyncEngine } from '@point-sale/till/syncing/status';
import type { Session, Till } from '@point-sale/till/till';
import { create } from 'zustand';
import { startStockNotifications } from '@/components/alerts/stock-notifications';
import { startPhotos } from '@/components/photos/photo-library';
import { noteActivity } from '@/lib/activity';
import { refreshQueriesWith } from '@/lib/query-client';
import { device } from '@/platform/device';
import { onReturnToApp, prepareHost } from '@/platform/host';
import { onNetworkChange } from '@/platform/network';
import { loadPreferences } from './preferences';
import { hasUnsaved } from './unsaved';

export interface OpenTill {
  till: Till;
  sync: SyncEngine;
  close: () => Promise<void>;
}

interface SessionState {
  started: boolean;
  startError: unknown;
  /** While an older version's data is being brought up to date, how much is done, from 0 to 1. */
  upgraded: number | null;
  /** Null while signed out. */
  open: OpenTill | null;
  /** The server ended the last session; nobody here chose to sign out. */
  expired: boolean;
  /** Who last unlocked. It outlasts an idle lock, so that they can carry on where they were. */
  userId: string | null;
  locked: boolean;
  /** The account's password was just typed, which is enough to choose its user's PIN. */
  passwordProven: boolean;
  /** The user said that they forgot their PIN. */
  resettingPin: boolean;
}

const lockedOut = { userId: null, locked: true, passwordProven: false, resettingPin: false };

export const useSession = create<SessionState>(() => ({
  started: false,
  upgraded: null,
  startError: null,
  open: null,
  expired: false,
  ...lockedOut,
}));

function run(till: Till): OpenTill {
  const sync = startSync(till);
  const syncNow = () => void sync.syncNow();
  const subscriptions = [
    refreshQueriesWith(till),
    startPhotos(till, sync),
    startStockNotifications(till, sync),
    onNetworkChange(syncNow),
    onReturnToApp(syncNow),
    sync.status.subscribe(({ connection }) => connection === 'signedOut' && void signOut({ expired: true })),
  ];
  async function close() {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    await sync.stop();
    await till.db.destroy();
  }
  return { till, sync, close };
}

/** Shows the progress of an upgrade, if opening the till needs one. */
const showingUpgrade = <Opened>(open: (onUpgrade: (upgraded: number) => void) => Promise<Opened>) =>
  open((upgraded) => useSession.setState({ upgraded })).finally(() =>
    useSession.setState({ upgraded: null }),
  );

export async function startApp(): Promise<void> {
  try {
    await Promise.all([prepareHost(), loadPreferences()]);
    const till = await showingUpgrade((onUpgrade) => resumeSession(device, onUpgrade));
    useSession.setState({ started: true, startError: null, open: till && run(till) });
  } catch (startError) {
    useSession.setState({ startError });
  }
}

let closing: Promise<void> | undefined;

/** Unsynced changes stay in the database, and are sent after the next sign-in. */
export async function signOut({ expired = false } = {}): Promise<void> {
  const { open } = useSession.getState();
  if (!open) return;
  useSession.setState({ open: null, expired, ...lockedOut });
  await (closing = open.close().then(() => forgetSession(device)));
}

export async function signIn(session: Session, { resettingPin = false } = {}): Promise<void> {
  await signOut();
  await closing;
  const open = run(await showingUpgrade((onUpgrade) => adoptSession(device, session, onUpgrade)));
  noteActivity();
  useSession.setState({ open, expired: false, ...lockedOut, passwordProven: true, resettingPin });
}

export function unlock(userId: string): void {
  noteActivity();
  useSession.setState({ ...lockedOut, userId, locked: false });
}

/** Hands the till to the next person. */
export const lock = () => useSession.setState(lockedOut);

export const lockForIdleness = () => useSession.setState(({ userId }) => ({ ...lockedOut, userId }));

/** Asks no question, since the user may be walking away: a half-typed form waits for them as after an idle lock. */
export const lockByHand = () => (hasUnsaved() ? lockForIdleness() : lock());
