import { Refusal } from '@point-sale/core/refusal';
import { startPhotoTransfer } from '@point-sale/till/photos/background';
import { keepPhoto } from '@point-sale/till/photos/photos';
import type { SyncEngine } from '@point-sale/till/syncing/status';
import type { Till } from '@point-sale/till/till';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useShop } from '@/hooks/useShop';
import { openPhotos, shrinkToJpeg } from '@/platform/photos';

/** By hash; null for a photo that a screen has asked for and the device does not hold. Not a query: a sale must not reload the grid's photos. */
const useUris = create<Record<string, string | null>>(() => ({}));

const filesOf = (till: Till) => openPhotos(till.session.businessId);

async function lookUp(till: Till, hash: string) {
  if (useUris.getState()[hash]) return;
  useUris.setState({ [hash]: null });
  const uri = await filesOf(till)
    .uriOf(hash)
    .catch(() => null);
  if (uri) useUris.setState({ [hash]: uri });
}

export function usePhotoUri(hash: string | null): string | null {
  const { till } = useShop().operator;
  useEffect(() => void (hash && lookUp(till, hash)), [till, hash]);
  return useUris((uris) => (hash && uris[hash]) ?? null);
}

/** Shrinks a picture from the camera or the library, keeps it, and returns its hash. */
export async function addPhoto(till: Till, uri: string): Promise<string> {
  const jpeg = await shrinkToJpeg(uri).catch(() => {
    throw new Refusal('notAPicture', 'That picture could not be read. Choose a JPEG or PNG file.');
  });
  return keepPhoto(till, filesOf(till), jpeg);
}

export const startPhotos = (till: Till, sync: SyncEngine) =>
  startPhotoTransfer(
    till,
    sync,
    filesOf(till),
    (hash) => hash in useUris.getState() && void lookUp(till, hash),
  );
