import { Asset } from "expo-asset";
import { randomUUID } from "expo-crypto";
import { deserializeDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { Camera } from "@/services/Services";

import type { PlatformServices } from "../../menu/createDevEnvironment";
import { DatePicker } from "./DatePicker";
import { files } from "./files";

/** Opens the catalog in memory, so that the browser's storage keeps no copy of an older one. */
async function openBundledCatalog() {
  const response = await fetch(Asset.fromModule(require("@assets/catalog/catalog.db")).uri);
  return deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer()));
}

export function createBrowserServices(camera: Camera): PlatformServices {
  return {
    openJournal: () => openDatabaseAsync("journal.db"),
    openBundledCatalog,
    createId: randomUUID,
    camera,
    DatePicker,
    files,
    links: {
      openAppSettings: async () => window.alert("A phone opens the app's system settings."),
      openSubscriptionSettings: async () => window.alert("A phone opens its store subscriptions."),
      openUrl: async (url) => void window.open(url, "_blank", "noopener"),
    },
    haptics: { play() {} },
  };
}
