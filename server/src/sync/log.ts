import type { Change } from '@point-sale/core/sync/changes';
import { subjectOf } from '@point-sale/core/sync/subjects';
import type { Database } from '../database/tables';

/** Numbers come from the business's counter row, which leaves no gaps for a pull to skip. Returns the last. */
export async function appendToLog(trx: Database, businessId: string, sentBy: string, changes: Change[]) {
  const { lastSeq } = await trx
    .updateTable('businesses')
    .set((row) => ({ lastSeq: row('lastSeq', '+', changes.length) }))
    .where('id', '=', businessId)
    .returning('lastSeq')
    .executeTakeFirstOrThrow();
  const rows = changes.map((change, index) => ({
    businessId,
    seq: lastSeq - changes.length + index + 1,
    id: change.id,
    kind: change.kind,
    subject: subjectOf(change),
    storeId: change.storeId,
    sentBy,
    body: JSON.stringify(change),
  }));
  if (rows.length > 0) await trx.insertInto('changes').values(rows).execute();
  return lastSeq;
}

export async function readChangesBy(
  db: Database,
  businessId: string,
  column: 'id' | 'subject',
  values: string[],
) {
  if (values.length === 0) return [];
  const rows = await db
    .selectFrom('changes')
    .select('body')
    .where('businessId', '=', businessId)
    .where(column, 'in', values)
    .execute();
  return rows.map(({ body }) => JSON.parse(body) as Change);
}
