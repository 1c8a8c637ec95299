import { type ComponentType, useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";

import type { Camera, CameraPermission, ViewfinderProps } from "@/services/Services";

export const CAMERA_STATES = ["granted", "undetermined", "denied", "unavailable"] as const;
/** `unavailable` is a phone that has the permission and no back camera. */
export type CameraState = (typeof CAMERA_STATES)[number];

export interface FakeCamera extends Camera {
  setState(state: CameraState): void;
  /** Sets the user's answer to the system's permission prompt. The default is `granted`. */
  setPromptAnswer(answer: "granted" | "denied"): void;
  /** Reports `code` in `frameCount` frames. Only an active viewfinder receives them. */
  scan(code: string, frameCount?: number): void;
  isActive(): boolean;
  isTorchOn(): boolean;
}

/** The number of matching reads that the scanner requires. */
const DEFAULT_FRAME_COUNT = 2;

/** Returns a camera that its caller drives. Its viewfinder shows `Preview`, when given. */
export function createFakeCamera(
  initialState: CameraState = "granted",
  Preview?: ComponentType<{ isTorchOn: boolean }>,
): FakeCamera {
  let cameraState = initialState;
  let promptAnswer: CameraState = "granted";
  const activeViewfinders = new Set<Pick<ViewfinderProps, "onRead" | "isTorchOn">>();

  function getPermission(): CameraPermission {
    return cameraState === "unavailable" ? "granted" : cameraState;
  }

  function Viewfinder({ isActive, isTorchOn, onRead, onReady, onUnavailable }: ViewfinderProps) {
    const isAvailable = cameraState !== "unavailable";
    const reportAvailability = useEffectEvent(() => {
      if (isAvailable) onReady({ hasTorch: true });
      else onUnavailable();
    });

    useEffect(() => reportAvailability(), []);

    useEffect(() => {
      if (!isActive || !isAvailable) return;
      const viewfinder = { onRead, isTorchOn };
      activeViewfinders.add(viewfinder);
      return () => void activeViewfinders.delete(viewfinder);
    }, [isActive, isAvailable, isTorchOn, onRead]);

    return (
      <View style={StyleSheet.absoluteFill} testID="viewfinder">
        {isAvailable && Preview && <Preview isTorchOn={isTorchOn} />}
      </View>
    );
  }

  return {
    Viewfinder,
    getPermission,
    async requestPermission() {
      if (cameraState === "undetermined") cameraState = promptAnswer;
      return getPermission();
    },
    setState(state) {
      cameraState = state;
    },
    setPromptAnswer(answer) {
      promptAnswer = answer;
    },
    scan(code, frameCount = DEFAULT_FRAME_COUNT) {
      for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
        activeViewfinders.forEach(({ onRead }) => onRead(code));
      }
    },
    isActive: () => activeViewfinders.size > 0,
    isTorchOn: () => [...activeViewfinders].some(({ isTorchOn }) => isTorchOn),
  };
}
