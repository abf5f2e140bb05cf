import { backoffDelay } from '../sync/backoff';
import type { SyncEngine } from '../sync/engine';
import type { Till } from '../till';
import { countUnsentPhotos, removeUnusedPhotos, type PhotoFiles } from './photos';
import { transferPhotos, type TransferOptions } from './transfer';

/** Moves photos after each sync of the records, in calls of their own, until stopped. */
export function startPhotoTransfer(
  till: Till,
  sync: SyncEngine,
  files: PhotoFiles,
  onArrival?: TransferOptions['onArrival'],
): () => void {
  const stopping = new AbortController();
  const { signal } = stopping;
  const missing = new Set<string>();
  // Whatever cannot be removed now is tried again at the next start.
  let queue = removeUnusedPhotos(till.db, files).catch(() => {});
  let queued = false;
  let retries = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  const showUnsent = () =>
    countUnsentPhotos(till.db).then(
      (unsentPhotos) => sync.status.setState({ unsentPhotos }),
      (photoError: unknown) => sync.status.setState({ photoError }),
    );

  async function attempt() {
    queued = false;
    const missedBefore = missing.size;
    const photoError = await transferPhotos(till, files, { signal, onArrival, missing }).then(
      () => null,
      (error: unknown) => error,
    );
    if (signal.aborted) return;
    sync.status.setState({ photoError });
    const failed = photoError !== null;
    if (failed || sync.status.getState().unsentPhotos > 0) await showUnsent();
    if (!failed && missing.size === 0) retries = 0;
    // A record often arrives just ahead of its photo, so a newly missed one does not sit out an old wait.
    if (missedBefore > 0 && missing.size > missedBefore) retries = 0;
    else if (!failed && missing.size === missedBefore) return;
    clearTimeout(retry);
    if (!signal.aborted) retry = setTimeout(askAgain, backoffDelay(++retries));
  }

  function enqueue() {
    if (!queued) queue = queue.then(attempt);
    queued = true;
  }

  function askAgain() {
    missing.clear();
    enqueue();
  }

  const subscriptions = [
    sync.status.subscribe((status, before) => {
      if (status.recovering && !before.recovering) void showUnsent();
      if (status.lastSyncAt !== before.lastSyncAt || status.pending < before.pending) enqueue();
    }),
    till.subscribe(
      ({ source, changed }) => source === 'local' && changed.includes('catalog') && void showUnsent(),
    ),
  ];
  void showUnsent();
  return () => {
    stopping.abort();
    clearTimeout(retry);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
