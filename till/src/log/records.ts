import type { ChangeOf, DataOf } from '@point-sale/core/log/changes';
import type { Database } from '../database/tables';
import { keptInMemory } from './kept';
import { touched, type Projection } from './projection';

/** Definitions that a business has few of share one table and are read whole. */
const recordKinds = [
  'business',
  'store',
  'storeSettings',
  'user',
  'userPin',
  'tax',
  'taxRate',
  'taxPercent',
  'buyer',
  'category',
  'vendor',
  // Only until its closing follows it, so that a sale learns of the open drawer with the settings.
  'drawerOpening',
] as const;
type RecordKind = (typeof recordKinds)[number];

type StoredRecords = { kind: string; data: string }[];

/** Nearly every query starts with these, and they seldom change. An answer is kept from the moment it is asked for. */
const keptAnswers = keptInMemory(
  () => new Map<string, { asked: Promise<StoredRecords>; rows?: StoredRecords }>(),
);

export const recordsProjection: Projection = {
  version: 1,
  tables: {
    records: {
      topic: 'setUp',
      key: ['kind', 'id'],
      create: [
        `create table records (
        kind text not null, id text not null, storeId text, data text not null,
        primary key (kind, id)
      ) without rowid`,
      ],
    },
  },
  rowsOf(changes) {
    const latest = changes.at(-1);
    if (!recordKinds.some((kind) => kind === latest?.kind)) return [];
    const { kind, storeId, data } = latest as ChangeOf<RecordKind>;
    return [{ records: [{ kind, id: data.id, storeId, data: JSON.stringify(data) }] }];
  },
  async afterWrite(_, changed, { db }) {
    if (touched(changed, 'records').length > 0) keptAnswers(db).clear();
  },
};

const selectRecords = (db: Database, kinds: readonly RecordKind[], storeId?: string) =>
  db
    .selectFrom('records')
    .select(['kind', 'data'])
    .where('kind', 'in', kinds)
    .$if(storeId !== undefined, (query) =>
      query.where((row) => row('storeId', 'is', null).or('storeId', '=', storeId ?? '')),
    )
    .execute();

async function recallRecords(db: Database, kinds: readonly RecordKind[], storeId?: string) {
  const [answers, question] = [keptAnswers(db), [storeId, ...kinds].join()];
  // A transaction may yet be undone, and an answer that is still to come is waiting for it.
  if (db.isTransaction) return answers.get(question)?.rows ?? selectRecords(db, kinds, storeId);
  const answer = answers.get(question) ?? { asked: selectRecords(db, kinds, storeId) };
  answers.set(question, answer);
  answer.rows = await answer.asked.catch((error: unknown) => {
    answers.delete(question);
    throw error;
  });
  return answer.rows;
}

/** Several kinds in one query. With `storeId`, other stores' records are left out. */
export async function readRecords<Kind extends RecordKind>(
  db: Database,
  kinds: readonly Kind[],
  storeId?: string,
) {
  const rows = await recallRecords(db, kinds, storeId);
  const ofKind = (kind: Kind) =>
    rows.filter((row) => row.kind === kind).map((row) => JSON.parse(row.data) as unknown);
  return Object.fromEntries(kinds.map((kind) => [kind, ofKind(kind)])) as { [K in Kind]: DataOf<K>[] };
}

export async function readRecord<Kind extends RecordKind>(db: Database, kind: Kind, id: string) {
  const row = await db
    .selectFrom('records')
    .select('data')
    .where('kind', '=', kind as RecordKind)
    .where('id', '=', id)
    .executeTakeFirst();
  return row ? (JSON.parse(row.data) as DataOf<Kind>) : null;
}
