import type { PullAnswer } from '@point-sale/core/sync/api';
import { createStore } from 'zustand/vanilla';
import { subscribeInBackground } from '../log/background';
import type { Till } from '../till';
import { backoffDelay } from './backoff';
import { requireCurrentServer } from './protocol';
import { readPullProgress } from './pull-progress';
import { passOver } from './http';
import { watchServer } from './live-updates';
import { countUnsynced } from './outbox';
import { pullChanges } from './pull';
import { pushPending } from './push';
import { countUnrestored, finishRecovery } from './recovery';
import { startRound, type RoundOptions } from './round';
import { connectionAfter, statusAt, statusAtStart, type SyncStatus } from './status';

/** Weeks of a busy shop's sales, so that there is time to act. */
const LOW_ON_SPACE = 100 * 2 ** 20;

export type SyncEngine = ReturnType<typeof startSync>;

async function runRound(till: Till, options: RoundOptions): Promise<void> {
  const round = startRound(till, options);
  try {
    await requireCurrentServer(round);
    // While recovering, what the server lost goes first: the outbox may build on it.
    const { recovering } = await readPullProgress(round.db);
    // A log that has changed makes the pull start over. A server with no room for the push can still be read.
    const pushing = recovering ? null : pushPending(round).catch(passOver('logChanged'));
    await pushing?.catch(passOver('serverFull'));
    for (let progress; (progress = await pullChanges(round)).recovering;)
      await finishRecovery(round, progress).catch(passOver('logChanged'));
    await pushing;
  } finally {
    round.announce();
  }
}

/** Pushes and pulls once. Not for a till whose engine is running: that has `syncNow`. */
export const syncOnce = (till: Till, onPage?: (page: PullAnswer) => void) => runRound(till, { onPage });

/** Keeps the till in step with the server, in the background, until stopped. */
export function startSync(till: Till) {
  const status = createStore<SyncStatus>(() => statusAtStart);
  const { db } = till;
  const stopping = new AbortController();
  let running: Promise<void> | null = null;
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

  async function attempt() {
    const wasFailing = failures > 0;
    till.device.freeBytes().then(
      (free) => status.setState({ lowOnSpace: free < LOW_ON_SPACE }),
      () => {},
    );
    try {
      await runRound(till, {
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
      subscriptions.forEach((unsubscribe) => unsubscribe());
      await running;
    },
  };
}
