import { insertRows } from '../database/bulk';
import type { Projection } from '../log/projection';
import { offerPhotosAgain } from './photos';
import { photoTables } from './tables';

export const photosProjection: Projection = {
  version: 1,
  tables: photoTables,
  rowsOf(changes) {
    const latest = changes.at(-1);
    const hash = (latest?.kind === 'product' || latest?.kind === 'expense') && latest.data.photo;
    return hash ? [{ photoUses: [{ hash, uses: 1 }] }] : [];
  },
  afterRestore: offerPhotosAgain,
  afterWrite: (db, { added: { photoUses = [] } }) =>
    insertRows(
      db,
      'heldPhotos',
      photoUses.map(({ hash }) => ({ hash, state: 'wanted' })),
    ),
};
