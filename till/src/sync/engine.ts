import type { PullAnswer } from '@point-sale/core/sync/api';
import { createStore } from 'zustand/vanilla';
import type { Till } from '../till';
import { backoffDelay } from './backoff';
import { Outage, ServerRefusal } from './http';
import { watchServer } from './live-updates';
import { countUnsynced } from './outbox';
import { pullChanges } from './pull';
import { pushPending } from './push';

export interface SyncStatus {
  connection: 'connecting' | 'online' | 'offline' | 'error' | 'outdated' | 'signedOut';
  pending: number;
  failed: number;
  /** Changes still to come in the current pull. */
  remaining: number;
  lastSyncAt: number | null;
  /** How far this tablet's clock is ahead of the server's. */
  clockError: number;
}

export type SyncEngine = ReturnType<typeof startSync>;

export async function syncOnce(till: Till, onPage?: (page: PullAnswer) => void): Promise<void> {
  await pushPending(till);
  await pullChanges(till, onPage);
}

function connectionAfter(error: unknown): SyncStatus['connection'] {
  if (error instanceof Outage) return 'offline';
  const status = error instanceof ServerRefusal ? error.status : null;
  return status === 401 ? 'signedOut' : status === 426 ? 'outdated' : 'error';
}

/** Keeps the till in step with the server, in the background, until stopped. */
export function startSync(till: Till) {
  const status = createStore<SyncStatus>(() => ({
    connection: 'connecting',
    pending: 0,
    failed: 0,
    remaining: 0,
    lastSyncAt: null,
    clockError: 0,
  }));
  let running: Promise<void> | null = null;
  let wanted = false;
  let stopped = false;
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const recount = () => countUnsynced(till.db).then(status.setState, () => {});
  const onPage = ({ remaining, serverTime }: PullAnswer) =>
    status.setState({ remaining, clockError: till.device.now() - serverTime });

  async function run() {
    while (wanted && !stopped) {
      wanted = false;
      clearTimeout(retry);
      try {
        await syncOnce(till, onPage);
        failures = 0;
        status.setState({ connection: 'online', lastSyncAt: till.device.now() });
        if (!stopped) live.reconnectIfDown();
      } catch (error) {
        status.setState({ connection: connectionAfter(error) });
        if (!stopped) retry = setTimeout(syncNow, backoffDelay(++failures));
      }
    }
    running = null;
  }

  /** Also while backing off: for when the network returns, or the user asks. */
  function syncNow(): Promise<void> {
    if (stopped) return Promise.resolve();
    wanted = true;
    return (running ??= run());
  }

  const live = watchServer(till, () => void syncNow());
  const unsubscribe = till.subscribe((source) => {
    void recount();
    if (source === 'local' && failures === 0) void syncNow();
  });
  void recount();
  void syncNow();

  return {
    status,
    syncNow,
    async stop() {
      stopped = true;
      clearTimeout(retry);
      live.stop();
      unsubscribe();
      await running;
    },
  };
}
