import "@test/native/mockNativeModules";

import * as Haptics from "expo-haptics";
import { openURL } from "expo-linking";
import { Platform } from "react-native";

import { createPhoneServices } from "./createPhoneServices";

jest.mock("expo-haptics");
jest.mock("expo-linking");

const services = createPhoneServices();

it.each(["getPlans", "purchase", "restore", "getEntitlement"])(
  "reports the store as unreachable from %s",
  async (method) => {
    await expect(services.billing[method]()).rejects.toThrow("unreachable");
  },
);

it("opens the subscriptions page of its platform's store", async () => {
  await services.links.openSubscriptionSettings();

  expect(openURL).toHaveBeenCalledWith(
    expect.stringContaining(Platform.OS === "ios" ? "apps.apple.com" : "play.google.com"),
  );
});

it.each([
  ["selection", "selectionAsync"],
  ["impact", "impactAsync"],
  ["success", "notificationAsync"],
])("plays the %s haptic with %s", (kind, method) => {
  Haptics[method].mockResolvedValue();

  services.haptics.play(kind);

  expect(Haptics[method]).toHaveBeenCalledTimes(1);
});
