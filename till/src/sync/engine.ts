import type { PullAnswer } from '@point-sale/core/sync/api';
import { createStore } from 'zustand/vanilla';
import type { Till } from '../till';
import { backoffDelay } from './backoff';
import { requireCurrentServer, ServerOutdated } from './protocol';
import { readPullProgress, type PullProgress } from './pull-progress';
import { checkClock, type ClockWarning } from './clock';
import { Outage, ServerRefusal } from './http';
import { watchServer } from './live-updates';
import { countUnsynced } from './outbox';
import { pullChanges } from './pull';
import { pushPending } from './push';
import { finishRecovery } from './recovery';
import { startRound, type RoundOptions } from './round';

export interface SyncStatus {
  connection: 'connecting' | 'online' | 'offline' | 'error' | 'appOutdated' | 'serverOutdated' | 'signedOut';
  /** Why the connection is `error`, such as a full disk. */
  error: unknown;
  pending: number;
  failed: number;
  /** Changes still to come in the current pull. */
  remaining: number;
  /** How much of the current pull is done, from 0 to 1. It carries on after a restart. */
  progress: number;
  lastSyncAt: number | null;
  /** How far this tablet's clock is ahead of the server's. */
  clockError: number;
  clockWarning: ClockWarning | null;
}

export type SyncEngine = ReturnType<typeof startSync>;

async function runRound(till: Till, options: RoundOptions): Promise<void> {
  const round = startRound(till, options);
  try {
    await requireCurrentServer(round);
    // While recovering, what the server lost goes first: the outbox may build on it.
    if (!(await readPullProgress(round.db)).recovering) await pushPending(round);
    for (let progress; (progress = await pullChanges(round)).recovering;)
      await finishRecovery(round, progress);
  } finally {
    round.announce();
  }
}

/** Pushes and pulls once. Not for a till whose engine is running: that has `syncNow`. */
export const syncOnce = (till: Till, onPage?: (page: PullAnswer) => void) => runRound(till, { onPage });

function connectionAfter(error: unknown): SyncStatus['connection'] {
  if (error instanceof Outage) return 'offline';
  if (error instanceof ServerOutdated) return 'serverOutdated';
  const status = error instanceof ServerRefusal ? error.status : null;
  return status === 401 ? 'signedOut' : status === 426 ? 'appOutdated' : 'error';
}

const statusAt = ({ remaining, total, syncedAt }: PullProgress) => ({
  remaining,
  progress: remaining > 0 ? 1 - remaining / total : Number(syncedAt !== null),
  lastSyncAt: syncedAt,
});

/** Keeps the till in step with the server, in the background, until stopped. */
export function startSync(till: Till) {
  const status = createStore<SyncStatus>(() => ({
    connection: 'connecting',
    error: null,
    pending: 0,
    failed: 0,
    remaining: 0,
    progress: 0,
    lastSyncAt: null,
    clockError: 0,
    clockWarning: null,
  }));
  const { db } = till;
  const stopping = new AbortController();
  let running: Promise<void> | null = null;
  let wanted = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function readStatus() {
    const clockWarning = await checkClock(db, status.getState().clockError, till.device.now());
    status.setState({ clockWarning, ...statusAt(await readPullProgress(db)), ...(await countUnsynced(db)) });
  }
  const refreshStatus = () =>
    readStatus().catch((error: unknown) => status.setState({ connection: 'error', error }));

  async function attempt() {
    const wasFailing = failures > 0;
    try {
      await runRound(till, {
        signal: stopping.signal,
        onProgress() {
          failures = 0;
          status.setState({ connection: 'online' });
        },
        onPage: (_, progress, clockError) =>
          status.setState({ connection: 'online', clockError, ...statusAt(progress) }),
      });
      failures = 0;
      live.serverAnswered(wasFailing);
    } catch (error) {
      if (stopping.signal.aborted) return;
      wanted = false;
      retry = setTimeout(syncNow, backoffDelay(++failures));
      status.setState({ connection: connectionAfter(error), error });
    }
    await refreshStatus();
  }

  async function run() {
    while (wanted && !stopping.signal.aborted) {
      wanted = false;
      clearTimeout(retry);
      await attempt();
    }
    running = null;
  }

  /** Also while backing off: for when the network returns, or the user asks. */
  function syncNow(): Promise<void> {
    if (stopping.signal.aborted) return Promise.resolve();
    wanted = true;
    return (running ??= run());
  }
  const syncUnlessBackingOff = () => void (failures === 0 && syncNow());

  const live = watchServer(till, { onConnect: () => void syncNow(), onNews: syncUnlessBackingOff });
  const unsubscribe = till.subscribe(({ source }) => {
    void refreshStatus();
    if (source === 'local') syncUnlessBackingOff();
  });
  void refreshStatus();
  void syncNow();

  return {
    status,
    syncNow,
    /** Cuts short the call in progress. Nothing is lost: the next sync carries on from there. */
    async stop() {
      stopping.abort();
      clearTimeout(retry);
      live.stop();
      unsubscribe();
      await running;
    },
  };
}
