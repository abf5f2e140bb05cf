import { insertRows } from '../database/bulk';
import type { Projection } from '../log/projection';

export interface PhotoUseTables {
  /** The photos that products and expenses show. */
  photoUses: { hash: string; uses: number };
}

export interface HeldPhotoTables {
  /** `wanted` is not on this tablet yet; `unsent` is, but may not be on the server; `shared` is on both. */
  heldPhotos: { hash: string; state: 'wanted' | 'unsent' | 'shared' };
}

export const photosProjection: Projection = {
  tables: { photoUses: { key: ['hash'], sums: ['uses'] } },
  rowsOf(changes) {
    const latest = changes.at(-1);
    const hash = (latest?.kind === 'product' || latest?.kind === 'expense') && latest.data.photo;
    return hash ? [{ photoUses: [{ hash, uses: 1 }] }] : [];
  },
  afterWrite: (db, { photoUses = [] }) =>
    insertRows(
      db,
      'heldPhotos',
      photoUses.map(({ hash }) => ({ hash, state: 'wanted' })),
    ),
};
