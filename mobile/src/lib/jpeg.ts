import type { Bytes } from '@point-sale/till/photos/photos';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

/** In pixels: enough to read an expense's receipt. */
const LONGEST_SIDE = 1024;
export const JPEG_QUALITY = 0.7;

export function shrunkSize({ width, height }: { width: number; height: number }) {
  const scale = Math.min(1, LONGEST_SIDE / Math.max(width, height));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

export async function sha256(bytes: Bytes): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
