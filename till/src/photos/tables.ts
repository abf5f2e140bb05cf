import type { Projection } from '../log/projection';

declare module '../database/tables' {
  interface DerivedTables {
    /** The photos that products and expenses show. */
    photoUses: { hash: string; uses: number };
  }

  interface Tables {
    /** `wanted` is not on this tablet yet; `unsent` is, but may not be on the server; `shared` is on both. */
    heldPhotos: { hash: string; state: 'wanted' | 'unsent' | 'shared' };
  }
}

export const photoTables: Projection['tables'] = {
  photoUses: {
    topic: 'catalog',
    key: ['hash'],
    sums: ['uses'],
    create: [
      `create table photoUses (
        hash text primary key, uses integer not null, sources integer not null
      ) without rowid`,
    ],
  },
};
