import { insertRows } from '../database/bulk';
import type { Projection } from '../log/projection';
import { offerPhotosAgain } from './photos';
import { photoTables } from './tables';

export const photosProjection: Projection = {
  version: 1,
  tables: photoTables,
  rowsOf(changes) {
    const hashes = changes.flatMap(({ data }) => ('photo' in data && data.photo) || []);
    return hashes.map((hash) => ({ photoUses: [{ hash, uses: 1 }] }));
  },
  afterRestore: offerPhotosAgain,
  afterWrite: (db, { added: { photoUses = [] } }) =>
    insertRows(
      db,
      'heldPhotos',
      photoUses.map(({ hash }) => ({ hash, state: 'wanted' })),
    ),
};
