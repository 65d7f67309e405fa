import {
  isScannedCode,
  useObjectOutput,
  type CameraOutput,
  type ScannedObjectType,
} from 'react-native-vision-camera';

// A new array would rebuild the camera's session. A UPC-A is read as an EAN-13.
const TYPES: ScannedObjectType[] = ['code-128', 'qr', 'ean-13', 'ean-8'];

/** iOS reads codes itself. */
export function useCodeOutput(onCode: (code: string) => void): CameraOutput {
  return useObjectOutput({
    types: TYPES,
    onObjectsScanned(objects) {
      for (const { value } of objects.filter(isScannedCode)) if (value) onCode(value);
    },
  });
}
