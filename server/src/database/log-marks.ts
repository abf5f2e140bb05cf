import { sql, type Migration } from 'kysely';

/** What a server needs to notice that its database was put back from a copy. */
export const addLogMarks: Migration = {
  async up(db) {
    const addNumber = (table: string, name: string, value: number) =>
      db.schema
        .alterTable(table)
        .addColumn(name, 'integer', (column) => column.notNull().defaultTo(value))
        .execute();
    await addNumber('changes', 'mark', 0);
    await addNumber('businesses', 'letterStep', 1);
    await addNumber('tablets', 'refreshCount', 0);
    // A view on PostgreSQL keeps the columns that it was made with, so the rules are installed again.
    await sql`delete from server_settings where key = 'rules'`.execute(db);
  },
};
