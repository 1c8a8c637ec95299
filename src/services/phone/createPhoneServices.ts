import { randomUUID } from "expo-crypto";

import { createHttpFoodSource } from "@/api/createHttpFoodSource";

import type { Services } from "../Services";
import { billing } from "./billing";
import { camera } from "./camera/camera";
import { openBundledCatalog, openJournal } from "./databases";
import { DatePicker } from "./datePicker/DatePicker";
import { files } from "./files";
import { haptics } from "./haptics";
import { links } from "./links";

export function createPhoneServices(): Services {
  return {
    openJournal,
    openBundledCatalog,
    // app.config.ts refuses a release build without this address.
    foodSource: createHttpFoodSource(process.env.EXPO_PUBLIC_LOOKUP_API_URL ?? ""),
    billing,
    clock: { getNow: () => new Date() },
    createId: randomUUID,
    camera,
    DatePicker,
    files,
    links,
    haptics,
  };
}
