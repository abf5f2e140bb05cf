import { insertRows } from '../database/bulk';
import type { Projection } from '../log/projection';
import { offerPhotosAgain } from './photos';
import { photoTables } from './tables';

export const photosProjection: Projection = {
  version: 1,
  tables: photoTables,
  rowsOf(changes) {
    const photoUses: { hash: string; uses: number }[] = [];
    for (const { data } of changes)
      if ('photo' in data && data.photo) photoUses.push({ hash: data.photo, uses: 1 });
    return photoUses.length > 0 ? [{ photoUses }] : [];
  },
  afterRestore: offerPhotosAgain,
  afterWrite: (db, { added: { photoUses = [] } }) =>
    insertRows(
      db,
      'heldPhotos',
      photoUses.map(({ hash }) => ({ hash, state: 'wanted' })),
    ),
};
