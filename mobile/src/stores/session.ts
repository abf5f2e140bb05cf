import type { UserPassword } from '@point-sale/core/access/api';
import { endServerSession } from '@point-sale/till/access/accounts';
import { keepLockoutsRunning } from '@point-sale/till/access/attempts';
import { eraseAllButUnsent, isMarkedLost } from '@point-sale/till/access/erase';
import { forgetSession, hasSession } from '@point-sale/till/access/session';
import { adoptSession, resumeSession } from '@point-sale/till/open-till';
import { createSync, SCREEN_FIRST, type SyncEngine } from '@point-sale/till/syncing/status';
import { keepTabletDescribed } from '@point-sale/till/syncing/tablets';
import type { Session, Till } from '@point-sale/till/till';
import { create } from 'zustand';
import { startStockNotifications } from '@/components/alerts/stock-notifications';
import { readGateAhead } from '@/components/lock/gate';
import { startPhotos } from '@/components/photos/photo-library';
import { noteActivity } from '@/lib/activity';
import { loadFonts } from '@/lib/fonts';
import { refreshQueriesWith } from '@/lib/query-client';
import { device, deviceModel } from '@/platform/device';
import { onceHostIsPrepared, onReturnToApp, prepareHost } from '@/platform/host';
import { onNetworkChange } from '@/platform/network';
import { openPhotos } from '@/platform/photos';
import { loadPreferences, savePreferences } from './preferences';
import { hasUnsaved } from './unsaved';

export interface OpenTill {
  till: Till;
  sync: SyncEngine;
  close: (options?: { erase: boolean }) => Promise<void>;
}

interface SessionState {
  started: boolean;
  /** A saved session has been found, and its till is opening. */
  resuming: boolean;
  startError: unknown;
  /** While an older version's data is being brought up to date, how much is done, from 0 to 1. */
  upgraded: number | null;
  /** Null while signed out. */
  open: OpenTill | null;
  /** The server ended the last session; nobody here chose to sign out. */
  expired: boolean;
  /** Who last unlocked. It outlasts an idle lock, so that they can carry on where they were. */
  userId: string | null;
  /** The store that this user has switched to. The lock screen, and the next user, stay with the tablet's own. */
  visitedStoreId: string | null;
  locked: boolean;
  /** The user has given their PIN, and the till stays locked until it is told the time. */
  askingTime: boolean;
  /** The account's password was just typed, which is enough to choose its user's PIN. */
  passwordProven: boolean;
  /** Someone has given their password, and is choosing a new PIN. */
  pinReset: UserPassword | null;
}

const lockedOut = {
  userId: null,
  visitedStoreId: null,
  locked: true,
  askingTime: false,
  passwordProven: false,
  pinReset: null,
};

export const useSession = create<SessionState>(() => ({
  started: false,
  resuming: false,
  upgraded: null,
  startError: null,
  open: null,
  expired: false,
  ...lockedOut,
}));

function startBackgroundWork(till: Till, sync: SyncEngine) {
  const syncNow = () => void sync.syncNow();
  sync.start();
  return [
    startPhotos(till, sync),
    startStockNotifications(till, sync),
    onNetworkChange(syncNow),
    onReturnToApp(syncNow),
    keepLockoutsRunning(till),
    keepTabletDescribed(till, sync, deviceModel),
    sync.status.subscribe(
      ({ connection, error }) =>
        connection === 'signedOut' && void signOut({ expired: true, erase: isMarkedLost(error) }),
    ),
  ];
}

/** With a `delay`, the first screen has the thread and the database to itself for that long. */
function run(till: Till, delay?: number): OpenTill {
  const sync = createSync(till);
  const subscriptions = [refreshQueriesWith(till)];
  const waiting = setTimeout(() => subscriptions.push(...startBackgroundWork(till, sync)), delay);
  async function close({ erase } = { erase: false }) {
    clearTimeout(waiting);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    await sync.stop();
    try {
      if (erase) await eraseAllButUnsent(till, openPhotos(till.session.businessId));
    } finally {
      await till.db.destroy();
    }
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
    const host = prepareHost();
    const fonts = new Promise((done) => onceHostIsPrepared(() => done(loadFonts())));
    await Promise.all([host, loadPreferences()]);
    const [till] = await Promise.all([
      showingUpgrade((onUpgrade) => resumeSession(device, onUpgrade)),
      hasSession(device).then((resuming) => useSession.setState({ resuming })),
      fonts,
    ]);
    if (till) await readGateAhead(till);
    useSession.setState({
      started: true,
      resuming: false,
      startError: null,
      open: till && run(till, SCREEN_FIRST),
    });
  } catch (startError) {
    useSession.setState({ resuming: false, startError });
  }
}

let closing: Promise<void> | undefined;

/** Unsynced changes stay in the database, and are sent after the next sign-in. */
export async function signOut({ expired = false, erase = false } = {}): Promise<void> {
  const { open } = useSession.getState();
  if (!open) return;
  if (erase) void savePreferences({ email: '' });
  useSession.setState({ open: null, expired, ...lockedOut });
  // The session goes last, so that an erasure which is cut short is ordered again at the next start.
  await (closing = open.close({ erase }).then(() => forgetSession(device)));
}

/** Also takes the tablet off the owner's list, if the server can be reached. */
export async function signOutByHand(): Promise<void> {
  const { open } = useSession.getState();
  if (!open) return;
  await open.sync.stop();
  await endServerSession(open.till);
  await signOut();
}

export async function signIn(session: Session): Promise<void> {
  await signOut();
  await Promise.allSettled([closing]);
  const open = run(await showingUpgrade((onUpgrade) => adoptSession(device, session, onUpgrade)));
  noteActivity();
  useSession.setState({ open, expired: false, ...lockedOut, passwordProven: true });
}

export function unlock(userId: string): void {
  noteActivity();
  const { open, ...before } = useSession.getState();
  const clock = open?.till.clock.status();
  const askingTime = clock?.clockWarning === 'doubted';
  if (askingTime) open?.sync.status.setState(clock);
  const visitedStoreId = userId === before.userId ? before.visitedStoreId : null;
  useSession.setState({ ...lockedOut, userId, visitedStoreId, askingTime, locked: askingTime });
}

export const startPinReset = (pinReset: UserPassword) => useSession.setState({ pinReset });

export const visitStore = (visitedStoreId: string) => useSession.setState({ visitedStoreId });

/** Hands the till to the next person. */
export const lock = () => useSession.setState(lockedOut);

export const lockForIdleness = () =>
  useSession.setState(({ userId, visitedStoreId }) => ({ ...lockedOut, userId, visitedStoreId }));

/** Asks no question, since the user may be walking away: a half-typed form waits for them as after an idle lock. */
export const lockByHand = () => (hasUnsaved() ? lockForIdleness() : lock());
