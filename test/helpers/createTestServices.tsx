import { createFakeBilling } from "@dev/fakes/createFakeBilling";
import { createFakeCamera } from "@dev/fakes/createFakeCamera";
import { createFakeFoodSource } from "@dev/fakes/createFakeFoodSource";
import { View } from "react-native";

import { createTestId } from "./builders";
import { openCatalogConnection } from "./databases";

/** Holds the picker's props, so that a test can read them and fire `confirm` or `cancel`. */
function TestDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

/** Returns fakes for every service. The clock follows Jest's fake timers. */
export function createTestServices({ connection, entitlement, network, camera }) {
  const clock = { getNow: () => new Date() };
  return {
    openJournal: jest.fn(async () => connection),
    openBundledCatalog: async () => openCatalogConnection(),
    foodSource: createFakeFoodSource(network),
    billing: createFakeBilling(clock, entitlement),
    clock,
    createId: createTestId,
    camera: createFakeCamera(camera),
    DatePicker: TestDatePicker,
    files: {
      shareFile: jest.fn(async () => {}),
      pickFile: jest.fn(async () => null),
      deleteTemporaryFiles: jest.fn(async () => {}),
    },
    links: {
      openAppSettings: jest.fn(async () => {}),
      openSubscriptionSettings: jest.fn(async () => {}),
      openUrl: jest.fn(async () => {}),
    },
    haptics: { play: jest.fn() },
  };
}
