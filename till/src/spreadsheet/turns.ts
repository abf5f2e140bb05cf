import { sleep } from '../sleep';

const ITEMS_PER_TURN = 1000;

/** Called with how much is done, from 0 to 1. */
export type Progress = (done: number) => void;

/** Works through a long list a slice at a time, and lets the till run in between. */
export async function inTurns<T>(items: readonly T[], work: (slice: T[]) => unknown, onProgress?: Progress) {
  for (let start = 0; start < items.length; start += ITEMS_PER_TURN) {
    await work(items.slice(start, start + ITEMS_PER_TURN));
    onProgress?.(Math.min((start + ITEMS_PER_TURN) / items.length, 1));
    await sleep();
  }
}
