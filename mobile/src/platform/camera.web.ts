import { Asset } from 'expo-asset';
import readerWasm from 'zxing-wasm/reader/zxing_reader.wasm';
import type * as native from './camera';

/** The decoder would otherwise fetch itself from a CDN. */
export const prepareBarcodeReader: typeof native.prepareBarcodeReader = async () => {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile } });
};

const locateFile = () => Asset.fromModule(readerWasm).uri;
