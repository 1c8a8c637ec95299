import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet } from "react-native";
import { Camera, type CameraDevice, getDefaultCameraDevice } from "react-native-vision-camera";

import type { ViewfinderProps } from "../../Services";
import { useBarcodeOutput } from "./useBarcodeOutput";

export function Viewfinder(props: ViewfinderProps) {
  const { isActive, isTorchOn, onRead, onReady, onUnavailable } = props;
  const [device, setDevice] = useState<CameraDevice>();
  const [sessionState, setSessionState] = useState<"starting" | "running" | "stopped">("starting");
  const barcodeOutput = useBarcodeOutput(onRead);

  const selectDevice = useEffectEvent((backCamera: CameraDevice | undefined) => {
    setDevice(backCamera);
    if (backCamera) onReady({ hasTorch: backCamera.hasTorch });
    else onUnavailable();
  });

  // `useCameraDevice` returns `undefined` both while it loads and when there is no camera.
  useEffect(() => {
    getDefaultCameraDevice("back").then(selectDevice, () => selectDevice(undefined));
  }, []);

  function reportStartFailure(): void {
    // Later errors, such as a refused torch command, leave the scanner usable.
    if (sessionState === "starting") onUnavailable();
  }

  if (!device) return null;
  // Android rejects a torch command, even "off", without a torch or a running session.
  const canSetTorch = device.hasTorch && sessionState === "running";
  const torchMode = isTorchOn ? "on" : "off";
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[barcodeOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      // Android's default surface does not follow screen transitions.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onStarted={() => setSessionState("running")}
      onStopped={() => setSessionState("stopped")}
      onError={reportStartFailure}
    />
  );
}
