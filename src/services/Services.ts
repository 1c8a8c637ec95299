import type { ComponentType } from "react";

import type { FoodSource } from "@/api/FoodSource";
import type { SqlConnection } from "@/db/SqlConnection";

import type { Billing } from "./Billing";

export interface Clock {
  getNow(): Date;
}

export type CameraPermission = "undetermined" | "granted" | "denied";

export interface ViewfinderProps {
  /** The camera stops while this is false. */
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for each frame that holds a product code, with its unvalidated digits. */
  onRead(code: string): void;
  /** Called once the camera is known, with whether it has a torch. */
  onReady(camera: { hasTorch: boolean }): void;
  /** Called when the phone has no usable back camera. */
  onUnavailable(): void;
}

export interface Camera {
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. Render it only with permission. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface DatePickerProps {
  mode: "date" | "time";
  title: string;
  value: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

interface SharedFile {
  name: string;
  mimeType: "text/csv" | "application/json";
  text: string;
}

interface PickedFile {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface Files {
  /** Writes a temporary UTF-8 file and opens the share sheet for it. */
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves to `null` when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes every temporary copy that `shareFile` and `pickFile` left. */
  deleteTemporaryFiles(): Promise<void>;
}

export interface SystemLinks {
  openAppSettings(): Promise<void>;
  openSubscriptionSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export interface Haptics {
  /** `selection`: a value changed. `impact`: a record was saved. `success`: a goal or scan. */
  play(kind: "selection" | "impact" | "success"): void;
}

/** Everything that touches the outside. An entry point passes these to `<App>`. */
export interface Services {
  openJournal(): Promise<SqlConnection>;
  openBundledCatalog(): Promise<SqlConnection>;
  foodSource: FoodSource;
  billing: Billing;
  clock: Clock;
  createId(): string;
  camera: Camera;
  /** Open while mounted. It calls exactly one of `onConfirm` and `onCancel`. */
  DatePicker: ComponentType<DatePickerProps>;
  files: Files;
  links: SystemLinks;
  haptics: Haptics;
}
