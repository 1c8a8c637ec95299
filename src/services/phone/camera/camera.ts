import { type PermissionStatus, VisionCamera } from "react-native-vision-camera";

import type { Camera, CameraPermission } from "../../Services";
import { Viewfinder } from "./Viewfinder";

const PERMISSIONS: Record<PermissionStatus, CameraPermission> = {
  "not-determined": "undetermined",
  authorized: "granted",
  denied: "denied",
  restricted: "denied",
};

export const camera: Camera = {
  // Android reports `undetermined` again after a first refusal, because it will ask once more.
  getPermission: () => PERMISSIONS[VisionCamera.cameraPermissionStatus],
  async requestPermission() {
    return (await VisionCamera.requestCameraPermission()) ? "granted" : "denied";
  },
  Viewfinder,
};
