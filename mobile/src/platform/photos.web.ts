import { JPEG_QUALITY, sha256, shrunkSize } from '@/lib/jpeg';
import type * as native from './photos';

const JPEG = 'image/jpeg';
const addressOf = (hash: string) => `/photos/${hash}`;

export const openPhotos: typeof native.openPhotos = (businessId) => {
  const cache = caches.open(`photos-${businessId}`);
  const held = async (hash: string) => (await (await cache).match(addressOf(hash)))?.blob();
  return {
    sha256,
    uriOf: (hash) => held(hash).then((blob) => (blob ? URL.createObjectURL(blob) : null)),
    read: (hash) => held(hash).then(async (blob) => (blob ? new Uint8Array(await blob.arrayBuffer()) : null)),
    write: async (hash, bytes) =>
      (await cache).put(addressOf(hash), new Response(bytes, { headers: { 'Content-Type': JPEG } })),
    remove: async (hash) => void (await (await cache).delete(addressOf(hash))),
  };
};

export const shrinkToJpeg: typeof native.shrinkToJpeg = async (uri) => {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = shrunkSize(image);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // JPEG has no transparency, and would make it black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return new Uint8Array(
    await (await canvas.convertToBlob({ type: JPEG, quality: JPEG_QUALITY })).arrayBuffer(),
  );
};
