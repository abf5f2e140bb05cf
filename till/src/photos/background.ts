import { backoffDelay } from '../sync/backoff';
import type { SyncEngine } from '../sync/engine';
import type { Till } from '../till';
import { removeUnusedPhotos, type PhotoFiles } from './photos';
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

  async function attempt() {
    queued = false;
    const missedBefore = missing.size;
    const failed = await transferPhotos(till, files, { signal, onArrival, missing }).then(
      () => false,
      () => true,
    );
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

  const unsubscribe = sync.status.subscribe((status, before) => {
    if (status.lastSyncAt !== before.lastSyncAt) enqueue();
  });
  return () => {
    stopping.abort();
    clearTimeout(retry);
    unsubscribe();
  };
}
