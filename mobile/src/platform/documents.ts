import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  size: number;
  bytes: () => Promise<Uint8Array>;
}

/**
 * Null if the user chose none. It offers every file, because Android's providers disagree on a CSV's type.
 * expo-file-system's own picker names a file after its address, which on Android can be a document id.
 */
export async function pickSpreadsheet(): Promise<PickedFile | null> {
  const picked = (await getDocumentAsync()).assets?.[0];
  if (!picked) return null;
  const copy = new File(picked.uri);
  return { name: picked.name, size: copy.size, bytes: () => copy.bytes() };
}
