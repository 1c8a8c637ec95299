import { openSettings, openURL } from "expo-linking";
import { Platform } from "react-native";

import type { SystemLinks } from "../Services";

const SUBSCRIPTIONS_URL =
  Platform.OS === "ios"
    ? "https://apps.apple.com/account/subscriptions"
    : "https://play.google.com/store/account/subscriptions";

async function openUrl(url: string): Promise<void> {
  await openURL(url);
}

export const links: SystemLinks = {
  openAppSettings: openSettings,
  openSubscriptionSettings: () => openUrl(SUBSCRIPTIONS_URL),
  openUrl,
};
