import type { ChangeOf, DataOf } from '@point-sale/core/log/changes';
import type { Database } from '../database/tables';
import type { Projection } from './projection';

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
};

/** Several kinds in one query. With `storeId`, other stores' records are left out. */
export async function readRecords<Kind extends RecordKind>(
  db: Database,
  kinds: readonly Kind[],
  storeId?: string,
) {
  const rows = await db
    .selectFrom('records')
    .select(['kind', 'data'])
    .where('kind', 'in', kinds)
    .$if(storeId !== undefined, (query) =>
      query.where((row) => row('storeId', 'is', null).or('storeId', '=', storeId ?? '')),
    )
    .execute();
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
