import { groupBy } from '../collections';
import type { AppliedRate } from '../tax/schemas';
import { taxOfPart, type TaxList } from '../tax/taxes';

/** The taxes that these lines' rates charge, each with the names that its parts have there. */
export function taxesOn(list: TaxList, lines: readonly { rate: AppliedRate | null }[]) {
  const parts = lines.flatMap(({ rate }) =>
    (rate?.parts ?? []).flatMap((part) =>
      rate && part.pct > 0 ? { tax: taxOfPart(list, rate, part), name: part.name } : [],
    ),
  );
  return [...groupBy(parts, ({ tax }) => tax.id)].map(([id, group]) => ({
    id,
    name: group[0]?.tax.name ?? id,
    names: [...new Set(group.map(({ name }) => name))],
  }));
}
