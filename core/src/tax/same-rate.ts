import type { AppliedRate } from './schemas';

type Compared = Omit<AppliedRate, 'inclusive'>;

/** Whether they tax alike under the same names, in the price or on top of it. */
export const isSameRate = (a: Compared, b: Compared) =>
  a.id === b.id &&
  a.name === b.name &&
  a.kind === b.kind &&
  a.parts.length === b.parts.length &&
  a.parts.every(({ name, pct, taxId }, place) => {
    const other = b.parts[place];
    return name === other?.name && pct === other.pct && taxId === other.taxId;
  });
