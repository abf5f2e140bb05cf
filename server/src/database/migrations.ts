import { Migrator, type ColumnDataType, type Migration } from 'kysely';
import { SetupError } from '../setup-error';
import { addHistoryIndex } from './history-index';
import { addLogMarks } from './log-marks';
import { packLog } from './packed-log';
import type { Database } from './tables';
import { addTabletDetails } from './tablet-details';

const createTables = (bytesType: ColumnDataType): Migration => ({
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
      .addColumn('logEpoch', 'text', (column) => column.notNull())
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
      .addColumn('deviceHash', 'text', (column) => column.notNull())
      .addColumn('refreshHash', 'text')
      .addColumn('previousRefreshHash', 'text')
      .addColumn('signedOut', 'integer', (column) => column.notNull())
      .addColumn('lastSyncAt', 'bigint')
      .addColumn('failed', 'integer', (column) => column.notNull())
      .execute();
    await schema.createIndex('tabletsByBusiness').on('tablets').column('businessId').execute();
    await businessTable('changes')
      .addColumn('seq', 'bigint', (column) => column.notNull())
      .addColumn('id', 'text', (column) => column.notNull())
      .addColumn('kind', 'text', (column) => column.notNull())
      .addColumn('subject', 'text', (column) => column.notNull())
      .addColumn('storeId', 'text')
      .addColumn('sentBy', 'text', (column) => column.notNull())
      .addColumn('actorId', 'text', (column) => column.notNull())
      .addColumn('approverId', 'text')
      .addColumn('size', 'integer', (column) => column.notNull())
      .addColumn('body', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint('changesKey', ['businessId', 'seq'])
      .addUniqueConstraint('changesById', ['businessId', 'id'])
      .execute();
    await schema.createIndex('changesBySubject').on('changes').columns(['businessId', 'subject']).execute();
    await businessTable('photos')
      .addColumn('hash', 'text', (column) => column.notNull())
      .addColumn('bytes', bytesType, (column) => column.notNull())
      .addPrimaryKeyConstraint('photosKey', ['businessId', 'hash'])
      .execute();
  },
});

const addRecordVersions: Migration = {
  up: ({ schema }) =>
    schema
      .createTable('recordVersions')
      .addColumn('businessId', 'text', (column) => column.notNull().references('businesses.id'))
      .addColumn('subject', 'text', (column) => column.notNull())
      .addColumn('changeIds', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint('recordVersionsKey', ['businessId', 'subject'])
      .execute(),
};

const addChangeLinks: Migration = {
  up: ({ schema }) =>
    schema
      .createTable('changeLinks')
      .addColumn('businessId', 'text', (column) => column.notNull().references('businesses.id'))
      .addColumn('subject', 'text', (column) => column.notNull())
      .addColumn('changeId', 'text', (column) => column.notNull())
      .addPrimaryKeyConstraint('changeLinksKey', ['businessId', 'subject', 'changeId'])
      .execute(),
};

export function migratorOf(db: Database, bytesType: ColumnDataType): Migrator {
  const migrations = {
    '001-tables': createTables(bytesType),
    '002-record-versions': addRecordVersions,
    '003-change-links': addChangeLinks,
    '004-log-marks': addLogMarks,
    '005-tablet-details': addTabletDetails,
    '006-packed-log': packLog(bytesType === 'bytea'),
    '007-history-index': addHistoryIndex,
  };
  return new Migrator({ db, provider: { getMigrations: async () => migrations } });
}

export async function migrate(db: Database, bytesType: ColumnDataType): Promise<void> {
  const { error } = await migratorOf(db, bytesType).migrateToLatest();
  if (error instanceof Error && error.message.includes('previously executed migration')) {
    throw new SetupError('This database was written by a newer version of Point Sale. Update the server.');
  }
  if (error) throw error;
}
