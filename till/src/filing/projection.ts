import { returnsIn } from '@point-sale/core/filing/history';
import type { Projection } from '../log/projection';

declare module '../database/tables' {
  interface DerivedTables {
    /** Which days are filed. The figures are read from the changes. */
    taxReturns: { id: string; from: string; through: string; withdrawn: 0 | 1 };
  }
}

export const filingProjection: Projection = {
  version: 1,
  tables: {
    taxReturns: {
      topic: 'setUp',
      key: ['id'],
      create: [
        `create table taxReturns (
          id text primary key, "from" text not null, through text not null, withdrawn integer not null
        ) without rowid`,
      ],
    },
  },
  rowsOf: (changes) =>
    returnsIn(changes).map(({ id, from, through, withdrawal }) => ({
      taxReturns: [{ id, from, through, withdrawn: withdrawal ? 1 : 0 }],
    })),
};
