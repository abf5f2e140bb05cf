import { byId } from '@point-sale/core/collections';
import { groupUnder, type Subjects } from '@point-sale/core/log/by-subject';
import type { Change, LoggedChange } from '@point-sale/core/log/changes';
import { isDefinition, rulesOf, subjectOf, subjectsOf } from '@point-sale/core/log/kinds';
import { mergeEdits, versionsOf } from '@point-sale/core/log/merge';
import { namesItsFormat } from '@point-sale/core/log/stored';
import type { Database } from '../database/tables';
import { firstOfSubject, readChangesBy, readJoiningIds } from './log';

/** The merged subjects of the changes that are about to join them, and that the log does not hold. */
export async function readSubjectsOf(
  trx: Database,
  businessId: string,
  changes: LoggedChange[],
): Promise<Subjects> {
  const arriving = new Set(changes.map(({ id }) => id));
  // Nothing is admitted to a sale's subject ahead of the sale.
  const isBegun = (subject: string) => !arriving.has(firstOfSubject(subject) ?? '');
  const wanted = new Set(changes.flatMap(subjectsOf).filter(isBegun));
  const records = changes.filter(isDefinition).map(subjectOf);
  const edited =
    records.length === 0
      ? []
      : await trx
          .selectFrom('recordVersions')
          .selectAll()
          .where('businessId', '=', businessId)
          .where('subject', 'in', records)
          .execute();
  const listed = new Set(edited.map(({ subject }) => subject));
  const firstIds = [...wanted].flatMap((subject) => firstOfSubject(subject) ?? []);
  const logged = [
    ...(await readChangesBy(trx, businessId, 'id', [
      ...firstIds,
      ...edited.flatMap(({ changeIds }) => JSON.parse(changeIds) as string[]),
      ...(await readJoiningIds(trx, businessId, [...wanted])),
    ])),
    ...(await readChangesBy(
      trx,
      businessId,
      'subject',
      [...wanted].filter((subject) => !listed.has(subject)),
    )),
  ];
  return groupUnder(wanted, mergeEdits([...byId(logged).values()]));
}

/** Of the records that these changes save whole, the versions that their tablets could still pull. */
export async function readTakenBeforeUpdate(trx: Database, businessId: string, changes: LoggedChange[]) {
  const subjects = changes.filter(({ overwrites }) => overwrites).map(subjectOf);
  if (subjects.length === 0) return new Set<string>();
  const rows = await trx
    .selectFrom('visibleChanges')
    .select(['id', 'body'])
    .where('businessId', '=', businessId)
    .where('subject', 'in', subjects)
    .execute();
  return new Set(rows.filter((row) => !namesItsFormat(row)).map(({ id }) => id));
}

/** Notes which changes are still in effect for each of these records, if it has been edited. */
export async function saveRecordVersions(
  trx: Database,
  businessId: string,
  records: Change[],
): Promise<void> {
  const edited = records.filter(
    (record) =>
      rulesOf(record.kind).subject === 'itself' &&
      versionsOf(record).some(({ edit }, index) => edit ?? index > 0),
  );
  const rows = [...new Map(edited.map((record) => [subjectOf(record), record]))].map(([subject, record]) => ({
    businessId,
    subject,
    changeIds: JSON.stringify(versionsOf(record).map(({ id }) => id)),
  }));
  if (rows.length === 0) return;
  await trx
    .insertInto('recordVersions')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['businessId', 'subject'])
        .doUpdateSet(({ ref }) => ({ changeIds: ref('excluded.changeIds') })),
    )
    .execute();
}
