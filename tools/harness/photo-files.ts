import { createHash } from 'node:crypto';
import type { Bytes, PhotoFiles } from '@point-sale/till/photos/photos';

/** A tablet's photo folder, kept in memory. */
export function memoryFiles(held = new Map<string, Bytes>()) {
  const files: PhotoFiles = {
    sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    read: async (hash) => held.get(hash) ?? null,
    write: async (hash, bytes) => void held.set(hash, bytes),
    remove: async (hash) => void held.delete(hash),
  };
  return { ...files, held };
}
