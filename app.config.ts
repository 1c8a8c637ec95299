import type { ExpoConfig } from "expo/config";

import { COLORS } from "./src/theme/tokens.ts";

const APPLICATION_ID = "app.understory.journal";

/** Expo sets `NODE_ENV` whenever it bundles for release. EAS's profile is known sooner. */
function isReleaseBuild(): boolean {
  const easProfile = process.env.EAS_BUILD_PROFILE ?? "development";
  return process.env.NODE_ENV === "production" || easProfile !== "development";
}

function assertHttpsApiUrl(apiUrl = ""): void {
  if (URL.parse(apiUrl)?.protocol === "https:") return;
  throw new Error(
    `A release build needs the lookup API's HTTPS address, received "${apiUrl}". ` +
      "For example, set EXPO_PUBLIC_LOOKUP_API_URL=https://lookup.example.com",
  );
}

const config: ExpoConfig = {
  name: "Understory",
  slug: "understory",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icons/icon.png",
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    icon: { light: "./assets/icons/icon.png", dark: "./assets/icons/icon-dark.png" },
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSCameraUsageDescription:
        "Understory uses the camera to read food barcodes. Pictures are never saved or sent.",
    },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    permissions: ["android.permission.CAMERA"],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/icons/adaptive-foreground.png",
      monochromeImage: "./assets/icons/adaptive-monochrome.png",
      backgroundColor: COLORS.light.background,
    },
  },
  plugins: [
    "./plugins/withBackupExclusion.ts",
    "./plugins/withoutScannerTelemetry.ts",
    [
      "./plugins/withAndroidAccentColor.ts",
      { light: COLORS.light.primary, dark: COLORS.dark.primary },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/icons/splash.png",
        imageWidth: 200,
        backgroundColor: COLORS.light.background,
        dark: { image: "./assets/icons/splash.png", backgroundColor: COLORS.dark.background },
      },
    ],
  ],
};

export default function createConfig(): ExpoConfig {
  if (isReleaseBuild()) assertHttpsApiUrl(process.env.EXPO_PUBLIC_LOOKUP_API_URL);
  return config;
}
