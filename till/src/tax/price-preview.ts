import type { Product } from '@point-sale/core/catalog/schemas';
import { byId, groupBy } from '@point-sale/core/collections';
import { sumBy } from '@point-sale/core/money/arithmetic';
import { priceBreakdown } from '@point-sale/core/tax/breakdown';
import type { AppliedRate } from '@point-sale/core/tax/schemas';
import { listStores } from '../business/stores';
import { anyOf } from '../database/bulk';
import type { Database } from '../database/tables';
import { requirePermission, type Operator } from '../operations/operator';
import { proposedRates, type Edit, type Proposal } from './proposal';
import { readRateRecords, storeRates } from './rate-book';
import { countProductGroups, type ProductGroup } from './usage';

const MOST_EXAMPLES = 4;

/** With `edits`, only those products, which are all given the same category and rate. */
type Group = ProductGroup & { edits?: Edit<'product'>[] };
type Moved = Group & { before: AppliedRate | null; after: AppliedRate | null };

export type PricePreview = Awaited<ReturnType<typeof previewPrices>>;

/** The same for two rates that charge alike, whatever they are called. */
const chargeOf = (rate: AppliedRate | null) =>
  rate?.kind === 'standard' ? [rate.inclusive, ...rate.parts.map(({ pct }) => pct)].join() : rate?.kind;

const countOf = (groups: Group[]) => sumBy(groups, ({ count }) => count);

async function groupEdited(db: Database, edits: Edit<'product'>[]): Promise<Group[]> {
  const edited = byId(edits);
  const rows = await db
    .selectFrom('products')
    .select(['id', 'storeId', 'categoryId', 'taxRateId', 'archived'])
    .where('id', 'in', anyOf(edited.keys()))
    .execute();
  const products = rows.map(({ id, ...group }) => ({
    group,
    edit: { id, categoryId: group.categoryId, taxRateId: group.taxRateId, ...edited.get(id) },
  }));
  const alike = groupBy(products, ({ group, edit }) =>
    [...Object.values(group), edit.categoryId, edit.taxRateId].join(),
  );
  return [...alike.values()].flatMap((same) =>
    same
      .slice(0, 1)
      .map(({ group }) => ({ ...group, count: same.length, edits: same.map(({ edit }) => edit) })),
  );
}

async function examplesOf(
  db: Database,
  { storeId, categoryId, taxRateId, archived, edits, before, after }: Moved,
) {
  const edited = byId(edits?.slice(0, MOST_EXAMPLES) ?? []);
  const rows = await db
    .selectFrom('products')
    .select('data')
    .where((row) =>
      edits ? row('id', 'in', [...edited.keys()]) : row.and({ storeId, categoryId, taxRateId, archived }),
    )
    .limit(MOST_EXAMPLES)
    .execute();
  return rows.map(({ data }) => {
    const { id, name, salePrice } = JSON.parse(data) as Product;
    const then = priceBreakdown(edited.get(id)?.salePrice ?? salePrice, after);
    const now = priceBreakdown(salePrice, before).withTax;
    return { id, name, archived: archived === 1, now, after: then.withTax, taxAfter: then.tax };
  });
}

/** The first of each list, then the second of each, and so on, as far as the examples go. */
const inTurn = <Item>(lists: Item[][]) =>
  Array.from({ length: MOST_EXAMPLES }, (_, place) => lists.flatMap((list) => list.slice(place, place + 1)))
    .flat()
    .slice(0, MOST_EXAMPLES);

/**
 * What customers would pay if the proposal were saved: today, or on the first day of its percentage.
 * Archived products count too, since they would come back at the new tax.
 */
export async function previewPrices(operator: Operator, proposal: Proposal) {
  const { db } = operator.till;
  const workplace = await requirePermission(operator, 'manageCatalog');
  const day = proposal.taxPercent?.from ?? workplace.day;
  const groups: Group[] = await (proposal.products
    ? groupEdited(db, proposal.products)
    : countProductGroups(db));

  const moved: Moved[] = [];
  for (const store of await listStores(operator.till)) {
    if (!workplace.can('manageCatalog', store.id)) continue;
    const [records, place] = [await readRateRecords(db, store.id), { ...workplace, store, day }];
    const [now, then] = [storeRates(records, place), proposedRates(records, place, proposal)];
    for (const group of groups.filter(({ storeId }) => storeId === store.id)) {
      const [before, after] = [now.rateFor(group).rate, then.rateFor({ ...group, ...group.edits?.[0] }).rate];
      if (chargeOf(before) !== chargeOf(after)) moved.push({ ...group, before, after });
    }
  }
  moved.sort((a, b) => a.archived - b.archived || b.count - a.count);
  const moves = [...groupBy(moved, ({ before, after }) => `${before?.id} ${after?.id}`).values()];
  const losesOwnRate = ({ taxRateId, edits }: Group) =>
    taxRateId && edits && edits[0]?.taxRateId !== taxRateId;

  return {
    day,
    /** Of products on sale whose tax changes. */
    count: countOf(moved.filter(({ archived }) => !archived)),
    archivedCount: countOf(moved.filter(({ archived }) => archived)),
    /** How many lose a rate that was chosen for them, whether or not their tax changes. */
    ownRatesLost: countOf(groups.filter(losesOwnRate)),
    moves: moves.map((same) => ({
      before: same[0]?.before ?? null,
      after: same[0]?.after ?? null,
      count: countOf(same),
    })),
    examples: inTurn(await Promise.all(inTurn(moves).map((group) => examplesOf(db, group)))),
  };
}
