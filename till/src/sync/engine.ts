import { createStore } from 'zustand/vanilla';
import { subscribeInBackground } from '../log/background';
import type { Till } from '../till';
import { backoffDelay } from './backoff';
import { requireCurrentServer } from './protocol';
import { readPullProgress, type PullProgress } from './pull-progress';
import { passOver } from './http';
import { watchServer } from './live-updates';
import { changesIn, countUnsynced } from './outbox';
import { pullChanges, pullHistory } from './pull';
import { pushPending } from './push';
import { countUnrestored, finishRecovery } from './recovery';
import { startRound, type Round, type RoundOptions } from './round';
import { connectionAfter, statusAt, statusAtStart, type SyncStatus } from './status';

/** Weeks of a busy shop's sales, so that there is time to act. */
const LOW_ON_SPACE = 100 * 2 ** 20;

export type SyncEngine = ReturnType<typeof createSync>;

async function pushAny(round: Round): Promise<void> {
  if (!(await changesIn(round.db, 'pending').select('position').limit(1).executeTakeFirst())) return;
  await requireCurrentServer(round);
  await pushPending(round);
}

/** Sends what is pending and pulls what is new. Returns whether history is still owed. */
async function exchange(round: Round): Promise<boolean> {
  // While recovering, what the server lost goes first: the outbox may build on it.
  const { recovering } = await readPullProgress(round.db);
  // A log that has changed makes the pull start over. A server with no room for the push can still be read.
  const pushing = recovering ? null : pushAny(round).catch(passOver('logChanged'));
  await pushing?.catch(passOver('serverFull'));
  let progress: PullProgress;
  while ((progress = await pullChanges(round)).recovering) {
    // Only the whole log shows what the server lacks.
    if (progress.history > 0) await pullHistory(round);
    else await finishRecovery(round, progress).catch(passOver('logChanged'));
  }
  await pushing;
  return progress.history > 0;
}

function inRound<T>(till: Till, options: RoundOptions, work: (round: Round) => Promise<T>): Promise<T> {
  const round = startRound(till, options);
  return work(round).finally(round.announce);
}

/** Pushes and pulls once, history too. Not for a till whose engine is running: that has `syncNow`. */
export const syncOnce = (till: Till, onPage?: RoundOptions['onPage']) =>
  inRound(till, { onPage }, async (round) => {
    while (await exchange(round)) await pullHistory(round);
  });

/** Keeps the till in step with the server, in the background, from `start` until `stop`. */
export function createSync(till: Till) {
  const status = createStore<SyncStatus>(() => statusAtStart);
  const { db } = till;
  const stopping = new AbortController();
  let running: Promise<void> | null = null;
  let fetchingHistory: Promise<void> | undefined;
  let live: ReturnType<typeof watchServer> | undefined;
  let wanted = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function readStatus() {
    const progress = await readPullProgress(db);
    const unrestored = progress.recovering ? 0 : await countUnrestored(db);
    status.setState({
      unrestored,
      ...statusAt(progress),
      ...(await countUnsynced(db)),
      ...till.clock.status(),
    });
  }
  const refreshStatus = () =>
    readStatus().catch((error: unknown) => status.setState({ connection: 'error', error }));

  const options: RoundOptions = {
    signal: stopping.signal,
    onProgress() {
      failures = 0;
      status.setState({ connection: 'online' });
    },
    onPage: ({ failedElsewhere }, progress) =>
      status.setState({
        connection: 'online',
        failedElsewhere,
        ...statusAt(progress),
        ...till.clock.status(),
      }),
  };

  /** Null if it failed, and will be tried again. */
  async function attempt<T>(work: (round: Round) => Promise<T>): Promise<T | null> {
    const wasFailing = failures > 0;
    let outcome: T | null = null;
    till.device.freeBytes().then(
      (free) => status.setState({ lowOnSpace: free < LOW_ON_SPACE }),
      () => {},
    );
    try {
      outcome = await inRound(till, options, work);
      failures = 0;
      live?.serverAnswered(wasFailing);
    } catch (error) {
      if (stopping.signal.aborted) return null;
      wanted = false;
      retry = setTimeout(syncNow, backoffDelay(++failures));
      status.setState({ connection: connectionAfter(error), error });
    }
    await refreshStatus();
    return outcome;
  }

  /** Nobody waits for history, and it stops for each sync that is wanted. The sync after it starts it again. */
  async function fetchHistory() {
    if (await attempt((round) => pullHistory(round, () => wanted))) void syncNow();
  }

  async function run() {
    await fetchingHistory;
    let owesHistory: boolean | null = null;
    while (wanted && !stopping.signal.aborted) {
      wanted = false;
      clearTimeout(retry);
      owesHistory = await attempt(exchange);
    }
    running = null;
    if (owesHistory && !stopping.signal.aborted) fetchingHistory = fetchHistory();
  }

  /** Also while backing off: for when the network returns, or the user asks. It does not wait for history. */
  function syncNow(): Promise<void> {
    if (!live || stopping.signal.aborted) return Promise.resolve();
    wanted = true;
    return (running ??= run());
  }
  const syncUnlessBackingOff = () => void (failures === 0 && syncNow());

  const subscriptions = [
    // Counting takes a moment, in which the screen must not say "Synced".
    till.subscribe(({ source, changed }) => {
      if (source === 'local' && changed.includes('changes'))
        status.setState(({ pending }) => ({ pending: pending || 1 }));
    }),
    subscribeInBackground(till, ({ source }) => {
      void refreshStatus();
      if (source === 'local') syncUnlessBackingOff();
    }),
  ];

  return {
    status,
    syncNow,
    start() {
      if (stopping.signal.aborted) return;
      live = watchServer(till, { onConnect: () => void syncNow(), onNews: syncUnlessBackingOff });
      void refreshStatus();
      void syncNow();
    },
    /** Cuts short the call in progress. Nothing is lost: the next sync carries on from there. */
    async stop() {
      stopping.abort();
      clearTimeout(retry);
      live?.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await running;
      await fetchingHistory;
    },
  };
}

export function startSync(till: Till): SyncEngine {
  const sync = createSync(till);
  sync.start();
  return sync;
}
