import { sql, type Migration } from 'kysely';

/** What tells tablets apart in an owner's list, and which of them are lost. */
export const addTabletDetails: Migration = {
  async up(db) {
    const tablets = db.schema.alterTable('tablets');
    for (const name of ['deviceKey', 'model', 'name', 'storeId'])
      await tablets.addColumn(name, 'text').execute();
    await tablets.addColumn('lost', 'integer', (column) => column.notNull().defaultTo(0)).execute();
    // Version 0.1 only suspended these, until their user was reactivated.
    await sql`update tablets set signed_out = 1 where exists (
      select 1 from members where members.business_id = tablets.business_id and members.id = tablets.account_id
        and (active = 0 or role = 'cashier'))`.execute(db);
  },
};
