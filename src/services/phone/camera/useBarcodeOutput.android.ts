import type { CameraOutput } from "react-native-vision-camera";
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from "react-native-vision-camera-barcode-scanner";

/** A new array would restart the camera. */
const CODE_FORMATS: TargetBarcodeFormat[] = ["ean-13", "ean-8", "upc-a", "upc-e"];

/** Uses ML Kit's bundled model, which needs no download. */
export function useBarcodeOutput(onRead: (code: string) => void): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: CODE_FORMATS,
    onBarcodeScanned(barcodes) {
      const code = barcodes[0]?.rawValue;
      if (code) onRead(code);
    },
    // An error concerns one frame, and the next frame is analyzed anyway.
    onError() {},
  });
}
