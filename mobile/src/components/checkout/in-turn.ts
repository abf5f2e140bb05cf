import { notifyError } from '@/stores/feedback';

let queue = Promise.resolve();

/** Runs after every scan that came before it, so that lines keep their order and none misses the sale. */
export function inTurn(step: () => Promise<void> | void): void {
  queue = queue.then(step).catch(notifyError);
}
