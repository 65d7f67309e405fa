import type { CameraOutput } from 'react-native-vision-camera';
import {
  useBarcodeScannerOutput,
  type TargetBarcodeFormat,
} from 'react-native-vision-camera-barcode-scanner';

// A new array would rebuild the camera's session.
const FORMATS: TargetBarcodeFormat[] = ['code-128', 'qr-code', 'ean-13', 'ean-8', 'upc-a'];

/** Android reads codes with ML Kit. */
export function useCodeOutput(onCode: (code: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) if (rawValue) onCode(rawValue);
    },
    // One frame failed, and the next is on its way.
    onError: console.warn,
  });
}
