import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof seededRandom>;

export function seededRandom(seed: string) {
  let draws = 0;
  const draw = () => createHash('sha256').update(`${seed}:${draws++}`).digest();
  /** In [0, 1). */
  const next = () => draw().readUInt32BE() / 2 ** 32;
  const below = (limit: number) => Math.floor(next() * limit);
  const pick = <T>(items: readonly T[]): T | undefined => items[below(items.length)];
  return {
    next,
    below,
    pick,
    chance: (odds: number) => next() < odds,
    /** Up to 32 bytes. */
    bytes: (count: number) => draw().subarray(0, count),
    weighted<T>(choices: readonly (readonly [weight: number, choice: T])[]): T {
      let left = next() * choices.reduce((sum, [weight]) => sum + weight, 0);
      const chosen = choices.find(([weight]) => (left -= weight) < 0);
      if (!chosen) throw new Error('There is nothing to choose from.');
      return chosen[1];
    },
  };
}
