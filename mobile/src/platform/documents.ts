import { File } from 'expo-file-system';

export interface PickedFile {
  name: string;
  size: number;
  bytes: () => Promise<Uint8Array>;
}

/** Null if the user chose none. It offers every file, because Android's providers disagree on a CSV's type. */
export const pickCsvFile = async (): Promise<PickedFile | null> => (await File.pickFileAsync()).result;
