import type { Migration } from 'kysely';

const createTables: Migration = {
  async up({ schema }) {
    await schema
      .createTable('serverSettings')
      .addColumn('key', 'text', (column) => column.primaryKey())
      .addColumn('value', 'text', (column) => column.notNull())
      .execute();
    await schema
      .createTable('businesses')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('currency', 'text', (column) => column.notNull())
      .addColumn('pinKey', 'text', (column) => column.notNull())
      .addColumn('lastSeq', 'bigint', (column) => column.notNull())
      .addColumn('tabletCount', 'integer', (column) => column.notNull())
      .execute();
    const businessTable = (name: string) =>
      schema
        .createTable(name)
        .addColumn('businessId', 'text', (column) => column.notNull().references('businesses.id'));

    await businessTable('accounts')
      .addColumn('userId', 'text', (column) => column.notNull())
      .addColumn('email', 'text', (column) => column.notNull().unique())
      .addColumn('passwordHash', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint('accountsKey', ['businessId', 'userId'])
      .execute();
    await businessTable('members')
      .addColumn('id', 'text', (column) => column.notNull())
      .addColumn('role', 'text', (column) => column.notNull())
      .addColumn('active', 'integer', (column) => column.notNull())
      .addColumn('storeIds', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint('membersKey', ['businessId', 'id'])
      .execute();
    await businessTable('tablets')
      .addColumn('id', 'text', (column) => column.primaryKey())
      .addColumn('accountId', 'text', (column) => column.notNull())
      .addColumn('letters', 'text', (column) => column.notNull())
      .addColumn('refreshHash', 'text', (column) => column.notNull())
      .addColumn('previousRefreshHash', 'text')
      .addColumn('signedOut', 'integer', (column) => column.notNull())
      .addColumn('lastSyncAt', 'bigint')
      .execute();
    await businessTable('changes')
      .addColumn('seq', 'bigint', (column) => column.notNull())
      .addColumn('id', 'text', (column) => column.notNull())
      .addColumn('kind', 'text', (column) => column.notNull())
      .addColumn('subject', 'text', (column) => column.notNull())
      .addColumn('storeId', 'text')
      .addColumn('sentBy', 'text', (column) => column.notNull())
      .addColumn('body', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint('changesKey', ['businessId', 'seq'])
      .addUniqueConstraint('changesById', ['businessId', 'id'])
      .execute();
    await schema.createIndex('changesBySubject').on('changes').columns(['businessId', 'subject']).execute();
  },
};

export const migrations: Record<string, Migration> = { '001-tables': createTables };
