import type { PulledPage } from '@point-sale/core/sync/page-text';
import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { sliceSize } from '../log/slices';
import type { Till } from '../till';
import type { PullProgress } from './pull-progress';
import { serverOf } from './client';

/** Each announcement makes the screens read again, so a long sync makes few. */
const ANNOUNCE_EVERY = 5000;
/** Changes per call. Calls start small and grow, so that even a poor connection gets something through. */
const CALL = { first: 100, growth: 10 };

export interface RoundOptions {
  signal?: AbortSignal;
  onPage?: (page: PulledPage, progress: PullProgress) => void;
  /** Something was settled or received, even if the round fails later. */
  onProgress?: () => void;
}

export type Round = ReturnType<typeof startRound>;

/** What the steps of one sync share. */
export function startRound(till: Till, { signal, onPage, onProgress }: RoundOptions) {
  let announcedAt = performance.now();
  let unannounced = false;

  function announce() {
    if (unannounced) till.announce('sync');
    unannounced = false;
    announcedAt = performance.now();
  }

  return {
    db: till.db,
    till,
    onPage,
    announce,
    call: <T extends z.ZodType>(request: AxiosRequestConfig, answer: T) =>
      serverOf(till)({ ...request, signal }, answer),
    /** How many changes the call after `calls` earlier ones should carry. */
    callSize: (calls: number, most: number) =>
      Math.min(CALL.first * CALL.growth ** calls, Math.max(sliceSize(till), CALL.first), most),
    /** `quietly` leaves the announcement to the end of the round. */
    noteChanges({ quietly = false, isProgress = true } = {}) {
      unannounced = true;
      if (isProgress) onProgress?.();
      if (!quietly && performance.now() - announcedAt > ANNOUNCE_EVERY) announce();
    },
  };
}

/** Like `Promise.all`, but when one fails it lets the other end first, so that nothing outlives the round. */
export async function together<A, B>(first: Promise<A>, second: Promise<B> | B): Promise<[A, B]> {
  await Promise.allSettled([first, second]);
  return [await first, await second];
}
