import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// By default the decoder would be fetched from a CDN.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl } });

const detector = new BarcodeDetector({
  formats: ['code_128', 'qr_code', 'ean_13', 'ean_8', 'upc_a'],
});

export const readCodes = async (picture: HTMLVideoElement | HTMLImageElement) =>
  (await detector.detect(picture)).map(code => code.rawValue);
