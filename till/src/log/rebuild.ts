import { sql } from 'kysely';
import { requirePermission, type Operator } from '../access/operator';
import type { Till } from '../till';
import { readSubjects } from './changes';
import { derivedTables, rederive } from './derive';

const SUBJECTS_PER_PAGE = 1000;

/** Every table that can be computed from the changes: projected, or kept by an `afterWrite`. */
export const cacheTables = [...Object.keys(derivedTables), 'productCosts'];

/** Computes stock, costs, balances and totals again from the changes, all or nothing. */
export async function rebuildCaches(till: Till): Promise<void> {
  await till.db.transaction().execute(async (trx) => {
    for (const table of cacheTables) await sql`delete from ${sql.id(table)}`.execute(trx);
    for (let last = ''; ;) {
      const rows = await trx
        .selectFrom('changes')
        .select('subject')
        .distinct()
        .where('subject', '>', last)
        .orderBy('subject')
        .limit(SUBJECTS_PER_PAGE)
        .execute();
      const subjects = rows.map(({ subject }) => subject);
      if (subjects.length === 0) return;
      await rederive(trx, { before: [], after: [...(await readSubjects(trx, subjects)).values()] }, till);
      last = subjects.at(-1) ?? last;
    }
  });
  till.announce('sync');
}

export async function recomputeTotals(operator: Operator): Promise<void> {
  await requirePermission(operator, 'manageSettings');
  await rebuildCaches(operator.till);
}
