import { View } from "react-native";

// Stands in for Vision Camera and its barcode package, which create native objects on import.

export const VisionCamera = {
  cameraPermissionStatus: "authorized",
  requestCameraPermission: jest.fn(),
};
export const getDefaultCameraDevice = jest.fn();

export function Camera(props) {
  return <View testID="camera" {...props} />;
}

export function isScannedCode(object) {
  return "value" in object;
}

export function useObjectOutput({ types, onObjectsScanned }) {
  return {
    formats: types,
    emitFrame: (codes) => onObjectsScanned(codes.map((value) => ({ value }))),
  };
}

export function useBarcodeScannerOutput({ barcodeFormats, onBarcodeScanned }) {
  return {
    formats: barcodeFormats,
    emitFrame: (codes) => onBarcodeScanned(codes.map((rawValue) => ({ rawValue }))),
  };
}
