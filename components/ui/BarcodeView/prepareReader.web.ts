import { prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import reader from 'zxing-wasm/reader/zxing_reader.wasm';

/** Points expo-camera's reader at the WebAssembly that ships with the app, in place of a CDN's. */
export function prepareReader(): void {
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(reader).uri } });
}
