import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from "react-native-vision-camera";

/** iOS reports UPC-A as EAN-13 with a leading zero. A new array would restart the camera. */
const CODE_TYPES: ScannedObjectType[] = ["ean-13", "ean-8", "upc-e"];

/** Uses AVFoundation. The ML Kit package is not linked on iOS and throws when imported. */
export function useBarcodeOutput(onRead: (code: string) => void): CameraOutput {
  return useObjectOutput({
    types: CODE_TYPES,
    onObjectsScanned(objects) {
      const code = objects.find(isScannedCode)?.value;
      if (code) onRead(code);
    },
  });
}
