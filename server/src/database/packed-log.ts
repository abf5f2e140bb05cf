import { fromStoredRow, packedKinds, toStoredText } from '@point-sale/core/log/stored';
import { ownSubject } from '@point-sale/core/log/subjects';
import { sumBy } from '@point-sale/core/money/arithmetic';
import { sql, type Migration } from 'kysely';
import { insertMany } from './insert-many';
import type { Database, Tables } from './tables';

const ROWS_AT_ONCE = 500;
const REPORT_EVERY = 5000;

type Row = Omit<Tables['changes'], 'mark'> & { mark: number };

function repack(row: Row): Row {
  if (!packedKinds.includes(row.kind)) return row;
  const body = toStoredText(fromStoredRow(row));
  const subject = row.subject === ownSubject(row.kind, row.id) ? null : row.subject;
  return { ...row, body, size: body.length, subject };
}

async function copyLog(db: Database) {
  const { rows: businesses } = await sql<{ id: string; lastSeq: number }>`
    select id, last_seq from businesses`.execute(db);
  const total = sumBy(businesses, ({ lastSeq }) => lastSeq);
  let [done, reportedAt] = [0, Date.now()];
  for (const { id, lastSeq } of businesses) {
    for (let after = 0; after < lastSeq; after += ROWS_AT_ONCE) {
      const { rows } = await sql<Row>`select * from unpacked_changes
        where business_id = ${id} and seq > ${after} and seq <= ${after + ROWS_AT_ONCE} order by seq`.execute(
        db,
      );
      await insertMany(db, 'changes', rows.map(repack));
      done += rows.length;
      if (Date.now() - reportedAt < REPORT_EVERY) continue;
      reportedAt = Date.now();
      console.error(`Updating the database: ${Math.floor((100 * done) / total)}%`);
    }
  }
}

/** Copies the log to a table in which sales are packed and have no subject. A power cut leaves the old table. */
export const packLog = (hasRowSecurity: boolean): Migration => ({
  async up(db: Database) {
    await sql`drop view if exists visible_changes`.execute(db);
    await db.schema.dropIndex('changesBySubject').execute();
    await db.schema.alterTable('changes').renameTo('unpackedChanges').execute();
    if (hasRowSecurity) await sql`alter table unpacked_changes disable row level security`.execute(db);
    await db.schema
      .createTable('changes')
      .addColumn('businessId', 'text', (column) => column.notNull().references('businesses.id'))
      .addColumn('seq', 'bigint', (column) => column.notNull())
      .addColumn('mark', 'integer', (column) => column.notNull().defaultTo(0))
      .addColumn('id', 'text', (column) => column.notNull())
      .addColumn('kind', 'text', (column) => column.notNull())
      .addColumn('subject', 'text')
      .addColumn('storeId', 'text')
      .addColumn('sentBy', 'text', (column) => column.notNull())
      .addColumn('actorId', 'text', (column) => column.notNull())
      .addColumn('approverId', 'text')
      .addColumn('size', 'integer', (column) => column.notNull())
      .addColumn('body', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint('logKey', ['businessId', 'seq'])
      .addUniqueConstraint('logById', ['businessId', 'id'])
      .execute();
    await copyLog(db);
    await db.schema.dropTable('unpackedChanges').execute();
    await sql`create index changes_by_subject on changes (business_id, subject) where subject is not null`.execute(
      db,
    );
    await sql`delete from server_settings where key = 'rules'`.execute(db);
  },
});
