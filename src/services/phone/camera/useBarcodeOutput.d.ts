import type { CameraOutput } from "react-native-vision-camera";

/** Returns a camera output that calls `onRead` with the first product code of each frame. */
export function useBarcodeOutput(onRead: (code: string) => void): CameraOutput;
