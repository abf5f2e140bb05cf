import type { Bytes, PhotoFiles } from '@point-sale/till/photos/photos';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { JPEG_QUALITY, sha256, shrunkSize } from '@/lib/jpeg';

export interface DevicePhotos extends PhotoFiles {
  /** What an image view can show; null while the photo is not on this device. */
  uriOf: (hash: string) => Promise<string | null>;
}

export function openPhotos(businessId: string): DevicePhotos {
  // Found anew each time, because an iOS app's folder moves.
  const folder = () => new Directory(Paths.document, 'photos', businessId);
  const fileOf = (hash: string) => new File(folder(), `${hash}.jpg`);
  const held = (hash: string) => [fileOf(hash)].find(({ exists }) => exists);
  return {
    sha256,
    uriOf: async (hash) => held(hash)?.uri ?? null,
    read: async (hash) => held(hash)?.bytes() ?? null,
    async write(hash, bytes) {
      folder().create({ intermediates: true, idempotent: true });
      fileOf(hash).write(bytes);
    },
    remove: async (hash) => held(hash)?.delete(),
  };
}

export async function shrinkToJpeg(uri: string): Promise<Bytes> {
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const shrunk = await ImageManipulator.manipulate(original).resize(shrunkSize(original)).renderAsync();
  const saved = await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return new File(saved.uri).bytes();
}
